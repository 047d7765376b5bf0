// What the customer is charged: the lines that were agreed, with what has come on top of them.
// Nothing here runs the pricing formula, so a change to that formula moves no agreed price.
import { Big } from 'big.js';
import { pick } from '../objects.js';
import { extraAmount } from './extra.js';
import { totalUp } from './totals.js';

/** The fields that come on top of the stored lines, as they are on a fresh estimate. */
export const NOTHING_ON_TOP = { addedWork: [] };

const hasAnythingOnTop = (job) => job.addedWork.length > 0;

const chargedExtras = ({ extras, lines, addedWork }) => [
  ...extras.map((extra, index) => ({ ...extra, amount: lines.extraAmounts[index], added: false })),
  ...addedWork.map((extra) => ({ ...extra, amount: extraAmount(extra).toNumber(), added: true })),
];

const addUp = (job) =>
  totalUp(Big(job.lines.blasting), Big(job.lines.topUp), chargedExtras(job), job.taxPct);

/** `{ taxAmt, total }`. A job holds a copy of them, which follows whenever it is read. */
export function totalsOf(job) {
  if (!hasAnythingOnTop(job)) return pick(job.lines, ['taxAmt', 'total']);
  const { taxAmt, total } = addUp(job);
  return { taxAmt: taxAmt.toNumber(), total: total.toNumber() };
}

/** Why a discount on top is too large, or null. */
export const billProblem = (job) => addUp(job).problem;

export const billOf = (job) => ({
  ...pick(job, ['surfaces', 'taxPct', 'taxExempt']),
  ...pick(job.lines, ['blasting', 'topUp']),
  extras: chargedExtras(job),
  ...totalsOf(job),
});
