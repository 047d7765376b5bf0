import { startClockedServer } from '../support/clockedServer.js';
import { scratchFolder } from '../support/folders.js';
import { startMailServer } from '../support/mailServer.js';
import { call } from '../support/server.js';
import { until } from '../support/waiting.js';

const [owner, partner, stranger] = ['pat', 'lee', 'kim'].map((name) => `${name}@example.com`);

let mail, server;
beforeEach(async () => (mail = await startMailServer()));
afterEach(() => Promise.all([server.stop(), mail.stop()]));

async function start(env, args = []) {
  server = await startClockedServer(
    { SMTP_URL: mail.url, MAIL_FROM: owner, SIGNUP: owner, ...env },
    args,
  );
}

const ask = (email) => server.post('/auth/code', { email });
const verify = (email, code) => server.post('/auth/verify', { email, code });

async function mailedCode(email) {
  const count = mail.to(email).length;
  await ask(email);
  return /\d{8}/.exec((await until(() => mail.to(email)[count])).text)[0];
}

async function signIn(email) {
  const { status, body } = await verify(email, await mailedCode(email));
  expect(status).toBe(200);
  return body;
}

test('only those in SIGNUP are let in, from the first', async () => {
  await start({ SIGNUP: ' LEE@example.com; pat@example.com,' });
  expect(await ask(stranger)).toEqual({ status: 200, body: { ok: true, printed: false } });
  const { ownerId } = await signIn(owner);
  await signIn(partner);
  expect((await signIn(owner)).ownerId).toBe(ownerId);
  expect(mail.to(stranger)).toEqual([]);
});

test.each([
  ['SIGNUP=open', { SIGNUP: 'open' }, []],
  ['--local', { SIGNUP: partner }, ['--local']],
])('%s lets anyone in', async (_name, env, args) => {
  await start(env, args);
  expect((await signIn(owner)).ownerId).not.toBe((await signIn(stranger)).ownerId);
});

test('a server that has an account carries on with no SIGNUP, even once that is deleted', async () => {
  const DATA_DIR = scratchFolder();
  await start({ DATA_DIR });
  await signIn(owner);
  for (const isDeleted of [false, true]) {
    await server.stop();
    await start({ DATA_DIR, SIGNUP: '' });
    await ask(stranger);
    const device = await signIn(owner);
    if (!isDeleted) await call(server.url, 'DELETE', '/account', device);
  }
  expect(mail.to(stranger)).toEqual([]);
});

test('no answer shows who is allowed, with the mail server down, refusing or well', async () => {
  const bouncing = 'nobody@example.com';
  await start({ SIGNUP: `${owner},${partner},${bouncing}` });
  await signIn(owner);
  async function answersTo(email) {
    mail.down = true;
    const answers = [await ask(email)];
    mail.down = false;
    answers.push(await ask(email), await ask(email));
    for (let guess = 0; guess < 5; guess += 1) answers.push(await verify(email, 'wrong'));
    return answers;
  }
  const toStranger = await answersTo(stranger);
  expect(toStranger.map(({ status }) => status)).toEqual([503, 200, 429, 401, 401, 401, 401, 401]);
  for (const email of [owner, partner, bouncing])
    expect(await answersTo(email)).toEqual(toStranger);
});

test('the answer does not wait for the mail, whose delay would show who is allowed', async () => {
  await start();
  await signIn(owner);
  mail.delayMs = 3000;
  expect((await ask(owner)).status).toBe(200);
  expect(mail.to(owner)).toHaveLength(1);
  await until(() => mail.to(owner).length === 2);
});
