import { documentOf } from '../rules/document/content';
import { canUnsend, sendsOfRevision } from '../rules/document/sends';
import { isDraft } from '../rules/job/steps';
import { refuseUnless } from '../rules/refusal';
import { customerOf, findJob, needJob, stepJob, withParties } from './jobs';
import { editRecord } from './records';
import { cancelSend, dropSend, queueSend, sendsOfJob, troubledSends } from './sends';

export const DOCUMENT_TOPICS = ['job', 'invoice', 'payment', 'customer', 'business', 'send'];

/** The document as it would go out now, and the job that it is drawn from. Null if either is gone. */
export async function readDocument(sql, jobId, kind) {
  const found = await findJob(sql, jobId);
  if (!found || (kind === 'invoice' && !found.invoice)) return null;
  const document = documentOf(kind, await withParties(sql, found, kind));
  return { ...found, document: { ...document, customerId: found.job.customerId } };
}

/** A document, with what its preview must ask before sending it. */
export async function readPreview(sql, jobId, kind) {
  const found = await readDocument(sql, jobId, kind);
  if (!found) return null;
  const sends = await sendsOfJob(sql, jobId);
  const addresses = (wanted) => sends.filter(wanted).map(({ recipient }) => recipient);
  return {
    ...found,
    customer: await customerOf(sql, found.job),
    waitingFor: addresses(({ state, document }) => state === 'queued' && document.kind === kind),
    bounced: addresses(({ state }) => state === 'refused'),
  };
}

/** `saveAddress` keeps the recipient on the customer. `instead` cancels emails waiting for others. */
export async function sendDocument(sql, jobId, kind, recipient, { saveAddress, instead } = {}) {
  const { job, invoice } = await needJob(sql, jobId, 'sendPdf');
  refuseUnless(kind === 'estimate' || invoice, 'This invoice was withdrawn.');
  const customer = await customerOf(sql, job);
  if (saveAddress && customer.id)
    await editRecord(sql, 'customer', customer.id, { email: recipient });
  for (const send of instead ? await sendsOfJob(sql, jobId) : []) {
    if (send.document.kind === kind && send.recipient !== recipient)
      await cancelSend(sql, send.sendId);
  }
  const madeSent = kind === 'estimate' && isDraft(job);
  if (madeSent) await stepJob(sql, jobId, 'send');
  const { document } = await readDocument(sql, jobId, kind);
  await queueSend(sql, { jobId, recipient, document, madeSent });
}

/** Back to Draft with no new revision, for an estimate that never reached the customer. */
export async function unsendEstimate(sql, jobId) {
  const { job } = await needJob(sql, jobId);
  const sends = await sendsOfJob(sql, jobId);
  refuseUnless(canUnsend(job, sends), 'The customer may have this estimate. Use Back to Draft.');
  await editRecord(sql, 'job', jobId, { estimateStatus: 'draft', sentDate: null, sentAs: null });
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
