import { addDays } from '../text/days.js';
import { workOf } from '../document/content.js';
import { refuseUnless } from '../refusal.js';

const DAYS_TO_PAY = 14;

/** An invoice shares its job's id, so two phones can only ever make the same one. */
export const invoiceIdOf = (jobId) => jobId;

export function newInvoice(job, { today, parties }) {
  refuseUnless(job.jobStatus === 'completed', 'Complete the job before you invoice it.');
  return {
    jobId: job.id,
    issueDate: today,
    dueDate: addDays(today, DAYS_TO_PAY),
    total: job.total,
    status: 'unpaid',
    issuedAs: { ...parties, work: workOf(job) },
  };
}

export const isPastDue = ({ status, dueDate }, today) => status === 'unpaid' && today > dueDate;

/** A job's stage as its badge names it, where an unpaid invoice past its date stands out. */
export const shownStage = ({ stage, invoice }, today) =>
  invoice && isPastDue(invoice, today) ? 'overdue' : stage;
