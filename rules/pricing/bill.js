// What the customer is charged: the lines that were agreed, with what has come on top of them.
// Nothing here runs the pricing formula, so a change to that formula moves no agreed price.
import { Big } from 'big.js';
import { pick } from '../objects.js';
import { extraAmount } from './extra.js';
import { roundOnLargest, sum } from './money.js';
import { isInBase, optionsProblem } from './options.js';
import { daysOf } from './priceJob.js';
import { optionName } from './surface.js';
import { totalUp } from './totals.js';

/** The fields that come on top of the stored lines, as they are on a fresh estimate. */
export const NOTHING_ON_TOP = {
  addedWork: [],
  takenIds: [],
  billedQuantities: [],
  billedTax: null,
};

const hasAnythingOnTop = ({ addedWork, takenIds, billedQuantities, billedTax }) =>
  addedWork.length + takenIds.length + billedQuantities.length > 0 || Boolean(billedTax);

const isTaken = ({ takenIds }, { id, optional }) => Boolean(optional) && takenIds.includes(id);

const taxOf = (job) => pick(job.billedTax ?? job, ['taxPct', 'taxExempt']);

/** An extra at the quantity that was used, where that is not the `quotedQuantity`. */
function asBilled({ billedQuantities }, extra) {
  const { quantity } = billedQuantities.find(({ id }) => id === extra.id) ?? extra;
  if (quantity === extra.quantity) return extra;
  const amount = extraAmount({ ...extra, quantity }).toNumber();
  return { ...extra, quantity, quotedQuantity: extra.quantity, amount };
}

const chargedExtras = (job) =>
  [
    ...job.extras
      .map((extra, index) => ({ ...extra, amount: job.lines.extraAmounts[index], added: false }))
      .filter((extra) => isInBase(extra) || isTaken(job, extra)),
    ...job.addedWork.map((extra) => ({
      ...extra,
      amount: extraAmount(extra).toNumber(),
      added: true,
    })),
  ].map((extra) => asBilled(job, extra));

const surfaceOptions = (job) =>
  job.surfaces.flatMap((surface, index) =>
    isInBase(surface)
      ? []
      : {
          ...pick(surface, ['id', 'insteadOf']),
          name: optionName(surface, index),
          amount: job.lines.optionAmounts[surface.id],
          taken: isTaken(job, surface),
          surface,
        },
  );

const extraOptions = (job) =>
  job.extras.flatMap((extra, index) =>
    isInBase(extra)
      ? []
      : {
          id: extra.id,
          insteadOf: null,
          name: extra.description,
          amount: job.lines.extraAmounts[index],
          taken: isTaken(job, extra),
          extra,
        },
  );

function addUp(job) {
  const { blasting, topUp } = job.lines;
  const charges = [...surfaceOptions(job).filter(({ taken }) => taken), ...chargedExtras(job)];
  return totalUp(Big(blasting), Big(topUp), charges, taxOf(job).taxPct);
}

/** `{ taxAmt, total }`. A job holds a copy of them, which follows whenever it is read. */
export function totalsOf(job) {
  if (!hasAnythingOnTop(job)) return pick(job.lines, ['taxAmt', 'total']);
  const { taxAmt, total } = addUp(job);
  return { taxAmt: taxAmt.toNumber(), total: total.toNumber() };
}

/** The total, tax included, if these options were taken and no others. */
export const totalWith = (job, takenIds) => totalsOf({ ...job, takenIds }).total;

/** Why what is on top cannot stand, or null. */
export const billProblem = (job) =>
  optionsProblem({
    surfaces: job.surfaces.map((surface) => ({ ...surface, taken: isTaken(job, surface) })),
    extras: job.extras,
  }) ?? addUp(job).problem;

const withLoads = ({ surfaces, lines }) =>
  surfaces.map((surface, index) => ({ ...surface, ...lines.surfaces[index] }));

/**
 * The work that is to be done, which follows the options taken: its `surfaces`, each with its `mediaLb`,
 * `hours` and `mediaCost`, and their sums. `setupHours` covers every visit.
 */
export function workloadOf(job) {
  const taken = job.surfaces.filter((surface) => isTaken(job, surface));
  const isReplaced = ({ id }) => taken.some(({ insteadOf }) => insteadOf === id);
  const surfaces = withLoads(job).filter((surface) =>
    isInBase(surface) ? !isReplaced(surface) : isTaken(job, surface),
  );
  const [areaSqft, mediaLb, blastHours, mediaCost] = [
    'areaSqft',
    'mediaLb',
    'hours',
    'mediaCost',
  ].map((key) => sum(surfaces.map((surface) => surface[key])).toNumber());
  const { days, visits } = daysOf(blastHours, job);
  const setupHours = Big(job.setupHours).times(visits).toNumber();
  return { surfaces, areaSqft, mediaLb, blastHours, mediaCost, setupHours, days };
}

/**
 * The surfaces of the base. With a price for each surface, each has an `amount`: its share of the blasting
 * line and the top-up, by its own media and labor, or by area where those cost nothing.
 */
function baseSurfaces(job) {
  const surfaces = withLoads(job).filter(isInBase);
  if (!job.pricesEachSurface) return surfaces;
  const costs = surfaces.map(({ hours, mediaCost }) =>
    Big(hours).times(job.laborRate).plus(mediaCost),
  );
  const weights = sum(costs).gt(0) ? costs : surfaces.map(({ areaSqft }) => Big(areaSqft));
  const [whole, allWeight] = [Big(job.lines.blasting).plus(job.lines.topUp), sum(weights)];
  const amounts = roundOnLargest(
    weights.map((weight) => whole.times(weight).div(allWeight)),
    whole,
  );
  return surfaces.map((surface, index) => ({ ...surface, amount: amounts[index].toNumber() }));
}

/**
 * - `surfaces` are those that the blasting line is for, even where another way was taken.
 * - `extras` are all that are charged, each with its `amount` and whether it was `added`.
 * - `notIncluded` are the lead items that were left out, less any that one of those extras covers.
 * - `options` are all that are offered, as `{ id, name, amount, taken, insteadOf }` with the `surface` or
 *   the `extra`. An extra that was taken is among the `extras` too.
 */
export const billOf = (job) => ({
  surfaces: baseSurfaces(job),
  ...pick(job.lines, ['blasting', 'topUp']),
  extras: chargedExtras(job),
  notIncluded: job.notIncluded.filter(
    (item) => !chargedExtras(job).some(({ leadItems }) => leadItems.includes(item)),
  ),
  options: [...surfaceOptions(job), ...extraOptions(job)],
  ...taxOf(job),
  ...totalsOf(job),
});
