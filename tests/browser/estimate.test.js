import { chromium } from 'playwright-core';
import { formatMoney } from '../../rules/text/format.js';
import { RATE_LABELS } from '../../rules/pricing/rateLabels.js';
import cases from '../cases/estimates.json';
import { launchOptions, PHONE, SMALL_PHONE } from '../support/browser.js';
import { scratchFolder } from '../support/folders.js';
import { business, customer, job, pricedBusiness } from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer('Harbor Boatyard');

test('every worked case is priced right with the network off', async () => {
  const phone = await world.ownerWith();
  await phone.setOffline(true);
  await phone.startEstimate('Auto', '1');
  await phone.tap('Adjust rates');
  for (const { input, expected } of cases) {
    for (const [key, value] of Object.entries(input))
      await phone.type(RATE_LABELS[key]?.label ?? 'Area in sq ft', String(value));
    await phone.totalIs(formatMoney(expected.total));
    for (const [label, key] of [
      ['Crushed glass', 'mediaCost'],
      ['Labor', 'laborCost'],
      ['Subtotal', 'subtotal'],
      [/^Markup /, 'markupAmt'],
      [/^Tax /, 'taxAmt'],
      ['Total', 'total'],
    ])
      await phone
        .role('group', label)
        .getByText(formatMoney(expected[key]), { exact: true })
        .waitFor();
  }
});

test("a price takes two taps, a returning customer's Draft five, and a double tap makes one", async () => {
  const phone = await world.ownerWith([harbor, job(harbor, { lat: 33.2, lon: -87.5 })]);
  await phone.tap('New estimate');
  await phone.pick('Auto');
  await phone.page.locator('input[aria-label="Area in sq ft"]:focus').waitFor();
  await phone.page.keyboard.type('1,200');
  await phone.totalIs('$3,702.15');
  await phone.open(/^Customer:/);
  await phone.open('Harbor Boatyard');
  await phone.role('button', 'Save').dblclick();
  await phone.sees(/^Estimate 2$/);
  expect(await phone.role('group', 'Total').innerText()).toContain('$3,702.15');
  await phone.tap('Back');
  await phone.tab('Jobs');
  expect(await phone.role('button', /Estimate 2/).innerText()).toContain('$3,702.15');
  expect(await phone.account.records('job')).toMatchObject([
    {},
    {
      payload: { total: 3702.15, siteAddress: '12 Dock Road', lat: 33.2, estimateStatus: 'draft' },
    },
  ]);
});

test('bad input gets a message at its field, shows no total, and loses nothing', async () => {
  const phone = await world.ownerWith();
  await phone.startEstimate('Marine', '255');
  await phone.type('Work description', 'Hull to bare metal');
  await phone.tap('Adjust rates');
  for (const [label, bad, message, good] of [
    ['Area in sq ft', '', 'Enter 1 to 1,000,000 sq ft.', '255'],
    ['Area in sq ft', '0', 'Enter 1 to 1,000,000 sq ft.', '255 sq ft'],
    ['Area in sq ft', '1,000,001', 'Enter 1 to 1,000,000 sq ft.', ' 255 '],
    ['Area in sq ft', '12x10', 'For length × height, use Measure.', '255'],
    ['Area in sq ft', '1,2000', 'Enter one number, such as 12.5.', '255,0'],
    ['Production', '0', 'Enter 0.01 to 10,000 sq ft an hour.', '100'],
    ['Markup', '201', 'Enter 0 to 200%.', '20%'],
  ]) {
    await phone.type(label, bad);
    await phone.seesNo(/\$681|NaN|Infinity/);
    await phone.sees(message);
    expect(await phone.typed(label)).toBe(bad);
    await phone.type(label, good);
    await phone.totalIs('$681.98');
  }
  await phone.tap('Save');
  const message = phone.text('Choose a customer.');
  await until(async () => (await message.boundingBox()).y > 0);
  expect(await phone.typed('Work description')).toBe('Hull to bare metal');
});

test('a half-typed estimate survives the app being closed, and opens again with no server', async () => {
  const account = await world.server.signIn();
  await account.push(pricedBusiness());
  const profile = scratchFolder();
  const launch = () =>
    chromium.launchPersistentContext(profile, { ...launchOptions(), viewport: PHONE });
  let context = await launch();
  try {
    const before = await world.openPhone(account, { context });
    await before.startEstimate('Marine', '255');
    await before.type('Work description', 'Hull to ba');
    await before.tap('More markup');
    await before.open(/^Customer:/);
    await before.sees('No customers yet');
    await context.close();

    context = await launch();
    await context.route('**/sync', (route) => route.abort());
    const after = await world.openPhone(null, { context });
    await after.tap('New estimate');
    await after.totalIs('$710.39');
    expect(await after.typed('Work description')).toBe('Hull to ba');
    await after.pick('Auto');
    await after.page.locator('input[aria-label="Area in sq ft"]:focus').waitFor();
    await after.page.keyboard.type('60');
    expect(await after.typed('Area in sq ft')).toBe('60');
    await after.tap('Start over');
    await after.answer('Clear it');
    await after.totalIs('Pick a job type');
  } finally {
    await context.close();
  }
});

test('media with no price is asked for once, or waived by choice', async () => {
  const phone = await world.ownerWith([harbor], { settings: [business()] });
  await phone.startEstimate('Marine', '255');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees('Enter what crushed glass costs');
  await phone.flip('No charge for media');
  await phone.totalIs('$350.73');
  await phone.flip('No charge for media');
  await phone.type('Price of crushed glass', '0,20');
  await phone.tap('Save');
  await phone.sees('Mark as sent');
  await phone.tap('Back');
  await phone.startEstimate('Marine', '255');
  await phone.totalIs('$681.98');
  expect(await phone.text('Price of crushed glass').count()).toBe(0);
});

test('Measure fills the area, and its list stays with the estimate', async () => {
  const phone = await world.ownerWith([harbor]);
  await phone.startEstimate('Residential', '');
  await phone.tap('Measure');
  for (const [position, length, height] of [
    [1, '40', "10'"],
    [2, '6', '6'],
  ]) {
    await phone.tap('Wall, floor or panel');
    const shape = phone.role('group', `${position}. Wall, floor or panel`);
    await phone.type('Length', length, shape);
    await phone.type('Height', height, shape);
    if (position === 2) await phone.role('switch', 'Take away', shape).click();
  }
  await phone.tap('Done');
  expect(await phone.typed('Area in sq ft')).toBe('364');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees('−36 sq ft');
});

test('Measure takes feet and inches, keeps a typed area, and loses no shape to a double tap', async () => {
  const phone = await world.ownerWith([], { viewport: SMALL_PHONE });
  async function addWall(position, sizes) {
    await phone.tap('Wall, floor or panel');
    const shape = phone.role('group', `${position}. Wall, floor or panel`);
    for (const [label, text] of Object.entries(sizes)) await phone.type(label, text, shape);
    return shape;
  }
  await phone.startEstimate('Residential', '');
  await phone.tap('Measure');
  await addWall(1, { Length: '12', 'Length, inches': '6', Height: '8' });
  await phone.tap('Done');
  expect(await phone.typed('Area in sq ft')).toBe('100');
  await phone.type('Area in sq ft', '700');
  await phone.tap('Measure');
  await phone.role('button', 'Use 100 sq ft').waitFor();
  expect(await phone.faults()).toEqual([]);
  await phone.tap('Done');
  expect(await phone.typed('Area in sq ft')).toBe('700');

  await phone.tap('Measure');
  await phone.role('switch', 'Take away', await addWall(2, { Length: '40', Height: '10' })).click();
  await phone.tap('Done');
  await phone.sees('More is taken away than was added.');
  await phone.role('button', 'Remove shape 1').dblclick();
  await phone.sees('1. Wall, floor or panel');
  expect(await phone.faults()).toEqual([]);
  await phone.tap('Put back');
  await phone.role('button', 'Remove shape 2').dblclick();
  await phone.sees('1 shape');
  await phone.tap('Done');
  expect(await phone.typed('Area in sq ft')).toBe('700');
});

test('another job type says what it changed, and can be taken as a name alone', async () => {
  const phone = await world.ownerWith([], { viewport: SMALL_PHONE });
  await phone.startEstimate('Marine', '255');
  await phone.pick('Heavy');
  await phone.pick('Marine');
  await phone.totalIs('1,785 lb · 2.75 h');
  await phone.pick('Commercial');
  await phone.pick('Auto');
  await phone.sees('Condition: Heavy is now Medium.');
  expect(await phone.faults()).toEqual([]);
  await phone.tap('Keep my choices');
  await phone.totalIs('1,785 lb · 2.75 h');
  await phone.seesNo('Auto changed');
});

test('an edit or a Duplicate that was killed is pointed out on the job, and before its PDF is sent', async () => {
  const phone = await world.ownerWith([harbor, job(harbor, { lat: 33.2, lon: -87.5 })], {
    viewport: SMALL_PHONE,
  });
  async function killAfterTyping(button, label, text) {
    await phone.tap(button);
    await phone.type(label, text);
    // The picker's query waits behind the draft's write.
    await phone.open(/^Customer:/);
    await phone.role('button', /^Harbor Boatyard/).waitFor();
    await phone.page.reload();
    await phone.openJob('Harbor Boatyard');
  }
  await phone.openJob('Harbor Boatyard');
  await killAfterTyping("Duplicate at today's rates", 'Site address', '4 Mill Lane');
  await killAfterTyping('Edit', 'Area in sq ft', '300');
  await phone.sees('An edit of this estimate is not saved.');
  expect(await phone.faults()).toEqual([]);
  await phone.tap('Send PDF');
  await phone.tap('Open the edit');
  await phone.totalIs('$766.41');
  await phone.tap('Save');
  await phone.role('button', 'Share').waitFor();
  await phone.seesNo('An edit of this estimate');
  await phone.tap('Back');
  await phone.role('button', 'Delete job').waitFor();

  await phone.tap('Open the duplicate');
  await phone.tap('Save');
  await phone.sees('Keep the GPS location, or remove it.');
  expect(await phone.faults()).toEqual([]);
  await phone.tap('Back');
  await phone.tap('Discard the duplicate');
  await phone.answer('Clear it');
  await phone.seesNo('A duplicate of this job');
});

test('a revision re-reads Settings, says which rates changed, and keeps its own adjustments', async () => {
  const sent = job(harbor, {
    estimateStatus: 'sent',
    laborRate: 70,
    travelFee: 75,
    adjustedRates: ['travelFee'],
  });
  const phone = await world.ownerWith([harbor, sent]);
  await phone.openJob('Harbor Boatyard');
  expect(await phone.role('button', 'Edit').count()).toBe(0);
  await phone.tap('Back to Draft');
  await phone.answer('Start revision');
  await phone.tap('Edit');
  await phone.sees('Labor rate: $70.00/h is now $80.00/h.');
  await phone.sees('The total moves from $678.73 to $714.45.');
  await phone.type('Area in sq ft', '999');
  await phone.sees('The total moves from $2,304.43 to $2,434.33.');
  await phone.tap('Back');
  await phone.answer('Discard changes');
  await phone.tap('Edit');
  await phone.totalIs('$714.45');
  await phone.tap('Save');
  await phone.sees('Estimate, revision 2');
  await until(async () => (await phone.account.records('job'))[0].payload.total === 714.45);
});

test('presets and rate tables feed the next estimate, and a setting is never dropped unasked', async () => {
  const phone = await world.ownerWith();
  await phone.tab('Settings');
  await phone.open('Presets');
  await phone
    .role('combobox', 'Coating condition', phone.role('group', 'Marine'))
    .selectOption('heavy');
  await phone.tap('Save');
  await phone.tab('Settings');
  await phone.open('Rate tables');
  await phone.type('Heavy', '9');
  await phone.tap('Back');
  await phone.answer('Save changes');
  await phone.tab('Today');
  await phone.startEstimate('Marine', '100');
  await phone.totalIs('900 lb · 1 h');
  await until(async () => (await phone.account.records('rateTable')).length > 0);
  expect(await phone.account.records('rateTable')).toMatchObject([{ id: 'consumption-heavy' }]);
});

test('Use my location takes GPS as the form opens', async () => {
  const settings = pricedBusiness({ locationMode: 'gps' });
  const phone = await world.ownerWith([harbor], {
    settings,
    permissions: ['geolocation'],
    geolocation: { latitude: 30.5, longitude: -88 },
  });
  await phone.startEstimate('Marine', '255');
  await phone.sees('GPS 30.5000,-88.0000');
  await phone.type('Site address', 'Slip 9');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  expect(await until(async () => (await phone.account.records('job'))[0])).toMatchObject({
    payload: { siteAddress: 'Slip 9', lat: 30.5, lon: -88 },
  });
});

test('a customer is made in place, found, edited, and deleted only once their job is', async () => {
  const phone = await world.ownerWith([harbor]);
  await phone.startEstimate('Auto', '60');
  await phone.open(/^Customer:/);
  await phone.type('Search customers', 'José Nguyễn');
  await phone.tap('New customer');
  await phone.type('Email', ' Jose@Example.com ');
  await phone.tap('Save');
  await phone.sees('Mark as sent');
  await phone.tap('Back');
  await phone.tab('Customers');
  await phone.type('Search customers', 'nguyen');
  await phone.seesNo('Harbor Boatyard');
  await phone.open('jose@example.com');
  await phone.tap('Delete customer');
  await phone.sees('This customer has jobs');
  await phone.type('Phone', '555-0100');
  await phone.tap('Save');
  await phone.sees('555-0100');

  await phone.openJob('José Nguyễn');
  await phone.tap('Delete job');
  await phone.answer('Delete');
  await phone.sees('No jobs yet');
  await phone.tab('Customers');
  await phone.open('José Nguyễn');
  await phone.tap('Delete customer');
  await phone.answer('Delete');
  await phone.sees('No one by that name');
  expect(await phone.text('José Nguyễn').count()).toBe(0);
});

test('Jobs filters by state, searches, reaches the oldest job, and keeps its place', async () => {
  const jobs = Array.from({ length: 90 }, (_, n) =>
    job(harbor, {
      siteAddress: `Slip ${n + 100}`,
      createdAt: new Date(n * 1000).toISOString(),
      estimateStatus: n === 7 ? 'accepted' : 'draft',
    }),
  );
  const phone = await world.ownerWith([harbor, ...jobs]);
  await phone.tab('Jobs');
  await phone.pick('Needs a date');
  await phone.seesNo('Slip 189');
  await phone.sees('Slip 107');
  await phone.pick('All');
  await phone.type('Search jobs', 'slip 142');
  await phone.seesNo('Slip 189');
  expect(await phone.role('button', /Slip 142/).innerText()).toContain('Estimate 43');
  await phone.type('Search jobs', '');
  await until(async () => {
    await phone.page.mouse.wheel(0, 2500);
    return phone.text('Slip 100').count();
  });
  await phone.open('Slip 100');
  await phone.tap('Back');
  await phone.sees('Slip 100');
  expect(await phone.text('Slip 189').count()).toBe(0);
});
