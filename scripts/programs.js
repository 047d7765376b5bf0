// The programs that the tests and the benchmarks need besides Node.
import { existsSync } from 'node:fs';
import path from 'node:path';

const onPath = (...names) =>
  names
    .flatMap((name) =>
      process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name)),
    )
    .find((file) => existsSync(file) || existsSync(`${file}.exe`));

export function findChromium() {
  const found =
    process.env.CHROMIUM || onPath('chromium', 'chromium-browser', 'google-chrome', 'chrome');
  if (found && existsSync(found)) return found;
  throw new Error(
    'Chromium was not found. Install it (apt-get install chromium), or set CHROMIUM to the full path of Chromium or Chrome.',
  );
}

/** Stops with advice if one is missing. */
export function checkPrograms() {
  try {
    findChromium();
    if (!onPath('pdftoppm'))
      throw new Error(
        'Poppler was not found. Install it: apt-get install poppler-utils, or brew install poppler.',
      );
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
