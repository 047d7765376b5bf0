// Finds the version that a change was made on, from which the parts that it touched follow.
import { hash } from 'node:crypto';
import { mapValues } from '../../rules/objects.js';
import { MERGE_RULES } from '../../rules/records/mergeRules.js';
import { partTexts, ranksOf } from '../../rules/records/parts.js';
import { readPayload } from '../../rules/records/validate.js';

const DIGEST_CHARS = 10;

/** A change that the stored record has already gone past, and which has nothing to add. */
export const BEHIND = Symbol('behind');

/** A short digest of each part, which keeps none of its text, and how far its steps had got. */
export const outlineOf = (entity, version) => ({
  digests: mapValues(partTexts(entity, version), (text) =>
    hash('sha256', text, 'base64url').slice(0, DIGEST_CHARS),
  ),
  ranks: ranksOf(entity, version.fields),
});

/** A record or a change as the merge reads it. One that 1.0.0 took and this release would not has no fields. */
export const versionOf = (record) => ({ fields: readPayload(record), deleted: record.deleted });

/**
 * What is known of a stored record's past.
 * - `writtenAt` holds the time of each part that has changed since `createdAt`.
 * - `writers` holds each device's latest change.
 * - `deletedBy` holds when each device deleted it, and `deletedWithJob` is set if only its job was.
 * - `restored` names the version that the last restore left, and `resent` the newest of the lost
 *   versions that has come back since.
 */
export function historyOf(stored, epoch) {
  const { changeId, baseChangeId, deviceId, deleted } = stored;
  const stamp = Date.parse(stored.updatedAt);
  const history = stored.history ?? {
    createdAt: stamp,
    writers: { [deviceId]: { changeId, baseChangeId, baseSeq: 0, stamp } },
    deletedBy: deleted ? { [deviceId]: stamp } : undefined,
  };
  if (history.epoch === epoch) return history;
  return { ...history, epoch, restored: { changeId, stamp }, resent: undefined };
}

/** The outline of the version that a change was made on. Null if that is not known, or BEHIND. */
export function baseOf(change, history, { deviceId, findVersion, hasSeen }) {
  const { entity, id, baseChangeId } = change;
  const stamp = Date.parse(change.updatedAt);
  const named = baseChangeId && findVersion(baseChangeId);
  const last = history.writers[deviceId];

  if (change.resent) {
    // The lost versions stood in one line, so of any two the earlier led to the later.
    if (history.resent)
      return stamp > history.resent.stamp ? findVersion(history.resent.changeId) : BEHIND;
    if (!baseChangeId && stamp <= history.createdAt) return BEHIND;
  } else if (last?.baseChangeId === baseChangeId) {
    // This phone never heard how its last change went, and has built on it all the same.
    return stamp > last.stamp ? findVersion(last.changeId) : BEHIND;
  } else if (last && stamp <= last.stamp && (!baseChangeId || named?.seq < last.baseSeq)) {
    return BEHIND;
  }
  if (named) return named;

  if (!baseChangeId) {
    const fields = MERGE_RULES[entity]?.startsAs?.(id);
    return fields ? outlineOf(entity, { fields, deleted: false }) : null;
  }
  // A base that the server never saw was lost in a restore, and so came from the version that it left.
  const { restored } = history;
  return stamp > restored?.stamp && !hasSeen(baseChangeId) ? findVersion(restored.changeId) : null;
}
