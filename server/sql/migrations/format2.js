// What each row adds to its account's total. The flat part stands for its keys and index entries.
const SIZES = {
  file: (row) => `200 + length(${row}.bytes)`,
  record: (row) => `500 + octet_length(${row}.payload) + ifnull(octet_length(${row}.history), 0)`,
  version: (row) => `200 + octet_length(${row}.outline)`,
  seenChange: () => '200',
};

const add = (row, bytes) =>
  `UPDATE owner SET storedBytes = storedBytes + ${bytes} WHERE id = ${row}.ownerId;`;

const keepTotal = ([table, sizeOf]) => `
  UPDATE owner SET storedBytes = storedBytes +
    (SELECT total(${sizeOf(table)}) FROM ${table} WHERE ownerId = owner.id);
  CREATE TRIGGER ${table}Added AFTER INSERT ON ${table}
    BEGIN ${add('new', sizeOf('new'))} END;
  CREATE TRIGGER ${table}Changed AFTER UPDATE ON ${table}
    BEGIN ${add('new', `${sizeOf('new')} - (${sizeOf('old')})`)} END;
  CREATE TRIGGER ${table}Removed AFTER DELETE ON ${table}
    BEGIN ${add('old', `-(${sizeOf('old')})`)} END;`;

export const FORMAT_2 = `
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

  -- 'emailed', 'saved' (no mail server), 'failed', 'stopped', or 'unknown' until a try has ended.
  ALTER TABLE send ADD COLUMN outcome TEXT NOT NULL DEFAULT 'emailed';
  ALTER TABLE send ADD COLUMN tries INTEGER NOT NULL DEFAULT 0;
  UPDATE send SET outcome = 'saved' WHERE NOT delivered;
  ALTER TABLE send DROP COLUMN delivered;
  DROP INDEX sendByAge;

  -- The last day's tries, under a hash of the owner's email so that they outlast the account.
  CREATE TABLE sendTry (sender TEXT NOT NULL, triedAt INTEGER NOT NULL);
  CREATE INDEX sendTryBySender ON sendTry (sender, triedAt);

  ALTER TABLE owner ADD COLUMN closed INTEGER NOT NULL DEFAULT 0;
  CREATE TABLE lastOwner (emailHash TEXT NOT NULL);
  CREATE TABLE knownNetwork (
    ownerId TEXT NOT NULL REFERENCES owner ON DELETE CASCADE,
    network TEXT NOT NULL,
    PRIMARY KEY (ownerId, network)
  ) WITHOUT ROWID;

  ALTER TABLE code RENAME TO codeByEmail;
  CREATE TABLE code (
    email TEXT NOT NULL,
    network TEXT NOT NULL,
    salt TEXT NOT NULL,
    hash TEXT NOT NULL,
    issuedAt INTEGER NOT NULL,
    tries INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (email, network)
  );
  INSERT INTO code SELECT email, 'unknown', salt, hash, issuedAt, tries FROM codeByEmail;
  DROP TABLE codeByEmail;
  DROP TABLE attempt;
  CREATE TABLE attempt (kind TEXT NOT NULL, email TEXT, network TEXT NOT NULL, madeAt INTEGER NOT NULL);
  CREATE INDEX attemptByEmail ON attempt (email, kind, madeAt);
  CREATE INDEX attemptByNetwork ON attempt (network, kind, madeAt);
  CREATE INDEX attemptByAge ON attempt (madeAt);

  -- A running total, so that no call has to add up an account.
  ALTER TABLE owner ADD COLUMN storedBytes INTEGER NOT NULL DEFAULT 0;
  ${Object.entries(SIZES).map(keepTotal).join('')}
  `;
