// What syncs while the app is in front, as it leaves, and when the system wakes it.
import { app, launch, load } from '../support/launch';
import { editOf } from '../support/records';
import { relayedPhone } from '../support/relayedPhone';
import { pause, until } from '../support/waiting';

const scene = relayedPhone();
const wake = () => require('expo-task-manager').runRegisteredTasks();
const SUCCESS = 1;
const FAILED = 2;

/** Timers then run only when the test says so. */
const stopTimers = (...names) =>
  jest.useFakeTimers({
    doNotFake: [
      ...['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask'],
      ...['setImmediate', 'clearImmediate', 'setTimeout', 'clearTimeout'],
      ...['setInterval', 'clearInterval'],
    ].filter((name) => !names.includes(name)),
  });

test('the app pulls once a minute in front, and not in the background', async () => {
  await scene.kill();
  stopTimers('setInterval', 'clearInterval');
  await launch();
  await app.flushQueues();
  await scene.account.push([editOf(scene.draft, { notes: 'From the other phone' })]);
  jest.advanceTimersByTime(60_000);
  await until(async () => (await scene.jobOnPhone()).notes === 'From the other phone');

  scene.device.setAppState('background');
  await app.flushQueues();
  scene.relay.calls.length = 0;
  jest.advanceTimersByTime(30 * 60_000);
  await pause(300);
  expect(scene.relay.calls).toEqual([]);
  scene.device.setAppState('active');
  await until(() => scene.relay.calls.length > 0);
});

test('leaving the front sends a note, a photo and an email, though Android has stopped its timers', async () => {
  stopTimers('setTimeout', 'clearTimeout');
  await scene.typeNote('Gate code 4411');
  await app.addPhoto(scene.draft.id, 'before', 'camera.jpg');
  await app.sendDocument(scene.draft.id, 'estimate', 'yard@example.com');
  scene.device.setAppState('background');
  await until(
    () => scene.relay.callsTo(/send-pdf|PUT/).filter(({ status }) => status === 200).length === 2,
  );
  expect(await scene.notesOnServer()).toBe('Gate code 4411');
});

describe('the background task', () => {
  /** As index.js does when the system starts the app with no screen. */
  function launchHeadless() {
    scene.device.appState = 'background';
    load();
    app.resumeSession();
    app.runInBackground(app.flushQueues);
    return wake();
  }

  beforeEach(() => app.runInBackground(app.flushQueues));

  test('sends what is waiting when the app is started with no session open yet', async () => {
    const allow = scene.relay.refuse(/sync|photos/, 503);
    await scene.typeNote('Typed with no signal');
    await app.addPhoto(scene.draft.id, 'before', 'camera.jpg');
    expect(await wake()).toEqual([FAILED]);
    await scene.kill();
    allow();

    expect(await launchHeadless()).toEqual([SUCCESS]);
    expect(await scene.notesOnServer()).toBe('Typed with no signal');
    expect(scene.relay.callsTo(/PUT/).at(-1).status).toBe(200);
  });

  test('does nothing for a phone that is signed out', async () => {
    await app.signOut();
    expect(await launchHeadless()).toEqual([SUCCESS]);
    expect(scene.relay.callsTo(/sync/)).toEqual([]);
  });

  test('is not registered in Expo Go', async () => {
    Object.assign(scene.device, { inExpoGoOnAndroid: true, backgroundTasks: new Map() });
    await app.runInBackground(app.flushQueues);
    expect(await wake()).toEqual([]);
  });
});
