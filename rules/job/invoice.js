import { isEmpty } from '../objects.js';
import { refuseUnless } from '../refusal.js';
import { addDays, formatDay } from '../text/days.js';
import { PAYMENT_METHODS } from '../trade.js';
import { asExempted } from './billChanges.js';
import { isExpired } from './offer.js';

/** An invoice shares its job's id, so two phones can only ever make the same one. */
export const invoiceIdOf = (jobId) => jobId;

export const invoiceDates = (today, { daysToPay }) => ({
  issueDate: today,
  dueDate: addDays(today, daysToPay),
});

export function checkDueDate({ issueDate }, dueDate) {
  refuseUnless(
    dueDate >= issueDate,
    `It cannot fall due before it was issued, on ${formatDay(issueDate)}.`,
  );
}

export const isPastDue = ({ status, dueDate }, today) => status === 'unpaid' && today > dueDate;

/** A job's stage as its badge names it, where an estimate or an unpaid invoice past its date stands out. */
export function shownStage({ stage, job, invoice }, today) {
  if (invoice && isPastDue(invoice, today)) return 'overdue';
  return job && isExpired(job, today) ? 'expired' : stage;
}

/** "Paid by Check on Mar 2, 2027". An invoice of $0 is paid with no payment. */
export const paidInWords = ({ method, paidDate }) =>
  method ? `Paid by ${PAYMENT_METHODS[method]} on ${formatDay(paidDate)}` : 'Nothing to pay';

/** True if Correct would change whom the invoice is made out to, or its tax. */
export function isBehindCustomer(thread) {
  const { invoice, customer } = thread;
  const billed = invoice?.issuedAs?.customer;
  if (!billed || !customer.id) return false;
  const differs = (field) => billed[field] !== customer[field];
  return ['name', 'billingAddress', 'email', 'phone'].some(differs) || !isEmpty(asExempted(thread));
}
