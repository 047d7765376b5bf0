// How a job stores its price. A plain estimate keeps its one surface under the spec's field names.
// Any other keeps a list of surfaces and leaves those fields empty, so that an app which knows only
// the spec's fields cannot take a part of the job for the whole, and reprice it.
import { Big } from 'big.js';
import { mapValues, pick } from '../objects.js';
import { roundOnLargest, sum } from './money.js';
import { JOB_RATES, priceBeforeTax, priceJob, SURFACE_RATES } from './priceJob.js';

const SURFACE_FIELDS = [
  'areaSqft',
  'shapes',
  'mediaTypeId',
  'mediaName',
  'condition',
  'complexity',
  ...SURFACE_RATES,
];

/** The figures that the spec puts on every job. */
const SPEC_FIGURES = ['mediaLb', 'laborHours', 'subtotal', 'markupAmt', 'taxAmt', 'total'];

const TERMS = ['jobType', ...JOB_RATES, 'setPrice', 'taxExempt', 'notIncluded', 'extras'];

/** These are saved, and merged, all together or not at all, or a total could part from its rates. */
export const PRICE_FIELDS = [
  ...TERMS,
  ...SURFACE_FIELDS,
  'surfaceName',
  'surfaces',
  'adjustedRates',
  ...SPEC_FIGURES,
  'lines',
];

const isSurfaceRate = (rate) => SURFACE_RATES.includes(rate);

/** The surfaces of a job, or of the work on a document, however they are stored. */
export const surfacesOf = (job) =>
  job.surfaces ?? [
    {
      id: 'first',
      name: job.surfaceName ?? null,
      ...pick(job, SURFACE_FIELDS),
      adjustedRates: job.adjustedRates?.filter(isSurfaceRate) ?? [],
    },
  ];

export const totalArea = (job) => sum(surfacesOf(job).map(({ areaSqft }) => areaSqft)).toNumber();

/** A saved job as storedPrice takes it. */
export const estimateOf = (job) => ({
  ...pick(job, TERMS),
  surfaces: surfacesOf(job),
  adjustedRates: job.adjustedRates.filter((rate) => !isSurfaceRate(rate)),
});

const isPlain = ({ surfaces, extras, notIncluded, setupHours, minimumCharge, setPrice }) =>
  surfaces.length === 1 &&
  extras.length + notIncluded.length + setupHours + minimumCharge === 0 &&
  setPrice === null;

/** Prices an estimate, and gives all of the PRICE_FIELDS to store on its job. */
export function storedPrice(estimate, lines = priceJob(estimate)) {
  const { surfaces, adjustedRates } = estimate;
  const priced = { ...pick(estimate, TERMS), ...pick(lines, SPEC_FIGURES), lines };
  if (!isPlain(estimate)) {
    const empty = mapValues(pick({}, SURFACE_FIELDS), () => null);
    return { ...priced, ...empty, shapes: [], surfaceName: null, surfaces, adjustedRates };
  }
  const [surface] = surfaces;
  return {
    ...priced,
    ...mapValues(pick(surface, SURFACE_FIELDS), (value) => value ?? null),
    surfaceName: surface.name,
    surfaces: null,
    adjustedRates: [...surface.adjustedRates, ...adjustedRates],
  };
}

/** False where a writer that knows only the spec's fields left no lines, or repriced past them. */
export const hasOwnLines = (job) =>
  Boolean(job.lines) && SPEC_FIGURES.every((key) => job.lines[key] === job[key]);

/** The lines that a job was saved with, in the shape that priceJob gives. Nothing is priced again. */
export function linesOf(job) {
  if (hasOwnLines(job)) return job.lines;
  const [mediaCost, laborCost] = roundOnLargest(
    [Big(job.mediaLb).times(job.pricePerLb), Big(job.laborHours).times(job.laborRate)],
    Big(job.subtotal).minus(job.travelFee),
  ).map((cost) => cost.toNumber());
  return {
    ...pick(job, [...SPEC_FIGURES, 'travelFee']),
    mediaCost,
    laborCost,
    blasting: priceBeforeTax(job),
    topUp: 0,
    extraAmounts: [],
    surfaces: [{ mediaLb: job.mediaLb, hours: job.laborHours, mediaCost }],
  };
}
