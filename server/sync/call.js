// One account's records during one sync call. Every write in the call goes through here.
import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { KINDS } from '../../rules/records/kinds/index.js';
import { differingParts } from '../../rules/records/parts.js';
import { historyOf, outlineOf, timeOfPart, versionOf } from './versions.js';

export const keyOf = ({ entity, id }) => `${entity}/${id}`;

export function openCall({ records, files }, owner, deviceId, now) {
  const known = new Map();
  // What was written and may not stand, for log.js to look into once the call's work is done.
  const contested = [];

  function find(key) {
    if (!known.has(keyOf(key))) known.set(keyOf(key), records.find(owner.id, key));
    return known.get(keyOf(key));
  }

  /** Stores the record without telling the phones, for a change that only its history shows. */
  function save(record) {
    records.put(owner.id, record);
    known.set(keyOf(record), record);
    return record;
  }

  function addSeen(change) {
    owner.mark = records.addSeen(owner.id, change, owner.cursor);
  }

  /** Stores a new version, in place of the `stored` one if there is one. */
  function put(record, stored) {
    const outline = stored && outlineOf(stored);
    if (outline) records.addVersion(owner.id, stored, outline, stored.seq);
    if (record.entity === 'photo' && record.deleted) files.remove(owner.id, record.id);
    owner.cursor += 1;
    addSeen(record);
    // Stamps rise along a record's versions, which is how they are put in order after a restore.
    const after = stored ? Date.parse(stored.updatedAt) + 1 : -Infinity;
    const isInOrder = Date.parse(record.updatedAt) >= after;
    return save({
      ...record,
      seq: owner.cursor,
      jobId: KINDS[record.entity].belongsToJob ? record.payload.jobId : null,
      updatedAt: isInOrder ? record.updatedAt : new Date(after).toISOString(),
    });
  }

  /** Stores a record of the server's own making. */
  const add = (record) =>
    put({
      baseChangeId: null,
      deleted: false,
      number: null,
      history: null,
      ...record,
      changeId: randomUUID(),
      deviceId,
    });

  /**
   * A change of the server's own to a record's `fields`, `deleted`, `number` or `history`. Give a
   * `reason` where it overrules what a phone wrote.
   */
  function revise(stored, { fields, history: notes, ...changes }, reason) {
    const before = versionOf(stored);
    const after = { ...stored, ...changes };
    const edited = { ...before.fields, ...fields };
    if (before.fields && !dequal(edited, before.fields)) after.payload = edited;
    if (dequal(after, stored)) return stored;

    const past = historyOf(stored, owner.epoch);
    const parts = before.fields
      ? differingParts(outlineOf(stored).digests, outlineOf(after).digests)
      : [];
    if (reason)
      contested.push({
        ...before,
        of: stored,
        parts,
        writtenAt: timeOfPart(past),
        reason: () => reason,
      });
    // A part that follows from an earlier write is as old as the record, and beats no edit made since.
    const stamps = Object.fromEntries(parts.map((part) => [part, Date.parse(stored.updatedAt)]));
    const history = { ...past, ...notes, writtenAt: { ...past.writtenAt, ...stamps } };
    return put(
      { ...after, history, changeId: randomUUID(), baseChangeId: stored.changeId },
      stored,
    );
  }

  return { records, owner, deviceId, now, contested, find, save, put, add, revise, addSeen };
}
