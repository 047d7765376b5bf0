// Work agreed after acceptance. It comes on top of the agreed lines, which stay as they were.
import { MAX_EXTRAS } from '../limits.js';
import { billProblem } from '../pricing/bill.js';
import { refuseUnless } from '../refusal.js';

export const canAddWork = ({ job, invoice }) =>
  job.estimateStatus === 'accepted' && invoice?.status !== 'paid';

function withAddedWork(thread, addedWork) {
  const { job } = thread;
  refuseUnless(canAddWork(thread), 'Work can be changed from acceptance until the job is paid.');
  const problem = billProblem({ ...job, addedWork });
  refuseUnless(!problem, problem);
  return { addedWork, revision: job.revision + 1 };
}

/** The job's fields with this extra added. One that it already has changes nothing. */
export function addingWork(thread, extra) {
  const { extras, addedWork } = thread.job;
  if (addedWork.some(({ id }) => id === extra.id)) return {};
  refuseUnless(
    extras.length + addedWork.length < MAX_EXTRAS,
    `A job holds ${MAX_EXTRAS} extras at most.`,
  );
  return withAddedWork(thread, [...addedWork, extra]);
}

export function removingWork(thread, extraId) {
  const left = thread.job.addedWork.filter(({ id }) => id !== extraId);
  return left.length === thread.job.addedWork.length ? {} : withAddedWork(thread, left);
}
