// The price of a job, as rules/pricing/storedPrice.js writes it.
import * as v from 'valibot';
import { MAX_ADDED_WORK, MAX_EXTRAS, MAX_SURFACES } from '../limits.js';
import { totalsOf } from '../pricing/bill.js';
import { extraSchema } from '../pricing/extra.js';
import { schemasOf } from '../pricing/fieldTable.js';
import { fromFlatJob } from '../pricing/flatJob.js';
import { SPEC_SURFACE, SURFACE_FIELDS, surfaceSchema } from '../pricing/surface.js';
import {
  amount,
  exactly,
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
import { JOB_TYPES, LEAD_ITEMS } from '../trade.js';

const TERMS = {
  jobType: oneOf(JOB_TYPES),
  laborRate: limited('laborRate'),
  travelFee: limited('travelFee'),
  markupPct: limited('markupPct'),
  taxPct: limited('taxPct'),
  setupHours: orElse(limited('setupHours'), 0),
  minimumCharge: orElse(limited('minimumCharge'), 0),
  adjustedRates: listOf(id, 20),
  setPrice: orNull(limited('setPrice')),
  taxExempt: flag(false),
  notIncluded: listOf(exactly(LEAD_ITEMS), Object.keys(LEAD_ITEMS).length),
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
  surfaces: v.array(v.looseObject({ mediaLb: amount, hours: amount, mediaCost: amount })),
});

const PRICE = {
  ...TERMS,
  ...FIGURES,
  surfaces: upTo(MAX_SURFACES, surfaceSchema),
  extras: listOf(extraSchema, MAX_EXTRAS),
  lines,
  addedWork: listOf(extraSchema, MAX_ADDED_WORK),
};

const flatJob = v.looseObject({ ...TERMS, ...schemasOf(SURFACE_FIELDS, SPEC_SURFACE), ...FIGURES });

const hasLineForEach = (job) =>
  job.lines.surfaces.length === job.surfaces.length &&
  job.lines.extraAmounts.length === job.extras.length;

/** A job with a price and these other fields. The spec's flat job is read into the same shape. */
export function pricedJob(fields) {
  const job = v.pipe(
    v.looseObject({ ...PRICE, ...fields }),
    v.forward(v.check(hasLineForEach, 'must hold one for each surface and extra'), ['lines']),
    v.transform((read) => ({ ...read, ...totalsOf(read) })),
  );
  const fromFlat = v.pipe(flatJob, v.transform(fromFlatJob), job);
  return v.lazy((payload) => (payload?.surfaces ? job : fromFlat));
}
