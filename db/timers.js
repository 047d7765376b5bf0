import { refuseUnless } from '../rules/refusal';
import { can } from '../rules/job/steps';
import { openTimersOf, stopTime, timeEntryProblem } from '../rules/job/timers';
import { dayOf } from '../rules/text/days';
import { needJob, stepJob } from './jobs';
import { briefsOfJob } from './lists/briefs';
import { RUNNING_TIMER } from './lists/jobList';
import { editRecord } from './records';
import { findRecord } from './rows';

/** Oldest first. */
export const timeEntriesOfJob = (sql, jobId) =>
  briefsOfJob(sql, 'timeEntry', jobId, 'start', ['end', 'crewId']);

async function close(sql, entries) {
  for (const entry of entries)
    await editRecord(sql, 'timeEntry', entry.id, { end: stopTime(entry, sql.now()) });
}

/** A null crewId is the owner. */
export async function startTimer(sql, jobId, crewId) {
  const worker = crewId && (await findRecord(sql, 'crew', crewId));
  refuseUnless(
    openTimersOf(await timeEntriesOfJob(sql, jobId), crewId).length === 0,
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
  close(sql, openTimersOf(await timeEntriesOfJob(sql, jobId), crewId));

export async function completeJob(sql, jobId) {
  await stepJob(sql, jobId, 'complete');
  await close(
    sql,
    (await timeEntriesOfJob(sql, jobId)).filter(({ end }) => !end),
  );
}

/** Adds an entry by hand, or corrects one. `fields` are any of `crewId`, `start` and `end`. */
export async function saveTimeEntry(sql, jobId, id, fields) {
  const { job } = await needJob(sql, jobId);
  const entries = await timeEntriesOfJob(sql, jobId);
  const entry = { ...entries.find((other) => other.id === id), ...fields };
  const problem = timeEntryProblem(
    entry,
    entries.filter((other) => other.id !== id),
    sql.now(),
  );
  refuseUnless(!problem, problem);
  // Time for an earlier day must not put the job on Today.
  const workedDate = [job.workedDate ?? '', dayOf(entry.start)].sort().at(-1);
  if (can('start', { job })) await stepJob(sql, jobId, 'start', { today: workedDate });
  await editRecord(sql, 'timeEntry', id, { jobId, ...fields });
}

export async function removeTimeEntry(sql, jobId, id) {
  await editRecord(sql, 'timeEntry', id, { deleted: true });
  if ((await timeEntriesOfJob(sql, jobId)).length === 0) await stepJob(sql, jobId, 'unstart');
}

/** Each timer that is running on a job that is still there, oldest first. */
export const runningTimers = (sql) =>
  sql.all(`SELECT record.id, jobId, payload ->> 'crewId' AS crewId, payload ->> 'start' AS start,
      (SELECT name FROM customerList WHERE id = customerId) AS customerName
    FROM record INDEXED BY runningTimer CROSS JOIN jobList ON jobList.id = jobId
    WHERE ${RUNNING_TIMER} AND NOT unreadable ORDER BY start`);
