// A story is a list of events: what each phone does, and what goes wrong between it and the server.
import assert from 'node:assert';
import { dequal } from 'dequal';
import * as fc from 'fast-check';
import { takeAnswer } from '../../../db/outbox';
import { keyOf } from './facts';
import { chooseStep, openBusiness, takeStep } from './steps';
import { OPENING_TIME, openWorld } from './world';

const EVENTS = 120;

const call = async (world, phone) => (await world.prepare(phone))();

async function sync(world, phone) {
  while (await world.take(phone, await call(world, phone)));
}

async function work(world, phone, event) {
  // The choice stays on the event, so that it is the same step when other events are left out.
  event.step ??= await phone.db.read(chooseStep, event, world.editing?.phone === phone);
  if (await world.act(phone, () => takeStep(world, phone, event))) world.stepsTaken += 1;
}

const HAPPENINGS = {
  works: work,
  syncs: sync,
  async 'sends a request that is held up'(world, phone) {
    phone.heldUp = await world.prepare(phone);
  },
  'has that request arrive': (_world, phone) => phone.heldUp?.(),
  'syncs, and the reply is lost': call,
  async 'works during a call'(world, phone, event) {
    const reply = await call(world, phone);
    await work(world, phone, event);
    await world.take(phone, reply);
  },
  async 'is killed while storing a reply'(world, phone) {
    const { answer } = await call(world, phone);
    const killed = (sql) => takeAnswer(sql, answer).then(() => Promise.reject(new Error('Killed')));
    await assert.rejects(phone.db.write(killed), /Killed/);
    await phone.restart();
  },
};

const OF_THE_SERVER = {
  'is backed up': (world) => world.backUp(),
  'is restored': (world) => world.restore(),
};

const WEIGHTED = [
  ...Array(11).fill('works'),
  ...Array(3).fill('syncs'),
  ...Object.keys(HAPPENINGS),
];

export function storyOf(seed) {
  const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: EVENTS * 7 + 2 });
  const oneOf = (choices) => choices[dice.pop() % choices.length];
  let time = OPENING_TIME;
  const story = Array.from({ length: EVENTS }, (_, index) => ({
    // No two events have the same `n`, so no two write the same value.
    n: index + 1,
    who: oneOf(['A', 'B', 'C']),
    what: oneOf(WEIGHTED),
    time: (time += oneOf([1000, 60_000, 3_600_000])),
    dice: dice.splice(-4),
    // Every fourth story has many deletions, and every fourth dwells on Drafts and settings.
    leaning: ['deleting', 'working', 'quoting', 'working'][seed % 4],
  }));
  if (seed % 3 > 0) return story;
  const savedAt = oneOf([0, 20, 40, 60]);
  story.splice(savedAt + oneOf([10, 25, 40]), 0, { who: 'The server', what: 'is restored' });
  story.splice(savedAt, 0, { who: 'The server', what: 'is backed up' });
  return story;
}

const byKey = (records) =>
  Object.fromEntries(
    records.map(({ changeId, deleted, number, payload, syncState = 'synced', ...record }) => [
      keyOf(record),
      [changeId, deleted, number ?? null, payload, syncState],
    ]),
  );

function breachesAtTheEnd({ stored, held }, { wasRestored }) {
  const agree = held.every((rows) => dequal(byKey(rows), byKey(stored)));
  const misnumbered = ['job', 'invoice'].filter((numbered) => {
    const numbers = stored.flatMap(({ entity, number }) => (entity === numbered && number) || []);
    // A restore can skip the number of a job that was deleted, but never gives one twice.
    const hasGap = !wasRestored && numbers.some((number) => number > numbers.length);
    return hasGap || new Set(numbers).size < numbers.length;
  });
  return [
    ...(agree ? [] : ['the phones and the server do not agree']),
    ...misnumbered.map((entity) => `the ${entity} numbers do not run unbroken`),
  ];
}

/** Plays a story as far as its first breach. Gives the `breaches`, the events `played` and the `stepsTaken`. */
export async function play(story) {
  const world = await openWorld({ isBackedUp: story.some(({ what }) => what in OF_THE_SERVER) });
  const phones = Object.values(world.phones);
  const played = [];
  world.stepsTaken = 0;
  try {
    await world.act(phones[0], () => phones[0].db.write(openBusiness));
    for (const phone of phones) await sync(world, phone);
    for (const event of story) {
      if (world.breaches.length > 0) break;
      played.push(event);
      world.time = event.time ?? world.time;
      await { ...HAPPENINGS, ...OF_THE_SERVER }[event.what](world, world.phones[event.who], event);
    }
    if (world.breaches.length === 0) {
      for (const phone of [...phones, ...phones]) await sync(world, phone);
      const ending = await world.finish();
      world.breaches.push(...breachesAtTheEnd(ending, world));
    }
    return { breaches: [...new Set(world.breaches)], played, stepsTaken: world.stepsTaken };
  } finally {
    await world.close();
  }
}

const ruleOf = (breach) => breach.replace(/[\w/]+-[\w-]+/g, '').split(/ = |\(| as \w+ \d/)[0];

/** Leaves out every event that the failure can do without, and tells what is left. */
export async function explain(failure) {
  const rule = ruleOf(failure.breaches[0]);
  let shortest = failure;
  for (const size of [16, 8, 4, 2, 1, 1]) {
    for (let end = shortest.played.length; end > 0; end -= size) {
      const shorter = shortest.played.filter((_, index) => index < end - size || index >= end);
      const result = shorter.length < shortest.played.length && (await play(shorter));
      if (result && result.breaches.map(ruleOf).includes(rule)) shortest = result;
    }
  }
  const told = shortest.played.map(({ who, what, step, n }) =>
    step ? `${who} ${what}: ${step.name} ${step.jobId ?? ''} (${n})` : `${who} ${what}`,
  );
  return [...told, 'Then A, B and C sync.', ...shortest.breaches].join('\n');
}
