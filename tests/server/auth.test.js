import { startClockedServer } from '../support/clockedServer.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const email = 'pat@example.com';

let server;
beforeEach(async () => (server = await startClockedServer({ TRUST_PROXY: '1' })));
afterEach(() => server.stop());

const verify = (code, as = email) => server.post('/auth/verify', { email: as, code });
const otherThan = (code) => (code === '00000000' ? '00000001' : '00000000');
const syncStatus = async (token) =>
  (await server.post('/sync', { cursor: 0, changes: [] }, { token })).status;

test('letter case and spaces do not matter, in the email or the code', async () => {
  const { ownerId } = await server.signIn(email);
  const code = await server.codeFor(' PAT@Example.com ');
  expect(
    (await verify(`${code.slice(0, 4)} ${code.slice(4)}`, 'Pat @example.com')).body.ownerId,
  ).toBe(ownerId);
});

test('known and unknown emails get the same answer', async () => {
  await server.signIn(email);
  expect(await server.post('/auth/code', { email })).toEqual(
    await server.post('/auth/code', { email: 'new@example.com' }),
  );
});

test('a code works once, for its own email, for ten minutes', async () => {
  const code = await server.codeFor(email);
  expect((await verify(code, 'lee@example.com')).status).toBe(401);
  expect(await verify(otherThan(code))).toEqual({
    status: 401,
    body: { error: 'That code is not right. Check it and try again.' },
  });
  expect((await verify(code)).status).toBe(200);
  expect((await verify(code)).status).toBe(401);
  const late = await server.codeFor(email);
  server.clock.now += 10 * MINUTE;
  expect(await verify(late)).toEqual({
    status: 401,
    body: { error: 'That code no longer works. Ask for a new one.' },
  });
});

async function guessFiveTimes() {
  const code = await server.codeFor(email);
  for (let guess = 0; guess < 5; guess += 1) await verify(otherThan(code));
  return code;
}

test('five guesses kill a code', async () => {
  expect((await verify(await guessFiveTimes())).status).toBe(401);
});

test('twenty guesses shut the email out for a day', async () => {
  for (let round = 0; round < 4; round += 1) await guessFiveTimes();
  expect((await verify(await server.codeFor(email))).status).toBe(429);
  server.clock.now += DAY;
  expect((await verify(await server.codeFor(email))).status).toBe(200);
});

test('a new code waits a minute, five an hour', async () => {
  const statuses = [];
  for (const wait of [0, 59_000, 1000, MINUTE, MINUTE, MINUTE, MINUTE, 60 * MINUTE]) {
    server.clock.now += wait;
    statuses.push((await server.post('/auth/code', { email })).status);
  }
  expect(statuses).toEqual([200, 429, 200, 200, 200, 200, 429, 200]);
});

test('each address behind the proxy has its own limit, which it cannot dodge', async () => {
  const ask = async (n, from) =>
    (
      await server.post(
        '/auth/code',
        { email: `n${n}@example.com` },
        { headers: { 'X-Forwarded-For': from } },
      )
    ).status;
  for (let n = 0; n < 30; n += 1) expect(await ask(n, '203.0.113.1')).toBe(200);
  expect([
    await ask(30, '203.0.113.1'),
    await ask(31, '127.0.0.1, 203.0.113.1'),
    await ask(32, '203.0.113.2'),
  ]).toEqual([429, 429, 200]);
});

test('a session lasts an hour, and its refresh token 180 idle days without rotating', async () => {
  const { token, refreshToken } = await server.signIn(email);
  const refresh = () => server.post('/auth/refresh', { refreshToken });
  expect([await syncStatus(token), await syncStatus(refreshToken)]).toEqual([200, 401]);
  server.clock.now += 60 * MINUTE;
  expect(await syncStatus(token)).toBe(401);
  for (let round = 0; round < 2; round += 1) {
    server.clock.now += 179 * DAY;
    expect(await syncStatus((await refresh()).body.token)).toBe(200);
  }
  server.clock.now += 180 * DAY;
  expect((await refresh()).status).toBe(401);
});

test('signing out revokes that device alone', async () => {
  const [first, second] = [await server.signIn(email), await server.signIn(email)];
  await server.post('/auth/logout', { refreshToken: first.refreshToken });
  expect((await server.post('/auth/refresh', { refreshToken: first.refreshToken })).status).toBe(
    401,
  );
  expect([await syncStatus(first.token), await syncStatus(second.token)]).toEqual([401, 200]);
});
