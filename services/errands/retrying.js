import { isOffline } from '../../api/http';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** Runs `task` when nudged, one at a time, and again with longer waits while it fails. */
export function retryWithBackoff(task, signal) {
  let running = null;
  let nudgedMeanwhile = false;
  let failures = 0;
  let timer = null;

  function nudge(afterMs = 0) {
    clearTimeout(timer);
    if (running) nudgedMeanwhile = true;
    else if (!signal.aborted) timer = setTimeout(() => (running = run()), afterMs);
  }

  async function run() {
    nudgedMeanwhile = false;
    failures = await task().then(
      () => 0,
      () => failures + 1,
    );
    running = null;
    if (nudgedMeanwhile) nudge(FIRST_WAIT_MS / 4);
    else if (failures > 0) nudge(Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - 1)));
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return { nudge, finished: () => running };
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
