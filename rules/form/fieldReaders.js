// Readers turn what a field holds into `{ value }` or `{ error }`.
import { getDefault } from 'valibot';
import { mapValues } from '../objects.js';
import { readEmail } from '../text/email.js';
import { formatNumber } from '../text/format.js';
import { TEXT_LIMITS } from '../limits.js';
import { readLimited } from '../text/numbers.js';

export const asChosen = (value) => ({ value });

export const requiredChoice = (error) => (value) => (value ? { value } : { error });

/** A switch. A stored value that lacks it has it off. */
export const asSwitched = (value) => ({ value: Boolean(value) });

export const optionalText = (limit) => (text) => {
  const value = text.trim();
  const most = TEXT_LIMITS[limit];
  if (value.length <= most) return { value: value || null };
  return {
    error: `Use ${formatNumber(most)} characters at most. This has ${formatNumber(value.length)}.`,
  };
};

export const optionalName = (text) => optionalText('name')(text.replace(/\s+/g, ' '));

export const requiredName = (error) => (text) => (text.trim() ? optionalName(text) : { error });

export function requiredEmail(text) {
  const value = readEmail(text);
  return value
    ? { value }
    : { error: 'Enter one email address and nothing else, such as name@example.com.' };
}

export const optionalEmail = (text) => (text.trim() ? requiredEmail(text) : { value: null });

export const requiredNumber = (key) => (text) => readLimited(key, text);

export const numberOrZero = (key) => (text) => readLimited(key, text.trim() || '0');

export const optionalNumber = (key) => (text) =>
  text.trim() ? readLimited(key, text) : { value: null };

/** Runs each reader on its field. A reader that depends on another field finds it in its second argument. */
export function readFields(readers, typed) {
  const values = {};
  const errors = {};
  for (const [key, read] of Object.entries(readers)) {
    const { value, error } = read(typed[key] ?? '', typed);
    if (error) errors[key] = error;
    else values[key] = value;
  }
  return { values, errors };
}

/** A stored value as a field shows it. */
export const asTyped = (value) => (typeof value === 'boolean' ? value : String(value ?? ''));

/** What each field of a surface's or an extra's table holds until the owner sets it. */
export const defaultsOf = (table) => mapValues(table, ({ schema }) => getDefault(schema) ?? null);
