import { differences, recordTitle } from '../rules/records/logLabels';
import { readPayload } from '../rules/records/schemas';
import { writeMemo } from './memos';
import { findRows, selectRecords, selectRows } from './rows';

const fieldsOf = (entity, { payload, deleted }) => ({
  ...(readPayload(entity, payload) ?? payload),
  deleted,
});

async function namesIn(sql, payloads) {
  const keys = payloads.flatMap(({ customerId, crewIds = [] }) => [
    { entity: 'customer', id: customerId },
    ...crewIds.map((id) => ({ entity: 'crew', id })),
  ]);
  return Object.fromEntries(
    (await findRows(sql, keys)).map(({ id, payload }) => [id, payload.name]),
  );
}

/** Records that the server refused, then edits that another replaced, newest first. */
export async function readConflictLog(sql, limit) {
  const refused = await selectRows(
    sql,
    "record WHERE syncState = 'conflict' ORDER BY updatedAt DESC",
  );
  const conflicts = await selectRecords(
    sql,
    "entity = 'conflict' ORDER BY updatedAt DESC LIMIT ?",
    limit,
  );
  const versions = [...refused, ...conflicts.flatMap(({ kept, lost }) => [kept, lost])];
  const names = await namesIn(
    sql,
    versions.map(({ payload }) => payload),
  );
  return [
    ...refused.map(({ entity, id, payload, refusal }) => ({
      id: `${entity}/${id}`,
      title: recordTitle(entity, payload, names),
      refusal,
    })),
    ...conflicts.map(({ id, entity, kept, lost }) => ({
      id,
      title: recordTitle(entity, kept.payload, names),
      keptAt: kept.updatedAt,
      lostAt: lost.updatedAt,
      differences: differences(fieldsOf(entity, kept), fieldsOf(entity, lost), names),
    })),
  ];
}

export async function markConflictsRead(sql) {
  const { count } = await sql.first(
    "SELECT count(*) AS count FROM record WHERE entity = 'conflict'",
  );
  await writeMemo(sql, 'conflictsRead', count);
}
