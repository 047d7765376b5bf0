// Takes every picture for 12 megapixels, and saves a tiny one.
import { TINY_PNG } from '../records.js';
import { File, Paths } from './expo-file-system.js';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const release = () => {};

export const ImageManipulator = {
  manipulate() {
    let size = { width: 4000, height: 3000 };
    async function saveAsync({ format }) {
      const file = new File(Paths.cache, 'scaled');
      file.write(TINY_PNG);
      globalThis.device.lastScaled = { ...size, format };
      return { uri: file.uri };
    }
    const context = {
      resize(to) {
        size = to;
        return context;
      },
      renderAsync: async () => ({ ...size, release, saveAsync }),
      release,
    };
    return context;
  },
};
