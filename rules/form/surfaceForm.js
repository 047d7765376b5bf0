// One surface as it is typed, and each thing that the owner can do to it.
import { mapValues, omit, pick } from '../objects.js';
import { measure } from '../pricing/measure.js';
import { usualRate } from '../pricing/settings.js';
import {
  CHOICES,
  likeWorkOf,
  RATE_OF_CHOICE,
  SURFACE_FIELDS,
  SURFACE_RATES,
} from '../pricing/surface.js';
import { readLimited } from '../text/numbers.js';
import { asTyped, defaultsOf, optionalName } from './fieldReaders.js';

/** The readers of the fields that are typed as text. */
export const SURFACE_FORM = { name: optionalName };

// The form holds these in a way of its own: the area as text or shapes, and only adjusted rates.
const WORKED_OUT = ['areaSqft', 'shapes', 'adjustedRates', ...SURFACE_RATES];

const DEFAULTS = defaultsOf(omit(SURFACE_FIELDS, WORKED_OUT));

/** The fields that pass between the form and the job as they are. */
export const PLAIN_SURFACE = Object.keys(DEFAULTS);

const typedText = (stored) => mapValues(SURFACE_FORM, (_, key) => asTyped(stored[key]));

/** `like` is a preset or another surface, whose choices and rates it starts from. */
export const newSurface = (id, like = {}) => ({
  ...DEFAULTS,
  ...typedText(DEFAULTS),
  ...mapValues(pick(like, [...CHOICES, 'mediaName']), (value, key) => value ?? DEFAULTS[key]),
  id,
  // Measure never writes here. `typedOver` is what its shapes came to when this was typed.
  area: '',
  typedOver: null,
  shapes: [],
  removed: [],
  adjusted: like.adjusted ?? {},
});

export const typeArea = (surface, area) => ({
  ...surface,
  area,
  typedOver: measure(surface.shapes).soFar,
});

export const followShapes = (surface) => ({ ...surface, area: '', typedOver: null });

/** True until the shapes come to something other than they did when the area was typed. */
export function isTyped({ shapes, typedOver }) {
  const { soFar } = measure(shapes);
  return soFar === null || soFar === typedOver;
}

/** What the area's field shows. It is blank while the shapes that it follows give no area. */
export const areaOf = (surface) =>
  isTyped(surface) ? surface.area : asTyped(measure(surface.shapes).areaSqft);

/** Sets an area and the shapes beside it, which it follows if they come to the same. */
export function withArea(surface, area, shapes) {
  const measured = {
    ...surface,
    shapes: shapes.map((shape, n) => ({ ...shape, id: `saved-${n}` })),
  };
  return asTyped(measure(shapes).areaSqft) === area ? measured : typeArea(measured, area);
}

/** The rates that were adjusted on a stored job or surface. */
export const typedRates = (stored) => mapValues(pick(stored, stored.adjustedRates), asTyped);

/** A stored surface, with the rates that were adjusted on it. */
export function typedSurface(stored) {
  const surface = {
    ...newSurface(stored.id),
    ...pick(stored, PLAIN_SURFACE),
    ...typedText(stored),
    adjusted: typedRates(stored),
  };
  return withArea(surface, asTyped(stored.areaSqft), stored.shapes);
}

/** A rate that was adjusted for one kind of work does not follow to another. A choice that was yet to be made is no other work. */
export function choose(surface, choices) {
  const changed = Object.keys(choices).filter((key) => choices[key] !== surface[key]);
  if (changed.length === 0) return surface;
  const remade = changed.filter((key) => surface[key] || !(key in RATE_OF_CHOICE));
  const dropped = SURFACE_RATES.filter((rate) =>
    remade.some((key) => RATE_OF_CHOICE[key] === rate || likeWorkOf(rate).includes(key)),
  );
  return {
    ...surface,
    ...choices,
    mediaName: changed.includes('mediaTypeId') ? null : surface.mediaName,
    adjusted: omit(surface.adjusted, dropped),
  };
}

/** A rate typed for this estimate alone. The form holds its own in `adjusted`, as each surface does. */
export const adjustRate = (holder, key, text) => ({
  ...holder,
  adjusted: { ...holder.adjusted, [key]: text },
});

export const resetRate = (holder, key) => ({ ...holder, adjusted: omit(holder.adjusted, [key]) });

/** A surface's consumption or production as `{ value, source }`. One that is mistyped has no value. */
export const rateInUse = (surface, key, settings) =>
  key in surface.adjusted
    ? { value: readLimited(key, surface.adjusted[key]).value, source: 'adjusted' }
    : usualRate(settings, key, surface);

export function canKeepRate(surface, key, settings) {
  const { value } = rateInUse(surface, key, settings);
  const isChosen = Object.keys(RATE_OF_CHOICE).every((choice) => surface[choice]);
  return isChosen && value > 0 && value !== usualRate(settings, key, surface).value;
}

export const waivesMedia = (surface) => surface.adjusted.pricePerLb === '0';

export const waiveMedia = (surface, waived) =>
  waived ? adjustRate(surface, 'pricePerLb', '0') : resetRate(surface, 'pricePerLb');

/** A preset's surface that `awaitsArea` is not blank, so its extras are not quoted without it. */
export const isBlankSurface = (surface) =>
  !surface.awaitsArea &&
  !surface.name.trim() &&
  !surface.area.trim() &&
  surface.shapes.length === 0;
