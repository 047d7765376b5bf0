// An account's database and folder on this phone.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { openDatabase } from '../db/database';
import { readMemo, writeMemo } from '../db/memos';
import { openFolder } from './device/files';

/** Named by email, not owner id: a server that has lost the account gives the same owner a new id. */
export async function openAccount(email) {
  const name = `account-${(await digestStringAsync(CryptoDigestAlgorithm.SHA256, email)).slice(0, 20)}`;
  return { email, db: await openDatabase(`${name}.db`), files: openFolder(name) };
}

export const claimAccount = ({ db, email }, ownerId) =>
  db.write(writeMemo, 'account', { ownerId, email });

/** False if the records here were made under another account with this email. */
export async function belongsTo(account, ownerId) {
  const claim = await account.db.read(readMemo, 'account');
  if (!claim) await claimAccount(account, ownerId);
  return !claim || claim.ownerId === ownerId;
}

export async function eraseAccount({ db, files }) {
  try {
    await files.erase();
  } finally {
    await db.erase();
  }
}
