// The fields of each plain form, and how each is read.
import { formatNumber } from '../text/format.js';
import { readLimited } from '../text/numbers.js';
import {
  asChosen,
  asSwitched,
  numberOrZero,
  optionalEmail,
  optionalText,
  requiredName,
  requiredNumber,
} from './fieldReaders.js';

export const BUSINESS_FORM = {
  name: requiredName('Enter the business name.'),
  logoId: (logoId) => ({ value: logoId || null }),
  phone: optionalText('phone'),
  address: optionalText('address'),
  laborRate: requiredNumber('laborRate'),
  travelFee: numberOrZero('travelFee'),
  markupPct: numberOrZero('markupPct'),
  taxPct: numberOrZero('taxPct'),
  setupHours: numberOrZero('setupHours'),
  minimumCharge: numberOrZero('minimumCharge'),
  terms: optionalText('page'),
  invoiceTerms: optionalText('page'),
  locationMode: asChosen,
};

export const CUSTOMER_FORM = {
  name: requiredName("Enter the customer's name."),
  email: optionalEmail,
  phone: optionalText('phone'),
  billingAddress: optionalText('address'),
  taxExempt: asSwitched,
  notes: optionalText('page'),
};

export const NOTES_FORM = { notes: optionalText('page') };

export const CREW_FORM = {
  name: requiredName("Enter the crew member's name."),
  phone: optionalText('phone'),
  active: asChosen,
};

/** `next` is the number that the next document would get as things stand. */
export const nextNumberReader = (next) => (text) => {
  const read = readLimited('firstNumber', text.replace(/^\s*#/, ''));
  return read.value < next
    ? { error: `Numbers only move up. Enter ${formatNumber(next)} or more.` }
    : read;
};
