// Walks every screen, offline, with the longest names and figures, at ordinary and 150% text.
// SHOTS=folder saves a picture of each.
import { FORMAT } from '../../rules/records/format.js';
import { findFaults, scaleText } from '../support/audit.js';
import { PHONE, SCREEN_NAMES, SMALL_PHONE } from '../support/browser.js';
import { hourlyPeriods } from '../support/forecastSource.js';
import { drawPicture } from '../support/pictures.js';
import {
  acceptedJob,
  business,
  change,
  crew,
  customer,
  editOf,
  invoice,
  job,
  payment,
  pricedBusiness,
} from '../support/records.js';
import { beamsBid } from '../support/sampleJobs.js';
import { newEmail } from '../support/server.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const time = Date.parse('2027-03-02T09:00:00-06:00');
const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff'.padEnd(60, 'marineworks');
const LARGEST = {
  areaSqft: 1e6,
  consumptionRate: 8,
  pricePerLb: 3.5,
  productionRate: 30,
  markupPct: 200,
  taxPct: 25,
};

const long = customer(LONG_NAME, { email: `${LONG_NAME}@example.com`, phone: '251-555-0142' });
const [sam, lee] = [crew(LONG_NAME), crew('Lee')];
const huge = (jobStatus, fields) => acceptedJob(long, jobStatus, { ...LARGEST, ...fields });
const late = huge('completed');
const working = huge('in_progress', {
  scheduledDate: '2027-03-01',
  lat: 33,
  lon: -87,
  crewIds: [sam.id],
});
const timer = change('timeEntry', {
  jobId: working.id,
  crewId: sam.id,
  start: '2027-03-01T15:00:00Z',
});
const RECORDS = [
  long,
  sam,
  lee,
  late,
  invoice(late),
  payment(late, 99_999_999.99),
  working,
  timer,
  huge('scheduled', { scheduledDate: '2027-03-05' }),
  huge('completed'),
  job(long, LARGEST),
  job(long, { estimateStatus: 'sent' }),
];

const hoursAgo = (hours) => new Date(time - hours * 3_600_000).toISOString();
const bid = { ...beamsBid(job(long, { title: LONG_NAME, validDays: 1 })), format: FORMAT };
const EFFORTS = Object.entries({ sp6: 100, sp10: 160, sp7: 50 }).map(([key, value]) =>
  change('rateTable', { kind: 'effort', key, value }, { id: `effort-${key}` }),
);
const LONG_JOB = [
  ...EFFORTS,
  long,
  bid,
  ...Array.from({ length: 10 }, (_, n) => [
    change('photo', { jobId: bid.id, phase: 'before', takenAt: hoursAgo(n + 1) }),
    change('timeEntry', { jobId: bid.id, start: hoursAgo(n + 2), end: hoursAgo(n + 1) }),
  ]).flat(),
];

/** Makes the phone as tall as what it scrolls, so that the picture has all of it. */
async function photograph(page, name) {
  const viewport = page.viewportSize();
  const below = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('[role=dialog] *, body:not(:has([role=dialog])) *')].map(
        (view) => (view.closest('[aria-hidden=true]') ? 0 : view.scrollHeight - view.clientHeight),
      ),
    ),
  );
  await page.setViewportSize({ ...viewport, height: viewport.height + below });
  await page.screenshot({ path: `${process.env.SHOTS}/${name}.png` });
  await page.setViewportSize(viewport);
}

test('the audit finds each kind of fault', async () => {
  const page = await world.browser.newPage({ viewport: SMALL_PHONE });
  await page.setContent(`<body style="font-size: 17px"><button style="font: 17px Arial; width: 55px; height: 56px">a</button>
    <input style="font-size: 17px; height: 56px"><p style="font-size: 16px">b</p><p style="color: #666">c</p>
    <p style="width: 400px">d</p><p style="width: 20px; overflow: hidden">eeeeeeee</p>`);
  expect(await page.evaluate(findFaults)).toEqual([
    'Target of 55 × 56: a',
    'No label: ',
    'Text of 16px: b',
    'Contrast of 5.7: c',
    'Off the side: d',
    'Cut off: eeeeeeee',
  ]);
});

test.each([PHONE, SMALL_PHONE])(
  'every screen is large, clear, labelled and within $width × $height',
  async (viewport) => {
    const faults = [];
    const visited = new Set();
    let count = 0;
    let phone;

    async function check(route, waitFor) {
      await phone.sees(waitFor);
      visited.add(route);
      count += 1;
      for (const factor of [1.5, 1]) {
        await phone.page.evaluate(scaleText, factor);
        faults.push(
          ...(await phone.page.evaluate(findFaults)).map(
            (fault) => `${route} at ${factor}×, ${fault}`,
          ),
        );
        if (process.env.SHOTS)
          await photograph(phone.page, `${viewport.width}-${factor}/${count + 100}-${route}`);
      }
    }

    async function visit(row, route, waitFor) {
      await phone.open(row);
      await check(route, waitFor);
      await phone.tap('Back');
    }

    async function pay(amount) {
      await phone.tap('Add payment');
      await phone.type('Amount', amount);
      await phone.choose('Paid by', 'cash');
      await phone.tap('Save');
    }

    phone = await world.openPhone(null, { viewport });
    await phone.tap('Email me a code');
    await check('SignIn', 'Enter one email');
    await phone.page.route('**/sync', (route) => route.abort());
    await world.signInByHand(phone, newEmail());
    await check('FirstPull', 'This carries on by itself');
    await phone.page.unroute('**/sync');
    await phone.tap('Save and start');
    await check('Setup', 'Enter the business name.');
    phone = await world.openPhone(null, { context: phone.page.context() });
    await check('Waiting', 'another tab');

    phone = await world.ownerWith([], { viewport });
    await phone.page.route('**/sync', async (route) => {
      const json = await (await route.fetch()).json();
      await route.fulfill({ json: { ...json, changes: [business({ currency: 'CAD' })] } });
    });
    await phone.page.reload();
    await check('Outdated', 'Update the app to see this');
    await phone.page.unrouteAll({ behavior: 'wait' });

    world.forecasts.periods = hourlyPeriods(time, () => ({ rh: 95 }));
    phone = await world.ownerWith([...RECORDS, editOf(lee, { phone: '555-0101' })], {
      viewport,
      time,
      permissions: ['camera'],
      settings: pricedBusiness({ name: LONG_NAME }),
    });
    await (
      await world.server.signIn(phone.account.email)
    ).push([editOf(lee, { phone: '555-0102' })]);
    await phone.page.reload();
    await phone.page.setViewportSize({ ...viewport, height: 2400 });
    await check('Tabs', 'Weather alerts');
    await phone.page.setViewportSize(viewport);
    await phone.setOffline(true);
    await check('Tabs', 'Offline');

    await phone.tap('New estimate');
    await phone.tap('Save');
    await check('Estimate', 'Pick a job type.');
    await phone.open(/^Customer:/);
    await check('PickCustomer', LONG_NAME);
    await phone.tap('New customer');
    await phone.pick('Industrial');
    await phone.tap('Measure');
    await phone.tap('Tank');
    await phone.tap('Done');
    await check('Measure', 'Enter 0.001');
    await phone.tap('Back');
    await phone.type('Area in sq ft', '1,000,000');
    await phone.choose('Blast media', 'garnet');
    await check('Estimate', 'Price of garnet');
    await phone.tap('Adjust rates');
    for (const [label, text] of Object.entries({
      'Media price': '3.5',
      Consumption: '8',
      Production: '30',
      Markup: '200',
      Tax: '25',
    }))
      await phone.type(label, text);
    await check('Estimate', '$115,000,237.50');
    await phone.tap('Back');

    await phone.tab('Jobs');
    await check('Tabs', 'Unpaid 1');
    await phone.pick('Draft');
    await phone.open('Estimate 5');
    await check('Job', 'Mark as sent');
    await phone.tap('Send PDF');
    await check('Preview', 'Share');
    await phone.page
      .frameLocator('iframe')
      .locator('.sheet')
      .first()
      .waitFor({ state: 'attached' });
    expect(await phone.page.frames()[1].evaluate(findFaults)).toEqual([]);
    await phone.tap('Send');
    await check('Job', 'Will send when online');
    await phone.tap('Delete job');
    await check('Job', 'Delete this job?');
    await phone.answer('Cancel');
    await phone.tap('Back');
    await phone.pick('Unpaid');
    await phone.open('Estimate 1');
    await visit('Add work', 'AddWork', 'Discount');
    await visit('Correct invoice', 'CorrectInvoice', 'Work description');
    await phone.tap('Add payment');
    await phone.tap('Save');
    await check('Payment', 'Choose how it was paid.');
    await phone.tap('Back');
    await check('Job', 'Balance due');
    await phone.tap('Back');
    await phone.pick('Booked');
    await phone.open('Estimate 2');
    await phone.tap('Take photo');
    await check('Camera', 'Choose from library');
    await phone.upload(
      'Choose from library',
      await drawPicture(phone.page, { width: 800, height: 600 }),
    );
    await visit('Before photo 1', 'Photo', 'Remove photo');
    await visit('Say when work stopped', 'TimeEntry', 'Remove this time');
    await phone.tap('Start timer');
    await check('Job', 'already has a timer');
    await phone.tap('Back');

    await phone.tab('Customers');
    await check('Tabs', 'Add customer');
    await visit(LONG_NAME, 'Customer', 'Delete customer');
    await phone.tab('Settings');
    await check('Tabs', 'Delete account');
    await visit(/^Business/, 'Business', 'Your rates');
    await visit('Media prices', 'MediaPrices', 'Walnut shell');
    await visit('Rate tables', 'RateTables', 'Intricate');
    await visit('Presets', 'Presets', 'Industrial');
    await visit('Numbering', 'Numbers', 'Next invoice number');
    await visit('Conflict log', 'ConflictLog', 'Replaced: 555');
    await phone.open(/^Crew/);
    await check('Crew', 'Add crew member');
    await visit('Lee', 'CrewMember', 'Active');

    phone = await world.ownerWith(LONG_JOB, { viewport, time });
    await phone.openJob(LONG_NAME);
    await check('Job', 'Mark as sent');
    await phone.tap('Edit');
    await phone.tap('Details');
    await phone.open(/^Beams.*SP 10/);
    await phone.open(/^Consumption:/);
    await check('Estimate', 'Its area follows');
    await phone.tap('Save as preset');
    await phone.type('Preset name', LONG_NAME);
    await check('Estimate', 'With its areas');
    await phone.answer('Save preset');
    await phone.seesNo('With its areas');
    await phone.tap('Save');
    await phone.tap('Send PDF');
    await phone.tap('Edit the message');
    await check('Preview', "The email's message");
    await phone.answer('Done');
    await phone.tap('Back');
    await phone.tap('Mark as sent');
    await visit('Add a PO or reference', 'Reference', 'It prints on');
    await phone.tap('Mark accepted');
    await phone.role('switch', /^Primer/).click();
    await check('Job', 'Which options were taken?');
    await phone.answer('Mark it accepted');
    await phone.tap('Set to today');
    await check('Job', 'Clear date');
    await visit('All 10 photos', 'Photos', 'Before photos');
    await visit('All 10 time entries', 'TimeEntries', '1 h 0 min');
    await pay('200');
    await phone.tap('Call it off');
    await phone.answer('Call the job off');
    await check('Job', 'Put it back on');
    await visit('Refund', 'Refund', 'can be given back');
    await phone.tap('Put it back on');
    await phone.tap('Complete');
    await phone.tap('Create invoice');
    await check('Job', 'Let the rest go');
    await visit('Bill what was used', 'BillUsed', 'Quoted');
    await pay('99,000');
    await check('Payment', 'Is that right?');
    await phone.answer('Change it');
    await phone.tap('Back');
    await phone.answer('Discard changes');
    await phone.sees('Let the rest go');
    await phone.tap('Back');
    await phone.tap('New estimate');
    await phone.pick('Marine');
    await phone.choose('Finish', 'sp5');
    await check('Estimate', 'The same');
    await phone.tap('Back');
    await phone.tab('Settings');
    await visit('Presets', 'Presets', LONG_NAME);

    expect(faults).toEqual([]);
    expect(SCREEN_NAMES.length).toBeGreaterThan(10);
    expect(SCREEN_NAMES.filter((name) => !visited.has(name))).toEqual([]);
  },
);
