// An email of a document, from the queue to its end.
//
//   queued     waiting for a signal, a number or its next try
//   stopping   cancelled after a try that may have reached the server, which has yet to say
//   emailed    the mail server took it
//   saved      the server has no mail server, and kept a file
//   late       it was cancelled, but had already gone
//   unknown    the mail server was handed it and never answered
//   refused    its address was refused
//   failed     it could not go for another reason
//   cancelled  by the owner, or by a change to the job
import { pick } from '../objects.js';

/** The wait after each failed try. They outlast a mail server that defers every new sender. */
export const RETRY_WAITS_MS = [2_000, 15_000, 60_000, 5 * 60_000, 15 * 60_000];

/** These stay on Today until the owner sends again or dismisses them. */
export const TROUBLE_STATES = ['late', 'unknown', 'refused', 'failed', 'cancelled'];

export const neverWent = ({ state }) => ['refused', 'failed', 'cancelled'].includes(state);

/** What an email must still say when it goes. The server checks it against the job that it holds. */
export const figuresOf = (document) =>
  pick(
    document,
    document.kind === 'invoice' ? ['total', 'balance', 'dueDate'] : ['total', 'revision'],
  );

/** Why a queued document is no longer on offer, or null. `found` is its job and invoice, if any. */
export function lapseOf({ kind, revision, customerId }, found) {
  if (!found) return 'The job was deleted';
  const { job, invoice } = found;
  if (customerId && customerId !== job.customerId) return 'The job was given to another customer';
  if (kind === 'invoice') return invoice ? null : 'The invoice was withdrawn';
  // Added work raises an accepted job's revision, and the email then goes with that work on it.
  if (job.estimateStatus === 'accepted') return null;
  if (job.estimateStatus === 'declined') return 'The estimate was marked declined';
  if (job.estimateStatus === 'draft') return 'The estimate went back to Draft';
  return job.revision === revision ? null : 'The estimate was revised';
}

export const sendsOfRevision = (sends, job) =>
  sends.filter(
    ({ document }) => document.kind === 'estimate' && document.revision === job.revision,
  );

/** True if only an email made this estimate Sent, and the customer cannot have had it. */
export function canUnsend(job, sends) {
  const tries = sendsOfRevision(sends, job);
  return (
    job.estimateStatus === 'sent' &&
    tries.some(({ madeSent }) => madeSent) &&
    tries.every(neverWent)
  );
}

/** Which of sendDocument's choices the owner has yet to make for this address, or null. */
export function nextQuestion({ customer, waitingFor, bounced }, address, { instead, saveAddress }) {
  const others = waitingFor.filter((waiting) => waiting !== address);
  if (others.length > 0 && instead === undefined) return 'instead';
  const isInNeed =
    !customer.email ||
    bounced.includes(customer.email) ||
    (instead && others.includes(customer.email));
  const canSave = customer.id && isInNeed && address !== customer.email;
  return canSave && saveAddress === undefined ? 'saveAddress' : null;
}
