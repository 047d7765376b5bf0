import { execFileSync } from 'node:child_process';
import { cpSync, promises as fs, readFileSync } from 'node:fs';
import { openStore } from '../../server/sql/store.js';
import { startClockedServer } from '../support/clockedServer.js';
import { pictureOf } from '../support/dataFolder.js';
import { scratchFolder } from '../support/folders.js';
import { change, customer, editOf } from '../support/records.js';
import { call, startServer } from '../support/server.js';

const putPhoto = (device, id, bytes) => device.send('PUT', `/photos/${id}`, pictureOf(bytes));
const push = (device, changes) => device.send('POST', '/sync', { cursor: 0, changes });

let server;
afterEach(async () => {
  jest.restoreAllMocks();
  await server?.stop();
});

describe("an account's storage limit", () => {
  let owner;
  beforeEach(async () => {
    server = await startServer({ STORAGE_LIMIT_GB: '0.001' });
    owner = await server.signIn();
  });

  test('stops photos first, so that records still sync and deleting a photo makes room', async () => {
    const photo = change('photo', {
      jobId: 'j',
      phase: 'before',
      takenAt: '2020-01-01T00:00:00.000Z',
    });
    await owner.push([photo]);
    for (const id of [photo.id, photo.id, photo.id, 'second'])
      expect((await putPhoto(owner, id, 320_000)).status).toBe(200);
    expect(await putPhoto(owner, 'third', 320_000)).toEqual({
      status: 507,
      body: { error: expect.stringContaining('no room for more photos in its 0.001 GB') },
    });
    expect((await putPhoto(await server.signIn(), 'third', 320_000)).status).toBe(200);
    await owner.push([editOf(photo, {}, { deleted: true })]);
    expect((await putPhoto(owner, 'third', 320_000)).status).toBe(200);
  });

  const manyFields = Object.fromEntries(Array.from({ length: 2000 }, (_, n) => [`f${n}`, n]));
  test.each([
    ['new records', 1, () => customer('Long', { notes: 'x'.repeat(10_000) })],
    ['edits of one record', 50, (last) => editOf(last, {})],
    [
      'the history of a wide record',
      1,
      (last) => editOf(last, { ...manyFields, notes: last.changeId }),
    ],
  ])('counts %s, and still lets the account pull and leave', async (_name, perCall, next) => {
    let last = customer();
    let answer = await push(owner, [last]);
    for (let calls = 0; calls < 100 && answer.status === 200; calls += 1)
      answer = await push(
        owner,
        Array.from({ length: perCall }, () => (last = next(last))),
      );
    expect(answer).toEqual({
      status: 507,
      body: { error: expect.stringContaining('filled its 0.001 GB') },
    });
    expect(await owner.records()).not.toEqual([]);
    expect((await owner.send('DELETE', '/account')).status).toBe(200);
  });
});

test('what 1.0.0 stored counts towards the limit', () => {
  const folder = scratchFolder();
  cpSync('tests/releases/1/server', folder, { recursive: true });
  const { accounts, close } = openStore(folder);
  const { ownerId } = JSON.parse(readFileSync('tests/releases/1/session.json'));
  expect(accounts.storedBytes(ownerId)).toBeGreaterThan(10_000);
  close();
});

describe('a full disk', () => {
  const full = { status: 507, body: { error: expect.stringContaining("server's disk is full") } };

  test('is named by /health before a write fails', async () => {
    server = await startClockedServer({ DATA_DIR: scratchFolder() });
    const health = () => call(server.url, 'GET', '/health');
    expect((await health()).status).toBe(200);
    jest.spyOn(fs, 'statfs').mockResolvedValueOnce({ bavail: 100, bsize: 4096 });
    expect(await health()).toEqual(full);
  });

  // Only Linux can limit the size of a running process's files.
  (process.platform === 'linux' ? test : test.skip)(
    'is named by the failing call and by /health, until there is room again',
    async () => {
      server = await startServer({ DATA_DIR: scratchFolder() });
      const limitFiles = (bytes) =>
        execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
      const owner = await server.signIn();
      const record = customer();
      limitFiles(4096);
      expect(await putPhoto(owner, 'a', 100_000)).toEqual(full);
      expect(await push(owner, [record])).toEqual(full);
      expect(await owner.records()).toEqual([]);
      expect(await server.call('GET', '/health')).toEqual(full);

      limitFiles('unlimited');
      await owner.push([record]);
      expect(await owner.records()).toHaveLength(1);
      expect((await server.call('GET', '/health')).status).toBe(200);
    },
  );
});
