// Lays one change over the stored record, a part at a time.
import { randomUUID } from 'node:crypto';
import { pick } from '../../rules/objects.js';
import { FORMAT, formatProblem, parseRecord } from '../../rules/records/format.js';
import { mergeParts } from '../../rules/records/merge.js';
import { DELETED, partOfField } from '../../rules/records/parts.js';
import { sizeProblem } from '../../rules/records/validate.js';
import { lostParts } from './log.js';
import { isErased } from './oldDeletions.js';
import { baseOfResent, withResent } from './restore.js';
import { baseOfEdit, BEHIND, historyOf, outlineOf, sideOf, withNotes } from './versions.js';

/** The change as a record, with a history of when its parts were written. The future counts as now. */
function recordOf(change, { now, owner }) {
  const timeOf = (instant) => Math.min(Date.parse(instant), now);
  const writtenAt = {};
  for (const [field, instant] of Object.entries(change.writtenAt ?? {})) {
    const part = partOfField(change.entity, field);
    writtenAt[part] = Math.max(writtenAt[part] ?? -Infinity, timeOf(instant));
  }
  return {
    ...pick(change, ['entity', 'id', 'changeId', 'baseChangeId', 'format', 'deleted', 'payload']),
    updatedAt: Date.parse(change.updatedAt) > now ? new Date(now).toISOString() : change.updatedAt,
    history: { epoch: owner.epoch, createdAt: timeOf(change.updatedAt), writtenAt, writers: {} },
  };
}

function withWriter(call, history, change, baseSeq = 0) {
  if (change.resent) return withResent(call, history, change);
  const { changeId, baseChangeId, deleted } = change;
  const writer = { changeId, baseChangeId, baseSeq, stamp: Date.parse(change.updatedAt), deleted };
  const writers = { ...history.writers, [call.deviceId]: writer };
  return { ...history, writers, ...(deleted && { deletedWithJob: false }) };
}

function layOver(call, change, stored) {
  if (formatProblem(change, stored)) return { refused: formatProblem(change, stored) };
  const record = recordOf(change, call);
  // There is nothing to merge with in an erased record, so an edit brings back its sender's whole copy.
  const wasErased = stored && isErased(stored);
  if (wasErased && change.deleted) return {};
  if (wasErased) call.contested.push({ ...sideOf(stored, stored.history), parts: [DELETED] });
  if (!stored || wasErased || !outlineOf(stored)) {
    call.put({ ...record, history: withWriter(call, record.history, change) }, stored, change);
    return { applied: true };
  }

  const findVersion = (changeId) =>
    changeId === stored.changeId
      ? { ...outlineOf(stored), seq: stored.seq }
      : call.records.findVersion(call.owner.id, stored, changeId);
  const past = historyOf(stored, call.owner.epoch);
  const base = change.resent
    ? baseOfResent(change, past, findVersion)
    : baseOfEdit(change, past.writers[call.deviceId], findVersion);
  if (base === BEHIND) return {};

  const sides = [sideOf(stored, past), sideOf(change, record.history)];
  const merged = mergeParts(change.entity, sides, base && withNotes(base, sides));
  if (merged.isMixed) {
    const { fields, deleted } = merged.version;
    const mixed = { ...record, format: FORMAT, payload: fields };
    const refused = sizeProblem(mixed) ?? parseRecord(mixed).problem;
    if (refused) return { refused };
    Object.assign(record, { changeId: randomUUID(), deleted, payload: parseRecord(mixed).fields });
  }
  const byServer = past.byServer ?? [];
  for (const write of merged.writes) {
    const byPhone = (part) => write.record === change || !byServer.includes(part);
    call.contested.push({ ...write, parts: lostParts(write, merged.version).filter(byPhone) });
  }

  const baseSeq = change.baseChangeId ? findVersion(change.baseChangeId)?.seq : 0;
  const history = withWriter(call, past, change, baseSeq);
  history.writtenAt = { ...past.writtenAt, ...merged.writtenAt };
  history.byServer = byServer.filter((part) => !(part in merged.writtenAt));
  const format = Math.max(stored.format, change.format);
  if (merged.isAsStored) call.save({ ...stored, history });
  else call.put({ ...record, baseChangeId: stored.changeId, format, history }, stored, change);
  return { applied: true, changed: base && merged.writes[1].changed };
}

/**
 * Says whether it was `applied`, which a repeat or a late copy is not, or else why it is `refused`.
 * Where its base is known, `changed` lists the parts that it touched.
 */
export function applyChange(call, change) {
  const { records, owner } = call;
  const stored = call.find(change);
  if (stored?.changeId === change.changeId) return {};
  const isRepeat = stored && records.hasSeen(owner.id, change);
  const outcome = isRepeat ? {} : layOver(call, change, stored);
  if (outcome.refused) return outcome;

  // It is not the stored version, but its sender may still build on it.
  const { changeId, seq } = call.find(change);
  if (changeId !== change.changeId) {
    records.addVersion(owner.id, change, outlineOf(change), seq);
    if (!isRepeat) owner.mark = records.addSeen(owner.id, change, owner.cursor);
  }
  return outcome;
}
