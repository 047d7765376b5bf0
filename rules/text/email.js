import * as v from 'valibot';

const address = v.pipe(v.string(), v.maxLength(254), v.rfcEmail(), v.regex(/@.+\./));

/** One address in lower case without spaces, or null. */
export function readEmail(text) {
  if (typeof text !== 'string' || /[\r\n]/.test(text.trim())) return null;
  const email = text.replace(/\s/g, '').toLowerCase();
  return v.is(address, email) ? email : null;
}
