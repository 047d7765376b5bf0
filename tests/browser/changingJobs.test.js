// Jobs whose bill changes after acceptance, or which fall through.
import { acceptedJob, customer, extra, job, payment, repriced } from '../support/records.js';
import { beamsBid } from '../support/sampleJobs.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const time = Date.parse('2027-03-02T09:00:00-06:00');
const harbor = customer('Harbor Boatyard');

const shows = (phone, label, amount) =>
  phone.role('group', label).getByText(amount, { exact: true }).last().waitFor();

test('with no signal, an expired bid is accepted with SP 10 and primer, and invoiced at $5,882.33', async () => {
  const bid = beamsBid(
    job(harbor, {
      estimateStatus: 'sent',
      sentDate: '2027-02-10',
      validDays: 14,
      deposit: { by: 'percent', value: 25 },
    }),
  );
  const phone = await world.ownerWith([harbor, bid], { time });
  await phone.openJob('Harbor Boatyard');
  await phone.setOffline(true);
  await phone.sees('Sent 20 days ago');
  await phone.sees(/^Expired$/);
  await phone.tap('Mark accepted');
  await phone.flip('Beams · SP 7 · Coal slag');
  await shows(phone, 'Total', '$1,704.24');
  await phone.flip('Beams · SP 10 · Coal slag');
  await phone.flip('Primer');
  await shows(phone, 'Total', '$5,882.33');
  await phone.answer('Mark it accepted');

  await phone.tap('Add payment');
  await phone.tap('Deposit: $1,470.58');
  await phone.choose('Paid by', 'check');
  await phone.tap('Save');
  await phone.tap('Show details');
  await phone.tap('Add a PO or reference');
  await phone.type('PO or reference', 'PO 4471');
  await phone.tap('Save');
  await phone.tap('Complete');
  await phone.tap('Create invoice');
  await shows(phone, 'Amount', '$5,882.33');
  await shows(phone, 'Balance due', '$4,411.75');
  expect(await phone.screenText()).not.toMatch(/SP 7|Rail/);
  await phone.tap('Send PDF', phone.page.getByRole('group', { name: /^Invoice/ }));
  const printed = await phone.page.frameLocator('iframe').locator('.sheet').innerText();
  expect(printed).toMatch(/PO 4471[^]*SP 10[^]*\$1,515\.60[^]*\$1,120\.00[^]*\$5,882\.33/);
  expect(printed).not.toMatch(/SP 7|Rail/);

  await phone.setOffline(false);
  await until(async () => (await phone.account.records('invoice'))[0]?.payload.total === 5882.33);
});

test('a job is called off, part of its deposit refunded, and Today has nothing of it', async () => {
  const booked = acceptedJob(harbor, 'scheduled', { scheduledDate: '2027-03-02' });
  const phone = await world.ownerWith([harbor, booked, payment(booked, 200)], { time });
  await phone.open('Harbor Boatyard');
  await phone.tap('Call it off');
  await phone.answer('Call the job off');
  await shows(phone, 'Deposit kept', '$200.00');
  await phone.tap('Refund');
  await phone.type('Amount', '250');
  await phone.choose('Refunded by', 'cash');
  await phone.tap('Save');
  await phone.sees('Refund $200.00 at most.');
  await phone.type('Amount', '150');
  await phone.tap('Save');
  await shows(phone, 'Deposit kept', '$50.00');
  await phone.tap('Back');
  await phone.role('tab', 'Today').waitFor();
  await phone.seesNo('Harbor Boatyard');
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Put it back on');
  await shows(phone, 'Balance due', '$631.98');
});

test('an invoice bills what was used, follows its customer, questions odd payments and lets the rest go', async () => {
  const done = repriced(acceptedJob(harbor, 'completed'), {
    extras: [extra('Hand work', 16, 90, { unit: 'h' })],
  });
  const phone = await world.ownerWith([harbor, done], { time });
  await phone.open('Harbor Boatyard');
  await phone.tap('Create invoice');
  await shows(phone, 'Amount', '$2,240.78');
  await phone.tap('Bill what was used');
  await phone.type('Hand work', '21.5');
  await phone.sees('It was $2,240.78.');
  await phone.tap('Save');
  await shows(phone, 'Amount', '$2,776.61');

  await phone.tap('Correct invoice');
  await phone.tap('Edit customer');
  await phone.type('Name', 'Harbor Trust');
  await phone.flip('Tax exempt');
  await phone.tap('Save');
  await shows(phone, 'Harbor Trust', '$2,565.00');
  await phone.tap('Back');
  await phone.answer('Save changes');
  await shows(phone, 'Amount', '$2,565.00');

  await phone.tap('Add payment');
  await phone.type('Amount', '25600');
  await phone.choose('Paid by', 'check');
  await phone.type('Paid on', '2017-03-02');
  await phone.tap('Save');
  await phone.sees(/well over the \$2,565\.00[^]*Mar 2, 2017 is more than/);
  await phone.answer('Change it');
  await phone.type('Amount', '2560');
  await phone.type('Paid on', '2027-03-02');
  await phone.tap('Save');
  await phone.tap('Let the rest go');
  await phone.answer('Let it go');
  await phone.sees('Paid by Check');
  await until(async () => (await phone.account.records('invoice'))[0]?.payload.status === 'paid');
  expect((await phone.account.records('invoice'))[0].payload).toMatchObject({
    total: 2560,
    issuedAs: { customer: { name: 'Harbor Trust' } },
  });
});
