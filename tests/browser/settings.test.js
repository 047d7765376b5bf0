// The owner's own presets, and the Settings that make a price fit the work.
import { PHONE, SMALL_PHONE } from '../support/browser.js';
import { acceptedJob, change, customer, job, pricedBusiness } from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer('Harbor Boatyard', { email: 'harbor@example.com' });

const stored = async (phone, entity) =>
  (await phone.account.records(entity))
    .filter(({ deleted }) => !deleted)
    .map(({ payload }) => payload);

async function openSettings(phone, page) {
  await phone.tab('Settings');
  await phone.open(new RegExp(`^${page}`));
}

const dialogCloses = ({ page }) => page.getByRole('dialog').waitFor({ state: 'detached' });

async function saveAsPreset(phone, name) {
  await phone.tap('Save as preset');
  await phone.type('Preset name', name);
  await phone.answer('Save preset');
  await dialogCloses(phone);
}

test('from a saved preset, wheels take two taps, and a log home two taps and the digits', async () => {
  const logHome = acceptedJob(harbor, 'completed', {
    jobType: 'residential',
    areaSqft: 1800,
    productionRate: 68,
  });
  const settings = pricedBusiness({ setupHours: 1.5, minimumCharge: 450 });
  const phone = await world.ownerWith([harbor, logHome], { settings });
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Add hours and media');
  await phone.type('Blasting hours', '265');
  await phone.tap('Save figures');
  await phone.sees('That is 265 h, where the estimate had 26.5 h.');
  await phone.answer('Change it');
  await dialogCloses(phone);
  await phone.tap('Cancel');
  await saveAsPreset(phone, 'Log home');
  await phone.tap('Back');
  await phone.tab('Today');

  await phone.tap('New estimate');
  await phone.pick('Auto');
  await phone.tap('Add extra');
  await phone.type('Description', 'Wheels');
  await phone.type('Quantity', '4');
  await phone.type('Price', '35');
  await phone.tap('Adjust rates');
  for (const rate of ['Travel fee', 'Setup hours', 'Minimum charge']) await phone.type(rate, '0');
  await saveAsPreset(phone, 'Drop-off wheels');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees(/^Estimate 2$/);
  await phone.tap('Back');

  await phone.tap('New estimate');
  const cards = phone.role('radiogroup', 'Your presets').getByRole('radio');
  await cards.first().waitFor();
  expect(await cards.allInnerTexts()).toEqual(['Drop-off wheels', 'Log home']);
  await phone.pick('Drop-off wheels');
  await phone.totalIs('$151.55');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees(/^Estimate 3$/);
  await phone.tap('Send PDF');
  await phone.tap('Send');
  await phone.sees(/^Emailed/);
  await phone.role('button', 'Delete job').waitFor();
  await phone.tap('Back');

  await phone.tap('New estimate');
  await phone.pick('Log home');
  await phone.role('textbox', 'Area in sq ft').and(phone.page.locator(':focus')).waitFor();
  await phone.page.keyboard.type('1800');
  await phone.totalIs('$5,312.91');
  await phone.tap('Save as preset');
  await phone.role('button', 'Save over Log home').waitFor();
  await phone.page.setViewportSize(SMALL_PHONE);
  expect(await phone.faults()).toEqual([]);
  await phone.page.setViewportSize(PHONE);
  await phone.answer('Cancel');
  await dialogCloses(phone);
  await phone.tap('Back');

  await openSettings(phone, 'Presets');
  await phone.type('Name', 'Rims', phone.role('group', 'Drop-off wheels'));
  await phone.tap('Remove Log home');
  await phone.answer('Remove');
  await phone.role('group', 'Log home').waitFor({ state: 'detached' });
  await phone.tap('Save');
  await until(async () => (await stored(phone, 'preset')).every(({ name }) => name === 'Rims'));
  expect(await stored(phone, 'keptRate')).toEqual([]);
  expect((await stored(phone, 'job')).map(({ total }) => total).sort()).toEqual(
    [151.55, 151.55, logHome.payload.total].sort(),
  );
});

test('the nozzle and the usual terms are set in Settings, and the nozzle changes nothing until taken', async () => {
  const phone = await world.ownerWith();
  await openSettings(phone, 'Business');
  await phone.choose('Nozzle', 'No. 4');
  await phone.type('Hours a day', '6');
  await phone.flip('Travel and setup each day');
  await phone.type('Estimates are valid for', '30');
  await phone.type('Usual deposit', '250');
  await phone.choose('Usual deposit, in', 'dollars');
  await phone.type('Days to pay', '21');
  await phone.tap('Save');
  await until(async () => (await stored(phone, 'business'))[0].nozzle);
  expect(await stored(phone, 'business')).toMatchObject([
    {
      nozzle: 4,
      nozzlePsi: 100,
      hoursPerDay: 6,
      chargesEachDay: true,
      validDays: 30,
      deposit: { by: 'dollars', value: 250 },
      daysToPay: 21,
    },
  ]);

  await phone.startEstimate('Commercial', '1000');
  await phone.pick('Heavy');
  await phone.sees('Your No. 4 passes 494 lb/h, so this takes 14.25 h');
  await phone.totalIs('$2,649.96');
  await phone.tap('Use it');
  await phone.totalIs('$3,494.31');
  await phone.seesNo('Your No. 4 passes');
});

test('a media is added by the ton, and a price by the ton is the same by the bag', async () => {
  const phone = await world.ownerWith();
  await openSettings(phone, 'Media prices');
  const adding = phone.role('group', 'Add a media');
  await phone.type('Name', 'Copper slag', adding);
  await phone.type('Price', '300', adding);
  await phone.choose('Price, bought by', 'per ton');
  await phone.type('Garnet', '289.95');
  await phone.choose('Garnet, bought by', 'per ton');
  await phone.type('Use of garnet', '60');
  await phone.tap('Save');
  await openSettings(phone, 'Media prices');
  expect([await phone.typed('Garnet'), await phone.typed('Use of garnet')]).toEqual([
    '289.95',
    '60',
  ]);
  await phone.choose('Garnet, bought by', 'per bag');
  await until(async () => (await phone.typed('Garnet')) === '7.24875');
  await phone.type('Plastic', '42');
  await phone.tap('Save');
  await phone.sees('Plastic comes to $42.00/lb');
  await phone.answer('Save anyway');
  await until(async () => (await stored(phone, 'mediaType')).length === 5);
  expect(await stored(phone, 'mediaType')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ name: 'Copper slag', pricePerLb: 0.15, boughtBy: 'ton' }),
      expect.objectContaining({ name: 'Garnet', pricePerLb: 0.144975, boughtBy: 'bag' }),
    ]),
  );
});

test('100 media of your own draw no more fields than ten, and any can be found and priced', async () => {
  const own = Array.from({ length: 100 }, (_, n) =>
    change('mediaType', { name: `Blend ${n}`, pricePerLb: 0.3 }),
  );
  const phone = await world.ownerWith(own);
  await openSettings(phone, 'Media prices');
  await phone.sees('Showing 10 of 100.');
  expect(await phone.role('group', /^Blend/).count()).toBe(10);
  await phone.type('Find a media of your own', 'blend 57');
  const price = (text) => phone.type('Price', text, phone.role('group', 'Blend 57'));
  await price('lots');
  await phone.type('Find a media of your own', 'blend 99');
  await phone.tap('Save');
  await phone.sees('Enter one number');
  await price('0.45');
  await phone.tap('Save');
  await until(async () =>
    (await stored(phone, 'mediaType')).some(
      (media) => media.name === 'Blend 57' && media.pricePerLb === 0.45,
    ),
  );
});

test('10600 typed for 1060 can be put right, to any number above the last one given', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  for (const number of ['10600', '1060']) {
    await openSettings(phone, 'Numbering');
    await phone.type('Next estimate number', '1');
    await phone.sees('Number 1 has been given. Enter 2 or more.');
    await phone.type('Next estimate number', number);
    await phone.tap('Save');
    await until(
      async () => (await stored(phone, 'business'))[0].firstEstimateNumber === Number(number),
    );
  }
  const { results } = await phone.account.sync([job(harbor)]);
  expect(results[0].record.number).toBe(1060);
});
