// Exact arithmetic on amounts. Big.roundHalfUp rounds half away from zero.
import { Big } from 'big.js';

export const ZERO = Big(0);
const HUNDREDTH = Big(0.01);

export const toCents = (amount) => Big(amount).round(2, Big.roundHalfUp);

export const percentOf = (amount, percent) => amount.times(percent).times(HUNDREDTH);

// Its division stops at the whole number above, where Big's own would work out twenty decimals.
const WholeUp = Object.assign(Big(), { DP: 0, RM: Big.roundUp });

export const divideUp = (dividend, divisor) => Big(WholeUp(dividend).div(divisor));

export const sum = (amounts) => amounts.reduce((total, amount) => total.plus(amount), ZERO);

/**
 * Rounds each amount to the cent so that they add up to `total`. The first takes the odd cents. On a
 * job of a few cents that could take it below zero, so the rest passes to the next.
 */
function roundToTotal(amounts, total) {
  const rounded = amounts.map(toCents);
  let odd = Big(total).minus(sum(rounded));
  return rounded.map((amount) => {
    const taken = amount.plus(odd).lt(ZERO) ? amount.neg() : odd;
    odd = odd.minus(taken);
    return amount.plus(taken);
  });
}

/** As roundToTotal, with the largest amount taking the odd cents, and the earlier one on a tie. */
export function roundOnLargest(amounts, total) {
  const order = amounts
    .map((_, index) => index)
    .sort((a, b) => amounts[b].cmp(amounts[a]) || a - b);
  const rounded = roundToTotal(
    order.map((index) => amounts[index]),
    total,
  );
  return amounts.map((_, index) => rounded[order.indexOf(index)]);
}
