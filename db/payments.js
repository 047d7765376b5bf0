import {
  balanceOf,
  isRefunded,
  isSettling,
  nextRecordedAt,
  paidDateProblem,
  refundProblem,
  whatMadeItPaid,
} from '../rules/job/payments';
import { refuseUnless } from '../rules/refusal';
import { dayOf } from '../rules/text/days';
import { removeAddedWork } from './billChanges';
import { recordMoneyStep, updateInvoice } from './invoices';
import { editJob, needJob } from './jobs';
import { editRecord } from './records';

async function recordPayment(sql, { job, payments }, id, payment) {
  const problem = paidDateProblem(payment.paidDate, dayOf(sql.now()));
  refuseUnless(!problem, problem);
  const recordedAt = nextRecordedAt(payments, sql.now());
  await editRecord(sql, 'payment', id, { ...payment, jobId: job.id, recordedAt });
  await recordMoneyStep(sql, job.id);
}

export async function addPayment(sql, jobId, id, { amount, method, paidDate }) {
  const thread = await needJob(sql, jobId, 'addPayment');
  // The server lowers settling payments on an overpaid job. Here the owner overpays with them in
  // sight, so they become ordinary payments, which it leaves alone.
  if (amount > balanceOf(thread)) {
    for (const payment of thread.payments.filter(isSettling))
      await editRecord(sql, 'payment', payment.id, { settledBill: null });
  }
  await recordPayment(sql, thread, id, { amount, method, paidDate });
}

/** Records a settling payment of whatever is left. */
export async function markPaid(sql, jobId, { method, paidDate }) {
  const thread = await needJob(sql, jobId, 'markPaid');
  const [amount, settledBill] = [balanceOf(thread), thread.invoice.total];
  // Another phone's payment can arrive a moment before the invoice that it paid.
  if (amount <= 0) return updateInvoice(sql, jobId);
  return recordPayment(sql, thread, sql.newId(), { amount, settledBill, method, paidDate });
}

/** Two phones that each record the same refund give it the same id, so that it counts once. */
export async function nextRefundId(sql, jobId, amount) {
  const start = `refund-${jobId.slice(-48)}-${Math.round(amount * 100)}-`;
  const { count } = await sql.first(
    'SELECT count(*) AS count FROM record WHERE jobId = ? AND instr(id, ?) = 1',
    jobId,
    start,
  );
  return start + count;
}

/** `amount` is what was given back, above zero. */
export async function addRefund(sql, jobId, id, { amount, method, paidDate }) {
  const thread = await needJob(sql, jobId, 'refund');
  const problem = refundProblem(thread, amount);
  refuseUnless(!problem, problem);
  await recordPayment(sql, thread, id, { amount: -amount, method, paidDate });
}

export async function removePayment(sql, jobId, id) {
  const { job, payments } = await needJob(sql, jobId);
  const payment = payments.find((other) => other.id === id);
  if (!payment) return;
  refuseUnless(
    !isRefunded(payments, payment),
    'This payment was refunded. Remove the refund first.',
  );
  // A job that another phone deleted shows only while it is paid, and must not vanish at this tap.
  if (job.deleted) await editJob(sql, jobId, { deleted: false });
  await editRecord(sql, 'payment', id, { deleted: true });
  await updateInvoice(sql, jobId);
}

export async function markUnpaid(sql, jobId) {
  const thread = await needJob(sql, jobId, 'markUnpaid');
  const { payment, discount } = whatMadeItPaid(thread);
  await (payment
    ? removePayment(sql, jobId, payment.id)
    : removeAddedWork(sql, jobId, discount.id));
}
