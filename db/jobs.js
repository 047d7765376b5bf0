import { dayOf } from '../rules/text/days';
import { refuseUnless } from '../rules/refusal';
import { BUSINESS_ID } from '../rules/pricing/settings';
import { freezeParties } from '../rules/document/content';
import { isShown, refuseUnlessCan, takeStep } from '../rules/job/steps';
import { inPaidOrder } from '../rules/job/payments';
import { reconcileThread } from '../rules/records/thread';
import { UNKNOWN_CUSTOMER } from './customers';
import { readMemo } from './memos';
import { editRecord, editRecords } from './records';
import { findRecord, recordsOfJob, selectRecords } from './rows';

/** A job with its invoice and payments, or null if it is gone. */
export async function findJob(sql, jobId) {
  const job = await findRecord(sql, 'job', jobId);
  const [invoice = null] = await recordsOfJob(sql, 'invoice', jobId);
  if (!job || !isShown(job, invoice)) return null;
  return { job, invoice, payments: inPaidOrder(await recordsOfJob(sql, 'payment', jobId)) };
}

/** As findJob, but refuses if it is gone, or if the steps do not allow this `action` on it. */
export async function needJob(sql, jobId, action) {
  const found = await findJob(sql, jobId);
  refuseUnless(found, 'This job was deleted.');
  if (action) refuseUnlessCan(action, found);
  return found;
}

export const withdrawnInvoice = async (sql, jobId) =>
  (await selectRecords(sql, "jobId = ? AND entity = 'invoice' AND deleted", jobId))[0] ?? null;

export const customerOf = async (sql, job) =>
  (await findRecord(sql, 'customer', job.customerId)) ?? UNKNOWN_CUSTOMER;

/** Adds to a found job what its steps and its documents depend on. */
export async function withParties(sql, found, kind = 'estimate') {
  const customer = await customerOf(sql, found.job);
  const business = await findRecord(sql, 'business', BUSINESS_ID);
  const email = (await readMemo(sql, 'account'))?.email ?? null;
  return {
    ...found,
    customer,
    business,
    parties: freezeParties(kind, { business, email, customer, job: found.job }),
    today: dayOf(sql.now()),
  };
}

export async function editJob(sql, jobId, fields) {
  await needJob(sql, jobId);
  await editRecord(sql, 'job', jobId, fields);
}

/** Takes one of the steps in rules/job/steps.js. */
export async function stepJob(sql, jobId, step, details) {
  const found = await withParties(sql, await needJob(sql, jobId));
  const timeEntries = await recordsOfJob(sql, 'timeEntry', jobId);
  // A deletion names each record's version too, so that the server sees a change that it had not heard of.
  const rows = await sql.all('SELECT id, changeId FROM record WHERE jobId = ?', jobId);
  const recordIds = rows.flatMap(({ id, changeId }) => [id, changeId]);
  await editRecord(
    sql,
    'job',
    jobId,
    takeStep(step, { ...found, timeEntries, recordIds, ...details }),
  );
}

export async function callOffJob(sql, jobId) {
  await stepJob(sql, jobId, 'callOff');
  const timeEntries = await recordsOfJob(sql, 'timeEntry', jobId);
  const thread = { ...(await needJob(sql, jobId)), timeEntries, now: sql.now() };
  await editRecords(sql, 'timeEntry', reconcileThread(thread).timeEntries);
}

export async function assignCrew(sql, jobId, crewId, assigned) {
  const others = (await needJob(sql, jobId)).job.crewIds.filter((id) => id !== crewId);
  await editRecord(sql, 'job', jobId, { crewIds: assigned ? [...others, crewId] : others });
}
