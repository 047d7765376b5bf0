// The US National Weather Service: https://www.weather.gov/documentation/services-web-api
import { setTimeout as pause } from 'node:timers/promises';
import { HttpError } from './errors.js';

const HEADERS = { 'User-Agent': 'sandblasting-job-estimating', Accept: 'application/geo+json' };
const RETRY_PAUSES_MS = [200, 600];
const DEADLINE_MS = 8_000;
const POINT_LIFE_MS = 86_400_000;
const MOST_POINTS = 5_000;

function fahrenheit(value, unit) {
  const scale = /(?:^|deg)([CF])$/.exec(unit)?.[1];
  if (!Number.isFinite(value) || !scale) return null;
  return Math.round((scale === 'C' ? value * 1.8 + 32 : value) * 10) / 10;
}

// Temperature comes as a bare number with its unit beside it, or as a quantity like the others.
const reading = (quantity, unit) =>
  typeof quantity === 'number'
    ? fahrenheit(quantity, unit)
    : fahrenheit(quantity?.value, quantity?.unitCode);

/** Writes an instant on the site's clock, with its offset. The source's own offset may be another zone's. */
function siteClock(timeZone) {
  const offsets = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return (instant) => {
    const offset = offsets.format(instant).split('GMT')[1] || '+00:00';
    const offsetMs = -Date.parse(`1970-01-01T00:00:00${offset}`);
    return new Date(instant + offsetMs).toISOString().slice(0, 19) + offset;
  };
}

function toPeriods(periods, timeZone) {
  const onSiteClock = siteClock(timeZone);
  return periods
    .filter(({ startTime }) => !Number.isNaN(Date.parse(startTime)))
    .map((period) => ({
      start: onSiteClock(Date.parse(period.startTime)),
      tempF: reading(period.temperature, period.temperatureUnit),
      dewpointF: reading(period.dewpoint),
      rh: period.relativeHumidity?.value ?? null,
      summary: period.shortForecast ?? '',
    }));
}

export function createForecastSource(baseUrl, now) {
  const points = new Map();

  async function ask(path, signal, pauses = RETRY_PAUSES_MS) {
    const response = await fetch(baseUrl + path, { headers: HEADERS, signal });
    if (response.ok) return (await response.json()).properties;
    await response.body?.cancel();
    if (response.status === 404) throw new HttpError(404, 'No forecast covers this place.');
    if (response.status < 500 || pauses.length === 0)
      throw new Error(`The source answered ${response.status}.`);
    await pause(pauses[0]);
    return ask(path, signal, pauses.slice(1));
  }

  async function pointAt(place, signal) {
    if (points.get(place)?.expiresAt > now()) return points.get(place);
    const { gridId, gridX, gridY, timeZone } = await ask(`/points/${place}`, signal);
    if (!gridId || !timeZone) throw new HttpError(404, 'No forecast covers this place.');
    if (points.size >= MOST_POINTS) points.clear();
    points.set(place, {
      grid: `${gridId}/${gridX},${gridY}`,
      timeZone,
      expiresAt: now() + POINT_LIFE_MS,
    });
    return points.get(place);
  }

  return async function forecastAt(lat, lon) {
    const place = [lat, lon].map((degrees) => Number(degrees.toFixed(4))).join(',');
    const signal = AbortSignal.timeout(DEADLINE_MS);
    try {
      const { grid, timeZone } = await pointAt(place, signal);
      const { periods } = await ask(`/gridpoints/${grid}/forecast/hourly`, signal);
      return toPeriods(periods, timeZone);
    } catch (error) {
      if (!(error instanceof HttpError))
        throw new HttpError(502, 'The forecast source is not answering.', { cause: error });
      // Offices redraw their grids, so the point is asked for again next time.
      points.delete(place);
      throw error;
    }
  };
}
