// From a typed estimate form to a price, and to the fields that a job stores.
import { dequal } from 'dequal';
import { priceJob, RATES } from '../pricing/priceJob.js';
import { CHOICES } from './estimateChanges.js';
import { numberOrZero, optionalText, readFields } from './fieldReaders.js';
import { isEmpty, pick } from '../objects.js';
import { formatMoney } from '../text/format.js';
import { CUSTOMER_FORM } from './plainForms.js';
import { readLimited } from '../text/numbers.js';
import { formatRate, RATE_LABELS } from '../pricing/rateLabels.js';
import { ratesFor } from '../pricing/settings.js';
import { mediaName } from '../trade.js';

const STORED_FIGURES = ['mediaLb', 'laborHours', 'subtotal', 'markupAmt', 'taxAmt', 'total'];

// Each group is saved whole or not at all, or a total could part from its rates.
const FIELD_GROUPS = [
  [...CHOICES, 'areaSqft', 'shapes', ...RATES, 'adjustedRates', ...STORED_FIGURES, 'lines'],
  ['siteAddress', 'lat', 'lon'],
  ['customerId'],
  ['outdoor'],
  ['description'],
];

/** True while the form should show its own field for the chosen media's price. */
export const asksMediaPrice = (form, settings) =>
  form.mediaTypeId !== null &&
  (form.mediaTypeId in form.mediaPrices || ratesFor(settings, form).pricePerLb === 0);

/** The price typed for an unpriced media. Zero is not one: that takes "No charge for media". */
export function readMediaPrice(form) {
  const text = form.mediaPrices[form.mediaTypeId] ?? '';
  const read = numberOrZero('pricePerLb')(text);
  if (read.value !== 0) return read;
  return {
    error: `Enter what ${mediaName(form.mediaTypeId).toLowerCase()} costs, or choose No charge for media.`,
  };
}

/** `{ errors, job, price }`, where `job` holds the priced fields. Both are null on any error. */
export function quote(form, settings) {
  const errors = {};
  const take = (field, { value, error }) => {
    if (error) errors[field] = error;
    return value;
  };
  if (CHOICES.some((key) => form[key] === null)) errors.jobType = 'Pick a job type.';
  const areaSqft = take('area', readLimited('areaSqft', form.area));
  const rates = ratesFor(settings, form);
  const adjustedRates = RATES.filter((key) => key in form.adjusted);
  if (asksMediaPrice(form, settings) && !adjustedRates.includes('pricePerLb')) {
    rates.pricePerLb = take('mediaPrice', readMediaPrice(form));
  }
  for (const key of adjustedRates) rates[key] = take(key, readLimited(key, form.adjusted[key]));
  if (!isEmpty(errors)) return { errors, job: null, price: null };

  const price = priceJob({ areaSqft, ...rates });
  const job = {
    ...pick(form, [...CHOICES, 'shapes']),
    areaSqft,
    ...rates,
    adjustedRates,
    ...pick(price, STORED_FIGURES),
    lines: price,
  };
  return { errors, job, price };
}

/** What stands between the form and a total, in a few words. */
export function stillNeeded(form, errors) {
  const [field] = Object.keys(errors);
  if (field === 'jobType') return 'Pick a job type';
  if (field === 'area') return form.area.trim() ? 'Check the area' : 'Enter the area';
  if (field === 'mediaPrice') return 'Enter the media price';
  return `Check the ${RATE_LABELS[field].label.toLowerCase()}`;
}

/** All that Save needs: the quote, the customer and the site. */
export function readEstimate(form, settings) {
  const priced = quote(form, settings);
  const customer = form.newCustomer && readFields(CUSTOMER_FORM, form.newCustomer);
  const words = readFields(
    { siteAddress: optionalText('address'), description: optionalText('paragraph') },
    form,
  );
  const errors = {
    ...(form.customerId ? customer?.errors : { customerId: 'Choose a customer.' }),
    ...priced.errors,
    ...words.errors,
  };
  const fields = isEmpty(errors)
    ? { ...priced.job, ...words.values, ...pick(form, ['customerId', 'lat', 'lon', 'outdoor']) }
    : null;
  return { errors, priced, fields, newCustomer: customer?.values };
}

/** The fields that an edit changed, so that it leaves the rest as another phone may have set them. */
export function editedFields(before, fields) {
  const touched = FIELD_GROUPS.filter((group) => !dequal(pick(before, group), pick(fields, group)));
  return pick(fields, touched.flat());
}

/** What Settings has changed under a saved Draft, where that moves its total. Otherwise null. */
export function rateChanges(job, settings) {
  const today = ratesFor(settings, job);
  const moved = RATES.filter((key) => !job.adjustedRates.includes(key) && today[key] !== job[key]);
  // A media that has lost its price is asked for, never quoted at $0.
  if (moved.includes('pricePerLb') && today.pricePerLb === 0) return null;
  const { total } = priceJob({ ...job, ...pick(today, moved) });
  if (total === job.total) return null;
  return [
    ...moved.map(
      (key) =>
        `${RATE_LABELS[key].label}: ${formatRate(key, job[key])} is now ${formatRate(key, today[key])}.`,
    ),
    `The total moves from ${formatMoney(job.total)} to ${formatMoney(total)}.`,
  ];
}
