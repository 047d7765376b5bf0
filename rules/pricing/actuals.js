// How a finished job went, beside how it was estimated. Nothing here changes a price.
import { Big } from 'big.js';
import { formatMoney, formatNumber, formatPounds } from '../text/format.js';
import { billOf, workloadOf } from './bill.js';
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
  const { setupHours } = workloadOf(job);
  const hours = Big(covered).div(HOUR_MS).minus(setupHours).round(2, Big.roundHalfUp);
  return hours.gt(0) ? hours.toNumber() : null;
}

export function estimatedFigures(job) {
  const { blastHours, mediaLb } = workloadOf(job);
  return { blastHours, mediaUsedLb: mediaLb };
}

/** The one surface that was blasted, or null. Figures for several cannot be told apart, and teach no rate. */
export function teachingSurface(job) {
  const { surfaces } = workloadOf(job);
  return surfaces.length === 1 ? surfaces[0] : null;
}

// Extras are other work, with hours and costs of their own, unless they are all that the job is.
function earnedLine(job) {
  const { surfaces, mediaLb, mediaCost, setupHours } = workloadOf(job);
  const bill = billOf(job);
  const hasSurface = surfaces.length > 0;
  const otherWork = hasSurface ? amountOf(bill.extras.filter(({ amount }) => amount > 0)) : 0;
  const charged = Big(priceBeforeTax(bill)).minus(otherWork);
  const media =
    job.mediaUsedLb && mediaLb > 0
      ? toCents(Big(mediaCost).times(job.mediaUsedLb).div(mediaLb))
      : Big(mediaCost);
  const hours = Big(job.blastHours).plus(setupHours);
  return {
    label: 'Earned an hour',
    amount: formatMoney(toCents(charged.minus(media).div(hours))),
    working: [
      `${formatMoney(charged)} ${hasSurface ? 'for blasting' : 'before tax'}`,
      ...(media.gt(0) ? [`less ${formatMoney(media)} of media`] : []),
      `over ${formatNumber(hours)} h${setupHours > 0 ? ' with setup' : ''}`,
    ].join(', '),
  };
}

/** A line for each figure that the job has, with the estimate's beside it. */
export function actualLines(job) {
  const estimated = estimatedFigures(job);
  const compared = (label, figure, write) =>
    job[figure] && {
      label,
      amount: write(job[figure]),
      working: estimated[figure] > 0 && `Estimated ${write(estimated[figure])}`,
    };
  return [
    compared('Blasting hours', 'blastHours', (hours) => `${formatNumber(hours)} h`),
    compared('Media used', 'mediaUsedLb', formatPounds),
    job.blastHours && earnedLine(job),
  ].filter(Boolean);
}
