import fs from 'node:fs';
import path from 'node:path';
import { pictureOf } from '../support/dataFolder.js';
import { scratchFolder } from '../support/folders.js';
import { customer } from '../support/records.js';
import { spawnServer, startServer } from '../support/server.js';

let DATA_DIR, shelf, backup, live, server, owner;
beforeEach(async () => {
  [DATA_DIR, shelf] = [scratchFolder(), scratchFolder()];
  [live, backup] = [path.join(DATA_DIR, 'server.db'), path.join(shelf, 'monday.db')];
  server = await startServer({ DATA_DIR });
  owner = await server.signIn();
  await owner.push([customer('Saved')]);
});
afterEach(() => server.stop());

const startTool = (command, file = backup) =>
  spawnServer({ DATA_DIR }, [command, file], 'server/backup.js');

async function tool(...args) {
  const started = startTool(...args);
  return { code: await started.exited, output: started.output };
}

const names = async () =>
  (await (await server.signIn(owner.email)).records()).map(({ payload }) => payload.name);

test.each([
  ['overwritten', () => fs.writeFileSync(live, 'Not a database. '.repeat(1000))],
  ['cut short', () => fs.truncateSync(live, 5000)],
])(
  'a restore over a server.db that was %s works, and sets the old file aside',
  async (_how, damage) => {
    await tool('save');
    await server.stop();
    damage();
    const damaged = fs.readFileSync(live);
    const refused = spawnServer({ DATA_DIR });
    expect(await refused.exited).toBe(1);
    expect(refused.output).toContain('Restore server.db from a backup');

    const { code, output } = await tool('restore');
    expect(code).toBe(0);
    expect(fs.readFileSync(/is now (.+)\. Delete/.exec(output)[1]).equals(damaged)).toBe(true);
    server = await server.startAgain();
    expect(await names()).toEqual(['Saved']);
  },
);

test("a killed server's log is not replayed into the restored database", async () => {
  await tool('save');
  await owner.push([customer('Since')]);
  await server.stop('SIGKILL');
  fs.rmSync(live);
  expect((await tool('restore')).code).toBe(0);
  server = await server.startAgain();
  expect(await names()).toEqual(['Saved']);
});

test('a restore under a running server, or from half a backup, changes nothing', async () => {
  await tool('save');
  await owner.push([customer('Since')]);
  expect(await tool('restore')).toEqual({
    code: 1,
    output: 'Stop the server before you restore.\n',
  });
  await server.stop();
  fs.truncateSync(backup, fs.statSync(backup).size / 2);
  expect((await tool('restore')).code).toBe(1);
  server = await server.startAgain();
  expect(await names()).toEqual(['Saved', 'Since']);
});

test.each([
  ['is still there', () => {}, 200],
  ['was lost', () => fs.rmSync(live), 401],
])(
  'a restore signs in no phone that was signed out, where the old database %s',
  async (_how, meanwhile, forOwner) => {
    const stolen = await server.signIn(owner.email);
    await tool('save');
    await server.call('POST', '/auth/logout', { body: { refreshToken: stolen.refreshToken } });
    await server.stop();
    meanwhile();
    const { output } = await tool('restore');
    expect(output.includes('Each phone must sign in again')).toBe(forOwner === 401);
    server = await server.startAgain();
    const statuses = async ({ send, refreshToken }) => [
      (await send('POST', '/sync', { cursor: 0, changes: [] })).status,
      (await send('POST', '/auth/refresh', { refreshToken })).status,
    ];
    expect([await statuses(stolen), await statuses(owner)]).toEqual([
      [401, 401],
      [forOwner, forOwner],
    ]);
  },
);

test("the database, its backups and its mail are their owner's alone, even if they were not", async () => {
  const openFiles = () =>
    [DATA_DIR, shelf]
      .flatMap((folder) =>
        fs.readdirSync(folder, { recursive: true }).map((name) => path.join(folder, name)),
      )
      .filter((file) => fs.statSync(file).mode % 0o100 > 0);
  await tool('save');
  expect(openFiles()).toEqual([]);
  await server.stop('SIGKILL');
  for (const file of [live, `${live}-wal`]) fs.chmodSync(file, 0o644);
  server = await server.startAgain();
  expect(openFiles()).toEqual([]);
  await server.stop();
  fs.chmodSync(live, 0o644);
  await tool('restore');
  expect(openFiles()).toEqual([]);
});

test('rotate keeps the last 14, and leaves other files alone', async () => {
  const old = Array.from({ length: 15 }, (_, n) => `blasting-2020-01-${n + 10}T000000.000Z.db`);
  for (const name of [...old, 'monday.db']) fs.writeFileSync(path.join(shelf, name), '');
  const [, saved] = /Saved to (.+)/.exec((await tool('rotate', shelf)).output);
  expect(fs.readdirSync(shelf).sort()).toEqual([
    ...old.slice(2),
    path.basename(saved),
    'monday.db',
  ]);
  await server.stop();
  expect((await tool('restore', saved)).code).toBe(0);
});

test('a killed backup leaves nothing under its name, and the next one clears up after it', async () => {
  for (let n = 0; n < 5; n += 1) await owner.send('PUT', `/photos/p${n}`, pictureOf(12_000_000));
  const saving = startTool('save');
  const watcher = fs.watch(shelf, () => saving.child.kill('SIGKILL'));
  expect(await saving.exited).toBeNull();
  watcher.close();
  expect(fs.existsSync(backup)).toBe(false);

  expect((await tool('save')).code).toBe(0);
  expect(fs.readdirSync(shelf)).toEqual(['monday.db']);
  expect(await tool('save')).toEqual({ code: 1, output: `${backup} already exists.\n` });
});
