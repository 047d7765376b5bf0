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

export const ACCOUNTS_2 = `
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
