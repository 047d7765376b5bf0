import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { IN_MEMORY } from '../config.js';
import { accountQueries } from './accounts.js';
import { codeQueries } from './codes.js';
import { erasureQueries } from './erasures.js';
import { fileQueries } from './files.js';
import { groupCommit } from './groupCommit.js';
import { MIGRATIONS } from './migrations/index.js';
import { recordQueries } from './records.js';
import { sendQueries } from './sends.js';

export function databaseFile(dataDir) {
  if (dataDir === IN_MEMORY) return IN_MEMORY;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return path.join(dataDir, 'server.db');
}

/** A database's files, of those that exist. Its log comes first. */
export const filesOf = (file) => ['-shm', '-wal', ''].map((end) => file + end).filter(existsSync);

/** Earlier releases left these readable by any user. */
export const makePrivate = (file) => filesOf(file).forEach((each) => chmodSync(each, 0o600));

export function formatOf(db) {
  const format = db.pragma('user_version', { simple: true });
  if (format > MIGRATIONS.length) throw new Error('The database is from a newer release.');
  return format;
}

function migrate(db) {
  const due = MIGRATIONS.slice(formatOf(db));
  // With nothing due there is no write, so the server can start on a full disk and say so.
  if (due.length === 0) return;
  // The file shrinks as rows go. One that was made without this has to be rewritten once.
  if (db.pragma('auto_vacuum', { simple: true }) === 0)
    db.exec('PRAGMA auto_vacuum = FULL; VACUUM');
  db.transaction(() => {
    for (const migration of due) migration(db);
    db.pragma(`user_version = ${MIGRATIONS.length}`);
  })();
}

/** Everything the server keeps, pictures too, so that one file is a whole backup. */
export function openStore(dataDir) {
  const db = new Database(databaseFile(dataDir));
  makePrivate(db.name);
  db.pragma('journal_mode = WAL');
  // An answer promises that the write is on disk.
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  // A deleted account leaves no trace in freed pages.
  db.pragma('secure_delete = ON');
  migrate(db);
  const countWrites = db.prepare('SELECT total_changes()').pluck();
  return {
    accounts: accountQueries(db),
    codes: codeQueries(db),
    erasures: erasureQueries(db),
    records: recordQueries(db),
    files: fileQueries(db),
    sends: sendQueries(db),
    transaction: (work) => db.transaction(work),
    groupCommit: (work) => groupCommit(db, work),
    countWrites: () => countWrites.get(),
    close: () => void db.close(),
  };
}
