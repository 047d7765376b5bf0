// A file takes its final name only once it is whole and on disk.
import fs from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { RENEW_EPOCHS } from './accounts.js';
import { databaseFile, formatOf } from './store.js';

const UNFINISHED = /^unfinished-backup-(\d+)(?:-journal)?$/;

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

function setAside(file) {
  const aside = `${file}.replaced-${new Date().toISOString().replace(/:/g, '')}`;
  // A log left behind would be replayed into the restored database.
  for (const suffix of ['-shm', '-wal', ''])
    if (fs.existsSync(file + suffix)) fs.renameSync(file + suffix, aside + suffix);
  return fs.existsSync(aside) ? aside : null;
}

/** Returns where the old database now is, if there was one. */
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
      // The new epochs tell every phone to send what the backup lacks.
      using(new Database(copy), (db) => db.exec(RENEW_EPOCHS));
      const aside = setAside(live);
      fs.renameSync(copy, live);
      return aside;
    });
  });
}
