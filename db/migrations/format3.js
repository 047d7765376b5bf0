import { upgradePayload, upgradeWork } from '../../rules/records/migrations/format3';
import { upgradeDrafts } from './drafts';
import { settleMarkedInvoices } from './markedPaid';

const PAGE_ROWS = 500;

const FORMAT_3 = `
  -- When each field with an unsynced edit was written.
  ALTER TABLE record ADD COLUMN writtenAt TEXT;
  -- What the sender typed above the document.
  ALTER TABLE send ADD COLUMN message TEXT;
  DROP TABLE IF EXISTS timerList;
  -- This has the lists built again, and with them which rows cannot be read.
  DELETE FROM memo WHERE key = 'lists';
  -- The server knows past versions of these by digests of their old shape. Sending it the version that
  -- an edit was made on lets it see, in the new shape, what the edit touched.
  UPDATE record SET resent = 1 WHERE base IS NOT NULL AND entity IN ('job', 'invoice', 'business');
  `;

const withUpgrade = (record) => ({
  ...record,
  payload: upgradePayload(record.entity, record.payload),
});

async function upgradeRecords(sqlite) {
  const { last } = await sqlite.getFirstAsync('SELECT max(rowid) AS last FROM record');
  for (let after = 0; after < last; after += PAGE_ROWS) {
    const rows = await sqlite.getAllAsync(
      'SELECT rowid, entity, payload, base FROM record WHERE rowid > ? AND rowid <= ?',
      [after, after + PAGE_ROWS],
    );
    const upgrades = rows.map(({ rowid, entity, payload, base }) => [
      rowid,
      JSON.stringify(upgradePayload(entity, JSON.parse(payload))),
      base && JSON.stringify(withUpgrade(JSON.parse(base))),
    ]);
    await sqlite.runAsync(
      `UPDATE record SET payload = value ->> 1, base = value ->> 2
       FROM json_each(?) WHERE record.rowid = value ->> 0`,
      [JSON.stringify(upgrades)],
    );
  }
}

async function upgradeSends(sqlite) {
  for (const send of await sqlite.getAllAsync('SELECT sendId, document FROM send', [])) {
    const document = JSON.parse(send.document);
    if (!document.work) continue;
    await sqlite.runAsync('UPDATE send SET document = ? WHERE sendId = ?', [
      JSON.stringify({ ...document, work: upgradeWork(document.work) }),
      send.sendId,
    ]);
  }
}

export async function toFormat3(sqlite) {
  await sqlite.execAsync(FORMAT_3);
  await settleMarkedInvoices(sqlite);
  await upgradeRecords(sqlite);
  await upgradeSends(sqlite);
  await upgradeDrafts(sqlite);
}
