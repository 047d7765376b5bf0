// Three phones on the real client code and the real server, with everything going wrong.
// SEEDS=1000 npx jest simulation runs more.
import { isDeepStrictEqual } from 'node:util';
import * as fc from 'fast-check';
import { nextRequest, takeAnswer } from '../../db/outbox';
import { findRows } from '../../db/rows';
import { pick } from '../../rules/objects';
import { barePhone } from '../support/barePhone';
import { BUSINESS, customer, invoice, job } from '../support/records';
import { startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 36) }, (_, index) => index + 1);
const STEPS = 70;
const HOUR_MS = 3_600_000;
const JOB = job(customer());

let server;
beforeAll(async () => {
  server = await startServer();
  newDevice(server.url);
});
afterAll(() => server.stop());

async function simulate(seed) {
  const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: STEPS * 10 });
  const oneOf = (choices) => choices[dice.pop() % choices.length];
  const first = await server.signIn();
  const devices = [first, await server.signIn(first.email), await server.signIn(first.email)];
  let time = Date.parse('2027-01-01T12:00:00Z');
  const phones = await Promise.all(
    devices.map((device, index) => barePhone(device, { now: () => time + (index - 1) * HOUR_MS })),
  );
  const edits = new Map();
  const delayed = [];

  async function edit(phone, entity, id, fields) {
    const rowNow = async () => (await phone.db.read(findRows, [{ entity, id }]))[0];
    const before = await rowNow();
    await phone.edit(entity, id, fields);
    const row = await rowNow();
    if (row.changeId !== before?.changeId)
      edits.set(row.changeId, { ...row, parent: before?.changeId });
  }

  async function work(phone) {
    const notes = `edit ${edits.size}`;
    const rows = await phone.rows();
    const any = (entity) => oneOf(rows.filter((row) => row.entity === entity));
    const [aJob, aCustomer, anInvoice] = [any('job'), any('customer'), any('invoice')];
    const isBilled = rows.some(({ entity, id }) => entity === 'invoice' && id === aJob?.id);
    const choices = [
      ['customer', `customer-${edits.size}`, { name: notes }],
      ['job', `job-${edits.size}`, { ...JOB.payload, notes }],
      ['business', 'business', { ...BUSINESS, terms: notes }],
      aJob && ['job', aJob.id, { notes }],
      aJob && ['job', aJob.id, { description: notes }],
      aJob && !isBilled && ['invoice', aJob.id, invoice(aJob).payload],
      aCustomer && ['customer', aCustomer.id, { notes, deleted: oneOf([true, false]) }],
      anInvoice && ['invoice', anInvoice.id, { status: 'paid', method: oneOf(['cash', 'check']) }],
    ];
    await edit(phone, ...oneOf(choices.filter(Boolean)));
  }

  const call = async (phone) => phone.post(await phone.db.read(nextRequest));
  const happenings = [
    work,
    work,
    work,
    work,
    (phone) => phone.sync(),
    (phone) => phone.sync(),
    async function requestLostOrLate(phone) {
      const request = await phone.db.read(nextRequest);
      delayed.push(() => phone.post(request));
    },
    async function lateRequestArrivesPerhapsAgain() {
      await oneOf(delayed)?.();
    },
    async function replyLost(phone) {
      await call(phone);
    },
    async function editedInFlight(phone) {
      const answer = await call(phone);
      await work(phone);
      await phone.db.write(takeAnswer, answer);
    },
    async function killedWhileStoringTheAnswer(phone) {
      const answer = await call(phone);
      const killed = (sql) =>
        takeAnswer(sql, answer).then(() => Promise.reject(new Error('Killed')));
      await expect(phone.db.write(killed)).rejects.toThrow('Killed');
      await phone.restart();
    },
  ];

  for (let step = 0; step < STEPS; step += 1) {
    time += oneOf([0, 1, 60_000, HOUR_MS]);
    await oneOf(happenings)(oneOf(phones));
  }
  for (const phone of [...phones, ...phones]) await phone.sync();
  const held = await Promise.all(phones.map((phone) => phone.rows()));
  await Promise.all(phones.map((phone) => phone.db.close()));
  return { edits, held, stored: await first.records() };
}

/** Edits that neither stand, nor are in the log, nor were built on by one that is. */
function lostEdits(edits, stored) {
  const logged = stored
    .filter(({ entity }) => entity === 'conflict')
    .map(({ payload }) => payload.lost);
  const safe = new Set();
  const content = (version) => pick(version, ['entity', 'id', 'deleted', 'payload']);
  function keep(changeId) {
    const kept = edits.get(changeId);
    if (!kept || safe.has(changeId)) return;
    safe.add(changeId);
    keep(kept.parent);
    for (const twin of edits.values())
      if (isDeepStrictEqual(content(twin), content(kept))) keep(twin.changeId);
  }
  [...stored, ...logged].forEach(({ changeId }) => keep(changeId));
  return [...edits.values()].filter(({ changeId }) => !safe.has(changeId));
}

const byKey = (records) =>
  Object.fromEntries(
    records.map(({ entity, id, changeId, deleted, number, payload }) => [
      `${entity}/${id}`,
      [changeId, deleted, number ?? null, payload],
    ]),
  );

test.each(SEEDS)(
  'seed %i: all agree, no edit is lost, and numbers have no gap or repeat',
  async (seed) => {
    const { edits, held, stored } = await simulate(seed);
    expect(edits.size).toBeGreaterThan(10);
    for (const rows of held) {
      expect(rows.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
      expect(byKey(rows)).toEqual(byKey(stored));
    }
    expect(lostEdits(edits, stored)).toEqual([]);
    for (const numbered of ['job', 'invoice']) {
      const numbers = stored
        .filter(({ entity }) => entity === numbered)
        .map(({ number }) => number);
      expect(numbers.sort((a, b) => a - b)).toEqual(numbers.map((_, index) => index + 1));
    }
  },
);
