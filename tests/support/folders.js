import { mkdirSync, mkdtempSync } from 'node:fs';
import path from 'node:path';

// `npm test` empties it before each run, so that a failure's files are there to look at.
const SCRATCH = path.resolve('build', 'scratch');

export function scratchFolder() {
  mkdirSync(SCRATCH, { recursive: true });
  return mkdtempSync(path.join(SCRATCH, 'blast-'));
}
