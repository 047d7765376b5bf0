// States of release 1.1 that tests/releases does not hold, written into copies of it in 1.1's own shape.
import { removeAddedWork } from '../../db/billChanges';
import { readConflictLog } from '../../db/conflicts';
import { readBacklog } from '../../db/outbox';
import { markUnpaid } from '../../db/payments';
import { readThread } from '../../db/thread';
import { balanceOf } from '../../rules/job/payments';
import { barePhone } from '../support/barePhone';
import { app, launch } from '../support/launch';
import { customer, editOf, invoice, job } from '../support/records';
import { installPhone, startStoredServer } from '../support/releases';
import { NO_FORECASTS } from '../support/server';
import { newDevice } from '../support/standIns/device';
import { until } from '../support/waiting';

// It is invoiced at $1,249.60, with $400 of added work and a deposit of $300.
const TRAILER = 'f2b39add-7816-42e5-bb53-b3771bec91a8';
// The phone has marked it sent and typed a note, and has synced neither.
const COUNTY = '0b531d53-df4b-4ab4-8fb1-463ce069c8b7';

const MARKED = { status: 'paid', method: 'zelle', paidDate: '2027-01-06' };
const UNMARKED = { status: 'unpaid', method: null, paidDate: null };

const read = (...query) => app.currentAccount().db.read(...query);
const write = (...change) => app.currentAccount().db.write(...change);
const synced = () => until(async () => (await read(readBacklog)).changes === 0);

let server;

afterEach(async () => {
  if (app.currentAccount?.()) await app.signOut();
  await server?.stop();
  server = null;
});

const onServer = async (wanted) =>
  (await server.sync()).changes.filter(({ entity, deleted }) => entity === wanted && !deleted);

const withId = (records, wanted) => records.find(({ id }) => id === wanted);

async function moneyOnPhone() {
  const thread = await read(readThread, TRAILER);
  const payments = thread.payments.map(({ amount, method }) => [amount, method]);
  return { status: thread.invoice.status, payments, balance: balanceOf(thread) };
}

/** Opens both, and waits until the phone has sent and heard everything. */
async function upgradeBoth(alterServer, alterPhone) {
  server = await startStoredServer(2, alterServer);
  installPhone(2, server.url, alterPhone);
  await launch();
  await synced();
  await app.syncNow();
}

describe('an invoice that was marked paid', () => {
  const marked = (db) => db.set('invoice', TRAILER, MARKED);
  const DEPOSIT = [300, 'check'];
  const UNPAID = { status: 'unpaid', payments: [DEPOSIT], balance: 949.6 };
  const paidBy = (method) => ({ status: 'paid', payments: [DEPOSIT, [949.6, method]], balance: 0 });
  const thenOnPhone = (fields) => (phone) => {
    marked(phone);
    phone.queue('invoice', TRAILER, fields);
  };
  const covered = (db) => {
    db.set('payment', 'deposit', { amount: 1249.6 });
    db.set('invoice', TRAILER, { ...MARKED, method: 'check', coveredByPayments: true });
  };
  const PAID_IN_ONE = { status: 'paid', payments: [[1249.6, 'check']], balance: 0 };

  test.each([
    ['and synced', marked, marked, paidBy('zelle'), paidBy('zelle')],
    [
      'with no signal',
      undefined,
      (phone) => phone.queue('invoice', TRAILER, MARKED),
      paidBy('zelle'),
      paidBy('zelle'),
    ],
    ['and then unpaid with no signal', marked, thenOnPhone(UNMARKED), UNPAID, UNPAID],
    [
      'and then by another method with no signal',
      marked,
      thenOnPhone({ method: 'cash' }),
      paidBy('cash'),
      paidBy('cash'),
    ],
    [
      'on another phone',
      (db) => db.receive('invoice', TRAILER, MARKED),
      undefined,
      UNPAID,
      paidBy('zelle'),
    ],
    [
      'and then unpaid on another phone',
      (db) => db.receive('invoice', TRAILER, UNMARKED),
      marked,
      paidBy('zelle'),
      UNPAID,
    ],
    ['by its payments', covered, covered, PAID_IN_ONE, PAID_IN_ONE],
  ])('%s', async (_, alterServer, alterPhone, offline, inTheEnd) => {
    installPhone(2, NO_FORECASTS, alterPhone);
    await launch();
    expect(await moneyOnPhone()).toEqual(offline);
    await app.signOut();

    await upgradeBoth(alterServer, alterPhone);
    expect(await moneyOnPhone()).toEqual(inTheEnd);
    expect(await onServer('payment')).toHaveLength(inTheEnd.payments.length);
    expect(await onServer('invoice')).toMatchObject([{ payload: { status: inTheEnd.status } }]);
    expect(await onServer('conflict')).toHaveLength(1);
  });

  test('on both phones is paid once', async () => {
    await upgradeBoth(
      (db) => db.receive('invoice', TRAILER, MARKED),
      (phone) => phone.queue('invoice', TRAILER, MARKED),
    );
    expect(await moneyOnPhone()).toEqual(paidBy('zelle'));
  });

  test('can be marked unpaid after the update, and keeps its deposit', async () => {
    await upgradeBoth(marked, marked);
    await write(markUnpaid, TRAILER);
    await synced();
    expect(await moneyOnPhone()).toEqual(UNPAID);
    expect(await onServer('payment')).toMatchObject([{ id: 'deposit' }]);
  });
});

test('added work comes off again, and leaves the total that the customer was sent', async () => {
  await upgradeBoth();
  const { job: trailer } = await read(readThread, TRAILER);
  expect(trailer.addedWork).toMatchObject([{ description: 'Primer' }]);
  await write(removeAddedWork, TRAILER, trailer.addedWork[0].id);
  await synced();
  for (const entity of ['job', 'invoice'])
    expect(withId(await onServer(entity), TRAILER).payload.total).toBe(816.6);
  expect(await onServer('conflict')).toHaveLength(1);
});

test('a half-typed edit of a Draft opens with its typing, and saves', async () => {
  installPhone(2, NO_FORECASTS, (phone) => {
    const { payload } = phone.set('job', COUNTY, { estimateStatus: 'draft' });
    const [{ mediaTypeId, condition, complexity }] = payload.surfaces;
    const surface = { id: 'first', name: 'Bleachers', area: '300', typedOver: null, shapes: [] };
    const disposal = { id: 'waste', description: 'Haul off', unit: 'ton', leadItem: null };
    phone.keepDraft(`estimate:edit:${COUNTY}`, {
      jobId: COUNTY,
      before: { ...payload, id: COUNTY },
      form: {
        customerId: payload.customerId,
        taxExempt: true,
        newCustomer: null,
        setAsideCustomer: null,
        siteAddress: '1 Mill Lane',
        pastAddress: '1 Mill Lane',
        lat: null,
        lon: null,
        fix: null,
        locatedAddress: '1 Mill Lane',
        outdoor: true,
        description: '',
        jobType: 'marine',
        surfaces: [
          { ...surface, mediaTypeId, condition, complexity, mediaName: null, adjusted: {} },
        ],
        extras: [{ ...disposal, quantity: '2', unitPrice: '50', discount: false, taxable: true }],
        notIncluded: [],
        setPrice: '700',
        adjusted: {},
        setAsideTax: null,
        mediaPrices: { [mediaTypeId]: { text: '10', boughtBy: 'bag', isKept: true } },
      },
    });
  });
  await launch();
  const estimate = require('../../store/estimate');
  await estimate.openEstimate({ editId: COUNTY });
  await estimate.saveEstimate();
  expect((await read(readThread, COUNTY)).job).toMatchObject({
    surfaces: [{ name: 'Bleachers', areaSqft: 300, pricePerLb: 0.2 }],
    extras: [{ description: 'Haul off' }],
    taxExempt: true,
    total: 800,
  });
});

describe('a phone that is still on 1.1', () => {
  function changeFromOldPhone(fields) {
    let change;
    installPhone(2, NO_FORECASTS, (phone) => (change = phone.queue('job', TRAILER, fields)));
    return change;
  }

  test('syncs its change to a job that no updated phone has touched', async () => {
    server = await startStoredServer(2);
    const { results } = await server.sync([changeFromOldPhone({ notes: 'From the truck' })]);
    expect(results[0].record.payload).toMatchObject({ notes: 'From the truck', total: 1249.6 });
    expect(await onServer('conflict')).toHaveLength(1);
  });

  test('can change, once updated, a job that it had set aside as unreadable', async () => {
    installPhone(2, NO_FORECASTS, (phone) => phone.set('job', TRAILER, {}, { unreadable: 1 }));
    await launch();
    await app.editJob(TRAILER, { notes: 'Readable now' });
    expect(await read(readBacklog)).toMatchObject({ unreadable: 0 });
  });

  test('overwrites nothing, and its waiting change syncs after the update', async () => {
    server = await startStoredServer(2);
    const office = await server.signIn('owner@example.com');
    newDevice(server.url);
    const updated = await barePhone({ send: (_, ...request) => server.post(...request, office) });
    await updated.sync();
    const [primer] = (await updated.find('job', TRAILER)).addedWork;
    await updated.db.write(removeAddedWork, TRAILER, primer.id);
    await updated.sync();
    const before = withId(await onServer('job'), TRAILER);

    const typed = { notes: 'From the truck' };
    const [{ refused }] = (await server.sync([changeFromOldPhone(typed)])).results;
    expect(refused).toContain('Update the app');
    expect(withId(await onServer('job'), TRAILER)).toEqual(before);

    installPhone(2, server.url, (phone) =>
      phone.queue('job', TRAILER, typed, { syncState: 'conflict', refusal: refused }),
    );
    await launch();
    await synced();
    expect(await read(readBacklog)).toMatchObject({ refused: 0 });
    expect((await read(readThread, TRAILER)).job).toMatchObject({ ...typed, total: 816.6 });
    expect(await read(readConflictLog, 10)).toHaveLength(1);
  });
});

test("a caller that sends the spec's own fields can quote, reprice, invoice and mark paid", async () => {
  await upgradeBoth();
  async function send(change) {
    const [{ record, refused }] = (await server.sync([change])).results;
    expect(refused).toBeUndefined();
    await app.syncNow();
    return record;
  }
  const harbor = await send(customer());
  const quoted = await send(job(harbor));
  const larger = job(harbor, { areaSqft: 900, estimateStatus: 'accepted', jobStatus: 'completed' });
  const done = await send(editOf(quoted, larger.payload));
  expect(done.payload).toMatchObject(larger.payload);
  const paid = await send(editOf(await send(invoice(done)), MARKED));
  expect(await read(readThread, done.id)).toMatchObject({
    job: { total: 2169.33, surfaces: [{ areaSqft: 900 }] },
    invoice: MARKED,
    payments: [{ amount: 2169.33, method: 'zelle' }],
  });
  await send(editOf(paid, UNMARKED));
  expect(await read(readThread, done.id)).toMatchObject({ invoice: UNMARKED, payments: [] });
});
