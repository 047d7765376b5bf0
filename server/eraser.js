// Erases closed accounts, and the text of old deletions, between other calls. What a stop or a kill
// leaves is taken up at the next start.
import { eraseOldDeletion } from './sync/oldDeletions.js';

const BETWEEN_BATCHES_MS = 5;
const DURING_BACKUP_MS = 250;
const AFTER_FAILURE_MS = 5_000;
const WHEN_IDLE_MS = 3_600_000;

export function createEraser(store, now, log) {
  const { erasures } = store;
  let timer = null;

  // Batches wait for a backup to end, or the log would grow by the size of the whole account.
  function step() {
    if (!erasures.emptyLog()) return DURING_BACKUP_MS;
    if (!erasures.eraseBatch(() => eraseOldDeletion(store, now()))) return WHEN_IDLE_MS;
    erasures.emptyLog();
    return BETWEEN_BATCHES_MS;
  }

  function run() {
    clearTimeout(timer);
    let waitMs = AFTER_FAILURE_MS;
    try {
      waitMs = step();
    } catch (error) {
      log.error({ cause: error.stack }, 'Erasing what was deleted failed, and will be retried.');
    }
    timer = setTimeout(run, waitMs);
  }

  /** The first batch is erased before `run` returns. */
  return { run, stop: () => clearTimeout(timer) };
}
