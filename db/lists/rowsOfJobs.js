import { IN_LIST, upsertRows } from '../rows';

/** Replaces a table's rows for these jobs with those that `rowsOf(job)` gives. A deleted job has none. */
export async function replaceRowsOfJobs(sql, table, key, jobs, rowsOf) {
  if (jobs.length === 0) return;
  await sql.run(
    `DELETE FROM ${table} WHERE jobId ${IN_LIST}`,
    JSON.stringify(jobs.map(({ id }) => id)),
  );
  await upsertRows(sql, table, key, jobs.filter(({ deleted }) => !deleted).flatMap(rowsOf));
}
