// What the form says of each surface and extra. Each answer is flat, so that it is cheap to compare.
import { optionInWords } from '../job/offer.js';
import { memoize } from '../memoize.js';
import { extraWorking } from '../pricing/breakdown.js';
import { measure } from '../pricing/measure.js';
import { extraAmount } from '../pricing/extra.js';
import { formatCombination } from '../pricing/rateLabels.js';
import { nameOfMedia } from '../pricing/settings.js';
import { optionName, surfaceTitle } from '../pricing/surface.js';
import { countOf, formatArea, formatMoney, joinWithDots } from '../text/format.js';
import { extraTitle } from './extraForm.js';
import { findItem } from './lists.js';
import { originalOf, resolvedSurfaces } from './otherWays.js';
import { quote } from './quote.js';
import { adjustRate, areaOf, isBlankSurface, isTyped } from './surfaceForm.js';

const firstError = (read) => Object.values(read?.errors ?? {})[0];

/** How the shapes bear on the area, or null if there are none. */
export function measuredNote(surface) {
  if (surface.shapes.length === 0) return null;
  const { areaSqft, problem } = measure(surface.shapes);
  if (problem) return problem;
  const isMeasured = !isTyped(surface) || surface.area === String(areaSqft);
  if (isMeasured) return `Measured from ${countOf(surface.shapes.length, 'shape')}.`;
  return `Typed by hand. Measure gives ${formatArea(areaSqft)}.`;
}

/** The value, hint and error of the area's field. */
export function areaSummary(form, settings, id) {
  const surface = findItem(form, 'surfaces', id);
  const read = quote(form, settings).items[id];
  return {
    value: areaOf(surface),
    hint: read ? measuredNote(surface) : 'With no area, only the extras are priced.',
    error: read?.errors.area,
  };
}

/** "Optional", or "Instead of Beams" */
export function optionRole(surfaces, surface) {
  const original = originalOf(surfaces, surface);
  return original ? `Instead of ${surfaceTitle(original, surfaces.indexOf(original))}` : 'Optional';
}

/** The `label` and live `amount` of an optional surface. */
export function optionSummary(form, settings, id) {
  const amount = quote(form, settings).price?.optionAmounts[id];
  return {
    label: optionRole(form.surfaces, findItem(form, 'surfaces', id)),
    amount: amount === undefined ? '' : optionInWords(amount),
  };
}

/** Another way shares its original's name, so it is called by its finish and media too. */
export const rowName = (surface, index) =>
  (surface.optional && surface.insteadOf ? optionName : surfaceTitle)(surface, index);

const summarizeSurface = memoize((surface, read, settings, index, role, amount) => {
  const area = read.value.areaSqft && formatArea(read.value.areaSqft);
  const media = nameOfMedia(settings, surface);
  const work = surface.insteadOf
    ? formatCombination(null, { ...surface, finish: null })
    : surface.mediaTypeId && formatCombination(media, surface);
  return {
    title: rowName({ ...surface, mediaName: media }, index),
    amount: role ? amount !== undefined && optionInWords(amount) : area,
    detail: joinWithDots(role, role && area, work),
    error: firstError(read),
  };
});

const NO_SURFACE = { title: 'No surface', detail: 'Extras alone. Tap to add an area.' };

/** A summary of each surface, with null for the one that is open. Each stays the same object until it changes. */
export function foldedSurfaces(form, settings, openId) {
  const { items, price } = quote(form, settings);
  const surfaces = resolvedSurfaces(form.surfaces);
  return surfaces.map((surface, index) => {
    const { id, optional } = surface;
    if (id === openId) return null;
    if (surfaces.length === 1) return isSurfaceAside(form, settings) ? NO_SURFACE : null;
    const role = optional && optionRole(surfaces, surface);
    return summarizeSurface(surface, items[id], settings, index, role, price?.optionAmounts[id]);
  });
}

/** True where the one surface is left blank beside extras, which may then be all that is quoted. */
export function isSurfaceAside(form, settings) {
  const [surface, ...more] = form.surfaces;
  if (more.length > 0 || !isBlankSurface(surface)) return false;
  const { items } = quote(form, settings);
  return !items[surface.id] || form.extras.some(({ id }) => !items[id]);
}

const summarizeExtra = memoize((extra, read, index) => {
  const isPriced = read?.value.quantity !== undefined && read.value.unitPrice !== undefined;
  const inWords = extra.optional ? optionInWords : formatMoney;
  return {
    title: extraTitle(extra, index),
    amount: isPriced && inWords(extraAmount(read.value).toNumber()),
    detail: read
      ? joinWithDots(extra.optional && 'Optional', isPriced && extraWorking(read.value))
      : 'Blank, so left out',
    error: firstError(read),
  };
});

export function extraSummary(form, settings, index) {
  const extra = form.extras[index];
  return summarizeExtra(extra, quote(form, settings).items[extra.id], index);
}

/** As foldedSurfaces, for the extras. */
export const foldedExtras = (form, settings, openId) =>
  form.extras.map(({ id }, index) => (id === openId ? null : extraSummary(form, settings, index)));

/** `{ days, total }` where charging travel and setup for each day would raise the total, or else null. */
export function eachDayOffer(form, settings) {
  const { job, price } = quote(form, settings);
  if (!job || price.days < 2 || job.chargesEachDay) return null;
  const total = quote(adjustRate(form, 'chargesEachDay', true), settings).price?.total;
  return total > price.total ? { days: price.days, total } : null;
}

export function extraAsShown(form, settings, id) {
  const extra = findItem(form, 'extras', id);
  return { ...extra, quantity: extra.quantity ?? quote(form, settings).tons };
}

export function leadWaste(form, settings) {
  const { tons } = quote(form, settings);
  return tons && `About ${countOf(Number(tons), 'ton')} of spent media.`;
}
