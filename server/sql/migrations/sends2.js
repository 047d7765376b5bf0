export const SENDS_2 = `
  -- 'emailed', 'saved' (no mail server), 'failed', 'stopped', or 'unknown' until a try has ended.
  ALTER TABLE send ADD COLUMN outcome TEXT NOT NULL DEFAULT 'emailed';
  ALTER TABLE send ADD COLUMN tries INTEGER NOT NULL DEFAULT 0;
  UPDATE send SET outcome = 'saved' WHERE NOT delivered;
  ALTER TABLE send DROP COLUMN delivered;
  DROP INDEX sendByAge;

  -- The last day's tries, under a hash of the owner's email so that they outlast the account.
  CREATE TABLE sendTry (sender TEXT NOT NULL, triedAt INTEGER NOT NULL);
  CREATE INDEX sendTryBySender ON sendTry (sender, triedAt);
  `;
