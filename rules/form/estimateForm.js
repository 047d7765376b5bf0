// The estimate as it is being typed, and what the owner can do to it as a whole. Numbers stay text
// here. One surface's actions are in surfaceForm.js, and the customer's in customerAndSite.js.
import { Big } from 'big.js';
import { dequal } from 'dequal';
import { LIMITS, MAX_EXTRAS, MAX_SHAPES, MAX_SURFACES } from '../limits.js';
import { omit, pick } from '../objects.js';
import { estimateOf } from '../pricing/storedPrice.js';
import { refuseUnless } from '../refusal.js';
import { readLimited } from '../text/numbers.js';
import { LEAD_ITEMS } from '../trade.js';
import { NO_CUSTOMER, NO_SITE, siteOf } from './customerAndSite.js';
import { newExtra, typedExtra } from './extraForm.js';
import { asTyped } from './fieldReaders.js';
import { isNamedAs, leadAnswer, tonsOfWaste } from './leadPaint.js';
import { readTypedPrice } from './mediaPrice.js';
import { adjustRate, newSurface, resetRate, typedRates, typedSurface } from './surfaceForm.js';

const MARKUP_STEP = 5;

const ROOM = {
  surfaces: [MAX_SURFACES, `An estimate holds ${MAX_SURFACES} surfaces at most.`],
  extras: [MAX_EXTRAS, `An estimate holds ${MAX_EXTRAS} extras at most.`],
  shapes: [MAX_SHAPES, `A surface holds ${MAX_SHAPES} shapes at most. Use Quantity for repeats.`],
};

export const blankForm = () => ({
  ...NO_CUSTOMER,
  ...NO_SITE,
  outdoor: true,
  description: '',
  jobType: null,
  // There is always one to type in. Left blank beside extras, it is not priced.
  surfaces: [newSurface('first')],
  extras: [],
  notIncluded: [],
  setPrice: null,
  adjusted: {},
  setAsideTax: null,
  // Prices typed for media that had none, by id, as rules/form/mediaPrice.js reads them.
  mediaPrices: {},
});

export function formEditing(job, settings) {
  const { surfaces, extras } = estimateOf(job);
  const isLeadJob = job.notIncluded.length > 0 || extras.some(({ leadItem }) => leadItem);
  const followsTons = ({ leadItem, quantity }) =>
    leadItem === 'disposal' && surfaces.length > 0 && quantity === tonsOfWaste(surfaces);
  return {
    ...blankForm(),
    ...pick(job, ['customerId', 'outdoor', 'jobType', 'notIncluded', 'taxExempt']),
    ...siteOf(job),
    description: asTyped(job.description),
    surfaces:
      surfaces.length > 0
        ? surfaces.map(typedSurface)
        : [
            newSurface('first', {
              ...settings.preset[job.jobType],
              ...(isLeadJob && { condition: 'lead_paint' }),
            }),
          ],
    extras: extras.map((extra) => ({
      ...typedExtra(extra),
      ...(followsTons(extra) && { quantity: null }),
    })),
    setPrice: job.setPrice === null ? null : asTyped(job.setPrice),
    adjusted: typedRates(job),
  };
}

/** A job's work, ready to be priced again at today's rates. */
export function formCopying(job, settings) {
  const form = formEditing(job, settings);
  return {
    ...form,
    surfaces: form.surfaces.map((surface) => ({ ...surface, adjusted: {} })),
    adjusted: {},
    setPrice: null,
    copiedSetPrice: job.setPrice,
  };
}

/**
 * A form as it was left, with any field that it lacks at its default. A typed media price gives way
 * to one that has since been set in Settings.
 */
export function formResuming(form, settings) {
  const outdated = Object.keys(form.mediaPrices).filter((id) => {
    const price = settings.mediaType[id]?.pricePerLb;
    return price > 0 && price !== readTypedPrice(form.mediaPrices[id]).value;
  });
  return {
    ...blankForm(),
    ...form,
    surfaces: form.surfaces.map((surface) => ({ ...newSurface(), ...surface })),
    extras: form.extras.map((extra) => ({ ...newExtra(), ...extra })),
    mediaPrices: omit(form.mediaPrices, outdated),
  };
}

/** The customer's tax switch is not the owner's typing, so it does not count. */
export const isSameTyping = (form, other) => dequal({ ...form, taxExempt: other.taxExempt }, other);

export const withFields = (holder, fields) => ({ ...holder, ...fields });

/** The form holds the lists 'surfaces' and 'extras', and a surface holds 'shapes'. */
export const findItem = (holder, list, id) => holder[list].find((item) => item.id === id);

export const changeItem = (holder, list, id, change, ...args) => ({
  ...holder,
  [list]: holder[list].map((item) => (item.id === id ? change(item, ...args) : item)),
});

export function insertItem(holder, list, item, index = holder[list].length) {
  const items = holder[list];
  const [most, message] = ROOM[list];
  refuseUnless(items.length < most, message);
  return { ...holder, [list]: [...items.slice(0, index), item, ...items.slice(index)] };
}

export const removeItem = (holder, list, id) => ({
  ...holder,
  [list]: holder[list].filter((item) => item.id !== id),
});

export const addSurface = (form, id) =>
  insertItem(form, 'surfaces', newSurface(id, form.surfaces.at(-1)));

export const addExtra = (form, id) => insertItem(form, 'extras', newExtra(id));

export const leaveOutLeadItem = (form, item) => ({
  ...form,
  extras: form.extras.map((extra) =>
    isNamedAs(extra, item) ? { ...extra, leadItem: item } : extra,
  ),
  notIncluded: Object.keys(LEAD_ITEMS).filter(
    (key) => key === item || form.notIncluded.includes(key),
  ),
});

export function priceLeadItem(form, item, id) {
  const included = { ...form, notIncluded: form.notIncluded.filter((key) => key !== item) };
  if (leadAnswer(included, item)) return included;
  return insertItem(included, 'extras', {
    ...newExtra(id),
    description: LEAD_ITEMS[item],
    leadItem: item,
    // A quantity of null follows the tons of media until the owner types one.
    ...(item === 'disposal' && { quantity: null, unit: 'ton' }),
  });
}

export const typeMediaPrice = (form, mediaTypeId, typed) => ({
  ...form,
  mediaPrices: { ...form.mediaPrices, [mediaTypeId]: typed },
});

/** The changes to Media prices that Save makes. Pricing a media that was removed brings it back. */
export const typedMediaPrices = ({ mediaPrices }) =>
  Object.fromEntries(
    Object.entries(mediaPrices)
      .map(([id, typed]) => [
        id,
        { pricePerLb: readTypedPrice(typed).value, boughtBy: typed.boughtBy },
      ])
      .filter(([, { pricePerLb }]) => pricePerLb > 0),
  );

export function stepMarkup(form, usualPct, direction) {
  const { min, max } = LIMITS.markupPct;
  const from = readLimited('markupPct', form.adjusted.markupPct ?? '').value ?? usualPct;
  const stepped = Big(from).plus(direction * MARKUP_STEP);
  const next = Math.min(max, Math.max(min, stepped.toNumber()));
  return next === usualPct
    ? resetRate(form, 'markupPct')
    : adjustRate(form, 'markupPct', String(next));
}
