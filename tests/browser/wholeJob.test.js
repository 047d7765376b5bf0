// Whole jobs, each from the form to its PDF, and the owner's own rates. SHOTS=folder saves each PDF.
import { writeFileSync } from 'node:fs';
import { PHONE, SMALL_PHONE } from '../support/browser.js';
import { pdfText } from '../support/pdf.js';
import { acceptedJob, business, change, customer, job, mediaPrice } from '../support/records.js';
import { until } from '../support/waiting.js';
import { sharedWorld } from '../support/world.js';

const world = sharedWorld();
const harbor = customer('Harbor Boatyard');

/** An owner with the rates of tests/cases/jobs.json, on the smallest phone. */
const owner = (rates, records = []) =>
  world.ownerWith([harbor, ...records], {
    viewport: SMALL_PHONE,
    settings: [
      business({ laborRate: 150, travelFee: 75, ...rates }),
      mediaPrice('crushed-glass', 0.22),
      mediaPrice('coal-slag', 0.15),
    ],
  });

async function typeAll(phone, fields) {
  for (const [label, text] of Object.entries(fields)) await phone.type(label, text);
}

async function addExtra(phone, fields) {
  await phone.tap('Add extra');
  await typeAll(phone, fields);
}

async function showsLines(phone, lines) {
  for (const [label, amount] of Object.entries(lines))
    await phone.role('group', label).getByText(amount, { exact: true }).waitFor();
}

const fits = async (phone) => expect(await phone.faults()).toEqual([]);

/** Saves the estimate, checks its stored lines, and gives the text of its PDF. */
async function saveAndPrint(phone, name, lines) {
  await showsLines(phone, lines);
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees('Mark as sent');
  await showsLines(phone, lines);
  await fits(phone);
  await phone.tap('Send PDF');
  const printer = await world.browser.newPage();
  await printer.setContent(await phone.page.locator('iframe').getAttribute('srcdoc'));
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  if (process.env.SHOTS) writeFileSync(`${process.env.SHOTS}/${name}.pdf`, pdf);
  await phone.tap('Back');
  await phone.role('button', 'Delete job').waitFor();
  return pdfText(pdf).normalize('NFKC');
}

test('a car with four wheels and primer, then wheels alone at their last price', async () => {
  const phone = await owner();
  await phone.startEstimate('Auto', '250');
  await phone.tap('Name it');
  await phone.type('Surface name', '67 Mustang shell');
  await addExtra(phone, { Description: 'Wheels', Quantity: '4', Price: '50' });
  await addExtra(phone, { Description: 'Primer', Price: '450' });
  await phone.totalIs('$1,986.39');
  await fits(phone);
  expect(
    await saveAndPrint(phone, 'car', {
      'Crushed glass': '$275.00',
      Labor: '$637.50',
      Travel: '$75.00',
      Subtotal: '$987.50',
      'Markup 20%': '$197.50',
      'Blasting price': '$1,185.00',
      Wheels: '$200.00',
      Primer: '$450.00',
      'Tax 8.25%': '$151.39',
      Total: '$1,986.39',
    }),
  ).toMatch(/67 Mustang shell[^]*Wheels[^]*\$200\.00[^]*Primer[^]*\$450\.00[^]*\$1,986\.39/);

  await phone.tap('Back');
  await phone.startEstimate('Auto', '');
  await addExtra(phone, { Description: 'whe', Quantity: '4' });
  await phone.sees('No surface');
  await phone.role('button', 'Use Wheels, $50.00').waitFor();
  await phone.seesNo('Primer');
  await fits(phone);
  await phone.tap('Use Wheels, $50.00');
  await phone.type('Price', '60');
  await phone.tap('Adjust rates');
  await phone.type('Travel fee', '0');
  await phone.totalIs('Extras alone');
  const wheels = await saveAndPrint(phone, 'wheels', { Wheels: '$240.00', Total: '$259.80' });
  expect(wheels).toMatch(/Wheels[^]*\$240\.00[^]*\$259\.80/);
  expect(wheels).not.toMatch(/sq ft|Setup and travel/);

  await phone.tap('Back');
  await phone.startEstimate('Auto', '');
  await phone.tap('Name it');
  await phone.tap('Use 67 Mustang shell, 250 sq ft');
  await phone.totalIs('$1,282.76');
});

test('a trailer of three surfaces, where a double tap removes one thing and it can be put back', async () => {
  const phone = await owner();
  await phone.startEstimate('Industrial', '120');
  await phone.tap('Name it');
  await phone.type('Surface name', 'Deck');
  await phone.pick('Flat');
  await phone.tap('Add surface');
  await typeAll(phone, { 'Surface name': 'Frame', 'Area in sq ft': '85.5' });
  await phone.pick('Complex');
  await phone.tap('Add surface');
  await phone.totalIs('Finish surface 3');
  await typeAll(phone, { 'Surface name': 'Fenders', 'Area in sq ft': '18' });
  await phone.choose('Blast media', 'crushed-glass');
  await phone.pick('Light');
  await phone.pick('Intricate');
  await phone.totalIs('$1,026.41');
  await phone.tap('Production: 30 sq ft/h');
  expect(await phone.typed('Production')).toBe('30');

  await phone.open(/^Frame/);
  await phone.role('button', 'Remove surface 2').dblclick();
  await phone.totalIs('894 lb · 1.75 h');
  await fits(phone);
  await phone.tap('Put back');
  await phone.totalIs('$1,026.41');
  for (const name of ['Ramp', 'Jack']) await addExtra(phone, { Description: name, Price: '100' });
  await phone.open(/^Ramp/);
  await phone.role('button', 'Remove extra 1').dblclick();
  await phone.totalIs('$1,134.66');
  await phone.tap('Put back');
  await phone.totalIs('$1,242.91');
  await phone.tap('Remove extra 1');
  await phone.open(/^Jack/);
  await phone.tap('Remove extra 1');

  expect(
    await saveAndPrint(phone, 'trailer', {
      'Coal slag': '$215.78',
      'Crushed glass': '$11.88',
      Total: '$1,026.41',
    }),
  ).toMatch(/Deck[^]*120 sq ft[^]*Frame[^]*85\.5 sq ft[^]*Fenders[^]*18 sq ft[^]*\$1,026\.41/);
});

test('a lead job is not saved until containment and disposal are priced or left out', async () => {
  const phone = await owner();
  const answer = (item, choice) =>
    phone.role('radio', choice, phone.role('radiogroup', item)).click();
  await phone.startEstimate('Industrial', '1000');
  await phone.pick('Lead paint');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.sees('Price containment, or mark it not included.');
  await answer('Containment', 'Price it');
  await phone.type('Price', '2500');
  await answer('Disposal', 'Price it');
  expect([await phone.typed('Quantity'), await phone.typed('Unit')]).toEqual(['4', 'ton']);
  await phone.type('Price', '400');
  await phone.flip('Taxed');
  await phone.totalIs('$7,910.98');
  await fits(phone);
  await answer('Containment', 'Not included');
  const text = await saveAndPrint(phone, 'lead', {
    Disposal: '$1,600.00',
    Containment: 'Not included',
    Total: '$5,204.73',
  });
  expect(text).toMatch(/Disposal[^]*\$1,600\.00/);
  expect(text).toMatch(/Containment[^$]*not included|not included[^$]*Containment/i);
});

test('setup hours and a minimum come from Settings, and a set price takes their place', async () => {
  const phone = await owner();
  await phone.tab('Settings');
  await phone.open(/^Business/);
  await typeAll(phone, { 'Setup hours': '1,5', 'Minimum charge': '450' });
  await phone.sees('Read as 1.5.');
  await phone.tap('Save');
  await phone.startEstimate('Residential', '10');
  await phone.totalIs('$487.13');
  await until(async () => (await phone.typed('Blasting price')) === '412.92');

  await phone.type('Blasting price', '300');
  await phone.totalIs('Price set at $300.00');
  await phone.sees('That is $44.10 under the $344.10 that');
  await fits(phone);
  await phone.type('Blasting price', '1200');
  await phone.sees('leaves 248.7% markup');
  await phone.tap('Reset blasting price');
  expect(
    await saveAndPrint(phone, 'minimum', {
      'Blasting price': '$412.92',
      'Minimum charge': '$37.08',
      Total: '$487.13',
    }),
  ).toMatch(/\$450\.00[^]*minimum charge applies[^]*\$487\.13/);
});

test('640 sq ft of beams at SP 6, with SP 10, SP 7, a rail and primer on offer, all with no signal', async () => {
  const phone = await owner({ travelFee: 100, setupHours: 1, taxPct: 8 });
  const finish = async (key, grade, effort) => {
    await phone.choose('Finish', key);
    await phone.totalIs(`Enter the time for ${grade}`);
    if (effort) await phone.type(`How long does ${grade} take, beside your usual work?`, effort);
    else await phone.tap('The same');
  };
  await phone.setOffline(true);
  await phone.startEstimate('Industrial', '600');
  await phone.tap('Name it');
  await phone.type('Surface name', 'Beams');
  await phone.pick('Medium');
  await phone.pick('Complex');
  await finish('sp6', 'SP 6');
  await phone.tap('Offer another way');
  await finish('sp10', 'SP 10', '160');
  await phone.tap('Consumption: 8 lb/sq ft');
  await phone.sees('5 lb × 160% SP 10');
  await fits(phone);
  await phone.tap('Offer another way');
  await finish('sp7', 'SP 7', '50');
  await phone.open(/^Beams/);
  await phone.type('Area in sq ft', '640');
  await phone.tap('Remove surface 1');
  await phone.sees('What becomes of');
  await phone.answer('Cancel');
  await phone.tap('Add surface');
  await typeAll(phone, { 'Surface name': 'Rail', 'Area in sq ft': '90' });
  await phone.pick('Intricate');
  await phone.flip('A price for each surface');
  await phone.flip('Optional');
  await phone.sees('Add $621.00 if taken');
  await phone.open(/Add \$1,515\.60/);
  await addExtra(phone, { Description: 'Primer', Quantity: '640', Price: '1.75' });
  await phone.role('switch', 'Optional', phone.role('group', 'Extra 1')).click();
  await phone.sees('Deduct $1,233.00');
  await phone.totalIs('$3,035.88');
  await phone.tap('Charge each day: $3,359.88');
  await phone.totalIs('$3,359.88');
  await phone.flip('Travel and setup each day');
  await phone.tap('Details');
  await typeAll(phone, {
    Title: 'Mezzanine',
    'PO or reference': 'PO 4417',
    'Valid for': '30',
    Deposit: '25',
  });
  await fits(phone);
  const text = await saveAndPrint(phone, 'beams', { Total: '$3,035.88' });
  for (const words of [
    'Mezzanine',
    'PO 4417',
    'SP 6',
    '$1,515.60',
    '$1,233.00',
    '$621.00',
    '$1,120.00',
    '$758.97',
  ])
    expect(text).toContain(words);
});

test('a Draft says that its customer has since become exempt, and Edit takes the tax off', async () => {
  const county = customer('County', { taxExempt: true });
  const phone = await world.ownerWith([county, job(county, { adjustedRates: ['taxPct'] })]);
  await phone.openJob('County');
  await phone.sees('County is tax exempt, but this Draft charges tax.');
  await phone.tap('Edit');
  await phone.tap('Take the tax off');
  await phone.totalIs('$630.00');
});

test('a plain estimate is under 1,900 pt long, with its job type, area and total on the first screen', async () => {
  const phone = await world.ownerWith();
  await phone.startEstimate('Marine', '255');
  await phone.sees('per sq ft before tax');
  const { length, scrolled } = await phone.role('textbox', 'Area in sq ft').evaluate((field) => {
    let scroller = field.parentElement;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    return { length: scroller.scrollHeight, scrolled: scroller.scrollTop };
  });
  expect(length).toBeGreaterThan(PHONE.height);
  expect(length).toBeLessThan(1900);
  expect(scrolled).toBe(0);
});

test("a finished job's figures become a suggestion, then a kept rate, all with no signal", async () => {
  const soda = (areaSqft, fields) =>
    acceptedJob(harbor, 'completed', {
      areaSqft,
      mediaTypeId: 'baking-soda',
      completedDate: '2026-05-01',
      ...fields,
    });
  const latest = soda(442, { siteAddress: 'Slip 9' });
  const timer = (start, end) =>
    change('timeEntry', {
      jobId: latest.id,
      start: `2026-05-01T${start}:00Z`,
      end: `2026-05-01T${end}:00Z`,
    });
  const phone = await owner({}, [
    mediaPrice('baking-soda', 0.6),
    soda(300, { blastHours: 5, mediaUsedLb: 600 }),
    soda(255, { blastHours: 3, mediaUsedLb: 600 }),
    latest,
    timer('13:00', '18:00'),
    timer('15:00', '19:30'),
  ]);
  await phone.setOffline(true);
  await phone.openJob('Slip 9');
  await phone.tap('Add hours and media');
  await phone.tap('Use 6.5 h from the timers');
  await phone.type('Media used', '1800');
  await phone.tap('Save figures');
  await phone.sees('whether it is bags or pounds');
  await fits(phone);
  await phone.type('Media used', '18');
  await phone.tap('Save figures');
  await showsLines(phone, {
    'Blasting hours': 'Estimated 4.5 h',
    'Media used': '900 lb',
    'Earned an hour': '$129.60',
  });
  await fits(phone);
  await phone.tap('Back');

  await phone.startEstimate('Marine', '340');
  await phone.choose('Blast media', 'baking-soda');
  await phone.sees('Your last 3 like this: 68 sq ft/h, 2.04 lb/sq ft');
  await phone.sees('The total would be $1,612.27.');
  await phone.totalIs('$2,104.38');
  await fits(phone);
  await phone.tap('See the jobs');
  await phone.sees('442 sq ft · 6.5 h');
  await fits(phone);
  await phone.answer('Close');
  await phone.tap('Use it');
  await phone.totalIs('$1,612.27');
  await phone.sees('Adjusted here');
  await fits(phone);
  await phone.tap('Keep this production for Marine: Baking soda, medium, moderate');
  await phone.sees('Your kept rate');
  await phone.tap('Back');

  await phone.tab('Settings');
  await phone.open('Rate tables');
  await phone.type('Marine: Baking soda, medium, moderate', '0');
  await phone.sees('Enter 0.01 to 10,000 sq ft an hour.');
  await fits(phone);
  await phone.type('Marine: Baking soda, medium, moderate', '85');
  await phone.tap('Save');
  await phone.tap('New estimate');
  await phone.totalIs('694 lb · 4 h');
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.open('Rate tables');
  await phone.tap('Remove Marine: Baking soda, medium, moderate');
  await phone.answer('Remove');
  await phone.sees('None yet.');
  await phone.setOffline(false);
  await until(async () =>
    (await phone.account.records('job')).some(({ payload }) => payload.mediaUsedLb === 900),
  );
});

test('media is priced by the ton or the bag, and one can be added', async () => {
  const phone = await owner();
  await phone.tab('Settings');
  await phone.open('Media prices');
  await phone.choose('Coal slag, bought by', 'ton');
  expect(await phone.typed('Coal slag')).toBe('300');
  await typeAll(phone, { Name: 'Corn cob', Price: '11' });
  await phone.choose('Price, bought by', 'bag');
  await phone.sees('That is $0.22/lb');
  await phone.tap('Save');
  await phone.startEstimate('Auto', '250');
  await phone.choose('Blast media', { label: 'Corn cob · $0.22/lb' });
  await showsLines(phone, { 'Corn cob': '$275.00' });
  await phone.choose('Blast media', { label: 'Coal slag · $0.15/lb' });
  await phone.choose('Blast media', 'garnet');
  await phone.type('Price of garnet', '42');
  await phone.chooseCustomer('Harbor Boatyard');
  await phone.tap('Save');
  await phone.answer('Change it');
  await phone.type('Price of garnet', '300');
  await phone.choose('Price of garnet, bought by', 'ton');
  await showsLines(phone, { Garnet: '$187.50' });
  await fits(phone);
  await phone.tap('Save');
  await phone.sees('Mark as sent');
  await phone.tap('Back');
  await phone.tab('Settings');
  await phone.open('Media prices');
  await until(async () => (await phone.typed('Garnet')) === '300');
  await fits(phone);
  await phone.tap('Remove Corn cob');
  await phone.answer('Remove');
  await phone.seesNo('Corn cob');
});
