// The one way in for a record, whether this phone changed it or another did.
import { dequal } from 'dequal';
import { pick } from '../rules/objects';
import { SEEDS } from '../rules/pricing/settings';
import { FORMAT } from '../rules/records/format';
import { kindOf } from '../rules/records/kinds/index';
import { MERGE_RULES } from '../rules/records/mergeRules';
import { readPayload, recordProblem } from '../rules/records/validate';
import { refuseUnless } from '../rules/refusal';
import { updateLists } from './lists';
import { followPictures } from './pictures';
import { findRows, sortRows, upsertRows } from './rows';
import { checkQueuedSends } from './sends';

export async function putRows(sql, rows) {
  if (rows.length === 0) return;
  const { written, unreadable } = sortRows(rows);
  const setAside = new Set(unreadable);
  await upsertRows(
    sql,
    'record',
    'entity, id',
    rows.map((row) => ({
      entity: row.entity,
      id: row.id,
      jobId: kindOf(row.entity)?.belongsToJob ? row.payload.jobId : null,
      number: row.number,
      deleted: row.deleted,
      updatedAt: row.updatedAt,
      changeId: row.changeId,
      baseChangeId: row.baseChangeId,
      syncState: row.syncState,
      refusal: row.refusal,
      base: row.base,
      writtenAt: row.writtenAt,
      resent: Boolean(row.resent),
      unreadable: setAside.has(row),
      payload: JSON.stringify(row.payload),
    })),
  );
  for (const { entity } of rows) sql.announce(entity);
  sql.announce('record');
  await updateLists(sql, written, unreadable);
  await followPictures(sql, written);
  if (written.job || written.invoice) await checkQueuedSends(sql);
}

/** A row as a sync call carries it. */
export const changeOf = (row) => ({
  format: FORMAT,
  writtenAt: JSON.parse(row.writtenAt ?? null) ?? undefined,
  ...pick(row, [
    'entity',
    'id',
    'changeId',
    'baseChangeId',
    'updatedAt',
    'deleted',
    'number',
    'payload',
  ]),
});

const isAsOnServer = (row) => row.syncState === 'synced' || (row.resent && !row.base);

const baseFor = (row) =>
  isAsOnServer(row)
    ? { baseChangeId: row.changeId, base: JSON.stringify(changeOf(row)), resent: row.resent }
    : pick(row, ['baseChangeId', 'base', 'resent']);

// The server tells the order of a phone's unsynced edits by their stamps, so those must rise even if
// the clock was put back. An edit to a synced row names its base, and needs no such help.
const stampAfter = (row, now) =>
  new Date(!row || isAsOnServer(row) ? now : Math.max(now, Date.parse(row.updatedAt) + 1));

/** When each field with an unsynced edit was written, so that a later edit of another does not make it newer. */
function timesAfter(row, before, payload, stamp) {
  const times = JSON.parse(row?.writtenAt ?? null) ?? {};
  for (const field of Object.keys(payload)) {
    if (!dequal(before[field], payload[field])) times[field] = stamp;
  }
  return JSON.stringify(times);
}

/** Lays the changed fields over the record as it now stands, or makes it, and queues it. */
export async function editRecord(sql, entity, id, { deleted = false, ...fields }) {
  const [row] = await findRows(sql, [{ entity, id }]);
  refuseUnless(
    !row?.unreadable,
    'A newer version of the app saved this. Update the app to change it.',
  );
  const start = row?.payload ?? SEEDS[entity]?.[id];
  const before = start && readPayload({ entity, id, payload: start });
  const edited = { entity, id, payload: { ...before, ...fields } };
  const problem = recordProblem(edited);
  refuseUnless(!problem, `This cannot be saved. ${problem}`);
  const payload = readPayload(edited);
  const unchanged = dequal(before, payload) && deleted === (row?.deleted ?? false);
  if (unchanged && row?.syncState !== 'conflict') return;

  const updatedAt = stampAfter(row, sql.now()).toISOString();
  // No other phone can have written a new record, unless its id is one that every phone gives it.
  const shared = before ?? MERGE_RULES[entity]?.blank;
  await putRows(sql, [
    {
      entity,
      id,
      number: row?.number,
      deleted,
      updatedAt,
      writtenAt: shared && timesAfter(row, shared, payload, sql.timestamp()),
      changeId: sql.newId(),
      ...(row && baseFor(row)),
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
