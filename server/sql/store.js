import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { IN_MEMORY } from '../config.js';
import { accountQueries } from './accounts.js';
import { codeQueries } from './codes.js';
import { fileQueries } from './files.js';
import { MIGRATIONS } from './migrations/index.js';
import { recordQueries } from './records.js';
import { sendQueries } from './sends.js';

export function databaseFile(dataDir) {
  if (dataDir === IN_MEMORY) return IN_MEMORY;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return path.join(dataDir, 'server.db');
}

function migrate(db) {
  const version = db.pragma('user_version', { simple: true });
  if (version > MIGRATIONS.length) throw new Error('The database is from a newer release.');
  for (const migration of MIGRATIONS.slice(version)) db.exec(migration);
  db.pragma(`user_version = ${MIGRATIONS.length}`);
}

/** Everything the server keeps, pictures too, so that one file is a whole backup. */
export function openStore(dataDir) {
  const db = new Database(databaseFile(dataDir));
  db.pragma('journal_mode = WAL');
  // An answer promises that the write is on disk.
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  // A deleted account leaves no trace in freed pages.
  db.pragma('secure_delete = ON');
  db.transaction(migrate)(db);
  return {
    accounts: accountQueries(db),
    codes: codeQueries(db),
    records: recordQueries(db),
    files: fileQueries(db),
    sends: sendQueries(db),
    transaction: (work) => db.transaction(work),
    close: () => void db.close(),
  };
}
