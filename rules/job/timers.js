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
