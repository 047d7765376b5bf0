// An optional surface or extra is priced and printed, and stays outside the total until it is taken.
// The rest of an estimate is its base.

export const isInBase = ({ optional }) => !optional;

/** Why these surfaces and extras cannot be offered, or taken, as they are marked. Null if they can. */
export function optionsProblem({ surfaces, extras }) {
  if (!surfaces.some(isInBase) && !extras.some(isInBase))
    return 'An estimate cannot be options alone. Make one line part of the price.';
  const otherWays = surfaces.filter(({ optional, insteadOf }) => optional && insteadOf);
  const baseIds = surfaces.filter(isInBase).map(({ id }) => id);
  if (otherWays.some(({ insteadOf }) => !baseIds.includes(insteadOf)))
    return 'Another way can be offered only for a surface that is part of the price.';
  const replacedIds = otherWays.filter(({ taken }) => taken).map(({ insteadOf }) => insteadOf);
  return new Set(replacedIds).size < replacedIds.length
    ? 'Only one way can be taken for each surface.'
    : null;
}
