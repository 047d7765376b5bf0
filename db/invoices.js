import { billOf, checkDueDate, invoiceIdOf, newInvoice } from '../rules/job/invoice';
import { invoiceFollowing } from '../rules/records/thread';
import { refuseUnless } from '../rules/refusal';
import { editJob, needJob, withParties } from './jobs';
import { editRecord } from './records';
import { selectRecords } from './rows';

/** Brings the invoice, if there is one, into line with the job's added work and payments. */
export async function updateInvoice(sql, jobId) {
  const thread = await needJob(sql, jobId);
  if (thread.invoice) await editRecord(sql, 'invoice', thread.invoice.id, invoiceFollowing(thread));
}

/** Tells a phone that has yet to hear of this money not to take back the acceptance or the price. */
export const markMoney = (sql, jobId) => editJob(sql, jobId, { moneyMark: sql.newId() });

export async function createInvoice(sql, jobId) {
  const thread = await withParties(sql, await needJob(sql, jobId), 'invoice');
  if (thread.invoice) return;
  const fields = newInvoice(thread.job, thread);
  // One that was withdrawn is issued again, so that its number stays with the job.
  const [withdrawn] = await selectRecords(sql, "jobId = ? AND entity = 'invoice'", jobId);
  await editRecord(sql, 'invoice', withdrawn?.id ?? invoiceIdOf(jobId), fields);
  await markMoney(sql, jobId);
  await updateInvoice(sql, jobId);
}

/** `fieldsFor` gets the job's thread, with today's parties, and gives the invoice's changed fields. */
async function editInvoice(sql, jobId, fieldsFor) {
  const thread = await withParties(sql, await needJob(sql, jobId), 'invoice');
  refuseUnless(thread.invoice, 'This invoice was withdrawn.');
  // Only its payment keeps a deleted job in sight, and undoing that must not make it vanish.
  if (thread.job.deleted) await editJob(sql, jobId, {});
  await editRecord(sql, 'invoice', thread.invoice.id, fieldsFor(thread));
  await updateInvoice(sql, jobId);
}

const editUnpaid = (sql, jobId, fieldsFor) =>
  editInvoice(sql, jobId, (thread) => {
    refuseUnless(thread.invoice.status === 'unpaid', 'This invoice is already paid.');
    return fieldsFor(thread);
  });

export const setDueDate = (sql, jobId, dueDate) =>
  editUnpaid(sql, jobId, ({ invoice }) => {
    checkDueDate(invoice, dueDate);
    return { dueDate };
  });

export const setPaid = (sql, jobId, fields) => editInvoice(sql, jobId, () => fields);

/** Issues it afresh under the same number and dates. `wording` corrects the job's own site and description. */
export async function correctInvoice(sql, jobId, wording = {}) {
  await editJob(sql, jobId, wording);
  await editUnpaid(sql, jobId, ({ job, parties }) => billOf(job, parties));
}

export const withdrawInvoice = (sql, jobId) => editUnpaid(sql, jobId, () => ({ deleted: true }));
