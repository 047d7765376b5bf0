// Two phones on one account, on the real server. Each test starts with both up to date.
import { readConflictLog } from '../../db/conflicts';
import { readThread } from '../../db/thread';
import { barePhone } from './barePhone';
import { startServer } from './server';
import { newDevice } from './standIns/device';

/** `a` and `b` are the phones. Their clocks show `time`, which rises a second with each action. */
export function twoPhones(records) {
  const pair = {
    async newPhone(options) {
      const phone = await barePhone(await pair.server.signIn(pair.account.email), {
        now: () => pair.time,
        ...options,
      });
      return Object.assign(phone, {
        act(change, ...args) {
          pair.time += 1000;
          return phone.db.write(change, ...args);
        },
        thread: (job) => phone.db.read(readThread, job.id),
        log: () => phone.db.read(readConflictLog, 20),
      });
    },
    /** The first phone syncs first. */
    async settle(first = pair.a, second = first === pair.a ? pair.b : pair.a) {
      for (const phone of [first, second, first]) await phone.sync();
    },
    /** Once they have settled, both phones show this of the job, and the log holds just these entries. */
    async bothShow(first, job, thread, log = []) {
      await pair.settle(first);
      for (const phone of [pair.a, pair.b])
        expect([await phone.thread(job), await phone.log()]).toMatchObject([thread, log]);
    },
  };
  beforeAll(async () => {
    pair.server = await startServer();
    newDevice(pair.server.url);
  });
  afterAll(() => pair.server.stop());
  beforeEach(async () => {
    pair.time = Date.parse('2026-01-06T15:00:00Z');
    pair.account = await pair.server.signIn();
    await pair.account.push(records);
    pair.a = await pair.newPhone();
    pair.b = await pair.newPhone();
    await pair.settle();
  });
  return pair;
}
