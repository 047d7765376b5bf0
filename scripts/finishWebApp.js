// Adds the service worker to an exported web app, and a compressed copy of each file for the server.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { HASHED_FILE } from '../server/webApp.js';

const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };
const COMPRESSIBLE = /\.(html|css|js|wasm|ttf|ico)$/;

const [folder] = process.argv.slice(2);

// It holds the app's own files and has no other route, so no answer of the API is ever cached.
const { warnings } = await generateSW({
  swDest: path.join(folder, 'sw.js'),
  globDirectory: folder,
  globPatterns: ['**/*'],
  // The default leaves out node_modules, under which Expo puts SQLite and the icon font.
  globIgnores: ['metadata.json'],
  dontCacheBustURLsMatching: HASHED_FILE,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // A link may come with a query added, and is still the app.
  ignoreURLParametersMatching: [/./],
  // A new version waits for the next start, since an open page still needs the files of its own.
  skipWaiting: false,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
// A file that is left out would be missed only where there is no signal.
if (warnings.length > 0) throw new Error(warnings.join('\n'));

const files = (await readdir(folder, { recursive: true }))
  .filter((name) => COMPRESSIBLE.test(name))
  .map((name) => path.join(folder, name));
await Promise.all(
  files.flatMap((file) =>
    Object.entries(COMPRESSORS).map(async ([ending, compress]) =>
      writeFile(`${file}.${ending}`, await compress(await readFile(file))),
    ),
  ),
);
