// The fields of each plain form, and how each is read.
import {
  asChosen,
  asSwitched,
  numberOrZero,
  optionalEmail,
  optionalText,
  requiredName,
  requiredNumber,
} from './fieldReaders.js';
import { formatNumber } from '../text/format.js';
import { readLimited } from '../text/numbers.js';

const firstNumber =
  (least = 1) =>
  (text) => {
    const read = readLimited('firstNumber', text.trim() || String(least));
    return read.value < least
      ? { error: `Enter ${formatNumber(least)} or more. Numbers only move up.` }
      : read;
  };

/** `saved` is the business as it stands, or null before Setup. */
export const businessForm = (saved) => ({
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
  firstEstimateNumber: firstNumber(saved?.firstEstimateNumber),
  firstInvoiceNumber: firstNumber(saved?.firstInvoiceNumber),
  locationMode: asChosen,
});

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
