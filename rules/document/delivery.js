// Whether the customer has a document, and whether it has changed since. Unlike the queue of emails,
// this is on the job and the invoice, so every phone knows it.
import stringify from 'safe-stable-stringify';
import { pick } from '../objects.js';

/** Only an email made this estimate Sent, and that email was refused. So no answer can come. */
export const isUndelivered = (job) =>
  job.estimateStatus === 'sent' && job.undeliveredRevision === job.revision;

/** No phone has emailed or shared it. Of one that holds only the spec's fields, that is not known. */
export const isNotSent = (invoice) => Boolean(invoice.issuedAs) && !invoice.lastSent;

// Empty fields are left out, so that one which a later release adds does not count as a change.
const withoutEmpty = (_key, value) => (value && value.length !== 0 ? value : undefined);

/** A short stand-in for what a document charges and to whom. Its number and payments are no part of it. */
export function digestOf(document) {
  const content = pick(document, ['business', 'customer', 'work', 'total', 'dueDate']);
  let hash = 0;
  for (const character of stringify(content, withoutEmpty))
    hash = (Math.imul(hash, 31) + character.codePointAt(0)) >>> 0;
  return hash;
}

/** An invoice's `lastSent`, once this document of it has gone out. */
export const sentCopyOf = (document) => ({
  digest: digestOf(document),
  isRevised: Boolean(document.isRevised),
});

/** An invoice is revised from when it first differs from a copy that went out. */
export const isRevisedSince = (lastSent, document) =>
  Boolean(lastSent) && (lastSent.isRevised || lastSent.digest !== digestOf(document));
