import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function sharePdf(fileName, base64) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: fileName,
  });
}
