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

const names = async () => (await owner.records()).map(({ payload }) => payload.name);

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
