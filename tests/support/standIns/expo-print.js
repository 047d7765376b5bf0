// Not a renderer: its "PDF" is the HTML that it was given, behind a PDF's first bytes.
import { scratchFolder } from '../folders.js';
import { leaveInCache } from './device.js';

const never = () => new Promise(() => {});

export async function printToFileAsync(options) {
  const { device } = globalThis;
  device.printed.push(options);
  // As on Android, a print that overlaps another gets no answer.
  if (device.printHangs || device.isPrinting) return never();
  device.isPrinting = true;
  const pdf = Buffer.from(await `%PDF-1.4\n${options.html}`);
  device.isPrinting = false;
  // There it prints into Expo Go's own cache, outside the folders that the app may touch.
  const cache = device.inExpoGoOnAndroid ? scratchFolder() : device.cache;
  return {
    uri: leaveInCache('Print', 'pdf', pdf, cache),
    numberOfPages: 1,
    base64: options.base64 ? pdf.toString('base64') : undefined,
  };
}
