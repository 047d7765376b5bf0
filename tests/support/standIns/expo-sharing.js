export const shareAsync = async (uri, options) =>
  void globalThis.device.shared.push({ uri, ...options });
