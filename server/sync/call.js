// One account's records during one sync call. Every write in the call goes through here.
import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { KINDS } from '../../rules/records/kinds/index.js';
import { differingParts } from '../../rules/records/parts.js';
import { numberFor } from './numbering.js';
import { historyOf, outlineOf, sideOf, versionOf } from './versions.js';

const keyOf = ({ entity, id }) => `${entity}/${id}`;

export function openCall({ records, files }, { owner, deviceId, now, changes }) {
  const known = new Map();
  // Writes that may not stand, for log.js to look into once the call's work is done.
  const contested = [];
  const call = { records, owner, deviceId, now, changes, contested, find, save, put, revise };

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

  /** Stores a new version, in place of the `stored` one. Only a phone's `change` can bring a number. */
  function put(version, stored, change) {
    const defaults = { changeId: randomUUID(), baseChangeId: null, deleted: false, history: null };
    const record = { ...defaults, deviceId, ...version };
    const number = record.number ?? stored?.number ?? numberFor(call, record, change);
    if (stored && outlineOf(stored))
      records.addVersion(owner.id, stored, outlineOf(stored), stored.seq);
    if (record.entity === 'photo' && record.deleted) files.remove(owner.id, record.id);
    owner.cursor += 1;
    owner.mark = records.addSeen(owner.id, record, owner.cursor);
    // Stamps rise along a record's versions, which is how they are put in order after a restore.
    const after = stored ? Date.parse(stored.updatedAt) + 1 : -Infinity;
    const isInOrder = Date.parse(record.updatedAt) >= after;
    return save({
      ...record,
      number,
      seq: owner.cursor,
      deletedAt: record.deleted ? (stored?.deletedAt ?? now) : null,
      jobId: KINDS[record.entity].belongsToJob ? record.payload.jobId : null,
      updatedAt: isInOrder ? record.updatedAt : new Date(after).toISOString(),
    });
  }

  /** The server's own change to a record. A `reason` says that it overrules what a phone wrote. */
  function revise(stored, edit, reason) {
    const { deleted = stored.deleted, number = stored.number, deletedWithJob, ...fields } = edit;
    const before = versionOf(stored).fields;
    const isSame = !before || dequal({ ...before, ...fields }, before);
    if (isSame && deleted === stored.deleted && number === stored.number) return stored;

    const payload = isSame ? stored.payload : { ...before, ...fields };
    const after = { ...stored, deleted, number, payload };
    const past = historyOf(stored, owner.epoch);
    const parts = before ? differingParts(outlineOf(stored).digests, outlineOf(after).digests) : [];
    if (reason) contested.push({ ...sideOf(stored, past), parts, reason });
    // A part that follows from an earlier write is as old as the record, and beats no edit made since.
    const stamps = Object.fromEntries(parts.map((part) => [part, Date.parse(stored.updatedAt)]));
    const byServer = [...new Set([...(past.byServer ?? []), ...parts])];
    const history = {
      ...past,
      deletedWithJob,
      byServer,
      writtenAt: { ...past.writtenAt, ...stamps },
    };
    return put(
      { ...after, history, changeId: randomUUID(), baseChangeId: stored.changeId },
      stored,
    );
  }

  return call;
}
