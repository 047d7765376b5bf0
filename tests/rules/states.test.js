import * as fc from 'fast-check';
import { readPayload } from '../../rules/records/validate.js';
import { Refusal } from '../../rules/refusal.js';
import { can, STEP_NAMES, takeStep } from '../../rules/job/steps.js';
import { runsLong, trackedTime } from '../../rules/job/timers.js';
import { job as quoted } from '../support/records.js';

const draft = readPayload(quoted({ id: 'harbor' }));
const context = {
  today: '2027-03-01',
  day: '2027-03-02',
  payments: [],
  timeEntries: [],
  parties: { customer: { name: 'Harbor' } },
};
const after = (...steps) =>
  steps.reduce((job, step) => ({ ...job, ...takeStep(step, { ...context, job }) }), draft);

test('each forward step can be undone until the next is taken', () => {
  expect(after('send', 'backToDraft')).toMatchObject({
    estimateStatus: 'draft',
    revision: 2,
    sentAs: null,
  });
  expect(after('send', 'decline', 'backToSent').estimateStatus).toBe('sent');
  expect(after('send', 'accept', 'backToSent').estimateStatus).toBe('sent');
  expect(() => after('send', 'accept', 'schedule', 'backToSent')).toThrow(Refusal);
  expect(() =>
    takeStep('reopen', { job: after('send', 'accept', 'complete'), invoice: { status: 'unpaid' } }),
  ).toThrow(Refusal);
});

test.each([
  [[], 'none'],
  [['schedule'], 'scheduled'],
  [['schedule', 'start'], 'in_progress'],
])('undoing Complete after %j goes back to %s', (steps, jobStatus) => {
  expect(after('send', 'accept', ...steps, 'complete', 'reopen').jobStatus).toBe(jobStatus);
});

test('clearing the date unschedules a job, unless it has started', () => {
  expect(takeStep('schedule', { job: after('send', 'accept', 'schedule'), day: null })).toEqual({
    scheduledDate: null,
    lastDate: null,
    jobStatus: 'none',
  });
  expect(takeStep('schedule', { job: after('send', 'accept', 'start'), day: null })).toEqual({
    scheduledDate: null,
    lastDate: null,
  });
});

test('no run of steps reprices a job, or works on one that is not accepted', () => {
  const holds = (steps) => {
    let job = draft;
    for (const step of steps) {
      const thread = { ...context, job };
      if (can(step, thread)) job = { ...job, ...takeStep(step, thread) };
      else expect(() => takeStep(step, thread)).toThrow(Refusal);
      expect(job.total).toBe(681.98);
      expect(job.jobStatus === 'none' || job.estimateStatus === 'accepted').toBe(true);
      expect(job.sentAs === null).toBe(job.estimateStatus === 'draft');
    }
  };
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...STEP_NAMES), { minLength: 20, maxLength: 40 }), holds),
    { seed: 3, numRuns: 200 },
  );
});

describe('timers', () => {
  const HOUR = 3_600_000;

  test('have the right length across midnight and a clock change', () => {
    expect(
      trackedTime(
        [{ crewId: null, start: '2027-03-13T23:00:00-06:00', end: '2027-03-14T04:00:00-05:00' }],
        0,
      ),
    ).toBe(4 * HOUR);
  });

  test('warn only after 12 hours', () => {
    const entry = { start: new Date(0).toISOString(), end: null };
    expect([runsLong(entry, 12 * HOUR), runsLong(entry, 12 * HOUR + 1)]).toEqual([false, true]);
  });

  test("count each worker's hour once, however the entries overlap", () => {
    const spans = fc.array(fc.tuple(fc.constantFrom(null, 'sam'), fc.nat(20), fc.nat(8)));
    const holds = (list) => {
      const iso = (hour) => new Date(hour * HOUR).toISOString();
      const entries = list.map(([crewId, from, hours]) => ({
        crewId,
        start: iso(from),
        end: iso(from + hours),
      }));
      const worked = new Set(
        list.flatMap(([crewId, from, hours]) =>
          Array.from({ length: hours }, (_, n) => `${crewId} ${from + n}`),
        ),
      );
      expect(trackedTime(entries, 0)).toBe(worked.size * HOUR);
    };
    fc.assert(fc.property(spans, holds), { seed: 4, numRuns: 300 });
  });
});
