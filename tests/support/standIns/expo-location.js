export const Accuracy = { High: 4 };

export const requestForegroundPermissionsAsync = async () => ({
  granted: !globalThis.device.deniesAll,
});

export const getCurrentPositionAsync = async () => ({
  coords: { latitude: 33.211, longitude: -87.566 },
});
