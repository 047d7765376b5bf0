// A job's time, photos, invoice and payments are records of their own. Once a call's changes are in,
// this makes each job that they touched agree with them.
import { isEmpty } from '../../rules/objects.js';
import { invoiceFollowing, jobUnderMoney } from '../../rules/records/thread.js';
import { readPayload } from '../../rules/records/validate.js';
import { historyOf } from './versions.js';

const holdsMoney = ({ entity, payload }) =>
  entity === 'payment' || (entity === 'invoice' && payload.status === 'paid');

/** True if work was added to this deleted job by a phone that had not heard, in either order. */
function hasUnheardWork(ledger, job, live, { addsWork, cursor }) {
  const deletedAt = historyOf(job, ledger.owner.epoch).deletedBy?.[ledger.deviceId];
  if (deletedAt === undefined && addsWork) return true;
  const deletedWith = readPayload(job)?.deletedWith;
  if (deletedWith) return live.some(({ id }) => !deletedWith.includes(id));
  if (deletedAt === undefined) return false;
  // A deletion that lists nothing has seen what its cursor covers. With no cursor, the stamps must tell.
  const isUnseen = ({ seq, updatedAt }) =>
    cursor > 0 ? seq > cursor : Date.parse(updatedAt) > deletedAt;
  return live.some((record) => record.deviceId !== ledger.deviceId && isUnseen(record));
}

function settleDeletion(ledger, numberFor, job, call) {
  const records = ledger.records.ofJob(ledger.owner.id, job.id);
  const live = records.filter(({ deleted }) => !deleted);
  if (job.deleted && (live.some(holdsMoney) || hasUnheardWork(ledger, job, live, call))) {
    const number = job.number ?? numberFor({ ...job, deleted: false }, {});
    const fields = { deletedWith: null };
    ledger.log('restored', ledger.revise(job, { deleted: false, number, fields }), job);
  }
  const { deleted } = ledger.find(job);
  return records.map((record) => {
    if (deleted) return ledger.revise(record, { deleted, history: { deletedWithJob: true } });
    // A photo's file is erased with it, so it cannot come back.
    if (!record.history?.deletedWithJob || record.entity === 'photo') return record;
    const number = record.number ?? numberFor({ ...record, deleted }, {});
    return ledger.revise(record, { deleted, number });
  });
}

/** `call` holds the request's `cursor`, and whether it `addsWork` to this job. */
export function settleThread(ledger, numberFor, jobId, call) {
  const findJob = () => ledger.find({ entity: 'job', id: jobId });
  if (!findJob()) return;
  const live = settleDeletion(ledger, numberFor, findJob(), call).filter(({ deleted }) => !deleted);
  const readAll = (entity) =>
    live
      .filter((record) => record.entity === entity)
      .map((record) => ({ record, fields: readPayload(record) }))
      .filter(({ fields }) => fields);
  const [invoice] = readAll('invoice');
  const payments = readAll('payment').map(({ record, fields }) => ({ ...fields, id: record.id }));
  if ((!invoice && payments.length === 0) || !readPayload(findJob())) return;

  const money = { invoice: invoice?.fields, payments };
  const job = findJob();
  const overtaken = jobUnderMoney({ job: readPayload(job), ...money });
  if (!isEmpty(overtaken)) ledger.log('step', ledger.revise(job, { fields: overtaken }), job);
  if (invoice) {
    const fields = invoiceFollowing({ job: readPayload(findJob()), ...money });
    ledger.revise(invoice.record, { fields });
  }
}
