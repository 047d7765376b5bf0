// How each kind of record merges, where that is more than a field at a time.
import { dequal } from 'dequal';
import { SEEDS } from '../pricing/settings.js';
import { PRICE_FIELDS, TOTAL_FIELDS } from '../pricing/storedPrice.js';
import {
  DELETED_WITH_PART,
  ESTIMATE_PART,
  mendJob,
  PROGRESS_PART,
  protectJobSteps,
} from './jobSteps.js';
import { hasAddedWork, isMarkedPaid, UNPAID } from './kinds/invoice.js';
import { NOTES_PART } from './notes.js';

const higher = (field) => (a, b) => ({ [field]: Math.max(a[field], b[field]) });

/** Two bills that differ only in added work lose nothing, since the bill is made again from the merged job. */
function followsAddedWork(stored, incoming) {
  const [a, b] = [stored, incoming].map(({ issueDate, issuedAs }) => ({
    issueDate,
    ...issuedAs,
    work: null,
  }));
  const follows = [stored, incoming].some(({ issuedAs }) => hasAddedWork(issuedAs?.work));
  return follows && dequal(a, b) && ![stored, incoming].some(isMarkedPaid) ? {} : null;
}

function protectSteps({ stored, baseRanks, sideOf, differsIn, insist }) {
  const payer = sideOf('paid');
  const wasPaidUnseen = differsIn('paid') && payer.changed.includes('paid');
  if (wasPaidUnseen && isMarkedPaid(payer.fields)) {
    // What was paid is the bill that the payer had.
    insist('bill', payer);
    if (!payer.deleted) insist('deleted', payer);
  } else if (!baseRanks && !stored.deleted) {
    // Each phone made the invoice, and the customer may hold the first.
    insist('bill', stored);
    insist('dueDate', stored);
  }
}

export const MERGE_RULES = {
  business: {
    parts: {
      firstEstimateNumber: { combine: higher('firstEstimateNumber') },
      firstInvoiceNumber: { combine: higher('firstInvoiceNumber') },
    },
    // Two phones can each fill in Setup, and what one left blank must not replace what the other typed.
    startsAs: () => ({
      travelFee: 0,
      markupPct: 0,
      taxPct: 0,
      setupHours: 0,
      minimumCharge: 0,
      firstEstimateNumber: 1,
      firstInvoiceNumber: 1,
      currency: 'USD',
      locationMode: 'address',
    }),
  },
  preset: { startsAs: (recordId) => SEEDS.preset[recordId] },
  customer: { parts: { notes: NOTES_PART } },
  job: {
    parts: {
      price: { fields: [...PRICE_FIELDS, ...TOTAL_FIELDS, 'addedWork'] },
      site: { fields: ['siteAddress', 'lat', 'lon'] },
      estimate: ESTIMATE_PART,
      progress: PROGRESS_PART,
      notes: NOTES_PART,
      deletedWith: DELETED_WITH_PART,
      customerId: {},
      description: {},
      scheduledDate: {},
    },
    protectSteps: protectJobSteps,
    mend: mendJob,
  },
  timeEntry: {
    // Two corrections that each make sense could leave it stopping before it started.
    mend: (entry) =>
      entry.end && Date.parse(entry.end) < Date.parse(entry.start) ? { end: entry.start } : {},
  },
  invoice: {
    parts: {
      bill: { fields: ['jobId', 'issueDate', 'total', 'issuedAs'], combine: followsAddedWork },
      paid: {
        fields: Object.keys(UNPAID),
        rank: (record) => Number(record.status === 'paid') + Number(isMarkedPaid(record)),
      },
      dueDate: {},
    },
    protectSteps,
  },
  payment: {
    parts: {
      payment: { fields: ['amount', 'method', 'paidDate'] },
      recordedAt: { combine: ({ recordedAt }) => ({ recordedAt }) },
    },
  },
};
