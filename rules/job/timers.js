import { dayOf, formatClock, formatMoment } from '../text/days.js';
import { formatDuration } from '../text/format.js';
import { bookingDoubt } from './booking.js';

const LONG_TIMER_MS = 12 * 3_600_000;

export const openTimersOf = (entries, crewId) =>
  entries.filter((entry) => !entry.end && entry.crewId === crewId);

// Another phone's clock may be ahead of this one's.
const endOf = ({ start, end }, now) => Math.max(Date.parse(start), end ? Date.parse(end) : now);

export const stopTime = (entry, now) => new Date(endOf(entry, now)).toISOString();

export const lengthOf = (entry, now) => endOf(entry, now) - Date.parse(entry.start);

export const runsLong = (entry, now) => !entry.end && lengthOf(entry, now) > LONG_TIMER_MS;

/** Milliseconds worked. Where two phones timed one worker at once, the overlap counts once. */
export function trackedTime(entries, now) {
  const countedUpTo = new Map();
  let total = 0;
  for (const entry of [...entries].sort((a, b) => Date.parse(a.start) - Date.parse(b.start))) {
    const from = Math.max(Date.parse(entry.start), countedUpTo.get(entry.crewId) ?? -Infinity);
    const to = Math.max(from, endOf(entry, now));
    total += to - from;
    countedUpTo.set(entry.crewId, to);
  }
  return total;
}

// The clock on the wall and the phone's seldom agree to the minute.
const CLOCK_SLACK_MS = 15 * 60_000;

/** Why this entry cannot stand beside the job's `others`, or null. */
export function timeEntryProblem({ crewId, start, end }, others, now) {
  if (end && Date.parse(end) < Date.parse(start)) return 'Work cannot stop before it started.';
  if (Date.parse(end ?? start) > now + CLOCK_SLACK_MS) return 'That time has not come yet.';
  const isSecondTimer = !end && openTimersOf(others, crewId).length > 0;
  return isSecondTimer ? 'That worker already has a timer running on this job.' : null;
}

/** What is allowed in this entry, but more likely a slip. */
export function timeEntryDoubts(entry, others, now) {
  const length = lengthOf(entry, now);
  const covered = others.find(
    (other) =>
      other.crewId === entry.crewId &&
      Date.parse(other.start) < endOf(entry, now) &&
      Date.parse(entry.start) < endOf(other, now),
  );
  return [
    length > LONG_TIMER_MS && `That is ${formatDuration(length)} of work in one stretch.`,
    covered && `This worker already has time from ${formatSpan(covered)}. The overlap counts once.`,
    bookingDoubt(dayOf(entry.start), dayOf(now)),
  ].filter(Boolean);
}

/** "Jan 8, 8:00 AM to 9:00 AM", with the second day too where it is another. */
export function formatSpan({ start, end }) {
  if (!end) return `${formatMoment(start)} and still running`;
  return `${formatMoment(start)} to ${dayOf(start) === dayOf(end) ? formatClock(end) : formatMoment(end)}`;
}
