// The one way in for a record, whether this phone changed it or another did.
import { sameValue } from '../rules/objects';
import { payloadProblem } from '../rules/records/schemas';
import { refuseUnless } from '../rules/refusal';
import { SEEDS } from '../rules/pricing/settings';
import { listCustomers, listJobs } from './lists';
import { followPictures } from './pictures';
import { findRows, toRecord, upsertRows } from './rows';
import { dropLapsedSends } from './sends';

export async function putRows(sql, rows) {
  if (rows.length === 0) return;
  await upsertRows(
    sql,
    'record',
    'entity, id',
    rows.map((row) => ({
      entity: row.entity,
      id: row.id,
      jobId: row.payload.jobId,
      number: row.number,
      deleted: row.deleted,
      updatedAt: row.updatedAt,
      changeId: row.changeId,
      baseChangeId: row.baseChangeId,
      syncState: row.syncState,
      refusal: row.refusal,
      payload: JSON.stringify(row.payload),
    })),
  );
  const written = {};
  for (const row of rows) {
    const record = toRecord(row);
    if (record) (written[row.entity] ??= []).push(record);
    sql.announce(row.entity);
  }
  sql.announce('record');
  await listCustomers(sql, written);
  await listJobs(sql, written);
  await followPictures(sql, written);
  if (written.job) await dropLapsedSends(sql);
}

/** Lays the changed fields over the record as it now stands, or makes it, and queues it. */
export async function editRecord(sql, entity, id, { deleted = false, ...fields }) {
  const [row] = await findRows(sql, [{ entity, id }]);
  const before = row?.payload ?? SEEDS[entity]?.[id] ?? null;
  const payload = { ...before, ...fields };
  const unchanged = sameValue(before, payload) && deleted === (row?.deleted ?? false);
  if (unchanged && row?.syncState !== 'conflict') return;

  const problem = payloadProblem(entity, payload);
  refuseUnless(!problem, `This cannot be saved. ${problem}`);
  // An edit must beat the version it was made on, even if that came from a faster clock.
  const updatedAt = Math.max(sql.now(), row ? Date.parse(row.updatedAt) + 1 : 0);
  await putRows(sql, [
    {
      entity,
      id,
      number: row?.number,
      deleted,
      updatedAt: new Date(updatedAt).toISOString(),
      changeId: sql.newId(),
      baseChangeId: row?.syncState === 'synced' ? row.changeId : row?.baseChangeId,
      syncState: 'pending',
      payload,
    },
  ]);
  sql.announce('edit');
}

/** `changes` holds the changed fields of each record, by id. */
export async function editRecords(sql, entity, changes) {
  for (const [id, fields] of Object.entries(changes)) await editRecord(sql, entity, id, fields);
}
