import { invoiceIdOf } from '../rules/job/invoice';
import { stageOf } from '../rules/job/steps';
import { BUSINESS_ID } from '../rules/pricing/settings';
import { readCrew } from './crew';
import { customerOf, findJob, withdrawnInvoice } from './jobs';
import { findRecord, isUnreadable, recordsOfJob } from './rows';
import { sendsOfJob } from './sends';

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

const oldestFirst = (records, field) =>
  records.sort((a, b) => Date.parse(a[field]) - Date.parse(b[field]));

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
    timeEntries: oldestFirst(await recordsOfJob(sql, 'timeEntry', jobId), 'start'),
    photos: oldestFirst(await recordsOfJob(sql, 'photo', jobId), 'takenAt'),
    sends: await sendsOfJob(sql, jobId),
  };
}
