// An account's folder of pictures. Callers hold names, never paths: iOS moves the folder on update.
import { Directory, File, Paths } from 'expo-file-system';

export function openFolder(folderName) {
  const folder = new Directory(Paths.document, folderName);
  folder.create({ idempotent: true });
  const fileAt = (name) => new File(folder, name);
  return {
    adopt: (name, uri) => new File(uri).move(fileAt(name)),
    write: async (name, bytes) => fileAt(name).write(bytes),
    bytes: (name) => fileAt(name).bytes(),
    uri: async (name) => fileAt(name).uri,
    pngDataUri: async (name) => `data:image/png;base64,${await fileAt(name).base64()}`,
    async remove(name) {
      if (fileAt(name).exists) fileAt(name).delete();
    },
    erase: async () => folder.delete(),
  };
}
