export const launchImageLibraryAsync = async () => ({
  canceled: false,
  assets: [{ uri: 'library.heic' }],
});
