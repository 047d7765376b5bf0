// The forms about a job's money. Each is null until it has been read.
import { addWork } from '../db/addedWork';
import { correctInvoice } from '../db/invoices';
import { addPayment, markPaid } from '../db/payments';
import { BLANK_EXTRA, EXTRA_FORM, extraFrom } from '../rules/form/extraForm';
import { paymentForm, settlementForm, WORDING_FORM } from '../rules/form/paymentForms';
import { useDraftForm } from './useDraftForm';

export const useAddWorkForm = (jobId) =>
  useDraftForm({
    name: `addWork:${jobId}`,
    readers: EXTRA_FORM,
    stored: BLANK_EXTRA,
    save: (sql, values) => addWork(sql, jobId, { ...extraFrom(values), id: sql.newId() }),
  });

export const usePaymentForm = (jobId, today) =>
  useDraftForm({
    name: `payment:${jobId}`,
    readers: paymentForm(today),
    stored: { paidDate: today },
    save: (sql, values) => addPayment(sql, jobId, sql.newId(), values),
  });

export const useMarkPaidForm = (jobId, today) =>
  useDraftForm({
    name: `markPaid:${jobId}`,
    readers: settlementForm(today),
    stored: { paidDate: today },
    save: (sql, values) => markPaid(sql, jobId, values),
  });

export const useCorrectionForm = (jobId, job) =>
  useDraftForm({
    name: `correction:${jobId}`,
    readers: WORDING_FORM,
    stored: job,
    save: (sql, _values, edited) => correctInvoice(sql, jobId, edited),
  });
