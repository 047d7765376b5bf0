// A job, its invoice and its payments are separate records that must agree. The phone applies this
// after its own changes, and the server after it has merged two phones'.
import { workOf } from '../document/content.js';
import { amountPaid, inPaidOrder } from '../job/payments.js';
import { hasAddedWork, isMarkedPaid, UNPAID } from './kinds/invoice.js';

/** Money on a job shows that it was accepted, and an invoice that it was completed. */
export function jobUnderMoney({ job, invoice, payments }) {
  if (invoice && (job.jobStatus !== 'completed' || job.estimateStatus !== 'accepted')) {
    const completedDate = job.completedDate ?? invoice.issueDate;
    return { estimateStatus: 'accepted', jobStatus: 'completed', completedDate };
  }
  return payments.length > 0 && job.estimateStatus !== 'accepted'
    ? { estimateStatus: 'accepted' }
    : {};
}

/** The invoice's fields that follow from added work and from payments. */
export function invoiceFollowing({ job, invoice, payments }) {
  const { issuedAs } = invoice;
  const bill =
    job.addedWork.length > 0 || hasAddedWork(issuedAs?.work)
      ? { total: job.total, issuedAs: issuedAs && { ...issuedAs, work: workOf(job) } }
      : { total: invoice.total };
  const last = inPaidOrder(payments).at(-1);
  // Payments that cover it take over from a mark, so that undoing one is all that there is to undo.
  if (last && amountPaid(payments) >= bill.total) {
    const { method, paidDate } = last;
    return { ...bill, status: 'paid', method, paidDate, coveredByPayments: true };
  }
  if (isMarkedPaid(invoice)) return {};
  return invoice.coveredByPayments ? { ...bill, ...UNPAID } : bill;
}
