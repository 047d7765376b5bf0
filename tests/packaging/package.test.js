// An install brings `dependencies` alone, so they must be all that the server needs and no more.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const pkg = JSON.parse(readFileSync('package.json'));
const lock = JSON.parse(readFileSync('package-lock.json'));

const PACKAGE_IMPORT = /\b(?:from|import)[ (]'(?!\.|node:)((?:@[^/']+\/)?[^/']+)/g;

const packagesImportedIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .flatMap((name) => [...readFileSync(path.join(folder, name), 'utf8').matchAll(PACKAGE_IMPORT)])
    .map(([, name]) => name);

test('every package that server/ or rules/ imports is in dependencies', () => {
  const imported = ['server', 'rules'].flatMap(packagesImportedIn);
  expect(imported).toEqual(expect.arrayContaining(['fastify', '@fastify/static', 'big.js']));
  expect(imported.filter((name) => !(name in pkg.dependencies))).toEqual([]);
});

test("the app's libraries are not installed with the server", () => {
  const installed = Object.keys(lock.packages).filter((name) => !lock.packages[name].dev);
  expect(
    [...Object.keys(pkg.dependencies), ...installed].filter((name) =>
      /\b(expo|react)\b/.test(name),
    ),
  ).toEqual([]);
});

test('the lock file is of this version, and names no registry', () => {
  const { version, dependencies, devDependencies } = pkg;
  expect(lock.packages['']).toMatchObject({ version, dependencies, devDependencies });
  expect(Object.values(lock.packages).filter(({ resolved }) => resolved)).toEqual([]);
});
