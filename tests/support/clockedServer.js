// The real server in this process, on a clock that the test moves.
import { buildServer } from '../../server/app.js';
import { readConfig } from '../../server/config.js';
import { call, NO_FORECASTS } from './server.js';

export async function startClockedServer(env, args = ['--local'], now = Date.now()) {
  const clock = { now };
  let printed = '';
  const config = readConfig({ DATA_DIR: ':memory:', NWS_URL: NO_FORECASTS, ...env }, args);
  const app = buildServer(config, { now: () => clock.now, print: (line) => (printed = line) });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const post = (route, body, more) => call(url, 'POST', route, { body, ...more });
  const codeFor = async (email, more) =>
    (await post('/auth/code', { email }, more)).status === 200 && printed.slice(-8);
  return {
    url,
    clock,
    post,
    codeFor,
    signIn: async (email) =>
      (await post('/auth/verify', { email, code: await codeFor(email) })).body,
    stop: () => app.close(),
  };
}
