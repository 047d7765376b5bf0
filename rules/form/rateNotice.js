// Why a saved Draft's total has moved by the time that it is edited.
import { dequal } from 'dequal';
import { memoize } from '../memoize.js';
import { pick } from '../objects.js';
import { totalsOf } from '../pricing/bill.js';
import { JOB_RATES } from '../pricing/priceJob.js';
import { SURFACE_RATES, CHOICES, surfaceTitle } from '../pricing/surface.js';
import { formatRate, RATE_LABELS } from '../pricing/rateLabels.js';
import { jobRates, surfaceRates } from '../pricing/settings.js';
import { formatMoney } from '../text/format.js';
import { formEditing } from './estimateForm.js';
import { findItem } from './lists.js';
import { quote, tryPrice } from './quote.js';
import { isTaxExempt } from './customerAndSite.js';

/** The rates that were not adjusted, then or now, and that today differ from the saved ones. */
const movedRates = (keys, saved, typed, today) =>
  keys
    .filter((key) => !(key in typed.adjusted) && today[key] !== saved[key])
    .filter((key) => !saved.adjustedRates.includes(key))
    // A media that has lost its price is asked for, never quoted at $0.
    .filter((key) => key !== 'pricePerLb' || today[key] > 0)
    .map((key) => ({ key, was: saved[key], is: today[key] }));

function movesOf(job, form, settings) {
  const onSurfaces = job.surfaces.flatMap((saved, index, all) => {
    const typed = findItem(form, 'surfaces', saved.id);
    if (
      !typed ||
      form.presetId !== job.presetId ||
      CHOICES.some((key) => typed[key] !== saved[key])
    )
      return [];
    const of = all.length > 1 ? `, ${surfaceTitle(saved, index)}` : '';
    return movedRates(
      SURFACE_RATES,
      saved,
      typed,
      surfaceRates(settings, { ...typed, presetId: form.presetId }),
    ).map((move) => ({
      ...move,
      surfaceId: saved.id,
      of,
    }));
  });
  const today = jobRates(settings, isTaxExempt(form));
  return [...onSurfaces, ...movedRates(JOB_RATES, job, form, today)];
}

/** What the form comes to at the saved rates and at today's, or null while it has no price. */
function thenAndNow(job, form, settings) {
  const { job: estimate, price } = quote(form, settings);
  if (!price) return null;
  const moves = movesOf(job, form, settings);
  const savedRates = (id) =>
    Object.fromEntries(
      moves.filter(({ surfaceId }) => surfaceId === id).map(({ key, was }) => [key, was]),
    );
  const wasAdded = ({ id }) => Boolean(findItem(job, 'addedWork', id));
  const then = tryPrice({
    ...estimate,
    ...savedRates(undefined),
    surfaces: estimate.surfaces.map((surface) => ({ ...surface, ...savedRates(surface.id) })),
    extras: estimate.extras.map((extra) => ({ ...extra, added: wasAdded(extra) })),
  });
  if (!then.price) return null;
  const billed = pick(job, ['billedQuantities', 'billedTax']);
  const isAsQuoted = billed.billedQuantities.length === 0 && !billed.billedTax;
  const before = isAsQuoted
    ? then.price
    : totalsOf({ ...estimate, ...savedRates(undefined), ...billed, lines: then.price });
  return [before.total, price.total];
}

// Judged on the job as saved, so that the notice does not come and go above the field being typed in.
const movesSavedTotal = memoize((job, settings, taxExempt) => {
  const { price } = quote({ ...formEditing(job, settings), taxExempt }, settings);
  return price?.total !== job.total || !dequal(price.optionAmounts, job.lines.optionAmounts);
});

/** The lines of the notice, true of the form as it now stands, or null where there is nothing to say. */
export function rateNotice(job, form, settings) {
  if (!movesSavedTotal(job, settings, isTaxExempt(form))) return null;
  const reasons = movesOf(job, form, settings).map(
    ({ key, was, is, of = '' }) =>
      `${RATE_LABELS[key].label}${of}: ${formatRate(key, was)} is now ${formatRate(key, is)}.`,
  );
  if (job.addedWork.length > 0) reasons.push('Added work is now priced with the rest.');
  if (job.billedQuantities.length > 0 || job.billedTax)
    reasons.push('Quantities and tax go back from what was billed to what was quoted.');
  if (reasons.length === 0) return null;
  const [then, now] = thenAndNow(job, form, settings)?.map(formatMoney) ?? [];
  if (!now) return [...reasons, 'The new total will show here.'];
  return [
    ...reasons,
    then === now ? `The total is ${now} either way.` : `The total moves from ${then} to ${now}.`,
  ];
}
