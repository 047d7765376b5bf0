// A file takes its final name only once it is whole and on disk.
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { RENEW_EPOCHS } from './accounts.js';
import { databaseFile, filesOf, formatOf, makePrivate } from './store.js';

const BACKUPS_KEPT = 14;
const ROTATED = /^blasting-\d{4}-\d\d-\d\dT[\d.]+Z\.db$/;
const UNFINISHED = /^unfinished-backup-(\d+)(?:-journal)?$/;

const nowInName = () => new Date().toISOString().replace(/:/g, '');

function using(db, work) {
  try {
    return work(db);
  } finally {
    db.close();
  }
}

function isAnotherProcess(pid) {
  try {
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** Copies `db` into `folder` for `finish` to rename. It clears away what killed runs left there. */
function withCopy(db, folder, finish) {
  for (const name of fs.readdirSync(folder)) {
    const pid = Number(UNFINISHED.exec(name)?.[1]);
    if (pid && !isAnotherProcess(pid)) fs.rmSync(path.join(folder, name), { force: true });
  }
  const copy = path.join(folder, `unfinished-backup-${process.pid}`);
  try {
    db.prepare('VACUUM INTO ?').run(copy);
    return finish(copy);
  } finally {
    fs.rmSync(copy, { force: true });
  }
}

/** Safe while the server runs. It will not write over an existing file. */
export function saveBackup(dataDir, file) {
  const checkName = () => {
    if (fs.existsSync(file)) throw new Error(`${file} already exists.`);
  };
  checkName();
  using(new Database(databaseFile(dataDir), { fileMustExist: true }), (live) => {
    // The copy is written with this connection's setting.
    live.pragma('synchronous = FULL');
    withCopy(live, path.dirname(file), (copy) => {
      checkName();
      fs.renameSync(copy, file);
    });
  });
}

/** Saves a backup under the time's name, and only then removes the oldest such ones. Returns its path. */
export function rotateBackups(dataDir, folder) {
  const file = path.join(folder, `blasting-${nowInName()}.db`);
  saveBackup(dataDir, file);
  const others = fs
    .readdirSync(folder)
    .filter((name) => ROTATED.test(name) && name !== path.basename(file));
  for (const name of others.sort().slice(0, 1 - BACKUPS_KEPT)) fs.rmSync(path.join(folder, name));
  return file;
}

// A running server would go on writing to the file that was set aside.
function checkStopped(file) {
  try {
    using(new Database(file, { fileMustExist: true, timeout: 0 }), (db) => {
      db.pragma('locking_mode = EXCLUSIVE');
      db.pragma('user_version');
    });
  } catch (error) {
    // Any other failure means a missing or damaged file, which is what a restore is for.
    if (error.code === 'SQLITE_BUSY') throw new Error('Stop the server before you restore.');
  }
}

/** The devices that are signed in now. With the database lost or damaged, none is known to be. */
function signedInDevices(file) {
  try {
    return using(new Database(file, { fileMustExist: true }), (db) =>
      db.prepare('SELECT id FROM device').pluck().all(),
    );
  } catch {
    return [];
  }
}

/** Readies a copy of a backup to be the database. Returns how many devices stay signed in. */
function prepare(db, deviceIds) {
  // The new epochs tell every phone to send what the backup lacks.
  db.exec(RENEW_EPOCHS);
  // A code may have been used since the backup, and a phone signed out.
  db.exec('PRAGMA foreign_keys = ON; DELETE FROM code');
  db.prepare('DELETE FROM device WHERE id NOT IN (SELECT value FROM json_each(?))').run(
    JSON.stringify(deviceIds),
  );
  return db.prepare('SELECT count(*) FROM device').pluck().get();
}

function setAside(file) {
  const aside = `${file}.replaced-${nowInName()}`;
  makePrivate(file);
  // A log left behind would be replayed into the restored database.
  for (const each of filesOf(file)) fs.renameSync(each, aside + each.slice(file.length));
  return fs.existsSync(aside) ? aside : null;
}

/** Gives where the old database was set `aside`, if there was one, and how many devices stay `signedIn`. */
export function restoreBackup(dataDir, file) {
  const live = databaseFile(dataDir);
  return using(new Database(file, { fileMustExist: true, readonly: true }), (backup) => {
    const isOurs = backup.prepare("SELECT 1 FROM sqlite_schema WHERE name = 'goneToken'").get();
    if (
      !isOurs ||
      formatOf(backup) === 0 ||
      backup.pragma('quick_check', { simple: true }) !== 'ok'
    )
      throw new Error(`${file} is not a whole backup of this server.`);
    checkStopped(live);
    return withCopy(backup, dataDir, (copy) => {
      const signedIn = using(new Database(copy), (db) => prepare(db, signedInDevices(live)));
      const aside = setAside(live);
      fs.renameSync(copy, live);
      return { aside, signedIn };
    });
  });
}
