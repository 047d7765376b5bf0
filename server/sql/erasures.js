// A deleted account is closed at once, and its rows then go a small batch at a time.
import { hashOf } from '../secrets.js';

const BATCH_ROWS = 200;
const BATCH_BYTES = 1_000_000;

export function erasureQueries(db) {
  const closings = [
    'INSERT INTO goneToken SELECT hash FROM token JOIN device ON device.id = deviceId WHERE ownerId = @ownerId',
    'DELETE FROM device WHERE ownerId = @ownerId',
    // The email is free for a new account from this moment.
    'UPDATE owner SET closed = 1, email = id WHERE id = @ownerId',
    'INSERT INTO lastOwner SELECT @emailHash WHERE NOT EXISTS (SELECT 1 FROM owner WHERE NOT closed)',
    'DELETE FROM code WHERE email = @email',
    'UPDATE attempt SET email = NULL WHERE email = @email',
  ].map((sql) => db.prepare(sql));
  const nextClosed = db.prepare('SELECT id FROM owner WHERE closed').pluck();
  const bytesOf = db.prepare('SELECT storedBytes FROM owner WHERE id = ?').pluck();
  const dropOwner = db.prepare('DELETE FROM owner WHERE id = ?');
  // The tables are read from the schema, so that a new one cannot be forgotten here.
  const rowDroppers = db
    .prepare(
      `SELECT name, "from" AS key FROM sqlite_schema, pragma_foreign_key_list(name)
       WHERE type = 'table' AND "table" = 'owner'`,
    )
    .all()
    .map(({ name, key }) => db.prepare(`DELETE FROM "${name}" WHERE "${key}" = ? LIMIT 1`));
  const countRecords = db.prepare('SELECT count(*) FROM record').pluck();
  const moveFirstRecord = db
    .prepare(
      `UPDATE record SET rowid = (SELECT max(rowid) + 1 FROM record)
       WHERE rowid = (SELECT min(rowid) FROM record) RETURNING octet_length(payload)`,
    )
    .pluck();

  /** Erases one account a row at a time, and yields the size of each. */
  function* erase(ownerId) {
    for (const dropRow of rowDroppers) {
      for (let held = bytesOf.get(ownerId); dropRow.run(ownerId).changes > 0;) {
        const left = bytesOf.get(ownerId);
        yield held - left;
        held = left;
      }
    }
    // When SQLite rebalances a table it leaves copies of rows in its pages' unused space, even
    // with secure_delete. Moving every other record to a fresh page wipes them, with no VACUUM.
    for (let left = countRecords.get(); left > 0; left -= 1) yield moveFirstRecord.get();
    dropOwner.run(ownerId);
  }

  let underWay = null;

  /** Returns whether the steps have ended. */
  const runBatch = db.transaction((steps) => {
    for (let rows = 0, bytes = 0; rows < BATCH_ROWS && bytes < BATCH_BYTES; rows += 1) {
      const { done, value } = steps.next();
      if (done) return true;
      bytes += value;
    }
    return false;
  });

  return {
    close: db.transaction(({ ownerId, email }) => {
      for (const closing of closings) closing.run({ ownerId, email, emailHash: hashOf(email) });
    }),

    /** Returns false if no closed account had anything left to erase. */
    eraseBatch() {
      const ownerId = nextClosed.get();
      if (!ownerId) return false;
      const steps = underWay ?? erase(ownerId);
      // A batch that fails is rolled back, so the next must start from the beginning.
      underWay = null;
      if (!runBatch(steps)) underWay = steps;
      return true;
    },

    /** The write-ahead log keeps old pages. Returns false, at once, while a backup reads them. */
    emptyLog() {
      const patience = db.pragma('busy_timeout', { simple: true });
      db.pragma('busy_timeout = 0');
      try {
        return db.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
      } finally {
        db.pragma(`busy_timeout = ${patience}`);
      }
    },
  };
}
