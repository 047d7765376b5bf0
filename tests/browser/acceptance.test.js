// The spec's twelve acceptance checks, in Chromium on the real server.
import { hourlyPeriods } from '../support/forecastSource.js';
import { pdfInfo, redBox } from '../support/pdf.js';
import { drawPicture } from '../support/pictures.js';
import { acceptedJob, business, crew, customer, invoice, job } from '../support/records.js';
import { newEmail } from '../support/server.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();

const time = Date.parse('2027-03-02T09:00:00-06:00');
const [yesterday, today, tomorrow] = ['2027-03-01', '2027-03-02', '2027-03-03'];
const harbor = customer('Harbor Boatyard', { email: 'yard@example.com' });
const ridge = customer('Ridge Farms');
const [sam, lee] = [crew('Sam'), crew('Lee')];
const site = { lat: 33.211, lon: -87.566 };

beforeEach(() => {
  world.forecasts.periods = hourlyPeriods(
    time,
    (start) => start.getTime() === Date.parse(`${tomorrow}T10:00:00-06:00`) && { rh: 90 },
  );
});

test('acceptance check 1: a fresh account opens on an empty Today', async () => {
  const phone = await world.openPhone();
  await world.signInByHand(phone, newEmail());
  await phone.type('Business name', 'Gulf Coast Blasting');
  await phone.tap('Save and start');
  await phone.sees('Enter $0 to $10,000 an hour.');
  await phone.type('Labor rate', '80');
  await phone.tap('Save and start');
  await phone.sees('No work yet');
  expect(await phone.role('button', 'New estimate').isVisible()).toBe(true);
});

test('acceptance check 2: 100 sq ft, flat and light, comes to $312', async () => {
  const phone = await world.ownerWith([], { settings: [business({ taxPct: 0 })] });
  await phone.startEstimate('Commercial', '100');
  await phone.pick('Light');
  await phone.totalIs('Enter the media price');
  await phone.type('Price of crushed glass', '0.50');
  await phone.totalIs('$312.00');
  await phone.totalIs('300 lb · 0.75 h');
  expect(await phone.role('group', 'Subtotal').innerText()).toContain('$260.00');
});

test('acceptance check 3: an estimate and three photos made offline reach the server', async () => {
  const phone = await world.ownerWith([harbor], { permissions: ['camera'] });
  await phone.setOffline(true);
  await phone.startEstimate('Marine', '255');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees(/^Estimate D-/);
  await phone.tap('Take photo');
  await phone.sees('Choose from library');
  for (const count of [1, 2, 3]) {
    await phone.tap('Take photo');
    await phone.sees(`${count} saved`);
  }
  await phone.tap('Back');
  await phone.role('button', 'Before photo 3').waitFor();
  await phone.tap('Back');
  await phone.sees('Offline · 4 changes, 3 uploads waiting');
  expect(await phone.account.records('job')).toEqual([]);

  await phone.setOffline(false);
  await phone.seesNo(/waiting|Offline/);
  expect(await phone.account.records('job')).toMatchObject([
    { number: 1, payload: { total: 681.98, estimateStatus: 'draft' } },
  ]);
  const files = await Promise.all(
    (await phone.account.records('photo')).map(({ id }) =>
      phone.account.send('GET', `/photos/${id}`),
    ),
  );
  expect(files.map(({ body }) => body.toString('hex', 0, 2))).toEqual(['ffd8', 'ffd8', 'ffd8']);

  const second = await world.openPhone(await world.server.signIn(phone.account.email));
  await second.openJob('Estimate 1');
  await until(() =>
    second.page.evaluate(
      () =>
        [...document.querySelectorAll('img[src^=blob]')].filter((image) => image.naturalWidth > 0)
          .length === 3,
    ),
  );
});

test('acceptance check 4: Send PDF mails it with the logo, and the estimate becomes Sent', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await phone.tab('Settings');
  await phone.open(/^Business/);
  await phone.upload('Choose logo', await drawPicture(phone.page, { width: 600, height: 200 }));
  await phone.sees('Change logo');
  await phone.tap('Save');
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF');
  await phone.tap('Send');
  await phone.sees(/^Emailed/);
  await phone.sees(/^Sent$/);

  const [{ subject, attachments }] = world.mail.to('yard@example.com');
  expect(subject).toBe('Estimate 1 from Gulf Coast Blasting');
  expect(pdfInfo(attachments[0].content)).toEqual({ pages: 1, size: '612 x 792' });
  expect(redBox(attachments[0].content).width).toBeGreaterThan(170);
});

test("acceptance check 5: accepted and scheduled for today, it is under Today's jobs with its crew", async () => {
  const phone = await world.ownerWith([harbor, job(harbor, { estimateStatus: 'sent' })], { time });
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Mark accepted');
  await phone.setDay('Job date', today);
  await phone.tap('Add crew member');
  await phone.type('Name', 'Sam');
  await phone.tap('Save');
  await phone.role('button', 'Take Sam off this job').waitFor();
  await phone.tap('Back');
  await phone.tab('Today');
  await phone.sees("Today's jobs");
  expect(await phone.role('button', /^Harbor Boatyard/).innerText()).toMatch(
    /Marine · Sam[^]*Add location for forecast/,
  );
});

test("acceptance check 6: a worker's filter lists only their jobs and alerts", async () => {
  const booked = (forCustomer, worker) =>
    acceptedJob(forCustomer, 'scheduled', {
      ...site,
      scheduledDate: tomorrow,
      crewIds: [worker.id],
    });
  const phone = await world.ownerWith(
    [harbor, ridge, sam, lee, booked(harbor, sam), booked(ridge, lee)],
    { time },
  );
  await until(async () => (await phone.text(/^Flash rust risk/).count()) === 2);
  await phone.pick('Lee');
  await phone.seesNo('Harbor Boatyard');
  expect([
    await phone.text('Ridge Farms').count(),
    await phone.text(/^Flash rust risk/).count(),
  ]).toEqual([2, 1]);
});

test('acceptance check 7: RH 90% at 10:00 tomorrow raises a flash rust alert, outdoors only', async () => {
  const booked = (forCustomer, outdoor) =>
    acceptedJob(forCustomer, 'scheduled', { ...site, scheduledDate: tomorrow, outdoor });
  const phone = await world.ownerWith([harbor, ridge, booked(harbor, true), booked(ridge, false)], {
    time,
  });
  await phone.sees('Weather alerts');
  expect(await phone.role('button', /Flash rust risk/).innerText()).toMatch(
    /Harbor Boatyard[^]*Wed, Mar 3\s+10 AM to 11 AM[^]*Humidity up to 90%[^]*steel/,
  );
});

test("acceptance check 8: Create invoice bills the estimate's total, once, and clears Ready to invoice", async () => {
  const phone = await world.ownerWith([harbor, acceptedJob(harbor, 'completed')], { time });
  await phone.sees('Ready to invoice');
  await phone.open('Harbor Boatyard');
  await phone.role('button', 'Create invoice').dblclick();
  await phone.sees(/^Invoice 1$/);
  await phone.tap('Back');
  await phone.seesNo('Ready to invoice');
  expect(await phone.account.records('invoice')).toMatchObject([
    { payload: { status: 'unpaid', total: 681.98, dueDate: '2027-03-16' } },
  ]);
});

function withInvoiceDueYesterday() {
  const done = acceptedJob(harbor, 'completed');
  return world.ownerWith([harbor, done, invoice(done, { dueDate: yesterday })], { time });
}

test('acceptance check 9: an invoice due yesterday is under Overdue', async () => {
  const phone = await withInvoiceDueYesterday();
  await phone.sees('Overdue invoices');
  expect(await phone.role('button', /^Harbor Boatyard/).innerText()).toMatch(
    /\$681\.98\s+Invoice 1 · 1 day late/,
  );
});

test('acceptance check 10: paid by check, it leaves Overdue and shows the method and date', async () => {
  const phone = await withInvoiceDueYesterday();
  await phone.open('Harbor Boatyard');
  await phone.choose('Paid by', 'check');
  await phone.tap('Mark paid');
  await phone.sees('Paid by Check on Mar 2, 2027');
  await phone.tap('Back');
  await phone.sees('Nothing due');
  expect(await phone.text('Overdue invoices').count()).toBe(0);
});

test('acceptance check 11: a second timer for the same crew member is refused', async () => {
  const phone = await world.ownerWith(
    [harbor, sam, acceptedJob(harbor, 'scheduled', { scheduledDate: today, crewIds: [sam.id] })],
    { time },
  );
  await phone.open('Harbor Boatyard');
  await phone.tap('Start timer');
  await phone.sees('In progress');
  await phone.tap('Start timer');
  await phone.sees('Sam already has a timer running on this job.');
  expect(await phone.text(/still running/).count()).toBe(1);
});

test('acceptance check 12: a new media price leaves a Sent estimate alone', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Mark as sent');
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.open('Media prices');
  await phone.type('Crushed glass', '0.40');
  await phone.tap('Save');
  await phone.openJob('Harbor Boatyard');
  expect(await phone.role('group', 'Total').innerText()).toContain('$681.98');
  await phone.tap("Duplicate at today's rates");
  await phone.totalIs('$1,013.22');
});
