// Tax and total over a customer's lines. An estimate and its bill both add up here.
import { percentOf, sum, toCents, ZERO } from './money.js';

export const amountOf = (charges) => sum(charges.map(({ amount }) => amount));

const atLeastZero = (amount) => (amount.lt(0) ? ZERO : amount);

/**
 * `charges` are the lines besides the blasting and the top-up, each `{ amount, taxable }`. The total is
 * rounded once, and the blasting line takes the odd cent. `problem` says why a discount is too large.
 */
export function totalUp(blasting, topUp, charges, taxPct) {
  const others = topUp.plus(amountOf(charges));
  const beforeTax = blasting.plus(others);
  const taxed = beforeTax.minus(amountOf(charges.filter(({ taxable = true }) => !taxable)));
  const tax = percentOf(atLeastZero(taxed), taxPct);
  const [taxAmt, total] = [toCents(tax), toCents(atLeastZero(beforeTax).plus(tax))];
  const problem =
    (beforeTax.lt(0) && 'The discount is more than the price.') ||
    (taxPct > 0 &&
      taxed.lt(0) &&
      'The discount is more than the taxed part of the price. Switch off its tax.') ||
    null;
  return { blasting: total.minus(taxAmt).minus(others), topUp, taxAmt, total, problem };
}
