// A job's time, photos, invoice and payments are records of their own. Once a call's changes are in,
// this makes each job that they touched agree with them.
import { reconcileThread } from '../../rules/records/thread.js';
import { historyOf, versionOf } from './versions.js';

/** True if this deleted job has money on it, or work that its deleter had not heard of. */
function isStillNeeded(call, job, live, addsWork) {
  const isDeleter = historyOf(job, call.owner.epoch).writers[call.deviceId]?.deleted;
  const deletedWith = versionOf(job).fields?.deletedWith;
  const isUnheard = ({ id }) => deletedWith && !deletedWith.includes(id);
  return (
    (addsWork && !isDeleter) ||
    live.some((record) => record.entity === 'payment' || isUnheard(record))
  );
}

function bringBack(call, numberFor, record, reason) {
  const number = record.number ?? numberFor({ ...record, deleted: false }, {});
  return call.revise(record, { deleted: false, number }, reason);
}

/** Deletes the job's records with it, or brings it and them back. Gives them as they then stand. */
function followDeletion(call, numberFor, job, addsWork) {
  const records = call.records.ofJob(call.owner.id, job.id);
  const live = records.filter(({ deleted }) => !deleted);
  if (job.deleted && !isStillNeeded(call, job, live, addsWork))
    return records.map((record) =>
      call.revise(record, { deleted: true, history: { deletedWithJob: true } }),
    );
  if (job.deleted) bringBack(call, numberFor, job, 'restored');
  // A photo's file was erased with it, so it cannot come back.
  return records.map((record) =>
    record.deleted && record.history?.deletedWithJob && record.entity !== 'photo'
      ? bringBack(call, numberFor, record)
      : record,
  );
}

const read = (record) => ({ ...versionOf(record).fields, id: record.id, deleted: record.deleted });

/** `addsWork` says that this call wrote one of the job's other records, and not to delete it. */
export function settleThread(call, numberFor, jobId, addsWork) {
  const findJob = () => call.find({ entity: 'job', id: jobId });
  if (!findJob()) return;
  const records = followDeletion(call, numberFor, findJob(), addsWork);
  const job = findJob();
  const readable = (entity) =>
    records.filter((record) => record.entity === entity && versionOf(record).fields);
  const invoices = readable('invoice');
  const invoice = invoices.find(({ deleted }) => !deleted) ?? invoices[0];
  const payments = readable('payment').filter(({ deleted }) => !deleted);
  if (job.deleted || (!invoice && payments.length === 0) || !versionOf(job).fields) return;

  const changes = reconcileThread({
    job: read(job),
    invoice: invoice ? read(invoice) : null,
    payments: payments.map(read),
  });
  function overrule(record, reason, { deleted = record.deleted, ...fields } = {}) {
    const number = record.number ?? numberFor({ ...record, deleted }, {});
    call.revise(record, { deleted, number, fields }, reason);
  }
  overrule(job, 'step', changes.job);
  if (invoice) overrule(invoice, 'step', changes.invoice);
  for (const payment of payments) overrule(payment, 'overpaid', changes.payments[payment.id]);
}
