// In a browser the folder is a named cache, which outlasts a reload and needs no network.
export function openFolder(folderName) {
  const folder = caches.open(folderName);
  const objectUrls = new Map();
  const write = async (name, body) => (await folder).put(name, new Response(body));
  const read = async (name) => (await folder).match(name);
  return {
    adopt: async (name, uri) => write(name, await (await fetch(uri)).blob()),
    write,
    bytes: async (name) => new Uint8Array(await (await read(name)).arrayBuffer()),
    async uri(name) {
      if (!objectUrls.has(name))
        objectUrls.set(name, URL.createObjectURL(await (await read(name)).blob()));
      return objectUrls.get(name);
    },
    async pngDataUri(name) {
      const png = new Blob([await (await read(name)).blob()], { type: 'image/png' });
      const reader = new FileReader();
      return new Promise((resolve, reject) => {
        reader.onload = () => resolve(reader.result);
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(png);
      });
    },
    remove: async (name) => (await folder).delete(name),
    erase: () => caches.delete(folderName),
  };
}
