// What an estimate offers and asks: its options, how long it stands, and its deposit.
import { Big } from 'big.js';
import { billOf } from '../pricing/bill.js';
import { percentOf, toCents } from '../pricing/money.js';
import { addDays, daysBetween } from '../text/days.js';
import { countOf, formatMoney, joinWithDots } from '../text/format.js';
import { FINISHES, mediaName } from '../trade.js';
import { amountPaid } from './payments.js';

// Another way to blast a surface often keeps its name, so its finish and media tell them apart.
const optionLabel = ({ name, surface }) =>
  surface
    ? joinWithDots(
        name,
        FINISHES[surface.finish]?.grade,
        surface.insteadOf && mediaName(surface.mediaTypeId, surface.mediaName),
      )
    : name;

export const optionInWords = (amount) =>
  `${amount < 0 ? 'Deduct' : 'Add'} ${formatMoney(Math.abs(amount))}`;

/** The bill's options, each with a `label` and its `terms`, such as "Add $621.00". */
export const offeredOptions = (job) =>
  billOf(job).options.map((option) => ({
    ...option,
    label: optionLabel(option),
    terms: optionInWords(option.amount),
  }));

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
