const PAGE_RECORDS = 500;
const PAGE_CHARS = 1_000_000;

const COLUMNS =
  'entity, id, seq, changeId, baseChangeId, updatedAt, deleted, deviceId, number, payload';

const toRecord = (row) =>
  row && { ...row, deleted: row.deleted === 1, payload: JSON.parse(row.payload) };

export function recordQueries(db) {
  const select = (where) =>
    db.prepare(`SELECT ${COLUMNS} FROM record WHERE ownerId = ? AND ${where}`);
  const find = select('entity = ? AND id = ?');
  const invoiceOf = select("entity = 'invoice' AND payload ->> 'jobId' = ?");
  const withNumber = select('entity = ? AND number = ?');
  const since = select(`seq > ? ORDER BY seq LIMIT ${PAGE_RECORDS}`);
  const lastNumber = db
    .prepare(
      'SELECT max(number) FROM record WHERE ownerId = ? AND entity = ? AND number IS NOT NULL',
    )
    .pluck();
  const put = db.prepare(`
    INSERT INTO record (ownerId, ${COLUMNS}) VALUES (@ownerId, ${COLUMNS.replace(/\w+/g, '@$&')})
    ON CONFLICT (ownerId, entity, id) DO UPDATE SET (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'excluded.$&')})`);
  const hasSeen = db.prepare(
    'SELECT 1 FROM seenChange WHERE ownerId = ? AND changeId = ? AND entity = ? AND id = ?',
  );
  const markSeen = db.prepare('INSERT INTO seenChange VALUES (?, ?, ?, ?, ?)');
  const knowsMark = db.prepare(
    'SELECT 1 FROM seenChange WHERE ownerId = ? AND changeId = ? AND seq = ?',
  );

  return {
    find: (ownerId, { entity, id }) => toRecord(find.get(ownerId, entity, id)),
    invoiceOf: (ownerId, jobId) => toRecord(invoiceOf.get(ownerId, jobId)),
    isNumberFree: (ownerId, entity, number) => !withNumber.get(ownerId, entity, number),
    // Rows are never removed, so a number is never given twice.
    nextNumber: (ownerId, entity) => lastNumber.get(ownerId, entity) + 1,
    put: (ownerId, record) =>
      put.run({
        ...record,
        ownerId,
        deleted: Number(record.deleted),
        payload: JSON.stringify(record.payload),
      }),
    hasSeen: (ownerId, { changeId, entity, id }) =>
      Boolean(hasSeen.get(ownerId, changeId, entity, id)),

    /** Returns a mark that names this point in the account's history. */
    markSeen(ownerId, { changeId, entity, id }, seq) {
      markSeen.run(ownerId, changeId, entity, id, seq);
      return `${changeId}.${seq}`;
    },
    knowsMark(ownerId, mark) {
      const [changeId, seq] = mark.split('.');
      return Boolean(knowsMark.get(ownerId, changeId, Number(seq)));
    },

    /** One page, short enough for a weak signal. */
    since(ownerId, cursor, limit) {
      const page = [];
      let chars = 0;
      for (const row of since.iterate(ownerId, cursor)) {
        page.push(toRecord(row));
        chars += row.payload.length;
        if (chars > PAGE_CHARS || page.length === limit) break;
      }
      return page;
    },
  };
}
