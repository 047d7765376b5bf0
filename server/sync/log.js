// The conflict log. Whatever a phone wrote either stands or is logged here, and nothing else is.
import { randomUUID } from 'node:crypto';
import { pick } from '../../rules/objects.js';
import { FORMAT } from '../../rules/records/format.js';
import {
  DELETED,
  differingParts,
  partTexts,
  rulesOfPart,
  withParts,
} from '../../rules/records/parts.js';
import { historyOf, timeOfPart, versionOf } from './versions.js';

const toIso = (stamp) => new Date(stamp).toISOString();

const asLogged = (record) => ({
  ...pick(record, ['changeId', 'updatedAt', 'deleted', 'number']),
  payload: versionOf(record).fields ?? record.payload,
});

/** `reason` is one of those in rules/records/logEntries.js. */
export function addEntry(call, reason, kept, lost) {
  const { entity, id: recordId } = kept;
  const loggedAt = toIso(call.now);
  call.add({
    entity: 'conflict',
    id: randomUUID(),
    format: FORMAT,
    updatedAt: loggedAt,
    payload: { entity, recordId, loggedAt, reason, kept: asLogged(kept), lost: asLogged(lost) },
  });
}

/** The parts of a write that this version does not hold. A copy is nobody's write. */
export function lostParts(entity, write, version) {
  const parts = write.parts.filter((part) => !rulesOfPart(entity, part).isCopy);
  // Dismissing is all that is ever done to a log entry.
  if (parts.length === 0 || entity === 'conflict') return [];
  const differing = differingParts(partTexts(entity, write), partTexts(entity, version));
  return parts.filter((part) => differing.includes(part));
}

/** Holds each contested write against its record as the call has left it. */
export function logLosses(call) {
  for (const write of call.contested) {
    const kept = call.find(write.of);
    const result = versionOf(kept);
    const parts = lostParts(kept.entity, write, result);
    if (parts.length === 0) continue;
    const reasons = parts.map(write.reason);
    const isBack = parts.includes(DELETED) && !kept.deleted;
    const lastOf = (timeOf) => toIso(Math.max(...parts.map(timeOf)));
    const { fields: payload, deleted } = withParts(kept.entity, result, parts, write);
    addEntry(
      call,
      isBack ? 'restored' : (reasons.find((reason) => reason !== 'later') ?? 'later'),
      { ...kept, updatedAt: lastOf(timeOfPart(historyOf(kept, call.owner.epoch))) },
      {
        ...kept,
        changeId: write.of.changeId,
        updatedAt: lastOf(write.writtenAt),
        deleted,
        payload,
      },
    );
  }
}
