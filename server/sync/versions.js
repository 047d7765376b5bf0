// Finds the version that a change was made on, from which the parts that it touched follow.
import { hash } from 'node:crypto';
import { memoize } from '../../rules/memoize.js';
import { mapValues } from '../../rules/objects.js';
import { SEEDS } from '../../rules/pricing/settings.js';
import { FORMAT, parseRecord } from '../../rules/records/format.js';
import { linesOf } from '../../rules/records/mergeLines.js';
import { MERGE_RULES } from '../../rules/records/mergeRules.js';
import { declaredName, partTexts, ranksOf } from '../../rules/records/parts.js';

const DIGEST_CHARS = 10;

/** A change that the stored record has already gone past, and which has nothing to add. */
export const BEHIND = Symbol('behind');

const digestOf = (text) => hash('sha256', text, 'base64url').slice(0, DIGEST_CHARS);

/** A record or a change as the rules read it. One that 1.0.0 took and this release would not has no fields. */
export const versionOf = (record) => ({
  fields: parseRecord(record).fields,
  deleted: record.deleted,
});

/**
 * All that is kept of a past version, and none of its text: a digest of each part and of each line of
 * its notes, and how far its steps had got.
 */
export const outlineOf = memoize((record) => {
  const version = versionOf(record);
  if (!version.fields) return null;
  return {
    digests: mapValues(partTexts(record.entity, version), digestOf),
    ranks: ranksOf(record.entity, version.fields),
    noteLines: linesOf(version.fields.notes).map(digestOf),
  };
});

/** An outline with its `notes`. A line that neither later side has is gone, so its digest will do. */
export function withNotes(outline, sides) {
  const lines = sides.flatMap(({ fields }) => linesOf(fields.notes));
  const byDigest = new Map(lines.map((line) => [digestOf(line), line]));
  const notes = outline.noteLines?.map((digest) => byDigest.get(digest) ?? digest).join('\n');
  return { ...outline, notes };
}

/**
 * What is known of a stored record's past.
 * - `writtenAt` holds the time of each part that has changed since `createdAt`.
 * - `writers` holds each device's latest change.
 * - `byServer` lists the parts that the server wrote last, which no phone can lose.
 * - `deletedWithJob` says, of a deleted record, that only its job's deletion took it.
 * - `restored` is restore.js's. When the epoch changes, it starts as the version that was stored.
 */
export function historyOf(stored, epoch) {
  const { changeId, baseChangeId, deviceId, deleted } = stored;
  const stamp = Date.parse(stored.updatedAt);
  const history = stored.history ?? {
    createdAt: stamp,
    writers: { [deviceId]: { changeId, baseChangeId, baseSeq: 0, stamp, deleted } },
  };
  return history.epoch === epoch ? history : { ...history, epoch, restored: { changeId, stamp } };
}

/** A record as one side of a merge. */
export const sideOf = (record, { writtenAt = {}, createdAt }) => ({
  record,
  ...versionOf(record),
  digests: outlineOf(record)?.digests,
  timeOf: (part) => writtenAt[part] ?? writtenAt[declaredName(part)] ?? createdAt,
});

/** The outline of what every phone has for a setting until it is written. Nothing for any other record. */
export function startOf({ entity, id }) {
  const payload = SEEDS[entity]?.[id] ?? MERGE_RULES[entity]?.blank;
  return payload && outlineOf({ entity, id, format: FORMAT, payload, deleted: false });
}

/** The outline of the version that an edit was made on. Nothing if that is not known, or BEHIND. */
export function baseOfEdit(change, last, findVersion) {
  const { baseChangeId } = change;
  const isLate = Date.parse(change.updatedAt) <= last?.stamp;
  // This phone never heard how its last change went, and has built on it all the same.
  if (last?.baseChangeId === baseChangeId) return isLate ? BEHIND : findVersion(last.changeId);
  const named = baseChangeId ? findVersion(baseChangeId) : startOf(change);
  // A request that was held up on its way can arrive after the same phone's later ones.
  return isLate && (!baseChangeId || named?.seq < last.baseSeq) ? BEHIND : named;
}
