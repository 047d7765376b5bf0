import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { queuePictures, markKept, picturesTo } from '../../db/pictures';
import { readConflictLog } from '../../db/conflicts';
import { createInvoice } from '../../db/invoices';
import { markPaid, markUnpaid } from '../../db/payments';
import { FORMAT, upgraded } from '../../rules/records/format';
import { barePhone } from '../support/barePhone';
import { scratchFolder } from '../support/folders';
import { acceptedJob, business, customer, job } from '../support/records';
import { startStoredServer } from '../support/releases';
import { startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';

const { payload } = job(customer());

const backupTool = (DATA_DIR, ...args) =>
  execFileSync(process.execPath, ['server/backup.js', ...args], {
    env: { DATA_DIR },
    stdio: 'pipe',
  });

const WAYS = {
  'the backup command': {
    save: (live, copy) => backupTool(live, 'save', `${copy}/backup.db`),
    restore: (live, copy) => backupTool(live, 'restore', `${copy}/backup.db`),
  },
  'a plain copy of its folder': {
    save: (live, copy) => cpSync(live, copy, { recursive: true }),
    restore(live, copy) {
      rmSync(live, { recursive: true });
      cpSync(copy, live, { recursive: true });
    },
  },
};

let server;
afterEach(() => server?.stop());

test.each(Object.keys(WAYS))(
  'the server restored by %s gets everything back, with its numbers',
  async (way) => {
    const [live, copy] = [scratchFolder(), scratchFolder()];
    server = await startServer({ DATA_DIR: live });
    newDevice(server.url);
    const account = await server.signIn();
    const truck = await barePhone(await server.signIn(account.email));
    const office = await barePhone(await server.signIn(account.email));
    await truck.edit('job', 'before', payload);
    await truck.sync();
    await office.sync();
    WAYS[way].save(live, copy);

    await truck.edit('job', 'before', { notes: 'Edited since' });
    await truck.edit('job', 'since', payload);
    await truck.db.write(queuePictures, 'upload', 'photo', ['shot']);
    await truck.db.write(markKept, { id: 'shot', state: 'upload' });
    await truck.sync();
    await server.stop();
    WAYS[way].restore(live, copy);
    server = await server.startAgain();

    // These carry the server's cursor past the truck's, so that the cursor alone shows nothing amiss.
    for (const name of ['A', 'B', 'C']) await office.edit('customer', name, { name });
    await office.sync();
    await truck.edit('job', 'unsynced', payload);
    for (const phone of [truck, office, truck]) await phone.sync();

    const jobs = Object.fromEntries(
      (await account.records('job')).map(({ id, number }) => [id, number]),
    );
    expect(jobs).toEqual({ before: 1, since: 2, unsynced: 3 });
    expect((await office.find('job', 'before')).notes).toBe('Edited since');
    expect(await truck.rows()).toEqual(await office.rows());
    expect(await account.records('conflict')).toEqual([]);
    expect(await truck.db.read(picturesTo, 'upload')).toHaveLength(1);
  },
);

/** Two phones on a server that is backed up after `before`, and restored after `since`. */
async function restoredUnder({ before, since }) {
  const [live, copy] = [scratchFolder(), scratchFolder()];
  const { save, restore } = WAYS['the backup command'];
  server = await startServer({ DATA_DIR: live });
  newDevice(server.url);
  const account = await server.signIn();
  await account.push([business(), ...before]);
  const a = await barePhone(await server.signIn(account.email));
  const b = await barePhone(await server.signIn(account.email));
  for (const phone of [a, b]) await phone.sync();
  save(live, copy);
  await since(a, b);
  await server.stop();
  restore(live, copy);
  server = await server.startAgain();
  return { account, a, b };
}

describe("B's new job syncs before A resends 10 and 11", () => {
  const nine = Array.from({ length: 9 }, () => job(customer()));
  const billed = acceptedJob(customer(), 'completed').payload;

  async function numbersAfter(newJob, isInvoiced) {
    const { account, a, b } = await restoredUnder({
      before: nine,
      async since(phone) {
        for (const id of ['ten', 'eleven']) {
          await phone.edit('job', id, billed);
          await phone.db.write(createInvoice, id);
        }
        await phone.sync();
      },
    });
    await b.edit('job', 'new', newJob);
    if (isInvoiced) await b.db.write(createInvoice, 'new');
    for (const phone of [b, a, b]) await phone.sync();
    const numbers = async (entity) =>
      Object.fromEntries((await account.records(entity)).map(({ id, number }) => [id, number]));
    expect(await a.rows()).toEqual(await b.rows());
    return {
      jobs: await numbers('job'),
      invoices: await numbers('invoice'),
      log: await b.db.read(readConflictLog, 10),
    };
  }

  test('one clash moves one number, and the owner is told', async () => {
    const { jobs, log } = await numbersAfter(payload);
    expect(jobs).toMatchObject({ ten: 10, eleven: 11, new: 12 });
    expect(log).toMatchObject([
      { opens: { id: 'new' }, why: expect.stringMatching(/number 10\. This one is now 12/) },
    ]);
  });

  test('so too for invoices', async () => {
    const { invoices, log } = await numbersAfter(billed, true);
    expect(invoices).toEqual({ ten: 1, eleven: 2, new: 3 });
    expect(log.map(({ title }) => title.split(' for ')[0]).sort()).toEqual([
      'Estimate 12',
      'Invoice 3',
    ]);
  });
});

describe.each(['a', 'b'])(
  'A had marked an invoice unpaid again, and phone %s syncs first',
  (first) => {
    const done = acceptedJob(customer(), 'completed');

    test.each([
      ['B holds the paid copy', async () => {}],
      [
        'B has an unsynced edit on the paid copy',
        (b) => b.edit('invoice', done.id, { dueDate: '2999-01-01' }),
      ],
    ])('%s: it is Unpaid, and nothing is logged', async (_name, meanwhile) => {
      const { account, ...phones } = await restoredUnder({
        before: [done],
        async since(a, b) {
          await a.db.write(createInvoice, done.id);
          await a.sync();
          await a.db.write(markPaid, done.id, { method: 'cash', paidDate: '2020-01-01' });
          for (const phone of [a, b]) await phone.sync();
          await a.db.write(markUnpaid, done.id);
          await a.sync();
          await a.edit('invoice', done.id, { issueDate: '2020-01-01' });
          await a.sync();
          await meanwhile(b);
        },
      });
      for (const phone of [phones[first], phones.a, phones.b, phones.a]) await phone.sync();
      expect(await phones.b.find('invoice', done.id)).toMatchObject({
        status: 'unpaid',
        issueDate: '2020-01-01',
      });
      expect(await account.records('conflict')).toEqual([]);
    });
  },
);

test('a setting that was first changed after the backup merges with what another phone has set since', async () => {
  const { a, b } = await restoredUnder({
    before: [],
    async since(phone) {
      await phone.edit('mediaType', 'garnet', { pricePerLb: 0.4 });
      await phone.sync();
    },
  });
  await b.edit('mediaType', 'garnet', { boughtBy: 'ton' });
  for (const phone of [b, a, b]) await phone.sync();
  expect(await b.find('mediaType', 'garnet')).toMatchObject({ pricePerLb: 0.4, boughtBy: 'ton' });
  expect(await b.db.read(readConflictLog, 10)).toEqual([]);
});

test('a backup from before the upgrade gets back the payment of an invoice that was marked paid since', async () => {
  const trailer = 'f2b39add-7816-42e5-bb53-b3771bec91a8';
  const paid = { status: 'paid', method: 'zelle', paidDate: '2027-01-06' };
  server = await startStoredServer(2, (db) => db.receive('invoice', trailer, paid));
  const held = (await server.sync()).changes;
  await server.stop();

  server = await startStoredServer(2);
  await server.sync(held.map((record) => ({ ...upgraded(record), format: FORMAT, resent: true })));
  const { changes } = await server.sync();
  expect(
    changes.find(({ entity, id }) => entity === 'invoice' && id === trailer).payload,
  ).toMatchObject(paid);
});

test('what is not a backup is never restored', () => {
  expect(() => backupTool(scratchFolder(), 'restore', 'package.json')).toThrow('not a database');
});
