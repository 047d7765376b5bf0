import { UNPAID } from '../records/kinds/invoice.js';
import { addDays, formatDay } from '../text/days.js';
import { workOf } from '../document/content.js';
import { refuseUnless } from '../refusal.js';
import { PAYMENT_METHODS } from '../trade.js';

const DAYS_TO_PAY = 14;

/** An invoice shares its job's id, so two phones can only ever make the same one. */
export const invoiceIdOf = (jobId) => jobId;

/** What an invoice freezes: the estimate's total and work, under these names and addresses. */
export const billOf = (job, parties) => ({
  total: job.total,
  issuedAs: { ...parties, work: workOf(job) },
});

export function newInvoice(job, { today, parties }) {
  refuseUnless(job.jobStatus === 'completed', 'Complete the job before you invoice it.');
  return {
    jobId: job.id,
    issueDate: today,
    dueDate: addDays(today, DAYS_TO_PAY),
    ...billOf(job, parties),
    ...UNPAID,
  };
}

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

/** "Paid by Check on Mar 2, 2027" */
export const paidInWords = ({ method, paidDate }) =>
  ['Paid', method && `by ${PAYMENT_METHODS[method]}`, paidDate && `on ${formatDay(paidDate)}`]
    .filter(Boolean)
    .join(' ');
