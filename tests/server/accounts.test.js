import { request } from 'node:http';
import { tracesIn } from '../support/dataFolder.js';
import { scratchFolder } from '../support/folders.js';
import { customer, editOf, job, TINY_PNG } from '../support/records.js';
import { startServer } from '../support/server.js';

const DATA_DIR = scratchFolder();
const pdf = Buffer.from('%PDF-1.4').toString('base64');
const sendPdf = (device, id) =>
  device.send('POST', `/jobs/${id}/send-pdf`, {
    sendId: 'same',
    kind: 'estimate',
    to: 'c@example.com',
    pdf,
  });

let server;
beforeAll(async () => (server = await startServer({ DATA_DIR })));
afterAll(() => server.stop());

test.each([
  ['POST', '/sync'],
  ['PUT', '/photos/a'],
  ['GET', '/photos/a'],
  ['POST', '/jobs/a/send-pdf'],
  ['GET', '/weather?lat=1&lon=1'],
  ['DELETE', '/account'],
])('%s %s needs a token', async (method, route) => {
  expect((await server.call(method, route)).status).toBe(401);
  expect((await server.call(method, route, { token: 'made-up' })).status).toBe(401);
});

test("one account can neither read nor change another's, even with the same ids", async () => {
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  const theirs = job(customer(), { notes: 'Private' });
  await owner.push([theirs]);
  await owner.send('PUT', '/photos/shared', TINY_PNG);
  await sendPdf(owner, theirs.id);

  expect(await stranger.records()).toEqual([]);
  expect((await stranger.send('GET', '/photos/shared')).status).toBe(404);
  expect((await sendPdf(stranger, theirs.id)).status).toBe(404);
  const twin = {
    ...editOf(theirs, { notes: 'Changed', ownerId: owner.ownerId }),
    changeId: theirs.changeId,
    ownerId: owner.ownerId,
  };
  expect((await stranger.sync([twin])).results[0].record.payload.notes).toBe('Changed');
  await stranger.send('PUT', '/photos/shared', Buffer.concat([TINY_PNG, TINY_PNG]));
  await stranger.send('DELETE', '/account');

  expect((await owner.records()).map(({ payload }) => payload.notes)).toEqual(['Private']);
  expect((await owner.send('GET', '/photos/shared')).body).toEqual(TINY_PNG);
});

test('deleting an account leaves no trace on disk, and its tokens get 410', async () => {
  const owner = await server.signIn('leaving@example.com');
  const other = await server.signIn(owner.email);
  const theirs = job(customer(), { notes: 'Traceable note' });
  await owner.push([theirs]);
  await owner.send('PUT', '/photos/a', Buffer.concat([TINY_PNG, Buffer.from('Traceable photo')]));
  await sendPdf(owner, theirs.id);
  const traces = () =>
    tracesIn(DATA_DIR, ['Traceable note', 'Traceable photo', owner.email, owner.token]);
  expect(traces()).toEqual(['Traceable note', 'Traceable photo', owner.email]);

  expect((await owner.send('DELETE', '/account')).status).toBe(200);
  expect(traces()).toEqual([]);
  expect((await other.send('POST', '/sync', { cursor: 0, changes: [] })).status).toBe(410);
  expect(
    (await other.send('POST', '/auth/refresh', { refreshToken: other.refreshToken })).status,
  ).toBe(410);
  expect(await (await server.signIn(owner.email)).records()).toEqual([]);
});

test.each([
  ['PUT', '/photos/a', 15 * 1024 * 1024 + 1],
  ['POST', '/sync', 8 * 1024 * 1024 + 1],
  ['POST', '/jobs/a/send-pdf', 15 * 1024 * 1024],
])('%s %s refuses an oversized body before reading it', async (method, route, bytes) => {
  const { token } = await server.signIn();
  const headers = {
    Authorization: `Bearer ${token}`,
    'Content-Type': 'application/json',
    'Content-Length': bytes,
  };
  const response = await new Promise((resolve) =>
    request(server.url + route, { method, headers }, resolve).flushHeaders(),
  );
  response.destroy();
  expect(response.statusCode).toBe(413);
});
