// A deleted record's text is erased after 30 days, on the server and on every phone.
import { dismissConflict, readConflictLog } from '../../db/conflicts';
import { removeCustomer } from '../../db/customers';
import { sendDocument } from '../../db/documents';
import { readBilledJobs } from '../../db/exports';
import { createInvoice } from '../../db/invoices';
import { stepJob } from '../../db/jobs';
import { writeMemo } from '../../db/memos';
import { readBacklog } from '../../db/outbox';
import { CSV_EXPORTS } from '../../rules/job/csv';
import { readPayload } from '../../rules/records/validate';
import { withoutText } from '../../rules/records/withoutText';
import { barePhone } from '../support/barePhone';
import { startClockedServer } from '../support/clockedServer';
import { tracesIn } from '../support/dataFolder';
import { scratchFolder } from '../support/folders';
import {
  acceptedJob,
  customer,
  extra,
  job,
  pricedBusiness,
  repriced,
  surface,
} from '../support/records';
import { beamsBid } from '../support/sampleJobs';
import { newDevice } from '../support/standIns/device';
import { until } from '../support/waiting';

const DAY_MS = 86_400_000;
const SECRET = 'Traceable';

const leaving = customer(`${SECRET} Farms`, { notes: SECRET, phone: SECRET, loyalty: SECRET });
const staying = customer();
const barn = repriced(
  acceptedJob(leaving, 'completed', {
    siteAddress: SECRET,
    notes: SECRET,
    title: SECRET,
    lat: 30.5,
  }),
  { surfaces: [surface({ name: SECRET })], extras: [extra(SECRET, 1, 5, { unit: SECRET })] },
);

let DATA_DIR, server, now, a, b, phoneFolder;

/** The server looks for old deletions as it starts, and each hour after. */
async function startAfter(days) {
  await server?.stop();
  now += days * DAY_MS;
  server = await startClockedServer({ DATA_DIR }, ['--local'], now);
}

async function newPhone() {
  const { refreshToken } = await server.signIn('owner@example.com');
  const send = async (_method, route, body) =>
    server.post(route, body, (await server.post('/auth/refresh', { refreshToken })).body);
  return barePhone({ send }, { now: () => (now += 1000) });
}

async function settle() {
  for (const phone of [a, b, a]) await phone.sync();
}

beforeEach(async () => {
  [DATA_DIR, now] = [scratchFolder(), Date.now()];
  phoneFolder = newDevice().folder;
  await startAfter(0);
  [a, b] = [await newPhone(), await newPhone()];
  await a.post({ cursor: 0, changes: [...pricedBusiness(), leaving, staying, barn] });
  await settle();
});
afterEach(() => server.stop());

async function deleteBoth() {
  await a.db.write(stepJob, barn.id, 'remove');
  await a.db.write(removeCustomer, leaving.id);
  await a.sync();
}

test('after 30 days no file holds its text, and the invoice keeps its number', async () => {
  await a.db.write(createInvoice, barn.id);
  await b.db.write(writeMemo, `draft:notes:${barn.id}`, { notes: SECRET });
  await b.db.write(sendDocument, barn.id, 'estimate', `${SECRET}@example.com`);
  for (const field of ['email', 'billingAddress']) {
    for (const [phone, n] of [
      [a, 1],
      [b, 2],
    ])
      await phone.edit('customer', leaving.id, { [field]: `${SECRET} ${n}` });
    await settle();
  }
  const [dismissed] = await a.db.read(readConflictLog, 10);
  await a.db.write(dismissConflict, dismissed.id);
  await deleteBoth();

  await startAfter(29);
  await settle();
  expect((await b.find('customer', leaving.id)).name).toBe(leaving.payload.name);
  await startAfter(2);
  await until(() => tracesIn(DATA_DIR, [SECRET]).length === 0);
  await settle();
  const fresh = await newPhone();
  await fresh.sync();
  for (const phone of [a, b, fresh]) {
    expect(await phone.db.read(readBacklog)).toMatchObject({ changes: 0, unreadConflicts: 0 });
    expect(CSV_EXPORTS.invoices(await phone.db.read(readBilledJobs))).toMatch(
      /\n1,1,Erased,.*Deleted/,
    );
    expect((await phone.find('customer', staying.id)).name).toBe(staying.payload.name);
    await phone.db.close();
  }
  expect(tracesIn(phoneFolder, [SECRET])).toEqual([]);
});

test('an edit from a phone that was away for longer brings back its whole copy, and is logged', async () => {
  await deleteBoth();
  await b.edit('job', barn.id, { description: 'Both doors' });
  await b.edit('customer', leaving.id, { email: 'pat@example.com' });
  await startAfter(40);
  await settle();
  expect(await a.find('job', barn.id)).toMatchObject({
    deleted: false,
    number: 1,
    notes: SECRET,
    description: 'Both doors',
  });
  expect(await a.find('customer', leaving.id)).toMatchObject({
    ...leaving.payload,
    deleted: false,
  });
  const isBack = { why: expect.stringContaining(' back') };
  expect(await a.db.read(readConflictLog, 10)).toMatchObject([isBack, isBack]);
});

test('a late deletion does not bring the text back', async () => {
  await deleteBoth();
  await b.db.write(stepJob, barn.id, 'remove');
  await startAfter(40);
  await settle();
  expect(await b.find('job', barn.id)).toMatchObject({ deleted: true, notes: null });
});

test('a record that came back is not erased', async () => {
  await deleteBoth();
  await b.edit('job', barn.id, { description: 'Both doors' });
  await settle();
  await startAfter(40);
  await settle();
  expect((await a.find('customer', leaving.id)).name).toBe(leaving.payload.name);
});

test('a job with every kind of field can still be read without its text', () => {
  const bid = beamsBid(job(leaving, { deposit: { by: 'percent', value: 25 }, terms: SECRET }), [
    'sp10',
  ]);
  const payload = withoutText(readPayload(bid));
  expect(readPayload({ ...bid, payload })).toMatchObject({
    total: readPayload(bid).total,
    terms: null,
  });
});
