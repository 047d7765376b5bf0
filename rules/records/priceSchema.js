// The price of a job, as rules/pricing/storedPrice.js writes it.
import * as v from 'valibot';
import { MAX_ADDED_WORK, MAX_EXTRAS, MAX_SURFACES } from '../limits.js';
import { totalsOf } from '../pricing/bill.js';
import { extraSchema, leadItems } from '../pricing/extra.js';
import { schemasOf } from '../pricing/fieldTable.js';
import { fromFlatJob } from '../pricing/flatJob.js';
import { STARTING_HOURS_PER_DAY } from '../pricing/priceJob.js';
import { SPEC_SURFACE, SURFACE_FIELDS, surfaceSchema } from '../pricing/surface.js';
import {
  amount,
  flag,
  id,
  limited,
  listOf,
  oneOf,
  orElse,
  orNull,
  signedAmount,
  upTo,
} from '../schemas.js';
import { JOB_TYPES } from '../trade.js';

/** The business holds these, and each job a copy. */
export const JOB_RATE_SCHEMAS = {
  laborRate: limited('laborRate'),
  travelFee: limited('travelFee'),
  markupPct: limited('markupPct'),
  taxPct: limited('taxPct'),
  setupHours: orElse(limited('setupHours'), 0),
  minimumCharge: orElse(limited('minimumCharge'), 0),
  hoursPerDay: orElse(limited('hoursPerDay'), STARTING_HOURS_PER_DAY),
  chargesEachDay: flag(false),
};

const TERMS = {
  jobType: oneOf(JOB_TYPES),
  ...JOB_RATE_SCHEMAS,
  adjustedRates: listOf(id, 20),
  setPrice: orNull(limited('setPrice')),
  taxExempt: flag(false),
  notIncluded: leadItems,
};

const FIGURES = {
  mediaLb: amount,
  laborHours: amount,
  subtotal: amount,
  markupAmt: signedAmount,
  taxAmt: amount,
  total: amount,
};

const lines = v.looseObject({
  ...FIGURES,
  mediaCost: amount,
  laborCost: amount,
  travelFee: amount,
  blasting: amount,
  topUp: amount,
  extraAmounts: v.array(signedAmount),
  optionAmounts: orElse(v.record(id, signedAmount), () => ({})),
  surfaces: v.array(v.looseObject({ mediaLb: amount, hours: amount, mediaCost: amount })),
});

const PRICE = {
  ...TERMS,
  ...FIGURES,
  presetId: orNull(id),
  pricesEachSurface: flag(false),
  surfaces: upTo(MAX_SURFACES, surfaceSchema),
  extras: listOf(extraSchema, MAX_EXTRAS),
  lines,
  addedWork: listOf(extraSchema, MAX_ADDED_WORK),
  takenIds: listOf(id, MAX_SURFACES + MAX_EXTRAS),
  billedQuantities: listOf(
    v.looseObject({ id, quantity: limited('extraQuantity') }),
    MAX_EXTRAS + MAX_ADDED_WORK,
  ),
  billedTax: orNull(v.looseObject({ taxPct: limited('taxPct'), taxExempt: flag(false) })),
};

const flatJob = v.looseObject({ ...TERMS, ...schemasOf(SURFACE_FIELDS, SPEC_SURFACE), ...FIGURES });

const hasLineForEach = (job) =>
  job.lines.surfaces.length === job.surfaces.length &&
  job.lines.extraAmounts.length === job.extras.length &&
  job.surfaces.every((surface) => !surface.optional || surface.id in job.lines.optionAmounts);

/** A job with a price and these other fields. The spec's flat job is read into the same shape. */
export function pricedJob(fields) {
  const job = v.pipe(
    v.looseObject({ ...PRICE, ...fields }),
    v.forward(v.check(hasLineForEach, 'must hold one for each surface and extra'), ['lines']),
    v.transform((read) => ({
      ...read,
      presetId: read.presetId ?? read.jobType,
      ...totalsOf(read),
    })),
  );
  const fromFlat = v.pipe(flatJob, v.transform(fromFlatJob), job);
  return v.lazy((payload) => (payload?.surfaces ? job : fromFlat));
}
