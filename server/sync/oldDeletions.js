// A deleted record keeps its text for a while, since another phone's work may yet bring it back. Then
// the text is erased in a new version, which each phone pulls in place of its own copy.
import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { withoutText } from '../../rules/records/withoutText.js';
import { openCall } from './call.js';
import { keepWhatIsInUse } from './inUse.js';
import { logLosses } from './log.js';
import { settleThread } from './threads.js';

const KEPT_MS = 30 * 86_400_000;

export const isErased = (record) => record.deleted && record.payload.erased === true;

function erase(call, stored) {
  const payload = withoutText(stored.payload);
  const version = { changeId: randomUUID(), baseChangeId: stored.changeId, deleted: true };
  const erased = dequal(payload, stored.payload)
    ? stored
    : call.put({ ...stored, ...version, payload: { ...payload, erased: true } }, stored);
  call.save({ ...erased, deletedAt: null });
  // A digest of a name can be matched against guesses.
  if (erased !== stored) call.records.dropVersions(call.owner.id, stored);
}

function eraseUnlessNeeded(call, key) {
  // Earlier releases left some records deleted that were still in use.
  if (key.entity === 'job') settleThread(call, key.id, false);
  keepWhatIsInUse(call, key);
  logLosses(call);
  if (!call.find(key).deleted) return;
  erase(call, call.find(key));
  for (const entry of call.records.mentioning(call.owner.id, 'conflict', key.id))
    if (entry.payload.recordId === key.id) erase(call, entry);
}

/** Erases the text of the record that has been due longest. Gives its size, or null if none is due. */
export function eraseOldDeletion(store, now) {
  const due = store.records.deletedBefore(now - KEPT_MS);
  if (!due) return null;
  const owner = store.accounts.findOwner(due.ownerId);
  eraseUnlessNeeded(openCall(store, { owner, deviceId: due.deviceId, now, changes: [] }), due);
  store.accounts.saveProgress(owner);
  return due.bytes;
}
