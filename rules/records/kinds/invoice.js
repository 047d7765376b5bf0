import * as v from 'valibot';
import { formatDay } from '../../text/days.js';
import { formatMoney } from '../../text/format.js';
import { PAYMENT_METHODS } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';
import { amount, day, id, oneOf, orNull } from '../../schemas.js';
import { lastSent, parties, work } from '../../document/schemas.js';

// Its total and work are copies of its job's. Its status, method and paid date follow from the job's
// payments. rules/records/thread.js keeps them so.
export const invoice = {
  schema: v.looseObject({
    jobId: id,
    issueDate: day,
    dueDate: day,
    status: v.picklist(['unpaid', 'paid']),
    paidDate: orNull(day),
    method: orNull(oneOf(PAYMENT_METHODS)),
    total: amount,
    issuedAs: orNull(v.looseObject({ ...parties, work })),
    lastSent,
  }),
  belongsToJob: true,
  firstNumber: 'firstInvoiceNumber',
  mayBeWithCustomer: () => true,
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
