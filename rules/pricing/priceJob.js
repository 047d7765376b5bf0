// The formulas. docs/pricing.md works an example through them.
import { Big } from 'big.js';
import { limitProblem, MAX_EXTRAS, MAX_SURFACES } from '../limits.js';
import { mapValues } from '../objects.js';
import { BAG_LB } from '../trade.js';
import { extraAmount } from './extra.js';
import { percentOf, roundOnLargest, sum, toCents, ZERO } from './money.js';
import { SURFACE_RATES } from './surface.js';
import { amountOf, totalUp } from './totals.js';

/** The rates that the estimate as a whole copies. */
export const JOB_RATES = [
  'laborRate',
  'travelFee',
  'markupPct',
  'taxPct',
  'setupHours',
  'minimumCharge',
];

// An odd cent would show as a markup where the owner asked for none, so a cost takes it instead.
const SMALLEST_MARKUP_TO_TAKE_ODD_CENTS = 0.05;

/** A job whose figures are each within their limits, but which cannot be priced as a whole. */
export class Unpriceable extends RangeError {}

function checkLimit(key, value) {
  const problem = limitProblem(key, value);
  if (problem) throw new RangeError(`${key}: ${problem}`);
}

function checkLimits(job) {
  const { surfaces, extras, setPrice } = job;
  if (surfaces.length > MAX_SURFACES || extras.length > MAX_EXTRAS)
    throw new Unpriceable(
      `An estimate holds ${MAX_SURFACES} surfaces and ${MAX_EXTRAS} extras at most.`,
    );
  if (surfaces.length + extras.length === 0) throw new Unpriceable('Add a surface or an extra.');
  for (const surface of surfaces)
    for (const key of ['areaSqft', ...SURFACE_RATES]) checkLimit(key, surface[key]);
  for (const { quantity, unitPrice } of extras) {
    checkLimit('extraQuantity', quantity);
    checkLimit('unitPrice', unitPrice);
  }
  for (const key of JOB_RATES) checkLimit(key, job[key]);
  if (setPrice !== null) checkLimit('setPrice', setPrice);
}

// Its division stops at the whole number above, where Big's own would work out twenty decimals.
const WholeUp = Object.assign(Big(), { DP: 0, RM: Big.roundUp });

function loadOf({ areaSqft, consumptionRate, pricePerLb, productionRate }) {
  const mediaLb = Big(areaSqft).times(consumptionRate);
  return {
    mediaLb,
    hours: Big(WholeUp(areaSqft).times(4).div(productionRate)).times(0.25),
    mediaCost: mediaLb.times(pricePerLb),
  };
}

function checkedTotal(...parts) {
  const { problem, ...lines } = totalUp(...parts);
  if (problem) throw new Unpriceable(problem);
  return lines;
}

function customerLines(blasting, extras, { minimumCharge, setPrice, taxPct }) {
  const agreed = extras.filter(({ added }) => !added);
  const shortfall = Big(minimumCharge)
    .minus(toCents(blasting))
    .minus(amountOf(agreed.filter(({ amount }) => amount.gt(0))));
  const lines =
    setPrice === null && shortfall.gt(0)
      ? checkedTotal(toCents(blasting), shortfall, agreed, taxPct)
      : checkedTotal(blasting, ZERO, agreed, taxPct);
  return agreed.length === extras.length
    ? lines
    : checkedTotal(lines.blasting, lines.topUp, extras, taxPct);
}

/** Media, labor, travel and markup, which add up to the blasting line. */
function ownerLines({ media, labor, travelFee, markup, blasting, isSet }) {
  const costsTakeOddCents = !isSet && markup.lt(SMALLEST_MARKUP_TO_TAKE_ODD_CENTS);
  const leftForCosts = blasting.minus(travelFee).minus(toCents(markup));
  const [mediaCost, laborCost] = costsTakeOddCents
    ? roundOnLargest([media, labor], leftForCosts)
    : [media, labor].map(toCents);
  const subtotal = sum([mediaCost, laborCost, travelFee]);
  return { mediaCost, laborCost, travelFee, subtotal, markupAmt: blasting.minus(subtotal) };
}

const asNumbers = (figures) => mapValues(figures, (figure) => figure.toNumber());

/**
 * Prices a job's surfaces and extras. With no list of surfaces, the input itself is the one surface,
 * as in the spec. Throws a RangeError outside the limits.
 */
export function priceJob(input) {
  const job = {
    ...input,
    surfaces: input.surfaces ?? [input],
    extras: input.extras ?? [],
    setupHours: input.setupHours ?? 0,
    minimumCharge: input.minimumCharge ?? 0,
    setPrice: input.setPrice ?? null,
  };
  checkLimits(job);
  const loads = job.surfaces.map(loadOf);
  const each = (key) => loads.map((load) => load[key]);
  const extras = job.extras.map((extra) => ({
    taxable: extra.taxable,
    added: extra.added,
    amount: extraAmount(extra),
  }));

  const laborHours = sum([job.setupHours, ...each('hours')]);
  const costs = {
    media: sum(each('mediaCost')),
    labor: laborHours.times(job.laborRate),
    travelFee: Big(job.travelFee),
  };
  const cost = sum(Object.values(costs));
  const markup = percentOf(cost, job.markupPct);
  const isSet = job.setPrice !== null;
  const customer = customerLines(isSet ? Big(job.setPrice) : cost.plus(markup), extras, job);
  const owner = ownerLines({ ...costs, markup, isSet, blasting: customer.blasting });
  const mediaCosts = roundOnLargest(each('mediaCost'), owner.mediaCost);

  return {
    ...asNumbers({ mediaLb: sum(each('mediaLb')), laborHours, ...owner, ...customer }),
    extraAmounts: extras.map(({ amount }) => amount.toNumber()),
    surfaces: loads.map((load, index) => asNumbers({ ...load, mediaCost: mediaCosts[index] })),
  };
}

export const bagsToLoad = (mediaLb) => Big(mediaLb).div(BAG_LB).round(0, Big.roundUp).toNumber();

export const priceBeforeTax = ({ total, taxAmt }) => Big(total).minus(taxAmt).toNumber();

export const pricePerSqft = (price, areaSqft) =>
  toCents(Big(priceBeforeTax(price)).div(areaSqft)).toNumber();
