// The real server in a process of its own, on loopback.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { create } from 'axios';
import { until } from './waiting.js';

// Nothing listens on the discard port, so a test without a stand-in cannot reach the real source.
export const NO_FORECASTS = 'http://127.0.0.1:9';

export function spawnServer(env, args = ['--local'], script = 'server/main.js') {
  const child = spawn(process.execPath, [script, ...args], {
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: ':memory:',
      NWS_URL: NO_FORECASTS,
      ...env,
    },
  });
  const started = { child, output: '', exited: once(child, 'close').then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (started.output += text));
  return started;
}

// Not fetch, which the phone presets replace with a native one.
const http = create({
  adapter: 'http',
  proxy: false,
  responseType: 'arraybuffer',
  transformRequest: [],
  validateStatus: null,
});

/** A string or a Buffer goes as it is, and any other body as JSON. */
export async function call(url, method, route, { token, body, headers } = {}) {
  const isBytes = Buffer.isBuffer(body);
  const {
    status,
    data,
    headers: answered,
  } = await http.request({
    method,
    url: url + route,
    data: isBytes || typeof body === 'string' ? body : JSON.stringify(body),
    headers: {
      'Content-Type': Boolean(body) && (isBytes ? 'image/png' : 'application/json'),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  return { status, body: answered['content-type']?.includes('json') ? JSON.parse(data) : data };
}

/** One signed-in device, calling the API directly. */
function deviceOn(url, email, tokens) {
  const send = (method, route, body) => call(url, method, route, { token: tokens.token, body });
  const sync = async (changes = [], more) =>
    (await send('POST', '/sync', { cursor: 0, changes, ...more })).body;
  return {
    ...tokens,
    email,
    send,
    sync,
    /** Stores records of any number, and fails if one is refused. */
    async push(changes) {
      for (let at = 0; at < changes.length; at += 500) {
        const refusal = (await sync(changes.slice(at, at + 500))).results.find(
          ({ refused }) => refused,
        );
        if (refusal) throw new Error(refusal.refused);
      }
    },
    async records(entity) {
      const records = [];
      for (let page = { cursor: 0, more: true }; page.more; records.push(...page.changes)) {
        page = await sync([], { cursor: page.cursor });
      }
      return records.filter((record) => !entity || record.entity === entity);
    },
  };
}

let emails = 0;

export const newEmail = () => `owner${(emails += 1)}@example.com`;

export async function startServer(env = {}, args, script) {
  const started = spawnServer(env, args, script);
  const [, url, port] = await until(() => /Listening on (http:\S+:(\d+))/.exec(started.output));
  const codesFor = (email) =>
    started.output
      .split(`Sign-in code for ${email}: `)
      .slice(1)
      .map((rest) => rest.slice(0, 8));

  /** The code that `ask` makes the server print. */
  async function codeAfter(email, ask) {
    const count = codesFor(email).length;
    await ask();
    return until(() => codesFor(email)[count]);
  }

  async function stop(signal = 'SIGTERM') {
    started.child.kill(signal);
    return started.exited;
  }

  return {
    url,
    pid: started.child.pid,
    output: () => started.output,
    call: (...request) => call(url, ...request),
    codeAfter,
    stop,
    /** On the same port, so that phones find it again. */
    startAgain: (changes) => startServer({ ...env, PORT: port, ...changes }, args, script),
    async signIn(email = newEmail()) {
      const code = await codeAfter(email, () =>
        call(url, 'POST', '/auth/code', { body: { email } }),
      );
      return deviceOn(
        url,
        email,
        (await call(url, 'POST', '/auth/verify', { body: { email, code } })).body,
      );
    },
  };
}
