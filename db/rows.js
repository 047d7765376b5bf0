// Rows of the record table, as stored and as the app reads them.
import { readPayload } from '../rules/records/validate';

/** One statement for any number of rows: thirty times faster than one each. */
export function upsertRows(sql, table, key, rows) {
  if (rows.length === 0) return null;
  const columns = Object.keys(rows[0]);
  // The OFFSET keeps SQLite from flattening the subquery, which would parse each row once per column.
  return sql.run(
    `INSERT INTO ${table} (${columns}) SELECT ${columns.map((_, index) => `cells ->> ${index}`)}
     FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0) WHERE true
     ON CONFLICT (${key}) DO UPDATE SET (${columns}) = (${columns.map((column) => `excluded.${column}`)})`,
    JSON.stringify(rows.map((row) => columns.map((column) => row[column]))),
  );
}

/** SQL for "is one of": bind it to a JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export const selectRows = async (sql, clause, ...params) =>
  (await sql.all(`SELECT record.* FROM ${clause}`, ...params)).map((row) => ({
    ...row,
    deleted: row.deleted === 1,
    payload: JSON.parse(row.payload),
  }));

/** The stored rows for these `{ entity, id }`. */
export const findRows = (sql, keys) =>
  selectRows(
    sql,
    'json_each(?) AS wanted CROSS JOIN record ON record.entity = value ->> 0 AND record.id = value ->> 1',
    JSON.stringify(keys.map(({ entity, id }) => [entity, id])),
  );

/** The payload's fields beside the row's own. Null for a row that only a newer release can read. */
export function toRecord({ entity, id, number, deleted, updatedAt, syncState, payload }) {
  const fields = readPayload({ entity, id, payload });
  return fields ? { ...fields, id, number, deleted, updatedAt, syncState } : null;
}

export const selectRecords = async (sql, where, ...params) =>
  (await selectRows(sql, `record WHERE ${where}`, ...params)).map(toRecord).filter(Boolean);

/** Deleted or not. */
export const findRecord = async (sql, entity, id) =>
  (await selectRecords(sql, 'entity = ? AND id = ?', entity, id))[0] ?? null;

export const allRecords = (sql, entity) => selectRecords(sql, 'entity = ? AND NOT deleted', entity);

export const recordsOfJob = (sql, entity, jobId) =>
  selectRecords(sql, 'jobId = ? AND entity = ? AND NOT deleted', jobId, entity);

/** Rows as `written`, the records by kind, and `unreadable`, the rows that only a newer release can read. */
export function sortRows(rows) {
  const written = {};
  const unreadable = [];
  for (const row of rows) {
    const record = toRecord(row);
    if (record) (written[row.entity] ??= []).push(record);
    else unreadable.push(row);
  }
  return { written, unreadable };
}

export const isUnreadable = async (sql, entity, id) =>
  Boolean(
    await sql.first('SELECT 1 FROM record WHERE entity = ? AND id = ? AND unreadable', entity, id),
  );
