// Rates learned from the figures that the owner confirmed on finished jobs.
import { Big } from 'big.js';
import { limitProblem } from '../limits.js';
import { mapValues } from '../objects.js';

export const JOBS_BEHIND_A_RATE = 5;
const WORTH_SAYING = 0.1;

/** The figure that teaches each rate, and how. */
export const LEARNED_RATES = {
  productionRate: {
    kind: 'production',
    figure: 'blastHours',
    of: (job) => Big(job.areaSqft).div(job.blastHours),
  },
  consumptionRate: {
    kind: 'consumption',
    figure: 'mediaUsedLb',
    of: (job) => Big(job.mediaUsedLb).div(job.areaSqft),
  },
};

export const toRate = (exact) => exact.round(2, Big.roundHalfUp).toNumber();

function median(rates) {
  const sorted = [...rates].sort((a, b) => a.cmp(b));
  const middle = (sorted.length - 1) / 2;
  return sorted[Math.floor(middle)].plus(sorted[Math.ceil(middle)]).div(2);
}

// Jobs of one day are ordered by their rate, so that the order in which they come makes no difference.
const latestFirst = (a, b) => (a.day === b.day ? a.rate.cmp(b.rate) : a.day < b.day ? 1 : -1);

/** Each rate's median over the five latest of these like jobs that have its figure, or null. */
export const suggestRates = (jobs) =>
  mapValues(LEARNED_RATES, ({ figure, of }) => {
    const latest = jobs
      .filter((job) => job[figure] > 0)
      .map((job) => ({ day: job.completedDate ?? '', rate: of(job) }))
      .sort(latestFirst)
      .slice(0, JOBS_BEHIND_A_RATE);
    return latest.length > 0 ? toRate(median(latest.map(({ rate }) => rate))) : null;
  });

/**
 * The suggestions that differ by more than a tenth from the rates `inUse`, as `{ key, value, jobs }`.
 * `likeJobs` holds the jobs behind each rate.
 */
export const suggestionsFor = (likeJobs, inUse) =>
  Object.entries(likeJobs)
    .map(([key, jobs]) => ({ key, jobs, value: suggestRates(jobs)[key] }))
    .filter(({ key, value }) => value > 0 && !limitProblem(key, value) && inUse[key] !== undefined)
    .filter(({ key, value }) =>
      Big(value).minus(inUse[key]).abs().gt(Big(inUse[key]).times(WORTH_SAYING)),
    );
