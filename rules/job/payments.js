// What has been paid on a job, and what is left.
import { Big } from 'big.js';
import { sum } from '../pricing/money.js';
import { isMarkedPaid } from '../records/kinds/invoice.js';

/** Oldest first, and in the same order on every phone. */
export function inPaidOrder(payments) {
  const keyOf = ({ paidDate, recordedAt, id }) => `${paidDate} ${recordedAt ?? ''} ${id}`;
  return [...payments].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

export const paidDateProblem = (paidDate, today) =>
  paidDate > today ? 'A payment cannot be dated after today.' : null;

export const amountPaid = (payments) => sum(payments.map(({ amount }) => amount)).toNumber();

/**
 * `received` lists each `{ amount, method, paidDate }`. An invoice that was marked paid in one go has no
 * payment record, so what that settled is the last of them, with no id. `balance` is below zero if the customer has overpaid.
 */
export function accountOf({ job, invoice, payments }) {
  const left = Big((invoice ?? job).total)
    .minus(amountPaid(payments))
    .toNumber();
  if (!invoice || !isMarkedPaid(invoice) || left < 0) return { received: payments, balance: left };
  const rest = { id: null, amount: left, method: invoice.method, paidDate: invoice.paidDate };
  return { received: left > 0 ? [...payments, rest] : payments, balance: 0 };
}
