// Which parts of two versions of a record stand. docs/sync.md gives the rules.
import { MERGE_RULES } from './mergeRules.js';
import { rulesOfPart, withParts } from './parts.js';

const byLaterWrite = (part, stored, incoming) => ({
  side: incoming.writtenAt(part) > stored.writtenAt(part) ? incoming : stored,
  reason: 'later',
});

/** Both sides changed this part. A verdict with no `reason` loses nothing worth logging. */
function settleClash(entity, part, { stored, incoming, baseRanks }) {
  const { rank, isOvertaken, combine } = rulesOfPart(entity, part);
  const combined = combine?.(stored.fields, incoming.fields);
  if (combined) return { combined };
  if (!rank) return byLaterWrite(part, stored, incoming);

  const lead = rank(incoming.fields) - rank(stored.fields);
  if (lead === 0 && !isOvertaken) return byLaterWrite(part, stored, incoming);
  const [side, behind] = lead > 0 ? [incoming, stored] : [stored, incoming];
  const wasUndo = rank(behind.fields) < baseRanks?.[part];
  return { side, reason: (wasUndo || !isOvertaken?.(behind.fields)) && 'step' };
}

/**
 * Each side is `{ fields, deleted, changed, writtenAt }`: `changed` lists the parts that it has
 * changed since the two last agreed, and `writtenAt(part)` says when. `parts` lists where they now
 * differ. `baseRanks` is ranksOf the version that they agreed on, or null if that is not known.
 *
 * Gives the merged `version`, the parts that it has `taken` from the incoming side, whether it
 * `isMixed` from both, and its `losses`, each `{ side, reason, parts }`.
 */
export function mergeParts(entity, parts, sides) {
  const { stored, incoming } = sides;
  const otherThan = (side) => (side === stored ? incoming : stored);
  const verdicts = new Map(
    parts.map((part) => {
      if (!stored.changed.includes(part)) return [part, { side: incoming }];
      if (!incoming.changed.includes(part)) return [part, { side: stored }];
      return [part, settleClash(entity, part, sides)];
    }),
  );

  MERGE_RULES[entity]?.protectSteps?.({
    ...sides,
    otherThan,
    differsIn: (part) => verdicts.has(part),
    isCombined: (part) => Boolean(verdicts.get(part)?.combined),
    sideOf: (part) => verdicts.get(part)?.side ?? stored,
    insist(part, side, reason = 'step') {
      if (verdicts.has(part) && verdicts.get(part).side !== side)
        verdicts.set(part, { side, reason });
    },
  });

  const from = (side) => parts.filter((part) => verdicts.get(part).side === side);
  const taken = from(incoming);
  const isMixed = taken.length < parts.length && from(stored).length < parts.length;
  const { fields, deleted } = withParts(entity, stored, taken, incoming);
  Object.assign(fields, ...[...verdicts.values()].map(({ combined }) => combined));
  if (isMixed) Object.assign(fields, MERGE_RULES[entity]?.mend?.(fields));

  const losses = [];
  for (const [part, { side, reason }] of verdicts) {
    if (!reason) continue;
    const loser = otherThan(side);
    const loss = losses.find((other) => other.side === loser && other.reason === reason);
    if (loss) loss.parts.push(part);
    else losses.push({ side: loser, reason, parts: [part] });
  }
  return { version: { fields, deleted }, taken, isMixed, losses };
}
