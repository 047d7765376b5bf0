// Each network that asks gets a code of its own, mailed to the same inbox. A stranger's asking and
// guessing then use up the stranger's code and limits, and leave the owner's alone.
import { randomInt } from 'node:crypto';
import { CODE_MINUTES } from '../rules/signIn.js';
import { demand, HttpError } from './errors.js';
import { THIS_COMPUTER } from './network.js';
import { hashOf, newSecret } from './secrets.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const TRIES_PER_CODE = 5;
const RESEND_WAIT_MS = MINUTE_MS;

const quota = (kind, per, most, windowMs, message) => ({ kind, per, most, windowMs, message });

const NETWORK_CODES = quota(
  'ask',
  'network',
  30,
  HOUR_MS,
  'Too many codes from this network. Try again in an hour.',
);
const NETWORK_MISSES = quota(
  'miss',
  'network',
  60,
  HOUR_MS,
  'Too many wrong codes from this network. Try again in an hour.',
);
const HOURLY_CODES = quota(
  'ask',
  'caller',
  5,
  HOUR_MS,
  'Too many codes for this email. Try again in an hour.',
);
const DAILY_CODES = quota(
  'ask',
  'caller',
  10,
  DAY_MS,
  'Too many codes for this email. Try again tomorrow, or from another network.',
);
// This bounds the mail and the guesses that many networks can make together.
const EMAIL_CODES = quota(
  'ask',
  'email',
  100,
  DAY_MS,
  'Too many codes for this email. Try again tomorrow, or where you signed in before.',
);
// A phone may leave Wi-Fi between asking and typing, so until these run out a code works anywhere.
const ROAMING_MISSES = quota('miss', 'email', 20, DAY_MS);

/** One-time codes. A caller is `{ email, network }`. */
export function createSignInCodes({ accounts, codes, transaction }, now) {
  const isWithin = ({ kind, per, most, windowMs }, caller) =>
    codes.countAttempts(kind, per, caller, now() - windowMs) < most;
  const check = (limit, caller) => demand(isWithin(limit, caller), 429, limit.message);

  const liveCodes = ({ email }) =>
    codes
      .allFor(email)
      .filter(
        ({ tries, issuedAt }) =>
          tries < TRIES_PER_CODE && now() < issuedAt + CODE_MINUTES * MINUTE_MS,
      );

  function codesOpenTo(caller) {
    const mayRoam = isWithin(ROAMING_MISSES, caller);
    return liveCodes(caller).filter(({ network }) => mayRoam || network === caller.network);
  }

  // Returns its verdict rather than throwing it, which would roll back the count of failures.
  const tryCode = transaction((caller, typed, mayEnter) => {
    if (caller.network !== THIS_COMPUTER) check(NETWORK_MISSES, caller);
    const digits = typed.replace(/[\s-]/g, '');
    const code = codesOpenTo(caller).find(({ salt, hash }) => hash === hashOf(salt + digits));
    if (code && mayEnter) {
      codes.drop(code);
      return null;
    }
    codes.countTry(caller);
    codes.addAttempt('miss', caller, now());
    return codesOpenTo(caller).length > 0
      ? 'That code is not right. Check it and try again.'
      : 'That code no longer works. Ask for a new one.';
  });

  return {
    issue: transaction((caller) => {
      codes.prune(now() - DAY_MS);
      if (caller.network !== THIS_COMPUTER) {
        check(NETWORK_CODES, caller);
        check(DAILY_CODES, caller);
        if (!accounts.knowsNetwork(caller)) check(EMAIL_CODES, caller);
      }
      check(HOURLY_CODES, caller);
      const last = liveCodes(caller).find(({ network }) => network === caller.network);
      const waitMs = last ? last.issuedAt + RESEND_WAIT_MS - now() : 0;
      demand(
        waitMs <= 0,
        429,
        `A code is on its way. You can ask for another in ${Math.ceil(waitMs / 1000)} seconds.`,
      );
      const code = String(randomInt(100_000_000)).padStart(8, '0');
      const salt = newSecret();
      codes.put({ ...caller, salt, hash: hashOf(salt + code), issuedAt: now() });
      codes.addAttempt('ask', caller, now());
      return code;
    }),

    /** A code that was never mailed must not hold up, or count against, the next one. */
    withdraw: transaction((caller) => {
      codes.drop(caller);
      codes.deleteLastAttempt('ask', caller);
    }),

    /** For an email that may not sign in, every code is wrong. */
    redeem(caller, typed, mayEnter) {
      const problem = tryCode(caller, typed, mayEnter);
      if (problem) throw new HttpError(401, problem);
    },
  };
}
