import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fileNameOf, fittedSize } from '../../rules/pictures';
import { Refusal } from '../../rules/refusal';
import { discardFile } from './cache';

const FORMATS = {
  logo: { format: SaveFormat.PNG },
  photo: { format: SaveFormat.JPEG, compress: 0.7 },
};

/** The system picker needs no permission. Null if the owner backs out. */
export async function pickPicture() {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0].uri ?? null;
}

// The size is read after decoding, since a camera's own figures can be from before it is turned upright.
async function scaledDown(kind, uri) {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const scaled = await context.resize(fittedSize(kind, whole)).renderAsync();
  const saved = await scaled.saveAsync(FORMATS[kind]);
  // A decoded photo is tens of megabytes that the garbage collector does not see.
  for (const native of [whole, scaled, context]) native.release();
  return saved.uri;
}

/**
 * Scales a picture down and keeps it in the account's folder. Returns its new id. `uri` is the
 * camera's or the picker's full-size copy in the cache, which is deleted.
 */
export async function keepPicture(files, kind, uri) {
  const scaled = await scaledDown(kind, uri)
    .catch(() => {
      throw new Refusal('That picture could not be read. Try a JPEG or a PNG.');
    })
    .finally(() => discardFile(uri));
  const id = randomUUID();
  await files.adopt(fileNameOf(kind, id), scaled);
  return id;
}
