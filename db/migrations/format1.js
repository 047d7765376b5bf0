export const FORMAT_1 = `
  -- Every synced record. The rows that are 'pending' are the sync queue.
  CREATE TABLE record (
    entity TEXT NOT NULL,
    id TEXT NOT NULL,
    jobId TEXT,
    number INTEGER,
    deleted INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    changeId TEXT NOT NULL,
    baseChangeId TEXT,
    syncState TEXT NOT NULL,
    refusal TEXT,
    payload TEXT NOT NULL,
    PRIMARY KEY (entity, id)
  );
  CREATE INDEX recordByJob ON record (jobId, entity) WHERE jobId IS NOT NULL;
  CREATE INDEX recordPending ON record (number IS NULL) WHERE syncState = 'pending';
  CREATE INDEX recordRefused ON record (updatedAt) WHERE syncState = 'conflict';

  -- Derived from record, so that a list never reads whole jobs.
  CREATE TABLE jobList (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL,
    stage TEXT NOT NULL,
    number INTEGER,
    createdAt TEXT NOT NULL,
    search TEXT NOT NULL,
    card TEXT NOT NULL
  );
  CREATE INDEX jobListByAge ON jobList (createdAt, stage, customerId, search, id);
  CREATE INDEX jobListByStage ON jobList (stage, createdAt);
  CREATE INDEX jobListByCustomer ON jobList (customerId, createdAt);
  CREATE INDEX jobListByNumber ON jobList (number);
  CREATE TABLE customerList (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    contact TEXT,
    deleted INTEGER NOT NULL,
    search TEXT NOT NULL
  ) WITHOUT ROWID;
  CREATE INDEX customerListByName ON customerList (search, deleted);

  -- The rest stays on this phone.
  CREATE TABLE memo (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE picture (id TEXT PRIMARY KEY, kind TEXT NOT NULL, state TEXT NOT NULL);
  CREATE INDEX pictureByState ON picture (state);
  CREATE TABLE send (
    sendId TEXT PRIMARY KEY,
    jobId TEXT NOT NULL,
    recipient TEXT NOT NULL,
    document TEXT NOT NULL,
    state TEXT NOT NULL,
    reason TEXT,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX sendByJob ON send (jobId);
  CREATE INDEX sendByState ON send (state);
  CREATE TABLE forecast (place TEXT PRIMARY KEY, fetchedAt TEXT NOT NULL, periods TEXT NOT NULL);
  `;
