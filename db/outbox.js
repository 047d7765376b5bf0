// The phone's half of a sync call. docs/sync.md gives the rules.
import { dequal } from 'dequal';
import { pick } from '../rules/objects';
import { MAX_CHANGES_PER_SYNC } from '../rules/limits';
import { readMemo, writeMemo } from './memos';
import { uploadAllAgain } from './pictures';
import { putRows } from './records';
import { findRows, selectRows } from './rows';

// Small enough to get through a weak signal before the time-out.
const BATCH_CHARS = 500_000;

const shareOf = (most, share) => Math.ceil(most * share);

const CHANGE_FIELDS = [
  'entity',
  'id',
  'changeId',
  'baseChangeId',
  'updatedAt',
  'deleted',
  'number',
  'payload',
];

const keyOf = ({ entity, id }) => `${entity}/${id}`;

export const readPosition = async (sql) =>
  (await readMemo(sql, 'position')) ?? { cursor: 0, caughtUp: false };

/** Numbered rows go first, so that after a restore a new job cannot take an old one's number.
 * A `share` under 1 asks for a smaller batch and a smaller page. */
export async function nextRequest(sql, share = 1) {
  const { cursor, epoch, mark } = await readPosition(sql);
  const rows = await selectRows(
    sql,
    "record WHERE syncState = 'pending' ORDER BY number IS NULL, rowid LIMIT ?",
    shareOf(MAX_CHANGES_PER_SYNC, share),
  );
  const changes = [];
  let chars = 0;
  for (const row of rows) {
    changes.push(pick(row, CHANGE_FIELDS));
    chars += JSON.stringify(row.payload).length;
    if (chars > shareOf(BATCH_CHARS, share)) break;
  }
  return { cursor, epoch, mark, changes, limit: shareOf(MAX_CHANGES_PER_SYNC, share) };
}

function rowAfter(row, { changeId, refused, record }) {
  if (row.changeId === changeId) {
    return refused
      ? { ...row, syncState: 'conflict', refusal: refused }
      : { ...record, syncState: 'synced' };
  }
  // Edited while the call was in flight: the newer edit stays queued.
  if (refused) return row;
  return {
    ...row,
    number: record.number,
    baseChangeId: record.changeId === changeId ? changeId : row.baseChangeId,
  };
}

async function startOver(sql, position, epoch) {
  await sql.run("UPDATE record SET syncState = 'pending' WHERE syncState = 'synced'");
  await uploadAllAgain(sql);
  await writeMemo(sql, 'position', { ...position, cursor: 0, epoch, mark: null });
  sql.announce('record');
}

/** Takes the server's answer, with its cursor in the same transaction. Says whether to call again. */
export async function takeAnswer(sql, { results, changes, cursor, more, epoch, mark }) {
  const position = await readPosition(sql);
  if (position.epoch && position.epoch !== epoch) {
    await startOver(sql, position, epoch);
    return true;
  }

  const rows = new Map(
    (await findRows(sql, [...results, ...changes])).map((row) => [keyOf(row), row]),
  );
  const updated = new Map(
    results.map((result) => [keyOf(result), rowAfter(rows.get(keyOf(result)), result)]),
  );
  for (const record of changes) {
    const row = updated.get(keyOf(record)) ?? rows.get(keyOf(record));
    const isNews = !row || (row.syncState === 'synced' && row.changeId !== record.changeId);
    if (isNews) updated.set(keyOf(record), { ...record, syncState: 'synced' });
  }
  await putRows(sql, [...updated.values()]);

  const reached = { cursor, caughtUp: position.caughtUp || !more, epoch, mark };
  if (!dequal(reached, position)) await writeMemo(sql, 'position', reached);
  return (
    more || Boolean(await sql.first("SELECT 1 FROM record WHERE syncState = 'pending' LIMIT 1"))
  );
}

export const BACKLOG_TOPICS = ['record', 'picture', 'send', 'conflictsRead'];

/** What has yet to reach the server, and what the owner has yet to read. */
export async function readBacklog(sql) {
  const readUpTo = (await readMemo(sql, 'conflictsRead')) ?? 0;
  return sql.first(
    `SELECT
    (SELECT count(*) FROM record WHERE syncState = 'pending') AS changes,
    (SELECT count(*) FROM record WHERE syncState = 'conflict') AS refused,
    (SELECT count(*) FROM picture WHERE state = 'upload') AS uploads,
    (SELECT count(*) FROM send WHERE state = 'queued') AS sends,
    (SELECT count(*) FROM record WHERE unreadable) AS unreadable,
    (SELECT count(*) FROM record WHERE entity = 'conflict' AND NOT deleted AND +rowid > ?) AS unreadConflicts`,
    readUpTo,
  );
}
