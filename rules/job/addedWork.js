// Work agreed after acceptance. It comes on top of the agreed lines, which stay as they were.
import { MAX_EXTRAS } from '../limits.js';
import { Unpriceable } from '../pricing/priceJob.js';
import { estimateOf, storedPrice } from '../pricing/storedPrice.js';
import { Refusal, refuseUnless } from '../refusal.js';

export const canAddWork = ({ job, invoice }) =>
  job.estimateStatus === 'accepted' && invoice?.status !== 'paid';

function withExtras(thread, extras) {
  const { job } = thread;
  refuseUnless(canAddWork(thread), 'Work can be changed from acceptance until the job is paid.');
  refuseUnless(extras.length <= MAX_EXTRAS, `A job holds ${MAX_EXTRAS} extras at most.`);
  try {
    return { ...storedPrice({ ...estimateOf(job), extras }), revision: job.revision + 1 };
  } catch (error) {
    throw error instanceof Unpriceable ? new Refusal(error.message) : error;
  }
}

/** The job's fields with this extra added. One that it already has changes nothing. */
export const addingWork = (thread, extra) =>
  thread.job.extras.some(({ id }) => id === extra.id)
    ? {}
    : withExtras(thread, [...thread.job.extras, { ...extra, added: true }]);

export function removingWork(thread, extraId) {
  const extras = thread.job.extras.filter(({ id, added }) => id !== extraId || !added);
  return extras.length === thread.job.extras.length ? {} : withExtras(thread, extras);
}
