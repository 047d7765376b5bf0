import { Big } from 'big.js';
import { limitProblem } from '../limits.js';
import { mapValues } from '../objects.js';
import { BAG_LB } from '../trade.js';

/** The seven rates that a saved estimate copies. */
export const RATES = [
  'pricePerLb',
  'consumptionRate',
  'productionRate',
  'laborRate',
  'travelFee',
  'markupPct',
  'taxPct',
];

const SMALLEST_MARKUP_TO_CARRY = 0.05;

const toCents = (amount) => amount.round(2, Big.roundHalfUp);
const percentOf = (amount, percent) => amount.times(percent).times(0.01);
const sum = (amounts) => amounts.reduce((total, amount) => total.plus(amount));

/** Rounds each line, and gives one of them the odd cents that make them add up to the total. */
function settleLines(exact, total) {
  const lines = mapValues(exact, toCents);
  const odd = total.minus(sum(Object.values(lines)));
  const largerCost = exact.mediaCost.gte(exact.laborCost) ? 'mediaCost' : 'laborCost';
  const oddCentLines = exact.markupAmt.gte(SMALLEST_MARKUP_TO_CARRY)
    ? ['markupAmt']
    : [largerCost, 'markupAmt', 'taxAmt'];
  // The later oddCentLines matter only on a job of a few cents, where the first would go below zero.
  const oddCentLine = oddCentLines.find((key) => lines[key].plus(odd).gte(0));
  return { ...lines, [oddCentLine]: lines[oddCentLine].plus(odd) };
}

/** Prices an area at the seven rates. Throws a RangeError outside the limits. */
export function priceEstimate(input) {
  for (const key of ['areaSqft', ...RATES]) {
    const problem = limitProblem(key, input[key]);
    if (problem) throw new RangeError(`${key}: ${problem}`);
  }
  const area = Big(input.areaSqft);
  const mediaLb = area.times(input.consumptionRate);
  const laborHours = area.times(4).div(input.productionRate).round(0, Big.roundUp).times(0.25);
  const costs = {
    mediaCost: mediaLb.times(input.pricePerLb),
    laborCost: laborHours.times(input.laborRate),
    travelFee: Big(input.travelFee),
  };
  const cost = sum(Object.values(costs));
  const markupAmt = percentOf(cost, input.markupPct);
  const taxAmt = percentOf(cost.plus(markupAmt), input.taxPct);
  const total = toCents(sum([cost, markupAmt, taxAmt]));
  const lines = settleLines({ ...costs, markupAmt, taxAmt }, total);
  const subtotal = sum([lines.mediaCost, lines.laborCost, lines.travelFee]);

  const figures = { mediaLb, laborHours, ...lines, subtotal, total };
  return mapValues(figures, (figure) => figure.toNumber());
}

export const bagsToLoad = (mediaLb) => Big(mediaLb).div(BAG_LB).round(0, Big.roundUp).toNumber();

export const priceBeforeTax = ({ total, taxAmt }) => Big(total).minus(taxAmt).toNumber();

export const pricePerSqft = (price, areaSqft) =>
  toCents(Big(priceBeforeTax(price)).div(areaSqft)).toNumber();
