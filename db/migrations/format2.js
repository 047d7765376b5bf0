export const FORMAT_2 = `
  -- While a row has unsynced edits, the version that they were made on.
  ALTER TABLE record ADD COLUMN base TEXT;
  -- The server was restored, so the row's base, or with none the row itself, goes to it again.
  ALTER TABLE record ADD COLUMN resent INTEGER NOT NULL DEFAULT 0;
  -- A row that only a newer release can read.
  ALTER TABLE record ADD COLUMN unreadable INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX recordUnreadable ON record (entity) WHERE unreadable;

  -- Format 1 counted the log entries that had been read. This names the last of them.
  UPDATE memo SET value = (
    SELECT coalesce(max(entry), 0) FROM (
      SELECT rowid AS entry, row_number() OVER (ORDER BY rowid) AS place
      FROM record WHERE entity = 'conflict')
    WHERE place <= CAST(memo.value AS INTEGER))
  WHERE key = 'conflictsRead';

  -- Tries that failed, and the instant in milliseconds before which there is no other.
  ALTER TABLE send ADD COLUMN failures INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE send ADD COLUMN retryAt INTEGER NOT NULL DEFAULT 0;
  -- A try may have reached the server, so only the server can say whether it went.
  ALTER TABLE send ADD COLUMN posted INTEGER NOT NULL DEFAULT 0;
  -- Sending it turned a Draft into Sent.
  ALTER TABLE send ADD COLUMN madeSent INTEGER NOT NULL DEFAULT 0;
  -- The owner knows what became of it, so Today leaves it out.
  ALTER TABLE send ADD COLUMN dismissed INTEGER NOT NULL DEFAULT 0;

  -- Format 1 did not record a try, and made none until the job had its number.
  UPDATE send SET posted = 1 WHERE jobId IN (
    SELECT id FROM record WHERE entity = 'job' AND number IS NOT NULL);
  `;
