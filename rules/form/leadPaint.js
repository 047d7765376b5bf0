// Lead paint must be contained and disposed of. Each of those is an extra, or is said to be left out.
import { Big } from 'big.js';
import { LIMITS } from '../limits.js';
import { sum } from '../pricing/money.js';
import { searchWords } from '../text/search.js';
import { POUNDS_IN } from '../trade.js';

const isLead = ({ condition }) => condition === 'lead_paint';

export const hasLead = (surfaces) => surfaces.some(isLead);

/** The tons of media that these priced surfaces leave to dispose of, rounded up. */
export function tonsOfWaste(surfaces) {
  const blasted = hasLead(surfaces) ? surfaces.filter(isLead) : surfaces;
  const pounds = sum(
    blasted.map((surface) => Big(surface.areaSqft).times(surface.consumptionRate)),
  );
  const tons = pounds.div(POUNDS_IN.ton).round(2, Big.roundUp).toNumber();
  return Math.max(tons, LIMITS.extraQuantity.min);
}

/** An item marked as not included keeps its typing, out of sight, in case it is priced after all. */
export const includedExtras = ({ extras, notIncluded }) =>
  extras.filter(({ leadItem }) => !notIncluded.includes(leadItem));

// An ordinary extra called Containment is the containment, or a PDF could charge for it and disown it.
export const isNamedAs = ({ leadItem, description }, item) =>
  !leadItem && [item, `lead ${item}`].includes(searchWords(description).join(' '));

/** 'priced', 'notIncluded', or null while the owner has not said. */
export function leadAnswer({ extras, notIncluded }, item) {
  if (extras.some((extra) => isNamedAs(extra, item))) return 'priced';
  if (notIncluded.includes(item)) return 'notIncluded';
  return extras.some(({ leadItem }) => leadItem === item) ? 'priced' : null;
}
