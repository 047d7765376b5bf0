import { Big } from 'big.js';

// By hand rather than Intl: it runs on each keystroke, and is slow to call from Hermes.
function grouped(digits) {
  const [whole, fraction] = digits.split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
}

/** 1275 → "1,275" */
export const formatNumber = (value) => grouped(Big(value).toFixed());

/** 0.2 → "$0.20". A price finer than a cent keeps its decimals. */
export function formatMoney(value) {
  const amount = Big(value).abs();
  return `${value < 0 ? '−' : ''}$${grouped(amount.round(2).eq(amount) ? amount.toFixed(2) : amount.toFixed())}`;
}

export const formatArea = (areaSqft) => `${formatNumber(areaSqft)} sq ft`;

/** Nobody loads a fraction of a pound. */
export const formatPounds = (pounds) => `${formatNumber(Big(pounds).round(0, Big.roundHalfUp))} lb`;

export const formatDeposit = ({ by, value }) =>
  by === 'percent' ? `${formatNumber(value)}%` : formatMoney(value);

export const countOf = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export const yesOrNo = (value) => (value ? 'yes' : 'no');

/** Joins the parts that are there. */
export const joinWithDots = (...parts) => parts.filter(Boolean).join(' · ');

/** 5,400,000 ms → "1 h 30 min" */
export function formatDuration(ms) {
  const minutes = Math.floor(Math.max(ms, 0) / 60_000);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const formatHours = (hours) => formatDuration(hours * 3_600_000);
