import { addingWork, removingWork } from '../rules/job/addedWork';
import { updateInvoice } from './invoices';
import { editJob, needJob } from './jobs';

const changingWork = (rule) => async (sql, jobId, extraOrId) => {
  await editJob(sql, jobId, rule(await needJob(sql, jobId), extraOrId));
  await updateInvoice(sql, jobId);
};

export const addWork = changingWork(addingWork);

export const removeAddedWork = changingWork(removingWork);
