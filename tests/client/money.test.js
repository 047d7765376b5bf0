// Payments and the invoice that copies them, on one phone and on two. The job is $681.98.
import { addWork, removeAddedWork } from '../../db/billChanges';
import { readBilledJobs } from '../../db/exports';
import { correctInvoice, createInvoice, withdrawInvoice } from '../../db/invoices';
import { addPayment, markPaid, markUnpaid, removePayment } from '../../db/payments';
import { CSV_EXPORTS } from '../../rules/job/csv';
import { shownStage } from '../../rules/job/invoice';
import { amountPaid, balanceOf } from '../../rules/job/payments';
import { exported } from '../support/exports';
import { acceptedJob, customer, extra, pricedBusiness } from '../support/records';
import { twoPhones } from '../support/twoPhones';

const harbor = customer('Harbor Boatyard');
const done = acceptedJob(harbor, 'completed');
const CASH = { method: 'cash', paidDate: '2026-01-06' };
const CHECK = { method: 'check', paidDate: '2026-01-06' };
const primer = extra('Primer', 1, 100);

const pair = twoPhones([...pricedBusiness(), harbor, done]);

async function standing(phone) {
  const thread = await phone.thread(done);
  const { stage, invoice, payments } = thread;
  return { stage, total: invoice?.total, received: amountPaid(payments), left: balanceOf(thread) };
}

const PAID = { stage: 'paid', total: 681.98, received: 681.98, left: 0 };

async function invoiced({ deposit } = {}) {
  if (deposit) await pair.a.act(addPayment, done.id, 'deposit', { amount: deposit, ...CASH });
  await pair.a.act(createInvoice, done.id);
  await pair.settle();
  return pair;
}

describe.each(['a', 'b'])('B has not heard what A did, and %s syncs first', (first) => {
  async function bothShow(expected) {
    await pair.settle(pair[first]);
    expect([await standing(pair.a), await standing(pair.b)]).toEqual([expected, expected]);
  }
  const logged = async () => (await pair.a.log()).length;

  test('after a deposit, A adds the check and B marks paid: $681.98 is received, not $1,163.96', async () => {
    const { a, b } = await invoiced({ deposit: 200 });
    await a.act(addPayment, done.id, 'check', { amount: 481.98, ...CHECK });
    await b.act(markPaid, done.id, CASH);
    await bothShow(PAID);
    expect([(await b.thread(done)).invoice.method, await logged()]).toEqual(['check', 1]);
  });

  test('both mark paid, with a payment between', async () => {
    const { a, b } = await invoiced({ deposit: 200 });
    await a.act(markPaid, done.id, CHECK);
    await b.act(addPayment, done.id, 'part', { amount: 100, ...CASH });
    await b.act(markPaid, done.id, CHECK);
    await bothShow(PAID);
    expect((await a.thread(done)).payments.map(({ amount }) => amount).sort()).toEqual([
      100, 200, 381.98,
    ]);
  });

  test('both mark paid, with an undo between', async () => {
    const { a, b } = await invoiced({ deposit: 200 });
    await a.act(markPaid, done.id, CHECK);
    await a.act(markUnpaid, done.id);
    await a.act(markPaid, done.id, CHECK);
    await b.act(markPaid, done.id, CHECK);
    await bothShow(PAID);
  });

  test('A adds $100 of work and marks paid, and B marks paid: Paid, $790.23', async () => {
    const { a, b } = await invoiced();
    await a.act(addWork, done.id, primer);
    await a.act(markPaid, done.id, CHECK);
    await b.act(markPaid, done.id, CHECK);
    await bothShow({ stage: 'paid', total: 790.23, received: 790.23, left: 0 });
  });

  test('work that A adds as B marks paid is still owed', async () => {
    const { a, b } = await invoiced();
    await a.act(addWork, done.id, primer);
    await b.act(markPaid, done.id, CHECK);
    await bothShow({ stage: 'invoiced', total: 790.23, received: 681.98, left: 108.25 });
    expect(await logged()).toBe(0);
  });

  test('a discount that A gives as B marks paid leaves the customer overpaid', async () => {
    const { a, b } = await invoiced();
    await a.act(addWork, done.id, extra('Discount', 1, -100));
    await b.act(markPaid, done.id, CHECK);
    await bothShow({ stage: 'paid', total: 573.73, received: 681.98, left: -108.25 });
  });

  test("A's payments cover the invoice and B withdraws it: Paid, and logged", async () => {
    const { a, b } = await invoiced({ deposit: 200 });
    await a.act(addPayment, done.id, 'check', { amount: 481.98, ...CHECK });
    await b.act(withdrawInvoice, done.id);
    await bothShow(PAID);
    expect([await exported(b, 'invoices'), await logged()]).toEqual([
      [expect.objectContaining({ Total: 681.98, Paid: 681.98, Status: 'Paid' })],
      1,
    ]);
  });

  test('both create the invoice, B after adding work: nothing is logged', async () => {
    const { a, b } = pair;
    await a.act(createInvoice, done.id);
    await b.act(addWork, done.id, primer);
    await b.act(createInvoice, done.id);
    await bothShow({ stage: 'invoiced', total: 790.23, received: 0, left: 790.23 });
    expect(await logged()).toBe(0);
  });
});

test('cash on Jan 21, then Mark paid by check dated Jan 18: it says check, and undoes the check', async () => {
  const { a } = await invoiced();
  pair.time = Date.parse('2026-01-21T18:00:00Z');
  await a.act(addPayment, done.id, 'cash', { amount: 200, method: 'cash', paidDate: '2026-01-21' });
  // Even with the clock put back, the check is the one that was recorded last.
  pair.time -= 60_000;
  await a.act(markPaid, done.id, { method: 'check', paidDate: '2026-01-18' });
  await pair.settle();
  expect((await a.thread(done)).invoice).toMatchObject({ method: 'check', paidDate: '2026-01-18' });
  await a.act(markUnpaid, done.id);
  expect(await a.thread(done)).toMatchObject({
    invoice: { status: 'unpaid', method: null, paidDate: null },
    payments: [{ amount: 200, method: 'cash' }],
  });
});

test.each([
  [500, -59.27],
  [445.24, 0],
])('a discount of %d for 50 can be taken off with no payment touched', async (typed, left) => {
  const { a } = await invoiced({ deposit: 200 });
  const { payments } = await a.thread(done);
  const slip = extra('Discount', 1, -typed);
  await a.act(addWork, done.id, slip);
  expect(await standing(a)).toMatchObject({ stage: 'paid', left });
  if (left < 0) await a.act(correctInvoice, done.id, { siteAddress: '14 Dock Road' });
  await a.act(removeAddedWork, done.id, slip.id);
  await a.act(addWork, done.id, extra('Discount', 1, -50));
  expect(await standing(a)).toMatchObject({ stage: 'invoiced', total: 627.85, left: 427.85 });
  expect((await a.thread(done)).payments).toEqual(payments);
});

test('an invoice of $0 is paid, never overdue, and can still be withdrawn', async () => {
  const { a, b } = pair;
  await a.act(addWork, done.id, extra('Warranty', 1, -630));
  await invoiced();
  expect(shownStage(await b.thread(done), '2027-01-01')).toBe('paid');
  await b.act(withdrawInvoice, done.id);
  await pair.settle();
  expect((await a.thread(done)).stage).toBe('completed');
});

test('the last added work leaves the invoice when it is removed', async () => {
  const { a } = await invoiced();
  const before = (await a.thread(done)).invoice;
  await a.act(addWork, done.id, primer);
  expect((await a.thread(done)).invoice.issuedAs.work.extras).toMatchObject([{ amount: 100 }]);
  await a.act(removeAddedWork, done.id, primer.id);
  expect((await a.thread(done)).invoice).toMatchObject({
    total: 681.98,
    issuedAs: before.issuedAs,
  });
});

test('a payment typed with a settled one in sight lowers nothing, even if it overpays', async () => {
  const { a } = await invoiced({ deposit: 200 });
  await a.act(markPaid, done.id, CHECK);
  await a.act(removePayment, done.id, 'deposit');
  await a.act(addPayment, done.id, 'again', { amount: 250, ...CASH });
  await pair.settle();
  expect([await standing(a), await a.log()]).toEqual([
    { ...PAID, received: 731.98, left: -50 },
    [],
  ]);
});

test('a withdrawn invoice stays so when payments cover it afterwards', async () => {
  const { a } = await invoiced();
  await a.act(withdrawInvoice, done.id);
  await a.act(addPayment, done.id, 'all', { amount: 681.98, ...CASH });
  await pair.settle();
  expect((await standing(pair.b)).stage).toBe('completed');
});

test("the export takes the invoice's tax, not the job's", async () => {
  const { a } = await invoiced();
  const [thread] = await a.db.read(readBilledJobs);
  const job = { ...thread.job, total: 630, taxAmt: 0, taxPct: 0, extras: [] };
  expect(CSV_EXPORTS.invoices([{ ...thread, job }])).toContain(',630,51.98,681.98,');
});
