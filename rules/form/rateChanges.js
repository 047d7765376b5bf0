// Rates typed for one estimate alone. The form and each of its surfaces hold theirs in `adjusted`.
import { Big } from 'big.js';
import { LIMITS } from '../limits.js';
import { omit } from '../objects.js';
import { usualRate } from '../pricing/settings.js';
import { readLimited } from '../text/numbers.js';

const MARKUP_STEP = 5;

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
  const isChosen = Boolean(surface.mediaTypeId && surface.condition && surface.complexity);
  return isChosen && value > 0 && value !== usualRate(settings, key, surface).value;
}

export const waivesMedia = (surface) => surface.adjusted.pricePerLb === '0';

export const waiveMedia = (surface, waived) =>
  waived ? adjustRate(surface, 'pricePerLb', '0') : resetRate(surface, 'pricePerLb');

export function stepMarkup(form, usualPct, direction) {
  const { min, max } = LIMITS.markupPct;
  const from = readLimited('markupPct', form.adjusted.markupPct ?? '').value ?? usualPct;
  const stepped = Big(from).plus(direction * MARKUP_STEP);
  const next = Math.min(max, Math.max(min, stepped.toNumber()));
  return next === usualPct
    ? resetRate(form, 'markupPct')
    : adjustRate(form, 'markupPct', String(next));
}
