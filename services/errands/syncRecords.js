import { nextRequest, takeAnswer } from '../../db/outbox';

/** Calls `post` until nothing is left to send or to fetch. `onProgress` gets the share fetched. */
export async function syncRecords(db, post, onProgress) {
  let again = true;
  while (again) {
    const answer = await post(await db.read(nextRequest));
    again = await db.write(takeAnswer, answer);
    onProgress?.(answer.more ? answer.cursor / (answer.latest ?? Infinity) : null);
  }
}
