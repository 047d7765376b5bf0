export const FORMAT_1 = `
  CREATE TABLE owner (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    epoch TEXT NOT NULL,
    cursor INTEGER NOT NULL DEFAULT 0,
    mark TEXT
  );
  CREATE TABLE device (
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL REFERENCES owner ON DELETE CASCADE
  );
  CREATE INDEX deviceByOwner ON device (ownerId);
  CREATE TABLE token (
    hash TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    deviceId TEXT NOT NULL REFERENCES device ON DELETE CASCADE,
    expiresAt INTEGER NOT NULL
  );
  CREATE INDEX tokenByDevice ON token (deviceId);
  CREATE TABLE goneToken (hash TEXT PRIMARY KEY);

  CREATE TABLE code (
    email TEXT PRIMARY KEY,
    salt TEXT NOT NULL,
    hash TEXT NOT NULL,
    issuedAt INTEGER NOT NULL,
    tries INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE attempt (quota TEXT NOT NULL, subject TEXT NOT NULL, madeAt INTEGER NOT NULL);
  CREATE INDEX attemptBySubject ON attempt (subject, quota, madeAt);
  CREATE INDEX attemptByAge ON attempt (madeAt);

  CREATE TABLE record (
    ownerId TEXT NOT NULL REFERENCES owner ON DELETE CASCADE,
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    changeId TEXT NOT NULL,
    baseChangeId TEXT,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    deviceId TEXT NOT NULL,
    number INTEGER,
    payload TEXT NOT NULL,
    PRIMARY KEY (ownerId, entity, id)
  );
  CREATE UNIQUE INDEX recordBySeq ON record (ownerId, seq);
  CREATE UNIQUE INDEX recordByNumber ON record (ownerId, entity, number) WHERE number IS NOT NULL;
  CREATE INDEX invoiceByJob ON record (ownerId, payload ->> 'jobId') WHERE entity = 'invoice';
  CREATE TABLE seenChange (
    ownerId TEXT NOT NULL REFERENCES owner ON DELETE CASCADE,
    changeId TEXT NOT NULL,
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    seq INTEGER NOT NULL,
    PRIMARY KEY (ownerId, changeId, entity, id)
  ) WITHOUT ROWID;

  CREATE TABLE file (
    ownerId TEXT NOT NULL REFERENCES owner ON DELETE CASCADE,
    id TEXT NOT NULL,
    type TEXT NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (ownerId, id)
  );
  CREATE TABLE send (
    ownerId TEXT NOT NULL REFERENCES owner ON DELETE CASCADE,
    sendId TEXT NOT NULL,
    delivered INTEGER NOT NULL,
    sentAt INTEGER NOT NULL,
    PRIMARY KEY (ownerId, sendId)
  );
  CREATE INDEX sendByAge ON send (ownerId, sentAt);
  `;
