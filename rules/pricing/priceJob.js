// The formulas. docs/pricing.md works an example through them.
import { Big } from 'big.js';
import { limitProblem, MAX_EXTRAS, MAX_SURFACES } from '../limits.js';
import { mapValues } from '../objects.js';
import { BAG_LB } from '../trade.js';
import { extraAmount } from './extra.js';
import { divideUp, percentOf, roundOnLargest, sum, toCents, ZERO } from './money.js';
import { isInBase, optionsProblem } from './options.js';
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
  'hoursPerDay',
  'chargesEachDay',
];

export const STARTING_HOURS_PER_DAY = 8;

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
  const problem = optionsProblem(job);
  if (problem) throw new Unpriceable(problem);
  for (const surface of surfaces)
    for (const key of ['areaSqft', ...SURFACE_RATES]) checkLimit(key, surface[key]);
  for (const { quantity, unitPrice } of extras) {
    checkLimit('extraQuantity', quantity);
    checkLimit('unitPrice', unitPrice);
  }
  for (const key of JOB_RATES) if (key !== 'chargesEachDay') checkLimit(key, job[key]);
  if (setPrice !== null) checkLimit('setPrice', setPrice);
}

const QUARTER = Big(0.25);

function loadOf({ areaSqft, consumptionRate, pricePerLb, productionRate }) {
  const area = Big(areaSqft);
  const mediaLb = area.times(consumptionRate);
  return {
    mediaLb,
    hours: divideUp(area, QUARTER.times(productionRate)).times(QUARTER),
    mediaCost: mediaLb.times(pricePerLb),
  };
}

/** The `days` that these hours of blasting fill, and the `visits` that travel and setup are charged for. */
export function daysOf(blastHours, { hoursPerDay, chargesEachDay }) {
  const days = Math.max(1, divideUp(blastHours, hoursPerDay).toNumber());
  return { days, visits: chargesEachDay ? days : 1 };
}

/** What this much media and blasting costs before markup, with its setup and travel. */
function costsOf(media, blastHours, job) {
  const { days, visits } = daysOf(blastHours, job);
  const laborHours = blastHours.plus(Big(job.setupHours).times(visits));
  const labor = laborHours.times(job.laborRate);
  const travelFee = Big(job.travelFee).times(visits);
  return {
    media,
    blastHours,
    days,
    laborHours,
    labor,
    travelFee,
    cost: media.plus(labor).plus(travelFee),
  };
}

/** What an optional surface adds to the `base` costs, in place of any load that it has `replaced`. */
function optionAmount(load, replaced, base, job) {
  const change = (key) => (replaced ? load[key].minus(replaced[key]) : load[key]);
  const media = base.media.plus(change('mediaCost'));
  const more = costsOf(media, base.blastHours.plus(change('hours')), job).cost.minus(base.cost);
  return toCents(more.plus(percentOf(more, job.markupPct)));
}

function checkedTotal(...parts) {
  const { problem, ...lines } = totalUp(...parts);
  if (problem) throw new Unpriceable(problem);
  return lines;
}

/** The `agreed` extras count toward the minimum. What comes `onTop` leaves that, and the blasting line, alone. */
function customerLines(blasting, agreed, onTop, { minimumCharge, setPrice, taxPct }) {
  const shortfall = Big(minimumCharge).minus(toCents(blasting));
  const topUp =
    setPrice === null && shortfall.gt(ZERO)
      ? shortfall.minus(amountOf(agreed.filter(({ amount }) => amount.gt(ZERO))))
      : ZERO;
  const lines = topUp.gt(ZERO)
    ? checkedTotal(toCents(blasting), topUp, agreed, taxPct)
    : checkedTotal(blasting, ZERO, agreed, taxPct);
  return onTop.length === 0
    ? lines
    : checkedTotal(lines.blasting, lines.topUp, [...agreed, ...onTop], taxPct);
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
    hoursPerDay: input.hoursPerDay ?? STARTING_HOURS_PER_DAY,
  };
  checkLimits(job);
  const loads = job.surfaces.map(loadOf);
  const baseLoads = loads.filter((_, index) => isInBase(job.surfaces[index]));
  const each = (key) => baseLoads.map((load) => load[key]);
  const costs = costsOf(sum(each('mediaCost')), sum(each('hours')), job);

  const options = job.surfaces.flatMap(({ id, optional, taken, insteadOf }, index) => {
    if (!optional) return [];
    const replaced = insteadOf && loads[job.surfaces.findIndex((other) => other.id === insteadOf)];
    return { id, taken, amount: optionAmount(loads[index], replaced, costs, job) };
  });
  const extras = job.extras.map((extra) => ({
    taxable: extra.taxable,
    isAgreed: !extra.optional && !extra.added,
    taken: extra.optional ? extra.taken : extra.added,
    amount: extraAmount(extra),
  }));

  const markup = percentOf(costs.cost, job.markupPct);
  const isSet = job.setPrice !== null;
  const customer = customerLines(
    isSet ? Big(job.setPrice) : costs.cost.plus(markup),
    extras.filter(({ isAgreed }) => isAgreed),
    [...options, ...extras].filter(({ taken }) => taken),
    job,
  );
  const owner = ownerLines({ ...costs, markup, isSet, blasting: customer.blasting });
  const mediaCosts = roundOnLargest(each('mediaCost'), owner.mediaCost);

  return {
    ...asNumbers({
      mediaLb: sum(each('mediaLb')),
      laborHours: costs.laborHours,
      ...owner,
      ...customer,
    }),
    days: costs.days,
    extraAmounts: extras.map(({ amount }) => amount.toNumber()),
    optionAmounts: Object.fromEntries(options.map(({ id, amount }) => [id, amount.toNumber()])),
    surfaces: loads.map((load) => ({
      mediaLb: load.mediaLb.toNumber(),
      hours: load.hours.toNumber(),
      mediaCost: (mediaCosts[baseLoads.indexOf(load)] ?? toCents(load.mediaCost)).toNumber(),
    })),
  };
}

export const bagsToLoad = (mediaLb) => divideUp(mediaLb, BAG_LB).toNumber();

export const priceBeforeTax = ({ total, taxAmt }) => Big(total).minus(taxAmt).toNumber();

export const pricePerSqft = (price, areaSqft) =>
  toCents(Big(priceBeforeTax(price)).div(areaSqft)).toNumber();
