// What an estimate offers and asks: its options, how long it stands, and its deposit.
import { Big } from 'big.js';
import { percentOf, toCents } from '../pricing/money.js';
import { addDays, daysBetween } from '../text/days.js';
import { countOf, formatMoney } from '../text/format.js';
import { amountPaid } from './payments.js';

export const optionInWords = (amount) =>
  `${amount < 0 ? 'Deduct' : 'Add'} ${formatMoney(Math.abs(amount))}`;

/** The last day on which it is valid, or null. */
export const validUntil = ({ sentDate, validDays }) =>
  sentDate && validDays ? addDays(sentDate, validDays) : null;

/** This only informs: an expired estimate can still be accepted. */
export const isExpired = (job, today) =>
  job.estimateStatus === 'sent' && today > (validUntil(job) ?? today);

/** "Sent 12 days ago" */
export function sentInWords({ sentDate }, today) {
  if (!sentDate) return 'Sent';
  const days = daysBetween(sentDate, today);
  if (days <= 0) return 'Sent today';
  return days === 1 ? 'Sent yesterday' : `Sent ${countOf(days, 'day')} ago`;
}

/** In dollars, and never more than the total. Null if none is asked. */
export function depositOf({ deposit, total }) {
  if (!deposit) return null;
  const { by, value } = deposit;
  const asked = by === 'percent' ? toCents(percentOf(Big(total), value)).toNumber() : value;
  return Math.min(asked, total) || null;
}

/** What has yet to come of the deposit. Once there is an invoice, the whole is due instead. */
export const depositLeft = ({ job, invoice, payments }) =>
  invoice
    ? 0
    : Math.max(
        0,
        Big(depositOf(job) ?? 0)
          .minus(amountPaid(payments))
          .toNumber(),
      );
