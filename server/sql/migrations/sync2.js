export const SYNC_2 = `
  -- Who last wrote a record, and when each of its parts was written.
  ALTER TABLE record ADD COLUMN history TEXT;
  ALTER TABLE record ADD COLUMN jobId TEXT;
  UPDATE record SET jobId = payload ->> 'jobId'
    WHERE entity IN ('timeEntry', 'photo', 'invoice') AND json_valid(payload);
  DROP INDEX invoiceByJob;
  CREATE INDEX recordByJob ON record (ownerId, jobId) WHERE jobId IS NOT NULL;
  -- A stamp from the future would beat every later edit.
  UPDATE record SET updatedAt = strftime('%Y-%m-%dT%H:%M:%fZ') WHERE unixepoch(updatedAt) > unixepoch();

  -- A digest of each part of each past version, which shows what a change made on it has touched.
  CREATE TABLE version (
    ownerId TEXT NOT NULL REFERENCES owner ON DELETE CASCADE,
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    changeId TEXT NOT NULL,
    seq INTEGER NOT NULL,
    outline TEXT NOT NULL,
    PRIMARY KEY (ownerId, entity, id, changeId)
  ) WITHOUT ROWID;
  `;
