// The price part of a job, as rules/pricing/storedPrice.js writes it, and the work on an invoice.
import * as v from 'valibot';
import { MAX_EXTRAS, MAX_SHAPES, MAX_SURFACES } from '../limits.js';
import { mapValues } from '../objects.js';
import { SHAPES } from '../pricing/measure.js';
import { JOB_RATES, SURFACE_RATES } from '../pricing/priceJob.js';
import { hasOwnLines } from '../pricing/storedPrice.js';
import { COMPLEXITIES, CONDITIONS, JOB_TYPES, LEAD_ITEMS } from '../trade.js';
import {
  amount,
  between,
  exactly,
  flag,
  id,
  limited,
  listOf,
  name,
  oneOf,
  optionalText,
  orElse,
  orNull,
  text,
  upTo,
} from '../schemas.js';

const signedAmount = between(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

// Sizes stay as typed, so that a half-measured shape is kept too.
const shape = v.looseObject({
  kind: exactly(SHAPES),
  sizes: v.record(v.string(), text('number')),
  ends: v.picklist([0, 1, 2]),
  takeAway: v.boolean(),
});

const PRINTED_SURFACE = { areaSqft: limited('areaSqft'), mediaTypeId: id };

const PRICED_SURFACE = {
  ...PRINTED_SURFACE,
  condition: oneOf(CONDITIONS),
  complexity: oneOf(COMPLEXITIES),
  ...Object.fromEntries(SURFACE_RATES.map((rate) => [rate, limited(rate)])),
};

const SURFACE_WORKING = {
  shapes: listOf(shape, MAX_SHAPES),
  adjustedRates: listOf(id, SURFACE_RATES.length + JOB_RATES.length),
};

const EXTRA = {
  description: name,
  quantity: limited('extraQuantity'),
  unit: optionalText('unit'),
  unitPrice: limited('unitPrice'),
  taxable: flag(true),
  added: flag(false),
  leadItem: orNull(exactly(LEAD_ITEMS)),
};

/** One surface at the top level, or a list of them. */
const surfaceEntries = (needed, more) => ({
  ...mapValues(needed, orNull),
  surfaceName: optionalText('name'),
  mediaName: optionalText('name'),
  surfaces: orNull(
    upTo(
      MAX_SURFACES,
      v.looseObject({
        ...needed,
        ...more,
        name: optionalText('name'),
        mediaName: optionalText('name'),
      }),
    ),
  ),
});

const SHARED = {
  jobType: oneOf(JOB_TYPES),
  taxPct: limited('taxPct'),
  taxAmt: amount,
  taxExempt: flag(false),
  notIncluded: listOf(exactly(LEAD_ITEMS), Object.keys(LEAD_ITEMS).length),
};

const lines = v.looseObject({
  mediaCost: amount,
  laborCost: amount,
  travelFee: amount,
  blasting: amount,
  topUp: amount,
  extraAmounts: v.array(signedAmount),
  surfaces: v.array(v.looseObject({ mediaLb: amount, hours: amount, mediaCost: amount })),
});

export const PRICE_ENTRIES = {
  ...SHARED,
  ...surfaceEntries(PRICED_SURFACE, { id, ...SURFACE_WORKING }),
  ...SURFACE_WORKING,
  extras: listOf(v.looseObject({ id, ...EXTRA }), MAX_EXTRAS),
  laborRate: limited('laborRate'),
  travelFee: limited('travelFee'),
  markupPct: limited('markupPct'),
  setupHours: orElse(limited('setupHours'), 0),
  minimumCharge: orElse(limited('minimumCharge'), 0),
  setPrice: orNull(limited('setPrice')),
  mediaLb: amount,
  laborHours: amount,
  subtotal: amount,
  markupAmt: signedAmount,
  total: amount,
  lines: orNull(lines),
};

function missingSurface(needed, record) {
  const missing = !record.surfaces && Object.keys(needed).find((key) => record[key] === null);
  return missing ? `${missing}: is missing` : null;
}

/** Why a job's price does not hold together, or null. */
export function priceProblem(job) {
  if (!job.surfaces && job.extras.length === 0) return missingSurface(PRICED_SURFACE, job);
  const isWhole =
    hasOwnLines(job) &&
    job.lines.surfaces.length === job.surfaces?.length &&
    job.lines.extraAmounts.length === job.extras.length;
  return isWhole ? null : "total: does not come from this job's lines. Update the app.";
}

/** What rules/document/content.js freezes of a job. */
export const work = v.pipe(
  v.looseObject({
    ...SHARED,
    ...surfaceEntries(PRINTED_SURFACE),
    siteAddress: optionalText('address'),
    description: optionalText('paragraph'),
    extras: listOf(v.looseObject({ ...EXTRA, amount: signedAmount }), MAX_EXTRAS),
    topUp: orElse(amount, 0),
  }),
  v.check((frozen) => !missingSurface(PRINTED_SURFACE, frozen), 'has no surface'),
);
