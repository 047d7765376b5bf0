export default {
  get expoConfig() {
    return { extra: { backendUrl: globalThis.device?.backendUrl } };
  },
};
