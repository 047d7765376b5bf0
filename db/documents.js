import { documentOf } from '../rules/document/content';
import { isNotSent, isUndelivered, sentCopyOf } from '../rules/document/delivery';
import { canUnsend, neverWent, sendsOfRevision, wasRejected, went } from '../rules/document/sends';
import { isDraft } from '../rules/job/steps';
import { refuseUnless } from '../rules/refusal';
import { customerOf, findJob, needJob, stepJob, withParties } from './jobs';
import { editRecord } from './records';
import {
  cancelSend,
  dropSend,
  findSend,
  queueSend,
  sendsOfJob,
  sendsOfKind,
  troubledSends,
} from './sends';

export const DOCUMENT_TOPICS = ['job', 'invoice', 'payment', 'customer', 'business', 'send'];

/** The document as it would go out now, and the job that it is drawn from. Null if either is gone. */
export async function readDocument(sql, jobId, kind) {
  const found = await findJob(sql, jobId);
  if (!found || (kind === 'invoice' && !found.invoice)) return null;
  const document = documentOf(kind, await withParties(sql, found, kind));
  return { ...found, document: { ...document, customerId: found.job.customerId } };
}

/** A document, with what its preview must ask before sending it, and the message of a try to be made again. */
export async function readPreview(sql, jobId, kind) {
  const found = await readDocument(sql, jobId, kind);
  if (!found) return null;
  const sends = await sendsOfJob(sql, jobId);
  const tries = sends.filter(({ document }) => document.kind === kind);
  const last = tries.findLast(({ document }) => document.customerId === found.job.customerId);
  return {
    ...found,
    customer: await customerOf(sql, found.job),
    waitingFor: addressesOf(tries, 'queued'),
    bounced: addressesOf(sends, 'refused'),
    unsentMessage: last && !went(last) ? last.message : null,
  };
}

const addressesOf = (sends, state) =>
  sends.filter((send) => send.state === state).map(({ recipient }) => recipient);

/** Until the customer holds a copy, a frozen document takes their saved or corrected address. */
async function correctPrintedAddress(sql, jobId, kind, recipient) {
  const { job, invoice, customer, bounced } = await readPreview(sql, jobId, kind);
  const sends = await sendsOfKind(sql, jobId, kind);
  const [entity, id, field, frozen, hasNoCopy] =
    kind === 'invoice'
      ? [
          'invoice',
          invoice.id,
          'issuedAs',
          invoice.issuedAs,
          isNotSent(invoice) && sends.every(neverWent),
        ]
      : ['job', jobId, 'sentAs', job.sentAs, isUndelivered(job) || canUnsend(job, sends)];
  if (!frozen || !hasNoCopy) return;
  if (recipient !== customer.email && !bounced.includes(frozen.customer.email)) return;
  const corrected = { ...frozen, customer: { ...frozen.customer, email: recipient } };
  await editRecord(sql, entity, id, { [field]: corrected });
}

/**
 * `saveAddress` keeps the recipient on the customer. `instead` cancels emails waiting for others.
 * `message` is a template from rules/document/letter.js, or null for the usual one.
 */
export async function sendDocument(sql, jobId, kind, recipient, choices = {}) {
  const { saveAddress, instead, message = null } = choices;
  const { job, invoice } = await needJob(sql, jobId, 'sendPdf');
  refuseUnless(kind === 'estimate' || invoice, 'This invoice was withdrawn.');
  const customer = await customerOf(sql, job);
  if (saveAddress && customer.id)
    await editRecord(sql, 'customer', customer.id, { email: recipient });
  for (const send of instead ? await sendsOfKind(sql, jobId, kind) : []) {
    if (send.recipient !== recipient) await cancelSend(sql, send.sendId);
  }
  await correctPrintedAddress(sql, jobId, kind, recipient);
  const madeSent = kind === 'estimate' && (isDraft(job) || isUndelivered(job));
  if (madeSent && isDraft(job)) await stepJob(sql, jobId, 'send');
  if (madeSent) await editRecord(sql, 'job', jobId, { undeliveredRevision: null });
  const { document } = await readDocument(sql, jobId, kind);
  await queueSend(sql, { jobId, recipient, document, message, madeSent });
  // This starts a sync, which finds out whether there is a signal, and what other phones have changed.
  sql.announce('edit');
}

/** Notes on the job or its invoice, for every phone, that the customer may now hold this document. */
export async function recordCopySent(sql, jobId, document) {
  const { job, invoice } = (await findJob(sql, jobId)) ?? {};
  if (document.kind === 'invoice' && invoice)
    await editRecord(sql, 'invoice', invoice.id, { lastSent: sentCopyOf(document) });
  else if (job && isUndelivered(job))
    await editRecord(sql, 'job', jobId, { undeliveredRevision: null });
}

/** Makes one of the changes in db/sends.js that may end an email, then tells other phones how it ended. */
export async function recordOutcome(sql, change, { sendId, jobId }, ...details) {
  await change(sql, sendId, ...details);
  const send = await findSend(sql, sendId);
  if (['emailed', 'late', 'unknown'].includes(send?.state))
    return recordCopySent(sql, jobId, send.document);
  const job = send && wasRejected(send) && (await findJob(sql, jobId))?.job;
  if (job && canUnsend(job, await sendsOfJob(sql, jobId)))
    await editRecord(sql, 'job', jobId, { undeliveredRevision: job.revision });
}

/** Back to Draft with no new revision, for an estimate that never reached the customer. */
export async function unsendEstimate(sql, jobId) {
  const { job } = await needJob(sql, jobId);
  const sends = await sendsOfJob(sql, jobId);
  refuseUnless(canUnsend(job, sends), 'The customer may have this estimate. Use Back to Draft.');
  await editRecord(sql, 'job', jobId, {
    estimateStatus: 'draft',
    sentDate: null,
    sentAs: null,
    undeliveredRevision: null,
  });
  for (const { sendId } of sendsOfRevision(sends, job)) await dropSend(sql, sendId);
}

/** Emails that need the owner. Each has its document's number, which it may not have been queued with. */
export async function readEmailTrouble(sql) {
  const sends = await troubledSends(sql);
  for (const { jobId, document } of sends) {
    const now = await readDocument(sql, jobId, document.kind);
    document.label = now?.document.label ?? document.label;
  }
  return sends;
}
