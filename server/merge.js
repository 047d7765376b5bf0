// Which of two versions of a record stands, and whether the other is worth logging.
import { isDeepStrictEqual } from 'node:util';

const isLater = (a, b) => Date.parse(a.updatedAt) > Date.parse(b.updatedAt);

function replaces(incoming, stored) {
  const secondCreate =
    incoming.entity === 'invoice' &&
    !incoming.baseChangeId &&
    incoming.deviceId !== stored.deviceId;
  // The first invoice stands, unless the second has been paid and the first has not.
  if (secondCreate) return incoming.payload.status === 'paid' && stored.payload.status !== 'paid';
  return isLater(incoming, stored);
}

function losesNothing(winner, loser) {
  return (
    winner.baseChangeId === loser.changeId ||
    (winner.deviceId === loser.deviceId && isLater(winner, loser)) ||
    (winner.deleted === loser.deleted && isDeepStrictEqual(winner.payload, loser.payload))
  );
}

/** `{ winner, lost }`, where `lost` is null unless it belongs in the conflict log. */
export function merge(incoming, stored) {
  if (!stored) return { winner: incoming, lost: null };
  const [winner, loser] = replaces(incoming, stored) ? [incoming, stored] : [stored, incoming];
  // A log entry has no log of its own.
  return {
    winner,
    lost: incoming.entity === 'conflict' || losesNothing(winner, loser) ? null : loser,
  };
}
