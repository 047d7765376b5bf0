// The estimate as it is being typed, and each way that it can change. Numbers stay text here.
import { Big } from 'big.js';
import { asTyped } from './fieldReaders.js';
import { mapValues, omit, pick } from '../objects.js';
import { LIMITS } from '../limits.js';
import { measure } from '../pricing/measure.js';
import { readLimited } from '../text/numbers.js';

const MARKUP_STEP = 5;

// The rate that follows each choice.
const RATE_OF_CHOICE = {
  mediaTypeId: 'pricePerLb',
  condition: 'consumptionRate',
  complexity: 'productionRate',
};

export const CHOICES = ['jobType', ...Object.keys(RATE_OF_CHOICE)];

export const blankForm = () => ({
  customerId: null,
  newCustomer: null,
  siteAddress: '',
  lat: null,
  lon: null,
  // Where the site came from: 'here' (this phone's GPS), 'past' (an earlier job) or null (typed).
  siteSource: null,
  outdoor: true,
  description: '',
  jobType: null,
  mediaTypeId: null,
  condition: null,
  complexity: null,
  area: '',
  shapes: [],
  // Rates typed for this estimate alone, and prices typed for media that had none.
  adjusted: {},
  mediaPrices: {},
});

/** A job's work, ready to be priced again at today's rates. */
export const formCopying = (job) => ({
  ...blankForm(),
  ...pick(job, ['customerId', 'lat', 'lon', 'outdoor', 'shapes', ...CHOICES]),
  siteAddress: asTyped(job.siteAddress),
  siteSource: 'past',
  description: asTyped(job.description),
  area: asTyped(job.areaSqft),
});

export const formEditing = (job) => ({
  ...formCopying(job),
  siteSource: null,
  adjusted: mapValues(pick(job, job.adjustedRates), asTyped),
});

/** A form as it was left, less any typed media price that Settings has since come to hold. */
export function formResuming(form, settings) {
  const priced = Object.keys(form.mediaPrices).filter(
    (id) => settings.mediaType[id]?.pricePerLb > 0,
  );
  return { ...blankForm(), ...form, mediaPrices: omit(form.mediaPrices, priced) };
}

/** Another media, condition or complexity drops the adjustment of its rate. */
export function choose(form, choices) {
  const dropped = Object.keys(choices)
    .filter((key) => choices[key] !== form[key])
    .map((key) => RATE_OF_CHOICE[key]);
  return { ...form, ...choices, adjusted: omit(form.adjusted, dropped) };
}

export const applyPreset = (form, preset) => choose(form, pick(preset, CHOICES));

export const adjustRate = (form, key, text) => ({
  ...form,
  adjusted: { ...form.adjusted, [key]: text },
});

export const resetRate = (form, key) => ({ ...form, adjusted: omit(form.adjusted, [key]) });

export const waivesMedia = (form) => form.adjusted.pricePerLb === '0';

export const waiveMedia = (form, waived) =>
  waived ? adjustRate(form, 'pricePerLb', '0') : resetRate(form, 'pricePerLb');

export const typeMediaPrice = (form, text) => ({
  ...resetRate(form, 'pricePerLb'),
  mediaPrices: { ...form.mediaPrices, [form.mediaTypeId]: text },
});

export function stepMarkup(form, usualPct, direction) {
  const { min, max } = LIMITS.markupPct;
  const from = readLimited('markupPct', form.adjusted.markupPct ?? '').value ?? usualPct;
  const next = Math.min(
    max,
    Math.max(
      min,
      Big(from)
        .plus(direction * MARKUP_STEP)
        .toNumber(),
    ),
  );
  return next === usualPct
    ? resetRate(form, 'markupPct')
    : adjustRate(form, 'markupPct', String(next));
}

/** The area follows the shapes. An unfinished list blanks a measured area, but not a typed one. */
export function setShapes(form, shapes) {
  const { areaSqft } = measure(shapes);
  if (areaSqft !== null) return { ...form, shapes, area: String(areaSqft) };
  const before = measure(form.shapes).areaSqft;
  const wasMeasured = before !== null && String(before) === form.area;
  return { ...form, shapes, area: wasMeasured ? '' : form.area };
}

/** A fix just taken here names the place being typed. Any other belongs to the old address. */
export function typeSiteAddress(form, siteAddress) {
  if (form.siteSource === 'here') return { ...form, siteAddress };
  return { ...clearLocation(form), siteAddress, siteSource: null };
}

export const clearLocation = (form) => ({
  ...form,
  lat: null,
  lon: null,
  siteSource: form.siteSource === 'here' ? null : form.siteSource,
});

export const standAtSite = (form, { lat, lon }) => ({ ...form, lat, lon, siteSource: 'here' });

/** Sets `{ customerId, newCustomer }`, and their last site unless the owner has given one. */
export function setCustomer(form, customer, lastJob) {
  const hasOwnSite = form.siteSource !== 'past' && (form.siteAddress.trim() || form.lat !== null);
  const sameCustomer = customer.customerId === form.customerId;
  if (hasOwnSite || sameCustomer) return { ...form, ...customer };
  const { lat = null, lon = null, siteAddress } = lastJob ?? {};
  return {
    ...form,
    ...customer,
    lat,
    lon,
    siteAddress: asTyped(siteAddress),
    siteSource: lastJob ? 'past' : null,
  };
}
