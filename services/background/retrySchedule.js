import { backoffMs } from '../../rules/backoff';

/**
 * When each item of a queue that has failed may be tried again. Items that have the same wait take
 * turns: one is tried, and if it fails they all wait longer. So 500 missing photos cost one call.
 */
export function createRetrySchedule() {
  // By id, with the longest untried first.
  const retries = new Map();
  const msUntil = (id) => (retries.get(id)?.dueAt ?? 0) - performance.now();

  function moveToBack(id) {
    const retry = retries.get(id) ?? { failures: 0, breaks: 0, dueAt: 0 };
    retries.delete(id);
    retries.set(id, retry);
    return retry;
  }

  return {
    moveToBack,
    succeed: (id) => retries.delete(id),
    isDue: (id) => msUntil(id) <= 0,
    cause: () => [...retries.values()].find(({ cause }) => cause)?.cause ?? null,

    /** The queue in the order to try it. Whatever has left the queue is forgotten. */
    inOrder(items) {
      const queued = new Map(items.map((item) => [item.id, item]));
      for (const id of retries.keys()) if (!queued.has(id)) retries.delete(id);
      const untried = items.filter(({ id }) => !retries.has(id));
      return [...untried, ...[...retries.keys()].map((id) => queued.get(id))];
    },

    fail(id, cause) {
      const failed = Object.assign(moveToBack(id), { cause });
      const waitsAsLong = ({ failures }) => backoffMs(failures) === backoffMs(failed.failures);
      const alike = failed.failures > 0 ? [...retries.values()].filter(waitsAsLong) : [failed];
      for (const retry of alike) {
        retry.failures += 1;
        retry.dueAt = performance.now() + backoffMs(retry.failures);
      }
    },

    /** Ends the wait of this item, or given none, of every item. */
    resetWait(only) {
      for (const [id, retry] of retries)
        if (!only || id === only) Object.assign(retry, { failures: 0, dueAt: 0 });
    },

    /** Infinity if none is waiting. */
    msUntilNext: (isBusy) =>
      Math.min(...[...retries.keys()].filter((id) => !isBusy(id)).map(msUntil)),
  };
}
