import { nextRequest, pageLimit, takeAnswer } from '../../db/outbox';

// This bounds the memory that a fast signal can fill, and the time for which a screen waits on a write.
const MOST_PAGES_WAITING = 20;

// The server reads a request's cursor as what the phone has seen, so only a request with no changes
// may run ahead of what is stored. A new epoch means that the phone starts over instead.
const mayFetchAhead = (request, answer) =>
  answer.more && request.changes.length === 0 && (request.epoch ?? answer.epoch) === answer.epoch;

/** Stores answers in order. Those that arrive during one transaction share the next, since a commit costs more than a page. */
function createStorer(db, onProgress) {
  const waiting = [];
  let stored = Promise.resolve();

  async function storeWaiting(again) {
    const answers = waiting.splice(0);
    if (answers.length === 0) return again;
    // Answers wait together only if they were fetched ahead, and those have no results.
    const changes = answers.flatMap((answer) => answer.changes);
    const result = await db.write(takeAnswer, { ...answers.at(-1), changes });
    const { more, cursor, latest } = answers.at(-1);
    onProgress?.(more ? cursor / (latest ?? Infinity) : null);
    return result;
  }

  return {
    async add(answer) {
      waiting.push(answer);
      // After a failure nothing more is stored, or the cursor would pass the page that was lost.
      stored = stored.then(storeWaiting);
      stored.catch(() => {});
      if (waiting.length >= MOST_PAGES_WAITING) await stored;
    },
    /** Resolves, once all is stored, to whether there is more to send or to fetch. */
    finished: () => stored,
  };
}

/** Makes one call, then fetches the pages that follow it for as long as there is nothing to send. */
async function exchange(db, post, storer, share) {
  let hasEdit = false;
  const unsubscribe = db.subscribe(['edit'], () => (hasEdit = true));
  try {
    let request = await db.read(nextRequest, share());
    while (request) {
      const answer = await post(request);
      await storer.add(answer);
      const { cursor, epoch, mark } = answer;
      const next = { ...request, cursor, epoch, mark, limit: pageLimit(share()) };
      request = !hasEdit && mayFetchAhead(request, answer) && next;
    }
  } finally {
    unsubscribe();
    await storer.finished();
  }
  return storer.finished();
}

/**
 * Calls `post` until nothing is left to send or to fetch. `onProgress` gets the share fetched, and
 * `share()` gives the part of a full batch and page to ask for.
 */
export async function syncRecords(db, post, onProgress, share = () => 1) {
  const storer = createStorer(db, onProgress);
  while (await exchange(db, post, storer, share));
}
