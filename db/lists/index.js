// Tables derived from the records, so that a list or a search never reads whole jobs. Each declares
// its `tables`, as the SQL that makes each, and an `update` that follows the records just written.
import { readMemo, writeMemo } from '../memos';
import { followPictures } from '../pictures';
import { IN_LIST, selectRows, sortRows } from '../rows';
import { customerList } from './customerList';
import { jobList } from './jobList';
import { likeJobs } from './likeJobs';
import { pastLines } from './pastLines';

const LISTS = [customerList, jobList, pastLines, likeJobs];

// Raise this when a list's contents change, or when this release can read records that the last
// could not. A change to a table's SQL is noticed without it.
const EDITION = 2;

const PAGE_ROWS = 1000;

export async function updateLists(sql, written, unreadable) {
  for (const { update } of LISTS) await update(sql, written, unreadable);
}

async function rebuildLists(sql) {
  for (const [table, create] of LISTS.flatMap(({ tables }) => Object.entries(tables)))
    await sql.exec(`DROP TABLE IF EXISTS ${table}; ${create}`);
  await sql.run('UPDATE record SET unreadable = 0 WHERE unreadable');
  const { last } = await sql.first('SELECT max(rowid) AS last FROM record');
  for (let after = 0; after < last; after += PAGE_ROWS) {
    const rows = await selectRows(
      sql,
      'record WHERE rowid > ? AND rowid <= ?',
      after,
      after + PAGE_ROWS,
    );
    const { written, unreadable } = sortRows(rows);
    await sql.run(
      `UPDATE record SET unreadable = 1 WHERE changeId ${IN_LIST} AND rowid > ? AND rowid <= ?`,
      JSON.stringify(unreadable.map(({ changeId }) => changeId)),
      after,
      after + PAGE_ROWS,
    );
    await updateLists(sql, written, unreadable);
    await followPictures(sql, written);
  }
}

/** Builds every list afresh, if another release made the ones that are there. */
export async function refreshLists(sql) {
  const edition = JSON.stringify([EDITION, LISTS.map(({ tables }) => tables)]);
  if ((await readMemo(sql, 'lists')) === edition) return;
  await rebuildLists(sql);
  await writeMemo(sql, 'lists', edition);
}
