// The lines of the customer's document, in words. Their amounts add up to its total.
import { Big } from 'big.js';
import { amountPaid } from '../job/payments.js';
import { sum } from '../pricing/money.js';
import { priceBeforeTax } from '../pricing/priceJob.js';
import { formatRate } from '../pricing/rateLabels.js';
import { surfaceTitle } from '../pricing/surface.js';
import { formatDay } from '../text/days.js';
import { formatArea, formatMoney, formatNumber, joinWithDots } from '../text/format.js';
import { FINISHES, JOB_TYPES, LEAD_ITEMS, mediaName, PAYMENT_METHODS } from '../trade.js';
import { isolated } from './name.js';

/** A document that was frozen in the first wording is with a customer, and must go on reading the same. */
export const hasFirstWording = ({ wording }) => wording === 1;

const line = (label, amount, ...details) => ({
  label,
  amount: formatMoney(amount),
  details: details.filter(Boolean),
});

const leadName = (item) => `Lead ${LEAD_ITEMS[item].toLowerCase()}`;

const areaOf = ({ areaSqft }, document) =>
  formatArea(areaSqft < 100 || hasFirstWording(document) ? areaSqft : Math.round(areaSqft));

const finishOf = ({ finish }) => FINISHES[finish]?.name;

const mediaOf = (surface) => isolated(mediaName(surface.mediaTypeId, surface.mediaName));

/** Where another way was taken, that has a line of its own, and the way that was quoted is not named. */
const surfaceInWords = (surface, document) =>
  surface.isReplaced
    ? joinWithDots(areaOf(surface, document), 'Base price, before the option below')
    : joinWithDots(areaOf(surface, document), mediaOf(surface), finishOf(surface));

const optionalSurfaceLine = (surface, amount, document, note) =>
  line(
    joinWithDots(isolated(surface.name) ?? 'Abrasive blasting', finishOf(surface)),
    amount,
    joinWithDots(areaOf(surface, document), mediaOf(surface), note),
  );

function extraLine(extra, amount, document) {
  const { description, quantity, unit, unitPrice } = extra;
  const count = [formatNumber(quantity), isolated(unit)].filter(Boolean).join(' ');
  const detail = joinWithDots(
    (quantity !== 1 || hasFirstWording(document)) && `${count} × ${formatMoney(unitPrice)}`,
    ...extra.leadItems.map(leadName),
    extra.added && 'Added work',
    !extra.taxable && document.work.taxPct > 0 && 'Not taxed',
  );
  return line(isolated(description), amount, detail);
}

/** The blasting is what the other lines leave of the total. */
function blastingLines(document, others, topUp) {
  const { surfaces, taxAmt } = document.work;
  const amount = Big(document.total)
    .minus(sum([taxAmt, ...others]))
    .toNumber();
  const minimum = topUp > 0 && 'Our minimum charge applies';
  if (surfaces.length === 0) {
    if (amount === 0) return [];
    if (amount === topUp) return [line('Minimum charge', amount)];
    return [line('Setup and travel', amount, minimum)];
  }
  if (surfaces[0].amount === null) {
    const listed = (surface) =>
      joinWithDots(isolated(surface.name), surfaceInWords(surface, document));
    return [line('Abrasive blasting', amount, ...surfaces.map(listed), minimum)];
  }
  return surfaces.map((surface, index) =>
    line(
      `Abrasive blasting: ${isolated(surfaceTitle(surface, index))}`,
      surface.amount,
      surfaceInWords(surface, document),
      index === surfaces.length - 1 && minimum,
    ),
  );
}

/** What is charged for, each as `{ label, amount, details }`. */
export function chargesOf(document) {
  const { takenSurfaces, extras, notIncluded, topUp } = document.work;
  const topUpApart = hasFirstWording(document) ? topUp : 0;
  const others = [topUpApart, ...[...takenSurfaces, ...extras].map(({ amount }) => amount)];
  const taken = (surface) =>
    surface.isReplacement ? 'Option taken, as the difference in price' : 'Option taken';
  return [
    ...blastingLines(document, others, topUp - topUpApart),
    ...takenSurfaces.map((each) => optionalSurfaceLine(each, each.amount, document, taken(each))),
    ...extras.map((extra) => extraLine(extra, extra.amount, document)),
    topUpApart > 0 && line('Minimum charge', topUp, 'Brings the job up to our minimum'),
    ...notIncluded.map((item) => ({ label: leadName(item), amount: 'Not included', details: [] })),
  ].filter(Boolean);
}

/** Names what a way replaces by the things in which it differs. */
function inPlaceOf(base, way, document) {
  const differences = [
    base.name !== way.name && isolated(base.name),
    base.mediaTypeId !== way.mediaTypeId && mediaOf(base),
    base.finish !== way.finish && finishOf(base),
  ].filter(Boolean);
  return `In place of ${differences.join(', ') || `the ${areaOf(base, document)} above`}`;
}

/** What is on offer, each as a charge with its `total` in words. */
export const optionLinesOf = (document) =>
  document.options.map(({ surface, replaces, extra, amount, totalWithIt }) => ({
    ...(extra
      ? extraLine(extra, amount, document)
      : optionalSurfaceLine(
          surface,
          amount,
          document,
          replaces && inPlaceOf(replaces, surface, document),
        )),
    amount: `${amount < 0 ? 'Deduct' : 'Add'} ${formatMoney(Math.abs(amount))}`,
    total: `Total with it ${formatMoney(totalWithIt)}`,
  }));

export const optionsNoteOf = ({ options, work }) =>
  [
    'Not in the total above. Check what you want.',
    options.some(({ replaces }) => replaces) && 'One way only for each surface.',
    work.taxPct > 0 && 'Totals include tax.',
  ]
    .filter(Boolean)
    .join(' ');

/** Each finish that the document names, once, with its `name` and `meaning`. */
export function finishesOf({ work, options }) {
  const surfaces = [
    ...work.surfaces.filter(({ isReplaced }) => !isReplaced),
    ...work.takenSurfaces,
    ...options.map(({ surface }) => surface),
  ];
  return [...new Set(surfaces.map((surface) => FINISHES[surface?.finish]))].filter(Boolean);
}

/** The dates and references under the document's number, each as `{ label, amount }`. */
export function factsOf(document) {
  const { kind, date, dueDate, revision, validUntil, calledOffDate, deposit, work } = document;
  const dayOr = (day) => day && formatDay(day);
  return Object.entries({
    [kind === 'invoice' ? 'Issued' : 'Date']: formatDay(date),
    Due: dayOr(dueDate),
    Revision: revision > 1 && revision,
    'Valid until': dayOr(validUntil),
    'Called off': dayOr(calledOffDate),
    Reference: isolated(work.reference),
    'Job type': hasFirstWording(document) && JOB_TYPES[work.jobType],
    // Until something is received it stands under the total, where it would now read as part of the sum.
    'Deposit asked': deposit && !asksForDeposit(document) && formatMoney(deposit),
  })
    .filter(([, fact]) => fact)
    .map(([label, amount]) => ({ label, amount }));
}

export const subtotalOf = ({ work, total }) =>
  line('Subtotal', priceBeforeTax({ total, taxAmt: work.taxAmt }));

/** The owner can still type a rate for an exempt customer, and tax that is charged is always named. */
export const taxOf = ({ work: { taxExempt, taxPct, taxAmt } }) =>
  line(taxExempt && taxPct === 0 ? 'Tax exempt' : `Tax ${formatRate('taxPct', taxPct)}`, taxAmt);

export const totalOf = ({ total }) => line('Total', total);

export const paymentsOf = ({ received }) =>
  received.map(({ amount, method, paidDate, isDeposit }) => {
    const what = amount < 0 ? 'Refunded' : isDeposit ? 'Deposit received' : 'Paid';
    return line(joinWithDots(what, formatDay(paidDate), PAYMENT_METHODS[method]), -amount);
  });

/** True where the total is the last word: nothing has been paid, and the job is still on. */
export const endsAtTotal = ({ received, calledOffDate }) => received.length === 0 && !calledOffDate;

const asksForDeposit = (document) => Boolean(document.deposit) && endsAtTotal(document);

/** The figure that the customer looks for: the total, or what payments have left of it. */
export function bottomLineOf(document) {
  const { kind, balance, calledOffDate } = document;
  if (endsAtTotal(document)) return totalOf(document);
  if (calledOffDate) return line('Called off, nothing owed', 0);
  if (balance < 0) return line('Overpaid', -balance);
  return line(kind === 'invoice' ? 'Balance due' : 'Left to pay', balance);
}

/** What stands under the bottom line: the deposit that is asked, or that was kept. Null if neither. */
export function depositLineOf(document) {
  if (asksForDeposit(document)) return line('Deposit to book', document.deposit);
  const kept = document.calledOffDate && amountPaid(document.received);
  return kept > 0 ? line('Deposit kept', kept) : null;
}
