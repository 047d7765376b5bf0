// What the customer's document says. Markup, unit costs, hours and notes never enter it.
import { isPastDue } from '../job/invoice.js';
import { depositOf, validUntil } from '../job/offer.js';
import { balanceOf } from '../job/payments.js';
import { isAccepted, isCalledOff } from '../job/steps.js';
import { pick } from '../objects.js';
import { billOf, totalWith } from '../pricing/bill.js';
import { PRINTED_EXTRA } from '../pricing/extra.js';
import { PRINTED_SURFACE } from '../pricing/surface.js';
import { labelOf } from '../text/label.js';
import { isRevisedSince } from './delivery.js';
import { WORDING } from './schemas.js';

const printedSurface = (surface) => pick(surface, PRINTED_SURFACE);

/** The work that the total pays for, as the customer sees it. */
export function workOf(job) {
  const bill = billOf(job);
  const taken = bill.options.filter((option) => option.taken && option.surface);
  return {
    ...pick(job, ['jobType', 'title', 'reference', 'siteAddress', 'description']),
    ...pick(bill, ['notIncluded', 'topUp', 'taxPct', 'taxAmt', 'taxExempt']),
    surfaces: bill.surfaces.map((surface) => ({
      ...printedSurface(surface),
      amount: surface.amount ?? null,
      isReplaced: taken.some(({ insteadOf }) => insteadOf === surface.id),
    })),
    takenSurfaces: taken.map(({ surface, amount, insteadOf }) => ({
      ...printedSurface(surface),
      amount,
      isReplacement: Boolean(insteadOf),
    })),
    extras: bill.extras.map((extra) => pick(extra, [...PRINTED_EXTRA, 'amount', 'added'])),
  };
}

/** The options on offer. They stay on the estimate that was accepted, and leave with its next revision. */
function optionsOf(job) {
  if (job.takenIds.length > 0 || (isAccepted(job) && job.revisedDate)) return [];
  return billOf(job).options.map(({ id, amount, insteadOf, surface, extra }) => ({
    amount,
    totalWithIt: totalWith(job, [id]),
    surface: surface && printedSurface(surface),
    replaces: insteadOf && printedSurface(job.surfaces.find((base) => base.id === insteadOf)),
    extra: extra && pick(extra, PRINTED_EXTRA),
  }));
}

/** The business, its terms and the customer, as a document of this kind will show them from now on. */
export const freezeParties = (kind, { business, email, customer, job }) => ({
  wording: WORDING,
  business: {
    ...pick(business, ['name', 'phone', 'address', 'logoId']),
    terms: kind === 'invoice' ? business.invoiceTerms : (job.terms ?? business.terms),
    email,
  },
  customer: pick(customer, ['name', 'email', 'phone', 'billingAddress']),
});

function estimateOf({ job, parties, today }) {
  const sentDate = job.sentDate ?? today;
  return {
    ...(job.sentAs ?? parties),
    ...pick(job, ['revision', 'total']),
    label: labelOf(job),
    date: job.revisedDate ?? sentDate,
    validUntil: validUntil({ ...job, sentDate }),
    calledOffDate: isCalledOff(job) ? job.calledOffDate : null,
    deposit: depositOf(job),
    work: workOf(job),
    options: optionsOf(job),
  };
}

function invoiceOf({ job, invoice, parties, today }) {
  const issued = {
    ...(invoice.issuedAs ?? { ...parties, work: workOf(job) }),
    ...pick(invoice, ['total', 'dueDate', 'status']),
    label: labelOf(invoice),
    date: invoice.issueDate,
    isOverdue: isPastDue(invoice, today),
    options: [],
  };
  return { ...issued, isRevised: isRevisedSince(invoice.lastSent, issued) };
}

/** `parties` and `today` stand in only until sending freezes the document's own. */
export function documentOf(kind, thread) {
  const { invoice, payments } = thread;
  return {
    kind,
    ...(kind === 'estimate' ? estimateOf(thread) : invoiceOf(thread)),
    received: payments.map((payment) => ({
      ...pick(payment, ['amount', 'method', 'paidDate']),
      isDeposit: kind === 'estimate' && (!invoice || payment.paidDate < invoice.issueDate),
    })),
    balance: balanceOf(thread),
  };
}
