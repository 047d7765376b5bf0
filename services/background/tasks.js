import { isOffline } from '../../api/http';
import { backoffMs } from '../../rules/backoff';

const BRIEF_WAIT_MS = 2000;

/**
 * Runs `work` when woken, one run at a time, and backs off while it fails. `work` may resolve to the
 * milliseconds after which it wants to run again. Waking with no delay uses no timer, since Android
 * stops timers as soon as the app leaves the front.
 */
export function createTask(work, signal) {
  let running = null;
  let isWantedAgain = false;
  let failures = 0;
  let timer = null;

  function wake(afterMs = 0) {
    clearTimeout(timer);
    if (signal.aborted) return;
    if (afterMs > 0) timer = setTimeout(() => wake(), afterMs);
    else if (running) isWantedAgain = true;
    else running = run();
  }

  async function run() {
    let waitMs;
    do {
      isWantedAgain = false;
      [failures, waitMs] = await work().then(
        (wantedMs) => [0, wantedMs],
        () => [failures + 1, backoffMs(failures + 1)],
      );
    } while (isWantedAgain && !signal.aborted);
    running = null;
    if (Number.isFinite(waitMs)) wake(Math.max(1, waitMs));
    return failures === 0;
  }

  return {
    wake,
    clearTimer: () => clearTimeout(timer),
    /** Resolves, once the task is at rest, to whether the run that was under way succeeded. */
    finished: async () => (await running) ?? true,
  };
}

/** Several tasks that are woken, and waited for, as one. */
export const groupOf = (tasks) => ({
  wake: (afterMs) => tasks.forEach((task) => task.wake(afterMs)),
  clearTimer: () => tasks.forEach((task) => task.clearTimer()),
  finished: async () => (await Promise.all(tasks.map((task) => task.finished()))).every(Boolean),
});

/** Works through a queue. One bad item does not hold up the rest, but no signal stops them all. */
export async function workThrough(items, work) {
  let failure = null;
  for (const item of items) {
    try {
      await work(item);
    } catch (error) {
      if (isOffline(error)) throw error;
      failure = error;
    }
  }
  if (failure) throw failure;
}

/** Waits for `work`, but not for long: a native call can hang, and cannot be aborted. */
export function waitBriefly(work) {
  let timer;
  const timeIsUp = new Promise((resolve) => (timer = setTimeout(resolve, BRIEF_WAIT_MS)));
  return Promise.race([work, timeIsUp]).finally(() => clearTimeout(timer));
}
