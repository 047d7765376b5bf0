import { readFileSync } from 'node:fs';
import { documentHtml } from '../../rules/document/html.js';
import { firstPage, pdfInfo, pdfText, redBox } from '../support/pdf.js';
import { drawPicture } from '../support/pictures.js';
import { acceptedJob, customer, invoice, job, pricedBusiness } from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer('Harbor Boatyard');

/** Prints the template as a phone does, to a PDF that has text. */
async function print(html) {
  const page = await world.browser.newPage();
  await page.setContent(html);
  return page.pdf({ preferCSSPageSize: true });
}

const previewed = async (phone) => print(await phone.page.locator('iframe').getAttribute('srcdoc'));

async function sharedPdf(phone) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  return { name: download.suggestedFilename(), pdf: readFileSync(await download.path()) };
}

async function changeLogo(phone, picture) {
  await phone.tab('Settings');
  await phone.open(/^Business/);
  const shown = () => phone.page.evaluate(() => document.querySelector('img[src^=blob]')?.src);
  const had = await phone.text('Change logo').or(phone.text('Choose logo')).innerText();
  const before = had === 'Change logo' && (await until(shown));
  await phone.upload(had, await drawPicture(phone.page, picture));
  await until(async () => ![before, undefined].includes(await shown()));
}

test('the customer sees the price, tax and total as on screen, names as typed, and nothing private', async () => {
  const jose = customer('José Nguyễn', { notes: 'Slow payer' });
  const quoted = job(jose, { notes: 'Gate code 4411', description: '<script>alert(1)</script>' });
  const phone = await world.ownerWith([jose, quoted], {
    settings: pricedBusiness({ name: 'Peña & Sons <Yard>' }),
  });
  await phone.openJob('José Nguyễn');
  await phone.tap('Send PDF');
  const text = pdfText(await previewed(phone)).normalize();
  expect(text).toMatch(/Price +\$630\.00\s+Tax 8\.25% +\$51\.98\s+Total +\$681\.98/);
  for (const typed of [
    'Peña & Sons <Yard>',
    'José Nguyễn',
    '<script>alert(1)</script>',
    '12 Dock Road',
    '255 sq ft',
  ])
    expect(text).toContain(typed);
  expect(text.match(/\$[\d.,]+/g)).toHaveLength(3);
  expect(text).not.toMatch(/markup|20%|labor|2\.75|1,275|4411|Slow payer/i);
});

test('a paid invoice shows its own number, dates and method', async () => {
  const done = acceptedJob(harbor, 'completed');
  const phone = await world.ownerWith([
    harbor,
    job(harbor),
    done,
    invoice(done, { status: 'paid', method: 'venmo', paidDate: '2020-01-09' }),
  ]);
  await phone.openJob('Estimate 2');
  await phone.tap('Send PDF', phone.role('group', 'Invoice 1'));
  expect(pdfText(await previewed(phone))).toMatch(
    /Invoice 1[^]*Jan 1, 2020[^]*Jan 15, 2020[^]*\$681\.98[^]*Paid · Jan 9, 2020 · Venmo/,
  );
});

test('a usual estimate is one page, and 60 lines of terms run on whole', async () => {
  const terms = (count) =>
    Array.from(
      { length: count },
      (_, n) => `Term ${n + 1}. The site must be clear and have water.`,
    ).join('\n');
  const pdfWith = (count) =>
    print(
      documentHtml({
        kind: 'estimate',
        label: '12',
        date: '2027-03-01',
        business: {
          name: 'Gulf Coast Blasting',
          address: '4 Yard Road\nMobile, AL',
          phone: '555-0100',
          terms: terms(count),
        },
        customer: harbor.payload,
        work: job(harbor, { description: 'Hull to bare metal.' }).payload,
        total: 681.98,
      }),
    );
  expect(pdfInfo(await pdfWith(6))).toEqual({ pages: 1, size: '612 x 792' });
  const long = await pdfWith(60);
  expect(pdfText(long).match(/Term \d+\. The site must be clear and have water\./g)).toHaveLength(
    60,
  );
  expect(
    pdfText(long)
      .split('\f')
      .filter((page) => page.trim()),
  ).toHaveLength(pdfInfo(long).pages);
});

test('wide, tall, transparent and 12-megapixel logos keep their shape and fit the page', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  for (const [picture, redWidth, redHeight] of [
    [{ width: 3000, height: 300 }, 180, 18],
    [{ width: 300, height: 1200 }, 18, 72],
    [{ width: 500, height: 500, transparent: true }, 72, 22],
    [{ width: 4000, height: 3000, type: 'jpeg' }, 96, 72],
  ]) {
    await changeLogo(phone, picture);
    await phone.tap('Save');
    await phone.openJob('Harbor Boatyard');
    await phone.tap('Send PDF');
    const { pdf } = await sharedPdf(phone);
    const { width, height } = redBox(pdf);
    expect(Math.max(Math.abs(width - redWidth), Math.abs(height - redHeight))).toBeLessThanOrEqual(
      3,
    );
    expect(pdfInfo(pdf).pages).toBe(1);
    await phone.answer('Not yet');
    await phone.tap('Back');
    await phone.tap('Back');
  }
});

test('once sent, the document outlasts new prices, names and logo, until a revision says so', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)]);
  await changeLogo(phone, { width: 600, height: 200 });
  await phone.tap('Save');
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF');
  const sent = await sharedPdf(phone);
  await phone.answer('Mark as sent');
  await phone.sees('Mark accepted');
  await phone.tap('Back');

  await changeLogo(phone, { width: 200, height: 200 });
  await phone.type('Business name', 'Renamed Blasting');
  await phone.type('Labor rate', '200');
  await phone.tap('Save');
  await phone.tab('Customers');
  await phone.open('Harbor Boatyard');
  await phone.type('Name', 'Sold Marina');
  await phone.tap('Save');
  await phone.openJob('Sold Marina');
  await phone.tap('Send PDF');
  expect(firstPage((await sharedPdf(phone)).pdf).equals(firstPage(sent.pdf))).toBe(true);

  await phone.tap('Back');
  await phone.tap('Back to Draft');
  await phone.answer('Start revision');
  await phone.tap('Send PDF');
  const revised = pdfText(await previewed(phone));
  for (const words of [/Renamed Blasting/, /Revision +2/, /Sold Marina/])
    expect(revised).toMatch(words);
  expect([sent.name, (await sharedPdf(phone)).name]).toEqual([
    'Estimate-1.pdf',
    'Estimate-1-revision-2.pdf',
  ]);
});

test('sent offline, with a restart and a lost reply on the way, it is one email with the real number', async () => {
  const phone = await world.ownerWith([harbor]);
  await phone.cutServer(true);
  await phone.startEstimate('Marine', '255');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.tap('Send PDF');
  await phone.tap('Send');
  await phone.sees('Enter one email address');
  await phone.type("Customer's email", 'Offline@example.com');
  await phone.tap('Send');
  await phone.sees('Will send when online');
  await phone.page.reload();
  await phone.sees('Offline · 2 changes, 1 email waiting');

  await phone.page.route('**/send-pdf', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.cutServer(false);
  await until(() => world.mail.to('offline@example.com').length > 0);
  await phone.page.reload();
  await phone.openJob('Estimate 1');
  await phone.sees(/^Emailed/);
  expect(world.mail.to('offline@example.com')).toMatchObject([
    { subject: 'Estimate 1 from Gulf Coast Blasting' },
  ]);
  await phone.tap('Send PDF');
  expect(
    firstPage((await sharedPdf(phone)).pdf).equals(
      firstPage(world.mail.to('offline@example.com')[0].attachments[0].content),
    ),
  ).toBe(true);
});

test('a refused address can be corrected, and a mail server that is down only delays the email', async () => {
  const typo = customer('Ridge Farms', { email: 'nobody@example.com' });
  const phone = await world.ownerWith([typo, job(typo)]);
  await phone.openJob('Ridge Farms');
  await phone.tap('Send PDF');
  await phone.tap('Send');
  await phone.sees('Not sent to nobody@example.com');

  world.mail.down = true;
  await phone.tap('Send PDF');
  await phone.type("Customer's email", 'ridge@example.com');
  const [response] = await Promise.all([
    phone.page.waitForResponse('**/send-pdf'),
    phone.tap('Send'),
  ]);
  world.mail.down = false;
  expect(response.status()).toBe(503);
  await phone.sees(/^Emailed/);
  await phone.seesNo('Not sent to');
  expect(world.mail.to('ridge@example.com')).toHaveLength(1);
  expect(await phone.account.records('customer')).toMatchObject([
    { payload: { email: 'ridge@example.com' } },
  ]);
});
