// The lines of the customer's document, in words. Their amounts add up to its total.
import { Big } from 'big.js';
import { sum } from '../pricing/money.js';
import { priceBeforeTax } from '../pricing/priceJob.js';
import { formatRate } from '../pricing/rateLabels.js';
import { formatDay } from '../text/days.js';
import { formatArea, formatMoney, formatNumber, joinWithDots } from '../text/format.js';
import { LEAD_ITEMS, mediaName, PAYMENT_METHODS } from '../trade.js';

const leadName = (item) => `Lead ${LEAD_ITEMS[item].toLowerCase()}`;

const surfaceInWords = (surface) =>
  joinWithDots(
    surface.name,
    formatArea(surface.areaSqft),
    mediaName(surface.mediaTypeId, surface.mediaName),
  );

function extraLine(extra, { taxPct }) {
  const { description, quantity, unit, unitPrice, leadItem } = extra;
  const count = [formatNumber(quantity), unit].filter(Boolean).join(' ');
  const detail = joinWithDots(
    `${count} × ${formatMoney(unitPrice)}`,
    leadItem && leadName(leadItem),
    extra.added && 'Added work',
    !extra.taxable && taxPct > 0 && 'Not taxed',
  );
  return { label: description, amount: formatMoney(extra.amount), details: [detail] };
}

/** What is charged for, each as `{ label, amount, details }`. The blasting is what the rest leave. */
export function chargesOf({ work, total }) {
  const { surfaces, extras, notIncluded, topUp, taxAmt } = work;
  const blasting = Big(total)
    .minus(sum([taxAmt, topUp, ...extras.map(({ amount }) => amount)]))
    .toNumber();
  return [
    (surfaces.length > 0 || blasting !== 0) && {
      label: surfaces.length > 0 ? 'Abrasive blasting' : 'Setup and travel',
      amount: formatMoney(blasting),
      details: surfaces.map(surfaceInWords),
    },
    ...extras.map((extra) => extraLine(extra, work)),
    topUp > 0 && {
      label: 'Minimum charge',
      amount: formatMoney(topUp),
      details: ['Brings the job up to our minimum'],
    },
    ...notIncluded.map((item) => ({ label: leadName(item), amount: 'Not included', details: [] })),
  ].filter(Boolean);
}

const line = (label, amount) => ({ label, amount: formatMoney(amount) });

export const subtotalOf = ({ work, total }) =>
  line('Subtotal', priceBeforeTax({ total, taxAmt: work.taxAmt }));

/** The owner can still type a rate for an exempt customer, and tax that is charged is always named. */
export const taxOf = ({ work: { taxExempt, taxPct, taxAmt } }) =>
  line(taxExempt && taxPct === 0 ? 'Tax exempt' : `Tax ${formatRate('taxPct', taxPct)}`, taxAmt);

export const totalOf = ({ total }) => line('Total', total);

export const paymentsOf = ({ received = [] }) =>
  received.map(({ amount, method, paidDate }) =>
    line(joinWithDots('Paid', paidDate && formatDay(paidDate), PAYMENT_METHODS[method]), -amount),
  );

/** The figure that the customer looks for: the total, or what payments have left of it. */
export function bottomLineOf(document) {
  const { received = [], balance } = document;
  if (received.length === 0) return totalOf(document);
  return line(balance < 0 ? 'Overpaid' : 'Balance due', Math.abs(balance));
}
