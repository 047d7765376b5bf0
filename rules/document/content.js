// What the customer's document says. Markup, unit costs, hours and notes never enter it.
import { labelOf } from '../text/label.js';
import { accountOf } from '../job/payments.js';
import { linesOf } from '../pricing/storedPrice.js';
import { pick } from '../objects.js';

const PRINTED_SURFACE = ['areaSqft', 'mediaTypeId', 'mediaName'];
const PRINTED_EXTRA = [
  'description',
  'quantity',
  'unit',
  'unitPrice',
  'taxable',
  'added',
  'leadItem',
];

/** The work as the customer sees it. Its surfaces are stored as the job's are, for surfacesOf to read. */
export function workOf(job) {
  const { topUp, extraAmounts } = linesOf(job);
  return {
    ...pick(job, ['jobType', 'siteAddress', 'description', 'taxPct', 'taxAmt', 'taxExempt']),
    ...pick(job, ['notIncluded', 'surfaceName', ...PRINTED_SURFACE]),
    surfaces: job.surfaces?.map((surface) => pick(surface, ['name', ...PRINTED_SURFACE])) ?? null,
    extras: (job.extras ?? []).map((extra, index) => ({
      ...pick(extra, PRINTED_EXTRA),
      amount: extraAmounts[index],
    })),
    topUp,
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
  const { received, balance } = accountOf({ job, invoice, payments });
  return {
    kind,
    label: labelOf(invoice),
    date: invoice.issueDate,
    ...(invoice.issuedAs ?? { ...parties, work: workOf(job) }),
    ...pick(invoice, ['total', 'dueDate', 'status', 'paidDate', 'method']),
    received: received.map((payment) => pick(payment, ['amount', 'method', 'paidDate'])),
    balance,
  };
}
