// The services whole, from signing in to the background tasks, on stand-ins for the phone.
import { readdirSync, renameSync, rmSync } from 'node:fs';
import { addDays, atHour, dayOf } from '../../rules/text/days';
import { scratchFolder } from '../support/folders';
import { hourlyPeriods, startForecastSource } from '../support/forecastSource';
import { app, launch, signInAs } from '../support/launch';
import { acceptedJob, customer, job, pricedBusiness, TINY_PNG } from '../support/records';
import { startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';
import { until } from '../support/waiting';

const harbor = customer();
const draft = job(harbor);
const tomorrow = addDays(dayOf(Date.now()), 1);

let source, server, device, account;

const signIn = (email) => signInAs(server, email);
const standingIs = (standing) => until(() => app.session.getState().standing === standing);
const stored = () => JSON.parse(device.storage.get('session'));
const notesOnServer = async (owner = account) => (await owner.records('job'))[0]?.payload.notes;
const localJob = () => app.currentAccount().db.read(app.findRecord, 'job', draft.id);

/** Signing out stops the tasks and closes the database. Putting the session back makes it a kill. */
async function kill(changes) {
  const session = stored();
  await server.stop();
  await app.signOut();
  await until(() => !device.storage.has('session'));
  device.storage.set('session', JSON.stringify({ ...session, ...changes }));
}

beforeAll(async () => (source = await startForecastSource()));
afterAll(() => source.stop());
beforeEach(async () => {
  server = await startServer({ DATA_DIR: scratchFolder(), NWS_URL: source.url });
  device = newDevice(server.url);
  account = await server.signIn();
  await account.push([...pricedBusiness(), harbor, draft]);
  await launch();
  await signIn(account.email);
});
afterEach(async () => {
  if (app.currentAccount()) await app.signOut();
  await server.stop();
});

async function typeOfflineThenRelaunch(sessionChanges) {
  await kill(sessionChanges);
  await launch();
  await app.editJob(draft.id, { notes: 'Typed offline' });
  server = await server.startAgain();
  device.network.changed();
}

test('a lapsed session token is renewed unseen', async () => {
  await typeOfflineThenRelaunch({ token: 'lapsed' });
  expect(await until(notesOnServer)).toBe('Typed offline');
  expect(stored().token).not.toBe('lapsed');
});

test('an expired sign-in with work pending keeps it, and syncs it after signing in', async () => {
  await typeOfflineThenRelaunch({ token: 'lapsed', refreshToken: 'lapsed' });
  await standingIs('expired');
  expect(app.useBacklog.getState().changes).toBe(1);
  await signIn(account.email);
  expect(await until(notesOnServer)).toBe('Typed offline');
});

test("another account on the same phone sees none of the first one's work, which waits for it", async () => {
  await app.editJob(draft.id, { notes: 'Not yet synced' });
  await app.signOut();
  const other = await server.signIn();
  await signIn(other.email);
  expect(app.useSettings.getState().business).toBeNull();
  expect(await localJob()).toBeNull();
  await app.signOut();

  await signIn(account.email);
  expect(await until(notesOnServer)).toBe('Not yet synced');
  expect(await other.records()).toEqual([]);
});

test("the app's folder moved, and a photo that was waiting still uploads", async () => {
  await kill();
  await launch();
  await app.addPhoto(draft.id, 'before', 'camera.jpg');
  await kill();
  renameSync(device.folder, (device.folder += '-moved'));
  server = await server.startAgain();
  await launch();
  const photo = await until(async () => (await account.records('photo'))[0]);
  await until(async () => (await account.send('GET', `/photos/${photo.id}`)).status === 200);
  expect((await account.send('GET', `/photos/${photo.id}`)).body).toEqual(TINY_PNG);
  expect(JSON.stringify(photo)).not.toContain('blast-');
});

test('deleting the account needs the server, then empties this phone too', async () => {
  await app.addPhoto(draft.id, 'before', 'camera.jpg');
  await server.stop();
  await expect(app.destroyAccount()).rejects.toThrow('cannot be reached');
  expect(await localJob()).not.toBeNull();
  server = await server.startAgain();
  await app.destroyAccount();
  expect([readdirSync(device.folder), device.storage.size]).toEqual([[], 0]);
  expect((await account.send('GET', '/photos/a')).status).toBe(410);
});

test.each([
  ['keepEarlierRecords', 1],
  ['eraseThisPhone', 0],
])(
  'an account deleted elsewhere erases and resends nothing until the owner chooses %s',
  async (choice, jobs) => {
    await account.send('DELETE', '/account');
    app.syncNow();
    await standingIs('gone');
    await app.signOut();
    await signIn(account.email);
    await standingIs('earlier');
    const reborn = await server.signIn(account.email);
    expect(await localJob()).not.toBeNull();
    expect(await reborn.records()).toEqual([]);

    await app[choice]();
    await until(
      async () =>
        app.useReadiness.getState().readiness === (jobs ? 'ready' : 'setup') &&
        (await reborn.records('job')).length === jobs,
    );
    expect(Boolean(await localJob())).toBe(jobs > 0);
  },
);

test('a disk that fails while erasing is reported, and the app still reaches Sign in', async () => {
  rmSync(device.folder, { recursive: true });
  await expect(app.destroyAccount()).rejects.toThrow('ENOENT');
  expect(app.session.getState().phase).toBe('signedOut');
});

test('reminders are off until asked for, then follow the job and its invoice', async () => {
  const reminders = () =>
    [...device.reminders.values()].map(({ date, text }) => [date.getTime(), text]);
  const become = (expected) => until(() => expect(reminders()).toEqual(expected) ?? true);
  for (const step of ['send', 'accept', 'schedule'])
    await app.stepJob(draft.id, step, { day: tomorrow });
  await until(async () => (await account.records('job'))[0].payload.scheduledDate);
  expect(reminders()).toEqual([]);

  await app.switchReminders(true);
  await become([[atHour(tomorrow, 6).getTime(), 'Job today: Harbor Boatyard at 12 Dock Road']]);
  await app.completeJob(draft.id);
  await app.createInvoice(draft.id);
  await app.setDueDate(draft.id, tomorrow);
  await become([
    [atHour(addDays(tomorrow, 1), 9).getTime(), 'Invoice 1 is overdue: Harbor Boatyard, $681.98'],
  ]);
  await app.stepJob(draft.id, 'remove');
  await become([]);
});

test('a forecast is fetched once, and only for an outdoor site within seven days', async () => {
  source.periods = hourlyPeriods(Date.now());
  const site = (lat, fields) =>
    acceptedJob(harbor, 'scheduled', { scheduledDate: tomorrow, lat, lon: -87, ...fields });
  const places = async () => Object.keys(await app.currentAccount().db.read(app.readForecasts));
  await account.push([
    site(31, { outdoor: false }),
    site(32, { scheduledDate: addDays(tomorrow, 8) }),
    site(33),
    site(33),
  ]);
  app.syncNow();
  await until(async () => (await places()).length === 1);
  await account.push([site(34)]);
  app.syncNow();
  await until(async () => (await places()).length === 2);
  expect(source.requests.map(({ url }) => url.split('/')[1] + url.split('/')[2])).toEqual([
    'points33,-87',
    'gridpointsBMX',
    'points34,-87',
    'gridpointsBMX',
  ]);
});

test('the network check asks our own server, never another host', () => {
  expect(device.network.configuration).toMatchObject({
    reachabilityUrl: `${server.url}/health`,
    useNativeReachability: false,
  });
});
