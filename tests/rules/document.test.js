import * as fc from 'fast-check';
import { documentOf, freezeParties } from '../../rules/document/content.js';
import { documentHtml } from '../../rules/document/html.js';
import { letterFor, messageOf, templateOf, usualTemplate } from '../../rules/document/letter.js';
import { chargesOf, taxOf } from '../../rules/document/lines.js';
import { sum } from '../../rules/pricing/money.js';
import { readPayload } from '../../rules/records/validate.js';
import { FINISHES } from '../../rules/trade.js';
import {
  business,
  customer,
  extra,
  invoice,
  job,
  payment,
  repriced,
  surface,
} from '../support/records.js';
import { beamsBid, sampleJobs } from '../support/sampleJobs.js';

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

const amountsOn = (document) =>
  [...chargesOf(document), taxOf(document)].map(({ amount }) =>
    Number(amount.replace(/[$,]/g, '')),
  );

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
      const amounts = amountsOn(document);
      expect([amounts[0], sum(amounts).toNumber()]).toEqual([
        sum([quoted.payload.lines.blasting, quoted.payload.lines.topUp]).toNumber(),
        quoted.payload.total,
      ]);
    }),
    { seed: 1 },
  );
});

const withFields = (made, fields) => ({ ...made, payload: { ...made.payload, ...fields } });
const bid = beamsBid(job(harbor));
const won = beamsBid(job(harbor, { estimateStatus: 'accepted', jobStatus: 'completed' }), [
  'sp10',
  'primer',
]);

describe('options', () => {
  test('stand under the total, each with its amount and the total with it', () => {
    expect(workOn(bid)).toBe(
      [
        'Abrasive blasting $2,811.00 Beams · 640 sq ft · Coal slag · SP 6 commercial',
        'Tax 8% $224.88 Total $3,035.88',
        'Options Not in the total above. Check what you want.',
        'One way only for each surface. Totals include tax.',
        'Beams · SP 10 near-white Add $1,515.60 640 sq ft · Coal slag · In place of SP 6 commercial',
        'Total with it $4,672.73',
        'Beams · SP 7 brush-off Deduct $1,233.00 640 sq ft · Coal slag · In place of SP 6 commercial',
        'Total with it $1,704.24',
        'Rail Add $621.00 90 sq ft · Coal slag Total with it $3,706.56',
        'Primer Add $1,120.00 640 sq ft × $1.75 Total with it $4,245.48',
        `Finish ${['sp6', 'sp10', 'sp7'].map((key) => `${FINISHES[key].name}. ${FINISHES[key].meaning}`).join(' ')}`,
      ].join(' '),
    );
  });

  test.each([
    ['estimate', [won]],
    ['invoice', [won, invoice(won, { total: 5882.33 })]],
  ])('once taken, the %s shows those and no others', (_kind, records) => {
    expect(workOn(...records)).toBe(
      [
        'Abrasive blasting $2,811.00 Beams · 640 sq ft · Base price, before the option below',
        'Beams · SP 10 near-white $1,515.60 640 sq ft · Coal slag · Option taken, as the difference in price',
        'Primer $1,120.00 640 sq ft × $1.75 Subtotal $5,446.60 Tax 8% $435.73 Total $5,882.33',
        `Finish SP 10 near-white. ${FINISHES.sp10.meaning}`,
      ].join(' '),
    );
  });

  test('none is on an invoice that took none, and the estimate that was accepted reads as it did', () => {
    const accepted = withFields(bid, { estimateStatus: 'accepted' });
    expect(workOn(accepted, invoice(accepted))).not.toMatch(/Option|SP 10|Rail|Primer/);
    expect(workOn(accepted)).toBe(workOn(bid));
  });

  test('lead work that is on offer is Not included until it is taken', () => {
    const extras = [
      extra('Tenting', 1, 300, { id: 'tent', optional: true, leadItems: ['containment'] }),
    ];
    const [offered, taken] = [[], ['tent']].map((takenIds) =>
      workOn(repriced(jobs.lead, { extras, takenIds })),
    );
    expect(offered).toMatch(
      /Lead containment Not included .* Tenting Add \$300\.00 Lead containment/,
    );
    expect(taken).toMatch(/Tenting \$300\.00 Lead containment Subtotal/);
  });

  test('show no markup, unit cost, hours or notes', () => {
    const noted = withFields(bid, { notes: 'Gate code' });
    expect(JSON.stringify(documentFor(noted))).not.toMatch(
      /markup|labor|hours|Rate|PerLb|Cost|Gate/i,
    );
  });
});

test('a price for each surface shares out the blasting line, with the minimum in it', () => {
  expect(workOn(repriced(jobs.trailer, { pricesEachSurface: true, minimumCharge: 2000 }))).toMatch(
    /^Abrasive blasting: Frame \$[\d.]+ 180 sq ft · Coal slag Abrasive blasting: Deck .* Corn cob Our minimum charge applies Subtotal \$2,000\.00/,
  );
  const areas = fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(areas, fc.nat(3000), (sizes, minimumCharge) => {
      const surfaces = sizes.map((areaSqft) => surface({ areaSqft }));
      const document = documentFor(
        repriced(job(harbor), { surfaces, minimumCharge, pricesEachSurface: true }),
      );
      expect(sum(amountsOn(document)).toNumber()).toBe(document.total);
    }),
    { seed: 1, numRuns: 30 },
  );
});

describe('details', () => {
  const detailed = job(harbor, {
    title: 'Hull and keel',
    reference: 'PO 4471',
    validDays: 30,
    deposit: { by: 'percent', value: 30 },
    terms: 'Haul-out by the yard.',
  });

  test('an estimate prints its title, reference, last valid day, deposit, own terms and a place to sign', () => {
    expect(wordsOn(documentFor(detailed))).toMatch(
      /Date Mar 1, 2027 Valid until Mar 31, 2027 Reference PO 4471 .* Work Hull and keel .* Total \$681\.98 Deposit to book \$204\.59 Terms Haul-out by the yard\. Accepted by Date $/,
    );
  });

  test('its invoice has the title and reference, and none of the offer', () => {
    const words = wordsOn(documentFor(detailed, invoice(detailed)));
    expect(words).toMatch(/Reference PO 4471 .* Hull and keel .* Terms Net 14\. $/);
    expect(words).not.toMatch(/Valid|Deposit/);
  });

  test('a plain estimate has no job type, and areas are whole from 100 sq ft up', () => {
    const surfaces = [659.73, 99.5].map((areaSqft) => surface({ areaSqft }));
    const words = wordsOn(documentFor(repriced(job(harbor), { surfaces })));
    expect(words).toMatch(/Date Mar 1, 2027 Prepared for .* 660 sq ft .* 99\.5 sq ft/);
    expect(words).not.toMatch(/Job type|Options|Finish|Deposit/);
  });

  test('a revision has its own date, and is valid as long as it was', () => {
    const dates = { revision: 2, sentDate: '2027-03-02', revisedDate: '2027-03-22' };
    expect(wordsOn(documentFor(withFields(detailed, dates)))).toContain(
      'Date Mar 22, 2027 Revision 2 Valid until Apr 1, 2027',
    );
  });

  const accepted = withFields(detailed, { estimateStatus: 'accepted' });
  const deposit = payment(accepted, 200);

  test('an accepted estimate is the receipt for its deposit', () => {
    expect(wordsOn(documentFor(accepted, null, [deposit]))).toMatch(
      /Deposit asked \$204\.59 .* Total \$681\.98 Deposit received · Jan 1, 2020 · Check −\$200\.00 Left to pay \$481\.98 Terms/,
    );
  });

  test('one that was called off shows the refund and what was kept, and asks for nothing', () => {
    const off = withFields(accepted, { calledOffDate: '2020-01-05' });
    const document = documentFor(off, null, [
      deposit,
      payment(off, -150, { paidDate: '2020-01-06' }),
    ]);
    expect(wordsOn(document)).toMatch(
      /Called off Jan 5, 2020 .* Refunded · Jan 6, 2020 · Check \$150\.00 Called off, nothing owed \$0\.00 Deposit kept \$50\.00 Terms Haul-out by the yard\. $/,
    );
    expect(letterFor(document).text).toContain('called off, and nothing is owed');
  });
});

test('a refund of an overpayment is a line on the invoice', () => {
  const paid = [payment(jobs.added, 1800), payment(jobs.added, -84.24)];
  expect(workOn(jobs.added, invoice(jobs.added), paid)).toContain(
    '−$1,800.00 Refunded · Jan 1, 2020 · Check $84.24 Balance due $0.00',
  );
});

test('a document in the first wording keeps its job type, decimals, working and minimum', () => {
  const small = repriced(job(harbor), {
    surfaces: [surface({ areaSqft: 100.25 })],
    extras: [extra('Pickup', 1, 40)],
    minimumCharge: 400,
  });
  const sentAs = { business: { name: 'Gulf Coast Blasting' }, customer: { name: 'Harbor' } };
  expect(wordsOn(documentFor(withFields(small, { estimateStatus: 'sent', sentAs })))).toMatch(
    /Job type Marine .* Abrasive blasting \$300\.30 100\.25 sq ft · Crushed glass Pickup \$40\.00 1 × \$40\.00 Minimum charge \$59\.70 Brings the job up to our minimum Subtotal \$400\.00 Tax 8\.25% \$33\.00 Total \$433\.00 $/,
  );
});

describe("the email's message", () => {
  const billDue = (dueDate) =>
    documentFor(jobs.added, invoice(jobs.added, { dueDate, total: 1715.76 }));

  test('says that an invoice is overdue from the day after it was due', () => {
    expect(letterFor(billDue('2027-03-01')).text).toContain('It is due by Mar 1, 2027.');
    expect(letterFor(billDue('2027-02-28')).text).toContain('It is overdue: it was due by Feb 28');
  });

  test('once edited, still follows the number and the total', () => {
    const before = { ...documentFor(job(harbor)), label: 'D-4F09A2' };
    const after = { ...before, label: '12', total: 700 };
    const typed = `Pat, see Estimate D-4F09A2: $681.98. ${messageOf(usualTemplate(before), before)}`;
    const template = templateOf(typed, before);
    expect(messageOf(template, before)).toBe(typed);
    expect(messageOf(template, after)).toMatch(
      /^Pat, see Estimate 12: \$700\.00\. Hello[^]*Estimate 12 is attached, for \$700\.00/,
    );
  });
});
