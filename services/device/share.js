import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { SHARED_FOLDER } from './cache';

// The file stays until clearCache(), since on Android the other app reads it after the sheet closes.
async function shareFile(fileName, content, encoding, mimeType) {
  const file = new File(Paths.cache, SHARED_FOLDER, fileName);
  file.create({ overwrite: true, intermediates: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export const sharePdf = (fileName, base64) =>
  shareFile(fileName, base64, 'base64', 'application/pdf');

export const shareText = (fileName, text, mimeType) => shareFile(fileName, text, 'utf8', mimeType);
