// What the form says of each surface and extra. Each answer is flat, so that it is cheap to compare.
import { memoize } from '../memoize.js';
import { extraWorking } from '../pricing/breakdown.js';
import { measure } from '../pricing/measure.js';
import { extraAmount } from '../pricing/extra.js';
import { formatCombination } from '../pricing/rateLabels.js';
import { nameOfMedia } from '../pricing/settings.js';
import { countOf, formatArea, formatMoney } from '../text/format.js';
import { includedExtras } from './leadPaint.js';
import { findItem } from './estimateForm.js';
import { extraTitle } from './extraForm.js';
import { quote } from './quote.js';
import { areaOf, isTyped, surfaceTitle } from './surfaceForm.js';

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

const summarizeSurface = memoize((surface, read, settings, index) => ({
  title: surfaceTitle(surface, index),
  amount: read.value.areaSqft && formatArea(read.value.areaSqft),
  detail: surface.mediaTypeId && formatCombination(nameOfMedia(settings, surface), surface),
  error: firstError(read),
}));

/** A summary of each surface, with null for the one that is open. Each stays the same object until it changes. */
export function foldedSurfaces(form, settings, openId) {
  const { items } = quote(form, settings);
  const isOpen = ({ id }) => id === openId || form.surfaces.length === 1;
  return form.surfaces.map((surface, index) =>
    isOpen(surface) ? null : summarizeSurface(surface, items[surface.id], settings, index),
  );
}

const summarizeExtra = memoize((extra, read, index) => {
  const isPriced = read?.value.quantity !== undefined && read.value.unitPrice !== undefined;
  return {
    title: extraTitle(extra, index),
    amount: isPriced && formatMoney(extraAmount(read.value)),
    detail: read ? isPriced && extraWorking(read.value) : 'Blank, so left out',
    error: firstError(read),
  };
});

/** As foldedSurfaces, for the extras that are in sight. */
export function foldedExtras(form, settings, openId) {
  const { items } = quote(form, settings);
  return includedExtras(form).map((extra, index) =>
    extra.id === openId ? null : summarizeExtra(extra, items[extra.id], index),
  );
}

export function extraAsShown(form, settings, id) {
  const extra = findItem(form, 'extras', id);
  return { ...extra, quantity: extra.quantity ?? quote(form, settings).tons };
}

export function leadWaste(form, settings) {
  const { tons } = quote(form, settings);
  return tons && `About ${countOf(Number(tons), 'ton')} of spent media.`;
}
