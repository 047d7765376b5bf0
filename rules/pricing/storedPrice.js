// How a job stores its price: the estimate that was priced, and the lines that it came to.
import { pick } from '../objects.js';
import { NOTHING_ON_TOP, workloadOf } from './bill.js';
import { flatCopyOf, SPEC_FIGURES } from './flatJob.js';
import { JOB_RATES, priceJob } from './priceJob.js';
import { SPEC_SURFACE } from './surface.js';

const ESTIMATE_FIELDS = [
  'jobType',
  'presetId',
  'surfaces',
  'extras',
  'notIncluded',
  ...JOB_RATES,
  'adjustedRates',
  'setPrice',
  'taxExempt',
  'pricesEachSurface',
];

/** These are worked out from the lines and what is on top of them, whenever a job is read. */
export const TOTAL_FIELDS = ['taxAmt', 'total'];

/** Only an edit writes these, and then all together, or the lines could part from their rates. */
export const PRICE_FIELDS = [
  ...ESTIMATE_FIELDS,
  'lines',
  ...SPEC_SURFACE,
  ...SPEC_FIGURES.filter((key) => !TOTAL_FIELDS.includes(key)),
];

export const totalArea = (job) => workloadOf(job).areaSqft;

/** A saved job as storedPrice takes it. Added work becomes an ordinary extra, since all is on offer again. */
export const estimateOf = (job) => ({
  ...pick(job, ESTIMATE_FIELDS),
  extras: [...job.extras, ...job.addedWork],
});

/** Prices an estimate, and gives the fields to store on its job. */
export const storedPrice = (estimate, lines = priceJob(estimate)) => ({
  ...pick(estimate, ESTIMATE_FIELDS),
  lines,
  ...flatCopyOf(estimate),
  ...pick(lines, SPEC_FIGURES),
  ...NOTHING_ON_TOP,
});
