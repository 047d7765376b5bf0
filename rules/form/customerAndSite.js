// Whom an estimate is for, and where.
import { omit, pick } from '../objects.js';
import { readEmail } from '../text/email.js';
import { isPhoneNumber, searchText, searchWords } from '../text/search.js';
import { asTyped } from './fieldReaders.js';

export const NO_CUSTOMER = {
  customerId: null,
  // The stored customer's switch. One who is being typed in has their own.
  taxExempt: false,
  newCustomer: null,
  // A half-typed customer waits here while a stored one is chosen.
  setAsideCustomer: null,
};

const NO_LOCATION = {
  lat: null,
  lon: null,
  // 'asked' or 'unasked' for a fix taken by this form, and null for an earlier job's.
  fix: null,
  // The address that the coordinates go with. A blank one goes with whatever is typed.
  locatedAddress: '',
};

// `pastAddress` is the address as an earlier job gave it, which belongs to that job's customer.
export const NO_SITE = { siteAddress: '', pastAddress: '', ...NO_LOCATION };

export function siteOf(job) {
  const address = asTyped(job.siteAddress);
  return {
    ...NO_SITE,
    ...pick(job, ['lat', 'lon']),
    siteAddress: address,
    pastAddress: address,
    locatedAddress: address,
  };
}

const wordsOf = (address) => `${searchText(address.replace(/[\s,]+/g, ' ').trim())} `;

/** "12 Dock Road, Unit 2" is still at 12 Dock Road, but Slip 14 is not at Slip 1. */
const isAt = (address, place) => !place.trim() || wordsOf(address).startsWith(wordsOf(place));

/** True where the address has become another, so that the owner must say if the coordinates hold. */
export const isLocationInDoubt = ({ lat, siteAddress, locatedAddress }) =>
  lat !== null && !isAt(siteAddress, locatedAddress);

export const keepLocation = (form) => ({ ...form, locatedAddress: '' });

export const clearLocation = (form) => ({ ...form, ...NO_LOCATION });

export const standAtSite = (form, { lat, lon }) => ({
  ...clearLocation(form),
  lat,
  lon,
  fix: 'asked',
});

const hasPastSite = ({ pastAddress, siteAddress }) =>
  Boolean(pastAddress) && isAt(siteAddress, pastAddress);

/** A fix that the owner did not ask for only fills a gap. */
export const standNearSite = (form, place) =>
  form.lat !== null || hasPastSite(form) ? form : { ...standAtSite(form, place), fix: 'unasked' };

/** An address typed here stays, as does a fix that was asked for. The rest follows the customer. */
function siteForCustomer(form, lastJob) {
  if (form.siteAddress.trim() && !hasPastSite(form)) return {};
  const hasLastSite = Boolean(lastJob?.siteAddress) || Number.isFinite(lastJob?.lat);
  if (hasLastSite && form.fix !== 'asked') return siteOf(lastJob);
  return form.fix ? omit(NO_SITE, Object.keys(NO_LOCATION)) : NO_SITE;
}

/** A tax typed for this estimate waits while its customer is exempt. */
function taxFor({ adjusted, setAsideTax }, { taxExempt }) {
  const taxPct = adjusted.taxPct ?? setAsideTax ?? null;
  if (taxExempt) return { adjusted: omit(adjusted, ['taxPct']), setAsideTax: taxPct };
  return { adjusted: taxPct === null ? adjusted : { ...adjusted, taxPct }, setAsideTax: null };
}

export function chooseCustomer(form, customer, lastJob) {
  if (customer.id === form.customerId) return form;
  return {
    ...form,
    ...siteForCustomer(form, lastJob),
    customerId: customer.id,
    taxExempt: customer.taxExempt,
    newCustomer: null,
    setAsideCustomer: form.newCustomer ?? form.setAsideCustomer,
    ...taxFor(form, customer),
  };
}

function fieldFor(search) {
  if (isPhoneNumber(search)) return 'phone';
  return readEmail(search) ? 'email' : 'name';
}

function isSearchedFor({ name, email, phone }, search) {
  const words = [name, email, phone].flatMap(searchWords).join(' ');
  return searchWords(search).every((word) => words.includes(word));
}

/** Goes on with a half-typed customer whom the search would find. Otherwise it starts one from the search. */
export function startCustomer(form, id, search) {
  const halfTyped = [form.newCustomer, form.setAsideCustomer].filter(Boolean);
  const newCustomer = halfTyped.find((typed) => isSearchedFor(typed, search)) ?? {
    name: '',
    email: '',
    phone: '',
    [fieldFor(search)]: search.trim(),
  };
  if (newCustomer === form.newCustomer) return form;
  return {
    ...form,
    ...siteForCustomer(form, null),
    ...taxFor(form, newCustomer),
    customerId: id,
    taxExempt: false,
    newCustomer,
    setAsideCustomer: halfTyped.find((typed) => typed !== newCustomer) ?? null,
  };
}

export function typeCustomer(form, fields) {
  const newCustomer = { ...form.newCustomer, ...fields };
  return { ...form, newCustomer, ...('taxExempt' in fields && taxFor(form, newCustomer)) };
}

/** Brings the form up to date with its stored customer, who is null once deleted. */
export function followCustomer(form, customer) {
  if (form.newCustomer || !form.customerId) return form;
  if (!customer) return { ...form, customerId: null, taxExempt: false };
  return customer.taxExempt === form.taxExempt ? form : { ...form, taxExempt: customer.taxExempt };
}

export const isTaxExempt = ({ newCustomer, taxExempt }) =>
  Boolean(newCustomer ? newCustomer.taxExempt : taxExempt);
