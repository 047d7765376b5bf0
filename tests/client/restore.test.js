import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';
import { queuePictures, markKept, picturesTo } from '../../db/pictures';
import { barePhone } from '../support/barePhone';
import { scratchFolder } from '../support/folders';
import { customer, job } from '../support/records';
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

test('what is not a backup is never restored', () => {
  expect(() => backupTool(scratchFolder(), 'restore', 'package.json')).toThrow('not a database');
});
