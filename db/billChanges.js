import {
  addingWork,
  billingWhatWasUsed,
  lettingRestGo,
  removingWork,
  takingOptions,
} from '../rules/job/billChanges';
import { dayOf } from '../rules/text/days';
import { updateInvoice } from './invoices';
import { editJob, needJob } from './jobs';

const changingBill = (rule) => async (sql, jobId, details) => {
  const thread = { ...(await needJob(sql, jobId)), today: dayOf(sql.now()) };
  await editJob(sql, jobId, rule(thread, details));
  await updateInvoice(sql, jobId);
};

export const addWork = changingBill(addingWork);

export const removeAddedWork = changingBill(removingWork);

export const letRestGo = changingBill(lettingRestGo);

export const takeOptions = changingBill(takingOptions);

export const billWhatWasUsed = changingBill(billingWhatWasUsed);
