import { startClockedServer } from '../support/clockedServer.js';
import { hourlyPeriods, startForecastSource } from '../support/forecastSource.js';
import { call } from '../support/server.js';

let source, server;
beforeEach(async () => {
  source = await startForecastSource();
  source.periods = hourlyPeriods(Date.parse('2027-03-14T07:00:00Z'));
  server = await startClockedServer({ NWS_URL: source.url, MAIL_FROM: 'Shop <shop@example.com>' });
});
afterEach(() => Promise.all([server.stop(), source.stop()]));

async function forecast() {
  const { token } = await server.signIn('pat@example.com');
  return call(server.url, 'GET', '/weather?lat=33.2110049&lon=-87.566', { token });
}

test("each hour is in °F on the site's own clock, across a clock change", async () => {
  const { body } = await forecast();
  expect(body).toHaveLength(156);
  expect(body[0]).toEqual({
    start: '2027-03-14T01:00:00-06:00',
    tempF: 62,
    dewpointF: 41,
    rh: 40,
    summary: 'Sunny',
  });
  expect(body[1].start).toBe('2027-03-14T03:00:00-05:00');
});

test('units are read from their codes, and a null stays null', async () => {
  const [period] = source.periods;
  const nothing = { unitCode: null, value: null };
  source.periods = [
    {
      ...period,
      temperature: 20,
      temperatureUnit: 'C',
      dewpoint: { unitCode: 'wmoUnit:degF', value: 50.04 },
    },
    {
      ...period,
      temperature: { unitCode: 'wmoUnit:degC', value: 6.666666666666667 },
      dewpoint: nothing,
      relativeHumidity: nothing,
    },
    { ...period, startTime: null },
  ];
  expect((await forecast()).body).toMatchObject([
    { tempF: 68, dewpointF: 50 },
    { tempF: 44, dewpointF: null, rh: null },
  ]);
});

test('a point is asked for with four decimals, once a day', async () => {
  await forecast();
  await forecast();
  server.clock.now += 86_400_000;
  await forecast();
  const [point, hourly] = ['/points/33.211,-87.566', '/gridpoints/BMX/32,69/forecast/hourly'];
  expect(source.requests.map(({ url }) => url)).toEqual([point, hourly, hourly, point, hourly]);
});

test('the User-Agent carries a contact', async () => {
  await forecast();
  expect(source.requests[0].userAgent).toBe('sandblasting-job-estimating (shop@example.com)');
});

describe('a waterfront site in a marine cell', () => {
  const cellsAsked = () => source.requests.splice(0).map(({ url }) => url.split('/')[3]);

  test('gets the nearest land cell, which is remembered', async () => {
    source.isLand = (cell) => ['30,69', '33,70', '34,71'].includes(cell);
    expect((await forecast()).body).toHaveLength(156);
    expect(cellsAsked()).not.toContain('30,69');
    expect((await forecast()).body).toHaveLength(156);
    expect(cellsAsked()).toEqual(['33,70']);
  });

  test('has no forecast far from land, and is not searched again that day', async () => {
    source.isLand = () => false;
    expect((await forecast()).status).toBe(404);
    expect(cellsAsked()).toHaveLength(1 + 25);
    expect((await forecast()).status).toBe(404);
    expect(cellsAsked()).toEqual([]);
  });

  test('is searched again if the source failed during the search', async () => {
    source.isLand = (cell) => cell === '32,70';
    source.failures = [200, 200, ...Array(12).fill(503)];
    expect((await forecast()).status).toBe(502);
    expect((await forecast()).status).toBe(200);
  });
});

test.each([
  [[200, 500, 503], 200],
  [[500, 500, 500], 502],
  [[404], 404],
  [[200, 404], 404],
])('a source that answers %j gives %i', async (failures, status) => {
  source.failures = [...failures];
  expect((await forecast()).status).toBe(status);
});
