import { readConflictLog } from '../../db/conflicts';
import { removeCustomer, searchCustomers } from '../../db/customers';
import { readDocument, sendDocument } from '../../db/documents';
import { createInvoice } from '../../db/invoices';
import { markPaid, markUnpaid } from '../../db/payments';
import { openJobCards, searchJobCards } from '../../db/jobCards';
import { saveEstimate } from '../../db/estimates';
import { stepJob } from '../../db/jobs';
import { readBacklog } from '../../db/outbox';
import { queuedSends } from '../../db/sends';
import { readSettings } from '../../db/settings';
import { readThread } from '../../db/thread';
import { completeJob, startTimer, stopTimer } from '../../db/timers';
import { temporaryLabel } from '../../rules/text/label';
import { trackedTime } from '../../rules/job/timers';
import { barePhone } from '../support/barePhone';
import { acceptedJob, customer, job, pricedBusiness } from '../support/records';
import { startServer } from '../support/server';
import { newDevice } from '../support/standIns/device';

const harbor = customer("Peña's Boatyard");
const draft = job(harbor);
const booked = acceptedJob(harbor, 'scheduled', { siteAddress: '1 Mill Lane' });
const done = acceptedJob(harbor, 'completed');

let server, account, truck, office, time;
beforeAll(async () => {
  server = await startServer();
  newDevice(server.url);
});
afterAll(() => server.stop());
beforeEach(async () => {
  time = Date.parse('2027-01-06T15:00:00Z');
  account = await server.signIn();
  await account.push([...pricedBusiness(), harbor, draft, booked, done]);
  truck = await barePhone(await server.signIn(account.email), { now: () => time });
  office = await barePhone(await server.signIn(account.email), { now: () => time + 1 });
  await settle();
});

async function settle() {
  for (const phone of [truck, office, truck]) await phone.sync();
}

const listed = async (phone, text = '') =>
  (await phone.db.read(searchJobCards, text, 'all', 40)).map(({ id }) => id);

test('an edit while a sync is in flight stays queued, and goes next', async () => {
  await truck.edit('job', 'new', draft.payload);
  let calls = 0;
  await truck.sync(async (request) => {
    const answer = await truck.post(request);
    if ((calls += 1) === 1) await truck.edit('job', 'new', { notes: 'Typed meanwhile' });
    return answer;
  });
  await office.sync();
  expect(await office.find('job', 'new')).toMatchObject({ notes: 'Typed meanwhile', number: 4 });
  expect(await account.records('conflict')).toEqual([]);
});

test('one bad record among good ones stays with its reason, and editing it requeues it', async () => {
  await truck.edit('customer', 'bad', { name: 'Ridge Farms' });
  await truck.edit('customer', 'good', { name: 'Classic Auto' });
  const spoil = (change) => (change.id === 'bad' ? { ...change, payload: { name: 5 } } : change);
  await truck.sync((request) => truck.post({ ...request, changes: request.changes.map(spoil) }));
  expect(await truck.db.read(readBacklog)).toMatchObject({ changes: 0, refused: 1 });
  expect(await truck.db.read(readConflictLog, 10)).toMatchObject([
    { title: 'Customer Ridge Farms', refusal: 'name: must be string' },
  ]);

  await truck.edit('customer', 'bad', {});
  await settle();
  expect((await office.db.read(searchCustomers, '', 10)).map(({ name }) => name)).toEqual([
    'Classic Auto',
    harbor.payload.name,
    'Ridge Farms',
  ]);
});

test('a record that only a newer release can read is kept, and stops nothing', async () => {
  await office.edit('customer', 'new', { name: 'Classic Auto', loyalty: 'gold' });
  await office.sync();
  await truck.sync(async (request) => {
    const answer = await truck.post(request);
    return { ...answer, changes: [{ ...draft, entity: 'equipment' }, ...answer.changes] };
  });
  await truck.edit('customer', 'new', { phone: '555-0100' });
  await settle();
  expect(await office.find('customer', 'new')).toMatchObject({
    phone: '555-0100',
    loyalty: 'gold',
  });
  expect((await truck.rows()).filter(({ entity }) => entity === 'equipment')).toHaveLength(1);
});

test('a new phone leaves prices alone', async () => {
  const before = await account.records();
  const fresh = await barePhone(await server.signIn(account.email));
  await fresh.edit('mediaType', 'coal-slag', { pricePerLb: 0 });
  await fresh.sync();
  expect(await account.records()).toEqual(before);
  expect((await fresh.db.read(readSettings)).mediaType['coal-slag'].pricePerLb).toBe(0.15);
});

test('a form saves over what arrived while it was open, without undoing it', async () => {
  const before = await truck.find('job', draft.id);
  await office.edit('job', draft.id, { notes: 'From the office', siteAddress: '9 Pier' });
  await settle();
  await truck.db.write(saveEstimate, {
    jobId: draft.id,
    before,
    fields: { ...before, description: 'Hull' },
  });
  expect(await truck.find('job', draft.id)).toMatchObject({
    notes: 'From the office',
    siteAddress: '9 Pier',
    description: 'Hull',
  });
});

test('a Draft that another phone sent meanwhile is not repriced', async () => {
  const before = await truck.find('job', draft.id);
  await office.db.write(stepJob, draft.id, 'send');
  await settle();
  const repriced = {
    jobId: draft.id,
    before,
    fields: { ...before, ...job(harbor, { areaSqft: 9 }).payload },
  };
  await expect(truck.db.write(saveEstimate, repriced)).rejects.toThrow('is now sent');
});

test('a double tap and two phones make one invoice, for the total of the estimate', async () => {
  await Promise.all([truck, truck, office].map((phone) => phone.db.write(createInvoice, done.id)));
  await settle();
  expect(await account.records('invoice')).toMatchObject([
    { number: 1, payload: { total: 681.98, status: 'unpaid' } },
  ]);
});

test('paid on one phone, then created late on another, it stays paid', async () => {
  await truck.db.write(createInvoice, done.id);
  await truck.db.write(markPaid, done.id, { method: 'cash', paidDate: '2027-01-06' });
  time += 86_400_000;
  await office.db.write(createInvoice, done.id);
  await settle();
  for (const phone of [truck, office])
    expect(await phone.find('invoice', done.id)).toMatchObject({ status: 'paid', method: 'cash' });
});

test('a job with a paid invoice cannot be deleted, even by a phone that had not heard', async () => {
  await truck.db.write(createInvoice, done.id);
  await settle();
  await truck.db.write(markPaid, done.id, { method: 'cash', paidDate: '2027-01-06' });
  await expect(truck.db.write(stepJob, done.id, 'remove')).rejects.toThrow('cannot be deleted');
  await office.db.write(stepJob, done.id, 'remove');
  expect((await office.db.read(openJobCards)).map(({ id }) => id)).toEqual([booked.id]);
  await settle();
  expect(await listed(office)).toContain(done.id);
  await office.db.write(markUnpaid, done.id);
  expect(await listed(office)).toContain(done.id);
});

test('a customer with jobs cannot be deleted, even by a phone that had not heard', async () => {
  await expect(truck.db.write(removeCustomer, harbor.id)).rejects.toThrow('has jobs');
  await truck.edit('customer', 'ridge', { name: 'Ridge Farms' });
  await settle();
  await office.db.write(removeCustomer, 'ridge');
  expect(await office.db.read(searchCustomers, 'ridge', 10)).toEqual([]);
  await truck.edit('job', 'barn', job({ id: 'ridge' }).payload);
  await settle();
  expect(await office.db.read(searchCustomers, 'ridge', 10)).toHaveLength(1);
});

test("Stop closes both phones' timers, and the overlap counts once", async () => {
  await truck.db.write(startTimer, booked.id, null);
  time += 600_000;
  await office.db.write(startTimer, booked.id, null);
  await settle();
  time += 3_000_000;
  await truck.db.write(stopTimer, booked.id, null);
  const { timeEntries } = await truck.db.read(readThread, booked.id);
  expect(timeEntries).toHaveLength(2);
  expect(trackedTime(timeEntries, time + 9_000_000)).toBe(3_600_000);
});

test('Complete closes open timers', async () => {
  await truck.db.write(startTimer, booked.id, null);
  await truck.db.write(completeJob, booked.id);
  expect((await truck.db.read(readThread, booked.id)).timeEntries).toMatchObject([
    { end: new Date(time).toISOString() },
  ]);
});

test.each(['backToDraft', 'decline', 'remove'])(
  '%s, even on another phone, cancels a queued send',
  async (step) => {
    await truck.db.write(sendDocument, draft.id, 'estimate', 'yard@example.com');
    await truck.db.write(sendDocument, draft.id, 'estimate', 'yard@example.com');
    await settle();
    expect(await truck.db.read(queuedSends)).toHaveLength(1);
    await office.db.write(stepJob, draft.id, step);
    await settle();
    expect(await truck.db.read(queuedSends)).toEqual([]);
  },
);

test('an invoice keeps the details that it was issued with', async () => {
  await truck.db.write(createInvoice, done.id);
  const issued = await truck.db.read(readDocument, done.id, 'invoice');
  await truck.edit('business', 'business', { name: 'Renamed', taxPct: 1 });
  await truck.edit('customer', harbor.id, { name: 'Sold' });
  expect((await truck.db.read(readDocument, done.id, 'invoice')).document).toEqual(issued.document);
});

test('search ignores case, accents and punctuation, and takes no text for a wildcard', async () => {
  expect(await listed(truck, ' PENAS  mill ')).toEqual([booked.id]);
  expect(await listed(truck, temporaryLabel(done.id).toLowerCase())).toEqual([done.id]);
  expect((await listed(truck, '#2'))[0]).toBe(booked.id);
  expect(await listed(truck, '%')).toEqual([]);
});
