// The fields of each form about an invoice or a payment, and how each is read.
import { paidDateProblem } from '../job/payments.js';
import { optionalText, requiredChoice, requiredNumber } from './fieldReaders.js';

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

export const WORDING_FORM = {
  siteAddress: optionalText('address'),
  description: optionalText('paragraph'),
};
