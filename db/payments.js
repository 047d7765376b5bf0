import { accountOf, paidDateProblem } from '../rules/job/payments';
import { refuseUnless } from '../rules/refusal';
import { dayOf } from '../rules/text/days';
import { markMoney, markUnpaid, updateInvoice } from './invoices';
import { needJob } from './jobs';
import { editRecord } from './records';

export async function addPayment(sql, jobId, id, { amount, method, paidDate }) {
  const { job, invoice } = await needJob(sql, jobId);
  const problem = paidDateProblem(paidDate, dayOf(sql.now()));
  refuseUnless(!problem, problem);
  refuseUnless(job.estimateStatus === 'accepted', 'Mark the estimate accepted first.');
  refuseUnless(invoice?.status !== 'paid', 'This invoice is already paid.');
  await editRecord(sql, 'payment', id, { jobId, amount, method, paidDate });
  await markMoney(sql, jobId);
  await updateInvoice(sql, jobId);
}

export async function removePayment(sql, jobId, id) {
  const thread = await needJob(sql, jobId);
  if (!thread.payments.some((payment) => payment.id === id)) return;
  // What Mark paid settled is only ever "the rest", so it is written down before the rest grows.
  const rest = accountOf(thread).received.find((payment) => payment.id === null);
  if (rest) {
    const { amount, method, paidDate } = rest;
    await editRecord(sql, 'payment', sql.newId(), {
      jobId,
      amount,
      method: method ?? 'other',
      paidDate: paidDate ?? dayOf(sql.now()),
    });
  }
  await editRecord(sql, 'payment', id, { deleted: true });
  if (thread.invoice) await markUnpaid(sql, jobId);
}
