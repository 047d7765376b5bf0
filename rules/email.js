import * as z from 'zod/mini';

const address = z
  .email({ pattern: z.regexes.html5Email })
  .check(z.maxLength(254), z.regex(/@.+\./));

/** One address in lower case without spaces, or null. */
export function readEmail(text) {
  if (typeof text !== 'string' || /[\r\n]/.test(text.trim())) return null;
  const email = text.replace(/\s/g, '').toLowerCase();
  return address.safeParse(email).success ? email : null;
}
