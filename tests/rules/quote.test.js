import * as fc from 'fast-check';
import {
  addExtra,
  addSurface,
  blankForm,
  formCopying,
  formEditing,
  formResuming,
  stepMarkup,
  priceDoubts,
  typedSettings,
  typeEffort,
  typeMediaPrice,
} from '../../rules/form/estimateForm.js';
import { withFields } from '../../rules/form/lists.js';
import { applyPreset } from '../../rules/form/presetChanges.js';
import { quote } from '../../rules/form/quote.js';
import { eachDayOffer } from '../../rules/form/summaries.js';
import { adjustRate, choose, typeArea, waiveMedia } from '../../rules/form/surfaceForm.js';
import { rateNotice } from '../../rules/form/rateNotice.js';
import { editedFields, readEstimate, refuseIfTooLarge } from '../../rules/form/readEstimate.js';
import { breakdownOf, setPriceWorking } from '../../rules/pricing/breakdown.js';
import { newShape } from '../../rules/pricing/measure.js';
import { recordProblem } from '../../rules/records/validate.js';
import {
  boat,
  onSurface,
  savedJob,
  settings,
  settingsWith,
  typedJob,
  withExtra,
  withSurface,
} from '../support/estimateForms.js';
import { business, change, mediaPrice, pricedBusiness } from '../support/records.js';

const unpriced = settingsWith([business()]);
const totalOf = (form, under = settings) => quote(form, under).price?.total;
const errorsOf = (form, id, under = settings) => quote(form, under).items[id].errors;
const shown = (saved) =>
  breakdownOf(saved).map(({ label, amount, working }) => [label, amount, working]);
const glassAt = (form, text, boughtBy = 'lb') =>
  typeMediaPrice(form, 'crushed-glass', { text, boughtBy });

test('a preset and an area are enough for a price', () => {
  expect(totalOf({ ...boat, customerId: null })).toBe(681.98);
  expect(savedJob(boat)).toMatchObject({
    areaSqft: 255,
    pricePerLb: 0.2,
    surfaces: [{ areaSqft: 255 }],
  });
});

test('an area of 1,2000 gets a message, and no total', () => {
  expect(quote(typedJob('marine', '1,2000'), settings)).toMatchObject({
    price: null,
    needed: 'Check the area',
    items: { first: { errors: { area: 'Enter one number, such as 12.5.' } } },
  });
});

describe('media with no price', () => {
  test.each([undefined, '', '0', '0.00'])('gives no total when typed as %p', (text) => {
    const form = text === undefined ? boat : glassAt(boat, text);
    expect(totalOf(form, unpriced)).toBeUndefined();
    expect(errorsOf(form, 'first', unpriced)).toEqual({
      mediaPrice: 'Enter what crushed glass costs, or choose No charge for media.',
    });
  });

  test('takes a price typed in place, for that media alone', () => {
    const typed = glassAt(boat, '10', 'bag');
    expect(quote(typed, unpriced).job).toMatchObject({ total: 681.98, adjustedRates: [] });
    expect(totalOf(onSurface(typed, choose, { mediaTypeId: 'garnet' }), unpriced)).toBeUndefined();
  });

  test('is free only by choice, and that choice does not follow another media', () => {
    const free = onSurface(boat, waiveMedia, true);
    expect(quote(free, unpriced).job).toMatchObject({
      surfaces: [{ adjustedRates: ['pricePerLb'] }],
      total: 350.73,
    });
    expect(totalOf(onSurface(free, choose, { mediaTypeId: 'garnet' }), unpriced)).toBeUndefined();
  });

  test('above $10 a lb it is asked about', () => {
    expect(priceDoubts(glassAt(boat, '42'), unpriced)).toEqual([
      expect.stringMatching('Crushed glass comes to \\$42.00/lb'),
    ]);
    expect(priceDoubts(glassAt(boat, '42', 'bag'), unpriced)).toEqual([]);
  });

  test('a price typed last week gives way to one changed since in Settings', () => {
    const left = glassAt(boat, '0.10');
    expect(quote(formResuming(left, settings), settings).job.pricePerLb).toBe(0.2);
    expect(quote(formResuming(left, unpriced), unpriced).job.pricePerLb).toBe(0.1);
  });
});

describe('the job type', () => {
  const tuned = onSurface(boat, withFields, {
    condition: 'heavy',
    adjusted: { consumptionRate: '6', productionRate: '90' },
  });

  test('tapping the one that is already chosen changes nothing', () => {
    expect(applyPreset(tuned, settings.preset.marine, settings)).toBe(tuned);
  });

  test('leaves what was chosen before it, and the choices of several surfaces', () => {
    const early = onSurface(blankForm(), choose, { condition: 'heavy' });
    expect(applyPreset(early, settings.preset.auto, settings).surfaces).toMatchObject([
      { condition: 'heavy', complexity: 'complex' },
    ]);
    const several = withSurface(tuned, '10');
    expect(applyPreset(several, settings.preset.auto, settings).surfaces).toMatchObject([
      { condition: 'heavy' },
      { condition: 'heavy' },
    ]);
  });
});

test('markup steps by five, within its limits, and back to unadjusted', () => {
  const step = (from, direction) =>
    stepMarkup(adjustRate(boat, 'markupPct', from), 20, direction).adjusted.markupPct;
  expect([step('12.3', 1), step('3', -1), step('198', 1), step('25', -1), step('x', 1)]).toEqual([
    '17.3',
    '0',
    '200',
    undefined,
    '25',
  ]);
});

describe('surfaces and extras', () => {
  test("a new surface starts from the last one's choices and rates, and media is summed for each", () => {
    const heavy = onSurface(
      onSurface(boat, choose, { condition: 'heavy' }),
      adjustRate,
      'productionRate',
      '50',
    );
    const two = withSurface(heavy, '45');
    expect(two.surfaces[1]).toMatchObject({
      condition: 'heavy',
      adjusted: { productionRate: '50' },
    });
    const three = withSurface(two, '100', { mediaTypeId: 'coal-slag' });
    expect(shown(savedJob(three)).slice(0, 3)).toEqual([
      ['Crushed glass', '$420.00', '2,100 lb × $0.20 · 42 bags of 50 lb'],
      ['Coal slag', '$105.00', '700 lb × $0.15 · 14 bags of 50 lb'],
      ['Labor', '$660.00', '8.25 h × $80.00 · adjusted'],
    ]);
  });

  test('a blank area is left out beside work, but not beside a discount or another surface', () => {
    const blank = typedJob('auto', '');
    expect(savedJob(withExtra(blank, 'Wheels', '60', { quantity: '4' }))).toMatchObject({
      surfaces: [],
      total: 324.75,
    });
    expect(quote(withExtra(blank, 'Off', '5', { discount: true }), settings).needed).toBe(
      'Enter the area',
    );
    expect(quote(withExtra(addSurface(boat, 'b'), 'Wheels', '60'), settings).needed).toBe(
      'Finish surface 2',
    );
  });

  test('an untouched extra is left out, one with no price stops the total, and one with no words stops Save', () => {
    expect(savedJob(addExtra(boat, 'a')).extras).toEqual([]);
    expect(quote(withExtra(boat, 'Primer', ''), settings).needed).toBe('Finish the extra');
    const nameless = withExtra(boat, '', '100');
    expect([totalOf(nameless), readEstimate(nameless, settings).fields]).toEqual([790.23, null]);
  });

  test.each([
    ['50', true],
    ['-50', false],
    ['−$50', true],
    ['$-50', false],
  ])('a price of %p with Discount %p takes $50 off', (text, discount) => {
    expect(totalOf(withExtra(boat, 'Neighbor', text, { discount }))).toBe(627.85);
  });

  test('a discount over the price is refused in words', () => {
    const form = withExtra(boat, 'Neighbor', '700', { discount: true });
    expect(readEstimate(form, settings)).toMatchObject({
      fields: null,
      errors: { price: 'The discount is more than the price.' },
    });
  });

  test('the largest estimate fits a record with all else that a job holds, or says why not', () => {
    const long = 'x'.repeat(120);
    let form = onSurface(boat, withFields, { name: long });
    while (form.surfaces.length < 20) form = withSurface(form, '999999.99', { name: long });
    while (form.extras.length < 50)
      form = withExtra(form, long, '999999.9999', { unit: 'y'.repeat(20) });
    expect(() => addSurface(form, 'more')).toThrow('20 surfaces at most');
    expect(() => addExtra(form, 'more')).toThrow('50 extras at most');
    const shape = {
      ...newShape('wall'),
      sizes: { length: '12', lengthIn: '6', height: '8', quantity: '1' },
    };
    const withShapes = (count) =>
      savedJob({
        ...form,
        surfaces: form.surfaces.map((each) => ({ ...each, shapes: Array(count).fill(shape) })),
      });
    expect(() => refuseIfTooLarge(withShapes(50))).toThrow('too many shapes');
    const fitting = withShapes(10);
    refuseIfTooLarge(fitting);
    const page = 'z'.repeat(10_000);
    const sentAs = { business: { name: long, terms: page }, customer: { name: long } };
    expect(
      recordProblem({ entity: 'job', id: 'a', payload: { ...fitting, notes: page, sentAs } }),
    ).toBeNull();
  });
});

describe('rates taken for one kind of work', () => {
  const taken = onSurface(boat, withFields, {
    adjusted: { pricePerLb: '0.3', consumptionRate: '2.04', productionRate: '68' },
  });

  test.each([
    [{ mediaTypeId: 'coal-slag' }, []],
    [{ condition: 'heavy' }, ['pricePerLb']],
    [{ finish: 'sp10' }, ['pricePerLb']],
    [{ complexity: 'flat' }, ['pricePerLb', 'consumptionRate']],
  ])('do not follow to %p, on this surface or on the next', (choices, staying) => {
    for (const form of [taken, withSurface(taken, '350')])
      expect(Object.keys(onSurface(form, choose, choices).surfaces.at(-1).adjusted)).toEqual(
        staying,
      );
  });
});

describe('a finish', () => {
  const nearWhite = onSurface(boat, choose, { finish: 'sp10' });
  const answered = typeEffort(nearWhite, 'sp10', '160');
  const at = (value) =>
    settingsWith([
      ...pricedBusiness(),
      change('rateTable', { kind: 'effort', key: 'sp10', value }, { id: 'effort-sp10' }),
    ]);

  test('has no price until its first use is answered, and Save keeps the answer', () => {
    for (const form of [
      nearWhite,
      typeEffort(nearWhite, 'sp10', ''),
      typeEffort(nearWhite, 'sp10', '5'),
    ])
      expect(quote(form, settings)).toMatchObject({
        price: null,
        needed: 'Enter the time for SP 10',
      });
    expect(savedJob(answered).surfaces).toMatchObject([
      { finish: 'sp10', consumptionRate: 8, productionRate: 62.5, adjustedRates: [] },
    ]);
    expect(typedSettings(answered).rateTable).toEqual({
      'effort-sp10': { kind: 'effort', key: 'sp10', value: 160 },
    });
    expect(totalOf(nearWhite, at(160))).toBe(totalOf(answered));
  });

  test('says why the total moved when its effort changes, in a draft and a Duplicate too', () => {
    const saved = savedJob(answered);
    expect(rateNotice(saved, formEditing(saved, at(200)), at(200))).toEqual([
      'Consumption: 8 lb/sq ft is now 10 lb/sq ft.',
      'Production: 62.5 sq ft/h is now 50 sq ft/h.',
      'The total moves from $1,036.60 to $1,273.02.',
    ]);
    for (const form of [formResuming(answered, at(200)), formCopying(saved, at(200))])
      expect(totalOf(form, at(200))).toBe(1273.02);
  });
});

test('a job of several days is offered its travel for each, which is then stored as adjusted', () => {
  const long = typedJob('marine', '2000');
  expect(eachDayOffer(long, settings)).toEqual({ days: 3, total: 4871.25 });
  const taken = adjustRate(long, 'chargesEachDay', true);
  expect(savedJob(formEditing(savedJob(taken), settings))).toMatchObject({
    total: 4871.25,
    adjustedRates: ['chargesEachDay'],
  });
  for (const form of [
    boat,
    taken,
    adjustRate(long, 'travelFee', '0'),
    { ...long, setPrice: '5000' },
  ])
    expect(eachDayOffer(form, settings)).toBeNull();
});

describe('details', () => {
  const usual = settingsWith(
    pricedBusiness({ validDays: 30, deposit: { by: 'percent', value: 25 }, terms: 'Net 10' }),
  );
  const typed = {
    ...boat,
    title: 'Hull',
    reference: 'PO 7',
    validDays: '',
    deposit: '$200',
    depositBy: 'percent',
    terms: ' ',
  };

  test('start from Settings, and an edit keeps what was saved', () => {
    expect(savedJob(boat, usual)).toMatchObject({
      validDays: 30,
      deposit: { value: 25 },
      terms: null,
    });
    expect(savedJob(formEditing(savedJob(boat), usual), usual)).toMatchObject({
      validDays: null,
      deposit: null,
    });
  });

  test('are typed over, and a Duplicate leaves the reference behind', () => {
    const saved = savedJob(typed, usual);
    const kept = { title: 'Hull', deposit: { by: 'dollars', value: 200 }, terms: '' };
    expect(saved).toMatchObject({ ...kept, reference: 'PO 7', validDays: null });
    expect(savedJob(formCopying(saved, usual), usual)).toMatchObject({
      ...kept,
      reference: null,
      validDays: 30,
    });
  });

  test('a deposit above the total is refused', () => {
    expect(readEstimate({ ...typed, deposit: '$700' }, settings).errors).toEqual({
      deposit: 'That is more than the total of $681.98.',
    });
  });
});

describe('a set price', () => {
  const setAt = (setPrice) => quote({ ...boat, setPrice }, settings);

  test('says what it works out to, and does not move with the area', () => {
    const { job: priced } = setAt('1,200');
    expect(setPriceWorking(priced)).toEqual({
      working: '$4.71 per sq ft · $325.45/h after media and travel · leaves 128.6% markup',
      warning: false,
    });
    expect(totalOf({ ...typedJob('marine', '900'), setPrice: '1200' })).toBe(1299);
  });

  test('warns under cost', () => {
    const { job: priced } = setAt('500');
    expect(setPriceWorking(priced).warning).toBe(
      'That is $25.00 under the $525.00 that media, labor and travel come to at your rates.',
    );
    expect(shown(priced)).toContainEqual(['Markup −4.8%', '−$25.00', 'what the set price leaves']);
  });
});

describe('tax exempt', () => {
  const exempt = { ...boat, taxExempt: true };

  test('starts at 0%, which is no adjustment', () => {
    const saved = savedJob(exempt);
    expect(saved).toMatchObject({
      total: 630,
      taxExempt: true,
      adjustedRates: [],
      areaSqft: 255,
    });
    expect(shown(saved)).toContainEqual(['Tax exempt', '$0.00', '']);
  });

  test('ends with a tax typed on the estimate, or with the exemption', () => {
    expect(savedJob(adjustRate(exempt, 'taxPct', '5'))).toMatchObject({
      taxExempt: false,
      total: 661.5,
    });
    const saved = savedJob(exempt);
    const taxed = { ...formEditing(saved, settings), taxExempt: false };
    expect(rateNotice(saved, taxed, settings)).toEqual([
      'Tax: 0% is now 8.25%.',
      'The total moves from $630.00 to $681.98.',
    ]);
  });
});

describe('a saved job', () => {
  const whole = withExtra(
    withExtra(
      withSurface(
        onSurface(adjustRate(boat, 'setupHours', '1.5'), withFields, { name: 'Hull' }),
        '40',
        {
          adjusted: { consumptionRate: '9' },
        },
      ),
      'Primer',
      '1.125',
      { quantity: '295', unit: 'sq ft', taxable: false },
    ),
    'Neighbor',
    '50',
    { discount: true },
  );
  const later = settingsWith([
    business({ laborRate: 90, setupHours: 2, minimumCharge: 2000 }),
    mediaPrice('crushed-glass', 0.25),
  ]);

  test('shows each line with its own amount', () => {
    expect(shown(savedJob(adjustRate(whole, 'minimumCharge', '1500')))).toEqual([
      ['Crushed glass', '$327.00', '1,635 lb × $0.20 · 33 bags of 50 lb · adjusted'],
      ['Labor', '$380.00', '4.75 h × $80.00 · with 1.5 h of setup · adjusted'],
      ['Travel', '$50.00', ''],
      ['Subtotal', '$757.00', ''],
      ['Markup 20%', '$151.40', ''],
      ['Blasting price', '$908.40', ''],
      ['Primer', '$331.88', '295 sq ft × $1.125 · not taxed'],
      ['Neighbor', '−$50.00', ''],
      ['Minimum charge', '$259.72', 'brings the job to $1,500.00'],
      ['Tax 8.25%', '$92.24', ''],
      ['Total', '$1,542.24', ''],
    ]);
  });

  test('can sum its extras on one line', () => {
    const saved = savedJob(whole);
    expect(breakdownOf(saved, 1)).toContainEqual({
      label: '2 extras',
      amount: '$281.88',
      working: '',
    });
  });

  test('opens for editing with nothing changed, whatever it holds', () => {
    const anyForm = fc
      .record({
        areas: fc.array(fc.integer({ min: 1, max: 5000 }), { maxLength: 3 }),
        prices: fc.array(fc.integer({ min: -10, max: 900 }), { maxLength: 3 }),
        setPrice: fc.constantFrom(null, '1200'),
        taxExempt: fc.boolean(),
        adjusted: fc.constantFrom({}, { minimumCharge: '900' }, { taxPct: '5', setupHours: '1' }),
      })
      .map(({ areas, prices, ...terms }) =>
        prices.reduce(
          (form, price) => withExtra(form, 'Work', String(price)),
          areas.reduce((form, area) => withSurface(form, String(area)), { ...boat, ...terms }),
        ),
      );
    const holds = (form) => {
      const saved = savedJob(form);
      expect(
        editedFields(saved, readEstimate(formEditing(saved, settings), settings).fields),
      ).toEqual({});
    };
    fc.assert(fc.property(anyForm, holds), { seed: 10, numRuns: 200 });
  });

  test('re-reads the rates that were not adjusted, and says what moved', () => {
    const saved = savedJob(whole);
    expect(rateNotice(saved, formEditing(saved, settings), settings)).toBeNull();
    expect(rateNotice(saved, formEditing(saved, later), later)).toEqual([
      'Media price, Hull: $0.20/lb is now $0.25/lb.',
      'Media price, Surface 2: $0.20/lb is now $0.25/lb.',
      'Labor rate: $80.00/h is now $90.00/h.',
      'Minimum charge: $0.00 is now $2,000.00.',
      'The total moves from $1,261.10 to $2,083.49.',
    ]);
  });

  test('the notice of changed rates stays true as the area changes, or goes', () => {
    const dearer = settingsWith(pricedBusiness({ laborRate: 90 }));
    const saved = savedJob(boat);
    const notice = (form) => rateNotice(saved, form, dearer);
    const editing = formEditing(saved, dearer);
    expect(notice(onSurface(editing, typeArea, '300')).at(-1)).toBe(
      'The total moves from $766.41 to $805.38.',
    );
    expect(notice(onSurface(editing, typeArea, '')).join()).not.toMatch(/moves/);
    expect(notice(adjustRate(editing, 'laborRate', '80'))).toBeNull();
  });

  test('says so where a billed quantity goes back to the quoted one', () => {
    const quoted = savedJob(withExtra(boat, 'Masking', '50'));
    const saved = { ...quoted, billedQuantities: [{ id: 'extra-0', quantity: 2 }], total: 790.23 };
    expect(rateNotice(saved, formEditing(saved, settings), settings)).toEqual([
      'Quantities and tax go back from what was billed to what was quoted.',
      'The total moves from $790.23 to $736.10.',
    ]);
  });

  test('a duplicate leaves out the rest that was let go', () => {
    const { extras } = savedJob(withExtra(boat, 'Discount', '-1.98', { id: 'rest' }));
    expect(formCopying({ ...savedJob(boat), addedWork: extras }, settings).extras).toEqual([]);
  });

  test('asks again for a media that has lost its price', () => {
    expect(errorsOf(formEditing(savedJob(boat), unpriced), 'first', unpriced)).toHaveProperty(
      'mediaPrice',
    );
  });

  test("a duplicate keeps the work, takes today's rates throughout, and makes added work ordinary", () => {
    const saved = savedJob({ ...whole, setPrice: '900' });
    const done = { ...saved, extras: [], addedWork: saved.extras };
    expect(shown(done)).toContainEqual(['Neighbor', '−$50.00', 'added work']);
    expect(savedJob(formCopying(done, later), later)).toMatchObject({
      laborRate: 90,
      setupHours: 2,
      setPrice: null,
      adjustedRates: [],
      surfaces: [{ name: 'Hull' }, { consumptionRate: 5, pricePerLb: 0.25 }],
      extras: [{ taxable: false, unit: 'sq ft' }, { unitPrice: -50 }],
      addedWork: [],
    });
  });

  test('keeps the fields that it does not know on each surface and extra, whatever is edited', () => {
    const saved = savedJob(whole);
    const newer = (items) => items.map((item) => ({ ...item, profileMils: 2 }));
    const before = { ...saved, surfaces: newer(saved.surfaces), extras: newer(saved.extras) };
    const form = formEditing(before, settings);
    const edit = (typed) => editedFields(before, readEstimate(typed, settings).fields);
    expect(edit({ ...form, description: 'Hull' })).toEqual({ description: 'Hull' });
    expect(edit(onSurface(form, typeArea, '41'))).toMatchObject({
      surfaces: [{ profileMils: 2 }, { profileMils: 2, areaSqft: 41 }],
      extras: [{ profileMils: 2 }, { profileMils: 2 }],
    });
  });

  test('says so where its added work makes more extras than an estimate holds', () => {
    const saved = savedJob(whole);
    const addedWork = Array.from({ length: 49 }, (_, n) => ({ ...saved.extras[0], id: `a${n}` }));
    expect(quote(formCopying({ ...saved, addedWork }, settings), settings).errors.price).toMatch(
      '50 extras at most',
    );
  });

  test('an edit saves only what it changed, but a price always whole', () => {
    const before = savedJob(boat);
    const edit = (form) => editedFields(before, readEstimate(form, settings).fields);
    expect(edit({ ...boat, description: 'Hull' })).toEqual({ description: 'Hull' });
    expect(edit(typedJob('marine', '300'))).toMatchObject({
      areaSqft: 300,
      laborRate: 80,
      total: 766.41,
    });
    expect(edit(typedJob('marine', '300'))).not.toHaveProperty('siteAddress');
  });
});
