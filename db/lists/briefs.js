/**
 * A few fields of each of a job's live records of one kind, in the order of its `timeField`. They come
 * back as one row of JSON, since a long job has hundreds and it is each row that is slow to read.
 */
export async function briefsOfJob(sql, entity, jobId, timeField, fields) {
  const pairs = [timeField, ...fields].map((field) => `'${field}', payload ->> '${field}'`);
  const { briefs } = await sql.first(
    `SELECT json_group_array(json_object('id', id, 'jobId', jobId, ${pairs})) AS briefs
     FROM record WHERE jobId = ? AND entity = ? AND NOT deleted AND NOT unreadable`,
    jobId,
    entity,
  );
  return JSON.parse(briefs).sort((a, b) => Date.parse(a[timeField]) - Date.parse(b[timeField]));
}
