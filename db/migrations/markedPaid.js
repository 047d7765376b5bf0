// Gives each invoice that was marked paid the payment that format 3 records for that.
import { dequal } from 'dequal';
import { settlingPayment } from '../../rules/records/migrations/format3';

const parsed = (row) => ({ ...row, payload: JSON.parse(row.payload) });

const put = (sqlite, record, syncState, base = null) =>
  sqlite.runAsync(
    `REPLACE INTO record
       (entity, id, jobId, deleted, updatedAt, changeId, baseChangeId, syncState, payload, base)
     VALUES ('payment', ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      record.id,
      record.payload.jobId,
      Number(record.deleted),
      record.updatedAt,
      record.changeId,
      base && base.changeId,
      syncState,
      JSON.stringify(record.payload),
      base && JSON.stringify(base),
    ],
  );

/** The version of a row that the server had, as far as this phone knows. */
const onServer = (row) =>
  row.base ? JSON.parse(row.base) : (row.syncState === 'synced' || row.resent) && row;

const factsOf = ({ deleted, payload }) => ({ ...payload, deleted, recordedAt: null });

async function settle(sqlite, invoice) {
  const payments = (
    await sqlite.getAllAsync("SELECT * FROM record WHERE jobId = ? AND entity = 'payment'", [
      invoice.jobId,
    ])
  ).map(parsed);
  const known = onServer(invoice);
  const ofServer = known && settlingPayment(known, payments.map(onServer).filter(Boolean));
  const ofPhone = settlingPayment(invoice, payments);
  // The server's own may have come already, and the old app then counted it like any other payment.
  const pulled = payments.find(({ id }) => id === ofPhone.id);
  const changeId = `settled-${invoice.changeId.slice(-72)}`;
  if (pulled && !pulled.deleted) return;

  if (!ofServer || ofServer.deleted) {
    // This Mark paid has yet to sync. It takes an id of its own, as each one now does.
    if (!ofPhone.deleted) await put(sqlite, { ...ofPhone, id: changeId, changeId }, 'pending');
  } else if (!pulled) {
    // Mark unpaid, or another method or date, may be waiting on top of what the server has.
    if (dequal(factsOf(ofPhone), factsOf(ofServer))) await put(sqlite, ofServer, 'synced');
    else await put(sqlite, { ...ofPhone, changeId }, 'pending', ofServer);
  }
}

/** Runs before the invoices are upgraded, while they still say how they came to be paid. */
export async function settleMarkedInvoices(sqlite) {
  const invoices = await sqlite.getAllAsync(
    `SELECT * FROM record WHERE entity = 'invoice'
     AND 'paid' IN (payload ->> 'status', base ->> '$.payload.status')`,
    [],
  );
  for (const invoice of invoices) await settle(sqlite, parsed(invoice));
}
