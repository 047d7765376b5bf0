// The owner's view of a price: each line with its working.
import { Big } from 'big.js';
import { countOf, formatMoney, formatNumber, formatPounds, joinWithDots } from '../text/format.js';
import { BAG_LB, LEAD_ITEMS, mediaName } from '../trade.js';
import { billOf } from './bill.js';
import { sum, toCents } from './money.js';
import { bagsToLoad, daysOf, pricePerSqft } from './priceJob.js';
import { formatRate } from './rateLabels.js';
import { totalArea } from './storedPrice.js';
import { amountOf } from './totals.js';

/** What goes above the live total. A set price must be said, since a new area will not move it. */
export function totalCaption({ setPrice }, { mediaLb, laborHours, days, surfaces, optionAmounts }) {
  const length = days > 1 && `about ${days} days`;
  if (setPrice !== null) return joinWithDots(`Price set at ${formatMoney(setPrice)}`, length);
  if (surfaces.length === Object.keys(optionAmounts).length) return 'Extras alone';
  // Pounds and days together would push Save onto a second row on a small phone.
  return length ? `Takes ${length}` : `${formatPounds(mediaLb)} · ${formatNumber(laborHours)} h`;
}

const line = (label, amount, ...working) => ({
  label,
  amount: formatMoney(amount),
  working: joinWithDots(...working),
});

const adjustedIn = (holders, ...keys) =>
  holders.some(({ adjustedRates }) => keys.some((key) => adjustedRates.includes(key))) &&
  'adjusted';

/** One line for each media, with what to load for all the surfaces that use it. */
function mediaLines(loads, showsBags) {
  return [...new Set(loads.map(({ mediaTypeId }) => mediaTypeId))].map((id) => {
    const using = loads.filter(({ mediaTypeId }) => mediaTypeId === id);
    const [{ pricePerLb, mediaName: savedName }] = using;
    const pounds = sum(using.map(({ mediaLb }) => mediaLb));
    const isOnePrice = using.every((load) => load.pricePerLb === pricePerLb);
    return line(
      mediaName(id, savedName),
      sum(using.map(({ mediaCost }) => mediaCost)),
      `${formatPounds(pounds)}${isOnePrice ? ` × ${formatMoney(pricePerLb)}` : ''}`,
      showsBags && `${countOf(bagsToLoad(pounds), 'bag')} of ${BAG_LB} lb`,
      adjustedIn(using, 'pricePerLb', 'consumptionRate'),
    );
  });
}

/** The percent of the costs that a set price leaves over, or null where nothing costs anything. */
const markupLeft = ({ markupAmt, subtotal }) =>
  subtotal > 0
    ? Big(markupAmt).times(100).div(subtotal).round(1, Big.roundHalfUp).toNumber()
    : null;

const formatPercent = (percent) => `${percent < 0 ? '−' : ''}${formatNumber(Math.abs(percent))}%`;

function markupLine(job, price) {
  if (job.setPrice === null) {
    const label = `Markup ${formatPercent(job.markupPct)}`;
    return line(label, price.markupAmt, adjustedIn([job], 'markupPct'));
  }
  const left = markupLeft(price);
  const label = left === null ? 'Markup' : `Markup ${formatPercent(left)}`;
  return line(label, price.markupAmt, 'what the set price leaves');
}

export const extraWorking = ({ quantity, unit, unitPrice, taxable, added, quotedQuantity }) =>
  joinWithDots(
    (quantity !== 1 || unit) &&
      `${formatNumber(quantity)}${unit ? ` ${unit}` : ''} × ${formatMoney(unitPrice)}`,
    quotedQuantity && `${formatNumber(quotedQuantity)} quoted`,
    !taxable && 'not taxed',
    added && 'added work',
  );

const extraLines = (extras, most) =>
  extras.length > most
    ? [line(countOf(extras.length, 'extra'), amountOf(extras))]
    : extras.map((extra) => line(extra.description ?? 'Extra', extra.amount, extraWorking(extra)));

const takenSurfaces = ({ options }) => options.filter(({ taken, surface }) => taken && surface);

/** What the customer is charged for, which a plain estimate need not spell out. */
function chargedLines(job, bill, mostExtras) {
  const price = job.lines;
  const others = [
    ...takenSurfaces(bill).map(({ name, amount, surface }) =>
      line(name, amount, surface.insteadOf ? 'another way, taken' : 'option, taken'),
    ),
    ...extraLines(bill.extras, mostExtras),
    ...bill.notIncluded.map((item) => ({
      label: LEAD_ITEMS[item],
      amount: 'Not included',
      working: '',
    })),
    ...(price.topUp > 0
      ? [line('Minimum charge', price.topUp, `brings the job to ${formatMoney(job.minimumCharge)}`)]
      : []),
  ];
  const isSet = job.setPrice !== null;
  if (others.length === 0 && !isSet) return [];
  const label = bill.surfaces.length > 0 ? 'Blasting price' : 'Setup and travel';
  return [{ ...line(label, price.blasting, isSet && 'set by you'), startsPart: true }, ...others];
}

/**
 * Each line is `{ label, amount, working }`. The last is the total, and `startsPart` asks for a
 * separator above. More than `mostExtras` extras are summed on one line.
 */
export function breakdownOf(job, mostExtras = Infinity) {
  const price = job.lines;
  const bill = billOf(job);
  const { surfaces, taxPct } = bill;
  const { visits } = daysOf(sum(surfaces.map(({ hours }) => hours)), job);
  const area = totalArea(job);
  const isAllArea = area > 0 && bill.extras.length === 0;
  return [
    // The bags of the base would be the wrong ones to load once a surface's option is taken.
    ...mediaLines(surfaces, takenSurfaces(bill).length === 0),
    line(
      'Labor',
      price.laborCost,
      `${formatNumber(price.laborHours)} h × ${formatMoney(job.laborRate)}`,
      job.setupHours > 0 &&
        `with ${formatNumber(job.setupHours)} h of setup${visits > 1 ? ' a day' : ''}`,
      adjustedIn([job, ...surfaces], 'laborRate', 'productionRate', 'setupHours'),
    ),
    line(
      'Travel',
      price.travelFee,
      visits > 1 && `${visits} days × ${formatMoney(job.travelFee)}`,
      adjustedIn([job], 'travelFee'),
    ),
    { ...line('Subtotal', price.subtotal), startsPart: true },
    markupLine(job, price),
    ...chargedLines(job, bill, mostExtras),
    bill.taxExempt && taxPct === 0
      ? line('Tax exempt', 0)
      : line(`Tax ${formatRate('taxPct', taxPct)}`, bill.taxAmt, adjustedIn([job], 'taxPct')),
    {
      ...line(
        'Total',
        bill.total,
        isAllArea && `${formatMoney(pricePerSqft(bill, area))} per sq ft before tax`,
      ),
      startsPart: true,
    },
  ];
}

/** What a set price works out to after any discount, and a warning where that is under the job's own rates. */
export function setPriceWorking(job) {
  const { blasting, mediaCost, travelFee, laborHours, subtotal } = job.lines;
  const discount = amountOf(billOf(job).extras.filter(({ amount }) => amount < 0));
  const charged = discount.plus(blasting);
  const markupAmt = charged.minus(subtotal).toNumber();
  const per = (amount, units) => formatMoney(toCents(amount.div(units)));
  const area = totalArea(job);
  const left = markupLeft({ markupAmt, subtotal });
  const forLabor = charged.minus(mediaCost).minus(travelFee);
  return {
    working: joinWithDots(
      area > 0 && charged.gt(0) && `${per(charged, area)} per sq ft`,
      laborHours > 0 && forLabor.gt(0) && `${per(forLabor, laborHours)}/h after media and travel`,
      markupAmt >= 0 && left !== null && `leaves ${formatPercent(left)} markup`,
    ),
    warning:
      markupAmt < 0 &&
      `${discount.lt(0) ? 'With the discount, that' : 'That'} is ${formatMoney(-markupAmt)} under the ${formatMoney(subtotal)} that media, labor and travel come to at your rates.`,
  };
}
