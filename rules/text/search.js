import removeAccents from 'remove-accents';

const MAX_WORDS = 8;
const FEWEST_PHONE_DIGITS = 7;

/** Text as search compares it: "Peña's" and "PENAS" are the same, as are "Đặng" and "dang". */
const fold = (text) =>
  removeAccents(text.normalize('NFD').replace(/[\u0300-\u036f'’.,#()+-]/g, '')).toLowerCase();

/** A phone number's digits without the US country code, which people give only some of the time. */
export const phoneDigits = (text) =>
  text.replace(/^\s*\+\s*1|\D/g, '').replace(/^1(?=\d{10}$)/, '');

export const isPhoneNumber = (text) =>
  /^[\d\s().+-]+$/.test(text) && text.replace(/\D/g, '').length >= FEWEST_PHONE_DIGITS;

export const searchWords = (text) =>
  isPhoneNumber(text)
    ? [phoneDigits(text)]
    : fold(text).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);

export const searchText = (...parts) => fold(parts.filter(Boolean).join(' '));
