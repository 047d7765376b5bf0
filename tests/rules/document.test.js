import * as fc from 'fast-check';
import { documentOf, freezeParties } from '../../rules/document/content.js';
import { documentHtml } from '../../rules/document/html.js';
import { letterFor } from '../../rules/document/letter.js';
import { chargesOf, taxOf } from '../../rules/document/lines.js';
import { sum } from '../../rules/pricing/money.js';
import { readPayload } from '../../rules/records/validate.js';
import { business, customer, extra, invoice, job, payment, repriced } from '../support/records.js';
import { sampleJobs } from '../support/sampleJobs.js';

const harbor = customer('Harbor Boatyard', { billingAddress: 'PO Box 7\nMobile, AL' });
const jobs = sampleJobs(harbor);
const read = (change) => change && { ...readPayload(change), id: change.id, number: 1 };

function documentFor(quoted, bill, payments = []) {
  const kind = bill ? 'invoice' : 'estimate';
  const parties = freezeParties(kind, {
    business: read(business({ terms: 'Good for 30 days.', invoiceTerms: 'Net 14.' })),
    customer: read(harbor),
    job: read(quoted),
  });
  return documentOf(kind, {
    job: read(quoted),
    invoice: read(bill),
    payments: payments.map(read),
    parties,
    today: '2027-03-01',
  });
}

const wordsOn = (document) =>
  documentHtml(document)
    .replace(/<style>[^]*?<\/style>/g, '')
    .replace(/(?:<[^>]+>|\s)+/g, ' ');

const workOn = (...records) => /Work (.*) Terms/.exec(wordsOn(documentFor(...records)))[1];

test.each([
  [
    'car',
    'Shell to bare metal, inside and out. Doors and hood off. Abrasive blasting $540.00 67 Mustang shell · 220 sq ft · Crushed glass ' +
      'Wheels $180.00 4 each × $45.00 Epoxy primer $550.00 220 sq ft × $2.50 Parts pickup $40.00 Not taxed ' +
      'Repeat customer discount −$50.00 Subtotal $1,260.00 Tax 8.25% $100.65 Total $1,360.65',
  ],
  ['wheels', 'Wheels $180.00 4 each × $45.00 Tax 8.25% $14.85 Total $194.85'],
  [
    'wheelsOnSite',
    'Setup and travel $60.00 Wheels $180.00 4 each × $45.00 Subtotal $240.00 Tax exempt $0.00 Total $240.00',
  ],
  [
    'trailer',
    'Abrasive blasting $1,263.00 Frame · 180 sq ft · Coal slag Deck · 320 sq ft · Crushed glass Fenders · 42.5 sq ft · Corn cob ' +
      'Tax 8.25% $104.20 Total $1,367.20',
  ],
  [
    'lead',
    'Abrasive blasting $630.00 Porch rail · 255 sq ft · Crushed glass Disposal $224.00 0.64 ton × $350.00 · Lead disposal ' +
      'Lead containment Not included Subtotal $854.00 Tax 8.25% $70.46 Total $924.46',
  ],
  [
    'minimum',
    'Abrasive blasting $350.00 10 sq ft · Crushed glass Our minimum charge applies Tax 8.25% $28.88 Total $378.88',
  ],
])('the %s estimate says this and no more', (name, words) => {
  expect(workOn(jobs[name])).toBe(words);
});

test('a $640 deposit and $400 of added work bill $1,715.76, with $1,075.76 due', () => {
  expect(workOn(jobs.added, invoice(jobs.added), [payment(jobs.added, 640)])).toBe(
    'Abrasive blasting $1,185.00 255 sq ft · Crushed glass Rudder and shaft $400.00 Added work ' +
      'Subtotal $1,585.00 Tax 8.25% $130.76 Total $1,715.76 Paid · Jan 1, 2020 · Check −$640.00 Balance due $1,075.76',
  );
});

test('an invoice that is settled or overpaid asks for nothing', () => {
  const paid = invoice(jobs.added, { status: 'paid', method: 'cash', paidDate: '2020-02-01' });
  const [settled, overpaid] = [
    [payment(jobs.added, 640), payment(jobs.added, 1075.76, { method: 'cash' })],
    [payment(jobs.added, 1800)],
  ].map((payments) => documentFor(jobs.added, paid, payments));
  expect(wordsOn(settled)).toContain('Cash −$1,075.76 Balance due $0.00 Paid in full');
  expect(wordsOn(overpaid)).toContain('Check −$1,800.00 Overpaid $84.24');
  expect(letterFor(settled).text).toContain('for $1,715.76. It is paid in full.');
  expect(letterFor(overpaid).text).toContain('with $84.24 overpaid.');
});

test('each kind has its own terms, and both have the billing address', () => {
  expect(wordsOn(documentFor(jobs.added))).toMatch(/PO Box 7 Mobile, AL.*Terms Good for 30 days/);
  expect(wordsOn(documentFor(jobs.added, invoice(jobs.added)))).toMatch(/PO Box 7.*Terms Net 14/);
});

test('tax that is charged to an exempt customer is named as tax', () => {
  expect(workOn(repriced(jobs.wheelsOnSite, { taxPct: 5 }))).toContain('Tax 5% $12.00');
});

test('what the owner typed stays text', () => {
  const typed = repriced(job(harbor), { extras: [extra('<b>Bold</b>', 1, 5, { unit: '<i>' })] });
  expect(documentHtml(documentFor(typed))).not.toMatch(/<[bi]>/);
});

test("the printed blasting line is the job's own, and the lines add up to the total", () => {
  const cents = (max) => fc.integer({ min: 1, max }).map((count) => count / 100);
  const anyExtra = fc
    .tuple(cents(999), cents(99_999), fc.record({ taxable: fc.boolean(), added: fc.boolean() }))
    .map((fields) => extra('Line', ...fields));
  const estimates = fc.record({
    extras: fc.array(anyExtra, { maxLength: 4 }),
    minimumCharge: cents(200_000),
    markupPct: cents(9_999),
  });
  fc.assert(
    fc.property(estimates, (estimate) => {
      const quoted = repriced(job(harbor), estimate);
      const document = documentFor(quoted);
      const amounts = [...chargesOf(document), taxOf(document)].map(({ amount }) =>
        Number(amount.replace(/[$,]/g, '')),
      );
      expect([amounts[0], sum(amounts).toNumber()]).toEqual([
        sum([quoted.payload.lines.blasting, quoted.payload.lines.topUp]).toNumber(),
        quoted.payload.total,
      ]);
    }),
    { seed: 1 },
  );
});
