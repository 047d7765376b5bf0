// Takes every picture for 12 megapixels, and saves a tiny one.
import { TINY_PNG } from '../records.js';
import { leaveInCache } from './device.js';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

const release = () => {};

export const ImageManipulator = {
  manipulate() {
    let size = { width: 4000, height: 3000 };
    async function saveAsync({ format }) {
      globalThis.device.lastScaled = { ...size, format };
      return { uri: leaveInCache('ImageManipulator', format, TINY_PNG) };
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
