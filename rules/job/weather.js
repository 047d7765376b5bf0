// A period's `start` carries the site's own UTC offset, so its text is the site's clock.
import { Big } from 'big.js';
import { addDays } from '../text/days.js';
import { countOf, formatDuration } from '../text/format.js';
import { isForToday, lastDayOf } from './booking.js';
import { isBooked } from './steps.js';

const FIRST_WORKING_HOUR = 7;
const QUITTING_HOUR = 18;
const WORKING_HOURS = Array.from(
  { length: QUITTING_HOUR - FIRST_WORKING_HOUR },
  (_, index) => FIRST_WORKING_HOUR + index,
);
const ALERT_RH = 85;
const SAFE_SPREAD_F = 5;
const FORECAST_DAYS = 7;
const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const REUSE_MS = 3 * HOUR_MS;
const REUSE_EMPTY_MS = HOUR_MS / 4;
// Forecast offices issue one at least twice a day, so an older one has missed an update.
const OVERDUE_MS = 12 * HOUR_MS;

const hourOf = (period) => Number(period.start.slice(11, 13));

const workingPeriods = (periods, day) =>
  periods.filter(
    (period) => period.start?.startsWith(day) && WORKING_HOURS.includes(hourOf(period)),
  );

const spreadOf = ({ tempF, dewpointF }) =>
  Number.isFinite(tempF) && Number.isFinite(dewpointF)
    ? Big(tempF).minus(dewpointF).toNumber()
    : null;

const risksFlashRust = (period) =>
  period.rh >= ALERT_RH || (spreadOf(period) ?? Infinity) < SAFE_SPREAD_F;

/** The working-hours periods of that YYYY-MM-DD day that raise an alert. */
export const flashRustPeriods = (periods, day) =>
  workingPeriods(periods, day).filter(risksFlashRust);

/** The days within the forecast's reach on which a job is worked. None where its weather does not matter. */
export function weatherDaysOf(card, today) {
  if (!card.outdoor || !isBooked(card)) return [];
  const days = isForToday(card, today) ? [today] : [];
  const { scheduledDate } = card;
  if (!scheduledDate) return days;
  const last = [lastDayOf(card), addDays(today, FORECAST_DAYS)].sort()[0];
  const first = [scheduledDate, addDays(today, 1)].sort()[1];
  for (let day = first; day <= last; day = addDays(day, 1)) days.push(day);
  return days;
}

/** Names a forecast by its place, so that a job whose site moves cannot keep the old one. */
export const placeOf = ({ lat, lon }) =>
  lat === null || lon === null ? null : `${lat.toFixed(4)},${lon.toFixed(4)}`;

/** Whether the forecast that the phone holds for a place, if any, should be asked for again. */
export const needsFetching = (forecast, now) =>
  !forecast ||
  now - Date.parse(forecast.fetchedAt) >= (forecast.periods.length > 0 ? REUSE_MS : REUSE_EMPTY_MS);

const beginningOf = (periods) => Date.parse(periods[0]?.start);

/** The source sometimes answers with nothing, or with a copy older than the one it gave before. */
export const supersedes = (periods, held) =>
  held.length === 0 || beginningOf(periods) >= beginningOf(held);

function ageOf({ fetchedAt, periods }, now) {
  const heldMs = now - Date.parse(fetchedAt);
  // A forecast begins with the hour in which it was made, which dates one that has no stamp.
  const issuedAt = Date.parse(periods[0].issuedAt ?? periods[0].start);
  const ageMs = Math.max(heldMs, now - issuedAt);
  const span =
    ageMs < 2 * DAY_MS ? formatDuration(ageMs) : countOf(Math.floor(ageMs / DAY_MS), 'day');
  return {
    age: ageMs < 60_000 ? 'Forecast just fetched' : `Forecast ${span} old`,
    isStale: heldMs >= REUSE_MS || ageMs >= OVERDUE_MS,
  };
}

/** The working hours of that day that have not ended, on the site's clock. */
function hoursLeft(periods, day, now) {
  const offset = (workingPeriods(periods, day)[0] ?? periods[0]).start.slice(19);
  const midnight = Date.parse(`${day}T00:00:00${offset}`);
  return WORKING_HOURS.filter((hour) => midnight + (hour + 1) * HOUR_MS > now);
}

const isWhole = (period) => Number.isFinite(period.rh) && spreadOf(period) !== null;

const clockHour = (hour) => `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;

/** "7 AM to 9 AM, 5 PM to 6 PM" */
function hoursInWords(periods) {
  const hours = periods.map(hourOf);
  const starts = hours.filter((hour) => !hours.includes(hour - 1));
  const ends = hours.filter((hour) => !hours.includes(hour + 1));
  return starts.map((hour, run) => `${clockHour(hour)} to ${clockHour(ends[run] + 1)}`).join(', ');
}

function describeRisk(risky) {
  const humidities = risky.map(({ rh }) => rh).filter(Number.isFinite);
  const [closest] = risky
    .filter((period) => spreadOf(period) !== null)
    .sort((a, b) => spreadOf(a) - spreadOf(b));
  return {
    hours: hoursInWords(risky),
    readings: [
      humidities.length > 0 && `Humidity up to ${Math.max(...humidities)}%.`,
      closest && `Air ${closest.tempF} °F, dew point ${closest.dewpointF} °F.`,
    ].filter(Boolean),
  };
}

// The source gives rain only in words, such as "Slight Chance Showers And Thunderstorms".
const RAIN = /\brain|thunder|t-storm|drizzle|(?<!snow )showers/i;
const UNCERTAIN = /chance|isolated|scattered|patchy/i;

function rainIn(periods) {
  const wet = periods.filter(({ summary }) => RAIN.test(summary));
  if (wet.length === 0) return null;
  const likely = wet.find(({ summary }) => !UNCERTAIN.test(summary));
  return {
    summary: (likely ?? wet[0]).summary,
    isLikely: Boolean(likely),
    hours: hoursInWords(wet),
  };
}

/** A `status` of 'unknown', 'clear' or 'risk', and any `rain`. A missing reading is unknown, never clear. */
function outlookOfDay(periods, day, now) {
  const left = hoursLeft(periods, day, now);
  const coming = workingPeriods(periods, day).filter((period) => left.includes(hourOf(period)));
  const known = { day, rain: rainIn(coming) };
  const risky = flashRustPeriods(coming, day);
  if (risky.length > 0) return { status: 'risk', ...known, ...describeRisk(risky) };
  const whole = coming.filter(isWhole);
  if (whole.length === 0 || new Set(whole.map(hourOf)).size < left.length)
    return { status: 'unknown', ...known };
  const [warmest] = whole.sort((a, b) => b.tempF - a.tempF);
  return { status: 'clear', ...known, highF: Math.round(warmest.tempF), summary: warmest.summary };
}

/**
 * What a job's forecast says, or null where weather does not matter. It is the outlook of the next
 * working hours, with that of each of the job's `days`, and the `alerts` among those. With no
 * coordinates its `status` is 'noLocation'.
 */
export function outlookOf(card, forecasts, { today, now }) {
  const worked = weatherDaysOf(card, today);
  if (worked.length === 0) return null;
  const place = placeOf(card);
  const periods = forecasts[place]?.periods ?? [];
  if (periods.length === 0)
    return { status: place ? 'unknown' : 'noLocation', days: [], alerts: [] };

  // A job that is not completed by the evening of its last day goes on the next morning.
  const isOver = hoursLeft(periods, worked[0], now).length === 0;
  const nextDay = addDays(worked[0], 1);
  const afterToday = worked.length > 1 ? worked.slice(1) : [nextDay];
  const days = (isOver ? afterToday : worked).map((day) => outlookOfDay(periods, day, now));
  return {
    ...days[0],
    ...(days.some(({ status, rain }) => status !== 'unknown' || rain) &&
      ageOf(forecasts[place], now)),
    isAfterHours: isOver && days[0].day === nextDay,
    days,
    alerts: days.filter(({ status }) => status === 'risk'),
  };
}
