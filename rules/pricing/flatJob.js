// The spec's job has one surface, whose fields stand among the job's own.
import { Big } from 'big.js';
import { mapValues, pick } from '../objects.js';
import { roundOnLargest } from './money.js';
import { daysOf, priceBeforeTax } from './priceJob.js';
import { SPEC_SURFACE, SURFACE_RATES } from './surface.js';

/** The figures that the spec puts on every job. */
export const SPEC_FIGURES = ['mediaLb', 'laborHours', 'subtotal', 'markupAmt', 'taxAmt', 'total'];

const isPlain = ({
  surfaces,
  extras,
  notIncluded,
  setupHours,
  minimumCharge,
  setPrice,
  chargesEachDay,
}) =>
  !chargesEachDay &&
  surfaces.length === 1 &&
  extras.length + notIncluded.length + setupHours + minimumCharge === 0 &&
  setPrice === null;

/** A copy of the spec's surface fields, for its callers. They are null unless they give the whole price. */
export const flatCopyOf = (estimate) =>
  mapValues(pick(isPlain(estimate) ? estimate.surfaces[0] : {}, SPEC_SURFACE), (is) => is ?? null);

/** A flat job in the one shape that the rules read. Its lines come from its own figures, which stand. */
export function fromFlatJob(job) {
  const [mediaCost, laborCost] = roundOnLargest(
    [Big(job.mediaLb).times(job.pricePerLb), Big(job.laborHours).times(job.laborRate)],
    Big(job.subtotal).minus(job.travelFee),
  ).map((cost) => cost.toNumber());
  const adjustedOnSurface = (wanted) =>
    job.adjustedRates.filter((rate) => SURFACE_RATES.includes(rate) === wanted);
  return {
    ...job,
    surfaces: [{ id: 'first', ...pick(job, SPEC_SURFACE), adjustedRates: adjustedOnSurface(true) }],
    adjustedRates: adjustedOnSurface(false),
    lines: {
      ...pick(job, [...SPEC_FIGURES, 'travelFee']),
      mediaCost,
      laborCost,
      blasting: priceBeforeTax(job),
      topUp: 0,
      days: daysOf(job.laborHours, job).days,
      extraAmounts: [],
      optionAmounts: {},
      surfaces: [{ mediaLb: job.mediaLb, hours: job.laborHours, mediaCost }],
    },
  };
}
