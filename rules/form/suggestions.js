// The owner's own rates, as the form offers them for a surface.
import { mapValues } from '../objects.js';
import { flowOf, nameOfNozzle, nozzleProduction } from '../pricing/nozzle.js';
import { formatRate } from '../pricing/rateLabels.js';
import { LEARNED_RATES, suggestionsFor, toRate } from '../pricing/suggestRates.js';
import { formatDay } from '../text/days.js';
import { formatArea, formatNumber, joinWithDots } from '../text/format.js';
import { adjustRate, rateInUse } from './surfaceForm.js';

export const suggestionsOn = (surface, likeJobs, settings) =>
  suggestionsFor(
    likeJobs,
    mapValues(likeJobs, (_, key) => rateInUse(surface, key, settings).value),
  );

/** The production that the owner's nozzle can feed, as a list of one. Finished like jobs know better. */
export function nozzleSuggestionOn(surface, likeJobs, settings) {
  const rates = mapValues(LEARNED_RATES, (_, key) => rateInUse(surface, key, settings).value);
  const value = nozzleProduction(settings.business, { ...surface, ...rates });
  return value && likeJobs.productionRate.length === 0 ? [{ key: 'productionRate', value }] : [];
}

/** "Your No. 4 passes 494 lb/h, so this takes 14.25 h". There are no `hours` until the estimate has a price. */
export function describeNozzle(business, productionRate, hours) {
  const passes = `Your ${nameOfNozzle(business.nozzle)} passes ${formatNumber(flowOf(business))} lb/h`;
  const rate = formatRate('productionRate', productionRate);
  return hours
    ? [`${passes}, so this takes ${formatNumber(hours)} h`, `That is ${rate}.`]
    : [`${passes}, which is ${rate} of this`];
}

export const takeSuggestions = (surface, suggestions) =>
  suggestions.reduce((taken, { key, value }) => adjustRate(taken, key, String(value)), surface);

/** "Your last 3 like this: 68 sq ft/h, 2.04 lb/sq ft" */
export function describeSuggestions(suggestions) {
  const last = ({ jobs }) => `last ${jobs.length === 1 ? 'one' : jobs.length}`;
  const [first] = suggestions;
  const rates = suggestions.map((each) => {
    const rate = formatRate(each.key, each.value);
    return last(each) === last(first) ? rate : `${rate} (${last(each)})`;
  });
  return `Your ${last(first)} like this: ${rates.join(', ')}`;
}

export function describeLikeJob(key, job) {
  const { figure, of } = LEARNED_RATES[key];
  return {
    label: job.customer ?? 'Job',
    amount: formatRate(key, toRate(of(job))),
    working: joinWithDots(
      job.completedDate && formatDay(job.completedDate),
      formatArea(job.areaSqft),
      `${formatNumber(job[figure])} ${figure === 'blastHours' ? 'h' : 'lb'}`,
    ),
  };
}
