const PAGE_RECORDS = 500;
const PAGE_CHARS = 1_000_000;

const SHARED =
  'entity, id, seq, changeId, baseChangeId, updatedAt, format, deleted, number, payload';
const COLUMNS = `${SHARED}, deviceId, jobId, history, deletedAt`;

const toRecord = (row) =>
  row && {
    ...row,
    deleted: row.deleted === 1,
    payload: JSON.parse(row.payload),
    history: row.history && JSON.parse(row.history),
  };

export function recordQueries(db) {
  const select = (where, columns = COLUMNS) =>
    db.prepare(`SELECT ${columns} FROM record WHERE ownerId = ? AND ${where}`);
  const find = select('entity = ? AND id = ?');
  const ofJob = select('jobId = ?');
  const mentioning = select('entity = ? AND NOT deleted AND instr(payload, ?)');
  const withNumber = select('entity = ? AND number = ?');
  const since = select(`seq > ? ORDER BY seq LIMIT ${PAGE_RECORDS}`, SHARED);
  const lastNumber = select('entity = ? AND number IS NOT NULL', 'max(number)').pluck();
  const put = db.prepare(`
    INSERT INTO record (ownerId, ${COLUMNS}) VALUES (@ownerId, ${COLUMNS.replace(/\w+/g, '@$&')})
    ON CONFLICT (ownerId, entity, id) DO UPDATE SET (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, 'excluded.$&')})`);
  const hasSeen = db.prepare(
    'SELECT 1 FROM seenChange WHERE ownerId = ? AND changeId = ? AND entity = ? AND id = ?',
  );
  const addSeen = db.prepare('INSERT OR IGNORE INTO seenChange VALUES (?, ?, ?, ?, ?)');
  const knowsMark = db.prepare(
    'SELECT 1 FROM seenChange WHERE ownerId = ? AND changeId = ? AND seq = ?',
  );
  const addVersion = db.prepare(
    'INSERT INTO version VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO UPDATE SET outline = excluded.outline',
  );
  const dropVersions = db.prepare(
    'DELETE FROM version WHERE ownerId = ? AND entity = ? AND id = ?',
  );
  const deletedBefore = db.prepare(`
    SELECT ownerId, entity, record.id, deviceId, octet_length(payload) AS bytes
    FROM record CROSS JOIN owner ON owner.id = ownerId
    WHERE deletedAt <= ? AND NOT closed ORDER BY deletedAt LIMIT 1`);
  const findVersion = db.prepare(
    'SELECT seq, outline FROM version WHERE ownerId = ? AND entity = ? AND id = ? AND changeId = ?',
  );

  const recordsOfJob = (ownerId, jobId) => ofJob.all(ownerId, jobId).map(toRecord);

  return {
    find: (ownerId, { entity, id }) => toRecord(find.get(ownerId, entity, id)),
    /** A job's time, photos, invoice and payments, deleted or not. */
    ofJob: recordsOfJob,
    invoiceOf: (ownerId, jobId) =>
      recordsOfJob(ownerId, jobId).find(({ entity }) => entity === 'invoice'),
    mentioning: (ownerId, entity, id) => mentioning.all(ownerId, entity, `"${id}"`).map(toRecord),
    withNumber: (ownerId, entity, number) => toRecord(withNumber.get(ownerId, entity, number)),
    /** The first record, of any account, that was deleted by this time and has yet to be erased. */
    deletedBefore: (time) => deletedBefore.get(time),
    // Rows are never removed, so the highest number is never given twice.
    lastNumber: (ownerId, entity) => lastNumber.get(ownerId, entity) ?? 0,
    put: (ownerId, record) =>
      put.run({
        ...record,
        ownerId,
        deleted: Number(record.deleted),
        payload: JSON.stringify(record.payload),
        history: JSON.stringify(record.history),
      }),

    hasSeen: (ownerId, { changeId, entity, id }) =>
      Boolean(hasSeen.get(ownerId, changeId, entity, id)),
    /** Returns the API's `mark`, which names this point in the account's history. */
    addSeen(ownerId, { changeId, entity, id }, seq) {
      addSeen.run(ownerId, changeId, entity, id, seq);
      return `${changeId}.${seq}`;
    },
    knowsMark(ownerId, mark) {
      const [changeId, seq] = mark.split('.');
      return Boolean(knowsMark.get(ownerId, changeId, Number(seq)));
    },

    addVersion: (ownerId, { entity, id, changeId }, outline, seq) =>
      addVersion.run(ownerId, entity, id, changeId, seq, JSON.stringify(outline)),
    dropVersions: (ownerId, { entity, id }) => dropVersions.run(ownerId, entity, id),
    findVersion(ownerId, { entity, id }, changeId) {
      const row = findVersion.get(ownerId, entity, id, changeId);
      return row && { seq: row.seq, ...JSON.parse(row.outline) };
    },

    /** One page of at most `limit` records, short enough for a weak signal. */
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
