// Lays one change over the stored record, a part at a time.
import { randomUUID } from 'node:crypto';
import { pick } from '../../rules/objects.js';
import { formatProblem } from '../../rules/records/format.js';
import { mergeParts } from '../../rules/records/merge.js';
import { declaredName, DELETED, differingParts, partOfField } from '../../rules/records/parts.js';
import { readPayload, recordProblem } from '../../rules/records/validate.js';
import { lostParts } from './log.js';
import { baseOfResent, withResent } from './restore.js';
import {
  baseOfEdit,
  BEHIND,
  historyOf,
  notesOf,
  outlineOf,
  timeOfPart,
  versionOf,
} from './versions.js';

/** The change as a record. A stamp from the future counts as now. */
const recordOf = (change, { deviceId, now }) => ({
  ...pick(change, ['entity', 'id', 'changeId', 'baseChangeId', 'format', 'deleted', 'payload']),
  updatedAt: Date.parse(change.updatedAt) > now ? new Date(now).toISOString() : change.updatedAt,
  deviceId,
});

/** When the change's sender wrote each part, for the parts whose fields it gives a time for. */
function timesOf({ entity, writtenAt }, now) {
  const times = {};
  for (const [field, time] of Object.entries(writtenAt ?? {})) {
    const part = partOfField(entity, field);
    times[part] = Math.max(times[part] ?? -Infinity, Math.min(Date.parse(time), now));
  }
  return times;
}

function withWriter(call, history, change, baseSeq = 0) {
  if (change.resent) return withResent(call, history, change);
  const { changeId, baseChangeId, deleted } = change;
  const writer = { changeId, baseChangeId, baseSeq, stamp: Date.parse(change.updatedAt), deleted };
  const writers = { ...history.writers, [call.deviceId]: writer };
  return { ...history, writers, ...(deleted && { deletedWithJob: false }) };
}

function create(call, numberFor, change, unreadable) {
  const record = recordOf(change, call);
  const history = {
    epoch: call.owner.epoch,
    createdAt: Date.parse(record.updatedAt),
    writtenAt: timesOf(change, call.now),
    writers: {},
  };
  const number = unreadable?.number ?? numberFor(record, change);
  call.put({ ...record, number, history: withWriter(call, history, change) }, unreadable);
  return { applied: true };
}

/** A stored record or a change, as a side of the merge. With no known base, all of it counts as changed. */
const sideOf = (record, base, parts, writtenAt) => ({
  ...versionOf(record),
  of: record,
  changed: base ? differingParts(base.digests, outlineOf(record).digests) : parts,
  writtenAt,
});

function update(call, numberFor, change, stored) {
  const { entity, id } = change;
  const findVersion = (changeId) =>
    changeId === stored.changeId
      ? { ...outlineOf(stored), seq: stored.seq }
      : call.records.findVersion(call.owner.id, stored, changeId);
  const past = historyOf(stored, call.owner.epoch);
  const base = change.resent
    ? baseOfResent(change, past, findVersion)
    : baseOfEdit(change, past.writers[call.deviceId], findVersion);
  if (base === BEHIND) return { applied: false };

  const record = recordOf(change, call);
  const times = timesOf(change, call.now);
  const timeOf = (part) => times[declaredName(part)] ?? Date.parse(record.updatedAt);
  const parts = differingParts(outlineOf(stored).digests, outlineOf(change).digests);
  const sides = [
    sideOf(stored, base, parts, timeOfPart(past)),
    sideOf(change, base, parts, timeOf),
  ];
  const notes = base && notesOf(base, ...sides.map(({ fields }) => fields.notes));
  const { version, taken, isMixed, writes } = mergeParts(
    entity,
    parts,
    sides,
    base && { ...base, notes },
  );
  if (isMixed) {
    const mixed = { entity, id, payload: version.fields };
    const refused = recordProblem(mixed);
    if (refused) return { refused };
    const payload = readPayload(mixed);
    Object.assign(record, { changeId: randomUUID(), deleted: version.deleted, payload });
  }
  // No phone deleted a record that only went with its job.
  if (stored.deleted && past.deletedWithJob)
    writes[0].parts = writes[0].parts.filter((part) => part !== DELETED);
  for (const write of writes)
    call.contested.push({ ...write, parts: lostParts(entity, write, version) });

  const baseSeq = change.baseChangeId ? findVersion(change.baseChangeId)?.seq : 0;
  const history = withWriter(call, past, change, baseSeq);
  const format = Math.max(stored.format, change.format);
  if (isMixed || taken.length > 0 || sides[0].changed.length === 0) {
    // A write is at least as late as the one that it replaces, whatever its phone's clock said.
    const stamps = taken.map((part) => [part, Math.max(timeOf(part), timeOfPart(past)(part))]);
    history.writtenAt = { ...past.writtenAt, ...Object.fromEntries(stamps) };
    const number = stored.number ?? numberFor(record, change);
    call.put({ ...record, baseChangeId: stored.changeId, format, number, history }, stored);
  } else {
    call.save({ ...stored, history });
  }
  return { applied: true, changed: base && sides[1].changed };
}

function store(call, numberFor, change, stored) {
  const refused = formatProblem(change, stored);
  if (refused) return { refused };
  const isReadable = stored && versionOf(stored).fields;
  return (isReadable ? update : create)(call, numberFor, change, stored);
}

/**
 * Gives `{ applied }`, which is false for a repeat or a late copy, or else why it is `refused`. Where
 * the change's base is known, `changed` lists the parts that it touched.
 */
export function applyChange(call, numberFor, change) {
  const { records, owner } = call;
  const stored = call.find(change);
  if (stored?.changeId === change.changeId) return { applied: false };
  const isRepeat = stored && records.hasSeen(owner.id, change);
  const outcome = isRepeat ? { applied: false } : store(call, numberFor, change, stored);
  if (outcome.refused) return outcome;

  // It is not the stored version, but its sender may still build on it.
  const { changeId, seq } = call.find(change);
  if (changeId !== change.changeId) {
    records.addVersion(owner.id, change, outlineOf(change), seq);
    if (!isRepeat) call.addSeen(change);
  }
  return outcome;
}
