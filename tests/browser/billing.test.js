// From acceptance to a paid invoice, with the slips that happen on the way.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import {
  acceptedJob,
  change,
  customer,
  editOf,
  invoice,
  job,
  payment,
} from '../support/records.js';
import { pause, until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const time = Date.parse('2027-03-02T09:00:00-06:00');
const harbor = customer('Harbor Boatyard', { phone: '(251) 555-0142 ext 7' });
// $1,185.00 before tax, and $1,282.76 with it.
const CAR = { areaSqft: 250, pricePerLb: 0.22, productionRate: 60, laborRate: 150, travelFee: 75 };

const amountOf = async (phone, label) =>
  /[$−][$\d,.]+/.exec(await phone.role('group', label).innerText())[0];

async function exported(phone, name) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(`Export ${name}`),
  ]);
  return Papa.parse(readFileSync(await download.path(), 'utf8'), { header: true }).data;
}

test('a $640 deposit and $400 of added work bill $1,715.76 with $1,075.76 due, on screen, PDF and export', async () => {
  const formula = customer('=1+1');
  const car = acceptedJob(formula, 'scheduled', { ...CAR, scheduledDate: '2027-03-02' });
  const phone = await world.ownerWith([formula, car], { time });
  await phone.open('=1+1');
  await phone.sees('$1,282.76');
  await phone.tap('Add payment');
  await phone.type('Amount', '$640');
  await phone.choose('Paid by', 'check');
  await phone.setDay('Paid on', '2028-03-01');
  await phone.tap('Save');
  await phone.sees('A payment cannot be dated after today.');
  await phone.setDay('Paid on', '2027-03-01');
  await phone.tap('Save');
  await phone.sees('$642.76');
  await phone.tap('Delete job');
  await phone.sees('A job with a payment cannot be deleted.');
  expect(await phone.page.getByRole('dialog').count()).toBe(0);

  await phone.tap('Complete');
  await phone.tap('Create invoice');
  await phone.sees(/^Invoice 1$/);
  await phone.tap('Add work');
  await phone.type('Description', 'Epoxy primer');
  await phone.type('Price', '400');
  await phone.tap('Save');
  await phone.sees('Estimate, revision 2');
  expect([await amountOf(phone, 'Amount'), await amountOf(phone, 'Balance due')]).toEqual([
    '$1,715.76',
    '$1,075.76',
  ]);
  await phone.tap('Send PDF', phone.role('group', 'Invoice 1'));
  expect(await phone.page.frameLocator('iframe').locator('.sheet').innerText()).toMatch(
    /\$1,185\.00[^]*Epoxy primer[^]*\$400\.00[^]*\$1,715\.76[^]*\$640\.00[^]*\$1,075\.76/,
  );
  await phone.tap('Back');
  await phone.role('button', 'Delete job').waitFor();
  await phone.tap('Back');
  await phone.role('tab', 'Today').waitFor();
  await phone.page.clock.fastForward(15 * 86_400_000);
  await phone.sees('Overdue invoices');
  expect(await phone.role('button', /^=1\+1/).innerText()).toMatch(
    /\$1,075\.76\s+left of \$1,715\.76/,
  );

  await phone.setOffline(true);
  await phone.open('=1+1');
  await phone.choose('Paid by', 'zelle');
  await phone.tap('Mark paid');
  await phone.sees('Paid by Zelle');
  expect(await amountOf(phone, 'Balance due')).toBe('$0.00');
  await phone.tap('Back');
  await phone.tab('Settings');
  expect(await exported(phone, 'invoices')).toMatchObject([
    {
      Invoice: '1',
      Customer: "'=1+1",
      'Before tax': '1585',
      Tax: '130.76',
      Total: '1715.76',
      Paid: '1715.76',
      Balance: '0',
    },
  ]);
  expect(await exported(phone, 'payments')).toMatchObject([
    { Date: '2027-03-01', Amount: '640', 'Paid by': 'Check' },
    { Date: '2027-03-17', Amount: '1075.76', 'Paid by': 'Zelle' },
  ]);
});

test('an unpaid invoice is corrected, withdrawn and issued again under its own number', async () => {
  const typo = customer('Harbour Botyard');
  const done = acceptedJob(typo, 'completed');
  const phone = await world.ownerWith([typo, done], { time });
  await phone.open('Harbour Botyard');
  await phone.tap('Create invoice');
  await phone.sees(/^Invoice 1$/);
  await phone.setDay('Due date', '2027-03-01');
  await phone.sees('It cannot fall due before it was issued, on Mar 2, 2027.');

  await phone.tap('Correct invoice');
  await phone.tap('Edit customer');
  await phone.type('Name', 'Harbor Boatyard');
  await phone.type('Billing address', 'PO Box 9');
  await phone.tap('Save');
  await phone.type('Site address', '14 Dock Road');
  await phone.tap('Save the correction');
  const stored = async () => (await phone.account.records('invoice'))[0];
  await until(async () => (await stored()).payload.issuedAs.work.siteAddress === '14 Dock Road');
  expect(await stored()).toMatchObject({
    number: 1,
    payload: {
      dueDate: '2027-03-16',
      issuedAs: { customer: { name: 'Harbor Boatyard', billingAddress: 'PO Box 9' } },
    },
  });

  await phone.tap('Withdraw invoice');
  await phone.answer('Withdraw it');
  await until(async () => (await stored()).deleted);
  await phone.sees('Invoice 1 was withdrawn');
  await phone.page.clock.fastForward(86_400_000);
  await phone.tap('Create invoice');
  await phone.sees('takes new dates: issued Mar 3, 2027, due Mar 17, 2027.');
  await phone.answer('Issue it again');
  await phone.sees(/^Invoice 1$/);
  await phone.choose('Paid by', 'cash');
  await phone.tap('Mark paid');
  await phone.tap('Mark unpaid');
  await phone.sees('This erases “Paid by Cash on Mar 3, 2027”.');
  await phone.answer('Cancel');
  await until(async () => (await stored()).payload.status === 'paid');
  expect(await phone.account.records('invoice')).toMatchObject([{ number: 1, deleted: false }]);
});

test('a forgotten timer shows on Today and is put right, and time can be added and removed', async () => {
  const working = acceptedJob(harbor, 'in_progress', { scheduledDate: '2027-03-09' });
  const timer = change('timeEntry', { jobId: working.id, start: '2027-02-26T08:00:00-06:00' });
  const phone = await world.ownerWith(
    [harbor, working, timer, job(harbor, { estimateStatus: 'sent' })],
    { time },
  );
  await phone.open('1 estimate awaits an answer');
  await phone
    .role('radio', 'Sent 1')
    .and(phone.page.getByRole('radio', { checked: true }))
    .waitFor();
  await phone.tab('Today');
  await phone.open(/Timer running 97 h/);
  await phone.tap('Say when work stopped');
  await phone.choose('Stopped at', { label: '7:00 AM' });
  await phone.tap('Save');
  await phone.sees('Work cannot stop before it started.');
  await phone.choose('Stopped at', { label: '4:30 PM' });
  await phone.tap('Save');
  await phone.sees('Feb 26, 8:00 AM to 4:30 PM');

  await phone.tap('Add time');
  await phone.setDay('Started on', '2027-03-01');
  await phone.choose('Started at', { label: '1:00 PM' });
  await phone.choose('Stopped at', { label: '2:15 PM' });
  await phone.tap('Save');
  await phone.sees('9 h 45 min');
  for (const day of ['Feb 26', 'Mar 1']) {
    await phone.open(`Edit time for Me, ${day}`);
    await phone.tap('Remove this time');
    await phone.answer('Remove');
    await phone.seesNo('Remove this time');
  }
  await phone.sees(/^Scheduled$/);
  await phone.tap('Complete');
  await phone.tap('Back to Scheduled');
  await phone.sees(/^Scheduled$/);
});

test('a customer is reached from the job, lists their jobs, and is not added twice by mistake', async () => {
  const done = acceptedJob(harbor, 'completed', { siteAddress: '12 Dock Road & Pier #4' });
  const phone = await world.ownerWith([harbor, done, invoice(done), payment(done, 100)]);
  await phone.tab('Customers');
  await phone.tap('Add customer');
  await phone.type('Phone', '+1 251 555 0142');
  await phone.sees('Harbor Boatyard is already a customer.');
  await phone.tap('Open Harbor Boatyard');
  await phone.tap('Delete customer');
  await phone.sees('This customer has jobs');
  await phone.open('Estimate 1 · Invoice 1');

  await phone.page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await phone.tap('Text Harbor Boatyard');
  await until(() => phone.page.evaluate(() => Boolean(window.opened)));
  expect(await phone.page.evaluate(() => window.opened)).toBe('sms:2515550142');
  await phone.tap('Map of the site');
  await until(() => phone.page.evaluate(() => !window.opened.startsWith('sms:')));
  expect(await phone.page.evaluate(() => window.opened)).toBe(
    'geo:0,0?q=12%20Dock%20Road%20%26%20Pier%20%234',
  );
});

test('numbers start where the owner says, and none is given twice', async () => {
  const phone = await world.ownerWith([harbor, job(harbor), job(harbor)]);
  await phone.tab('Settings');
  await phone.open('Numbering');
  await phone.type('Next estimate number', '2');
  await phone.tap('Save');
  await phone.sees('Number 2 has been given. Enter 3 or more.');
  await phone.type('Next estimate number', '1,042');
  await phone.tap('Save');
  await phone.startEstimate('Marine', '255');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees(/^Estimate 1042$/);
});

test('opening a job pulls what another phone did, and a log entry opens its job and is dismissed', async () => {
  const sent = job(harbor, { estimateStatus: 'sent' });
  const phone = await world.ownerWith([harbor, sent]);
  await phone.tab('Jobs');
  await pause(1000);
  await phone.account.push([editOf(sent, { estimateStatus: 'accepted' })]);
  await (
    await world.server.signIn(phone.account.email)
  ).push([editOf(sent, { estimateStatus: 'declined' })]);
  await phone.open('Harbor Boatyard');
  await phone.sees(/^Accepted$/);
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.open(/^Conflict log/);
  await phone.tap('Open Estimate 1 for Harbor Boatyard');
  await phone.sees('Add work');
  await phone.tap('Back');
  await phone.tap('Dismiss Estimate 1 for Harbor Boatyard');
  await phone.sees('No conflicts');
});

test('a job from a newer release says so, and a screen that fails keeps its way back', async () => {
  const draft = job(harbor);
  const phone = await world.ownerWith([harbor, draft, job(harbor, { siteAddress: '1 Mill Lane' })]);
  await phone.page.route('**/sync', async (route) => {
    const json = await (await route.fetch()).json();
    const newer = { ...editOf(draft, { jobType: 'aviation' }), number: 1 };
    await route.fulfill({ json: { ...json, changes: [newer] } });
  });
  await phone.openJob('1 Mill Lane');
  await phone.tap('Back');
  await phone.open(/Estimate 1\s*Update the app to see this/);
  await phone.sees('A newer version of the app saved this job.');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('Back');

  // The job's screen is the only one that draws a list of its photos' phases.
  await phone.page.evaluate(() => {
    const { entries } = Object;
    Object.entries = (object) =>
      object?.during && window.isBroken ? object.missing.entries : entries(object);
    window.isBroken = true;
  });
  await phone.open('1 Mill Lane');
  await phone.sees('This screen could not be shown');
  await phone.tap('Back');
  await phone.page.evaluate(() => void (window.isBroken = false));
  await phone.openJob('1 Mill Lane');
  expect(await amountOf(phone, 'Total')).toBe('$681.98');
});
