import { invoiceIdOf, newInvoice } from '../rules/job/invoice';
import { needJob, withParties } from './jobs';
import { editRecord } from './records';

export async function createInvoice(sql, jobId) {
  const found = await withParties(sql, await needJob(sql, jobId), 'invoice');
  if (!found.invoice)
    await editRecord(sql, 'invoice', invoiceIdOf(jobId), newInvoice(found.job, found));
}

async function editInvoice(sql, jobId, fields) {
  const { job, invoice } = await needJob(sql, jobId);
  // Only its payment keeps a deleted job in sight, and undoing that must not make it vanish.
  if (job.deleted) await editRecord(sql, 'job', jobId, { deleted: false });
  await editRecord(sql, 'invoice', invoice.id, fields);
}

export const setDueDate = (sql, jobId, dueDate) => editInvoice(sql, jobId, { dueDate });

export const markPaid = (sql, jobId, { method, paidDate }) =>
  editInvoice(sql, jobId, { status: 'paid', method, paidDate });

export const markUnpaid = (sql, jobId) =>
  editInvoice(sql, jobId, { status: 'unpaid', method: null, paidDate: null });
