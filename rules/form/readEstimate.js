// From a typed estimate to the fields that a job stores.
import { dequal } from 'dequal';
import { MAX_PRICE_CHARS } from '../limits.js';
import { memoize } from '../memoize.js';
import { isEmpty, pick } from '../objects.js';
import { NOTHING_ON_TOP } from '../pricing/bill.js';
import { estimateOf, PRICE_FIELDS, TOTAL_FIELDS } from '../pricing/storedPrice.js';
import { refuseUnless } from '../refusal.js';
import { LEAD_ITEMS } from '../trade.js';
import { DETAILS_FORM, readDetails } from './details.js';
import { findItem } from './lists.js';
import { optionalText, readFields } from './fieldReaders.js';
import { hasLead, leadAnswer, strayLeadExtras } from './leadPaint.js';
import { CUSTOMER_FORM } from './plainForms.js';
import { quote } from './quote.js';
import { isLocationInDoubt } from './customerAndSite.js';

const WORDS = { siteAddress: optionalText('address'), description: optionalText('paragraph') };

// Each group is saved whole or not at all, or a total could part from its rates.
const FIELD_GROUPS = [
  [...PRICE_FIELDS, ...TOTAL_FIELDS, ...Object.keys(NOTHING_ON_TOP)],
  ['siteAddress', 'lat', 'lon'],
  ...['customerId', 'outdoor', 'description', ...Object.keys(DETAILS_FORM)].map((key) => [key]),
];

const unansweredLead = (form) =>
  Object.keys(LEAD_ITEMS)
    .filter((item) => hasLead(form.surfaces) && !leadAnswer(form, item))
    .map((item) => [item, `Price ${item}, or mark it not included.`]);

/** All that Save needs. `fields` is null while the form or any of its items has an error. */
export const readEstimate = memoize((form, settings) => {
  const priced = quote(form, settings);
  const customer = form.newCustomer && readFields(CUSTOMER_FORM, form.newCustomer);
  const words = readFields(WORDS, form);
  const details = readDetails(form, settings, priced.price?.total);
  const errors = {
    ...(form.customerId ? customer?.errors : { customerId: 'Choose a customer.' }),
    ...priced.errors,
    ...Object.fromEntries(unansweredLead(form)),
    ...(strayLeadExtras(form).length > 0 && { strayLead: 'Keep this charge, or remove it.' }),
    ...words.errors,
    ...details.errors,
    ...(isLocationInDoubt(form) && { location: 'Keep the GPS location, or remove it.' }),
  };
  const isWhole = [{ errors }, ...Object.values(priced.items)].every((read) =>
    isEmpty(read.errors),
  );
  const fields = isWhole
    ? {
        ...priced.job,
        ...words.values,
        ...details.values,
        ...pick(form, ['customerId', 'lat', 'lon', 'outdoor']),
      }
    : null;
  return { errors, fields, newCustomer: customer?.values };
});

/** Only shapes by the hundred can fill a job so far that its notes and its sent copy would not fit. */
export const refuseIfTooLarge = (fields) =>
  refuseUnless(
    JSON.stringify(pick(fields, PRICE_FIELDS)).length <= MAX_PRICE_CHARS,
    'This estimate has too many shapes to save. Use Quantity for repeats, or split it in two.',
  );

/** A newer release may have written fields that this form has no place for. They stay on their item. */
function withUnknownFields(before, fields) {
  const saved = estimateOf(before);
  const over = (list) =>
    fields[list].map((item) => ({ ...findItem(saved, list, item.id), ...item }));
  return { ...fields, surfaces: over('surfaces'), extras: over('extras') };
}

/** The fields that an edit changed, so that it leaves the rest as another phone may have set them. */
export function editedFields(before, typedFields) {
  const fields = withUnknownFields(before, typedFields);
  // The lines follow from the rest, and stay as they were stored while none of that changes.
  const differs = (key) => key !== 'lines' && !dequal(before[key], fields[key]);
  return pick(fields, FIELD_GROUPS.filter((group) => group.some(differs)).flat());
}
