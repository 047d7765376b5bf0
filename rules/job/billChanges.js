// What can change after acceptance: added work, the options taken, quantities and tax. All of it comes
// on top of the agreed lines, which stay as they were. Each rule gives the job's changed fields,
// and one that starts with "as" gives them unchecked, for a screen to show the total beforehand.
import { Big } from 'big.js';
import { dequal } from 'dequal';
import { MAX_EXTRAS } from '../limits.js';
import { pick } from '../objects.js';
import { billOf, billProblem } from '../pricing/bill.js';
import { refuseUnless } from '../refusal.js';
import { balanceOf, REST_ID } from './payments.js';
import { can, refuseUnlessCan } from './steps.js';

function revised({ job, today }, changes) {
  if (dequal(pick(job, Object.keys(changes)), changes)) return {};
  const problem = billProblem({ ...job, ...changes });
  refuseUnless(!problem, problem);
  return { ...changes, revision: job.revision + 1, revisedDate: today };
}

function changingBill(thread, changes) {
  refuseUnlessCan('changeBill', thread);
  return revised(thread, changes);
}

/** An extra that the job already has changes nothing. */
export function addingWork(thread, extra) {
  const { extras, addedWork } = thread.job;
  if (addedWork.some(({ id }) => id === extra.id)) return {};
  refuseUnless(
    extras.length + addedWork.length < MAX_EXTRAS,
    `A job holds ${MAX_EXTRAS} extras at most.`,
  );
  return changingBill(thread, { addedWork: [...addedWork, extra] });
}

/** A discount can come off even a paid invoice, since it may be all that made it paid. */
export const canRemoveWork = (thread, { unitPrice }) =>
  can('changeBill', thread) || (Boolean(thread.invoice) && unitPrice < 0);

const without = ({ addedWork, billedQuantities }, extraId) => ({
  addedWork: addedWork.filter(({ id }) => id !== extraId),
  billedQuantities: billedQuantities.filter(({ id }) => id !== extraId),
});

export function removingWork(thread, extraId) {
  const extra = thread.job.addedWork.find(({ id }) => id === extraId);
  if (!extra) return {};
  const change = canRemoveWork(thread, extra) ? revised : changingBill;
  return change(thread, without(thread.job, extraId));
}

/** A discount of exactly what is left to pay. It is untaxed, or it could miss by a cent. */
export function lettingRestGo(thread) {
  refuseUnlessCan('letRestGo', thread);
  const { job } = thread;
  const earlier = billOf(job).extras.find(({ id }) => id === REST_ID)?.amount ?? 0;
  const unitPrice = Big(earlier).minus(balanceOf(thread)).toNumber();
  const discount = { id: REST_ID, description: 'Discount', quantity: 1, unitPrice, taxable: false };
  const others = without(job, REST_ID);
  return changingBill(thread, { ...others, addedWork: [...others.addedWork, discount] });
}

/** The ids of the options that are taken once this one is switched. Only one way can be taken for a surface. */
export function withOptionSwitched(options, takenIds, { id, insteadOf }, isOn) {
  const isRival = (other) => insteadOf && other.insteadOf === insteadOf;
  const isTaken = (other) =>
    other.id === id ? isOn : takenIds.includes(other.id) && !(isOn && isRival(other));
  return options.filter(isTaken).map((option) => option.id);
}

export const takingOptions = (thread, takenIds) => changingBill(thread, { takenIds });

/** The tax to bill, which is stored only where it differs from what was agreed. */
const taxToBill = (job, tax) => ({
  billedTax: dequal(tax, pick(job, ['taxPct', 'taxExempt'])) ? null : tax,
});

/** `quantities` holds the corrected ones by the extra's id. `taxPct` may be left out. */
export function asUsed(job, { quantities = {}, taxPct }) {
  const billed = Object.fromEntries(job.billedQuantities.map(({ id, quantity }) => [id, quantity]));
  const billedQuantities = [...job.extras, ...job.addedWork].flatMap(({ id, quantity: quoted }) => {
    const quantity = quantities[id] ?? billed[id] ?? quoted;
    return quantity === quoted ? [] : { id, quantity };
  });
  return {
    billedQuantities,
    ...(taxPct !== undefined && taxToBill(job, { taxPct, taxExempt: billOf(job).taxExempt })),
  };
}

export const billingWhatWasUsed = (thread, corrections) =>
  changingBill(thread, asUsed(thread.job, corrections));

/** The tax for a customer who has become exempt, or has ceased to be, since the job was priced. */
export function asExempted({ job, customer, business }) {
  const { taxExempt } = customer;
  if (!customer.id || taxExempt === billOf(job).taxExempt) return {};
  const usualPct = job.taxExempt ? business.taxPct : job.taxPct;
  return taxToBill(job, { taxPct: taxExempt ? 0 : usualPct, taxExempt });
}

export const followingExemption = (thread) => revised(thread, asExempted(thread));
