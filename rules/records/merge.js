// Which parts of two versions of a record stand. docs/sync.md gives the rules.
import { MERGE_RULES } from './mergeRules.js';
import { declaredName, DELETED, differingParts, isEdit, rulesOfPart, withParts } from './parts.js';

const UNCLAIMED = -1;

/**
 * Adds the parts that a side has `changed`, and its `claim` on each part. A step counts as writing the
 * parts that it was taken on, even those that it left as they were, and claims them with a rank. Any
 * edit claims that the record still exists, and so beats a deletion.
 */
function withClaims(entity, side, other, base) {
  const { claims, staysDeleted } = MERGE_RULES[entity] ?? {};
  const changed = differingParts((base ?? other).digests, side.digests);
  const keepsRecord = base && isEdit(entity, changed) && !side.deleted && !staysDeleted;
  const ranks = {
    ...(keepsRecord && { [DELETED]: 0 }),
    ...claims?.({ ...side, changed }, other.fields, base),
  };
  return { ...side, changed, claim: (part) => ranks[declaredName(part)] ?? UNCLAIMED };
}

const wrote = (side, part) => side.changed.includes(part) || side.claim(part) !== UNCLAIMED;

/** The side whose part stands, or the fields that hold both sides'. The server keeps its own on a tie. */
function decide(entity, part, stored, incoming, base) {
  if (!wrote(stored, part)) return { side: incoming };
  if (!wrote(incoming, part)) return { side: stored };
  const [storedRank, incomingRank] = [stored.claim(part), incoming.claim(part)];
  if (Math.max(storedRank, incomingRank) !== UNCLAIMED)
    return { side: incomingRank > storedRank ? incoming : stored };
  const combined = rulesOfPart(entity, part).combine?.(stored.fields, incoming.fields, base);
  if (combined) return { combined };
  return { side: incoming.timeOf(part) > stored.timeOf(part) ? incoming : stored };
}

/**
 * Merges the stored and the incoming side, each `{ fields, deleted, digests, timeOf(part) }`. `base` is
 * the outline of the version that they last agreed on. Without one, each has changed all that differs.
 *
 * Gives the merged `version`, which `isAsStored`, `isMixed` from both, or else is the incoming one, and
 * when each part that it took was written. `writes` holds each side with the `parts` that it wrote, less
 * any that the result has taken in or gone past, and the `reason` for which it would have lost them.
 */
export function mergeParts(entity, sides, base) {
  const [stored, incoming] = sides.map((side, n) => withClaims(entity, side, sides[1 - n], base));
  const parts = differingParts(stored.digests, incoming.digests);
  const verdicts = new Map(
    parts.map((part) => [part, decide(entity, part, stored, incoming, base)]),
  );
  const from = (side) => parts.filter((part) => verdicts.get(part).side === side);
  const taken = from(incoming);
  const isAsStored = from(stored).length === parts.length && stored.changed.length > 0;
  const isMixed = !isAsStored && taken.length < parts.length;
  const version = withParts(entity, stored, taken, incoming);
  const { fields } = version;
  Object.assign(fields, ...[...verdicts.values()].map(({ combined }) => combined));
  if (isMixed)
    Object.assign(fields, MERGE_RULES[entity]?.derive?.(fields, [stored.fields, incoming.fields]));

  function writeOf(side, other) {
    const isTakenIn = (part) =>
      verdicts.get(part).combined ||
      rulesOfPart(entity, part).isPassed?.(side.fields, fields, base?.ranks[part]);
    const written = parts.filter((part) => wrote(side, part) && !isTakenIn(part));
    const reason = written.some((part) => other.claim(part) !== UNCLAIMED) ? 'step' : 'later';
    return { ...side, parts: written, reason };
  }
  const writes = [writeOf(stored, incoming), writeOf(incoming, stored)];
  // A write is at least as late as the one that it replaces, whatever its phone's clock said.
  const writtenAt = Object.fromEntries(
    taken.map((part) => [part, Math.max(incoming.timeOf(part), stored.timeOf(part))]),
  );
  return { version, isAsStored, isMixed, writtenAt, writes };
}
