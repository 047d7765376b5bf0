import { invoiceIdOf } from '../rules/job/invoice';
import { stageOf } from '../rules/job/steps';
import { BUSINESS_ID } from '../rules/pricing/settings';
import { readCrew } from './crew';
import { customerOf, findJob, withdrawnInvoice } from './jobs';
import { photosOfJob } from './photos';
import { findRecord, isUnreadable } from './rows';
import { sendsOfJob } from './sends';
import { timeEntriesOfJob } from './timers';

export const THREAD_TOPICS = [
  'job',
  'invoice',
  'payment',
  'customer',
  'business',
  'crew',
  'timeEntry',
  'photo',
  'send',
];

/** All that a job's screen shows, or null if the job is gone. A newer release's job only `needsUpdate`. */
export async function readThread(sql, jobId) {
  const found = await findJob(sql, jobId);
  if (!found) return (await isUnreadable(sql, 'job', jobId)) ? { needsUpdate: true } : null;
  const { job, invoice } = found;
  return {
    ...found,
    customer: await customerOf(sql, job),
    business: await findRecord(sql, 'business', BUSINESS_ID),
    withdrawn: invoice ? null : await withdrawnInvoice(sql, jobId),
    invoiceNeedsUpdate: await isUnreadable(sql, 'invoice', invoiceIdOf(jobId)),
    stage: stageOf(job, invoice),
    crew: await readCrew(sql),
    timeEntries: await timeEntriesOfJob(sql, jobId),
    photos: await photosOfJob(sql, jobId),
    sends: await sendsOfJob(sql, jobId),
  };
}
