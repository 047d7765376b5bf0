// The conflict log. Whatever a phone wrote either stands or is logged here, and nothing else is.
import { randomUUID } from 'node:crypto';
import { pick } from '../../rules/objects.js';
import { FORMAT } from '../../rules/records/format.js';
import { DELETED, partTexts, rulesOfPart, withParts } from '../../rules/records/parts.js';
import { historyOf, sideOf, versionOf } from './versions.js';

const asLogged = (record) => ({
  ...pick(record, ['changeId', 'updatedAt', 'deleted', 'number']),
  payload: versionOf(record).fields ?? record.payload,
});

/** `reason` is one of those in rules/records/logEntries.js. */
export function addEntry(call, reason, kept, lost) {
  const { entity, id: recordId } = kept;
  const loggedAt = new Date(call.now).toISOString();
  const payload = {
    entity,
    recordId,
    loggedAt,
    reason,
    kept: asLogged(kept),
    lost: asLogged(lost),
  };
  call.put({ entity: 'conflict', id: randomUUID(), format: FORMAT, updatedAt: loggedAt, payload });
}

/** The parts of a write that this version does not hold. A copy is nobody's write. */
export function lostParts(write, version) {
  const { entity } = write.record;
  const parts = write.parts.filter((part) => !rulesOfPart(entity, part).isCopy);
  // A log entry has no log of its own.
  if (parts.length === 0 || entity === 'conflict') return [];
  const [written, held] = [partTexts(entity, write), partTexts(entity, version)];
  return parts.filter((part) => written[part] !== held[part]);
}

/** Holds each contested write against its record as the call has left it. */
export function logLosses(call) {
  for (const write of call.contested.filter(({ parts }) => parts.length > 0)) {
    const kept = call.find(write.record);
    const result = sideOf(kept, historyOf(kept, call.owner.epoch));
    const parts = lostParts(write, result);
    if (parts.length === 0) continue;
    const lastWrite = ({ timeOf }) => new Date(Math.max(...parts.map(timeOf))).toISOString();
    const { fields: payload, deleted } = withParts(kept.entity, result, parts, write);
    addEntry(
      call,
      parts.includes(DELETED) && !kept.deleted ? 'restored' : write.reason,
      { ...kept, updatedAt: lastWrite(result) },
      { ...kept, changeId: write.record.changeId, updatedAt: lastWrite(write), deleted, payload },
    );
  }
}
