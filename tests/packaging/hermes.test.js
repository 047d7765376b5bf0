// Node runs every test, so only ESLint stands between a built-in that Hermes lacks and a crash on a phone.
import { spawnSync } from 'node:child_process';

const LACKING = [
  '[].toSorted();',
  'Object.groupBy([], String);',
  'Map.groupBy([], String);',
  'Array.fromAsync([]);',
  'new Map().values().map(String);',
  "'a'.matchAll(/a/g).toArray();",
  'Iterator.from([]);',
  "new RegExp('a', 'v').test('a');",
];
const PRESENT = ['Object.values({}).map(String);', '[...new Map().values()].sort();'];

function lint(file, lines) {
  const { stdout } = spawnSync(
    process.execPath,
    ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', file, '--format', 'json'],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages;
}

test.each(['rules/sample.js', 'db/sample.js'])(
  'in %s, ESLint refuses what Hermes lacks',
  (file) => {
    const lines = [...LACKING, ...PRESENT];
    const refused = lint(file, lines).filter(({ message }) => /Hermes/.test(message));
    expect(refused.map(({ line }) => lines[line - 1])).toEqual(LACKING);
  },
);

test("it refuses a regular expression's v flag", () => {
  expect(lint('db/sample.js', ["/a/v.test('a');"])).toMatchObject([{ severity: 2 }]);
});
