// What the customer's document says. Markup, unit costs, hours and notes never enter it.
import { labelOf } from '../text/label.js';
import { balanceOf } from '../job/payments.js';
import { billOf } from '../pricing/bill.js';
import { PRINTED_EXTRA } from '../pricing/extra.js';
import { PRINTED_SURFACE } from '../pricing/surface.js';
import { pick } from '../objects.js';

/** The work as the customer sees it. */
export function workOf(job) {
  const bill = billOf(job);
  return {
    ...pick(job, ['jobType', 'siteAddress', 'description', 'notIncluded']),
    ...pick(bill, ['topUp', 'taxPct', 'taxAmt', 'taxExempt']),
    surfaces: bill.surfaces.map((surface) => pick(surface, PRINTED_SURFACE)),
    extras: bill.extras.map((extra) => pick(extra, [...PRINTED_EXTRA, 'amount', 'added'])),
  };
}

/** The business and the customer as a document of this kind will show them from now on. */
export const freezeParties = (kind, { business, email, customer }) => ({
  business: {
    ...pick(business, ['name', 'phone', 'address', 'logoId']),
    terms: kind === 'invoice' ? business.invoiceTerms : business.terms,
    email,
  },
  customer: pick(customer, ['name', 'email', 'phone', 'billingAddress']),
});

/** `parties` and `today` stand in only until sending freezes the estimate's own. */
export function documentOf(kind, { job, invoice, payments, parties, today }) {
  if (kind === 'estimate') {
    return {
      kind,
      label: labelOf(job),
      revision: job.revision,
      date: job.sentDate ?? today,
      ...(job.sentAs ?? parties),
      work: workOf(job),
      total: job.total,
    };
  }
  return {
    kind,
    label: labelOf(invoice),
    date: invoice.issueDate,
    ...(invoice.issuedAs ?? { ...parties, work: workOf(job) }),
    ...pick(invoice, ['total', 'dueDate', 'status', 'paidDate', 'method']),
    received: payments.map((payment) => pick(payment, ['amount', 'method', 'paidDate'])),
    balance: balanceOf({ job, invoice, payments }),
  };
}
