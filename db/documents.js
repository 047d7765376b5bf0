import { documentOf } from '../rules/document/content';
import { customerOf, findJob, needJob, stepJob, withParties } from './jobs';
import { editRecord } from './records';
import { queueSend, sendsOfJob } from './sends';

/** The document as it would go out now, and the address to offer for it. */
export async function readDocument(sql, jobId, kind) {
  const found = await findJob(sql, jobId);
  if (!found) return null;
  const facts = await withParties(sql, found, kind);
  return {
    document: documentOf(kind, facts),
    email: facts.parties.customer.email,
    isDraft: kind === 'estimate' && found.job.estimateStatus === 'draft',
  };
}

export async function sendDocument(sql, jobId, kind, recipient) {
  const { job } = await needJob(sql, jobId);
  const customer = await customerOf(sql, job);
  const bounced = (await sendsOfJob(sql, jobId)).some(
    (send) => send.state === 'refused' && send.recipient === customer.email,
  );
  if (customer.id && (!customer.email || bounced))
    await editRecord(sql, 'customer', customer.id, { email: recipient });
  if (kind === 'estimate' && job.estimateStatus === 'draft') await stepJob(sql, jobId, 'send');
  await queueSend(sql, jobId, recipient, (await readDocument(sql, jobId, kind)).document);
}
