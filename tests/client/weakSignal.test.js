// Sync through a signal that is slow, hangs or is refused. `SPEED=1 npx jest weakSignal -t kbit` runs
// the slow cases in real time.
import { history } from '../../bench/history';
import { editRecords } from '../../db/records';
import { syncRecords } from '../../services/background/syncRecords';
import { barePhone } from '../support/barePhone';
import { app, signInAs } from '../support/launch';
import { change, customer, editOf, job, TINY_PNG } from '../support/records';
import { relayedPhone } from '../support/relayedPhone';
import { until } from '../support/waiting';

const SPEED = Number(process.env.SPEED ?? 25);
const PATIENCE_MS = 60_000 + 300_000 / SPEED;
// Four seconds at 200 kbit/s.
const LARGE_PNG = Buffer.concat([TINY_PNG, Buffer.alloc(100_000)]);

const scene = relayedPhone();
const requests = () => scene.relay.callsTo(/sync/).map(({ body }) => JSON.parse(body));
const causes = () => Object.values(app.syncStatus.getState().causes).filter(Boolean);
const customers = (count) => Array.from({ length: count }, (_, n) => customer(`Customer ${n}`));

function weaken(kbitPerSecond, latencyMs) {
  Object.assign(scene.relay, {
    kbitPerSecond: kbitPerSecond * SPEED,
    latencyMs: latencyMs / SPEED,
  });
  app.http.defaults.timeout /= SPEED;
}

function writeJobs(count) {
  const jobs = Array.from({ length: count }, () => job(scene.harbor));
  const fields = Object.fromEntries(jobs.map(({ id, payload }) => [id, payload]));
  return app.currentAccount().db.write(editRecords, 'job', fields);
}

const jobsOnServer = async () => (await scene.account.records('job')).length;

test(
  '343 changes at 50 kbit/s with 5 s latency finish',
  async () => {
    weaken(50, 5000);
    await writeJobs(343);
    await until(() => app.useBacklog.getState().changes === 343);
    await until(() => app.useBacklog.getState().changes === 0, PATIENCE_MS);
    expect(await jobsOnServer()).toBe(344);
  },
  2 * PATIENCE_MS,
);

test(
  'a first pull at 32 kbit/s finishes',
  async () => {
    const records = history(1100).slice(0, 1700);
    const owner = await scene.server.signIn();
    await owner.push(records);
    weaken(32, 5000);
    await signInAs(scene.server, owner.email, PATIENCE_MS);
    const count = (sql) => sql.first('SELECT count(*) AS stored FROM record');
    expect(await app.currentAccount().db.read(count)).toEqual({
      stored: (await owner.records()).length,
    });
  },
  2 * PATIENCE_MS,
);

test('an answer that keeps coming is waited for, long past the time-out', async () => {
  await scene.account.send('PUT', '/photos/slow', LARGE_PNG);
  scene.relay.kbitPerSecond = 200;
  const { data } = await app.http.get('/photos/slow', {
    timeout: 2000,
    responseType: 'arraybuffer',
  });
  expect(data.length).toBe(LARGE_PNG.length);
});

test("an upload that is draining from the socket's buffer is waited for, long past the time-out", async () => {
  scene.relay.kbitPerSecond = 200;
  const { status } = await app.http.put('/photos/slow', LARGE_PNG, { timeout: 1000 });
  expect(status).toBe(200);
});

test('a call that stalls is given up, and the page shrinks, then grows again', async () => {
  await scene.account.push(customers(900));
  app.http.defaults.timeout = 2000;
  const held = scene.relay.hold(/sync/);
  app.pullSoon();
  const call = await held.reached;
  await until(() => call.isDropped);
  await until(() => app.syncStatus.getState().trouble === 'offline');
  await until(() => app.syncStatus.getState().trouble === null);
  await app.flushQueues();
  const limits = requests().map(({ limit }) => limit);
  expect([limits[0], limits[1], limits.at(-1)]).toEqual([500, 125, 500]);
});

test('Sync now works while an earlier call hangs, and with a smaller batch', async () => {
  const held = scene.relay.hold(/sync/);
  await writeJobs(200);
  await held.reached;
  app.syncNow();
  await until(async () => (await jobsOnServer()) === 201);
  const [hung, next] = requests().map(({ changes }) => changes.length);
  expect(next).toBe(Math.ceil(hung / 4));
});

test('opening a job pulls, and leaves alone a call that is under way', async () => {
  const held = scene.relay.hold(/sync/, 'down');
  app.pullSoon();
  const call = await held.reached;
  await scene.account.push([editOf(scene.draft, { notes: 'From the other phone' })]);
  app.pullSoon();
  held.release();
  await until(async () => (await scene.jobOnPhone()).notes === 'From the other phone');
  expect(call.isDropped).toBe(false);
});

describe('a long pull', () => {
  let phone, asked;
  beforeEach(async () => {
    await scene.account.push(customers(1600));
    phone = await barePhone(scene.account);
    asked = [];
  });
  afterEach(() => phone.db.close());

  /** Notes, with each request, how many pages had been stored by then. */
  function pull(onCall) {
    let stored = 0;
    const post = (request) => {
      asked.push({ ...request, stored });
      onCall?.(asked.length);
      return phone.post(request);
    };
    return syncRecords(phone.db, post, () => (stored += 1));
  }

  test('fetches each page while the last is being stored', async () => {
    await pull();
    expect(asked.map(({ cursor, stored }) => [cursor, stored])).toEqual([
      [0, 0],
      [500, 0],
      [1000, 1],
      [1500, 2],
    ]);
    expect(await phone.rows()).toHaveLength(1605);
  });

  test('sends an edit made meanwhile from the stored position, before the pull ends', async () => {
    await pull((nth) => nth === 1 && phone.edit('crew', 'sam', { name: 'Sam', active: true }));
    expect(asked.filter(({ changes }) => changes.length > 0)).toMatchObject([
      { cursor: 500, stored: 1 },
    ]);
    expect(await phone.rows()).toHaveLength(1606);
  });
});

describe('pictures', () => {
  const addPhoto = () => app.addPhoto(scene.draft.id, 'before', 'camera.jpg');
  const stateOf = (id) => app.currentAccount().db.read(app.pictureState, id);
  const photoRecord = () =>
    change('photo', { jobId: scene.draft.id, phase: 'before', takenAt: new Date().toISOString() });

  test('one large photo holds up no other photo, record or email', async () => {
    const held = scene.relay.hold(/PUT \/photos/);
    await addPhoto();
    const large = await held.reached;
    const theirs = photoRecord();
    await scene.account.push([theirs]);
    await scene.account.send('PUT', `/photos/${theirs.id}`, TINY_PNG);
    await addPhoto();
    await app.sendDocument(scene.draft.id, 'estimate', 'yard@example.com');
    await until(() => scene.relay.callsTo(/PUT \/photos/)[1].status === 200);
    await until(() => scene.relay.callsTo(/send-pdf/)[0].status === 200);
    await until(async () => (await stateOf(theirs.id)) === 'kept');
    expect([large.status, large.isDropped]).toEqual([undefined, false]);
    held.release();
    await until(() => app.useBacklog.getState().uploads === 0);
    expect(scene.relay.callsTo(/PUT \/photos/)).toHaveLength(2);
  });

  test('twenty photo records whose files never came back off, and are fetched once they exist', async () => {
    const photos = Array.from({ length: 20 }, photoRecord);
    await scene.account.push(photos);
    app.pullSoon();
    const asks = () => scene.relay.callsTo(/GET \/photos/);
    await until(() => asks().filter(({ status }) => status === 404).length >= 20);
    for (let pulls = 0; pulls < 10; pulls += 1) await app.flushQueues();
    await until(() => asks()[20].status);
    await app.flushQueues();
    // Each is asked for once. After that one in each lane asks for them all.
    expect(asks().length).toBeLessThan(30);

    for (const { id } of photos) await scene.account.send('PUT', `/photos/${id}`, TINY_PNG);
    await until(
      async () => (await app.currentAccount().db.read(app.picturesTo, 'kept')).length === 20,
      60_000,
    );
  });

  test('a missing photo is asked for at once when it is opened', async () => {
    const photo = photoRecord();
    await scene.account.push([photo]);
    await app.flushQueues();
    await scene.account.send('PUT', `/photos/${photo.id}`, TINY_PNG);
    app.fetchPictureSoon(photo.id);
    await app.flushQueues();
    expect(await stateOf(photo.id)).toBe('kept');
  });

  test.each([
    [413, 'too large for the proxy'],
    [403, 'with error 403'],
  ])(
    'a photo that a proxy refuses with %i gives the reason, until it goes',
    async (status, words) => {
      const allow = scene.relay.refuse(/PUT \/photos/, status);
      await addPhoto();
      await app.flushQueues();
      expect(causes()).toEqual([expect.stringContaining(words)]);
      allow();
      app.syncNow();
      await app.flushQueues();
      expect(causes()).toEqual([]);
    },
  );

  test('a photo that a proxy keeps hanging up on gives the reason, until it goes', async () => {
    await addPhoto();
    for (let cuts = 0; cuts < 3; cuts += 1) {
      expect(causes()).toEqual([]);
      const held = scene.relay.hold(/PUT \/photos/);
      await held.reached;
      held.cut();
    }
    await until(() => /keeps being cut off/.test(causes()));
    await until(() => causes().length === 0 && app.useBacklog.getState().uploads === 0);
  });

  test.each([
    ['records', /sync/],
    ['photos', /PUT \/photos/],
  ])("a 507 for %s is shown in the server's words, until there is room", async (_, route) => {
    const words = 'This account has reached its storage limit.';
    const makeRoom = scene.relay.refuse(route, 507, words);
    await addPhoto();
    await app.flushQueues();
    expect(causes()).toEqual([words]);
    makeRoom();
    app.syncNow();
    await app.flushQueues();
    expect(causes()).toEqual([]);
    await until(
      () => expect(app.useBacklog.getState()).toMatchObject({ changes: 0, uploads: 0 }) ?? true,
    );
  });
});

test('a sync that the server refuses holds up no email that is ready', async () => {
  await app.sendDocument(scene.draft.id, 'estimate', 'yard@example.com');
  const allowMail = scene.relay.refuse(/send-pdf/, 500);
  await app.flushQueues();
  scene.relay.refuse(/sync/, 500);
  await app.flushQueues();
  expect(app.syncStatus.getState().trouble).toBe('server');
  allowMail();
  await until(() => scene.relay.callsTo(/send-pdf/).some(({ status }) => status === 200), 60_000);
});

test('a full disk on the phone is named, and syncing carries on once there is room', async () => {
  await scene.account.push(customers(400));
  scene.device.isDiskFull = true;
  await app.flushQueues();
  expect(causes()).toEqual([expect.stringContaining("This phone's storage is full")]);
  scene.device.isDiskFull = false;
  expect(await app.flushQueues()).toBe(true);
  expect(causes()).toEqual([]);
});

describe('a build that cannot reach its server', () => {
  test.each([undefined, '', 'blast.example.com'])('BACKEND_URL of %p is named', async (url) => {
    app.http.defaults.baseURL = url;
    await expect(app.requestCode('pat@example.com')).rejects.toThrow('Set BACKEND_URL');
    await app.flushQueues();
    expect(causes()).toEqual([expect.stringContaining('without a server address')]);
  });

  test.each([
    ['android', true, 'because it is not https://'],
    ['android', false, 'Check your signal'],
    ['ios', true, 'Check your signal'],
  ])('http:// on %s, with release %p, says "%s"', async (os, isRelease, words) => {
    Object.assign(scene.device, { os, isRelease });
    scene.relay.stop();
    await expect(app.requestCode('pat@example.com')).rejects.toThrow(words);
  });
});
