import { randomInt } from 'node:crypto';
import { demand, HttpError } from './errors.js';
import { hashOf, newSecret } from './secrets.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const RESEND_WAIT_MS = MINUTE_MS;

const QUOTAS = {
  emailCodes: [5, HOUR_MS, 'Too many codes for this email. Try again in an hour.'],
  emailFailures: [20, DAY_MS, 'Too many wrong codes for this email. Try again tomorrow.'],
  addressCodes: [30, HOUR_MS, 'Too many codes from this network. Try again in an hour.'],
  addressFailures: [60, HOUR_MS, 'Too many wrong codes from this network. Try again in an hour.'],
};

/** One-time codes. A caller is `{ email, ip }`, where a null ip has no quota. */
export function createSignInCodes({ codes, transaction }, now) {
  function checkQuota(quota, subject) {
    const [most, windowMs, message] = QUOTAS[quota];
    demand(
      subject === null || codes.countAttempts(quota, subject, now() - windowMs) < most,
      429,
      message,
    );
  }

  const spendQuota = (quota, subject) =>
    subject === null || codes.addAttempt(quota, subject, now());

  function liveCode(email) {
    const code = codes.find(email);
    return code && code.tries < TRIES_PER_CODE && now() < code.issuedAt + CODE_MINUTES * MINUTE_MS
      ? code
      : null;
  }

  // Returns its verdict rather than throwing it, which would roll back the count of failures.
  const tryCode = transaction(({ email, ip }, typed) => {
    checkQuota('addressFailures', ip);
    checkQuota('emailFailures', email);
    const code = liveCode(email);
    if (code?.hash === hashOf(`${code?.salt}${typed.replace(/[\s-]/g, '')}`)) {
      codes.drop(email);
      return null;
    }
    codes.countTry(email);
    spendQuota('addressFailures', ip);
    spendQuota('emailFailures', email);
    return liveCode(email)
      ? 'That code is not right. Check it and try again.'
      : 'That code no longer works. Ask for a new one.';
  });

  return {
    issue: transaction(({ email, ip }) => {
      codes.prune(now() - DAY_MS);
      checkQuota('addressCodes', ip);
      checkQuota('emailCodes', email);
      const waitMs = (liveCode(email)?.issuedAt ?? -Infinity) + RESEND_WAIT_MS - now();
      demand(
        waitMs <= 0,
        429,
        `A code is on its way. You can ask for another in ${Math.ceil(waitMs / 1000)} seconds.`,
      );
      const code = String(randomInt(100_000_000)).padStart(8, '0');
      const salt = newSecret();
      codes.put({ email, salt, hash: hashOf(`${salt}${code}`), issuedAt: now() });
      spendQuota('addressCodes', ip);
      spendQuota('emailCodes', email);
      return code;
    }),

    /** A code that was never mailed must not hold up, or count against, the next one. */
    withdraw: transaction(({ email }) => {
      codes.drop(email);
      codes.dropLastAttempt('emailCodes', email);
    }),

    redeem(caller, typed) {
      const problem = tryCode(caller, typed);
      if (problem) throw new HttpError(401, problem);
    },
  };
}
