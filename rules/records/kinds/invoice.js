import * as v from 'valibot';
import { formatDay } from '../../text/days.js';
import { formatMoney } from '../../text/format.js';
import { PAYMENT_METHODS } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';
import { amount, day, flag, id, oneOf, orNull } from '../../schemas.js';
import { parties, work } from '../../document/schemas.js';

/** True where the owner said so. One that its payments cover is paid only for as long as they do. */
export const isMarkedPaid = ({ status, coveredByPayments }) =>
  status === 'paid' && !coveredByPayments;

export const UNPAID = { status: 'unpaid', method: null, paidDate: null, coveredByPayments: false };

export const hasAddedWork = (billed) => Boolean(billed?.extras.some(({ added }) => added));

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
