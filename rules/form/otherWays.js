// Another way to do a surface: an option in its place, which has its area, and its name unless given one.
import { memoize } from '../memoize.js';
import { omit, pick } from '../objects.js';
import { isInBase } from '../pricing/options.js';
import { refuseUnless } from '../refusal.js';
import { changeItem, findItem, insertItem, putBackItem, removeItem, withFields } from './lists.js';
import { areaOf, newSurface } from './surfaceForm.js';

/** The surface that this one is offered instead of. Once that is removed, it is whichever way took its place. */
export const originalOf = (surfaces, { optional, insteadOf }) =>
  optional && insteadOf
    ? surfaces.find((each) => isInBase(each) && [each.id, each.insteadOf].includes(insteadOf))
    : undefined;

export const otherWaysOf = (surfaces, id) =>
  surfaces.filter((each) => originalOf(surfaces, each)?.id === id);

const following = (surface, original) => ({
  ...surface,
  name: surface.name.trim() ? surface.name : original.name,
  area: areaOf(original),
  typedOver: null,
  shapes: [],
});

const resolved = memoize((surface, original) =>
  original
    ? { ...following(surface, original), insteadOf: original.id }
    : { ...surface, insteadOf: null },
);

/** The surfaces as they are priced. Each stays the same object until it, or its original, changes. */
export const resolvedSurfaces = memoize((surfaces) =>
  surfaces.map((each) => (each.insteadOf ? resolved(each, originalOf(surfaces, each)) : each)),
);

/** Typed from a stored job, where each other way holds a copy of its original's name. */
export const withoutCopiedNames = (surfaces) =>
  surfaces.map((each) =>
    originalOf(surfaces, each)?.name === each.name ? { ...each, name: '' } : each,
  );

export function offerAnotherWay(form, id, newId) {
  const like = findItem(form, 'surfaces', id);
  const original = originalOf(form.surfaces, like) ?? like;
  const last = otherWaysOf(form.surfaces, original.id).at(-1) ?? original;
  const way = {
    ...newSurface(newId, like),
    area: areaOf(original),
    optional: true,
    insteadOf: original.insteadOf ?? original.id,
  };
  return insertItem(form, 'surfaces', way, form.surfaces.indexOf(last) + 1);
}

export function makeOptional(form, id, optional) {
  refuseUnless(
    otherWaysOf(form.surfaces, id).length === 0,
    'Another way is offered instead of this surface, so it must stay in the price.',
  );
  return changeItem(form, 'surfaces', id, withFields, { optional, insteadOf: null });
}

/**
 * `fate` is what becomes of the surface's other ways: 'remove' them too, let the first 'replace' it, or
 * keep them as 'options' of their own. Each takes its area along, since it may now stand alone.
 */
export function removeSurface(form, id, fate = 'options') {
  const ways = otherWaysOf(form.surfaces, id);
  const surfaces = form.surfaces.map((each) => {
    const original = originalOf(form.surfaces, each);
    if (!original || ![each.id, original.id].includes(id)) return each;
    const alone = { ...each, ...omit(following(each, original), each.id === id ? ['name'] : []) };
    if (fate !== 'replace' || each !== ways[0]) return alone;
    return { ...alone, ...pick(original, ['area', 'typedOver', 'shapes']), optional: false };
  });
  const ids = [id, ...(fate === 'remove' ? ways.map((way) => way.id) : [])];
  return ids.reduce((left, each) => removeItem(left, 'surfaces', each), { ...form, surfaces });
}

/** A way that took the surface's place becomes an option again, or the area would be charged twice. */
export function putBackSurface(form, surface) {
  const place = isInBase(surface) && (surface.insteadOf ?? surface.id);
  const surfaces = form.surfaces.map((each) => {
    if (![each.id, each.insteadOf].includes(place)) return each;
    return { ...each, optional: true, insteadOf: place };
  });
  const back = putBackItem({ ...form, surfaces }, 'surfaces', surface);
  return { ...back, surfaces: withoutCopiedNames(back.surfaces) };
}
