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

describe('a stranger', () => {
  const from = (address) => ({ headers: { 'X-Forwarded-For': address } });
  const [home, truck] = [from('198.51.100.1'), from('198.51.100.2')];
  const stranger = (n) => from(`203.0.113.${n}`);
  const verifyFrom = async (where, code) =>
    (await server.post('/auth/verify', { email, code }, where)).status;

  test('who makes twenty wrong guesses does not shut out the owner, even on one network', async () => {
    for (let round = 0; round < 4; round += 1) await guessFiveTimes();
    expect((await verify(await server.codeFor(email))).status).toBe(200);
  });

  test("cannot spend the owner's code, and has twenty guesses at it from all networks together", async () => {
    const code = await server.codeFor(email, home);
    for (let n = 0; n < 20; n += 1) await verifyFrom(stranger(n), otherThan(code));
    expect(await verifyFrom(stranger(20), code)).toBe(401);
    expect(await verifyFrom(home, code)).toBe(200);
  });

  test("who asks for codes neither replaces the owner's nor uses up the owner's turns", async () => {
    const code = await server.codeFor(email, home);
    const given = [];
    for (let round = 0; round < 7; round += 1) {
      given.push(Boolean(await server.codeFor(email, stranger(1))));
      server.clock.now += MINUTE;
    }
    expect(given).toEqual([true, true, true, true, true, false, false]);
    expect(await verifyFrom(home, code)).toBe(200);
    expect(await verifyFrom(truck, await server.codeFor(email, truck))).toBe(200);
  });

  test('on one network, IPv6 too, gets ten codes a day', async () => {
    let given = 0;
    for (let n = 0; n < 24; n += 1) {
      given += Boolean(await server.codeFor(email, from(`2001:db8:0:${n}::${n}`)));
      server.clock.now += 30 * MINUTE;
    }
    expect(given).toBe(10);
    expect(await server.codeFor(email, from('2001:db8:1::1'))).toBeTruthy();
  });

  test('with many networks gets a hundred codes a day, and the owner still signs in at home', async () => {
    await verifyFrom(home, await server.codeFor(email, home));
    server.clock.now += DAY;
    let given = 0;
    for (let n = 0; n < 120; n += 1) given += Boolean(await server.codeFor(email, stranger(n)));
    expect(given).toBe(100);
    expect(await verifyFrom(home, await server.codeFor(email, home))).toBe(200);
  });

  test('is stopped after sixty wrong codes in an hour', async () => {
    for (let n = 0; n < 60; n += 1) expect(await verifyFrom(stranger(1), '00000000')).toBe(401);
    expect(await verifyFrom(stranger(1), '00000000')).toBe(429);
  });

  test('is not assumed when the phone changes network between asking and typing', async () => {
    expect(await verifyFrom(truck, await server.codeFor(email, home))).toBe(200);
  });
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
