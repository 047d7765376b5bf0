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
  `;
