// Why a mail server did not take a message, in words that point at what can put it right.
import { HttpError } from './errors.js';

/** `fault` is 'address', 'mailServer', or 'unknown' if the message may have gone. 422 is final. */
export class MailError extends HttpError {
  constructor(statusCode, fault, message, cause) {
    super(statusCode, message, { cause });
    this.fault = fault;
  }
}

export const outcomeUnknown = (cause) =>
  new MailError(
    422,
    'unknown',
    'The mail server never said whether it took this email, so it may have gone. If it does not arrive, send it again.',
    cause,
  );

const RECIPIENT_IS_FULL =
  /\b[45]\.2\.2\b|(?:mailbox|inbox|recipient|user).{0,40}(?:full|over quota)/i;
const SENDER_IS_OVER =
  /\b[45]\.4\.5\b|quota|(?:rate|sending|daily|hourly|relay) limit|limit exceeded|too many/i;
const RELAY_IS_DENIED =
  /\brelay(?:ing)?\b.{0,30}(?:denied|not (?:permitted|allowed))|(?:unable|permitted|allowed) to relay|authenticat/i;
const SENDER_IS_REFUSED = /\bsender\b|\b5\.7\.\d+\b/i;

// Many mail servers keep a refusal of the sender until the recipient is named, so the reply decides.
// The addresses are left out of it, since relay@quota.example is no cause.
function causeOf({ code, message, command, response = '', responseCode }) {
  const reply = response.replace(/\S+@\S+/g, '');
  if (code === 'EAUTH') return "The mail server refused this server's user name or password";
  if (code === 'ETLS' || (code === 'ESOCKET' && /certificate|SSL|TLS/.test(message)))
    return 'The mail server offers no secure connection that this server trusts';
  if (!responseCode) return 'The mail server cannot be reached';
  if (RECIPIENT_IS_FULL.test(reply)) return 'That mailbox is full';
  if (SENDER_IS_OVER.test(reply)) return "This server's mail account is over its sending limit";
  if (RELAY_IS_DENIED.test(reply))
    return 'The mail server does not let this server send through it';
  if (responseCode < 500) return 'The mail server is not taking mail just now';
  if (command === 'DATA') return 'The mail server refused this message';
  if (command === 'RCPT TO' && !SENDER_IS_REFUSED.test(reply)) return null;
  return 'The mail server refuses mail from this server';
}

/** Explains nodemailer's error. Once the whole message was handed over, only a reply shows that it did not go. */
export function explainMailError(error, wasHandedOver) {
  if (wasHandedOver && !error.responseCode) return outcomeUnknown(error);
  const cause = causeOf(error);
  const isFinal = error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);
  const reply = error.response ? `: ${error.response.replace(/\s+/g, ' ').slice(0, 200)}` : '.';
  return new MailError(
    isFinal ? 422 : 503,
    cause ? 'mailServer' : 'address',
    (cause ?? 'The mail server refused this address') + reply,
    error,
  );
}
