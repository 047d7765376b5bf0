// The owner's own presets: making one from an estimate, and showing them.
import { MAX_PRESETS } from '../limits.js';
import { mapValues, omit, pick } from '../objects.js';
import { teachingSurface } from '../pricing/actuals.js';
import { formatCombination, formatRate, RATE_LABELS } from '../pricing/rateLabels.js';
import {
  keptRateId,
  keptRateOf,
  nameOfMedia,
  ownPresets,
  TABLE_OF_RATE,
  usualRate,
} from '../pricing/settings.js';
import { suggestRates } from '../pricing/suggestRates.js';
import { RATE_OF_CHOICE, SURFACE_RATES, surfaceTitle } from '../pricing/surface.js';
import { formatArea, formatMoney, joinWithDots } from '../text/format.js';
import { readLimited } from '../text/numbers.js';
import { searchText } from '../text/search.js';
import { JOB_TYPES } from '../trade.js';
import { formEditing } from './estimateForm.js';
import { asSwitched, asTyped, optionalText, requiredName } from './fieldReaders.js';
import { quote } from './quote.js';

const WORKING_RATES = Object.keys(TABLE_OF_RATE);

/** The most used first. `uses` counts jobs by preset. */
export const presetsByUse = (settings, uses) =>
  Object.values(ownPresets(settings)).sort(
    (a, b) => (uses[b.id] ?? 0) - (uses[a.id] ?? 0) || a.name.localeCompare(b.name),
  );

/** The preset that saving under this name would replace. */
export const presetNamed = (settings, name) =>
  Object.values(ownPresets(settings)).find((own) => searchText(own.name) === searchText(name));

export const PRESET_FORM = {
  name: requiredName('Enter a name, such as Log home.'),
  withAreas: asSwitched,
  asItWent: asSwitched,
};

/** The rates that a finished job's own figures give, for those that it has. */
export function ratesAsItWent(job) {
  const surface = teachingSurface(job);
  const rates = surface ? suggestRates([{ ...job, areaSqft: surface.areaSqft }]) : {};
  return Object.fromEntries(Object.entries(rates).filter(([, value]) => value > 0));
}

/** A saved job as a form at the rates that it was quoted at, or else at those of how it went. */
export function formOfJob(job, settings, asItWent) {
  const form = formEditing(job, settings);
  const ratesOf = (stored) => ({
    ...pick(stored, WORKING_RATES),
    ...(asItWent && stored.id === teachingSurface(job)?.id && ratesAsItWent(job)),
  });
  const surfaces = form.surfaces.map((surface) => {
    const stored = job.surfaces.find(({ id }) => id === surface.id);
    return stored ? { ...surface, adjusted: mapValues(ratesOf(stored), asTyped) } : surface;
  });
  return { ...form, surfaces };
}

const readRate = (typed, key) =>
  typeof typed === 'boolean' ? { value: typed } : readLimited(key, typed);

/** The surfaces or extras that the form prices, each as `{ typed, value, errors }`. */
function itemsOf(form, settings, list) {
  const { items } = quote(form, settings);
  return form[list].filter(({ id }) => id in items).map((typed) => ({ typed, ...items[typed.id] }));
}

/** Why this form cannot be saved as a preset of this name, or null. It needs no area and no customer. */
export function presetProblem(form, settings, name) {
  const isJobType = Object.values(JOB_TYPES).some((type) => searchText(type) === searchText(name));
  if (isJobType) return 'That is one of the five job types. Choose another name.';
  if (!presetNamed(settings, name) && Object.keys(ownPresets(settings)).length >= MAX_PRESETS)
    return `You have ${MAX_PRESETS} presets, which is the most. Save over one, or remove one in Settings.`;
  const errors = [
    ...itemsOf(form, settings, 'surfaces').flatMap((read) =>
      Object.values(pick(read.errors, ['name', ...WORKING_RATES])),
    ),
    ...itemsOf(form, settings, 'extras').flatMap((read) =>
      Object.values(omit(read.errors, read.typed.quantity === null ? ['quantity'] : [])),
    ),
    ...Object.entries(form.adjusted).map(([key, typed]) => readRate(typed, key).error),
    optionalText('paragraph')(form.description).error,
    optionalText('page')(form.terms ?? '').error,
  ];
  const error = errors.find(Boolean);
  return error ? `First correct the estimate. ${error}` : null;
}

/**
 * The changes to the settings that save a form as the preset `id`. A consumption or production that the
 * preset would not otherwise give is kept for it.
 */
export function savingPreset(form, settings, { id, name, withAreas }) {
  // No estimate has these ids, so they cannot clash with a form's own.
  const idOf = (list, itemId) =>
    itemId && `${id}-${list}-${form[list].findIndex((item) => item.id === itemId)}`;
  const surfaces = itemsOf(form, settings, 'surfaces').map(({ value }) => value);
  const likeWork = (key, surface) =>
    keptRateId(TABLE_OF_RATE[key].kind, { ...surface, presetId: id });
  const firstLike = (key, surface) =>
    surfaces.find((other) => likeWork(key, other) === likeWork(key, surface));
  const keptRates = surfaces.flatMap((surface) => {
    const choices = { ...surface, presetId: id };
    return WORKING_RATES.filter((key) => firstLike(key, surface) === surface)
      .filter((key) => surface[key] > 0 && surface[key] !== usualRate(settings, key, choices).value)
      .map((key) => keptRateOf(key, choices, surface[key]));
  });
  // Like work has one kept rate, and none of zero. Any other stays adjusted on its own surface.
  const ownRates = (surface) =>
    WORKING_RATES.filter(
      (key) => surface[key] === 0 || surface[key] !== firstLike(key, surface)[key],
    );
  const preset = {
    name,
    ...pick(form, ['jobType', 'notIncluded', 'pricesEachSurface', 'outdoor', 'terms']),
    ...pick(form.surfaces[0], Object.keys(RATE_OF_CHOICE)),
    surfaces: surfaces.map((surface) => ({
      ...omit(surface, [...SURFACE_RATES, 'adjustedRates']),
      rates: pick(surface, ownRates(surface)),
      id: idOf('surfaces', surface.id),
      insteadOf: idOf('surfaces', surface.insteadOf),
      ...(!(withAreas && surface.areaSqft) && { areaSqft: null, shapes: [] }),
    })),
    extras: itemsOf(form, settings, 'extras').map(({ typed, value }) => ({
      ...value,
      id: idOf('extras', value.id),
      ...(typed.quantity === null && { quantity: null }),
    })),
    rates: mapValues(form.adjusted, (typed, key) => readRate(typed, key).value),
    description: form.description.trim() || null,
  };
  return { preset: { [id]: preset }, keptRate: Object.assign({}, ...keptRates) };
}

/** What a preset holds, a line for each part. */
export const describePreset = ({ jobType, surfaces, extras, rates }, settings) =>
  [
    JOB_TYPES[jobType],
    ...(surfaces ?? []).map((surface, index) =>
      joinWithDots(
        surfaceTitle(surface, index),
        surface.areaSqft && formatArea(surface.areaSqft),
        formatCombination(nameOfMedia(settings, surface), surface),
      ),
    ),
    ...extras.map(({ description, unitPrice }) =>
      joinWithDots(description, formatMoney(unitPrice)),
    ),
    joinWithDots(
      ...Object.keys(rates)
        .filter((key) => key in RATE_LABELS)
        .map((key) => `${RATE_LABELS[key].label} ${formatRate(key, rates[key])}`),
    ),
  ].filter(Boolean);
