// A deleted account is closed at once, and its rows then go a small batch at a time. So does
// the text of records that were deleted long ago.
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

  // When SQLite rebalances a table it leaves copies of rows in its pages' unused space, even with
  // secure_delete. Moving every record to a fresh page wipes them, with no VACUUM.
  function* wipePages() {
    for (let left = countRecords.get(); left > 0; left -= 1) yield moveFirstRecord.get();
  }

  /** Erases one account a row at a time, and yields the size of each. */
  function* erase(ownerId) {
    for (const dropRow of rowDroppers) {
      for (let held = bytesOf.get(ownerId); dropRow.run(ownerId).changes > 0;) {
        const left = bytesOf.get(ownerId);
        yield held - left;
        held = left;
      }
    }
    yield* wipePages();
    dropOwner.run(ownerId);
  }

  /** Ends at once, and with false, if `eraseNext` has nothing to erase. */
  function* eraseText(eraseNext) {
    let bytes = eraseNext();
    if (bytes === null) return false;
    for (; bytes !== null; bytes = eraseNext()) yield bytes;
    yield* wipePages();
    return true;
  }

  let underWay = null;

  /** Returns the last of the steps that it took. */
  const runBatch = db.transaction((steps) => {
    for (let rows = 0, bytes = 0; rows < BATCH_ROWS && bytes < BATCH_BYTES; rows += 1) {
      const step = steps.next();
      if (step.done) return step;
      bytes += step.value;
    }
    return { done: false };
  });

  return {
    close: db.transaction(({ ownerId, email }) => {
      for (const closing of closings) closing.run({ ownerId, email, emailHash: hashOf(email) });
    }),

    /** Returns false if there was nothing to erase. `eraseNext` gives a record's size, or null after the last. */
    eraseBatch(eraseNext) {
      const ownerId = nextClosed.get();
      const steps = underWay ?? (ownerId ? erase(ownerId) : eraseText(eraseNext));
      // A batch that fails is rolled back, so the next must start from the beginning.
      underWay = null;
      const { done, value } = runBatch(steps);
      if (!done) underWay = steps;
      return value !== false;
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
