// A period's `start` carries the site's own UTC offset, so its text is the site's clock.
import { Big } from 'big.js';
import { daysBetween } from '../text/days.js';
import { formatDuration } from '../text/format.js';
import { isBooked } from './steps.js';

const FIRST_WORKING_HOUR = 7;
const QUITTING_HOUR = 18;
const ALERT_RH = 85;
const SAFE_SPREAD_F = 5;
const FORECAST_DAYS = 7;
const HOUR_MS = 3_600_000;

export const FORECAST_FRESH_MS = 3 * HOUR_MS;

const hourOf = (period) => Number(period.start.slice(11, 13));

const workingPeriods = (periods, day) =>
  periods.filter(
    (period) =>
      period.start?.startsWith(day) &&
      hourOf(period) >= FIRST_WORKING_HOUR &&
      hourOf(period) < QUITTING_HOUR,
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

/** The day whose weather matters to a job, or null where none does. */
export function weatherDayOf({ stage, outdoor, scheduledDate }, today) {
  if (!outdoor || !isBooked({ stage })) return null;
  const day = scheduledDate && scheduledDate > today ? scheduledDate : today;
  return daysBetween(today, day) <= FORECAST_DAYS ? day : null;
}

/** Names a forecast by its place, so that a job whose site moves cannot keep the old one. */
export const placeOf = ({ lat, lon }) =>
  lat === null || lon === null ? null : `${lat.toFixed(4)},${lon.toFixed(4)}`;

function coversRestOfDay(working, day, now) {
  const offset = working[0].start.slice(19);
  const read = new Set(
    working.filter((period) => Number.isFinite(period.rh) && spreadOf(period) !== null).map(hourOf),
  );
  for (let hour = FIRST_WORKING_HOUR; hour < QUITTING_HOUR; hour += 1) {
    const ends = Date.parse(`${day}T${String(hour + 1).padStart(2, '0')}:00:00${offset}`);
    if (ends > now && !read.has(hour)) return false;
  }
  return read.size > 0;
}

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
 * What a job's forecast says: null where weather does not matter, or a `status` of
 * 'noLocation', 'unknown', 'clear' or 'risk'. A missing reading is unknown, never clear.
 */
export function outlookOf(card, forecasts, { today, now }) {
  const day = weatherDayOf(card, today);
  if (!day) return null;
  const place = placeOf(card);
  if (!place) return { status: 'noLocation' };
  const forecast = forecasts[place];
  const working = workingPeriods(forecast?.periods ?? [], day);
  if (working.length === 0) return { status: 'unknown' };

  const ageMs = now - Date.parse(forecast.fetchedAt);
  const age = ageMs < 60_000 ? 'Forecast just fetched' : `Forecast ${formatDuration(ageMs)} old`;
  const known = { day, age, isStale: ageMs >= FORECAST_FRESH_MS };
  const risky = working.filter(risksFlashRust);
  if (risky.length > 0) return { status: 'risk', ...known, ...describeRisk(risky) };
  if (!coversRestOfDay(working, day, now)) return { status: 'unknown' };
  const [warmest] = working
    .filter(({ tempF }) => Number.isFinite(tempF))
    .sort((a, b) => b.tempF - a.tempF);
  return { status: 'clear', ...known, highF: Math.round(warmest.tempF), summary: warmest.summary };
}
