// What a server has left on disk.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { TINY_PNG } from './records.js';

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile());

export const bytesIn = (folder) =>
  filesIn(folder).reduce((sum, file) => sum + statSync(file).size, 0);

/** Those of `texts` that some file in the folder holds. */
export function tracesIn(folder, texts) {
  const contents = filesIn(folder).map((file) => readFileSync(file));
  return texts.filter((text) => contents.some((bytes) => bytes.includes(text)));
}

/** A picture of about this many bytes, filled with `text`. */
export const pictureOf = (bytes, text = 'x') =>
  Buffer.concat([TINY_PNG, Buffer.alloc(bytes, text)]);
