export default {
  getItem: async (key) => globalThis.device.storage.get(key) ?? null,
  async setItem(key, value) {
    if (typeof value !== 'string') throw new Error('[AsyncStorage] The value must be a string.');
    if (globalThis.device.isDiskFull) throw new Error('database or disk is full (code 13)');
    globalThis.device.storage.set(key, value);
  },
  removeItem: async (key) => void globalThis.device.storage.delete(key),
};
