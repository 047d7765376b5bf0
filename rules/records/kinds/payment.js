import * as v from 'valibot';
import { limitProblem } from '../../limits.js';
import { formatDay } from '../../text/days.js';
import { formatMoney } from '../../text/format.js';
import { PAYMENT_METHODS } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';
import { amount, day, id, instant, oneOf, orNull, signedAmount } from '../../schemas.js';

/** A typed amount has its limits, as a refund too. A settling payment is as large as its bill needs. */
function amountProblem(payment) {
  if (payment.settledBill !== null) return payment.amount > 0 ? null : 'amount: must be above zero';
  const problem = limitProblem('payment', Math.abs(payment.amount));
  return problem && `amount: ${problem}`;
}

export const payment = {
  schema: v.looseObject({
    jobId: id,
    amount: signedAmount,
    method: oneOf(PAYMENT_METHODS),
    paidDate: day,
    recordedAt: orNull(instant),
    settledBill: orNull(amount),
  }),
  problem: amountProblem,
  belongsToJob: true,
  title: (_payment, { thread }) => `Payment on ${thread}`,
  labels: {
    amount: ['Amount', formatMoney],
    method: ['Paid by', labelFrom(PAYMENT_METHODS)],
    paidDate: ['Paid', formatDay],
  },
};
