// The fields of each plain form, and how each is read.
import { formatNumber } from '../text/format.js';
import { readLimited } from '../text/numbers.js';
import { readDeposit } from './details.js';
import {
  asChosen,
  asSwitched,
  numberOrZero,
  optionalEmail,
  optionalNumber,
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
  hoursPerDay: requiredNumber('hoursPerDay'),
  chargesEachDay: asSwitched,
  nozzle: (choice) => ({ value: Number(choice) || null }),
  nozzlePsi: (choice) => ({ value: Number(choice) }),
  validDays: optionalNumber('validDays'),
  deposit: readDeposit,
  depositBy: asChosen,
  daysToPay: requiredNumber('daysToPay'),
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

/** Any number above the `last` that was given, so that a slip can be put right until it is used. */
export const nextNumberReader = (last) => (text) => {
  const read = readLimited('firstNumber', text.replace(/^\s*#/, ''));
  return read.value <= last
    ? { error: `Number ${last} has been given. Enter ${formatNumber(last + 1)} or more.` }
    : read;
};
