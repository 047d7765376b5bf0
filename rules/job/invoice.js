import { refuseUnless } from '../refusal.js';
import { addDays, formatDay } from '../text/days.js';
import { PAYMENT_METHODS } from '../trade.js';

const DAYS_TO_PAY = 14;

/** An invoice shares its job's id, so two phones can only ever make the same one. */
export const invoiceIdOf = (jobId) => jobId;

export const invoiceDates = (today) => ({ issueDate: today, dueDate: addDays(today, DAYS_TO_PAY) });

export function checkDueDate({ issueDate }, dueDate) {
  refuseUnless(
    dueDate >= issueDate,
    `It cannot fall due before it was issued, on ${formatDay(issueDate)}.`,
  );
}

export const isPastDue = ({ status, dueDate }, today) => status === 'unpaid' && today > dueDate;

/** A job's stage as its badge names it, where an unpaid invoice past its date stands out. */
export const shownStage = ({ stage, invoice }, today) =>
  invoice && isPastDue(invoice, today) ? 'overdue' : stage;

/** "Paid by Check on Mar 2, 2027". An invoice of $0 is paid with no payment. */
export const paidInWords = ({ method, paidDate }) =>
  method ? `Paid by ${PAYMENT_METHODS[method]} on ${formatDay(paidDate)}` : 'Nothing to pay';
