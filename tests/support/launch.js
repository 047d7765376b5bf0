// The services and stores with no screens, on stand-ins for the phone.
import { until } from './waiting';

const MODULES = [
  'api/http',
  'services/device/backgroundTask',
  'services/background/index',
  'services/session',
  'services/signInCode',
  'store/session',
  'store/emails',
  'store/jobs',
  'store/settings',
  'store/sync',
  'db/rows',
  'db/forecasts',
  'db/pictures',
];

/** The exports of the app as it was last loaded. */
export const app = {};

/** Loads the app's modules afresh, as a launch does, but opens no session. */
export function load() {
  jest.resetModules();
  Object.assign(app, ...MODULES.map((name) => require(`../../${name}`)));
}

export function launch() {
  load();
  return app.resumeSession();
}

export const codeFor = (server, email) => server.codeAfter(email, () => app.requestCode(email));

/** Signs in, and waits for the first pull. */
export async function signInAs(server, email, waitMs) {
  await app.signInWithCode(email, await codeFor(server, email));
  await until(
    () =>
      app.session.getState().standing !== 'good' ||
      ['setup', 'ready'].includes(app.useReadiness.getState().readiness),
    waitMs,
  );
}
