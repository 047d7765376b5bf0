import { app, launch, signInAs } from './launch';
import { customer, job, pricedBusiness } from './records';
import { startRelay } from './relay';
import { startServer } from './server';
import { newDevice } from './standIns/device';
import { until } from './waiting';

/** For each test, a phone at rest on an account with one job, which reaches its server through a relay. */
export function relayedPhone() {
  const harbor = customer();
  const scene = { harbor, draft: job(harbor) };
  beforeAll(async () => (scene.server = await startServer()));
  afterAll(() => scene.server.stop());
  beforeEach(async () => {
    scene.relay = await startRelay(scene.server.url);
    scene.device = newDevice(scene.relay.url);
    scene.account = await scene.server.signIn();
    await scene.account.push([...pricedBusiness(), harbor, scene.draft]);
    await launch();
    await signInAs(scene.server, scene.account.email);
    await app.flushQueues();
    scene.relay.calls.length = 0;
  });
  afterEach(async () => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    await app.signOut();
    scene.relay.stop();
  });
  return Object.assign(scene, {
    jobOnPhone: () => app.currentAccount().db.read(app.findRecord, 'job', scene.draft.id),
    notesOnServer: async () => (await scene.account.records('job'))[0].payload.notes,
    typeNote: (notes) => app.editJob(scene.draft.id, { notes }),

    /** Ends the app, and leaves the phone's storage as it was at the moment of the kill. */
    async kill(storage = new Map(scene.device.storage)) {
      const allow = scene.relay.refuse(/logout/, 503);
      const logouts = scene.relay.callsTo(/logout/).length;
      await app.signOut();
      await until(() => scene.relay.callsTo(/logout/)[logouts].status);
      allow();
      scene.device.storage = storage;
    },
  });
}
