// What the web app does in a phone's browser. A headless one has no share sheet, install prompt or
// keyboard, so those are stood in for.
import { SMALL_PHONE } from '../support/browser.js';
import { customer, job } from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer('Harbor Boatyard');
const ON_PHONE = { viewport: SMALL_PHONE, hasTouch: true, isMobile: true };
const OFFER = /^Install this app/;
const WARNING = /^This browser may erase unsynced work/;

async function saveEstimate(phone) {
  await phone.startEstimate('Marine', '255');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees('Mark as sent');
  await phone.tap('Back');
}

test("the install is offered by the browser's prompt, and no more once it is done", async () => {
  const phone = await world.ownerWith([], ON_PHONE);
  await phone.open(OFFER);
  await phone.sees("In the browser's menu");
  await phone.page.evaluate(() => {
    const prompt = async () => window.dispatchEvent(new Event('appinstalled'));
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await phone.role('button', 'Install').waitFor();
  expect(await phone.faults()).toEqual([]);
  await phone.answer('Install');
  await phone.seesNo(OFFER);
});

test('on iOS a declined offer returns as a warning while work cannot sync, and says to sync first', async () => {
  const phone = await world.ownerWith([harbor], ON_PHONE);
  await phone.page.addInitScript(() => (navigator.standalone = false));
  await phone.page.reload();
  await phone.sees(OFFER);
  expect(await phone.faults()).toEqual([]);
  await phone.open(OFFER);
  await phone.sees('Add to Home Screen');
  await phone.answer('Stop offering');
  await phone.seesNo(OFFER);
  await phone.page.reload();
  await phone.role('tab', 'Today').waitFor();
  expect(await phone.text(OFFER).count()).toBe(0);

  await phone.setOffline(true);
  await saveEstimate(phone);
  await phone.sees(WARNING);
  expect(await phone.faults()).toEqual([]);
  await phone.open(WARNING);
  await phone.sees('let your work sync first');
  await phone.answer('Close');
  await phone.setOffline(false);
  await phone.seesNo(WARNING);
});

test('Share opens the sheet, and downloads only if the browser refuses to open it', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)], ON_PHONE);
  const { page } = phone;
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await page.evaluate(() => {
    const endings = ['AbortError', 'NotAllowedError'];
    window.shared = [];
    navigator.canShare = ({ files }) => files.every((file) => file instanceof File);
    navigator.share = async ({ files: [file] }) => {
      window.shared.push([file.name, file.type, await file.slice(0, 5).text()]);
      throw new DOMException('Not shared.', endings.shift());
    };
  });
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF');
  await phone.tap('Share');
  await phone.sees('Mark as sent?');
  const [[name, ...content]] = await page.evaluate(() => window.shared);
  expect(content).toEqual(['application/pdf', '%PDF-']);
  expect(downloads).toEqual([]);

  await phone.tap('Not yet');
  await phone.seesNo('Mark as sent?');
  await phone.tap('Share');
  await until(() => downloads.length > 0);
  expect(downloads).toEqual([name]);
});

test('the estimate clears the notch and the home bar, and its field and total clear the keyboard', async () => {
  const phone = await world.ownerWith([], { ...ON_PHONE, viewport: { width: 390, height: 844 } });
  const { page } = phone;
  const isBetween = (top, bottom, locator) =>
    until(async () => {
      const { y, height } = await locator.boundingBox();
      return y >= top && y + height <= bottom;
    });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  // The insets move New estimate a moment later, and a tap before then would miss it.
  await isBetween(59, 810, phone.role('tab', 'Today'));
  await phone.startEstimate('Marine', '255');
  await isBetween(59, 810, phone.role('button', 'Back'));
  await isBetween(59, 810, phone.role('button', 'Save'));

  // As Safari does: the page keeps its height, and slides up under the keyboard.
  const field = phone.role('textbox', 'Work description');
  await field.focus();
  await page.evaluate(() => {
    Object.defineProperties(visualViewport, { height: { value: 500 }, offsetTop: { value: 120 } });
    visualViewport.dispatchEvent(new Event('resize'));
  });
  const total = phone.role('status', 'Live total');
  await isBetween(120, 620, total);
  await isBetween(120 + 59, (await total.boundingBox()).y, field);
});
