import { refuseUnless } from '../rules/refusal';
import { isCompleted } from '../rules/job/steps';
import { openTimersOf, stopTime, timeEntryProblem } from '../rules/job/timers';
import { needJob, stepJob } from './jobs';
import { RUNNING_TIMER } from './lists/jobList';
import { editRecord } from './records';
import { findRecord, recordsOfJob } from './rows';

const entriesOf = (sql, jobId) => recordsOfJob(sql, 'timeEntry', jobId);

async function close(sql, entries) {
  for (const entry of entries)
    await editRecord(sql, 'timeEntry', entry.id, { end: stopTime(entry, sql.now()) });
}

/** A null crewId is the owner. */
export async function startTimer(sql, jobId, crewId) {
  const worker = crewId && (await findRecord(sql, 'crew', crewId));
  refuseUnless(
    openTimersOf(await entriesOf(sql, jobId), crewId).length === 0,
    `${worker ? `${worker.name} already has` : 'You already have'} a timer running on this job.`,
  );
  await stepJob(sql, jobId, 'start');
  await editRecord(sql, 'timeEntry', sql.newId(), {
    jobId,
    crewId,
    start: sql.timestamp(),
    end: null,
  });
}

/** Closes each of this worker's timers, since two phones may have opened one. */
export const stopTimer = async (sql, jobId, crewId) =>
  close(sql, openTimersOf(await entriesOf(sql, jobId), crewId));

export async function completeJob(sql, jobId) {
  await stepJob(sql, jobId, 'complete');
  await close(
    sql,
    (await entriesOf(sql, jobId)).filter(({ end }) => !end),
  );
}

/** Adds an entry by hand, or corrects one. `fields` are any of `crewId`, `start` and `end`. */
export async function saveTimeEntry(sql, jobId, id, fields) {
  const { job } = await needJob(sql, jobId);
  const entries = await entriesOf(sql, jobId);
  const entry = { ...entries.find((other) => other.id === id), ...fields };
  const problem = timeEntryProblem(
    entry,
    entries.filter((other) => other.id !== id),
    sql.now(),
  );
  refuseUnless(!problem, problem);
  if (!isCompleted(job)) await stepJob(sql, jobId, 'start');
  await editRecord(sql, 'timeEntry', id, { jobId, ...fields });
}

export async function removeTimeEntry(sql, jobId, id) {
  await editRecord(sql, 'timeEntry', id, { deleted: true });
  if ((await entriesOf(sql, jobId)).length === 0) await stepJob(sql, jobId, 'unstart');
}

/** Each timer that is running on a job that is still there, oldest first. */
export const runningTimers = (sql) =>
  sql.all(`SELECT record.id, jobId, payload ->> 'crewId' AS crewId, payload ->> 'start' AS start,
      (SELECT name FROM customerList WHERE id = customerId) AS customerName
    FROM record INDEXED BY runningTimer CROSS JOIN jobList ON jobList.id = jobId
    WHERE ${RUNNING_TIMER} AND NOT unreadable ORDER BY start`);
