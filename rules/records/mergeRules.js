// How each kind of record merges, where that is more than a field at a time. A kind may declare:
// - `parts`, by name.
// - `claims`: the parts that one side's steps were taken on, each with a rank.
// - `derive`: the fields that follow from the rest of a merged record.
// - `blank`: what it is before it is written, where every phone gives it the same id.
// - `staysDeleted`, where a deletion beats an edit.
// A part may declare:
// - `fields` that merge together, or `idOfItem` for a list in which each item is a part.
// - `isCopy`, if it is never logged and is no edit, or `written` to leave out a copy that it holds.
// - `combine`: one value that holds both sides'.
// - `rank`, how far a step has got, and `isPassed`, whether the result has gone past it.
import { TEXT_LIMITS } from '../limits.js';
import { omit } from '../objects.js';
import { PRICE_FIELDS, TOTAL_FIELDS } from '../pricing/storedPrice.js';
import { derivedJobFields, ESTIMATE_PART, jobClaims, PROGRESS_PART, WORDING } from './jobSteps.js';
import { mergeLines } from './mergeLines.js';

const NOTES_PART = {
  combine(stored, incoming, base) {
    const notes = mergeLines(base?.notes, stored.notes, incoming.notes) || null;
    return notes?.length > TEXT_LIMITS.page ? null : { notes };
  },
};

const COPY = { isCopy: true };
const LIST_OF_IDS = { idOfItem: (id) => id };
const LIST_OF_LINES = { idOfItem: ({ id }) => id };

/** If each phone made the invoice, the customer may hold the first. Nor does a later one hide a payment. */
const invoiceClaims = ({ fields, deleted }, _other, base) =>
  base
    ? {}
    : {
        paid: Number(fields.status === 'paid'),
        ...(!deleted && { issued: 0, dueDate: 0 }),
      };

export const MERGE_RULES = {
  business: {
    // Two phones can each fill in Setup, and what one left blank must not replace what the other typed.
    blank: { name: 'Business', laborRate: 0, travelFee: 0, markupPct: 0, taxPct: 0 },
  },
  preset: {
    // Saving over a preset writes these as one piece of work.
    parts: {
      work: {
        fields: ['jobType', 'surfaces', 'extras', 'notIncluded', 'rates', 'pricesEachSurface'],
      },
    },
  },
  customer: { parts: { notes: NOTES_PART } },
  job: {
    parts: {
      price: { fields: PRICE_FIELDS },
      totals: { fields: TOTAL_FIELDS, isCopy: true },
      addedWork: LIST_OF_LINES,
      billedQuantities: LIST_OF_LINES,
      // Options that each phone took could not be added together, where two are ways to do one surface.
      takenIds: {},
      billedTax: {},
      ...Object.fromEntries(WORDING.map((field) => [field, {}])),
      site: { fields: ['siteAddress', 'lat', 'lon'] },
      estimate: ESTIMATE_PART,
      progress: PROGRESS_PART,
      moneyStepId: { isPassed: () => true },
      notes: NOTES_PART,
      crewIds: LIST_OF_IDS,
      deletedWith: { ...LIST_OF_IDS, isCopy: true },
      customerId: {},
      scheduledDate: { fields: ['scheduledDate', 'lastDate'] },
      calledOffDate: { isPassed: (own, result) => own.calledOffDate && result.calledOffDate },
      workedDate: COPY,
      revisedDate: COPY,
      undeliveredRevision: COPY,
    },
    claims: jobClaims,
    derive: derivedJobFields,
  },
  timeEntry: {
    // Two corrections that each make sense could leave it stopping before it started.
    derive: (entry) =>
      entry.end && Date.parse(entry.end) < Date.parse(entry.start) ? { end: entry.start } : {},
  },
  // A photo's file is erased with it.
  photo: { staysDeleted: true },
  invoice: {
    parts: {
      issued: {
        fields: ['jobId', 'issueDate', 'issuedAs'],
        // The work is a copy of the job's, which is made again after the merge.
        written: (part) => ({ ...part, issuedAs: omit(part.issuedAs ?? {}, ['work']) }),
      },
      total: COPY,
      lastSent: COPY,
      paid: { fields: ['status', 'method', 'paidDate'], isCopy: true },
      dueDate: {},
    },
    claims: invoiceClaims,
  },
  payment: {
    parts: {
      payment: { fields: ['amount', 'method', 'paidDate'] },
      recordedAt: COPY,
    },
    // Only the app's own rules edit a payment, and that is no reason to ignore Mark unpaid.
    staysDeleted: true,
  },
};
