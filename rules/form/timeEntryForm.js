// A time entry as it is typed.
import dayjs from 'dayjs';
import { crewIdOf, OWNER } from '../job/crew.js';
import { dayOf, formatClock } from '../text/days.js';
import { asChosen, requiredChoice } from './fieldReaders.js';

export const TIME_ENTRY_FORM = {
  worker: asChosen,
  startDay: asChosen,
  startTime: requiredChoice('Choose when work started.'),
  endDay: asChosen,
  // A timer that is still running may go on running.
  endTime: (value, { isRunning }) =>
    value || isRunning ? { value } : { error: 'Choose when work stopped.' },
  isRunning: asChosen,
};

const timeOf = (instant) => (instant ? dayjs(instant).format('HH:mm') : '');

/** An entry as TIME_ENTRY_FORM shows it, or a new one for `today`. */
export const typedTimeEntry = (entry, today) => ({
  worker: entry?.crewId ?? OWNER,
  startDay: entry ? dayOf(entry.start) : today,
  startTime: timeOf(entry?.start),
  endDay: entry ? dayOf(entry.end ?? entry.start) : today,
  endTime: timeOf(entry?.end),
  isRunning: Boolean(entry) && !entry.end,
});

/** What an entry stores of TIME_ENTRY_FORM's values. A time that was left alone keeps its seconds. */
export function timeEntryFrom({ worker, startDay, startTime, endDay, endTime }, entry) {
  const instantOf = (day, time, was) =>
    was && dayOf(was) === day && timeOf(was) === time ? was : dayjs(`${day}T${time}`).toISOString();
  return {
    crewId: crewIdOf(worker),
    start: instantOf(startDay, startTime, entry?.start),
    end: endTime ? instantOf(endDay, endTime, entry?.end) : null,
  };
}

const QUARTER_HOURS = Array.from({ length: 96 }, (_, quarter) =>
  [Math.floor(quarter / 4), (quarter % 4) * 15]
    .map((part) => String(part).padStart(2, '0'))
    .join(':'),
);

/** Each quarter hour and the time that is already there, as labels by "HH:mm". */
export const timeChoices = (chosen) =>
  Object.fromEntries(
    [...QUARTER_HOURS, chosen]
      .filter(Boolean)
      .sort()
      .map((time) => [time, formatClock(`2000-01-15T${time}`)]),
  );
