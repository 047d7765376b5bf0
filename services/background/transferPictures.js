import { isOffline } from '../../api/http';
import { getPhoto, putPhoto } from '../../api/photos';
import { forgetPicture, markKept, pictureState, picturesTo } from '../../db/pictures';
import { fileNameOf } from '../../rules/pictures';
import { lastingCauseOf, uploadCauseOf } from '../failures';
import { createRetrySchedule } from './retrySchedule';
import { groupOf } from './tasks';

// Two files travel each way at once, so that a large one holds up no other. More would only divide
// a weak signal among them.
const LANES = { upload: 2, download: 2, remove: 1 };

const MOST_BREAKS = 3;
const KEEPS_BREAKING =
  'A photo keeps being cut off. Either the signal is too weak, or a proxy in front of the server limits uploads.';

const nameOf = ({ kind, id }) => fileNameOf(kind, id);

export async function download({ db, files }, picture, signal) {
  await files.write(nameOf(picture), await getPhoto(picture.id, signal));
  await db.write(markKept, picture);
}

async function upload({ db, files }, picture, signal) {
  await putPhoto(picture.id, await files.bytes(nameOf(picture)), signal);
  await db.write(markKept, picture);
}

async function remove({ db, files }, picture) {
  await files.remove(nameOf(picture));
  await db.write(forgetPicture, picture);
}

const STEPS = { upload, download, remove };

/**
 * The tasks that move picture files, each made by `taskOf(work)`. A download fails until the phone
 * that took the picture has uploaded it. `onCause(state, cause)` hears why a queue is held up.
 */
export function startTransfers(taskOf, onCause) {
  const inFlight = new Set();
  const isBusy = (id) => inFlight.has(id);

  function startQueue(state) {
    const retries = createRetrySchedule();

    async function transfer(account, picture, signal) {
      const { id } = picture;
      inFlight.add(id);
      try {
        // Another lane may have moved it since the queue was read.
        if ((await account.db.read(pictureState, id)) === state)
          await STEPS[state](account, picture, signal);
        retries.succeed(id);
      } catch (error) {
        if (isOffline(error)) {
          // A proxy may hang up on a large upload without an answer, which looks like a lost signal.
          const retry = retries.moveToBack(id);
          if (state === 'upload' && error.cutShort) retry.breaks += 1;
          if (retry.breaks >= MOST_BREAKS) retry.cause = KEEPS_BREAKING;
          onCause(state, retries.cause());
          throw error;
        }
        retries.fail(id, (state === 'upload' ? uploadCauseOf : lastingCauseOf)(error));
      } finally {
        inFlight.delete(id);
      }
    }

    async function transferAll(account, signal) {
      for (const picture of retries.inOrder(await account.db.read(picturesTo, state))) {
        if (isBusy(picture.id) || !retries.isDue(picture.id)) continue;
        await transfer(account, picture, signal);
        onCause(state, retries.cause());
      }
      onCause(state, retries.cause());
      return retries.msUntilNext(isBusy);
    }

    return { retries, lanes: Array.from({ length: LANES[state] }, () => taskOf(transferAll)) };
  }

  const queues = Object.keys(STEPS).map(startQueue);
  return {
    ...groupOf(queues.flatMap(({ lanes }) => lanes)),
    resetWait: (id) => queues.forEach(({ retries }) => retries.resetWait(id)),
  };
}
