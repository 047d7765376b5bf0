import { dequal } from 'dequal';
import * as v from 'valibot';
import { formatDay } from '../../text/days.js';
import { formatMoney } from '../../text/format.js';
import { PAYMENT_METHODS } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';
import { amount, day, flag, id, oneOf, orNull, parties } from '../../schemas.js';
import { work } from '../priceSchema.js';

/** True where the owner said so. One that its payments cover is paid only for as long as they do. */
export const isMarkedPaid = ({ status, coveredByPayments }) =>
  status === 'paid' && !coveredByPayments;

export const UNPAID = { status: 'unpaid', method: null, paidDate: null, coveredByPayments: false };

export const hasAddedWork = (billed) => Boolean(billed?.extras.some(({ added }) => added));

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

export const invoice = {
  schema: v.looseObject({
    jobId: id,
    issueDate: day,
    dueDate: day,
    total: amount,
    status: v.picklist(['unpaid', 'paid']),
    paidDate: orNull(day),
    method: orNull(oneOf(PAYMENT_METHODS)),
    coveredByPayments: flag(false),
    issuedAs: orNull(v.looseObject({ ...parties, work })),
  }),
  belongsToJob: true,
  firstNumber: 'firstInvoiceNumber',
  mayBeWithCustomer: () => true,
  parts: {
    bill: { fields: ['jobId', 'issueDate', 'total', 'issuedAs'], combine: followsAddedWork },
    paid: {
      fields: Object.keys(UNPAID),
      rank: (record) => Number(record.status === 'paid') + Number(isMarkedPaid(record)),
    },
    dueDate: {},
  },
  protectSteps,
  logoId: (record) => record.issuedAs?.business.logoId,
  title: (_invoice, { label, customer }) => `Invoice ${label} for ${customer}`,
  labels: {
    issueDate: ['Issued', formatDay],
    issuedAs: ['Billed to', ({ customer }) => customer.name],
    total: ['Total', formatMoney],
    dueDate: ['Due', formatDay],
    status: ['Invoice'],
    paidDate: ['Paid', formatDay],
    method: ['Paid by', labelFrom(PAYMENT_METHODS)],
  },
};
