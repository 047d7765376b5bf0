// The copies of photos and documents that the camera, the picker, printing and sharing leave behind.
import { Directory, File, Paths } from 'expo-file-system';

export const SHARED_FOLDER = 'Shared';

// The rest of the cache, such as the icon font, is in use. Release 1.0 left its PDFs loose.
const LEFTOVERS = new RegExp(
  `^(Camera|ImagePicker|ImageManipulator|Print|${SHARED_FOLDER})$|\\.pdf$`,
);

function tidy(action) {
  try {
    action();
  } catch {
    // Expo Go on Android prints into a cache that the app may not touch. The system empties it.
  }
}

/** Deletes one file that has served its purpose. A refusal never fails the work that made it. */
export const discardFile = (uri) => tidy(() => new File(uri).delete());

/** Never rejects, so that it cannot keep the owner from opening the app or signing out. */
export async function clearCache() {
  tidy(() => {
    for (const entry of new Directory(Paths.cache).list()) {
      if (LEFTOVERS.test(entry.name)) tidy(() => entry.delete());
    }
  });
}
