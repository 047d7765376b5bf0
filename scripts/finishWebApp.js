// Finishes what `expo export` made: a smaller icon font, the service worker, and compressed copies.
import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import subsetFont from 'subset-font';
import { generateSW } from 'workbox-build';
import { HASHED_FILE } from '../server/webApp.js';

const GLYPHS = createRequire(import.meta.url)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);

const [folder] = process.argv.slice(2);

const filesLike = (pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => path.join(folder, name));

/** Keeps each icon that a string in the code names, and its outline, which the tab bar derives. */
async function trimIconFont() {
  const page = readFileSync(path.join(folder, 'index.html'), 'utf8');
  const bundle = path.join(folder, /<script src="([^"]+)"/.exec(page)[1]);
  const code = readFileSync(bundle, 'utf8');
  // A string before a colon and a number is a key in the font's own table of every name.
  const icons = [...code.matchAll(/["']([a-z-]+)["'](?!:\d)/g)]
    .flatMap(([, name]) => [name, `${name}-outline`])
    .filter((name) => Object.hasOwn(GLYPHS, name));
  const characters = String.fromCodePoint(...new Set(icons.map((name) => GLYPHS[name])));
  const [font] = filesLike(/Ionicons.*\.ttf$/);
  writeFileSync(font, await subsetFont(readFileSync(font), characters));
  // Browsers keep a file by its name, and the font now changes with the code, so it takes the code's hash.
  const [was, now] = [font, bundle].map((file) => /[0-9a-f]{32}/.exec(path.basename(file))[0]);
  renameSync(font, font.replace(was, now));
  writeFileSync(bundle, code.replaceAll(was, now));
}

/** It holds the app's own files and has no other route, so no answer of the API is ever cached. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The phone keeps the home screen's icons, and the navigator's headers are never shown.
    globIgnores: ['metadata.json', 'icon-*.png', '**/@react-navigation/**'],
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
}

function compress() {
  for (const file of filesLike(/\.(html|css|js|wasm|ttf|ico)$/)) {
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
}

await trimIconFont();
await writeServiceWorker();
compress();
