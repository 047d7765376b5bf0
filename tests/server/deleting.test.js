import { cpSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { bytesIn, pictureOf, tracesIn } from '../support/dataFolder.js';
import { scratchFolder } from '../support/folders.js';
import { customer, editOf } from '../support/records.js';
import { startServer } from '../support/server.js';
import { until } from '../support/waiting.js';

const email = 'leaving@example.com';
const TRACES = ['Traceable', email];

let DATA_DIR, server;
beforeEach(() => (DATA_DIR = scratchFolder()));
afterEach(() => server.stop());

/** The account that is leaving holds 20 MB, which takes many batches to erase. */
async function twoAccounts() {
  server = await startServer({ DATA_DIR });
  const [leaving, staying] = [await server.signIn(email), await server.signIn()];
  const customers = (name) => Array.from({ length: 700 }, () => customer(name));
  await leaving.push(customers('Traceable'));
  for (let n = 0; n < 40; n += 1)
    await leaving.send('PUT', `/photos/p${n}`, pictureOf(500_000, 'Traceable'));
  await staying.push(customers('Kept'));
  await staying.send('PUT', '/photos/p0', pictureOf(200_000, 'Kept'));
  return { leaving, staying };
}

async function expectErased(staying) {
  await until(() => bytesIn(DATA_DIR) < 3_000_000 && tracesIn(DATA_DIR, TRACES).length === 0);
  expect(await staying.records()).toHaveLength(700);
  expect((await staying.send('GET', '/photos/p0')).body.equals(pictureOf(200_000, 'Kept'))).toBe(
    true,
  );
}

// A backup is a reader that holds one snapshot until it ends.
function startBackup() {
  const reader = new Database(path.join(DATA_DIR, 'server.db'), { readonly: true });
  reader.exec('BEGIN; SELECT count(*) FROM owner');
  return reader;
}

test.each([
  ['a new database', () => {}],
  [
    'a database that 1.0.0 made',
    () => cpSync('tests/releases/1/server', DATA_DIR, { recursive: true }),
  ],
])('a large account goes whole from %s, and its space comes back', async (_name, prepare) => {
  prepare();
  const { leaving, staying } = await twoAccounts();
  expect(bytesIn(DATA_DIR)).toBeGreaterThan(20_000_000);
  expect((await leaving.send('DELETE', '/account')).status).toBe(200);
  expect((await leaving.send('GET', '/photos/p39')).status).toBe(410);
  await expectErased(staying);
});

test("no scrap of an account's text stays in the pages that it shared with another", async () => {
  server = await startServer({ DATA_DIR });
  const owners = { Traceable: await server.signIn(email), Kept: await server.signIn() };
  const lengths = fc.sample(fc.noBias(fc.nat(150)), { seed: 1, numRuns: 3000 });
  const made = { Traceable: [], Kept: [] };
  while (lengths.length > 0) {
    for (const [name, owner] of Object.entries(owners)) {
      const notes = () => ({ notes: `${name} `.repeat(lengths.pop() ?? 0) });
      const edits = made[name].splice(made[name].length / 2, 2).map((one) => editOf(one, notes()));
      const added = [1, 2, 3].map(() => customer(name, notes()));
      made[name].push(...added);
      await owner.sync([...edits, ...added], { limit: 1 });
    }
  }
  const kept = await owners.Kept.records();
  await owners.Traceable.send('DELETE', '/account');
  await until(() => tracesIn(DATA_DIR, TRACES).length === 0);
  expect(await owners.Kept.records()).toEqual(kept);
});

test('an account deleted during a backup goes when the backup ends', async () => {
  const { leaving, staying } = await twoAccounts();
  const backup = startBackup();
  expect((await leaving.send('DELETE', '/account')).status).toBe(200);
  expect((await staying.sync()).changes).not.toEqual([]);
  backup.close();
  await expectErased(staying);
});

test('a deletion that is killed halfway finishes at the next start, and spares a new account', async () => {
  const { leaving, staying } = await twoAccounts();
  await leaving.send('DELETE', '/account');
  const backup = startBackup();
  const again = await server.signIn(email);
  await again.push([customer('New')]);
  await server.stop('SIGKILL');
  backup.close();
  expect(tracesIn(DATA_DIR, ['Traceable'])).toHaveLength(1);

  server = await server.startAgain();
  await until(() => bytesIn(DATA_DIR) < 3_000_000);
  expect((await again.records()).map(({ payload }) => payload.name)).toEqual(['New']);
  await again.send('DELETE', '/account');
  await expectErased(staying);
});
