// Printing, sharing, the cache and reminders, on stand-ins that fail as the native modules do.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../../db/database';
import { writeMemo } from '../../db/memos';
import { clearCache } from '../../services/device/cache';
import { openFolder } from '../../services/device/files';
import { allowReminders } from '../../services/device/notifications';
import { keepPicture, pickPicture } from '../../services/device/pictures';
import { PRINT_PATIENCE_MS, renderPdf } from '../../services/device/print';
import { sharePdf, shareText } from '../../services/device/share';
import { refreshReminders } from '../../services/background/refreshReminders';
import { leaveInCache, newDevice } from '../support/standIns/device';

// What is on the page, and which reminders are due, are the rules' own tests.
jest.mock('../../rules/document/html', () => ({
  ...jest.requireActual('../../rules/document/html'),
  documentHtml: (document) => document,
}));
jest.mock('../../rules/job/reminders', () => ({
  ...jest.requireActual('../../rules/job/reminders'),
  plannedReminders: () => [{ localId: 'job-1', at: 4e12, text: 'Job today' }],
}));

let device;
beforeEach(() => {
  device = newDevice();
});
afterEach(() => jest.useRealTimers());

const textOf = (base64) => Buffer.from(base64, 'base64').toString().split('\n')[1];
const cachedFiles = () =>
  readdirSync(device.cache, { recursive: true }).filter((name) => path.extname(name));

test('prints asked for together are made one at a time, and leave no file', async () => {
  const pdfs = await Promise.all(['one', 'two', 'three'].map((page) => renderPdf(page)));
  expect(pdfs.map(textOf)).toEqual(['one', 'two', 'three']);
  expect(cachedFiles()).toEqual([]);
});

test('in Expo Go on Android a PDF is made, though its file may not be deleted', async () => {
  device.inExpoGoOnAndroid = true;
  expect(textOf(await renderPdf('estimate'))).toBe('estimate');
});

test('a print that hangs gives up, and the one behind it is made', async () => {
  jest.useFakeTimers();
  device.printHangs = true;
  const hung = renderPdf('hung').catch((error) => error.message);
  const next = renderPdf('next');
  await jest.advanceTimersByTimeAsync(PRINT_PATIENCE_MS - 1);
  expect(device.printed).toHaveLength(1);
  device.printHangs = false;
  await jest.advanceTimersByTimeAsync(1);
  expect(await hung).toBe('The PDF took too long to make. Try again.');
  expect(textOf(await next)).toBe('next');
});

test('text is shared as UTF-8, and sharing again replaces the file', async () => {
  await shareText('Invoices.csv', 'A much longer first export', 'text/csv');
  await shareText('Invoices.csv', 'Peña,$5', 'text/csv');
  expect(device.shared[1].mimeType).toBe('text/csv');
  expect(readFileSync(device.shared[1].uri, 'utf8')).toBe('Peña,$5');
});

test('a picture that has been kept leaves no full-size copy', async () => {
  await keepPicture(openFolder('account'), 'photo', await pickPicture());
  expect(readdirSync(path.join(device.folder, 'account'))).toHaveLength(1);
  expect(cachedFiles()).toEqual([]);
});

test('clearing the cache deletes every photo and document, and keeps the icon font', async () => {
  for (const folder of ['Camera', 'ImagePicker', 'ImageManipulator', 'Print'])
    leaveInCache(folder, 'tmp', 'left by a crash');
  await sharePdf('Estimate-1.pdf', 'JVBERi0=');
  await shareText('Invoices.csv', 'Number', 'text/csv');
  for (const loose of ['Estimate-2.pdf', 'ExponentAsset-1.ttf'])
    writeFileSync(path.join(device.cache, loose), '');
  await clearCache();
  expect(cachedFiles()).toEqual(['ExponentAsset-1.ttf']);
});

test('clearing a cache that the system has removed is no failure', async () => {
  rmSync(device.cache, { recursive: true });
  await expect(clearCache()).resolves.toBeUndefined();
});

test('in Expo Go on Android reminders turn on, though no channel can be made', async () => {
  device.inExpoGoOnAndroid = true;
  expect(await allowReminders()).toBe(true);
});

test('reminders that a force-stop dropped are scheduled again, once each launch', async () => {
  for (let launch = 0; launch < 2; launch += 1) {
    const db = await openDatabase('account.db');
    await db.write(writeMemo, 'remindersOn', true);
    await refreshReminders({ db });
    expect([...device.reminders.keys()]).toEqual(['job-1']);
    device.reminders.clear();
    await refreshReminders({ db });
    expect(device.reminders.size).toBe(0);
    await db.close();
  }
});
