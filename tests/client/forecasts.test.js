// From the source, through the real server and the phone's database, to what a job says.
import { http, setTokenKeeper } from '../../api/http';
import { readForecasts } from '../../db/forecasts';
import { outlookOf } from '../../rules/job/weather';
import { dayOf } from '../../rules/text/days';
import { refreshForecasts } from '../../services/background/refreshForecasts';
import { barePhone } from '../support/barePhone';
import { hourlyPeriods, startForecastSource } from '../support/forecastSource';
import { acceptedJob, customer } from '../support/records';
import { startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';

const HOUR = 3_600_000;
const site = { outdoor: true, lat: 33.211, lon: -87.566 };
const humid = () => ({ rh: 90 });

let source, server, phone, now;
beforeEach(async () => {
  now = Date.parse('2027-03-02T09:00:00-06:00');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  source = await startForecastSource();
  server = await startServer({ NWS_URL: source.url });
  newDevice(server.url);
  const account = await server.signIn();
  http.defaults.baseURL = server.url;
  setTokenKeeper({ token: () => account.token });
  const harbor = customer();
  await account.push([harbor, acceptedJob(harbor, 'in_progress', site)]);
  phone = await barePhone(account, { now: () => now });
  await phone.sync();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all([server.stop(), source.stop(), phone.db.close()]);
});

async function refreshedOutlook() {
  await refreshForecasts(phone, new AbortController().signal);
  const forecasts = await phone.db.read(readForecasts);
  return outlookOf({ ...site, stage: 'in_progress' }, forecasts, { today: dayOf(now), now });
}

test.each([
  ['a 404', () => ({ failures: [404] })],
  ['an empty forecast', () => ({ periods: [] })],
  ['an older copy', () => ({ periods: hourlyPeriods(now - 72 * HOUR) })],
])('%s from the source, once, keeps the alert with its age', async (_name, slip) => {
  source.periods = hourlyPeriods(now, humid);
  await refreshedOutlook();
  now += 4 * HOUR;
  Object.assign(source, slip());
  expect(await refreshedOutlook()).toMatchObject({
    status: 'risk',
    age: 'Forecast 4 h 0 min old',
    isStale: true,
  });
  source.periods = hourlyPeriods(now);
  expect(await refreshedOutlook()).toMatchObject({ status: 'clear', isStale: false });
});

test('a 404 at the first try is asked again in a quarter of an hour, and no sooner', async () => {
  Object.assign(source, { failures: [404], periods: hourlyPeriods(now, humid) });
  expect((await refreshedOutlook()).status).toBe('unknown');
  expect((await refreshedOutlook()).status).toBe('unknown');
  now += HOUR / 4;
  expect((await refreshedOutlook()).status).toBe('risk');
});

test.each([
  [{ updateTime: '2027-02-27T14:00:00+00:00', generatedAt: '2027-03-02T15:00:00+00:00' }, 0],
  [{ generatedAt: '2027-02-27T14:00:00+00:00' }, 0],
  [{ updateTime: null }, 73],
])('a forecast that is days old shows its true age: %j', async (stamps, hoursAgo) => {
  Object.assign(source, { stamps, periods: hourlyPeriods(now - hoursAgo * HOUR) });
  expect(await refreshedOutlook()).toMatchObject({ age: 'Forecast 3 days old', isStale: true });
});
