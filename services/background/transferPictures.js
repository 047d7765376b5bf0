import { isOffline } from '../../api/http';
import { getPhoto, putPhoto } from '../../api/photos';
import { forgetPicture, markKept, pictureState, picturesTo } from '../../db/pictures';
import { fileNameOf } from '../../rules/pictures';
import { lastingCauseOf } from '../failures';
import { createSetbacks } from './setbacks';

// Two files travel each way at once, so that a large one holds up no other. More would only divide
// a weak signal among them.
const LANES = { upload: 2, download: 2, remove: 1 };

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
 * The errands that move picture files, each made by `errandOf(task)`. A download fails until the
 * phone that took the picture has uploaded it. `onCause(state, cause)` hears why a queue is held up.
 */
export function startTransfers(errandOf, onCause) {
  const inFlight = new Set();
  const isBusy = (id) => inFlight.has(id);

  function startQueue(state) {
    const setbacks = createSetbacks();

    async function transfer(account, picture, signal) {
      const { id } = picture;
      inFlight.add(id);
      try {
        // Another lane may have moved it since the queue was read.
        if ((await account.db.read(pictureState, id)) === state)
          await STEPS[state](account, picture, signal);
        setbacks.forget(id);
      } catch (error) {
        if (isOffline(error)) {
          setbacks.sendToBack(id);
          throw error;
        }
        setbacks.fail(id, lastingCauseOf(error));
      } finally {
        inFlight.delete(id);
      }
    }

    function startLane() {
      const lane = errandOf(async (account, signal) => {
        for (const picture of setbacks.inOrder(await account.db.read(picturesTo, state))) {
          if (isBusy(picture.id) || !setbacks.isDue(picture.id)) continue;
          await transfer(account, picture, signal);
          onCause(state, setbacks.cause());
        }
        onCause(state, setbacks.cause());
        const waitMs = setbacks.msUntilNext(isBusy);
        if (waitMs < Infinity) lane.nudge(Math.max(1, waitMs));
      });
      return lane;
    }

    return { setbacks, lanes: Array.from({ length: LANES[state] }, startLane) };
  }

  const queues = Object.keys(STEPS).map(startQueue);
  const lanes = queues.flatMap((queue) => queue.lanes);
  return {
    nudge: (afterMs) => lanes.forEach((lane) => lane.nudge(afterMs)),
    dropTimer: () => lanes.forEach((lane) => lane.dropTimer()),
    finished: async () => (await Promise.all(lanes.map((lane) => lane.finished()))).every(Boolean),
    forgive: (id) => queues.forEach(({ setbacks }) => setbacks.forgive(id)),
  };
}
