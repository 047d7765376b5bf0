// Not a renderer: its "PDF" is the HTML that it was given, behind a PDF's first bytes.
import { File, Paths } from './expo-file-system.js';

export async function printToFileAsync(options) {
  const file = new File(Paths.cache, `print-${globalThis.device.printed.push(options)}.pdf`);
  file.write(`%PDF-1.4\n${options.html}`);
  return {
    uri: file.uri,
    numberOfPages: 1,
    base64: options.base64 ? await file.base64() : undefined,
  };
}
