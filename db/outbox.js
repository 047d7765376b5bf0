// The phone's half of a sync call. docs/sync.md gives the rules.
import { dequal } from 'dequal';
import { MAX_CHANGES_PER_SYNC } from '../rules/limits';
import { FORMAT, upgraded } from '../rules/records/format';
import { markConflictsRead } from './conflicts';
import { readMemo, writeMemo } from './memos';
import { uploadAllAgain } from './pictures';
import { changeOf, putRows } from './records';
import { findRows, IN_LIST, selectRows } from './rows';

const BATCH_CHARS = 500_000;
// This leaves room for the rows that must travel with a job, and for the bases sent after a restore.
const BATCH_ROWS = MAX_CHANGES_PER_SYNC / 4;

// The business says where numbers start, and a job goes before whatever belongs to it. After a
// restore the highest number goes first, so that a new document cannot take one that is still to come.
// What other records use is deleted after them, or one that had yet to let go of it would bring it back.
const SENDING_ORDER = `entity != 'business', entity != 'job',
  deleted AND entity IN ('customer', 'mediaType'), deleted AND entity = 'preset',
  number IS NULL, number DESC, rowid`;

const keyOf = ({ entity, id }) => `${entity}/${id}`;

export const readPosition = async (sql) =>
  (await readMemo(sql, 'position')) ?? { cursor: 0, caughtUp: false };

const pendingRows = (sql, clause, ...params) =>
  selectRows(sql, `record WHERE syncState = 'pending' ${clause}`, ...params);

async function nextBatch(sql, share) {
  const batch = [];
  let chars = 0;
  for (const row of await pendingRows(
    sql,
    `ORDER BY ${SENDING_ORDER} LIMIT ?`,
    Math.ceil(BATCH_ROWS * share),
  )) {
    batch.push(row);
    chars += JSON.stringify(row.payload).length;
    if (chars > BATCH_CHARS * share) break;
  }
  const jobIds = batch.filter(({ entity }) => entity === 'job').map(({ id }) => id);
  if (jobIds.length === 0) return batch;
  // The server holds a job to its invoice and payments, so it must not hear of one without the others.
  const money = await pendingRows(
    sql,
    `AND jobId ${IN_LIST} AND entity IN ('invoice', 'payment') ORDER BY ${SENDING_ORDER}`,
    JSON.stringify(jobIds),
  );
  return [...new Map([...batch, ...money].map((row) => [keyOf(row), row])).values()];
}

/** After a restore, an edit follows the version that it was made on, so the server can tell what it touched. */
function changesOf(row) {
  if (!row.resent) return [changeOf(row)];
  if (!row.base) return [{ ...changeOf(row), resent: true }];
  return [
    { ...JSON.parse(row.base), format: FORMAT, number: row.number, resent: true },
    changeOf(row),
  ];
}

export const pageLimit = (share) => Math.ceil(MAX_CHANGES_PER_SYNC * share);

/** A `share` under 1 asks for a smaller batch and a smaller page. */
export async function nextRequest(sql, share = 1) {
  const { cursor, epoch, mark } = await readPosition(sql);
  const changes = (await nextBatch(sql, share)).flatMap(changesOf).slice(0, MAX_CHANGES_PER_SYNC);
  return { cursor, epoch, mark, changes, limit: pageLimit(share) };
}

const syncedRow = (record) => ({ ...upgraded(record), syncState: 'synced' });

function rowAfter(row, { changeId, refused, record }) {
  if (row.changeId === changeId) {
    return refused
      ? { ...row, syncState: 'conflict', refusal: refused, resent: false }
      : syncedRow(record);
  }
  // It was edited while the call was in flight, so the newer edit stays queued.
  if (refused) return row;
  const isBase = record.changeId === changeId;
  return {
    ...row,
    number: record.number,
    resent: false,
    ...(isBase && { baseChangeId: changeId, base: JSON.stringify(record) }),
  };
}

async function startOver(sql, position, epoch) {
  await sql.run(`UPDATE record SET syncState = 'pending', resent = 1
    WHERE syncState = 'synced' OR (syncState = 'pending' AND base IS NOT NULL)`);
  await uploadAllAgain(sql);
  await writeMemo(sql, 'position', { ...position, cursor: 0, epoch, mark: null });
  sql.announce('record');
}

async function unsyncedKeys(sql) {
  const { keys } = await sql.first(`SELECT json_group_array(entity || '/' || id) AS keys FROM (
    SELECT entity, id FROM record WHERE syncState = 'pending' UNION ALL
    SELECT entity, id FROM record WHERE syncState = 'conflict')`);
  return new Set(JSON.parse(keys));
}

/** The server has erased these records' text, so the emails and half-typed forms that copy it go too. */
async function followErasures(sql, records) {
  const erased = records.filter(({ deleted, payload }) => deleted && payload.erased);
  // A withdrawn invoice shares its id with a job that may still be there.
  for (const { id } of erased.filter(({ entity }) => entity !== 'invoice')) {
    await sql.run('DELETE FROM send WHERE jobId = ?', id);
    await sql.run("DELETE FROM memo WHERE key GLOB 'draft:*:' || ?", id);
  }
}

/** Takes the server's answer, with its cursor in the same transaction. Says whether to call again. */
export async function takeAnswer(sql, { results, changes, cursor, more, epoch, mark }) {
  const position = await readPosition(sql);
  if (position.epoch && position.epoch !== epoch) {
    await startOver(sql, position, epoch);
    return true;
  }

  const sent = results.length > 0 ? await findRows(sql, results) : [];
  const rows = new Map(sent.map((row) => [keyOf(row), row]));
  const updated = new Map(
    results.map((result) => [keyOf(result), rowAfter(rows.get(keyOf(result)), result)]),
  );
  const unsynced = changes.length > 0 && (await unsyncedKeys(sql));
  for (const record of changes) {
    // A result is as new as its page, and a pull never replaces an unsynced row.
    const isNews = !rows.has(keyOf(record)) && !unsynced.has(keyOf(record));
    if (isNews) updated.set(keyOf(record), syncedRow(record));
  }
  await putRows(sql, [...updated.values()]);
  await followErasures(sql, changes);
  // What was logged before this phone joined is no news to it.
  if (!position.caughtUp && !more) await markConflictsRead(sql);

  const reached = { cursor, caughtUp: position.caughtUp || !more, epoch, mark };
  if (!dequal(reached, position)) await writeMemo(sql, 'position', reached);
  return (
    more || Boolean(await sql.first("SELECT 1 FROM record WHERE syncState = 'pending' LIMIT 1"))
  );
}

export const BACKLOG_TOPICS = ['record', 'picture', 'send', 'conflictsRead'];

/** What has yet to reach the server, and what the owner has yet to read. */
export async function readBacklog(sql) {
  return sql.first(
    `SELECT
      (SELECT count(*) FROM record WHERE syncState = 'pending') AS changes,
      (SELECT count(*) FROM record WHERE syncState = 'conflict') AS refused,
      (SELECT count(*) FROM picture WHERE state = 'upload') AS uploads,
      (SELECT count(*) FROM send WHERE state = 'queued') AS sends,
      (SELECT count(*) FROM record WHERE unreadable AND NOT deleted) AS unreadable,
      (SELECT count(*) FROM record WHERE entity = 'conflict' AND NOT deleted AND +rowid > ?) AS unreadConflicts`,
    (await readMemo(sql, 'conflictsRead')) ?? 0,
  );
}
