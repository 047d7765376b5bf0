// From a typed estimate to its price. Each surface and extra is read once, until it changes.
import { memoize } from '../memoize.js';
import { isEmpty, mapValues, omit, pick } from '../objects.js';
import { measure } from '../pricing/measure.js';
import { JOB_RATES, priceJob } from '../pricing/priceJob.js';
import { isInBase } from '../pricing/options.js';
import { SURFACE_RATES } from '../pricing/surface.js';
import { RATE_LABELS } from '../pricing/rateLabels.js';
import { effortOf, jobRates, nameOfMedia, surfaceRates } from '../pricing/settings.js';
import { storedPrice } from '../pricing/storedPrice.js';
import { readLimited } from '../text/numbers.js';
import { FINISHES, MEDIA } from '../trade.js';
import { EXTRA_FORM, extraFrom, PLAIN_EXTRA } from './extraForm.js';
import { asSwitched, asTyped, readFields } from './fieldReaders.js';
import { formSettings } from './estimateForm.js';
import {
  extrasWithCovers,
  hasLead,
  leftOutItems,
  namesLeadItem,
  tonsOfWaste,
} from './leadPaint.js';
import { resolvedSurfaces } from './otherWays.js';
import { asksMediaPrice, readTypedPrice } from './mediaPrice.js';
import { isTaxExempt } from './customerAndSite.js';
import { areaOf, isBlankSurface, isTyped, PLAIN_SURFACE, SURFACE_FORM } from './surfaceForm.js';

// These stop Save, but not the total.
const WORDS = ['name', 'description', 'unit'];

/** The `usual` rates, with those that were adjusted read over them. */
function readRates(keys, usual, adjusted) {
  const adjustedRates = keys.filter((key) => key in adjusted);
  const readers = mapValues(pick({}, adjustedRates), (_, key) =>
    typeof usual[key] === 'boolean' ? asSwitched : (text) => readLimited(key, text),
  );
  const { values, errors } = readFields(readers, adjusted);
  return { values: { ...usual, ...values, adjustedRates }, errors };
}

function readArea(surface) {
  const problem = !isTyped(surface) && measure(surface.shapes).problem;
  return problem ? { error: problem } : readLimited('areaSqft', areaOf(surface));
}

// Zero is not a price: that takes "No charge for media".
function readMediaPrice(typed, name) {
  const read = typed ? readTypedPrice(typed) : { value: 0 };
  if (read.value !== 0) return read;
  return { error: `Enter what ${name.toLowerCase()} costs, or choose No charge for media.` };
}

function readEffort(finish, settings) {
  const text = settings.efforts?.[finish];
  if (text?.trim()) return readLimited('effort', text);
  const isKnown = text === undefined && effortOf(settings, finish);
  return isKnown ? {} : { error: `Say how long ${FINISHES[finish].grade} takes, or tap The same.` };
}

const readSurface = memoize((surface, mediaPrices, presetId, settings) => {
  const { mediaTypeId, finish, adjusted } = surface;
  const mediaName = nameOfMedia(settings, surface);
  const asks = asksMediaPrice(mediaTypeId, mediaPrices, settings) && !('pricePerLb' in adjusted);
  const typed = readFields(
    {
      area: () => readArea(surface),
      ...SURFACE_FORM,
      ...(asks && { mediaPrice: () => readMediaPrice(mediaPrices[mediaTypeId], mediaName) }),
      ...(finish && { effort: () => readEffort(finish, settings) }),
    },
    surface,
  );
  const rates = readRates(
    SURFACE_RATES,
    surfaceRates(settings, { ...surface, presetId }),
    adjusted,
  );
  return {
    errors: { ...typed.errors, ...rates.errors },
    value: {
      ...pick(surface, PLAIN_SURFACE),
      ...pick(typed.values, Object.keys(SURFACE_FORM)),
      areaSqft: typed.values.area,
      shapes: surface.shapes.map((shape) => omit(shape, ['id'])),
      mediaName: mediaTypeId in MEDIA ? null : mediaName,
      ...rates.values,
      ...(asks && { pricePerLb: typed.values.mediaPrice }),
    },
  };
});

const readExtra = memoize((extra, quantity) => {
  const { values, errors } = readFields(EXTRA_FORM, { ...extra, quantity });
  return {
    errors,
    value: { ...pick(extra, PLAIN_EXTRA), ...extraFrom(values) },
  };
});

const isBlankExtra = ({ description, unitPrice, leadItems }) =>
  leadItems.length === 0 && !description.trim() && !unitPrice.trim();

/** The surfaces and extras that count. A lone blank surface does not, beside an extra that is work. */
function partsOf(form) {
  const isLeadJob = hasLead(form.surfaces);
  const typed = isLeadJob ? extrasWithCovers(form) : form.extras;
  const extras = typed.filter((extra) => !isBlankExtra(extra));
  const isWork = (extra) =>
    isInBase(extra) && !extra.discount && !(isLeadJob && namesLeadItem(extra));
  const isExtrasAlone =
    form.surfaces.length === 1 && isBlankSurface(form.surfaces[0]) && extras.some(isWork);
  return { surfaces: isExtrasAlone ? [] : resolvedSurfaces(form.surfaces), extras };
}

const firstFigureIn = (errors) => Object.keys(errors).find((field) => !WORDS.includes(field));

function surfaceNeeds({ errors }, surface, index, count) {
  const field = firstFigureIn(errors);
  if (!field) return null;
  if (field === 'effort') return `Enter the time for ${FINISHES[surface.finish].grade}`;
  if (count > 1) return `Finish surface ${index + 1}`;
  if (field === 'area')
    return isBlankSurface({ ...surface, name: '', awaitsArea: false })
      ? 'Enter the area'
      : 'Check the area';
  return field === 'mediaPrice' ? 'Enter the media price' : checkRate(field);
}

const checkRate = (key) => `Check the ${RATE_LABELS[key].label.toLowerCase()}`;

function readTerms(form, settings) {
  const isExempt = isTaxExempt(form);
  const rates = readRates(JOB_RATES, jobRates(settings, isExempt), form.adjusted);
  const setPrice =
    form.setPrice === null ? { value: null } : readLimited('setPrice', form.setPrice);
  return {
    errors: { ...rates.errors, ...(setPrice.error && { setPrice: setPrice.error }) },
    values: {
      ...rates.values,
      setPrice: setPrice.value,
      taxExempt: isExempt && rates.values.taxPct === 0,
    },
  };
}

/**
 * - `errors` are the form's own by field, and `items` has each surface's and extra's `{ value, errors }` by id.
 * - `job` is the fields to store, and `price` its lines.
 * - Those two are null while something is `needed`, which says what in a few words.
 */
export const quote = memoize((form, savedSettings) => {
  const settings = formSettings(form, savedSettings);
  const parts = partsOf(form);
  const surfaces = parts.surfaces.map((each) =>
    readSurface(each, form.mediaPrices, form.presetId, settings),
  );
  const surfaceNeed = form.jobType
    ? surfaces
        .map((read, index) => surfaceNeeds(read, parts.surfaces[index], index, surfaces.length))
        .find(Boolean)
    : 'Pick a job type';
  const valuesOf = (reads) => reads.map(({ value }) => value);
  const followsTons = parts.extras.some(({ quantity }) => quantity === null);
  const tons =
    (followsTons || hasLead(parts.surfaces)) && !surfaceNeed && surfaces.length > 0
      ? asTyped(tonsOfWaste(valuesOf(surfaces)))
      : '';
  const extras = parts.extras.map((extra) => readExtra(extra, extra.quantity ?? tons));
  const terms = readTerms(form, settings);

  const unpriced = {
    errors: { ...(!form.jobType && { jobType: 'Pick a job type.' }), ...terms.errors },
    items: Object.fromEntries([...surfaces, ...extras].map((read) => [read.value.id, read])),
    tons,
    price: null,
    job: null,
  };
  const needed =
    surfaceNeed ??
    (extras.some(({ errors }) => firstFigureIn(errors)) ? 'Finish the extra' : null) ??
    (isEmpty(terms.errors) ? null : checkRate(firstFigureIn(terms.errors)));
  if (needed) return { ...unpriced, needed };

  const estimate = {
    ...pick(form, ['jobType', 'presetId']),
    pricesEachSurface: form.pricesEachSurface && parts.surfaces.filter(isInBase).length > 1,
    surfaces: valuesOf(surfaces),
    extras: valuesOf(extras),
    notIncluded: leftOutItems(form),
    ...terms.values,
  };
  const { price, problem } = tryPrice(estimate);
  if (problem) {
    const hasDiscount = estimate.extras.some(({ unitPrice }) => unitPrice < 0);
    const hasBase = [...parts.surfaces, ...parts.extras].some(isInBase);
    const toCheck = hasDiscount && hasBase ? 'Check the discount' : 'See why under Price';
    return { ...unpriced, errors: { price: problem }, needed: toCheck };
  }
  return { ...unpriced, price, job: storedPrice(estimate, price), needed: null };
});

/** `{ price }`, or the `problem` with an estimate whose figures are each within their limits. */
export function tryPrice(estimate) {
  try {
    return { price: priceJob(estimate) };
  } catch (error) {
    if (error instanceof RangeError) return { problem: error.message };
    throw error;
  }
}
