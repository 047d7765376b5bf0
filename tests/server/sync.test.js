import {
  acceptedJob,
  business,
  change,
  customer,
  editOf,
  invoice,
  job,
  TINY_PNG,
} from '../support/records.js';
import { startServer } from '../support/server.js';

let server, first, second;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  first = await server.signIn();
  second = await server.signIn(first.email);
});

const standing = async (device, sent) => (await device.sync([sent])).results[0].record;
const lostNames = async () =>
  (await first.records('conflict')).map(({ payload }) => payload.lost.payload.name);
const onDay = (day) => ({ updatedAt: `2020-01-0${day}T00:00:00.000Z` });

test.each([
  ['a later edit wins', 4, 'Second', 'First'],
  ['an earlier edit loses', 2, 'First', 'Second'],
  ['the server keeps its own on a tie', 3, 'First', 'Second'],
])('%s, and the other is logged once', async (_name, day, kept, lost) => {
  const base = customer();
  await first.push([base, editOf(base, { name: 'First' }, onDay(3))]);
  const rival = editOf(base, { name: 'Second' }, onDay(day));
  expect((await standing(second, rival)).payload.name).toBe(kept);
  expect((await standing(second, rival)).payload.name).toBe(kept);
  expect(await lostNames()).toEqual([lost]);
});

test('an answer is compressed for a caller that can take it, and a page can be kept short', async () => {
  await first.push(Array.from({ length: 200 }, () => job(customer())));
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${first.token}`, 'Content-Type': 'application/json' },
    body: JSON.stringify({ cursor: 0, changes: [], limit: 150 }),
  });
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(await response.json()).toMatchObject({ cursor: 150, more: true });
});

test('with no known base the whole record counts as touched, but no step is undone', async () => {
  const done = acceptedJob(customer(), 'completed', { notes: 'Gate code' });
  await first.push([done]);
  const blind = { ...job(customer(), { outdoor: false }), id: done.id, ...onDay(9) };
  expect((await standing(second, blind)).payload).toMatchObject({
    outdoor: false,
    notes: 'Gate code',
    estimateStatus: 'accepted',
    jobStatus: 'completed',
  });
});

test("a deletion that lists nothing takes the job's records with it", async () => {
  const draft = job(customer());
  const takenAt = '2020-01-01T00:00:00Z';
  await first.push([draft, change('photo', { jobId: draft.id, phase: 'before', takenAt })]);
  await second.push([editOf(draft, {}, { deleted: true })]);
  for (const entity of ['job', 'photo'])
    expect(await first.records(entity)).toMatchObject([{ deleted: true }]);
});

test("a field's own time decides, and one from the future counts as now", async () => {
  const base = customer();
  await first.push([base, editOf(base, { name: 'First', phone: '1' }, onDay(3))]);
  const writtenAt = { name: onDay(2).updatedAt, phone: '2999-01-01T00:00:00.000Z' };
  const rival = editOf(base, { name: 'Second', phone: '2' }, { ...onDay(4), writtenAt });
  expect((await standing(second, rival)).payload).toMatchObject({ name: 'First', phone: '2' });
  const third = await server.signIn(first.email);
  const now = editOf(base, { phone: '3' }, { updatedAt: '2998-01-01T00:00:00.000Z' });
  await new Promise((resolve) => setTimeout(resolve, 5));
  expect((await standing(third, now)).payload.phone).toBe('3');
});

test('an unknown field is a part by itself', async () => {
  const base = customer();
  await first.push([base, editOf(base, { loyalty: 'gold' })]);
  expect((await standing(second, editOf(base, { region: 'south' }))).payload).toMatchObject({
    loyalty: 'gold',
    region: 'south',
  });
  expect(await lostNames()).toEqual([]);
});

test('numbers start where the business says, and never go down', async () => {
  const settings = business({ firstEstimateNumber: 1042, firstInvoiceNumber: 300 });
  const done = acceptedJob(customer(), 'completed');
  await first.push([settings, done, invoice(done), editOf(settings, { firstEstimateNumber: 1 })]);
  expect((await standing(first, job(customer()))).number).toBe(1043);
  expect(await first.records('invoice')).toMatchObject([{ number: 300 }]);
});

test('nothing is logged for an edit that was built on, or followed on the same device', async () => {
  const base = customer();
  const built = editOf(base, { name: 'Built on' });
  await first.push([base]);
  await second.push([built, editOf(base, { name: 'Followed' }, onDay(5))]);
  expect(await lostNames()).toEqual([]);
});

test('one bad record among good ones is refused alone, with its reason', async () => {
  const good = job(customer());
  const { results } = await first.sync([
    editOf(good, { areaSqft: 0 }),
    null,
    change('toString', {}),
    customer(' '),
    good,
  ]);
  expect(results.map(({ refused }) => refused?.split(':')[0])).toEqual([
    'areaSqft',
    'record',
    'entity',
    'name',
    undefined,
  ]);
  expect(results[4].record.number).toBe(1);
});

test("a payload of just the spec's fields is valid, however a choice is spelled", async () => {
  const sent = job(customer(), {
    condition: 'lead paint',
    lat: null,
    notes: '',
    scheduledDate: null,
    estimateNumber: null,
  });
  expect((await standing(first, sent)).payload).toEqual(sent.payload);
  expect(await standing(first, invoice(sent, { status: 'paid', method: 'Venmo' }))).toMatchObject({
    number: 1,
  });
});

test('numbers are given once, from 1, and never again after a delete', async () => {
  const [one, two, three] = [1, 2, 3].map(() => job(customer()));
  await first.push([
    one,
    two,
    editOf(two, {}, { deleted: true }),
    editOf(one, { notes: 'x' }, { number: 9 }),
  ]);
  await second.push([three, one]);
  const numbers = Object.fromEntries(
    (await first.records('job')).map(({ id, number }) => [id, number]),
  );
  expect(numbers).toEqual({ [one.id]: 1, [two.id]: 2, [three.id]: 3 });
});

test('paid on one phone, then created late on another, an invoice stays paid', async () => {
  const done = acceptedJob(customer(), 'completed');
  await first.push([done, invoice(done, { status: 'paid', method: 'check' })]);
  expect(await standing(second, { ...invoice(done), ...onDay(9) })).toMatchObject({
    number: 1,
    payload: { status: 'paid' },
  });
});

test('an invoice made and paid offline keeps its payment over an unpaid twin', async () => {
  const done = acceptedJob(customer(), 'completed');
  await first.push([done, { ...invoice(done), ...onDay(9) }]);
  expect(await standing(second, invoice(done, { status: 'paid' }))).toMatchObject({
    number: 1,
    payload: { status: 'paid' },
  });
});

test('a pull comes in pages, each record once', async () => {
  await first.push(Array.from({ length: 1100 }, (_, n) => customer(`Customer ${n}`)));
  expect(await second.sync()).toMatchObject({ cursor: 500, more: true });
  expect(new Set((await second.records()).map(({ id }) => id)).size).toBe(1100);
  expect(await second.sync([], { cursor: 1100 })).toMatchObject({
    changes: [],
    cursor: 1100,
    more: false,
  });
});

test('removing a photo removes its file, and a late upload does not bring it back', async () => {
  const photo = change('photo', { jobId: 'a', phase: 'before', takenAt: '2020-01-01T00:00:00Z' });
  const route = `/photos/${photo.id}`;
  expect((await first.send('PUT', route, TINY_PNG)).body).toEqual({ remoteKey: photo.id });
  expect((await second.send('GET', route)).body).toEqual(TINY_PNG);
  await second.push([{ ...photo, deleted: true }]);
  await first.send('PUT', route, TINY_PNG);
  expect((await first.send('GET', route)).status).toBe(404);
});

test.each([
  ['POST', '/sync', '{"cursor":', 400, /JSON/],
  ['POST', '/sync', { changes: [] }, 400, /cursor/],
  ['POST', '/sync', { cursor: '0', changes: [] }, 400, /cursor/],
  ['POST', '/sync', { cursor: 0, changes: Array(501).fill({}) }, 400, /500/],
  ['POST', '/auth/code', { email: 'x'.repeat(20_000) }, 413, /limit/],
  ['POST', '/auth/code', { email: 'not an address' }, 400, /email/],
  ['POST', '/auth/verify', { email: 'a@example.com' }, 400, /code/],
  ['PUT', '/photos/a', Buffer.from('<svg></svg>'), 415, /JPEG or a PNG/],
  ['PUT', '/photos/..%2Fa', TINY_PNG, 400, /id/],
  ['GET', '/weather?lat=91&lon=0', undefined, 400, /lat/],
  ['GET', '/weather?lat=33&lon=', undefined, 400, /lon/],
])('a bad request to %s %s names its cause (%#)', async (method, route, body, status, cause) => {
  expect(await first.send(method, route, body)).toEqual({
    status,
    body: { error: expect.stringMatching(cause) },
  });
});
