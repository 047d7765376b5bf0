// After a backup is put back, the server lacks the versions that came after it. The epoch changes, and
// each phone then sends every row that it holds again, marked `resent`. An unsynced edit follows the
// version that it was made on. The lost versions of a record stood in one line, with rising stamps, so
// the newest to come back is the record. `history.restored` names the newest so far.
//
// | A resent version that is                       | is                                          |
// | ---------------------------------------------- | ------------------------------------------- |
// | one that the server has seen                   | skipped, like any repeat                    |
// | of a record that the server lacks              | stored, with its number (numbering.js)      |
// | no newer than `restored`                       | skipped: that phone is only behind          |
// | newer than `restored`                          | merged as an edit of `restored`             |
// | of a record that another phone has since made  | merged with it, as if neither had synced    |
// | of a record that its own maker has sent afresh | skipped if older, or else merged as an edit |
import { BEHIND, startOf } from './versions.js';

// Like the settings that have a start, these have ids that any phone can give.
const SHARED_IDS = ['invoice', 'keptRate'];

/** A phone that has seen more than the server holds shows that a backup was put back. */
export const showsRestore = ({ cursor, epoch, mark }, owner, records) =>
  (!epoch || epoch === owner.epoch) &&
  (cursor > owner.cursor || (Boolean(mark) && !records.knowsMark(owner.id, mark)));

/** The outline of the version to merge a resent one on. Nothing if that is not known, or BEHIND. */
export function baseOfResent(change, { restored, createdAt }, findVersion) {
  const stamp = Date.parse(change.updatedAt);
  if (restored) return stamp > restored.stamp ? findVersion(restored.changeId) : BEHIND;
  const base = (change.baseChangeId && findVersion(change.baseChangeId)) || startOf(change);
  const isOld = !change.baseChangeId && stamp <= createdAt && !SHARED_IDS.includes(change.entity);
  return base ?? (isOld ? BEHIND : null);
}

/** Notes in the record's history that this version has come back. */
export function withResent({ records, owner }, history, change) {
  // A phone that never heard the answer to this version's base will send that again, as a new edit.
  if (change.baseChangeId)
    records.addSeen(owner.id, { ...change, changeId: change.baseChangeId }, 0);
  return {
    ...history,
    restored: { changeId: change.changeId, stamp: Date.parse(change.updatedAt) },
  };
}
