// Jobs that fall through, and money that goes back.
import { createInvoice } from '../../db/invoices';
import { openJobCards } from '../../db/jobCards';
import { callOffJob, stepJob } from '../../db/jobs';
import { addPayment, addRefund, markPaid, nextRefundId, removePayment } from '../../db/payments';
import { completeJob, runningTimers, startTimer } from '../../db/timers';
import { balanceOf } from '../../rules/job/payments';
import { exported } from '../support/exports';
import { acceptedJob, customer, payment, pricedBusiness } from '../support/records';
import { twoPhones } from '../support/twoPhones';

const harbor = customer('Harbor Boatyard');
const booked = acceptedJob(harbor, 'scheduled', { scheduledDate: '2026-01-06' });
const deposit = payment(booked, 200);
const CASH = { method: 'cash', paidDate: '2026-01-06' };

const pair = twoPhones([...pricedBusiness(), harbor, booked, deposit]);

const refund = (amount) => pair.a.act(addRefund, booked.id, 'refund', { amount, ...CASH });

async function standing(phone) {
  const thread = await phone.thread(booked);
  return {
    stage: thread.stage,
    owed: balanceOf(thread),
    exported: (await exported(phone, 'payments')).map(({ Amount }) => Amount),
    onToday: [...(await phone.db.read(openJobCards)), ...(await phone.db.read(runningTimers))],
  };
}

const CLOSED = { stage: 'called_off', owed: 0, exported: [200, -150], onToday: [] };

test('a $200 deposit, called off, with $150 refunded, leaves $50, nothing owed and nothing on Today', async () => {
  const { a, b } = pair;
  await a.act(startTimer, booked.id, null);
  await a.act(callOffJob, booked.id);
  await refund(150);
  expect(await standing(a)).toEqual(CLOSED);
  await pair.settle();
  expect([await standing(b), await b.log()]).toEqual([CLOSED, []]);
  expect((await b.thread(booked)).timeEntries).toHaveLength(1);
});

test.each(['a', 'b'])(
  'so it does when B starts a timer meanwhile and %s syncs first, and the owner is told',
  async (first) => {
    const { a, b } = pair;
    await a.act(callOffJob, booked.id);
    await refund(150);
    await b.act(startTimer, booked.id, null);
    await pair.settle(pair[first]);
    expect([await standing(a), await standing(b)]).toEqual([CLOSED, CLOSED]);
    expect(JSON.stringify(await a.log())).toContain('called off');
    expect((await a.thread(booked)).timeEntries).toHaveLength(1);
  },
);

test('it takes no work, invoice or payment until it is put back on, as it was', async () => {
  const { a } = pair;
  await a.act(callOffJob, booked.id);
  for (const [action, ...details] of [
    [startTimer, null],
    [completeJob],
    [createInvoice],
    [addPayment, 'more', { amount: 1, ...CASH }],
  ])
    await expect(a.act(action, booked.id, ...details)).rejects.toThrow('called off');
  await refund(150);
  await a.act(stepJob, booked.id, 'resume');
  expect(await standing(a)).toMatchObject({
    stage: 'scheduled',
    owed: 631.98,
    onToday: [{ id: booked.id }],
  });
});

test.each(['a', 'b'])(
  'an invoice that B made meanwhile stands, when %s syncs first',
  async (first) => {
    const { a, b } = pair;
    await a.act(callOffJob, booked.id);
    await b.act(completeJob, booked.id);
    await b.act(createInvoice, booked.id);
    await expect(b.act(callOffJob, booked.id)).rejects.toThrow('Withdraw the invoice first.');
    await pair.settle(pair[first]);
    expect(await standing(a)).toMatchObject({ stage: 'invoiced', owed: 481.98 });
    expect((await a.thread(booked)).job.calledOffDate).toBeNull();
    expect(await a.log()).not.toEqual([]);
  },
);

test('no more is refunded than is held, even by removing the deposit afterwards', async () => {
  const { a } = pair;
  await expect(refund(1)).rejects.toThrow('There is nothing to refund.');
  await a.act(callOffJob, booked.id);
  await expect(refund(200.01)).rejects.toThrow('Refund $200.00 at most.');
  await refund(150);
  await expect(a.act(removePayment, booked.id, deposit.id)).rejects.toThrow('Remove the refund');
  await a.act(removePayment, booked.id, 'refund');
  expect((await standing(a)).exported).toEqual([200]);
});

test('a refund that both phones record counts once, and a second like it counts too', async () => {
  const { a, b } = pair;
  const refund50 = async (sql) =>
    addRefund(sql, booked.id, await nextRefundId(sql, booked.id, 50), { amount: 50, ...CASH });
  await a.act(callOffJob, booked.id);
  await pair.settle();
  for (const phone of [a, b]) await phone.act(refund50);
  await pair.settle();
  expect([(await standing(b)).exported, await b.log()]).toEqual([[200, -50], []]);
  await b.act(refund50);
  expect((await standing(b)).exported).toEqual([200, -50, -50]);
});

test('an overpayment is refunded, and the invoice stays paid by the check', async () => {
  const { a, b } = pair;
  await a.act(completeJob, booked.id);
  await a.act(createInvoice, booked.id);
  await a.act(addPayment, booked.id, 'check', { ...CASH, amount: 500, method: 'check' });
  await expect(refund(20)).rejects.toThrow('Refund $18.02 at most.');
  await refund(18.02);
  await pair.settle();
  expect(await exported(b, 'invoices')).toMatchObject([
    { Paid: 681.98, Balance: 0, Status: 'Paid', 'Paid by': 'Check' },
  ]);
  await expect(b.act(markPaid, booked.id, CASH)).rejects.toThrow('already paid');
});
