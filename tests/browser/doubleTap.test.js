// Double taps that once did harm, and the edges of the rule. sweep.test.js tries every control.
import {
  acceptedJob,
  crew,
  customer,
  editOf,
  extra,
  job,
  repriced,
  surface,
} from '../support/records.js';
import { aimAtControl, lookAtScreen } from '../support/spies.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer();
const GAPS_MS = [100, 400, 690];

// With its timers held, the app changes only by what is tapped.
const look = ({ page }) => page.evaluate(lookAtScreen, true);

/** Taps the first control whose name starts so, and gives a way to tap that place again `gap` ms after. */
async function tapFirst(phone, words) {
  const index = (await look(phone)).controls.findIndex(({ label }) => label.startsWith(words));
  const touch = { ...(await phone.page.evaluate(aimAtControl, index)), time: Date.now() };
  await phone.tapAt(touch);
  await look(phone);
  return async (gap) => {
    await phone.tapAt({ ...touch, time: touch.time + gap, clickCount: 2 });
    return look(phone);
  };
}

async function expectOneTap(phone, words) {
  const tapAgain = await tapFirst(phone, words);
  const { state } = await look(phone);
  for (const gap of GAPS_MS) expect((await tapAgain(gap)).state).toEqual(state);
  await phone.page.evaluate(lookAtScreen, false);
}

async function offlineWith(records) {
  const phone = await world.ownerWith([harbor, ...records], { spied: true });
  await phone.setOffline(true);
  await phone.sees('Offline');
  return phone;
}

describe('two taps, 0.1 to 0.7 s apart, do what one does', () => {
  test('Keep this consumption picks no other complexity', async () => {
    const phone = await offlineWith([]);
    await phone.startEstimate('Marine', '255');
    await phone.tap('Adjust rates');
    await phone.type('Consumption', '6');
    await expectOneTap(phone, 'Keep this consumption');
    await phone.sees('$748.22');
  });

  test('a folded surface or extra is opened, and not removed', async () => {
    const surfaces = [surface({ name: 'Hull' }), surface({ name: 'Deck' })];
    const extras = [extra('Primer', 1, 100), extra('Masking', 1, 50)];
    const phone = await offlineWith([repriced(job(harbor), { surfaces, extras })]);
    await phone.openJob('Harbor');
    await phone.tap('Edit');
    for (const name of ['Hull', 'Primer']) {
      const row = phone.page.getByRole('button', { name: new RegExp(`^${name}`) });
      await row.scrollIntoViewIfNeeded();
      // Remove comes up at the right end of the row.
      const { x, y, width, height } = await row.boundingBox();
      const touch = { x: x + width - 50, y: y + height / 2, time: Date.now() };
      await phone.tapAt(touch);
      for (const gap of GAPS_MS) {
        await look(phone);
        await phone.tapAt({ ...touch, time: touch.time + gap, clickCount: 2 });
      }
      expect((await look(phone)).state.typed).toContain(name);
      await phone.seesNo('Put back');
    }
  });

  test("Measure's Done and the picker's New customer do not save the estimate", async () => {
    const phone = await offlineWith([]);
    await phone.startEstimate('Marine', '255');
    await phone.open(/^Customer:/);
    await phone.type('Search customers', 'Ridge Farms');
    await expectOneTap(phone, 'New customer');
    await phone.tap('Measure');
    await phone.open('Wall');
    await phone.type('Length', '10');
    await phone.type('Height', '10');
    await expectOneTap(phone, 'Done');
    expect((await look(phone)).route).toBe('Estimate');
  });

  test("a crew member's X takes one off", async () => {
    const members = [crew('Lee'), crew('Sam')];
    const crewIds = members.map(({ id }) => id);
    const phone = await offlineWith([...members, acceptedJob(harbor, 'none', { crewIds })]);
    await phone.openJob('Harbor');
    await expectOneTap(phone, 'Take Lee off');
    await phone.role('button', 'Take Sam off this job').waitFor();
  });

  test('Dismiss takes one entry from the log', async () => {
    const members = [crew('Lee'), crew('Sam')];
    const edits = (phone) => members.map((member) => editOf(member, { phone }));
    const phone = await world.ownerWith([...members, ...edits('555-0101')], { spied: true });
    await (await world.server.signIn(phone.account.email)).push(edits('555-0102'));
    await phone.page.reload();
    await phone.tab('Settings');
    await phone.open('Conflict log');
    await phone
      .role('button', /^Dismiss/)
      .nth(1)
      .waitFor();
    await expectOneTap(phone, 'Dismiss');
    expect(await phone.role('button', /^Dismiss/).count()).toBe(1);
  });
});

test('the wait is short, and ends with typing or scrolling; a stepper and a keyboard never wait', async () => {
  const phone = await offlineWith([]);
  const { page } = phone;
  await phone.startEstimate('Marine', '255');
  const isOutdoor = () => phone.role('switch', /^Outdoor/).isChecked();
  const flipsAfter = async (gap, between) => {
    const tapAgain = await tapFirst(phone, 'Outdoor');
    const before = await isOutdoor();
    await between?.();
    await tapAgain(gap);
    return before !== (await isOutdoor());
  };
  // The browser delivers a wheel event some time after the call that asks for it has returned.
  async function scroll() {
    await page.evaluate(() => window.addEventListener('wheel', () => (window.hasScrolled = true)));
    await page.mouse.wheel(0, 1);
    await until(() => page.evaluate(() => window.hasScrolled));
  }
  expect(await flipsAfter(690)).toBe(false);
  expect(await flipsAfter(710)).toBe(true);
  expect(await flipsAfter(150, scroll)).toBe(true);
  expect(await flipsAfter(150, () => phone.type('Site address', '12 Dock Road'))).toBe(true);

  await phone.doubleTap(phone.role('button', 'More markup'), 100);
  expect(await phone.typed('Markup')).toBe('30');
  await phone.role('button', 'Adjust rates').focus();
  for (const shown of ['Hide rates', 'Adjust rates']) {
    await page.keyboard.press('Enter');
    await phone.sees(shown);
  }
});
