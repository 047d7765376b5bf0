// Signing in, signing out and deleting, when they are slow, overlap, or are killed halfway.
import { existsSync, readdirSync } from 'node:fs';
import { app, codeFor, launch, signInAs } from '../support/launch';
import { business } from '../support/records';
import { relayedPhone } from '../support/relayedPhone';
import { leaveInCache } from '../support/standIns/device';
import { until } from '../support/waiting';

const scene = relayedPhone();
const state = () => app.session.getState();
const databases = () => readdirSync(scene.device.folder).filter((name) => name.endsWith('.db'));
const stored = () => JSON.parse(scene.device.storage.get('session'));

async function otherOwner() {
  const other = await scene.server.signIn();
  await other.push([business({ name: 'Ridge Blasting' })]);
  return other;
}

describe('Delete account on a slow signal', () => {
  test('then Sign out: a busy screen, and the records go', async () => {
    const held = scene.relay.hold(/DELETE/, 'down');
    const deleting = app.destroyAccount();
    await held.reached;
    const leaving = app.signOut();
    expect(state()).toMatchObject({ phase: 'waiting', isBusy: true });
    held.release();
    await Promise.all([deleting, leaving]);
    expect([state().phase, readdirSync(scene.device.folder)]).toEqual(['signedOut', []]);
  });

  test.each(['release', 'cut'])(
    'then sign in to another account, and the call ends by %s: that account is untouched',
    async (end) => {
      const [first] = databases();
      const other = await otherOwner();
      const held = scene.relay.hold(/DELETE/);
      const deleting = app.destroyAccount().catch(() => {});
      await held.reached;
      const entering = signInAs(scene.server, other.email);
      await until(() => scene.relay.callsTo(/verify/)[0].status);
      held[end]();
      await Promise.all([deleting, entering]);
      expect(state()).toMatchObject({ standing: 'good', account: { email: other.email } });
      await until(() => app.useSettings.getState().business.name === 'Ridge Blasting');
      expect(databases().includes(first)).toBe(end === 'cut');
      expect(stored()).not.toHaveProperty('deleteAsked');
      expect(await other.records()).toHaveLength(1);
    },
  );

  test('whose answer is lost: the phone is erased when it next hears from the server', async () => {
    const held = scene.relay.hold(/DELETE/, 'down');
    app.http.defaults.timeout = 2000;
    await expect(app.destroyAccount()).rejects.toThrow('did not answer');
    await held.reached;
    await until(() => state().phase === 'signedOut');
    expect(databases()).toEqual([]);
  });

  /** Kills the app while the request is on its way up, or its answer on the way down. */
  async function killWhileDeleting(way) {
    const held = scene.relay.hold(/DELETE/, way);
    const allow = scene.relay.refuse(/sync/, 503);
    const deleting = app.destroyAccount().catch(() => {});
    await held.reached;
    const atKill = new Map(scene.device.storage);
    held.cut();
    await deleting;
    await scene.kill(atKill);
    allow();
    expect(databases()).toHaveLength(1);
    await launch();
  }

  test('killed after the server deleted: the next launch erases the phone', async () => {
    await killWhileDeleting('down');
    await until(() => state().phase === 'signedOut');
    expect([databases(), scene.device.storage.size]).toEqual([[], 0]);
  });

  test('killed before the server heard: nothing goes, even if another phone deletes it later', async () => {
    await killWhileDeleting('up');
    expect(await app.flushQueues()).toBe(true);
    await scene.account.send('DELETE', '/account');
    await app.flushQueues();
    await app.flushQueues();
    expect(state()).toMatchObject({ phase: 'open', standing: 'gone' });
    expect(await scene.jobOnPhone()).not.toBeNull();
  });

  test('killed while erasing: the next launch finishes, with no signal', async () => {
    let atKill;
    app.currentAccount().db.erase = function die() {
      atKill = new Map(scene.device.storage);
      return this.close();
    };
    await app.destroyAccount();
    scene.device.storage = atKill;
    scene.relay.stop();
    expect(databases()).toHaveLength(1);
    await launch();
    expect([state().phase, readdirSync(scene.device.folder), atKill.size]).toEqual([
      'signedOut',
      [],
      0,
    ]);
  });
});

describe('a late answer for one account never acts on the next', () => {
  /** A call that no task owns, so that signing out does not abort it. */
  const strayCall = () => app.http.get('/photos/any').catch((error) => app.statusOf(error));

  async function switchAccountsDuring(held) {
    const call = strayCall();
    await held.reached;
    await app.signOut();
    await signInAs(scene.server, (await otherOwner()).email);
    const before = stored();
    held.release();
    await call;
    expect([stored(), state().standing]).toEqual([before, 'good']);
    const asked = scene.relay.callsTo(/photos/).map(({ status }) => status);
    // A 404 would be the next account's own answer.
    expect(asked).not.toContain(404);
  }

  test('that the account is gone', async () => {
    await scene.account.send('DELETE', '/account');
    await switchAccountsDuring(scene.relay.hold(/photos/, 'down'));
  });

  test.each([
    ['that the token has lapsed', /photos/, {}],
    ['with a new token', /refresh/, {}],
    ['that the sign-in has expired', /refresh/, { refreshToken: 'lapsed' }],
  ])('%s', async (_, route, changes) => {
    const session = JSON.stringify({ ...stored(), token: 'lapsed', ...changes });
    await scene.kill(new Map([['session', session]]));
    const allow = scene.relay.refuse(/sync/, 503);
    await launch();
    await app.flushQueues();
    const held = scene.relay.hold(route, 'down');
    held.reached.then(allow);
    await switchAccountsDuring(held);
  });

  test('to a sign-in that Sign out has overtaken', async () => {
    const { email } = scene.account;
    const held = scene.relay.hold(/verify/, 'down');
    const entering = app.signInWithCode(email, await codeFor(scene.server, email));
    await held.reached;
    await app.signOut();
    held.release();
    await expect(entering).rejects.toThrow('took too long');
    expect([state().phase, scene.device.storage.has('session')]).toEqual(['signedOut', false]);
  });
});

test('Sign out does not wait on a task that hangs', async () => {
  await app.addPhoto(scene.draft.id, 'before', 'camera.jpg');
  await new Promise((resolve) => {
    app.currentAccount().files.bytes = () => new Promise(() => resolve());
  });
  await app.signOut();
  expect(state().phase).toBe('signedOut');
});

test.each([
  ['a launch', () => scene.kill(), launch],
  ['Sign out', null, () => app.signOut()],
  ['Delete account', null, () => app.destroyAccount()],
])('%s clears the cache', async (_, prepare, act) => {
  await prepare?.();
  const leftover = leaveInCache('Camera', 'jpg', 'A full-size photo');
  await act();
  expect(existsSync(leftover)).toBe(false);
});

test('a full disk keeps nobody from opening the app or deleting the account', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await scene.kill();
  scene.device.isDiskFull = true;
  await launch();
  expect(await scene.jobOnPhone()).not.toBeNull();
  await app.destroyAccount();
  expect([databases(), scene.device.storage.size]).toEqual([[], 0]);
});

describe('a sign-in code', () => {
  beforeEach(() => app.signOut());

  test('is awaited after the app is reopened, until it is used', async () => {
    const { email } = scene.account;
    const code = await codeFor(scene.server, email);
    await launch();
    expect(app.awaitedCode()).toMatchObject({ email, printed: true });
    await app.signInWithCode(email, code);
    await app.signOut();
    await launch();
    expect(app.awaitedCode()).toBeNull();
  });

  test('is awaited only for the ten minutes that it works, which a refusal does not extend', async () => {
    const askedAt = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(askedAt);
    await app.requestCode(scene.account.email);
    clock.mockReturnValue(askedAt + 599_000);
    scene.relay.refuse(/code/, 429, 'Too many codes.');
    await expect(app.requestCode(scene.account.email)).rejects.toThrow('Too many codes.');
    expect(app.awaitedCode()).not.toBeNull();
    clock.mockReturnValue(askedAt + 600_000);
    expect(app.awaitedCode()).toBeNull();
  });
});
