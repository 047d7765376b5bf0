import removeAccents from 'remove-accents';
import { idBehindLabel } from './label.js';
import { phoneDigits } from './phone.js';

const MAX_WORDS = 8;
const FEWEST_PHONE_DIGITS = 7;

/** Text as search compares it: "Peña's" and "PENAS" are the same, as are "Đặng" and "dang". */
const fold = (text) =>
  removeAccents(text.normalize('NFD').replace(/[\u0300-\u036f'’.,#()+-]/g, '')).toLowerCase();

export const isPhoneNumber = (text) =>
  /^[\d\s().+-]+$/.test(text) && text.replace(/\D/g, '').length >= FEWEST_PHONE_DIGITS;

// Numbers are listed without the US country code, which someone may type before any part of one.
const AFTER_COUNTRY_CODE = /^\s*(?:\+\s*1|1[\s.(-])[\s.(-]*(\d[\d\s().-]*)$/;

export function searchWords(text) {
  const national = AFTER_COUNTRY_CODE.exec(text)?.[1];
  if (national) return [phoneDigits(national)];
  if (isPhoneNumber(text)) return [phoneDigits(text).replace(/^1/, '')];
  return fold(text).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
}

export const searchText = (...parts) => fold(parts.filter(Boolean).join(' '));

/** "Invoice 4", "est #12", "12" or "D-4F09A2", as the `kinds` meant and a `number` or `idStart`. Else null. */
export function readDocumentQuery(text) {
  const [, word = '', label] = /^(est(?:imate)?|inv(?:oice)?)?[\s.#-]*(?:no\b[\s.]*)?([^]*)$/i.exec(
    text.trim(),
  );
  const kinds = ['estimate', 'invoice'].filter((kind) => kind.startsWith(word.toLowerCase()));
  const digits = label.replaceAll(',', '');
  if (/^\d{1,9}$/.test(digits)) return { kinds, number: Number(digits) };
  const idStart = idBehindLabel(label);
  return idStart ? { kinds, idStart } : null;
}
