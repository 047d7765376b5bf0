// Lays one change over the stored record, a part at a time.
import { randomUUID } from 'node:crypto';
import { pick } from '../../rules/objects.js';
import { mergeParts } from '../../rules/records/merge.js';
import { differingParts, withParts } from '../../rules/records/parts.js';
import { recordProblem } from '../../rules/records/validate.js';
import { baseOf, BEHIND, historyOf, outlineOf, versionOf } from './versions.js';

const toIso = (stamp) => new Date(stamp).toISOString();

/** The change as a record. A stamp from the future counts as now. */
const recordOf = (change, { deviceId, now }) => ({
  ...pick(change, ['entity', 'id', 'changeId', 'baseChangeId', 'deleted', 'payload']),
  updatedAt: Date.parse(change.updatedAt) > now ? toIso(now) : change.updatedAt,
  deviceId,
});

function withWriter(history, change, deviceId, baseSeq = 0) {
  const { changeId, baseChangeId, deleted } = change;
  const stamp = Date.parse(change.updatedAt);
  if (change.resent) return { ...history, resent: { changeId, stamp } };
  const writers = { ...history.writers, [deviceId]: { changeId, baseChangeId, baseSeq, stamp } };
  const deletedBy = { ...history.deletedBy, [deviceId]: stamp };
  return { ...history, writers, ...(deleted && { deletedBy, deletedWithJob: false }) };
}

function create(ledger, numberFor, change, unreadable) {
  const record = recordOf(change, ledger);
  const history = {
    epoch: ledger.owner.epoch,
    createdAt: Date.parse(record.updatedAt),
    writers: {},
  };
  record.number = unreadable?.number ?? numberFor(record, change);
  ledger.put({ ...record, history: withWriter(history, change, ledger.deviceId) }, unreadable);
  return { applied: true };
}

function logLosses(ledger, kept, { version, losses }, { stored, incoming }) {
  for (const { side, reason, parts } of losses) {
    const lastWrite = ({ writtenAt }) => toIso(Math.max(...parts.map(writtenAt)));
    const { fields, deleted } = withParts(kept.entity, version, parts, side);
    ledger.log(
      reason,
      { ...kept, updatedAt: lastWrite(side === stored ? incoming : stored) },
      { ...kept, changeId: side.changeId, updatedAt: lastWrite(side), deleted, payload: fields },
    );
  }
}

function update(ledger, numberFor, change, stored, storedVersion) {
  const { records, owner, deviceId } = ledger;
  const { entity } = change;
  const storedOutline = { ...outlineOf(entity, storedVersion), seq: stored.seq };
  const findVersion = (changeId) =>
    changeId === stored.changeId ? storedOutline : records.findVersion(owner.id, stored, changeId);
  const hasSeen = (changeId) => records.hasSeen(owner.id, { ...stored, changeId });
  const past = historyOf(stored, owner.epoch);
  const base = baseOf(change, past, { deviceId, findVersion, hasSeen });
  if (base === BEHIND) return { applied: false };

  const record = recordOf(change, ledger);
  const stamp = Date.parse(record.updatedAt);
  const version = versionOf(change);
  const outline = outlineOf(entity, version);
  const parts = differingParts(storedOutline.digests, outline.digests);
  // With no known base, the whole record counts as touched.
  const changedIn = ({ digests }) =>
    base
      ? differingParts(base.digests, digests)
      : Object.keys({ ...storedOutline.digests, ...outline.digests });
  const sides = {
    baseRanks: base?.ranks ?? null,
    stored: {
      ...storedVersion,
      changeId: stored.changeId,
      changed: changedIn(storedOutline),
      writtenAt: (part) => past.writtenAt?.[part] ?? past.createdAt,
    },
    incoming: {
      ...version,
      changeId: change.changeId,
      changed: changedIn(outline),
      writtenAt: () => stamp,
    },
  };
  const merged = mergeParts(entity, parts, sides);
  const mixed = merged.isMixed && {
    changeId: randomUUID(),
    deleted: merged.version.deleted,
    payload: merged.version.fields,
  };
  const refused = mixed && recordProblem({ ...record, ...mixed });
  if (refused) return { refused };

  const baseSeq = change.baseChangeId ? findVersion(change.baseChangeId)?.seq : 0;
  const history = withWriter(past, change, deviceId, baseSeq);
  let kept;
  if (mixed || merged.taken.length > 0 || base === storedOutline) {
    const stamps = merged.taken.map((part) => [
      part,
      Math.max(stamp, sides.stored.writtenAt(part)),
    ]);
    history.writtenAt = { ...past.writtenAt, ...Object.fromEntries(stamps) };
    const next = { ...record, ...mixed, baseChangeId: stored.changeId, history };
    next.number = stored.number ?? numberFor(next, change);
    kept = ledger.put(next, stored, storedOutline);
  } else {
    kept = ledger.save({ ...stored, history });
  }
  logLosses(ledger, kept, merged, sides);
  return { applied: true };
}

function write(ledger, numberFor, change, stored) {
  const storedVersion = stored && versionOf(stored);
  return storedVersion?.fields
    ? update(ledger, numberFor, change, stored, storedVersion)
    : create(ledger, numberFor, change, stored);
}

/** Gives `{ applied }`, which is false for a repeat or a late copy, or else why it is `refused`. */
export function applyChange(ledger, numberFor, change) {
  const { records, owner } = ledger;
  const stored = ledger.find(change);
  if (stored?.changeId === change.changeId) return { applied: false };
  const isRepeat = stored && records.hasSeen(owner.id, change);
  const outcome = isRepeat ? { applied: false } : write(ledger, numberFor, change, stored);
  if (outcome.refused) return outcome;

  // It is not the stored version, but its sender may still build on it.
  const { changeId, seq } = ledger.find(change);
  if (changeId !== change.changeId) {
    records.addVersion(owner.id, change, { ...outlineOf(change.entity, versionOf(change)), seq });
    if (!isRepeat) ledger.markSeen(change);
  }
  // After a restore, a phone that is behind will send this base again, and must not undo the change.
  if (change.baseChangeId)
    records.markSeen(owner.id, { ...change, changeId: change.baseChangeId }, 0);
  return outcome;
}
