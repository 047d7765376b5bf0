// Three phones take real steps on the real client code and the real server, with everything going wrong.
// SEEDS=1000 npx jest simulation runs more.
import * as fc from 'fast-check';
import { nextRequest, takeAnswer } from '../../db/outbox';
import { Refusal } from '../../rules/refusal';
import { restoreBackup, saveBackup } from '../../server/sql/backups';
import { barePhone } from '../support/barePhone';
import { startClockedServer } from '../support/clockedServer';
import { scratchFolder } from '../support/folders';
import { business, customer, job } from '../support/records';
import { partsStand, stepsCouldHaveMadeIt, workStands } from '../support/simulation/rules';
import { takeStep } from '../support/simulation/steps';
import { newDevice } from '../support/standIns/device';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 30) }, (_, index) => index + 1);
const ROUNDS = 110;
const HOUR_MS = 3_600_000;
const EMAIL = 'owner@example.com';

const keyOf = ({ entity, id }) => `${entity}/${id}`;

/** A server that can be backed up and restored, with four devices signed in. */
async function startAccount() {
  const DATA_DIR = scratchFolder();
  const backup = `${scratchFolder()}/backup.db`;
  let server = await startClockedServer({ DATA_DIR });
  const devices = [];
  while (devices.length < 4) {
    const { token } = await server.signIn(EMAIL);
    devices.push({ send: (_method, route, body) => server.post(route, body, { token }) });
  }
  const sync = async (changes) =>
    (await devices[3].send('POST', '/sync', { cursor: 0, changes })).body;
  const harbor = { ...customer(), id: 'harbor' };
  await sync([business(), harbor, { ...job(harbor), id: 'job-0' }]);
  return {
    devices: devices.slice(0, 3),
    records: async () => (await sync([])).changes,
    save: () => saveBackup(DATA_DIR, backup),
    async restore() {
      await server.stop();
      await restoreBackup(DATA_DIR, backup);
      server = await startClockedServer({ DATA_DIR });
    },
    stop: () => server.stop(),
  };
}

async function simulate(seed, account) {
  const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: ROUNDS * 10 });
  const oneOf = (choices) => choices[dice.pop() % choices.length];
  let time = Date.parse('2025-01-01T12:00:00Z');
  const phones = await Promise.all(
    account.devices.map(async (device, index) =>
      Object.assign(await barePhone(device, { now: () => time + (index - 1) * HOUR_MS }), {
        knows: new Map(),
      }),
    ),
  );
  const steps = [];
  const breaches = [];
  const delayed = [];
  // By record, the steps that the server has taken in. Each phone `knows` its own such map.
  let serverKnows = new Map();

  async function work(phone, { mayDelete = true } = {}) {
    const before = new Map((await phone.rows()).map((row) => [keyOf(row), row.changeId]));
    // Every fourth run has many deletions, which the others seldom race against a photo.
    const deletions = mayDelete ? (seed % 4 === 0 ? 3 : oneOf([0, 1])) : 0;
    const n = steps.length + 1;
    const step = await phone.db.write(takeStep, { oneOf, n, deletions }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    const changed = (await phone.rows()).filter((row) => before.get(keyOf(row)) !== row.changeId);
    if (changed.length === 0) return;
    step.phone = phone;
    step.seen = new Set([...phone.knows.values()].flat());
    steps.push(step);
    for (const key of changed.map(keyOf))
      phone.knows.set(key, [...(phone.knows.get(key) ?? []), step]);
  }

  /** Builds a request now, and gives the way to deliver it. */
  async function prepare(phone) {
    const request = await phone.db.read(nextRequest);
    const known = new Map(phone.knows);
    return async function deliver() {
      const answer = await phone.post(request);
      expect(answer.results.filter(({ refused }) => refused)).toEqual([]);
      for (const change of answer.results.length > 0 ? request.changes : []) {
        const carried = known.get(keyOf(change)) ?? [];
        if (!change.resent)
          for (const step of carried) step.sentAt ??= Date.parse(change.updatedAt);
        serverKnows.set(keyOf(change), [
          ...new Set([...(serverKnows.get(keyOf(change)) ?? []), ...carried]),
        ]);
      }
      if (request.changes.length > 0)
        breaches.push(...stepsCouldHaveMadeIt(await account.records()));
      return { answer, knows: new Map(serverKnows) };
    };
  }

  const call = async (phone) => (await prepare(phone))();

  async function take(phone, { answer, knows }) {
    const again = await phone.db.write(takeAnswer, answer);
    for (const row of await phone.rows())
      if (row.syncState === 'synced') phone.knows.set(keyOf(row), knows.get(keyOf(row)) ?? []);
    return again;
  }

  async function sync(phone) {
    while (await take(phone, await call(phone)));
  }

  const happenings = [
    ...Array(9).fill(work),
    ...Array(3).fill(sync),
    async function requestLostOrLate(phone) {
      delayed.push(await prepare(phone));
    },
    async function lateRequestArrivesPerhapsAgain() {
      await oneOf(delayed)?.();
    },
    async function replyLost(phone) {
      await call(phone);
    },
    async function editedInFlight(phone) {
      const reply = await call(phone);
      await work(phone, { mayDelete: false });
      await take(phone, reply);
    },
    async function killedWhileStoringTheAnswer(phone) {
      const { answer } = await call(phone);
      const killed = (sql) =>
        takeAnswer(sql, answer).then(() => Promise.reject(new Error('Killed')));
      await expect(phone.db.write(killed)).rejects.toThrow('Killed');
      await phone.restart();
    },
  ];

  const wasRestored = seed % 3 === 0;
  const savedAt = oneOf([0, 20, 40, 60]);
  const restoredAt = savedAt + oneOf([10, 25, 40]);
  let saved;
  for (const phone of phones) await sync(phone);
  for (let round = 0; round < ROUNDS; round += 1) {
    if (wasRestored && round === savedAt) {
      await account.save();
      saved = new Map(serverKnows);
    }
    if (wasRestored && round === restoredAt) {
      await account.restore();
      serverKnows = saved;
    }
    time += oneOf([0, 1, 60_000, HOUR_MS]);
    await oneOf(happenings)(oneOf(phones));
  }
  for (const phone of [...phones, ...phones]) await sync(phone);
  const held = await Promise.all(phones.map((phone) => phone.rows()));
  await Promise.all(phones.map((phone) => phone.db.close()));
  return { steps, held, breaches, wasRestored, stored: await account.records() };
}

const byKey = (records) =>
  Object.fromEntries(
    records.map(({ changeId, deleted, number, payload, ...record }) => [
      keyOf(record),
      [changeId, deleted, number ?? null, payload],
    ]),
  );

let account;
beforeEach(async () => {
  newDevice();
  account = await startAccount();
});
afterEach(() => account.stop());

test.each(SEEDS)(
  'seed %i: all agree, each merge rule holds, and numbers run unbroken',
  async (seed) => {
    const { steps, held, breaches, wasRestored, stored } = await simulate(seed, account);
    expect(steps.length).toBeGreaterThan(20);
    for (const rows of held) {
      expect(rows.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
      expect(byKey(rows)).toEqual(byKey(stored));
    }
    expect([
      ...new Set([
        ...breaches,
        ...partsStand(steps, stored, { wasRestored }),
        ...workStands(steps, stored),
      ]),
    ]).toEqual([]);
    for (const numbered of ['job', 'invoice']) {
      const numbers = stored
        .filter(({ entity, number }) => entity === numbered && number)
        .map(({ number }) => number);
      // A restore can skip the number of a job that was deleted, but never gives one twice.
      expect(new Set(numbers).size).toBe(numbers.length);
      if (!wasRestored)
        expect(numbers.sort((a, b) => a - b)).toEqual(numbers.map((_, index) => index + 1));
    }
  },
);
