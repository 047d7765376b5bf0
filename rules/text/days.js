// A calendar day is a YYYY-MM-DD string in the phone's own zone, never an instant.
import dayjs from 'dayjs';

export const dayOf = (instant) => dayjs(instant).format('YYYY-MM-DD');

export const addDays = (day, count) => dayOf(dayjs(day).add(count, 'day'));

// Date.parse reads a bare day as UTC, where no clock change can shorten one.
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;

/** The instant of an hour of that day on the phone's clock. */
export const atHour = (day, hour) => dayjs(day).hour(hour).toDate();

export const formatDay = (day) => dayjs(day).format('MMM D, YYYY');

export const formatWeekday = (day) => dayjs(day).format('ddd, MMM D');

export const formatClock = (instant) => dayjs(instant).format('h:mm A');

export const formatMoment = (instant) => dayjs(instant).format('MMM D, h:mm A');
