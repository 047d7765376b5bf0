// The web app with its service worker, which the other browser tests leave out.
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { launchOptions, PHONE } from '../support/browser.js';
import { scratchFolder } from '../support/folders.js';
import { inkByPage } from '../support/pdf.js';
import { customer, pricedBusiness } from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const webDir = scratchFolder();
cpSync('build/web', webDir, { recursive: true });
const world = sharedWorld({ WEB_DIR: webDir, DATA_DIR: scratchFolder() });

const isKeptOffline = ({ page }) =>
  until(() => page.evaluate(() => navigator.serviceWorker.controller?.state === 'activated'));

function rewrite(name, from, to) {
  const file = path.join(webDir, name);
  writeFileSync(file, readFileSync(file, 'utf8').replace(from, to));
  for (const ending of ['br', 'gz']) rmSync(`${file}.${ending}`);
}

test('an update leaves the typing alone, runs from the next start, and keeps a half-typed estimate', async () => {
  const phone = await world.ownerWith([], { serviceWorkers: 'allow' });
  const { page } = phone;
  const version = () => page.locator('html').getAttribute('data-version');
  await isKeptOffline(phone);
  await phone.startEstimate('Marine', '255');
  await phone.type('Work description', 'Hull to ba');

  rewrite('index.html', '<html', '<html data-version="next"');
  rewrite('sw.js', /(?<="index.html",revision:")\w+/, 'next');
  await phone.setOffline(true);
  await until(() => page.evaluate(() => !navigator.onLine));
  await phone.setOffline(false);
  // The page can hear of the signal before its service worker has it, so it is told once more.
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await until(() =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting)),
  );
  await page.keyboard.type('re');
  expect(await phone.typed('Work description')).toBe('Hull to bare');
  expect(await version()).toBe(null);

  // Reads wait for writes, so the draft is stored once the customers show.
  await phone.open(/^Customer:/);
  await phone.sees('No customers yet');
  await page.reload();
  await phone.tap('New estimate');
  await phone.totalIs('$681.98');
  expect(await phone.typed('Work description')).toBe('Hull to bare');
  expect(await version()).toBe('next');
});

// Last, since it stops the server.
test('it can be installed, then quotes and makes a PDF with no server, and syncs when that is back', async () => {
  const account = await world.server.signIn();
  await account.push([...pricedBusiness(), customer('Harbor Boatyard')]);
  const profile = scratchFolder();
  const launch = () =>
    chromium.launchPersistentContext(profile, { ...launchOptions(), viewport: PHONE });
  let context = await launch();
  let restarted;
  try {
    const online = await world.openPhone(null, { context });
    await world.signInByHand(online, account.email);
    await online.role('tab', 'Today').waitFor();
    await isKeptOffline(online);
    const devtools = await context.newCDPSession(online.page);
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    // What follows must come from the service worker, and not from what the browser happened to keep.
    await devtools.send('Network.clearBrowserCache');
    await context.close();
    await world.server.stop();

    context = await launch();
    const phone = await world.openPhone(null, { context });
    await phone.startEstimate('Marine', '255');
    await phone.totalIs('$681.98');
    await phone.chooseCustomer('Harbor Boatyard');
    await phone.tap('Save');
    await phone.tap('Send PDF');
    const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
    expect(inkByPage(readFileSync(await download.path()))[0]).toBeGreaterThan(0.01);
    expect(
      await phone.page.evaluate(() => [...document.fonts].map(({ status }) => status)),
    ).toEqual(['loaded']);

    restarted = await world.server.startAgain();
    const [saved] = await until(async () => {
      const jobs = await account.records('job');
      return jobs.length > 0 && jobs;
    });
    expect(saved.payload.total).toBe(681.98);

    const cached = await phone.page.evaluate(async () => {
      const opened = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      const requests = await Promise.all(opened.map((cache) => cache.keys()));
      return requests.flat().map(({ url }) => new URL(url).pathname);
    });
    expect(cached).toContain('/index.html');
    expect(cached.filter((name) => !/\.\w+$/.test(name))).toEqual([]);
  } finally {
    await context.close();
    await restarted?.stop();
  }
});
