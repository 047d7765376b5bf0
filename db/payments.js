import { accountOf, paidDateProblem } from '../rules/job/payments';
import { UNPAID } from '../rules/records/kinds/invoice';
import { refuseUnless } from '../rules/refusal';
import { dayOf } from '../rules/text/days';
import { markMoney, setPaid, updateInvoice } from './invoices';
import { needJob } from './jobs';
import { editRecord } from './records';

async function needUnpaid(sql, jobId, paidDate) {
  const thread = await needJob(sql, jobId);
  const problem = paidDateProblem(paidDate, dayOf(sql.now()));
  refuseUnless(!problem, problem);
  refuseUnless(thread.job.estimateStatus === 'accepted', 'Mark the estimate accepted first.');
  refuseUnless(thread.invoice?.status !== 'paid', 'This invoice is already paid.');
  return thread;
}

const writePayment = (sql, jobId, id, { amount, method, paidDate }) =>
  editRecord(sql, 'payment', id, { jobId, amount, method, paidDate, recordedAt: sql.timestamp() });

export async function addPayment(sql, jobId, id, payment) {
  await needUnpaid(sql, jobId, payment.paidDate);
  await writePayment(sql, jobId, id, payment);
  await markMoney(sql, jobId);
  await updateInvoice(sql, jobId);
}

/** After part payments the rest is a payment too, so that it stays the same sum if one of those is removed. */
export async function markPaid(sql, jobId, { method, paidDate }) {
  const thread = await needUnpaid(sql, jobId, paidDate);
  if (thread.payments.length === 0)
    return setPaid(sql, jobId, { status: 'paid', method, paidDate });
  // Two phones that settle the same balance make the same record, and so do not count it twice.
  const { count } = await sql.first(
    "SELECT count(*) AS count FROM record WHERE jobId = ? AND entity = 'payment'",
    jobId,
  );
  const rest = { amount: accountOf(thread).balance, method, paidDate };
  return addPayment(sql, jobId, `rest-${count}-${jobId.slice(-60)}`, rest);
}

export async function removePayment(sql, jobId, id) {
  const thread = await needJob(sql, jobId);
  if (!thread.payments.some((payment) => payment.id === id)) return;
  // What a mark settled is only ever "the rest", so it is written down before the rest grows.
  const rest = accountOf(thread).received.find((payment) => payment.id === null);
  if (rest) {
    const known = { method: rest.method ?? 'other', paidDate: rest.paidDate ?? dayOf(sql.now()) };
    await writePayment(sql, jobId, sql.newId(), { ...rest, ...known });
  }
  await editRecord(sql, 'payment', id, { deleted: true });
  if (thread.invoice) await setPaid(sql, jobId, UNPAID);
}

/** Undoes whatever made it paid: the mark, or else the last of the payments that cover it. */
export async function markUnpaid(sql, jobId) {
  const { invoice, payments } = await needJob(sql, jobId);
  if (invoice?.coveredByPayments && payments.length > 0)
    await removePayment(sql, jobId, payments.at(-1).id);
  else await setPaid(sql, jobId, UNPAID);
}
