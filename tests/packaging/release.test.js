// The release scripts, up to the point where Expo would need an SDK.
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../support/folders.js';

const project = scratchFolder();
const inProject = (...names) => path.join(project, ...names);

// In Expo's place: says what it was asked, and what the install that a release build runs would bring.
const NPX = `#!/bin/sh
echo "$@" > asked
NODE_ENV=production npm install --dry-run --offline --ignore-scripts --no-audit > installed
`;

const env = { HOME: project, PATH: `${inProject('bin')}${path.delimiter}${process.env.PATH}` };

beforeAll(() => {
  for (const name of ['package.json', 'package-lock.json', 'scripts'])
    cpSync(name, inProject(name), { recursive: true });
  for (const folder of ['bin', 'node_modules/expo'])
    mkdirSync(inProject(folder), { recursive: true });
  writeFileSync(inProject('bin', 'npx'), NPX, { mode: 0o755 });
  const markInstalled = "import('./scripts/setup.js').then((setup) => setup.markInstalled())";
  execFileSync(process.execPath, ['-e', markInstalled], { cwd: project });
});

function build(platform, address) {
  writeFileSync(inProject('.env'), `BACKEND_URL=${address}\n`);
  return spawnSync('npm', ['run', platform], { cwd: project, env, encoding: 'utf8' });
}

test.each([
  ['android', 'expo run:android --variant release'],
  ['ios', 'expo run:ios --configuration Release --device'],
])("npm run %s builds a release, whose install keeps the app's libraries", (platform, command) => {
  expect(build(platform, 'https://blasting.example.com').status).toBe(0);
  expect(readFileSync(inProject('asked'), 'utf8')).toContain(command);
  const installed = readFileSync(inProject('installed'), 'utf8');
  for (const library of ['expo-sqlite', 'react-native-screens', 'fastify'])
    expect(installed).toContain(`add ${library} `);
});

test.each(['', 'http://blasting.example.com'])('the address %j stops it at once', (address) => {
  expect(build('ios', address)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('set BACKEND_URL'),
  });
});
