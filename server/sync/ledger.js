// One account's records during one sync call. Every write in the call goes through here.
import { randomUUID } from 'node:crypto';
import { dequal } from 'dequal';
import { omit, pick } from '../../rules/objects.js';
import { KINDS } from '../../rules/records/kinds/index.js';
import { differingParts } from '../../rules/records/parts.js';
import { historyOf, outlineOf, versionOf } from './versions.js';

const LOGGED = ['changeId', 'updatedAt', 'deleted', 'number', 'payload'];
const OF_A_DELETION = ['deletedBy', 'deletedWithJob'];

export const keyOf = ({ entity, id }) => `${entity}/${id}`;

export function openLedger({ records, files }, owner, deviceId, now) {
  const known = new Map();

  function find(key) {
    if (!known.has(keyOf(key))) known.set(keyOf(key), records.find(owner.id, key));
    return known.get(keyOf(key));
  }

  /** Stores the record without telling the phones, for a change that only its history shows. */
  function save(record) {
    const { deleted, history } = record;
    const saved = {
      ...record,
      history: deleted ? history : history && omit(history, OF_A_DELETION),
    };
    records.put(owner.id, saved);
    known.set(keyOf(record), saved);
    return saved;
  }

  function markSeen(change) {
    owner.mark = records.markSeen(owner.id, change, owner.cursor);
  }

  /** Stores a new version. `outline` is that of the `stored` one, which it replaces. */
  function put(record, stored, outline) {
    if (outline) records.addVersion(owner.id, stored, { ...outline, seq: stored.seq });
    if (record.entity === 'photo' && record.deleted) files.remove(owner.id, record.id);
    owner.cursor += 1;
    markSeen(record);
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

  /** A change of the server's own to a record's `fields`, `deleted`, `number` or `history`. */
  function revise(stored, { fields, history: notes, ...changes }) {
    const before = versionOf(stored);
    const after = { ...stored, ...changes };
    const edited = { ...before.fields, ...fields };
    if (before.fields && !dequal(edited, before.fields)) after.payload = edited;
    if (dequal(after, stored)) return stored;

    const outline = before.fields && outlineOf(stored.entity, before);
    const history = { ...historyOf(stored, owner.epoch), ...notes };
    // A part that follows from an earlier write is as old as the record, and beats no edit made since.
    const changed = outline
      ? differingParts(outline.digests, outlineOf(stored.entity, versionOf(after)).digests)
      : [];
    const stamps = changed.map((part) => [part, Date.parse(stored.updatedAt)]);
    history.writtenAt = { ...history.writtenAt, ...Object.fromEntries(stamps) };
    const version = { ...after, history, changeId: randomUUID(), baseChangeId: stored.changeId };
    return put(version, stored, outline);
  }

  /** `reason` is one of those in rules/records/logEntries.js. */
  function log(reason, kept, lost) {
    // A log entry has no log of its own.
    if (kept.entity === 'conflict') return;
    const loggedAt = new Date(now).toISOString();
    put({
      entity: 'conflict',
      id: randomUUID(),
      changeId: randomUUID(),
      baseChangeId: null,
      updatedAt: loggedAt,
      deleted: false,
      deviceId,
      number: null,
      history: null,
      payload: {
        entity: kept.entity,
        recordId: kept.id,
        loggedAt,
        reason,
        kept: pick(kept, LOGGED),
        lost: pick(lost, LOGGED),
      },
    });
  }

  return {
    records,
    owner,
    deviceId,
    now,
    find,
    save,
    put,
    revise,
    log,
    markSeen,
  };
}
