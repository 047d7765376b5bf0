let configuration = null;

export default {
  configure: (given) => (configuration = given),
  addEventListener(listener) {
    globalThis.device.network = { configuration, changed: listener };
    return () => {};
  },
};
