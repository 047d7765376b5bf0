// Three phones and a server, with a note of what each knows. The rules are checked after every call.
import { findJob } from '../../../db/jobs';
import { nextRequest, takeAnswer } from '../../../db/outbox';
import { IN_LIST, selectRows } from '../../../db/rows';
import { queuedSends } from '../../../db/sends';
import { Refusal } from '../../../rules/refusal';
import { barePhone } from '../barePhone';
import { newDevice } from '../standIns/device';
import { startAccount } from './account';
import { keyOf, withFacts } from './facts';
import * as rules from './rules';
import { markingPaidNeverOverpays, stepsCouldHaveMadeIt } from './threads';
import { createHistory, writesBetween } from './writes';

export const OPENING_TIME = Date.parse('2025-01-01T12:00:00Z');

const CLOCK_ERRORS_MS = { A: -3_600_300, B: 0, C: 3_600_300 };

const withRows = (records, rows) =>
  new Map([
    ...records,
    ...rows.filter((row) => row.entity !== 'conflict').map((row) => [keyOf(row), withFacts(row)]),
  ]);

/** A phone's records by key. Only those that differ from the `known` ones are read. */
async function caughtUp(sql, known) {
  const changeIds = JSON.stringify([...known.values()].map(({ changeId }) => changeId));
  const clause = `record WHERE entity != 'conflict' AND changeId NOT ${IN_LIST}`;
  return withRows(known, await selectRows(sql, clause, changeIds));
}

/** The total and customer that each queued email would go with, by its id. */
async function waitingEmails(sql) {
  const emails = new Map();
  for (const { sendId, jobId, document } of await queuedSends(sql)) {
    const { job, invoice } = (await findJob(sql, jobId)) ?? {};
    const { total } = (document.kind === 'invoice' ? invoice : job) ?? {};
    emails.set(sendId, `$${document.total} of $${total} to ${job?.customerId}`);
  }
  return emails;
}

function logEntryOf({ payload: { entity, recordId: id, reason, kept, lost } }, call) {
  const version = ({ payload, deleted }) => withFacts({ entity, id, payload, deleted });
  return { key: keyOf({ entity, id }), reason, call, kept: version(kept), lost: version(lost) };
}

const union = (first = [], second = []) => [...new Set([...first, ...second])];

export async function openWorld({ isBackedUp }) {
  newDevice();
  const account = await startAccount({ isBackedUp });
  const world = { time: OPENING_TIME, phones: {}, breaches: [] };
  for (const [name, error] of Object.entries(CLOCK_ERRORS_MS)) {
    const now = () => world.time + error;
    const phone = await barePhone(account.devices.pop(), { now });
    // `knows` holds, by record, the writes that its copy has taken in. So does the server's.
    world.phones[name] = Object.assign(phone, { name, now, knows: new Map(), records: new Map() });
  }
  const history = createHistory();
  const settled = new Map();
  let server = { records: new Map(), log: [], knows: new Map(), cursor: 0, call: 0 };
  let backedUp;

  async function lookAtServer() {
    const { changes, cursor } = await account.since(server.cursor);
    const call = server.call + 1;
    const entries = changes.filter(({ entity }) => entity === 'conflict');
    server = {
      ...server,
      cursor,
      call,
      earlier: server.records,
      records: withRows(server.records, changes),
      log: [...server.log, ...entries.map((entry) => logEntryOf(entry, call))],
    };
  }

  function checkServer() {
    // Until every phone has sent its records again, a restored server holds only some of them.
    if (world.wasRestored) return;
    const lost = rules.lostWrites(server, history);
    world.breaches.push(
      ...rules.lossesAreLogged(lost, server, history),
      ...stepsCouldHaveMadeIt(server),
      ...rules.onlyLossesAreLogged(server, history),
      ...rules.documentsWereSeen(server, history),
      ...rules.rightWritesStand(lost, server, history),
      ...markingPaidNeverOverpays(server, settled),
    );
  }

  return Object.assign(world, {
    /** Runs something that the owner does, and notes what it wrote. False if it changed nothing. */
    async act(phone, action) {
      const before = await phone.db.read(caughtUp, phone.records);
      const noted = await action().catch((error) => {
        if (!(error instanceof Refusal)) throw error;
      });
      phone.records = await phone.db.read(caughtUp, before);
      const seen = new Set([...phone.knows.values()].flat());
      const writes = writesBetween(before, phone.records);
      for (const write of writes) {
        Object.assign(write, { seen, shown: before, phone: phone.name, time: phone.now() });
        phone.knows.set(write.carrier, union(phone.knows.get(write.carrier), [write]));
        if (noted?.settles && write.fact === 'amount')
          settled.set(write.key, { bill: noted.settles });
        if (write.fact === 'settledBill' && !write.value) settled.get(write.key).isConfirmed = true;
      }
      return writes.length > 0;
    },

    /** Builds a request now, and gives the way to deliver it. */
    async prepare(phone) {
      const request = await phone.db.read(nextRequest);
      const known = new Map(phone.knows);
      return async function deliver() {
        const answer = await phone.post(request);
        world.breaches.push(...answer.results.flatMap(({ refused }) => refused ?? []));
        if (answer.results.length > 0) {
          await lookAtServer();
          server.knows = new Map(server.knows);
          for (const key of request.changes.map(keyOf)) {
            server.knows.set(key, union(server.knows.get(key), known.get(key)));
            history.add(known.get(key) ?? [], server.call);
          }
          checkServer();
        }
        return { answer, knows: server.knows };
      };
    },

    /** Stores an answer. True if the phone must call again. */
    async take(phone, { answer, knows }) {
      const waiting = await phone.db.read(waitingEmails);
      const again = await phone.db.write(takeAnswer, answer);
      world.breaches.push(...rules.emailsWereSeen(waiting, await phone.db.read(waitingEmails)));
      const synced = await phone.db.read((sql) =>
        sql.all("SELECT entity, id FROM record WHERE syncState = 'synced'"),
      );
      for (const key of synced.map(keyOf)) phone.knows.set(key, knows.get(key) ?? []);
      return again;
    },

    async backUp() {
      await account.save();
      backedUp = server;
    },

    async restore() {
      if (!backedUp) return;
      await account.restore();
      world.wasRestored = true;
      server = { ...backedUp, call: server.call };
    },

    /** Once all have synced. Gives what the server and each phone hold. */
    async finish() {
      // A restore can bring an entry back at any time, so only now can the log be read as a whole.
      const log = server.log.map((entry) => ({ ...entry, call: Infinity }));
      const lost = rules
        .lostWrites(server, history)
        .filter((write) => !rules.takesBack(write, history));
      world.breaches.push(
        ...rules.lossesAreLogged(lost, { log }, history),
        ...stepsCouldHaveMadeIt(server),
        ...rules.documentsWereSeen(server, history),
        ...markingPaidNeverOverpays({ ...server, log: [] }, settled),
      );
      return {
        stored: (await account.since(0)).changes,
        held: await Promise.all(Object.values(world.phones).map((phone) => phone.rows())),
      };
    },

    async close() {
      for (const phone of Object.values(world.phones)) await phone.db.erase();
      await account.stop();
    },
  });
}
