import { dayOf } from '../rules/text/days';
import { editedFields } from '../rules/form/readEstimate';
import { refuseUnless } from '../rules/refusal';
import { BUSINESS_ID } from '../rules/pricing/settings';
import { freezeParties, isShown, JOB_STEPS } from '../rules/job/steps';
import { UNKNOWN_CUSTOMER } from './customers';
import { readMemo } from './memos';
import { editRecord } from './records';
import { findRecord, recordsOfJob } from './rows';

/** A job and its invoice, or null if it is gone. */
export async function findJob(sql, jobId) {
  const job = await findRecord(sql, 'job', jobId);
  const [invoice = null] = await recordsOfJob(sql, 'invoice', jobId);
  return job && isShown(job, invoice) ? { job, invoice } : null;
}

export async function needJob(sql, jobId) {
  const found = await findJob(sql, jobId);
  refuseUnless(found, 'This job was deleted.');
  return found;
}

export const customerOf = async (sql, job) =>
  (await findRecord(sql, 'customer', job.customerId)) ?? UNKNOWN_CUSTOMER;

/** Adds to a found job what its steps and its documents depend on. */
export async function withParties(sql, found) {
  const customer = await customerOf(sql, found.job);
  const business = await findRecord(sql, 'business', BUSINESS_ID);
  const email = (await readMemo(sql, 'account'))?.email ?? null;
  return {
    ...found,
    parties: freezeParties({ business, email, customer }),
    today: dayOf(sql.now()),
  };
}

export async function editJob(sql, jobId, fields) {
  await needJob(sql, jobId);
  await editRecord(sql, 'job', jobId, fields);
}

/** Takes one of the JOB_STEPS in rules/job/steps.js. */
export async function stepJob(sql, jobId, step, details) {
  const found = await withParties(sql, await needJob(sql, jobId));
  await editRecord(sql, 'job', jobId, JOB_STEPS[step](found.job, { ...found, ...details }));
}

export async function assignCrew(sql, jobId, crewId, assigned) {
  const others = (await needJob(sql, jobId)).job.crewIds.filter((id) => id !== crewId);
  await editRecord(sql, 'job', jobId, { crewIds: assigned ? [...others, crewId] : others });
}

/** The id comes from the form, so a second Save finds the first one's Draft. */
export async function saveEstimate(sql, { jobId, before, fields, newCustomer }) {
  const job = await findRecord(sql, 'job', jobId);
  refuseUnless(
    !job || job.estimateStatus === 'draft',
    `This estimate was marked ${job?.estimateStatus} on another phone. Put it back to Draft to save these changes.`,
  );
  if (newCustomer) await editRecord(sql, 'customer', fields.customerId, newCustomer);
  const opening = {
    estimateStatus: 'draft',
    jobStatus: 'none',
    revision: 1,
    createdAt: sql.timestamp(),
  };
  await editRecord(
    sql,
    'job',
    jobId,
    job ? editedFields(before ?? job, fields) : { ...fields, ...opening },
  );
}
