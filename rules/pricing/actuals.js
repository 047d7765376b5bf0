// How a finished job went, beside how it was estimated. Nothing here changes a price.
import { Big } from 'big.js';
import { formatMoney, formatNumber } from '../text/format.js';
import { billOf } from './bill.js';
import { toCents } from './money.js';
import { priceBeforeTax } from './priceJob.js';
import { amountOf } from './totals.js';

const HOUR_MS = 3_600_000;

/** The clock time that these timers cover, less setup, or null. Two workers at once count once. */
export function timedBlastHours(job, timeEntries, now) {
  const spans = timeEntries
    .map(({ start, end }) => [Date.parse(start), end ? Date.parse(end) : now])
    .sort(([a], [b]) => a - b);
  let covered = 0;
  let upTo = -Infinity;
  for (const [start, end] of spans) {
    covered += Math.max(0, end - Math.max(start, upTo));
    upTo = Math.max(upTo, end);
  }
  const hours = Big(covered).div(HOUR_MS).minus(job.setupHours).round(2, Big.roundHalfUp);
  return hours.gt(0) ? hours.toNumber() : null;
}

export const estimatedFigures = (job) => ({
  blastHours: Big(job.laborHours).minus(job.setupHours).toNumber(),
  mediaUsedLb: job.mediaLb,
});

// Extras are other work, with hours and costs of their own, unless they are all that the job is.
function earnedLine(job) {
  const price = job.lines;
  const bill = billOf(job);
  const hasSurface = price.surfaces.length > 0;
  const otherWork = hasSurface ? amountOf(bill.extras.filter(({ amount }) => amount > 0)) : 0;
  const charged = Big(priceBeforeTax(bill)).minus(otherWork);
  const media =
    job.mediaUsedLb && job.mediaLb > 0
      ? toCents(Big(price.mediaCost).times(job.mediaUsedLb).div(job.mediaLb))
      : Big(price.mediaCost);
  const hours = Big(job.blastHours).plus(job.setupHours);
  return {
    label: 'Earned an hour',
    amount: formatMoney(toCents(charged.minus(media).div(hours))),
    working: [
      `${formatMoney(charged)} ${hasSurface ? 'for blasting' : 'before tax'}`,
      ...(media.gt(0) ? [`less ${formatMoney(media)} of media`] : []),
      `over ${formatNumber(hours)} h${job.setupHours > 0 ? ' with setup' : ''}`,
    ].join(', '),
  };
}

/** A line for each figure that the job has, with the estimate's beside it. */
export function actualLines(job) {
  const estimated = estimatedFigures(job);
  const compared = (label, figure, unit) =>
    job[figure] && {
      label,
      amount: `${formatNumber(job[figure])} ${unit}`,
      working: estimated[figure] > 0 && `Estimated ${formatNumber(estimated[figure])} ${unit}`,
    };
  return [
    compared('Blasting hours', 'blastHours', 'h'),
    compared('Media used', 'mediaUsedLb', 'lb'),
    job.blastHours && earnedLine(job),
  ].filter(Boolean);
}
