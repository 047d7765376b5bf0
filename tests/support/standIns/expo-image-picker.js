import { leaveInCache } from './device.js';

export const launchImageLibraryAsync = async () => ({
  canceled: false,
  assets: [{ uri: leaveInCache('ImagePicker', 'heic', 'full size') }],
});
