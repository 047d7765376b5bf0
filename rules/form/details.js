// What an estimate says beside its price: a title, a reference, its validity, a deposit and its terms.
import { DEPOSIT_LIMIT } from '../limits.js';
import { mapValues, pick } from '../objects.js';
import { countOf, formatDeposit, formatMoney, joinWithDots } from '../text/format.js';
import { readLimited } from '../text/numbers.js';
import { asTyped, optionalName, optionalNumber, optionalText, readFields } from './fieldReaders.js';

/** A sign typed with the number says which is meant. */
export function readDeposit(text, { depositBy }) {
  if (!/[^\s0.%$]/.test(text)) return { value: null };
  const by = (text.includes('%') && 'percent') || (text.includes('$') && 'dollars') || depositBy;
  const { value, error } = readLimited(DEPOSIT_LIMIT[by], text);
  return error ? { error } : { value: { by, value } };
}

export const typedDeposit = (deposit) => ({
  deposit: asTyped(deposit?.value),
  depositBy: deposit?.by ?? 'percent',
});

export const DETAILS_FORM = {
  title: optionalName,
  reference: optionalName,
  validDays: optionalNumber('validDays'),
  deposit: readDeposit,
  terms: optionalText('page'),
};

/** A null follows Settings, until the owner types over it. */
export const NO_DETAILS = {
  title: '',
  reference: '',
  validDays: null,
  deposit: null,
  depositBy: null,
  terms: null,
};

export const typedDetails = (job) => ({
  ...mapValues(pick(job, ['title', 'reference', 'validDays']), asTyped),
  ...typedDeposit(job.deposit),
  terms: job.terms,
});

/** A reference belongs to one order. Where the job had no validity or deposit, today's usual ones apply. */
export const copiedDetails = (job) => ({
  ...typedDetails(job),
  reference: '',
  ...(!job.validDays && pick(NO_DETAILS, ['validDays'])),
  ...(!job.deposit && pick(NO_DETAILS, ['deposit', 'depositBy'])),
});

export function detailsAsShown(form, { business }) {
  const usual = {
    validDays: asTyped(business.validDays),
    ...typedDeposit(business.deposit),
    terms: asTyped(business.terms),
  };
  return mapValues(NO_DETAILS, (_, key) => form[key] ?? usual[key]);
}

/** `total` is the estimate's, if it has one yet. */
export function readDetails(form, settings, total) {
  const { values, errors } = readFields(DETAILS_FORM, detailsAsShown(form, settings));
  const isOverTotal = values.deposit?.by === 'dollars' && values.deposit.value > total;
  return {
    values: { ...values, terms: form.terms === null ? null : (values.terms ?? '') },
    errors: {
      ...errors,
      ...(isOverTotal && { deposit: `That is more than the total of ${formatMoney(total)}.` }),
    },
  };
}

/** The details that an estimate has, on one line. */
export const detailsInWords = ({ title, reference, validDays, deposit, terms }) =>
  joinWithDots(
    title,
    reference,
    validDays && `Valid ${countOf(validDays, 'day')}`,
    deposit && `${formatDeposit(deposit)} deposit`,
    terms !== null && (terms ? 'Its own terms' : 'No terms'),
  );
