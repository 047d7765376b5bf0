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
//   held       its total is not the one that its sender saw, so it waits to be sent again
//   cancelled  by the owner, or by a change to the job
import { isCalledOff, isShown } from '../job/steps.js';
import { pick } from '../objects.js';

/** These stay on Today until the owner sends again or dismisses them. */
export const TROUBLE_STATES = ['late', 'unknown', 'refused', 'failed', 'held', 'cancelled'];

export const isOpen = ({ state }) => ['queued', 'stopping'].includes(state);

export const went = ({ state }) => ['emailed', 'saved'].includes(state);

export const wasRejected = ({ state }) => ['refused', 'failed'].includes(state);

export const neverWent = ({ state }) => ['refused', 'failed', 'held', 'cancelled'].includes(state);

/** What an email must still say when it goes. The server checks it against the job that it holds. */
export function figuresOf(document) {
  if (document.kind === 'invoice') return pick(document, ['total', 'balance', 'dueDate']);
  return pick(document, [
    'total',
    'revision',
    ...(document.calledOffDate ? ['calledOffDate'] : []),
  ]);
}

/** Why a queued document is no longer on offer, or null. */
export function whyWithdrawn({ kind, revision, customerId, calledOffDate }, job, invoice) {
  if (!job || !isShown(job, invoice)) return 'The job was deleted';
  if (customerId && customerId !== job.customerId) return 'The job was given to another customer';
  if (kind === 'invoice') return invoice ? null : 'The invoice was withdrawn';
  if (isCalledOff(job) && !calledOffDate) return 'The job was called off';
  // Added work raises an accepted job's revision, which is no new offer.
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
