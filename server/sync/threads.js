// A job's time, photos, invoice and payments are records of their own. Once a call's changes are in,
// this makes each job that they touched agree with them.
import { differingParts, isEdit } from '../../rules/records/parts.js';
import { reconcileThread } from '../../rules/records/thread.js';
import { historyOf, outlineOf, versionOf } from './versions.js';

/** `deletedWith` lists the id and the changeId of each record that the job's deleter held. */
function isUnheard(call, record, deletedWith) {
  if (deletedWith.includes(record.changeId)) return false;
  const hasChangedSince = (changeId) => {
    const held = call.records.findVersion(call.owner.id, record, changeId);
    return (
      held && isEdit(record.entity, differingParts(held.digests, outlineOf(record)?.digests ?? {}))
    );
  };
  return !deletedWith.includes(record.id) || deletedWith.some(hasChangedSince);
}

/** True if this deleted job has money on it, or work that its deleter had not heard of. */
function isStillNeeded(call, job, records, addsWork) {
  const isDeleter = historyOf(job, call.owner.epoch).writers[call.deviceId]?.deleted;
  const deletedWith = versionOf(job).fields?.deletedWith;
  const keepsJob = (record) =>
    record.entity === 'payment' || (deletedWith && isUnheard(call, record, deletedWith));
  return (addsWork && !isDeleter) || records.some((record) => !record.deleted && keepsJob(record));
}

/** Deletes the job's records with it, or brings it and them back. Gives them as they then stand. */
function followDeletion(call, job, addsWork) {
  const records = call.records.ofJob(call.owner.id, job.id);
  const deleted = job.deleted && !isStillNeeded(call, job, records, addsWork);
  if (job.deleted) call.revise(job, { deleted }, 'restored');
  return records.map((record) => {
    // A photo's file was erased with it, so it cannot come back.
    const follows = deleted || (record.history?.deletedWithJob && record.entity !== 'photo');
    return follows ? call.revise(record, { deleted, deletedWithJob: deleted }) : record;
  });
}

const read = (record) => ({ ...versionOf(record).fields, id: record.id, deleted: record.deleted });

/** `addsWork` says that this call wrote one of the job's other records, and not to delete it. */
export function settleThread(call, jobId, addsWork) {
  const findJob = () => call.find({ entity: 'job', id: jobId });
  const records = findJob() ? followDeletion(call, findJob(), addsWork) : [];
  if (records.length === 0) return;
  const job = findJob();
  const readable = (entity) =>
    records.filter((record) => record.entity === entity && versionOf(record).fields);
  const invoice = readable('invoice').find(({ deleted }) => !deleted) ?? readable('invoice')[0];
  const [payments, timeEntries] = ['payment', 'timeEntry'].map((entity) =>
    readable(entity).filter(({ deleted }) => !deleted),
  );
  if (job.deleted || !versionOf(job).fields) return;

  const changes = reconcileThread({
    job: read(job),
    invoice: invoice && read(invoice),
    payments: payments.map(read),
    timeEntries: timeEntries.map(read),
    now: call.now,
  });
  call.revise(job, changes.job, 'step');
  if (invoice) call.revise(invoice, changes.invoice, 'step');
  for (const payment of payments)
    call.revise(payment, changes.payments[payment.id] ?? {}, 'overpaid');
  for (const entry of timeEntries)
    call.revise(entry, changes.timeEntries?.[entry.id] ?? {}, 'stopped');
}
