import { refuseUnless } from '../rules/refusal';
import { openTimersOf, stopTime } from '../rules/job/timers';
import { stepJob } from './jobs';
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
