// A job, its invoice and its payments are separate records that must agree. The phone applies this
// after each of its own changes to them, and the server after it has merged two phones' changes.
import { dequal } from 'dequal';
import { workOf } from '../document/content.js';
import { amountPaid, lastPayment, loweredPayments } from '../job/payments.js';
import { isCalledOff } from '../job/steps.js';
import { stopTime } from '../job/timers.js';

const changedFields = (record, fields) =>
  Object.fromEntries(Object.entries(fields).filter(([key, value]) => !dequal(record[key], value)));

/** What an invoice copies from its job: the total and the work, under these names and addresses. */
export const invoicedAs = (job, parties) => ({
  total: job.total,
  issuedAs: { ...parties, work: workOf(job) },
});

/** One that holds only the spec's fields has no work to copy, and keeps its total until the job's changes. */
function copiedBill(job, { issuedAs, total }) {
  if (issuedAs) return invoicedAs(job, issuedAs);
  return { total: job.revision > 1 ? job.total : total };
}

function copiedStatus(total, payments) {
  const isPaid = amountPaid(payments) >= total;
  const { method = null, paidDate = null } = (isPaid && lastPayment(payments)) || {};
  return { status: isPaid ? 'paid' : 'unpaid', method, paidDate };
}

/** A payment shows that the job was accepted, and an invoice that it was completed and not called off. */
function provenSteps(job, invoice, payments) {
  if (!invoice) return payments.length > 0 ? { estimateStatus: 'accepted' } : {};
  const agreed = { estimateStatus: 'accepted', calledOffDate: null };
  if (job.jobStatus === 'completed') return agreed;
  return { ...agreed, jobStatus: 'completed', completedDate: invoice.issueDate };
}

/** A phone does not withdraw an invoice that it knows was paid, so whichever did this had not heard. */
const wasPaidWhenWithdrawn = (invoice, payments) =>
  invoice.status === 'paid' && payments.length > 0 && amountPaid(payments) >= invoice.total;

const stoppedTimers = (timeEntries, now) =>
  Object.fromEntries(
    timeEntries.filter(({ end }) => !end).map((entry) => [entry.id, { end: stopTime(entry, now) }]),
  );

/**
 * Takes a job, its invoice (withdrawn or not) or null, and its live payments and time entries. Gives
 * the fields to change under the same names, the last two by id. `deleted` counts as a field.
 */
export function reconcileThread({ job, invoice: stored, payments, timeEntries = [], now }) {
  const isLive = stored && (!stored.deleted || wasPaidWhenWithdrawn(stored, payments));
  const invoice = isLive ? { ...stored, deleted: Boolean(stored.deleted) } : null;
  const bill = invoice ? copiedBill(job, invoice) : { total: job.total };
  const lowered = loweredPayments(payments, bill.total);
  const standing = payments
    .map((payment) => lowered.find(({ id }) => id === payment.id) ?? payment)
    .filter(({ amount }) => amount !== 0);
  return {
    job: changedFields(job, provenSteps(job, invoice, standing)),
    invoice: invoice
      ? changedFields(invoice, { ...bill, ...copiedStatus(bill.total, standing), deleted: false })
      : {},
    payments: Object.fromEntries(
      lowered.map(({ id, amount }) => [id, amount === 0 ? { deleted: true } : { amount }]),
    ),
    timeEntries: !invoice && isCalledOff(job) ? stoppedTimers(timeEntries, now) : {},
  };
}
