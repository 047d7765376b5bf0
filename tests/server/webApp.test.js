import { readFileSync } from 'node:fs';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { startServer } from '../support/server.js';

// The service worker's list is all that a first visit fetches.
const FILES = [...readFileSync('build/web/sw.js', 'utf8').matchAll(/\{url:"([^"]+)"/g)].map(
  ([, name]) => `/${name}`,
);
const WASM = FILES.find((name) => name.endsWith('.wasm'));

let server;
beforeAll(async () => (server = await startServer({ WEB_DIR: 'build/web' })));
afterAll(() => server.stop());

async function load(route, encodings = 'gzip, br') {
  const answer = await new Promise((resolve, reject) =>
    get(server.url + route, { headers: { 'accept-encoding': encodings } }, resolve).on(
      'error',
      reject,
    ),
  );
  return { status: answer.statusCode, headers: answer.headers, body: await buffer(answer) };
}

test('the whole app comes in under 1 MB', async () => {
  const answers = await Promise.all(['/', '/sw.js', ...FILES].map((route) => load(route)));
  expect(answers.filter(({ status }) => status !== 200)).toEqual([]);
  expect(answers.reduce((sum, { body }) => sum + body.length, 0)).toBeLessThan(1_000_000);
});

test.each([
  ['gzip, br', brotliDecompressSync],
  ['gzip', gunzipSync],
  ['identity', (body) => body],
])('a browser that accepts %s gets the same file', async (encodings, decode) => {
  const { headers, body } = await load(WASM, encodings);
  expect(headers).toMatchObject({ 'content-type': 'application/wasm', vary: 'accept-encoding' });
  expect(decode(body).equals(readFileSync(`build/web${WASM}`))).toBe(true);
});

test('only a file whose name holds its hash is kept without asking again', async () => {
  const caching = async (route) => (await load(route)).headers['cache-control'];
  for (const route of FILES.filter((name) => /^\/(_expo|assets)\//.test(name)))
    expect(await caching(route)).toBe('public, max-age=31536000, immutable');
  for (const route of ['/', '/sw.js', '/manifest.json', `/gone${WASM}`])
    expect(await caching(route)).toMatch(/^no-(cache|store)$/);
});

test('the page runs only its own scripts, cannot be framed, and works on plain http', async () => {
  const { headers } = await load('/');
  const policy = headers['content-security-policy'];
  expect(policy.split(';')).toEqual(
    expect.arrayContaining(["script-src 'self' 'wasm-unsafe-eval'", "frame-ancestors 'none'"]),
  );
  expect(policy).not.toMatch(/upgrade-insecure-requests|https:/);
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': 'max-age=31536000',
  });
});
