// What picking a preset does to the estimate. It swaps what the last preset brought for what this one
// brings, and leaves what the owner typed.
import { dequal } from 'dequal';
import { mapValues, omit, pick } from '../objects.js';
import { RATE_LABELS } from '../pricing/rateLabels.js';
import { nameOfMedia, TABLE_OF_RATE } from '../pricing/settings.js';
import { CHOICES, RATE_OF_CHOICE, SURFACE_FIELDS, surfaceTitle } from '../pricing/surface.js';
import { isTaxExempt } from './customerAndSite.js';
import { typedExtra } from './extraForm.js';
import { asTyped } from './fieldReaders.js';
import { insertItem } from './lists.js';
import { withoutCopiedNames } from './otherWays.js';
import { choose, newSurface, typedSurface } from './surfaceForm.js';

// Every preset makes these choices.
const NEEDED_CHOICES = Object.keys(RATE_OF_CHOICE);

const NOTHING = {
  surfaces: null,
  extras: [],
  notIncluded: [],
  rates: {},
  pricesEachSurface: false,
  outdoor: null,
  description: null,
  terms: null,
};

const FORM_FIELDS = [
  ['notIncluded'],
  ['pricesEachSurface'],
  ['outdoor'],
  ['description'],
  ['terms'],
];

const FIRST_SURFACE_FIELDS = [
  ['name'],
  ['area', 'typedOver', 'shapes'],
  ['awaitsArea'],
  ...CHOICES.filter((key) => !NEEDED_CHOICES.includes(key)).map((key) => [key]),
  ['optional', 'insteadOf'],
];

/** A preset as the form holds it. Its first surface takes the place of the form's own, `firstId`. */
function typedPreset(stored, firstId) {
  const preset = { ...NOTHING, ...stored };
  const idOf = (id) => (id === preset.surfaces[0].id ? firstId : id);
  const typed = (surface) =>
    typedSurface({
      ...surface,
      ...surface.rates,
      id: idOf(surface.id),
      insteadOf: idOf(surface.insteadOf),
      adjustedRates: Object.keys(surface.rates),
    });
  const [first = newSurface(firstId, preset), ...others] = withoutCopiedNames(
    (preset.surfaces ?? []).map(typed),
  );
  // A blank surface beside extras would be taken for a quote of extras alone.
  const awaitsArea = preset.extras.length > 0 && preset.surfaces?.[0]?.areaSqft === null;
  return {
    ...pick(preset, ['notIncluded', 'pricesEachSurface', 'terms']),
    first: awaitsArea ? { ...first, awaitsArea } : first,
    others,
    extras: preset.extras.map((extra) => ({
      ...typedExtra(extra),
      ...(extra.quantity === null && { quantity: null }),
    })),
    adjusted: mapValues(preset.rates, asTyped),
    outdoor: preset.outdoor ?? true,
    description: asTyped(preset.description),
  };
}

/** Each group of `mine` that still holds what `last` gave it takes what `next` has. */
function swapped(mine, last, next, groups) {
  const keys = groups.filter((group) => dequal(pick(mine, group), pick(last, group))).flat();
  const changed = keys.filter((key) => !dequal(mine[key], next[key]));
  const given = changed.filter((key) => key in next);
  return changed.length === 0 ? mine : { ...omit(mine, changed), ...pick(next, given) };
}

const withoutUntouched = (items, brought) =>
  items.filter((item) => !brought.some((other) => dequal(item, other)));

const withNew = (form, list, items) =>
  items
    .filter(({ id }) => !form[list].some((item) => item.id === id))
    .reduce((all, item) => insertItem(all, list, item), form);

/**
 * The first job type fills in whatever is not yet chosen. A later one, or one of the owner's own, makes
 * the choices afresh, unless there are several surfaces, each of which was chosen for by hand.
 */
export function applyPreset(form, preset, settings) {
  const presetId = preset.id ?? preset.jobType;
  if (presetId === form.presetId) return form;
  const [first, ...others] = form.surfaces;
  const last = typedPreset(settings?.preset[form.presetId], first.id);
  const next = typedPreset(preset, first.id);
  const byHand = withoutUntouched(others, last.others);
  const replaces = Boolean(form.jobType || preset.name) && byHand.length === 0;

  function chosen(surface, index) {
    const open = NEEDED_CHOICES.filter((key) => replaces || surface[key] === null);
    const { adjusted, ...made } = choose(surface, pick(next.first, open));
    return {
      ...made,
      ...(open.includes('mediaTypeId') && { mediaName: next.first.mediaName }),
      // Rates that were taken for one preset's work do not follow to another's.
      adjusted: {
        ...(index === 0 && next.first.adjusted),
        ...(form.jobType ? omit(adjusted, Object.keys(TABLE_OF_RATE)) : adjusted),
      },
    };
  }

  const rateKeys = Object.keys({ ...last.adjusted, ...next.adjusted }).filter(
    (key) => key !== 'taxPct' || !isTaxExempt(form),
  );
  const rateGroups = rateKeys.map((key) => [key]);
  const cleared = {
    ...swapped(form, last, next, FORM_FIELDS),
    jobType: preset.jobType,
    presetId,
    surfaces: [swapped(first, last.first, next.first, FIRST_SURFACE_FIELDS), ...byHand].map(chosen),
    extras: withoutUntouched(form.extras, last.extras),
    adjusted: swapped(form.adjusted, last.adjusted, next.adjusted, rateGroups),
  };
  return withNew(withNew(cleared, 'surfaces', next.others), 'extras', next.extras);
}

/** What a preset can take from the owner on each surface, by its id. */
export const choicesIn = ({ surfaces }) =>
  Object.fromEntries(
    surfaces.map((surface) => [surface.id, pick(surface, [...CHOICES, 'mediaName', 'adjusted'])]),
  );

export const restoreChoices = (form, choices) => ({
  ...form,
  surfaces: form.surfaces.map((surface) => ({ ...surface, ...choices[surface.id] })),
});

function effectsOn(before, after, settings) {
  const isReset = (rate) => rate in before.adjusted && !(rate in after.adjusted);
  const reset = (rate) => `Your ${RATE_LABELS[rate].label.toLowerCase()} was reset.`;
  const changed = NEEDED_CHOICES.filter((key) => before[key] && before[key] !== after[key]);
  const changes = changed.map((key) => {
    const { label, write, picks } = SURFACE_FIELDS[key];
    const words = (surface) => write(surface[key], { mediaName: nameOfMedia(settings, surface) });
    return `${label}: ${words(before)} is now ${words(after)}.${isReset(picks) ? ` ${reset(picks)}` : ''}`;
  });
  const otherResets = NEEDED_CHOICES.filter((key) => !changed.includes(key))
    .map((key) => RATE_OF_CHOICE[key])
    .filter(isReset);
  return [...changes, ...otherResets.map(reset)];
}

/** What a preset replaced on the form's surfaces, a line for each. `before` is from choicesIn. */
export const presetEffects = (before, { surfaces }, settings) =>
  surfaces.flatMap((surface, index) =>
    (surface.id in before ? effectsOn(before[surface.id], surface, settings) : []).map((line) =>
      surfaces.length > 1 ? `${surfaceTitle(surface, index)}. ${line}` : line,
    ),
  );
