// The forms about a job's money. Each is null until it, and the job that it needs, have been read.
import { addWork, billWhatWasUsed } from '../db/billChanges';
import { correctInvoice, setReference } from '../db/invoices';
import { addPayment, addRefund, markPaid, nextRefundId } from '../db/payments';
import { BLANK_EXTRA, EXTRA_FORM, extraFrom } from '../rules/form/extraForm';
import {
  amountDoubt,
  paidDateDoubt,
  paymentForm,
  REFERENCE_FORM,
  settlementForm,
  usedForm,
  WORDING_FORM,
} from '../rules/form/paymentForms';
import { refundable, refundProblem } from '../rules/job/payments';
import { useDraftForm } from './useDraftForm';

export const useAddWorkForm = (jobId) =>
  useDraftForm({
    name: `addWork:${jobId}`,
    readers: EXTRA_FORM,
    stored: BLANK_EXTRA,
    save: (sql, values) => addWork(sql, jobId, { ...extraFrom(values), id: sql.newId() }),
  });

export function useUsedForm(jobId, job) {
  const { readers, stored, correctionsIn } = job ? usedForm(job) : {};
  return useDraftForm({
    name: `used:${jobId}`,
    readers,
    stored,
    save: (sql, _values, edited) => billWhatWasUsed(sql, jobId, correctionsIn(edited)),
  });
}

export const usePaymentForm = (jobId, thread, today) =>
  useDraftForm({
    name: `payment:${jobId}`,
    readers: paymentForm(today),
    stored: thread?.job && { paidDate: today },
    doubt: (values) => [amountDoubt(values, thread), paidDateDoubt(values, today)],
    save: (sql, values) => addPayment(sql, jobId, sql.newId(), values),
  });

export const useRefundForm = (jobId, thread, today) =>
  useDraftForm({
    name: `refund:${jobId}`,
    readers: paymentForm(today),
    stored: thread?.job && { amount: refundable(thread).toFixed(2), paidDate: today },
    check({ amount }) {
      const problem = refundProblem(thread, amount);
      return problem && { amount: problem };
    },
    doubt: (values) => paidDateDoubt(values, today),
    save: async (sql, values) =>
      addRefund(sql, jobId, await nextRefundId(sql, jobId, values.amount), values),
  });

export const useMarkPaidForm = (jobId, today) =>
  useDraftForm({
    name: `markPaid:${jobId}`,
    readers: settlementForm(today),
    stored: { paidDate: today },
    doubt: (values) => paidDateDoubt(values, today),
    save: (sql, values) => markPaid(sql, jobId, values),
  });

export const useReferenceForm = (jobId, job) =>
  useDraftForm({
    name: `reference:${jobId}`,
    readers: REFERENCE_FORM,
    stored: job,
    save: (sql, { reference }) => setReference(sql, jobId, reference),
  });

export const useCorrectionForm = (jobId, job) =>
  useDraftForm({
    name: `correction:${jobId}`,
    readers: WORDING_FORM,
    stored: job,
    save: (sql, _values, edited) => correctInvoice(sql, jobId, edited),
  });
