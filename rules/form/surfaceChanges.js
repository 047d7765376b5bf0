// One surface as it is typed.
import { mapValues, omit, pick } from '../objects.js';
import { measure } from '../pricing/measure.js';
import { CHOICES, RATE_OF_CHOICE } from '../pricing/surface.js';
import { asTyped } from './fieldReaders.js';

/** `like` is a preset or another surface, whose choices and rates it starts from. */
export const newSurface = (id, like = {}) => ({
  id,
  name: '',
  // Measure never writes here. `typedOver` is what its shapes came to when this was typed.
  area: '',
  typedOver: null,
  shapes: [],
  ...mapValues(pick(like, CHOICES), (choice) => choice ?? null),
  mediaName: like.mediaName ?? null,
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

/** A stored surface, with the rates that were adjusted on it. */
export function typedSurface(stored) {
  const adjusted = mapValues(pick(stored, stored.adjustedRates), asTyped);
  const surface = { ...newSurface(stored.id, { ...stored, adjusted }), name: asTyped(stored.name) };
  return withArea(surface, asTyped(stored.areaSqft), stored.shapes);
}

/** Another media, condition or complexity drops the adjustment of its rate. */
export function choose(surface, choices) {
  const changed = Object.keys(choices).filter((key) => choices[key] !== surface[key]);
  if (changed.length === 0) return surface;
  const dropped = changed.filter((key) => surface[key]).map((key) => RATE_OF_CHOICE[key]);
  return {
    ...surface,
    ...choices,
    mediaName: changed.includes('mediaTypeId') ? null : surface.mediaName,
    adjusted: omit(surface.adjusted, dropped),
  };
}

export const isBlankSurface = (surface) =>
  !surface.name.trim() && !surface.area.trim() && surface.shapes.length === 0;

export const surfaceTitle = ({ name }, index) => name?.trim() || `Surface ${index + 1}`;
