// A stand-in for the National Weather Service on loopback, with made-up forecasts in its shape.
import { createServer } from 'node:http';

const HOUR_MS = 3_600_000;

export const ZONE = 'America/Chicago';

/** 156 dry hours from `from`, stamped in UTC. `change(startTime)` can alter any of them. */
export function hourlyPeriods(from, change = () => ({})) {
  return Array.from({ length: 156 }, (_, index) => {
    const start = new Date((Math.floor(from / HOUR_MS) + index) * HOUR_MS);
    const { rh = 40, ...rest } = change(start) ?? {};
    return {
      startTime: start.toISOString().replace('.000Z', '+00:00'),
      temperature: 62,
      temperatureUnit: 'F',
      dewpoint: { unitCode: 'wmoUnit:degC', value: 5 },
      relativeHumidity: { unitCode: 'wmoUnit:percent', value: rh },
      shortForecast: 'Sunny',
      ...rest,
    };
  });
}

const problem = (name) => ({ type: `https://api.weather.gov/problems/${name}` });

/**
 * `failures` holds the statuses to answer first, one a call, where 'hang' never answers. `stamps`
 * may hold `updateTime` and `generatedAt`. Every point is in cell 32,69, and `isLand('x,y')` says
 * which cells have a forecast.
 */
export async function startForecastSource() {
  const source = { periods: [], stamps: {}, isLand: () => true, failures: [], requests: [] };

  function answerTo(url) {
    if (url.startsWith('/points/'))
      return [200, { properties: { gridId: 'BMX', gridX: 32, gridY: 69, timeZone: ZONE } }];
    return source.isLand(url.split('/')[3])
      ? [200, { properties: { ...source.stamps, periods: source.periods } }]
      : [404, problem('MarineForecastNotSupported')];
  }

  const http = createServer((request, response) => {
    source.requests.push({ url: request.url, userAgent: request.headers['user-agent'] });
    const failure = source.failures.shift() ?? 200;
    if (failure === 'hang') return;
    const [status, body] =
      failure === 200 ? answerTo(request.url) : [failure, problem('UnexpectedProblem')];
    const type = status === 200 ? 'application/geo+json' : 'application/problem+json';
    response.writeHead(status, { 'Content-Type': type }).end(JSON.stringify(body));
  });
  await new Promise((resolve) => http.listen(0, '127.0.0.1', resolve));
  return Object.assign(source, {
    url: `http://127.0.0.1:${http.address().port}`,
    stop() {
      http.closeAllConnections();
      http.close();
    },
  });
}
