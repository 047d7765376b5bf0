// Redraws the pictures in docs/images from the real app, on made-up records.
import { execFileSync } from 'node:child_process';
import { BUSINESS_DETAILS } from '../bench/history.js';
import { startWorld } from '../tests/support/browser.js';
import { hourlyPeriods } from '../tests/support/forecastSource.js';
import {
  acceptedJob,
  crew,
  customer,
  invoice,
  job,
  pricedBusiness,
  repriced,
} from '../tests/support/records.js';
import { beamsBid } from '../tests/support/sampleJobs.js';
import { ensureWebApp } from './setup.js';

const FOLDER = 'docs/images';
const time = Date.parse('2027-03-02T06:30:00-06:00');

const [sam, lee] = ['Sam', 'Lee'].map(crew);
const harbor = customer('Harbor Boatyard', { email: 'yard@example.com', phone: '251-555-0117' });
const [ridge, lofts, classic, delta] = [
  'Ridge Farms',
  'Main Street Lofts',
  'Classic Auto',
  'Delta Hauling',
].map((name) => customer(name));
const trailer = acceptedJob(ridge, 'completed', {
  areaSqft: 520,
  consumptionRate: 7,
  pricePerLb: 0.15,
  productionRate: 60,
});
const site = { lat: 30.69, lon: -88.04 };
const builders = customer('Mill Road Builders', { email: 'bids@example.com' });
const bid = beamsBid(
  job(builders, { title: 'Warehouse beams', siteAddress: '14 Mill Road', validDays: 30 }),
);
const records = [
  builders,
  repriced(bid, { surfaces: bid.payload.surfaces.filter(({ id }) => id !== 'rail') }),
  ...[
    sam,
    lee,
    harbor,
    ridge,
    lofts,
    classic,
    delta,
    trailer,
    invoice(trailer, { dueDate: '2027-02-27' }),
  ],
  acceptedJob(lofts, 'scheduled', {
    ...site,
    jobType: 'commercial',
    siteAddress: '88 Main Street',
    scheduledDate: '2027-03-02',
    crewIds: [sam.id],
  }),
  acceptedJob(delta, 'scheduled', { ...site, scheduledDate: '2027-03-05', crewIds: [lee.id] }),
  acceptedJob(classic, 'completed', {
    areaSqft: 60,
    consumptionRate: 7,
    productionRate: 30,
    completedDate: '2027-03-01',
  }),
];

ensureWebApp();
const world = await startWorld();
try {
  world.forecasts.periods = hourlyPeriods(
    time,
    (start) => start - time < 2 * 3_600_000 && { rh: 91, temperature: 44 },
  );
  const phone = await world.ownerWith(records, {
    time,
    settings: pricedBusiness(BUSINESS_DETAILS),
    deviceScaleFactor: 1.5,
  });
  const shoot = (name) => phone.page.screenshot({ path: `${FOLDER}/${name}.png` });

  await phone.sees(/^Flash rust$/);
  await shoot('today');
  await phone.tab('Settings');
  await phone.open(/^Business/);
  await phone.upload('Choose logo', 'assets/icon.png');
  await phone.sees('Change logo');
  await phone.tap('Save');

  await phone.startEstimate('Marine', '255');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.role('button', 'Customer: Harbor Boatyard').waitFor();
  await shoot('estimate');
  await phone.tap('Add extra');
  await phone.type('Description', 'Epoxy barrier coat');
  await phone.type('Price', '450');
  await phone.tap('Done');
  await phone.type('Site address', '12 Dock Road');
  await phone.type('Work description', 'Strip the bottom paint from a 30 ft hull, and seal it.');
  await phone.role('textbox', 'Work description').blur();
  await phone.sees('Epoxy barrier coat');
  await phone.sees('Subtotal');
  await phone.role('group', 'Price').evaluate((panel) => panel.scrollIntoView({ block: 'end' }));
  await shoot('price');
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.openJob('Warehouse beams');
  await phone.tap('Send PDF');
  const printer = await world.browser.newPage();
  await printer.setContent(
    (await phone.page.locator('iframe').getAttribute('srcdoc')).replace('sheet on-phone', 'sheet'),
  );
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  execFileSync('pdftoppm', ['-png', '-r', '90', '-singlefile', '-', `${FOLDER}/pdf`], {
    input: pdf,
  });

  const touch = await world.openPhone(await world.server.signIn(phone.account.email), {
    time,
    deviceScaleFactor: 1.5,
    hasTouch: true,
    isMobile: true,
  });
  await touch.open(/^Install this app/);
  await touch.page.getByRole('dialog').waitFor();
  await touch.page.waitForTimeout(500);
  await touch.page.screenshot({ path: `${FOLDER}/install.png` });
} finally {
  await world.stop();
}
