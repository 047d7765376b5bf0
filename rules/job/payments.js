// Payments are the only record of money. A refund is one below zero. One that Mark paid made is
// "settling": it stands for whatever was left of the bill, whose total it holds as `settledBill`.
import { Big } from 'big.js';
import { sum } from '../pricing/money.js';
import { formatMoney } from '../text/format.js';

// The id breaks a tie, so that every phone and the server put payments in the same order.
const sortedBy = (keyOf) => (payments) =>
  [...payments].sort((a, b) => (`${keyOf(a)} ${a.id}` < `${keyOf(b)} ${b.id}` ? -1 : 1));

export const inPaidOrder = sortedBy(
  ({ paidDate, recordedAt }) => `${paidDate} ${recordedAt ?? ''}`,
);

const inRecordedOrder = sortedBy(({ paidDate, recordedAt }) => recordedAt ?? paidDate);

export const isSettling = ({ settledBill }) => settledBill !== null;

export const amountPaid = (payments) => sum(payments.map(({ amount }) => amount)).toNumber();

/** What is left to pay, which is below zero if the customer has overpaid. A job that was called off owes nothing. */
export function balanceOf({ job, invoice, payments }) {
  if (!invoice && job.calledOffDate) return 0;
  return Big((invoice ?? job).total)
    .minus(amountPaid(payments))
    .toNumber();
}

/** The most that can be given back: an overpayment, or all that is held for a job that was called off. */
export function refundable(thread) {
  const { job, invoice, payments } = thread;
  return Math.max(0, !invoice && job.calledOffDate ? amountPaid(payments) : -balanceOf(thread));
}

/** Without this payment, more would have been refunded than was ever received. */
export const isRefunded = (payments, { amount }) => amount > 0 && amount > amountPaid(payments);

/** The payment that was recorded last, whatever day it is dated. Refunds do not count. */
export const lastPayment = (payments) =>
  inRecordedOrder(payments.filter(({ amount }) => amount > 0)).at(-1);

/** When to say that a new payment was recorded: after all the others, even if this phone's clock is behind. */
export const nextRecordedAt = (payments, now) =>
  new Date(
    Math.max(now, ...payments.map(({ recordedAt }) => Date.parse(recordedAt) + 1 || 0)),
  ).toISOString();

/** A job has one line for a rest that was let go, so that two phones do not both take it off. */
export const REST_ID = 'rest';

/**
 * What made an invoice paid, and so what Mark unpaid removes: a `{ payment }`, or the `{ discount }`
 * that let the rest go. Null if the invoice would be paid without it too.
 */
export function whatMadeItPaid(thread) {
  const { job, invoice, payments } = thread;
  const overpaid = -balanceOf(thread);
  const settling = lastPayment(payments.filter(isSettling));
  const discount = job.addedWork.find(({ id }) => id === REST_ID);
  if (discount && settling?.settledBill !== invoice.total)
    return -discount.unitPrice > overpaid ? { discount } : null;
  const payment = settling ?? lastPayment(payments);
  return payment?.amount > overpaid && !isRefunded(payments, payment) ? { payment } : null;
}

/**
 * Two phones can each settle the same bill. This gives the settling payments that must be lowered so
 * that the customer has not paid it twice, each with its new amount, which may be zero.
 */
export function loweredPayments(payments, total) {
  const settling = inRecordedOrder(payments.filter(isSettling))
    .reverse()
    .sort((a, b) => a.amount - b.amount);
  // A bill that has shrunk since it was settled is truly overpaid, so the higher of the two counts.
  const highestBill = Math.max(total, ...settling.map(({ settledBill }) => settledBill));
  const excess = Big(amountPaid(payments)).minus(highestBill);
  const [smallest] = settling;
  if (!smallest || excess.lte(0)) return [];
  if (excess.lt(smallest.amount))
    return [{ ...smallest, amount: Big(smallest.amount).minus(excess).toNumber() }];
  const others = payments.filter((payment) => payment !== smallest);
  return [{ ...smallest, amount: 0 }, ...loweredPayments(others, total)];
}

export const paidDateProblem = (paidDate, today) =>
  paidDate > today ? 'A payment cannot be dated after today.' : null;

export function refundProblem(thread, amount) {
  const most = refundable(thread);
  return amount > most ? `Refund ${formatMoney(most)} at most.` : null;
}
