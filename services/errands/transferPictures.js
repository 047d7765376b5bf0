import { getPhoto, putPhoto } from '../../api/photos';
import { forgetPicture, markKept, picturesTo } from '../../db/pictures';
import { fileNameOf } from '../../rules/pictures';
import { workThrough } from './retrying';

const nameOf = ({ kind, id }) => fileNameOf(kind, id);

export async function download({ db, files }, picture, signal) {
  await files.write(nameOf(picture), await getPhoto(picture.id, signal));
  await db.write(markKept, picture);
}

/** A download fails until the phone that took the picture has uploaded it, and is tried again. */
export async function transferPictures(account, signal) {
  const { db, files } = account;
  const steps = {
    async remove(picture) {
      await files.remove(nameOf(picture));
      await db.write(forgetPicture, picture);
    },
    async upload(picture) {
      await putPhoto(picture.id, await files.bytes(nameOf(picture)), signal);
      await db.write(markKept, picture);
    },
    download: (picture) => download(account, picture, signal),
  };
  const queue = await Promise.all(Object.keys(steps).map((state) => db.read(picturesTo, state)));
  await workThrough(queue.flat(), (picture) => steps[picture.state](picture));
}
