import { readFileSync } from 'node:fs';
import { documentOf, freezeParties } from '../../rules/document/content.js';
import { documentHtml } from '../../rules/document/html.js';
import { readPayload } from '../../rules/records/validate.js';
import { findFaults } from '../support/audit.js';
import { SMALL_PHONE } from '../support/browser.js';
import { firstPage, inkByPage, pdfInfo, pdfText, redBox } from '../support/pdf.js';
import { drawPicture } from '../support/pictures.js';
import {
  acceptedJob,
  customer,
  extra,
  invoice,
  job,
  payment,
  pricedBusiness,
  repriced,
} from '../support/records.js';
import { beamsBid, sampleJobs } from '../support/sampleJobs.js';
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

const onJob = (phone) => phone.role('button', 'Delete job').waitFor();

async function sheetFaults({ page }) {
  await page.frameLocator('iframe').locator('.sheet').waitFor();
  return page.frames()[1].evaluate(findFaults);
}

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
  expect(text).toMatch(
    /Abrasive blasting +\$630\.00\s+255 sq ft · Crushed glass\s+Tax 8\.25% +\$51\.98\s+Total +\$681\.98/,
  );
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
    /Invoice 1[^]*Jan 1, 2020[^]*Jan 15, 2020[^]*\$681\.98[^]*Paid · Jan 9, 2020 · Venmo[^]*Paid in full/,
  );
});

const PARAGRAPH = 'The site must be clear and have water. '.repeat(49).slice(0, 1900);
const numbered = (count, words) => Array.from({ length: count }, (_, n) => words(n + 1)).join('\n');

function estimateHtml(quoted, terms, name = 'Gulf Coast Blasting') {
  const business = { name, address: '4 Yard Road\nMobile, AL', terms };
  const read = { ...readPayload(quoted), number: 12 };
  const parties = freezeParties('estimate', { business, customer: harbor.payload, job: read });
  return documentHtml(
    documentOf('estimate', { job: read, payments: [], parties, today: '2027-03-01' }),
  );
}

/** Each page's text, less the footer that it must have. */
async function printedPages(quoted, terms) {
  const name = 'Peña "&" Sons </style>';
  const pdf = await print(estimateHtml(quoted, terms, name));
  expect(pdfInfo(pdf).size).toBe('612 x 792');
  const pages = pdfText(pdf).normalize().split('\f').slice(0, -1);
  return pages.map((page, index) => {
    const footer = `${name} · Estimate 12 · page ${index + 1} of ${pages.length}`;
    expect(page.includes(footer)).toBe(index > 0);
    return page.replace(footer, '').trim();
  });
}

test('amounts stand in one column, and Arabic or Hebrew moves no figure', async () => {
  const extras = [extra('מיכל', 4, 45, { unit: 'متر' })];
  const page = await world.browser.newPage();
  await page.setContent(estimateHtml(repriced(job(harbor), { extras })));
  const edges = await page
    .locator('.row.charge > :last-child, .row.sum > :last-child')
    .evaluateAll((amounts) => amounts.map((amount) => amount.getBoundingClientRect().right));
  expect([edges.length, new Set(edges).size]).toEqual([5, 1]);

  const lefts = await page.getByText('متر').evaluate(({ firstChild: text }) =>
    ['4', 'م', '×', '$', '5'].map((character) => {
      const range = new Range();
      range.setStart(text, text.data.indexOf(character));
      range.setEnd(text, text.data.indexOf(character) + 1);
      return range.getBoundingClientRect().left;
    }),
  );
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b));
});

test('printed, a usual estimate is one page, and no page ends on a heading or parts a line from its figures', async () => {
  const { car, largest } = sampleJobs(harbor);
  expect(await printedPages(car, 'Good for 30 days.\nHalf down to book.')).toHaveLength(1);

  const bid = beamsBid(job(harbor, { deposit: { by: 'percent', value: 30 } }));
  expect(await printedPages(repriced(bid, { extras: [] }), 'Half down to book.')).toHaveLength(1);

  // Each count moves the foot of the page to another place among the sums and the terms.
  for (let count = 5; count <= 14; count += 1) {
    const extras = largest.payload.extras.slice(0, count);
    const pages = await printedPages(repriced(job(harbor), { extras }), PARAGRAPH);
    for (const page of pages)
      expect(page).not.toMatch(/TERMS$|^(?:Subtotal|Tax|Total|\d+ each|Accepted by|$)/);
    expect(pages.join(' ').match(/water/g)).toHaveLength(48);
  }

  const long = await printedPages(
    largest,
    numbered(2000, (n) => `T${n % 100}`),
  );
  expect(long.join('\n').match(/Tank \d+ ·|Bracket \d+|^ *T\d+$/gm)).toHaveLength(2070);
  expect(long).not.toContain('');
});

test('drawn in a browser, 2,000 short lines leave no page blank', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)], {
    settings: pricedBusiness({ terms: numbered(2000, () => 'Mmm') }),
  });
  phone.page.setDefaultTimeout(90_000);
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF');
  const ink = inkByPage((await sharedPdf(phone)).pdf);
  const [, ...fullPages] = ink.slice(0, -1);
  expect(ink).toHaveLength(Math.ceil((2000 - 21) / 44) + 1);
  expect(Math.min(...ink)).toBeGreaterThan(0);
  expect(Math.min(...fullPages) / Math.max(...fullPages)).toBeGreaterThan(0.95);
});

test('an invoice with a deposit shows its balance without scrolling, on a small phone too', async () => {
  const { added } = sampleJobs(harbor);
  const phone = await world.ownerWith([harbor, added, payment(added, 640), invoice(added)], {
    viewport: SMALL_PHONE,
  });
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF', phone.role('group', 'Invoice 1'));
  expect(pdfText(await previewed(phone))).toMatch(
    /Total +\$1,715\.76\s+Paid.*−\$640\.00\s+Balance due +\$1,075\.76/,
  );
  const { y, height } = await phone.text('$1,075.76').boundingBox();
  expect(y + height).toBeLessThan(SMALL_PHONE.height);
  expect(await phone.faults()).toEqual([]);
  expect(await sheetFaults(phone)).toEqual([]);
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
    await phone.tap('Not yet');
    await phone.tap('Back');
    await onJob(phone);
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
  await shows(phone, 'Mark as sent?');
  expect(await phone.page.getByRole('dialog').count()).toBe(0);
  await phone.tap('Mark as sent', phone.role('group', 'Mark as sent?'));
  await onJob(phone);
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
  await phone.sees('Mark as sent');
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
  await phone.answer('Save it and send');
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

async function shows(phone, words) {
  await phone.sees(words);
  expect(await phone.faults()).toEqual([]);
}

test('a bounce is on Today until the address is corrected, and a mail server that is down gives its reason', async () => {
  const typo = customer('Ridge Farms', { email: 'nobody@example.com' });
  const phone = await world.ownerWith([typo, job(typo)], { viewport: SMALL_PHONE });
  await phone.openJob('Ridge Farms');
  await phone.tap('Send PDF');
  await phone.tap('Send');
  await shows(phone, 'Not sent to nobody@example.com');
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.sees('Sign out');
  await phone.seesNo('Everything is synced');
  await phone.tab('Today');
  await shows(phone, 'Estimate 1 for Ridge Farms');
  await phone.open(/^Not sent to|^Open job/);

  world.mail.down = true;
  await phone.tap('Correct the address');
  await phone.type("Customer's email", 'ridge@example.com');
  await phone.tap('Send');
  await phone.answer('Save it and send');
  await shows(phone, '421 Try later');
  world.mail.down = false;
  phone.page.setDefaultTimeout(60_000);
  await phone.sees(/^Emailed/);
  await phone.tap('Back');
  await phone.role('tab', 'Today').waitFor();
  await phone.seesNo('Not sent to');
  expect(world.mail.to('ridge@example.com')).toHaveLength(1);
  expect(await phone.account.records('customer')).toMatchObject([
    { payload: { email: 'ridge@example.com' } },
  ]);
});

test('offline: a typed address outlives the app, a trial copy asks first, and a cancelled one offers Draft', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)], { viewport: SMALL_PHONE });
  const { email } = phone.account;
  const address = async (typed) => {
    await phone.type("Customer's email", typed);
    await phone.tap('Send');
  };
  await phone.cutServer(true);
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF');
  await address('Front Office office@example.com');
  await shows(phone, 'Enter one email address');
  await phone.page.reload();
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF');
  expect(await phone.typed("Customer's email")).toBe('Front Office office@example.com');

  await address(email);
  await shows(phone, 'Is this the address of Harbor Boatyard?');
  await phone.answer('Send without saving');
  await phone.sees(`To ${email}`);
  await phone.tap('Send PDF');
  expect(await phone.typed("Customer's email")).toBe('');
  expect(pdfText(await previewed(phone)).split(email)).toHaveLength(2);
  await address('office@example.com');
  await shows(phone, 'Which address stands?');
  await phone.answer('Only the new address');
  await phone.answer('Send without saving');
  await phone.sees('To office@example.com');

  await phone.tap('Cancel this email');
  await shows(phone, 'Email to office@example.com cancelled');
  await phone.tap('Make it a Draft again');
  await shows(phone, 'needs no new revision');
  await phone.answer('Make it a Draft');
  await phone.sees('Mark as sent');
  await phone.seesNo(/revision 2|cancelled/i);
});

test('the preview says when an edit was left half typed, and shows it once it is saved', async () => {
  const phone = await world.ownerWith([harbor, job(harbor)], { viewport: SMALL_PHONE });
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Edit');
  await phone.type('Area in sq ft', '510');
  await phone.page.waitForTimeout(500);
  await phone.page.reload();
  await phone.openJob('Harbor Boatyard');
  await phone.tap('Send PDF');
  await phone.role('button', 'Share').waitFor();
  await shows(phone, 'An edit of this estimate is not saved.');
  await phone.tap('Open the edit');
  await phone.tap('Save');
  await phone.seesNo('is not saved');
  await phone.sees('$1,273.02');
});

test('a bid goes with its edited message, and says Sending while the mail server is slow', async () => {
  const pat = customer('Pat Reyes', { email: 'pat@example.com' });
  const phone = await world.ownerWith([pat, beamsBid(job(pat))], { viewport: SMALL_PHONE });
  await phone.openJob('Pat Reyes');
  await phone.tap('Send PDF');
  await phone.tap('Edit the message');
  const usual = await phone.typed('Message');
  expect(usual).toContain('Estimate 1 is attached, for $3,035.88.');
  await phone.type('Message', 'Long. '.repeat(400));
  await phone.answer('Done');
  await phone.tap('Send');
  await shows(phone, 'Use 2,000 characters at most');
  await phone.type('Message', usual.replace('If you have', 'I can start Monday. If you have'));
  await phone.answer('Done');
  expect(await sheetFaults(phone)).toEqual([]);

  world.mail.hold('pat@example.com');
  await phone.tap('Send');
  await until(() => world.mail.to('pat@example.com').length, 60_000);
  await phone.sees(/^Sending$/);
  world.mail.reset();
  await phone.sees('Emailed at $3,035.88');
  const [{ text, attachments }] = world.mail.to('pat@example.com');
  expect(text).toMatch(/for \$3,035\.88\.\s+I can start Monday/);
  expect(pdfInfo(attachments[0].content).size).toBe('612 x 792');
});
