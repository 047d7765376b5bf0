import { settlingPayment } from '../../../rules/records/migrations/format3.js';
import { readPayload } from '../../../rules/records/validate.js';

// A payload stays as its writer sent it, since that writer may still read it. `format` says how to.
const FORMAT_3 = `
  ALTER TABLE record ADD COLUMN format INTEGER NOT NULL DEFAULT 2;
  -- When the server heard that a record was deleted, in milliseconds, until its text is erased.
  ALTER TABLE record ADD COLUMN deletedAt INTEGER;
  UPDATE record SET deletedAt = ifnull(unixepoch(updatedAt), unixepoch()) * 1000 WHERE deleted;
  CREATE INDEX recordByDeletion ON record (deletedAt) WHERE deletedAt IS NOT NULL;
  -- One entry now names the newest version that a restore left or that has come back since.
  UPDATE record
    SET history = json_remove(json_set(history, '$.restored', history -> 'resent'), '$.resent')
    WHERE history -> 'resent' IS NOT NULL;
  `;

const parsed = (row) => ({ ...row, payload: JSON.parse(row.payload) });

/** Gives each invoice the payment that its Mark paid stood for, or a deleted one if it had none. */
function addSettlingPayments(db) {
  const invoices = db.prepare("SELECT * FROM record WHERE entity = 'invoice' ORDER BY seq");
  const paymentsOf = db.prepare(
    "SELECT * FROM record WHERE ownerId = ? AND jobId = ? AND entity = 'payment'",
  );
  const nextSeq = db.prepare('UPDATE owner SET cursor = cursor + 1 WHERE id = ? RETURNING cursor');
  const insert = db.prepare(`
    INSERT INTO record (ownerId, entity, id, seq, changeId, updatedAt, deleted, deviceId, jobId, payload)
    VALUES (@ownerId, 'payment', @id, @seq, @changeId, @updatedAt, @deleted, @deviceId, @jobId, @payload)`);
  const addSeen = db.prepare(
    "INSERT INTO seenChange VALUES (@ownerId, @changeId, 'payment', @id, @seq)",
  );
  for (const invoice of invoices.all().map(parsed)) {
    const { ownerId, deviceId, jobId } = invoice;
    // Release 1.0.0 stored some invoices that no release can read.
    if (!readPayload({ ...invoice, payload: { ...invoice.payload, issuedAs: null } })) continue;
    const payment = settlingPayment(invoice, paymentsOf.all(ownerId, jobId).map(parsed));
    const row = {
      ...payment,
      // An older backup may be upgraded later, and its payment must not pass for this version.
      changeId: payment.deleted ? 'unsettled' : payment.changeId,
      ownerId,
      deviceId,
      jobId,
      seq: nextSeq.get(ownerId).cursor,
      deleted: Number(payment.deleted),
      payload: JSON.stringify(payment.payload),
    };
    insert.run(row);
    addSeen.run(row);
  }
}

export function toFormat3(db) {
  db.exec(FORMAT_3);
  addSettlingPayments(db);
}
