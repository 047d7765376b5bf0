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
