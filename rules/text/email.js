import * as v from 'valibot';

const address = v.pipe(v.string(), v.maxLength(254), v.rfcEmail(), v.regex(/@.+\./));

// A keyboard puts spaces around the @ and the domain's first dot. Any other space may part two
// words, as in "Front Office office@example.com", and closing it would make a stranger's address.
const SPACED = /^([^\s@]+) *@ *([^\s@.]+) *\. *(\S+)$/;

/** One address in lower case, or null. */
export function readEmail(text) {
  if (typeof text !== 'string') return null;
  const typed = text.trim().replace(/[^\S\r\n]/g, ' ');
  const email = typed.replace(SPACED, '$1@$2.$3').toLowerCase();
  return v.is(address, email) ? email : null;
}
