// The built app in Chromium, on the real server, with stand-ins for mail and forecasts.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/programs.js';
import { findFaults, scaleText } from './audit.js';
import { startForecastSource, ZONE } from './forecastSource.js';
import { startMailServer } from './mailServer.js';
import { pricedBusiness } from './records.js';
import { startServer } from './server.js';
import { installSpy } from './spies.js';
import { pause, until } from './waiting.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

/** A new screen fails the walk and the sweep until they reach it. */
export const SCREEN_NAMES = [
  ...readFileSync('navigation/Routes.js', 'utf8').matchAll(/import \{ (\w+)Screen \}/g),
].map(([, name]) => name);

// A service worker would take requests past the routes that tests set.
export const PHONE_CONTEXT = { viewport: PHONE, timezoneId: ZONE, serviceWorkers: 'block' };

const API_ROUTES = /\/(sync|health|weather|account|auth\/|photos\/|jobs\/)/;

export const launchOptions = () => ({
  executablePath: findChromium(),
  // With no graphics card, Chromium would imitate one, which is slower than drawing without it.
  args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
});

/**
 * Runs in the page. A script taps faster than anyone, and the app would take some of that for double
 * taps. So each single click begins with a nudge of the wheel, which ends the app's wait.
 */
const nudgeBeforeSingleClicks = () =>
  window.addEventListener(
    'mousedown',
    ({ detail }) => detail === 1 && document.dispatchEvent(new WheelEvent('wheel')),
    { capture: true },
  );

/** The owner's hands and eyes. Controls are found as a screen reader finds them. */
function handsOn(page) {
  const role = (kind, name, within = page) => within.getByRole(kind, { name, exact: true });
  const text = (words) => page.getByText(words).filter({ visible: true });
  let devtools;
  const phone = {
    page,
    role,
    text,
    tap: (name, within) => role('button', name, within).click(),
    /** Taps a control, and the same place `gapMs` later, whatever is there by then. */
    async doubleTap(locator, gapMs) {
      await locator.click({ trial: true });
      const { x, y, width, height } = await locator.boundingBox();
      const tap = { x: x + width / 2, y: y + height / 2, time: Date.now() };
      await phone.tapAt(tap);
      await pause(gapMs);
      await phone.tapAt({ ...tap, time: tap.time + gapMs, clickCount: 2 });
    },
    /** The tap bears `time`, however late a busy machine delivers it. A `clickCount` of 2 has no nudge. */
    async tapAt({ x, y, time, clickCount = 1 }) {
      devtools ??= await page.context().newCDPSession(page);
      const tap = { x, y, clickCount, button: 'left', timestamp: time / 1000 };
      await Promise.all(
        ['mousePressed', 'mouseReleased'].map((type) =>
          devtools.send('Input.dispatchMouseEvent', { type, ...tap }),
        ),
      );
    },
    tab: (name) => role('tab', name).click(),
    pick: (name) => page.getByRole('radio', { name: new RegExp(`^${name}\\b`) }).click(),
    flip: (name) => role('switch', name).click(),
    type: (label, words, within) => role('textbox', label, within).fill(words),
    typed: (label) => role('textbox', label).inputValue(),
    choose: (label, option) => role('combobox', label).selectOption(option),
    setDay: (label, day) => page.getByLabel(label, { exact: true }).fill(day),
    /** Taps a list row. */
    open: (words) => page.getByRole('button', { name: words }).first().click(),
    answer: (name) => phone.tap(name, page.getByRole('dialog')),
    sees: (words) => text(words).first().waitFor(),
    seesNo: (words) => until(async () => (await text(words).count()) === 0),
    /** Waits until the bar at the foot of the estimate says this. */
    totalIs: (words) => role('status', 'Live total').getByText(words, { exact: true }).waitFor(),
    screenText: () => page.locator('#root').innerText(),
    async upload(buttonName, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap(buttonName),
      ]);
      await chooser.setFiles(file);
    },
    async openJob(words) {
      await phone.tab('Jobs');
      await phone.open(words);
      await role('button', 'Delete job').waitFor();
    },
    async startEstimate(preset, area) {
      await phone.tap('New estimate');
      await phone.pick(preset);
      await phone.type('Area in sq ft', area);
    },
    async chooseCustomer(name) {
      await phone.open(/^Customer:/);
      await phone.open(name);
    },
    /** What on this screen is too small, faint, unlabelled or wide, at 150% and ordinary text. */
    async faults() {
      const faults = [];
      for (const factor of [1.5, 1]) {
        await page.evaluate(scaleText, factor);
        faults.push(...(await page.evaluate(findFaults)).map((fault) => `At ${factor}×, ${fault}`));
      }
      return faults;
    },
    setOffline: (offline) => page.context().setOffline(offline),
    /** Unlike setOffline, this lets the page itself load, as an installed app does. */
    cutServer: (cut) =>
      cut
        ? page.context().route(API_ROUTES, (route) => route.abort())
        : page.context().unroute(API_ROUTES),
  };
  return phone;
}

export async function startWorld(env) {
  const [mail, forecasts, browser] = await Promise.all([
    startMailServer(),
    startForecastSource(),
    chromium.launch(launchOptions()),
  ]);
  const server = await startServer({
    WEB_DIR: 'build/web',
    SMTP_URL: mail.url,
    NWS_URL: forecasts.url,
    ...env,
  });
  const problems = [];

  /** Opens the app, signed in as `device` if there is one. `time` is where the phone's clock starts. */
  async function openPhone(
    device,
    { time, spied, url = server.url, context: given, ...options } = {},
  ) {
    const context = given ?? (await browser.newContext({ ...PHONE_CONTEXT, ...options }));
    context.setDefaultTimeout(20_000);
    if (time) await context.clock.install({ time });
    if (device) {
      const { email, ownerId, token, refreshToken } = device;
      await context.addInitScript(
        (session) => {
          if (window !== window.top || localStorage.getItem('prepared')) return;
          localStorage.setItem('prepared', 'yes');
          localStorage.setItem('session', session);
        },
        JSON.stringify({ email, ownerId, token, refreshToken, standing: 'good' }),
      );
    }
    const page = await context.newPage();
    if (spied) await page.addInitScript(installSpy);
    await page.addInitScript(nudgeBeforeSingleClicks);
    page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
    page.on(
      'request',
      (request) =>
        /^http/.test(request.url()) &&
        !request.url().startsWith(url) &&
        problems.push(`Left the server: ${request.url()}`),
    );
    await page.goto(url);
    return handsOn(page);
  }

  return {
    mail,
    forecasts,
    browser,
    server,
    openPhone,
    /** A phone on Today, for a new business with these records. `phone.account` is a second device on it. */
    async ownerWith(records = [], { settings = pricedBusiness(), ...options } = {}) {
      const account = await server.signIn();
      await account.push([...settings, ...records]);
      const phone = await openPhone(await server.signIn(account.email), options);
      await phone.role('tab', 'Today').waitFor();
      return Object.assign(phone, { account });
    },
    async signInByHand(phone, email) {
      await phone.type('Email', email);
      await phone.type(
        '8-digit code',
        await server.codeAfter(email, () => phone.tap('Email me a code')),
      );
      await phone.tap('Sign in');
    },
    /** Closes every phone, and gives the uncaught errors and stray requests since the last call. */
    async closePhones() {
      await Promise.all(browser.contexts().map((context) => context.close()));
      return problems.splice(0);
    },
    async stop() {
      await browser.close();
      forecasts.stop();
      await Promise.all([server.stop(), mail.stop()]);
    },
  };
}
