export const SENDS_2 = `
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
