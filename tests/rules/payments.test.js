import * as fc from 'fast-check';
import { amountPaid } from '../../rules/job/payments.js';
import { reconcileThread } from '../../rules/records/thread.js';

const dollars = fc.integer({ min: 1, max: 90_000 }).map((cents) => cents / 100);

const threads = fc
  .record({
    total: dollars,
    paid: fc.array(fc.record({ amount: dollars, bill: fc.option(dollars) }), { maxLength: 6 }),
  })
  .map(({ total, paid }) => ({
    job: {
      total,
      revision: 1,
      estimateStatus: 'accepted',
      jobStatus: 'completed',
      calledOffDate: null,
    },
    invoice: { total, status: 'unpaid', method: null, paidDate: null, issuedAs: null },
    payments: paid.map(({ amount, bill }, index) => ({
      id: `p${index}`,
      amount,
      settledBill: bill && Math.max(bill, amount),
      method: 'check',
      paidDate: '2027-03-01',
      recordedAt: null,
    })),
  }));

function reconciled(thread) {
  const changes = reconcileThread(thread);
  return {
    job: thread.job,
    invoice: { ...thread.invoice, ...changes.invoice },
    payments: thread.payments
      .map((payment) => ({ ...payment, ...changes.payments[payment.id] }))
      .filter(({ deleted }) => !deleted),
  };
}

const check = (holds) => fc.assert(fc.property(threads, holds), { seed: 5, numRuns: 500 });

test('settling never overpays, unpays an invoice, or touches a typed payment', () =>
  check((thread) => {
    const { invoice, payments } = reconciled(thread);
    const typed = thread.payments.filter(({ settledBill }) => settledBill === null);
    const bills = payments.map(({ settledBill }) => settledBill ?? 0);
    const most = Math.max(invoice.total, amountPaid(typed), ...bills);
    expect(amountPaid(payments)).toBeLessThanOrEqual(most);
    expect(payments).toEqual(expect.arrayContaining(typed));
    expect(invoice.status === 'paid').toBe(amountPaid(thread.payments) >= invoice.total);
  }));

test('reconciling twice changes nothing more, and the order of the payments does not matter', () =>
  check((thread) => {
    expect(reconcileThread(reconciled(thread))).toEqual({
      job: {},
      invoice: {},
      payments: {},
      timeEntries: {},
    });
    expect(reconcileThread({ ...thread, payments: thread.payments.toReversed() })).toEqual(
      reconcileThread(thread),
    );
  }));
