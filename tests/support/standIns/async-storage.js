export default {
  getItem: async (key) => globalThis.device.storage.get(key) ?? null,
  setItem: async (key, value) => void globalThis.device.storage.set(key, value),
  removeItem: async (key) => void globalThis.device.storage.delete(key),
};
