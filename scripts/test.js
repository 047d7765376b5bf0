import { rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { checkPrograms } from './programs.js';
import { ensureInstalled, ensurePhoneBundles, ensureWebApp, ROOT, runTool } from './setup.js';

checkPrograms();
ensureInstalled();
runTool('prettier', ['--check', '.']);
runTool('eslint', ['--max-warnings', '0', '.']);
ensureWebApp();
ensurePhoneBundles();
rmSync(path.join(ROOT, 'build', 'scratch'), { recursive: true, force: true });
// The tests mostly wait, so there are more workers than cores.
runTool('jest', [
  `--maxWorkers=${Math.min(6, availableParallelism() + 1)}`,
  ...process.argv.slice(2),
]);
