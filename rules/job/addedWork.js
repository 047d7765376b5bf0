// Work agreed after acceptance. It comes on top of the agreed lines, which stay as they were.
import { MAX_EXTRAS } from '../limits.js';
import { billProblem } from '../pricing/bill.js';
import { refuseUnless } from '../refusal.js';
import { can, isAccepted, refuseUnlessCan } from './steps.js';

/** These changes to what comes on top, which raise the revision. */
function revisedBill(job, changes) {
  const problem = billProblem({ ...job, ...changes });
  refuseUnless(!problem, problem);
  return { ...changes, revision: job.revision + 1 };
}

/** The job's fields with this extra added. One that it already has changes nothing. */
export function addingWork(thread, extra) {
  const { job } = thread;
  if (job.addedWork.some(({ id }) => id === extra.id)) return {};
  refuseUnlessCan('changeBill', thread);
  refuseUnless(
    job.extras.length + job.addedWork.length < MAX_EXTRAS,
    `A job holds ${MAX_EXTRAS} extras at most.`,
  );
  return revisedBill(job, { addedWork: [...job.addedWork, extra] });
}

/** A discount can come off even a paid invoice, since it may be all that made it paid. */
export const canRemoveWork = (thread, { unitPrice }) =>
  can('changeBill', thread) || (isAccepted(thread.job) && unitPrice < 0);

export function removingWork(thread, extraId) {
  const { job } = thread;
  const extra = job.addedWork.find(({ id }) => id === extraId);
  if (!extra) return {};
  if (!canRemoveWork(thread, extra)) refuseUnlessCan('changeBill', thread);
  return revisedBill(job, { addedWork: job.addedWork.filter((other) => other !== extra) });
}
