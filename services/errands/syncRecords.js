import { nextRequest, takeAnswer } from '../../db/outbox';

// The server reads a request's cursor as what the phone has seen, so only a request with no changes
// may run ahead of what is stored. A new epoch means that the phone starts over instead.
const mayFetchAhead = (request, answer) =>
  answer.more && request.changes.length === 0 && (request.epoch ?? answer.epoch) === answer.epoch;

/**
 * Calls `post` until nothing is left to send or to fetch. `onProgress` gets the share fetched, and
 * `share()` gives the part of a full batch and page to ask for.
 */
export async function syncRecords(db, post, onProgress, share = () => 1) {
  let nextPage = null;
  let again = true;
  while (again) {
    const request = await db.read(nextRequest, share());
    const answer = await (nextPage ?? post(request));
    const { cursor, epoch, mark, more, latest } = answer;
    nextPage = mayFetchAhead(request, answer) ? post({ ...request, cursor, epoch, mark }) : null;
    // Its failure is met in the next round, unless storing this page fails first.
    nextPage?.catch(() => {});
    again = await db.write(takeAnswer, answer);
    onProgress?.(more ? cursor / (latest ?? Infinity) : null);
  }
}
