import { isOffline } from '../../api/http';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;
const BRIEF_WAIT_MS = 2000;

/**
 * Runs `task` when nudged, one at a time, and again with longer waits while it fails. A nudge with
 * no delay uses no timer, since Android stops timers as soon as the app leaves the front.
 */
export function retryWithBackoff(task, signal) {
  let running = null;
  let isWantedAgain = false;
  let failures = 0;
  let timer = null;

  function nudge(afterMs = 0) {
    clearTimeout(timer);
    if (signal.aborted) return;
    if (afterMs > 0) timer = setTimeout(() => nudge(), afterMs);
    else if (running) isWantedAgain = true;
    else running = run();
  }

  async function run() {
    do {
      isWantedAgain = false;
      failures = await task().then(
        () => 0,
        () => failures + 1,
      );
    } while (isWantedAgain && !signal.aborted);
    running = null;
    if (failures > 0) nudge(Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)));
    return failures === 0;
  }

  return {
    nudge,
    dropTimer: () => clearTimeout(timer),
    /** Resolves, once the task is at rest, to whether the run that was under way succeeded. */
    finished: async () => (await running) ?? true,
  };
}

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
