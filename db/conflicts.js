import { jobIdOf } from '../rules/records/kinds/index';
import { describeEntry, recordTitle } from '../rules/records/logEntries';
import { writeMemo } from './memos';
import { editRecord } from './records';
import { allRecords, findRecord, findRows, selectRecords, selectRows } from './rows';

const namesOf = (records) => Object.fromEntries(records.map(({ id, name }) => [id, name]));

/** What an entry says of its record, which is `row` as it now stands. `versions` name other customers. */
async function subjectOf(sql, row, versions, names) {
  const jobId = jobIdOf(row);
  const job = jobId ? await findRecord(sql, 'job', jobId) : null;
  for (const customerId of [job, ...versions].map((version) => version?.customerId)) {
    if (typeof customerId === 'string')
      names[customerId] ??= (await findRecord(sql, 'customer', customerId))?.name;
  }
  const isGone = job ? job.deleted : row.deleted;
  return {
    title: recordTitle(row, job, names),
    opens: isGone ? null : { entity: job ? 'job' : row.entity, id: job?.id ?? row.id },
  };
}

/** Records that the server refused, then the entries that have not been dismissed, newest first. */
export async function readConflictLog(sql, limit) {
  const names = namesOf([
    ...(await allRecords(sql, 'crew')),
    ...(await allRecords(sql, 'mediaType')),
    ...(await allRecords(sql, 'preset')),
  ]);
  const log = [];
  for (const row of await selectRows(
    sql,
    "record WHERE syncState = 'conflict' ORDER BY updatedAt DESC",
  )) {
    const subject = await subjectOf(sql, row, [], names);
    log.push({ id: `${row.entity}/${row.id}`, refusal: row.refusal, ...subject });
  }
  const entries = await selectRecords(
    sql,
    "entity = 'conflict' AND NOT deleted ORDER BY updatedAt DESC LIMIT ?",
    limit,
  );
  for (const entry of entries) {
    const { entity, recordId: id, kept, lost } = entry;
    const [row = { ...kept, entity, id }] = await findRows(sql, [{ entity, id }]);
    const subject = await subjectOf(sql, row, [kept.payload, lost.payload], names);
    log.push({ id: entry.id, ...subject, ...describeEntry(entry, names) });
  }
  return log;
}

/** Whether readConflictLog would give anything. */
export const hasConflictLog = async (sql) =>
  Boolean(
    await sql.first(`SELECT 1 FROM record WHERE syncState = 'conflict'
      UNION ALL SELECT 1 FROM record WHERE entity = 'conflict' AND NOT deleted LIMIT 1`),
  );

export const dismissConflict = (sql, id) => editRecord(sql, 'conflict', id, { deleted: true });

export async function markConflictsRead(sql) {
  const { last } = await sql.first(
    "SELECT max(rowid) AS last FROM record WHERE entity = 'conflict'",
  );
  await writeMemo(sql, 'conflictsRead', last);
}
