// Work agreed after acceptance. It comes on top of the agreed lines, which stay as they were.
import { dequal } from 'dequal';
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
  if (extras.length === thread.job.extras.length) return {};
  return { ...withExtras(thread, extras), removedWork: [...thread.job.removedWork, extraId] };
}

const agreedPart = (job) => ({
  ...estimateOf(job),
  extras: job.extras.filter(({ added }) => !added),
});

/** The price of an accepted job with the work that each of two phones added to it, or null if they differ in more. */
export function withBothAdditions(a, b) {
  const areAccepted = [a, b].every(({ estimateStatus }) => estimateStatus === 'accepted');
  if (!areAccepted || !dequal(agreedPart(a), agreedPart(b))) return null;
  const removedWork = [...new Set([...a.removedWork, ...b.removedWork])];
  const extras = [
    ...new Map([...a.extras, ...b.extras].map((extra) => [extra.id, extra])).values(),
  ].filter(({ id }) => !removedWork.includes(id));
  try {
    const revision = Math.max(a.revision, b.revision) + 1;
    return { ...storedPrice({ ...estimateOf(a), extras }), removedWork, revision };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}
