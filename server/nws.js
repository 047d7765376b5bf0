// The US National Weather Service: https://www.weather.gov/documentation/services-web-api
import { setTimeout as pause } from 'node:timers/promises';
import { backoffMs } from '../rules/backoff.js';
import { HttpError } from './errors.js';

const MOST_TRIES = 3;
const FIRST_WAIT_MS = 200;
const DEADLINE_MS = 8_000;
const POINT_LIFE_MS = 86_400_000;
const MOST_POINTS = 5_000;

// Cells are about 2.5 km across. These are the steps to those within two, nearest ring first.
const STEPS = [-2, -1, 0, 1, 2].flatMap((x, _index, all) => all.map((y) => [x, y]));
const RINGS = [1, 2, 4, 5, 8].map((square) => STEPS.filter(([x, y]) => x * x + y * y === square));

class NoForecast extends HttpError {
  constructor(problem) {
    super(404, 'No forecast covers this place.');
    this.isMarine = /\/MarineForecastNotSupported$/.test(problem?.type);
  }
}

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

// The source's caches can serve a copy that is days old, and only these stamps show it.
function issuedAtOf({ updateTime, generatedAt }) {
  const instant = Date.parse(updateTime ?? generatedAt);
  return Number.isNaN(instant) ? null : new Date(instant).toISOString();
}

/** Gives `forecastAt(lat, lon)`, which resolves to `{ periods, issuedAt }`. */
export function createForecastSource({ nwsUrl, mailFrom }, now) {
  const points = new Map();
  // The service asks for a contact, so that it can write before it blocks a caller.
  const headers = {
    'User-Agent': `sandblasting-job-estimating (${encodeURI(mailFrom.address)})`,
    Accept: 'application/geo+json',
  };

  async function ask(path, signal, tries = 1) {
    const response = await fetch(nwsUrl + path, { headers, signal });
    if (response.ok) return (await response.json()).properties;
    if (response.status === 404) throw new NoForecast(await response.json().catch(() => null));
    await response.body?.cancel();
    if (response.status < 500 || tries === MOST_TRIES)
      throw new Error(`The source answered ${response.status}.`);
    await pause(backoffMs(tries, FIRST_WAIT_MS));
    return ask(path, signal, tries + 1);
  }

  async function pointAt(place, signal) {
    if (points.get(place)?.expiresAt > now()) return points.get(place);
    const { gridId, gridX, gridY, timeZone } = await ask(`/points/${place}`, signal);
    if (!gridId || !timeZone) throw new NoForecast();
    if (points.size >= MOST_POINTS) points.clear();
    points.set(place, {
      cell: { office: gridId, x: gridX, y: gridY },
      timeZone,
      expiresAt: now() + POINT_LIFE_MS,
    });
    return points.get(place);
  }

  async function hourlyAt(cell, signal) {
    const path = `/gridpoints/${cell.office}/${cell.x},${cell.y}/forecast/hourly`;
    return { cell, hourly: await ask(path, signal) };
  }

  // A boatyard often lies in a cell that is mostly water, for which the source has no forecast.
  async function nearestLand({ office, x, y }, signal) {
    for (const ring of RINGS) {
      const cells = ring.map(([east, north]) => ({ office, x: x + east, y: y + north }));
      const answers = await Promise.allSettled(cells.map((cell) => hourlyAt(cell, signal)));
      const land = answers.find(({ value }) => value);
      if (land) return land.value;
      const failed = answers.find(({ reason }) => !(reason instanceof NoForecast));
      if (failed) throw failed.reason;
    }
    return { cell: null };
  }

  async function forecastOf(place, signal) {
    const point = await pointAt(place, signal);
    if (!point.cell) throw new NoForecast();
    const { cell, hourly } = await hourlyAt(point.cell, signal).catch((error) => {
      if (error.isMarine) return nearestLand(point.cell, signal);
      // Offices redraw their grids, so the point is asked for again next time.
      if (error instanceof NoForecast) points.delete(place);
      throw error;
    });
    // The search is remembered for as long as the point is, even where it found only water.
    point.cell = cell;
    if (!cell) throw new NoForecast();
    return { periods: toPeriods(hourly.periods, point.timeZone), issuedAt: issuedAtOf(hourly) };
  }

  return function forecastAt(lat, lon) {
    const place = [lat, lon].map((degrees) => Number(degrees.toFixed(4))).join(',');
    return forecastOf(place, AbortSignal.timeout(DEADLINE_MS)).catch((error) => {
      if (error instanceof NoForecast) throw error;
      throw new HttpError(502, 'The forecast source is not answering.', { cause: error });
    });
  };
}
