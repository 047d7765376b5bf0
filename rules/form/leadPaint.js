// Lead paint must be contained and disposed of. An extra covers each of those, or it is said to be left out.
import { Big } from 'big.js';
import { LIMITS } from '../limits.js';
import { sum } from '../pricing/money.js';
import { isInBase } from '../pricing/options.js';
import { refuseUnless } from '../refusal.js';
import { LEAD_ITEMS, POUNDS_IN } from '../trade.js';
import { newExtra } from './extraForm.js';
import { changeItem, insertItem, putBackItem, removeItem, withFields } from './lists.js';

const ITEMS = Object.keys(LEAD_ITEMS);

const isLead = ({ condition }) => condition === 'lead_paint';

export const hasLead = (surfaces) => surfaces.some(isLead);

/** The tons of media that these priced surfaces leave to dispose of, rounded up. Options count only if no other surface does. */
export function tonsOfWaste(surfaces) {
  const blasted = hasLead(surfaces) ? surfaces.filter(isLead) : surfaces;
  const counted = blasted.some(isInBase) ? blasted.filter(isInBase) : blasted;
  const pounds = sum(
    counted.map((surface) => Big(surface.areaSqft).times(surface.consumptionRate)),
  );
  const tons = pounds.div(POUNDS_IN.ton).round(2, Big.roundUp).toNumber();
  return Math.max(tons, LIMITS.extraQuantity.min);
}

// An extra with the word in its name covers the item, or a PDF could charge for it and disown it.
const names = ({ description, discount }, item) =>
  !discount && description.toLowerCase().includes(item);

export const namesLeadItem = (extra) => ITEMS.some((item) => names(extra, item));

const chargesFor = (extra, item) => extra.leadItems.includes(item) || names(extra, item);

/** The extra that the owner chose to cover this item, or else one that is named for it. */
export const coverOf = ({ extras }, item) =>
  extras.find(({ leadItems }) => leadItems.includes(item)) ??
  extras.find((extra) => names(extra, item));

/** 'priced', 'notIncluded', or null while the owner has not said. */
export function leadAnswer(form, item) {
  if (coverOf(form, item)) return 'priced';
  return form.notIncluded.includes(item) ? 'notIncluded' : null;
}

/** What the price leaves out. An optional extra covers the base's lead work only once it is taken. */
export function leftOutItems(form) {
  if (!hasLead(form.surfaces)) return [];
  const isInPrice = hasLead(form.surfaces.filter(isInBase));
  return ITEMS.filter((item) => {
    const cover = coverOf(form, item);
    return cover ? cover.optional && isInPrice : form.notIncluded.includes(item);
  });
}

/** The form's extras, each with all the items that it covers. */
export function extrasWithCovers(form) {
  const covers = ITEMS.map((item) => coverOf(form, item));
  return form.extras.map((extra) =>
    covers.includes(extra)
      ? { ...extra, leadItems: ITEMS.filter((_, index) => covers[index] === extra) }
      : extra,
  );
}

/** As the last lead paint goes, its extras remember what they covered, so that the owner is asked about them. */
export const rememberCovers = (before, form) =>
  hasLead(before.surfaces) && !hasLead(form.surfaces)
    ? { ...form, extras: extrasWithCovers(form) }
    : form;

/** The extras that are still charged for lead work, on an estimate that no longer has any. */
export const strayLeadExtras = ({ surfaces, extras }) =>
  hasLead(surfaces) ? [] : extras.filter(({ leadItems }) => leadItems.length > 0);

export const keepStrayExtra = (form, id) =>
  changeItem(form, 'extras', id, withFields, { leadItems: [] });

const others = (items, item) => items.filter((each) => each !== item);

const uncover = (extra, item) => ({ ...extra, leadItems: others(extra.leadItems, item) });

/** Says which extra covers an item, or with no `id` that none does. */
export const coverLeadItem = (form, item, id) => ({
  ...form,
  notIncluded: others(form.notIncluded, item),
  extras: form.extras.map((extra) => {
    const rest = uncover(extra, item);
    return extra.id === id ? { ...extra, leadItems: [...rest.leadItems, item] } : rest;
  }),
});

/** An extra that is for this item alone is removed, and can be put back. One that covers the other too stays. */
function withoutCharge(form, item) {
  return form.extras
    .filter((extra) => chargesFor(extra, item))
    .reduce((left, extra) => {
      if (!others(ITEMS, item).some((other) => chargesFor(extra, other)))
        return removeItem(left, 'extras', extra.id);
      refuseUnless(
        !names(extra, item),
        `“${extra.description.trim()}” charges for ${item}. Rename or remove it first.`,
      );
      return changeItem(left, 'extras', extra.id, uncover, item);
    }, form);
}

export const leaveOutLeadItem = (form, item) => ({
  ...withoutCharge(form, item),
  notIncluded: ITEMS.filter((key) => key === item || form.notIncluded.includes(key)),
});

export function priceLeadItem(form, item, id) {
  if (coverOf(form, item)) return form;
  const extra = {
    ...newExtra(id),
    description: LEAD_ITEMS[item],
    // A quantity of null follows the tons of media until the owner types one.
    ...(item === 'disposal' && { quantity: null, unit: 'ton' }),
  };
  return coverLeadItem(insertItem(form, 'extras', extra), item, id);
}

/** An extra that comes back takes the place of any that has covered its items since. */
export function putBackExtra(form, extra) {
  const items = ITEMS.filter((item) => hasLead(form.surfaces) && chargesFor(extra, item));
  const shared = form.extras.filter((each) => items.length > 1 && chargesFor(each, items[0]));
  const cleared = shared.reduce((left, { id }) => removeItem(left, 'extras', id), form);
  const notIncluded = items.reduce(others, form.notIncluded);
  return putBackItem({ ...items.reduce(withoutCharge, cleared), notIncluded }, 'extras', extra);
}
