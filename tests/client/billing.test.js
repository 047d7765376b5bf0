import { readBilledJobs } from '../../db/exports';
import { addWork, removeAddedWork } from '../../db/billChanges';
import { searchCustomers } from '../../db/customers';
import { createInvoice, setDueDate, withdrawInvoice } from '../../db/invoices';
import { searchJobCards } from '../../db/jobCards';
import { stepJob } from '../../db/jobs';
import { addPayment, markPaid, removePayment } from '../../db/payments';
import { saveTimeEntry, startTimer } from '../../db/timers';
import { CSV_EXPORTS } from '../../rules/job/csv';
import { balanceOf } from '../../rules/job/payments';
import { formatSpan } from '../../rules/job/timers';
import { billOf } from '../../rules/pricing/bill';
import { dialable } from '../../rules/text/phone';
import {
  acceptedJob,
  crew,
  customer,
  extra,
  job,
  pricedBusiness,
  repriced,
  surface,
} from '../support/records';
import { twoPhones } from '../support/twoPhones';

const harbor = customer('Harbor Boatyard', { phone: '(251) 555-0142' });
const dang = customer('Đặng Marine');
const sam = crew('Sam');
const booked = acceptedJob(harbor, 'scheduled', {
  scheduledDate: '2026-01-09',
  crewIds: [sam.id],
  jobType: 'auto',
});
const done = acceptedJob(harbor, 'completed', { siteAddress: '1 Mill Lane' });
const mustang = repriced(job(harbor, { jobType: 'auto', siteAddress: 'Lot 2' }), {
  surfaces: [surface({ name: '67 Mustang shell' })],
});
const CASH = { method: 'cash', paidDate: '2026-01-06' };

const pair = twoPhones([
  ...pricedBusiness(),
  harbor,
  dang,
  customer('Evans'),
  customer('Cole'),
  sam,
  booked,
  done,
  mustang,
]);

test('Create invoice never overwrites the one that is there', async () => {
  const { a } = pair;
  await a.act(createInvoice, done.id);
  await a.act(setDueDate, done.id, '2026-03-01');
  await a.act(markPaid, done.id, CASH);
  const before = await a.rows();
  pair.time += 86_400_000;
  await a.act(createInvoice, done.id);
  expect(await a.rows()).toEqual(before);
});

test('added work raises the revision, keeps what was agreed, and stops once the job is paid', async () => {
  const { a } = pair;
  const primer = extra('Primer', 1, 100);
  await a.act(startTimer, booked.id, null);
  const agreed = await a.thread(booked);
  for (let tap = 0; tap < 2; tap += 1) await a.act(addWork, booked.id, primer);
  const { job: added, timeEntries } = await a.thread(booked);
  expect(added).toMatchObject({
    revision: 2,
    total: 790.23,
    scheduledDate: '2026-01-09',
    crewIds: [sam.id],
    jobStatus: 'in_progress',
  });
  expect([billOf(added).blasting, timeEntries]).toEqual([630, agreed.timeEntries]);
  await expect(a.act(addWork, booked.id, extra('Refund', 1, -900))).rejects.toThrow(
    'The discount is more than the price.',
  );
  await a.act(removeAddedWork, booked.id, primer.id);
  expect((await a.thread(booked)).job).toMatchObject({ revision: 3, total: 681.98 });

  await expect(a.act(addWork, mustang.id, primer)).rejects.toThrow(
    'from acceptance until the job is paid',
  );
  await a.act(createInvoice, done.id);
  await a.act(markPaid, done.id, CASH);
  await expect(a.act(addWork, done.id, primer)).rejects.toThrow(
    'from acceptance until the job is paid',
  );
});

describe('payments', () => {
  const standing = async () => {
    const thread = await pair.a.thread(done);
    return [thread.stage, balanceOf(thread)];
  };

  test('one that covers the rest pays the invoice, and removing it undoes that', async () => {
    const { a } = pair;
    await a.act(addPayment, done.id, 'deposit', { amount: 600, ...CASH });
    await a.act(createInvoice, done.id);
    expect(await standing()).toEqual(['invoiced', 81.98]);
    await a.act(addPayment, done.id, 'rest', {
      amount: 90,
      method: 'venmo',
      paidDate: '2026-01-06',
    });
    expect(await standing()).toEqual(['paid', -8.02]);
    await a.act(removePayment, done.id, 'rest');
    expect(await standing()).toEqual(['invoiced', 81.98]);
  });

  test('a deposit that bounces after Mark paid is owed again, and the rest stays paid', async () => {
    const { a } = pair;
    await a.act(addPayment, done.id, 'deposit', { amount: 600, ...CASH });
    await a.act(createInvoice, done.id);
    await a.act(markPaid, done.id, CASH);
    for (let tap = 0; tap < 2; tap += 1) await a.act(removePayment, done.id, 'deposit');
    expect(await standing()).toEqual(['invoiced', 600]);
  });

  test('a job with one is neither deleted nor taken back to Sent', async () => {
    const { a } = pair;
    await a.act(stepJob, booked.id, 'schedule', { day: null });
    await a.act(addPayment, booked.id, 'deposit', { amount: 100, ...CASH });
    await expect(a.act(stepJob, booked.id, 'remove')).rejects.toThrow(
      'A job with a payment cannot be deleted.',
    );
    await expect(a.act(stepJob, booked.id, 'backToSent')).rejects.toThrow('a payment');
    await a.act(createInvoice, done.id);
    await expect(a.act(markPaid, done.id, { ...CASH, paidDate: '2027-01-06' })).rejects.toThrow(
      'after today',
    );
  });
});

test("a withdrawn invoice's number stays with its job, even if the job is reopened meanwhile", async () => {
  const { a, b } = pair;
  await a.act(createInvoice, done.id);
  await pair.settle();
  await a.act(withdrawInvoice, done.id);
  await a.act(stepJob, done.id, 'reopen');
  await a.act(stepJob, booked.id, 'complete');
  await a.act(createInvoice, booked.id);
  await pair.settle();
  expect([(await b.thread(done)).stage, await b.log()]).toEqual(['in_progress', []]);
  await b.act(stepJob, done.id, 'complete');
  await b.act(createInvoice, done.id);
  await pair.settle();
  expect([(await a.thread(done)).invoice.number, (await a.thread(booked)).invoice.number]).toEqual([
    1, 2,
  ]);
});

test("the export's sums equal the app's", async () => {
  const { a } = pair;
  await a.act(addPayment, booked.id, 'deposit', { amount: 100.1, ...CASH });
  await a.act(addPayment, done.id, 'part', { amount: 200.2, ...CASH });
  await a.edit('customer', harbor.id, { name: '@Harbor, "the" yard' });
  await a.act(createInvoice, done.id);
  await a.sync();
  const threads = await a.db.read(readBilledJobs);
  const rowsOf = (name) => CSV_EXPORTS[name](threads).split('\r\n').slice(1);
  const name = `"'@Harbor, ""the"" yard"`;
  expect(rowsOf('invoices')).toEqual([
    `1,2,${name},1 Mill Lane,2026-01-06,2026-01-20,630,51.98,681.98,200.2,481.78,Unpaid,,,630,0,8.25,No`,
  ]);
  expect(rowsOf('payments').sort()).toEqual([
    `2026-01-06,100.1,Cash,${name},,1`,
    `2026-01-06,200.2,Cash,${name},1,2`,
  ]);
});

test('a time entry cannot be in the future, or be a second running timer', async () => {
  const { a } = pair;
  const save = (fields) =>
    a.act(saveTimeEntry, booked.id, 'typed', {
      crewId: null,
      start: '2026-01-06T13:00:00Z',
      ...fields,
    });
  await a.act(startTimer, booked.id, null);
  await expect(save({ end: '2026-01-07T13:00:00Z' })).rejects.toThrow('has not come yet');
  await expect(save({ end: null })).rejects.toThrow('already has a timer');
});

test('a timer from Friday to Monday names both days', () => {
  const [start, end] = [new Date(2027, 0, 8, 8), new Date(2027, 0, 11, 9)];
  expect(formatSpan({ start, end })).toBe('Jan 8, 8:00 AM to Jan 11, 9:00 AM');
});

test.each([
  ['Invoice 1', done],
  ['inv #1', done],
  ['Estimate 1', booked],
  [' ESTIMATE no. 2', done],
  ['2', done],
  ['marine', done],
  ['mustang', mustang],
])('searching Jobs for %j finds that job first', async (text, wanted) => {
  await pair.a.act(createInvoice, done.id);
  await pair.a.sync();
  expect((await pair.a.db.read(searchJobCards, text, 'all', 10))[0].id).toBe(wanted.id);
});

test('customers are found by any spelling of a phone number or a name, and sorted by plain letters', async () => {
  const found = async (text) =>
    (await pair.a.db.read(searchCustomers, text, 10)).map(({ name }) => name);
  for (const text of ['+12515550142', '1 (251) 555-0142', '251.555.0142', '555-0142'])
    expect(await found(text)).toEqual(['Harbor Boatyard']);
  expect(await found('dang')).toEqual(['Đặng Marine']);
  expect(await found('')).toEqual(['Cole', 'Đặng Marine', 'Evans', 'Harbor Boatyard']);
});

test.each([
  ['(251) 555-0142 x12', '2515550142'],
  ['Cell 1-251-555-0142 or 555-0100', '12515550142'],
  ['+52 55 1234 5678', '+525512345678'],
  ['ask at the gate', ''],
])('%j is dialled as %j', (typed, dialled) => {
  expect(dialable(typed)).toBe(dialled);
});
