// The fields of each form about an invoice or a payment, and how each is read.
import { balanceOf, paidDateProblem } from '../job/payments.js';
import { billOf } from '../pricing/bill.js';
import { daysBetween, formatDay } from '../text/days.js';
import { formatMoney } from '../text/format.js';
import {
  numberOrZero,
  optionalName,
  optionalText,
  requiredChoice,
  requiredNumber,
} from './fieldReaders.js';

// Customers round up and tip, and a deposit may be entered weeks late. Past these, a slip is likelier.
const USUAL_OVERPAYMENT = 1.2;
const USUAL_DAYS_BACK = 90;

export const settlementForm = (today) => ({
  method: requiredChoice('Choose how it was paid.'),
  paidDate(value) {
    const error = paidDateProblem(value, today);
    return error ? { error } : { value };
  },
});

export const paymentForm = (today) => ({
  amount: requiredNumber('payment'),
  ...settlementForm(today),
});

export const paidDateDoubt = ({ paidDate }, today) =>
  daysBetween(paidDate, today) > USUAL_DAYS_BACK
    ? `${formatDay(paidDate)} is more than ${USUAL_DAYS_BACK} days ago.`
    : null;

export function amountDoubt({ amount }, thread) {
  const left = Math.max(0, balanceOf(thread));
  return amount > left * USUAL_OVERPAYMENT
    ? `${formatMoney(amount)} is well over the ${formatMoney(left)} that is left to pay.`
    : null;
}

export const REFERENCE_FORM = { reference: optionalName };

export const WORDING_FORM = {
  siteAddress: optionalText('address'),
  description: optionalText('paragraph'),
  ...REFERENCE_FORM,
};

/** An extra's id could be any word, "taxPct" too. */
export const quantityField = ({ id }) => `quantity:${id}`;

/** Bill what was used: a quantity for each extra on the bill, and the tax. */
export function usedForm(job) {
  const { extras, taxPct } = billOf(job);
  const forEach = (valueOf) =>
    Object.fromEntries(extras.map((extra) => [quantityField(extra), valueOf(extra)]));
  return {
    readers: { ...forEach(() => requiredNumber('extraQuantity')), taxPct: numberOrZero('taxPct') },
    stored: { ...forEach(({ quantity }) => quantity), taxPct },
    correctionsIn: (values) => ({
      quantities: Object.fromEntries(
        extras.map((extra) => [extra.id, values[quantityField(extra)]]),
      ),
      taxPct: values.taxPct,
    }),
  };
}
