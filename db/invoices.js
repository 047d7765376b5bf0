import { followingExemption } from '../rules/job/billChanges';
import { checkDueDate, invoiceDates, invoiceIdOf } from '../rules/job/invoice';
import { invoicedAs, reconcileThread } from '../rules/records/thread';
import { editJob, needJob, withdrawnInvoice, withParties } from './jobs';
import { editRecord } from './records';

/** Brings the invoice, if there is one, into line with its job and payments. */
export async function updateInvoice(sql, jobId) {
  const thread = await needJob(sql, jobId);
  if (thread.invoice)
    await editRecord(sql, 'invoice', thread.invoice.id, reconcileThread(thread).invoice);
}

/**
 * An invoice or a payment is a step taken on the job's price and customer, but is a record of its own.
 * Changing the job too lets the server see that, if another phone has changed them meanwhile.
 */
export async function recordMoneyStep(sql, jobId) {
  await editJob(sql, jobId, { moneyStepId: sql.newId() });
  await updateInvoice(sql, jobId);
}

export async function createInvoice(sql, jobId) {
  const thread = await needJob(sql, jobId, 'createInvoice');
  if (thread.invoice) return;
  const { job, business, parties, today } = await withParties(sql, thread, 'invoice');
  // One that was withdrawn is issued again, so that its number stays with the job.
  const withdrawn = await withdrawnInvoice(sql, jobId);
  await editRecord(sql, 'invoice', withdrawn?.id ?? invoiceIdOf(jobId), {
    jobId,
    status: 'unpaid',
    ...invoiceDates(today, business),
    ...invoicedAs(job, parties),
  });
  await recordMoneyStep(sql, jobId);
}

export async function setDueDate(sql, jobId, dueDate) {
  const { invoice } = await needJob(sql, jobId, 'setDueDate');
  checkDueDate(invoice, dueDate);
  await editRecord(sql, 'invoice', invoice.id, { dueDate });
}

/**
 * Issues it afresh under the same number and dates, to the customer as they now are.
 * `wording` corrects the job's own site, description and reference.
 */
export async function correctInvoice(sql, jobId, wording = {}) {
  const thread = await withParties(sql, await needJob(sql, jobId, 'correctInvoice'), 'invoice');
  await editJob(sql, jobId, { ...wording, ...followingExemption(thread) });
  const { job, invoice } = await needJob(sql, jobId);
  await editRecord(sql, 'invoice', invoice.id, invoicedAs(job, thread.parties));
  await updateInvoice(sql, jobId);
}

export async function setReference(sql, jobId, reference) {
  await needJob(sql, jobId, 'setReference');
  await editJob(sql, jobId, { reference });
  await updateInvoice(sql, jobId);
}

export async function withdrawInvoice(sql, jobId) {
  const { invoice } = await needJob(sql, jobId, 'withdrawInvoice');
  // The server takes a withdrawn invoice that says "paid" for one that another phone paid meanwhile.
  await editRecord(sql, 'invoice', invoice.id, { status: 'unpaid', deleted: true });
}
