// Which parts of two versions of a record stand. docs/sync.md gives the rules.
import { MERGE_RULES } from './mergeRules.js';
import { declaredName, DELETED, rulesOfPart, withParts } from './parts.js';

const UNCLAIMED = -1;

/**
 * A step counts as writing the parts that it was taken on, even those that it left as they were. It
 * claims each with a rank. Any edit is such a step for the record's existence, and so beats a deletion.
 */
function claimsOf(entity, side, other, base) {
  const { claims, staysDeleted } = MERGE_RULES[entity] ?? {};
  const isEdit = base && side.changed.some((part) => !rulesOfPart(entity, part).isCopy);
  const ranks = {
    ...(isEdit && !side.deleted && !staysDeleted && { [DELETED]: 0 }),
    ...claims?.(side, other, base),
  };
  return (part) => ranks[declaredName(part)] ?? UNCLAIMED;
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
  return { side: incoming.writtenAt(part) > stored.writtenAt(part) ? incoming : stored };
}

/**
 * Merges the stored and the incoming side, which differ in `parts`. Each side is `{ fields, deleted,
 * changed, writtenAt }`: `changed` lists the parts that it has changed since the two last agreed, and
 * `writtenAt(part)` says when. `base` is `{ ranks, notes }` of the version that they agreed on, or null.
 *
 * Gives the merged `version`, the parts `taken` from the incoming side, and whether it `isMixed` from
 * both. `writes` holds each side with the `parts` that it wrote, apart from any that the result has
 * taken in or gone past, and with `reason`, which says why it would have lost them.
 */
export function mergeParts(entity, parts, sides, base) {
  const [stored, incoming] = sides.map((side, index) => ({
    ...side,
    claim: claimsOf(entity, side, sides[1 - index], base),
  }));
  const verdicts = new Map(
    parts.map((part) => [part, decide(entity, part, stored, incoming, base)]),
  );
  const from = (side) => parts.filter((part) => verdicts.get(part).side === side);
  const taken = from(incoming);
  const isMixed = taken.length < parts.length && from(stored).length < parts.length;
  const version = withParts(entity, stored, taken, incoming);
  const { fields } = version;
  Object.assign(fields, ...[...verdicts.values()].map(({ combined }) => combined));
  if (isMixed)
    Object.assign(fields, MERGE_RULES[entity]?.derive?.(fields, [stored.fields, incoming.fields]));

  const isTakenIn = (side, part) =>
    verdicts.get(part).combined ||
    rulesOfPart(entity, part).isPassed?.(side.fields, fields, base?.ranks[part]);
  const writeOf = (side, other) => ({
    ...side,
    parts: parts.filter((part) => wrote(side, part) && !isTakenIn(side, part)),
    reason: (part) => (other.claim(part) === UNCLAIMED ? 'later' : 'step'),
  });
  return {
    version,
    taken,
    isMixed,
    writes: [writeOf(stored, incoming), writeOf(incoming, stored)],
  };
}
