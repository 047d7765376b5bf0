// One sync call: take a phone's changes, and answer with what it has not seen.
import { randomUUID } from 'node:crypto';
import { pick } from '../rules/objects.js';
import { changeProblem } from '../rules/records/validate.js';
import { accountGone } from './errors.js';
import { merge } from './merge.js';

const NUMBERED_ENTITIES = ['job', 'invoice'];

function toWire({ deviceId, seq, number, ...record }) {
  return NUMBERED_ENTITIES.includes(record.entity) ? { ...record, number } : record;
}

const versionOf = (record) => pick(record, ['changeId', 'updatedAt', 'deleted', 'payload']);

export function createExchange({ accounts, records, files, transaction }, now) {
  function numberFor(ownerId, change, stored) {
    if (stored?.number || !NUMBERED_ENTITIES.includes(change.entity)) return stored?.number ?? null;
    // A change brings a number only after a restore, and a customer may already hold it.
    if (change.number && records.isNumberFree(ownerId, change.entity, change.number))
      return change.number;
    return change.deleted ? null : records.nextNumber(ownerId, change.entity);
  }

  function put(owner, record) {
    owner.cursor += 1;
    records.put(owner.id, { ...record, seq: owner.cursor });
    return record;
  }

  function logConflict(owner, kept, lost) {
    const loggedAt = new Date(now()).toISOString();
    put(owner, {
      entity: 'conflict',
      id: randomUUID(),
      changeId: randomUUID(),
      baseChangeId: null,
      updatedAt: loggedAt,
      deleted: false,
      deviceId: lost.deviceId,
      number: null,
      payload: {
        entity: kept.entity,
        recordId: kept.id,
        loggedAt,
        kept: versionOf(kept),
        lost: versionOf(lost),
      },
    });
  }

  function apply(owner, deviceId, change) {
    const stored = records.find(owner.id, change);
    if (records.hasSeen(owner.id, change)) return stored;
    const incoming = {
      ...pick(change, ['entity', 'id', 'changeId', 'updatedAt', 'payload']),
      baseChangeId: change.baseChangeId ?? null,
      deleted: change.deleted ?? false,
      deviceId,
    };
    const { winner, lost } = merge(incoming, stored);
    if (lost) logConflict(owner, winner, lost);
    const standing =
      winner === stored
        ? stored
        : put(owner, { ...incoming, number: numberFor(owner.id, change, stored) });
    if (standing.entity === 'photo' && standing.deleted) files.remove(owner.id, standing.id);
    owner.mark = records.markSeen(owner.id, change, owner.cursor);
    return standing;
  }

  function resultOf(owner, deviceId, change) {
    const named = pick(change ?? {}, ['entity', 'id', 'changeId']);
    const refused = changeProblem(change);
    return refused
      ? { ...named, refused }
      : { ...named, record: toWire(apply(owner, deviceId, change)) };
  }

  return transaction(({ ownerId, deviceId }, { cursor, changes, epoch, mark, limit }) => {
    const owner = accounts.findOwner(ownerId);
    if (!owner) throw accountGone();

    // A phone that has seen more than the server holds shows that a backup was put back.
    const inThisEpoch = !epoch || epoch === owner.epoch;
    const rolledBack =
      inThisEpoch && (cursor > owner.cursor || (mark && !records.knowsMark(ownerId, mark)));
    if (rolledBack) owner.epoch = accounts.newEpoch(ownerId);
    // Its changes wait, or a new job could take the number of one that is about to be sent again.
    if (epoch && epoch !== owner.epoch)
      return { results: [], changes: [], cursor: 0, more: true, epoch: owner.epoch, mark: null };

    const markBefore = owner.mark;
    const results = changes.map((change) => resultOf(owner, deviceId, change));
    if (owner.mark !== markBefore) accounts.saveProgress(owner);

    const page = records.since(ownerId, cursor, limit);
    const reached = page.at(-1)?.seq ?? owner.cursor;
    return {
      results,
      changes: page.map(toWire),
      cursor: reached,
      more: reached < owner.cursor,
      latest: owner.cursor,
      epoch: owner.epoch,
      mark: owner.mark,
    };
  });
}
