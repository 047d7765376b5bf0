// A booking runs from a job's date through its last day. A job of one day stores no `lastDate`.
import { workloadOf } from '../pricing/bill.js';
import { refuseUnless } from '../refusal.js';
import { addDays, daysBetween, formatDay, formatWeekday } from '../text/days.js';
import { countOf } from '../text/format.js';

const MOST_DAYS_OFFERED = 365;
const USUAL_DAYS_BACK = 90;
const USUAL_DAYS_AHEAD = 330;

export const lastDayOf = ({ scheduledDate, lastDate }) =>
  scheduledDate && lastDate > scheduledDate ? lastDate : scheduledDate;

export const daysBooked = (job) => daysBetween(job.scheduledDate, lastDayOf(job)) + 1;

/** The job's fields for a new first `day`, which moves the whole booking, or for a new `lastDate`. */
export function bookingOf({ job, today, day, lastDate }) {
  if (!day) return { scheduledDate: null, lastDate: null };
  const days = job.scheduledDate
    ? daysBooked(job)
    : Math.min(workloadOf(job).days, MOST_DAYS_OFFERED);
  const last = lastDate ?? addDays(day, Math.max(days, 1) - 1);
  refuseUnless(last >= day, `The last day cannot be before the job date, ${formatDay(day)}.`);
  const isPutOff = day > today && day !== job.scheduledDate;
  return {
    scheduledDate: day,
    lastDate: last > day ? last : null,
    ...(isPutOff && { workedDate: null }),
  };
}

/** A slip of the year is the likely cause of a date this far off. */
export function bookingDoubt(day, today) {
  const ahead = day ? daysBetween(today, day) : 0;
  if (ahead < -USUAL_DAYS_BACK) return `${formatDay(day)} was ${countOf(-ahead, 'day')} ago.`;
  return ahead > USUAL_DAYS_AHEAD ? `${formatDay(day)} is ${countOf(ahead, 'day')} away.` : null;
}

/** True from a booked job's date until it is completed, and on a day that it is worked on early. */
export const isForToday = ({ scheduledDate, workedDate, stage }, today) =>
  !scheduledDate || scheduledDate <= today || (stage === 'in_progress' && workedDate === today);

export const overlaps = (a, b) =>
  a.scheduledDate <= lastDayOf(b) && b.scheduledDate <= lastDayOf(a);

/** "Mon, Mar 1 to Wed, Mar 3" */
export const bookingInWords = (job) =>
  [...new Set([job.scheduledDate, lastDayOf(job)])].map(formatWeekday).join(' to ');

/** Where `today` falls in the booking, if that needs saying. */
export function progressInWords(job, today) {
  const { scheduledDate } = job;
  if (!scheduledDate) return null;
  if (today < scheduledDate) return `Booked for ${bookingInWords(job)}`;
  if (today > lastDayOf(job)) return `Unfinished since ${formatWeekday(lastDayOf(job))}`;
  const days = daysBooked(job);
  return days > 1 ? `On day ${daysBetween(scheduledDate, today) + 1} of ${days}` : null;
}
