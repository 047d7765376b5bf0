const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60_000;
const MOST_FAILURES = Math.ceil(Math.log2(LONGEST_WAIT_MS / FIRST_WAIT_MS)) + 1;

/**
 * When each item of a queue that has failed may be tried again. Items that have failed equally often
 * take turns: one is tried for them all, and if it fails they all wait twice as long.
 */
export function createSetbacks() {
  const setbacks = new Map();
  let tries = 0;

  function putOff(setback) {
    setback.failures = Math.min(MOST_FAILURES, setback.failures + 1);
    setback.dueAt =
      performance.now() + Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (setback.failures - 1));
  }

  function sendToBack(id) {
    tries += 1;
    setbacks.set(id, { failures: 0, dueAt: 0, ...setbacks.get(id), lastTry: tries });
    return setbacks.get(id);
  }

  const lastTryOf = ({ id }) => setbacks.get(id)?.lastTry ?? 0;
  const waitOf = (setback) => (setback?.dueAt ?? 0) - performance.now();

  return {
    sendToBack,
    forget: (id) => setbacks.delete(id),
    isDue: (id) => waitOf(setbacks.get(id)) <= 0,
    cause: () => [...setbacks.values()].find(({ cause }) => cause)?.cause ?? null,

    /** The queue with the longest untried first. Whatever has left it is forgotten. */
    inOrder(items) {
      const queued = new Set(items.map(({ id }) => id));
      for (const id of setbacks.keys()) if (!queued.has(id)) setbacks.delete(id);
      return [...items].sort((a, b) => lastTryOf(a) - lastTryOf(b));
    },

    fail(id, cause) {
      const failed = Object.assign(sendToBack(id), { cause });
      const alike = [...setbacks.values()].filter(({ failures }) => failures === failed.failures);
      (failed.failures > 0 ? alike : [failed]).forEach(putOff);
    },

    /** Has this item, or given none every item, tried at once as if it had never failed. */
    forgive(only) {
      for (const [id, setback] of setbacks)
        if (!only || id === only) Object.assign(setback, { failures: 0, dueAt: 0 });
    },

    /** Infinity if none is waiting. */
    msUntilNext: (isBusy) =>
      [...setbacks].reduce(
        (least, [id, setback]) => (isBusy(id) ? least : Math.min(least, waitOf(setback))),
        Infinity,
      ),
  };
}
