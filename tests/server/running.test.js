import { connect } from 'node:net';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import { readConfig } from '../../server/config.js';
import { scratchFolder } from '../support/folders.js';
import { startMailServer } from '../support/mailServer.js';
import { customer, TINY_PNG } from '../support/records.js';
import { spawnServer, startServer } from '../support/server.js';
import { until } from '../support/waiting.js';

test.each([
  [{}, [], 'SMTP_URL'],
  [{ SMTP_URL: 'mail.example.com' }, [], 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://pat:pw@127.0.0.1:port' }, [], 'a valid port'],
  [{ SMTP_URL: 'smtp://127.0.0.1:9', SIGNUP: 'pat@example.com' }, [], 'Set MAIL_FROM'],
  [{ SMTP_URL: 'smtp://127.0.0.1:9', MAIL_FROM: 'pat@example.com' }, [], 'Set SIGNUP'],
  [{ SIGNUP: 'pat@example.com, everyone' }, ['--local'], '"everyone" is not an email'],
  [{ STORAGE_LIMIT_GB: 'lots' }, ['--local'], 'STORAGE_LIMIT_GB'],
  [{ PORT: 'eighty' }, ['--local'], 'PORT'],
  [{ NWS_URL: 'weather' }, ['--local'], 'NWS_URL'],
  [{ MAIL_FROM: 'Blasting' }, ['--local'], 'MAIL_FROM'],
])('will not start with %j %j', async (env, args, setting) => {
  const started = spawnServer(env, args);
  expect(await started.exited).toBe(1);
  expect(started.output).toContain(setting);
});

test.each([
  ['sec#ret', '#', '%23'],
  ['25#secret', '#', '%23'],
  ['sec/ret', '/', '%2F'],
  ['s@c?ret', '?', '%3F'],
  ['s@cret%', '%', '%25'],
])(
  'the password %s in SMTP_URL names its %s, and is not repeated',
  (password, character, escaped) => {
    expect(() => readConfig({ SMTP_URL: `smtp://pat:${password}@127.0.0.1:25` }, [])).toThrow(
      new Error(
        `SMTP_URL has a ${character} in its password or user name. Write it as ${escaped}.`,
      ),
    );
  },
);

test.each([
  ['sec%23ret', 'sec#ret'],
  ['s@c:r t$', 's@c:r t$'],
  ['100%sure', '100%sure'],
])('the password %s in SMTP_URL is read as %s', (typed, pass) => {
  const { smtpUrl } = readConfig({ SMTP_URL: `smtp://pat@example.com:${typed}@127.0.0.1:25` }, [
    '--local',
  ]);
  expect(parseConnectionUrl(smtpUrl).auth).toEqual({ user: 'pat@example.com', pass });
});

test('SIGTERM finishes the call in flight, and does not wait for connections left open', async () => {
  const mail = Object.assign(await startMailServer(), { delayMs: 700 });
  const server = await startServer({ SMTP_URL: mail.url });
  const { port } = new URL(server.url);
  // Neither of these ever hangs up, and the first never speaks.
  const [silent, caller] = [connect(port, '127.0.0.1'), connect(port, '127.0.0.1')];
  const body = JSON.stringify({ email: 'pat@example.com' });
  let answer = '';
  caller.on('data', (text) => (answer += text));
  caller.write(
    `POST /auth/code HTTP/1.1\r\nHost: x\r\nContent-Type: application/json\r\nExpect: 100-continue\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await until(() => answer.includes('100 Continue'));
  const exited = server.stop();
  caller.write(body);
  try {
    await until(() => silent.resume().destroyed && caller.destroyed);
    expect([await exited, mail.messages.length]).toEqual([0, 1]);
    expect(answer).toContain('{"ok":true');
  } finally {
    await Promise.all([server.stop('SIGKILL'), mail.stop()]);
  }
});

test('--local listens on loopback', async () => {
  const server = await startServer({ HOST: '' });
  await server.stop();
  expect(server.url).toMatch('http://127.0.0.1:');
});

test('without --local a code is only ever mailed, and the log holds no secret', async () => {
  const mail = await startMailServer();
  const email = 'pat@example.com';
  const server = await startServer({ SMTP_URL: mail.url, MAIL_FROM: email, SIGNUP: email }, []);
  try {
    mail.down = true;
    expect((await server.call('POST', '/auth/code', { body: { email } })).status).toBe(503);
    mail.down = false;
    const asked = await server.call('POST', '/auth/code', { body: { email } });
    const [code] = /\d{8}/.exec((await until(() => mail.to(email)[0])).text);
    const { token, refreshToken } = (
      await server.call('POST', '/auth/verify', { body: { email, code } })
    ).body;
    expect(
      (await server.call('POST', '/sync', { token, body: { cursor: 0, changes: [] } })).status,
    ).toBe(200);
    await until(() => server.output().includes('/sync'));
    for (const secret of [code, token, refreshToken])
      expect(server.output() + JSON.stringify(asked)).not.toContain(secret);
  } finally {
    expect(await server.stop()).toBe(0);
    await mail.stop();
  }
});

test('no answer may be cached, whether it is given, refused or not found', async () => {
  const server = await startServer();
  const device = await server.signIn();
  await device.send('PUT', '/photos/shot', TINY_PNG);
  const headers = { Authorization: `Bearer ${device.token}`, 'Content-Type': 'application/json' };
  const answers = await Promise.all(
    [
      ['/health'],
      ['/nowhere'],
      ['/photos/shot'],
      ['/photos/shot', { headers }],
      ['/weather?lat=91&lon=0', { headers }],
      ['/sync', { method: 'POST', headers, body: '{"cursor":0,"changes":[]}' }],
    ].map(([route, options]) => fetch(server.url + route, options)),
  );
  await server.stop();
  expect(
    answers.map((answer) => `${answer.status} ${answer.headers.get('cache-control')}`),
  ).toEqual([200, 404, 401, 200, 400, 200].map((status) => `${status} no-store`));
});

test('no acknowledged write is lost when the server is killed', async () => {
  let server = await startServer({ DATA_DIR: scratchFolder() });
  const device = await server.signIn();
  const { epoch } = await device.sync();
  const acknowledged = [];
  async function writeUntilKilled() {
    for (let n = 0; n < 500; n += 1) {
      const record = customer();
      await device.push([record]);
      acknowledged.push(record.id);
    }
  }
  const writers = Promise.allSettled([writeUntilKilled(), writeUntilKilled(), writeUntilKilled()]);
  await until(() => acknowledged.length > 50);
  await server.stop('SIGKILL');
  await writers;

  server = await server.startAgain();
  const [stored, answer] = [await device.records(), await device.sync()];
  await server.stop();
  expect(stored.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  expect(answer.epoch).toBe(epoch);
});
