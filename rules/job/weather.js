// A period's `start` carries the site's own UTC offset, so its text is the site's clock.
import { Big } from 'big.js';
import { addDays, daysBetween } from '../text/days.js';
import { countOf, formatDuration } from '../text/format.js';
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

/** The first day on which a job can be worked, or null where its weather does not matter. */
export function weatherDayOf({ stage, outdoor, scheduledDate }, today) {
  if (!outdoor || !isBooked({ stage })) return null;
  const day = stage === 'scheduled' && scheduledDate > today ? scheduledDate : today;
  return daysBetween(today, day) <= FORECAST_DAYS ? day : null;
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

function describeRisk(risky) {
  const hours = risky.map(hourOf);
  const starts = hours.filter((hour) => !hours.includes(hour - 1));
  const ends = hours.filter((hour) => !hours.includes(hour + 1));
  const humidities = risky.map(({ rh }) => rh).filter(Number.isFinite);
  const [closest] = risky
    .filter((period) => spreadOf(period) !== null)
    .sort((a, b) => spreadOf(a) - spreadOf(b));
  return {
    hours: starts
      .map((hour, run) => `${clockHour(hour)} to ${clockHour(ends[run] + 1)}`)
      .join(', '),
    readings: [
      humidities.length > 0 && `Humidity up to ${Math.max(...humidities)}%.`,
      closest && `Air ${closest.tempF} °F, dew point ${closest.dewpointF} °F.`,
    ].filter(Boolean),
  };
}

/**
 * What a job's forecast says of its next working hours: null where weather does not matter, or a
 * `status` of 'noLocation', 'unknown', 'clear' or 'risk'. A missing reading is unknown, never clear.
 */
export function outlookOf(card, forecasts, { today, now }) {
  const firstDay = weatherDayOf(card, today);
  if (!firstDay) return null;
  const place = placeOf(card);
  if (!place) return { status: 'noLocation' };
  const periods = forecasts[place]?.periods ?? [];
  if (periods.length === 0) return { status: 'unknown' };

  const isAfterHours = hoursLeft(periods, firstDay, now).length === 0;
  const day = isAfterHours ? addDays(firstDay, 1) : firstDay;
  const left = hoursLeft(periods, day, now);
  const coming = workingPeriods(periods, day).filter((period) => left.includes(hourOf(period)));
  const known = { day, isAfterHours, ...ageOf(forecasts[place], now) };

  const risky = flashRustPeriods(coming, day);
  if (risky.length > 0) return { status: 'risk', ...known, ...describeRisk(risky) };
  const whole = coming.filter(isWhole);
  if (whole.length === 0 || new Set(whole.map(hourOf)).size < left.length)
    return { status: 'unknown' };
  const [warmest] = whole.sort((a, b) => b.tempF - a.tempF);
  return { status: 'clear', ...known, highF: Math.round(warmest.tempF), summary: warmest.summary };
}
