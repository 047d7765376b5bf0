import Database from 'better-sqlite3';
import { RENEW_EPOCHS } from './accounts.js';
import { databaseFile } from './store.js';

/** Safe while the server runs. It will not write over an existing file. */
export function saveBackup(dataDir, file) {
  const live = new Database(databaseFile(dataDir), { fileMustExist: true });
  live.prepare('VACUUM INTO ?').run(file);
  live.close();
}

/** The new epochs tell every phone to send what the backup lacks. */
export async function restoreBackup(dataDir, file) {
  const backup = new Database(file, { fileMustExist: true, readonly: true });
  const isOurs = backup.prepare("SELECT 1 FROM sqlite_schema WHERE name = 'seenChange'").get();
  if (!isOurs || backup.pragma('quick_check', { simple: true }) !== 'ok') {
    throw new Error(`${file} is not a whole backup of this server.`);
  }
  await backup.backup(databaseFile(dataDir));
  backup.close();
  const live = new Database(databaseFile(dataDir));
  live.exec(RENEW_EPOCHS);
  live.close();
}
