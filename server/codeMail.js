import { setTimeout as pause } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { smtpOptions } from './mailer.js';
import { explainMailError } from './mailErrors.js';
import { CODE_MINUTES } from '../rules/signIn.js';

// Longer than the work of starting a message, which a stopwatch could otherwise pick out.
const ANSWER_AFTER_MS = 250;

/** Two ways to mail a sign-in code. Each rejects if the caller should hear that none is coming. */
export function createCodeMail({ smtpUrl }, mailer, log) {
  const send = (email, code) =>
    mailer.send(email, {
      to: email,
      subject: 'Your sign-in code',
      text: `Your Sandblasting Job Estimating code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.\n`,
    });

  /** Its outcome and its duration are the same whether or not the email may sign in. */
  async function sendDiscreetly(email, code, mayEnter) {
    // Logging in to the mail server, for every caller alike, still tells the owner of an outage.
    await nodemailer
      .createTransport(smtpOptions(smtpUrl))
      .verify()
      .catch((error) => Promise.reject(explainMailError(error, false)));
    const answerTime = pause(ANSWER_AFTER_MS);
    if (mayEnter)
      send(email, code).catch(({ message }) =>
        log.error({ cause: message }, 'A sign-in code was not mailed.'),
      );
    else log.warn('No sign-in code was mailed: the email has no account and is not in SIGNUP.');
    await answerTime;
  }

  return { send, sendDiscreetly };
}
