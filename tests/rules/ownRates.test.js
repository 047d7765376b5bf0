import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import {
  absurdActuals,
  ACTUALS_FORM,
  actualsPromise,
  doubtfulActuals,
} from '../../rules/form/actualsForm.js';
import { asTyped, readFields } from '../../rules/form/fieldReaders.js';
import { priceAsBought, priceInUnit, readTypedPrice } from '../../rules/form/mediaPrice.js';
import {
  describeNozzle,
  describeSuggestions,
  nozzleSuggestionOn,
} from '../../rules/form/suggestions.js';
import { mediaPricesForm, rateTablesForm } from '../../rules/form/tableForms.js';
import { mapValues, pick } from '../../rules/objects.js';
import { actualLines, timedBlastHours } from '../../rules/pricing/actuals.js';
import { suggestionsFor, suggestRates } from '../../rules/pricing/suggestRates.js';
import { effortOf, keptRateOf, rateWorking, surfaceRates } from '../../rules/pricing/settings.js';
import { recordProblem } from '../../rules/records/validate.js';
import {
  boat,
  savedJob,
  settings,
  settingsWith,
  typedJob,
  withExtra,
  withSurface,
} from '../support/estimateForms.js';
import { change, mediaPrice, pricedBusiness } from '../support/records.js';

const done = (areaSqft, blastHours, mediaUsedLb, day) => ({
  areaSqft,
  blastHours,
  mediaUsedLb,
  completedDate: `2026-05-${day + 10}`,
});
const soda = [done(442, 6.5, 900, 1), done(300, 5, 600, 2), done(255, 3, 600, 3)];

describe('suggestions', () => {
  test('three soda jobs suggest 68 sq ft/h and 2.04 lb/sq ft', () => {
    expect(suggestRates(soda)).toEqual({ productionRate: 68, consumptionRate: 2.04 });
  });

  test('each rate is the median of the five latest jobs that have its figure', () => {
    const jobs = [1, 2, 3, 4, 5, 6, 7].map((day) => done(100 * day, 1, day < 3 ? 100 : null, day));
    expect(suggestRates(jobs)).toEqual({ productionRate: 500, consumptionRate: 0.75 });
    expect(suggestRates([done(100, null, null, 1)])).toEqual({
      productionRate: null,
      consumptionRate: null,
    });
  });

  test('the order in which jobs come makes no difference', () => {
    const figure = fc.option(fc.integer({ min: 1, max: 900 }));
    const anyJob = fc
      .tuple(fc.integer({ min: 1, max: 900 }), figure, figure, fc.nat(3))
      .map((values) => done(...values));
    fc.assert(
      fc.property(fc.array(anyJob), (jobs) =>
        expect(suggestRates([...jobs].reverse())).toEqual(suggestRates(jobs)),
      ),
      { seed: 11, numRuns: 300 },
    );
  });

  test('only a rate more than 10% from the one in use is mentioned', () => {
    const offered = (productionRate) =>
      suggestionsFor({ productionRate: [done(110, 1, null, 1)] }, { productionRate });
    expect([100, 99.99, 122.22, 122.23].map((rate) => offered(rate).length)).toEqual([0, 1, 0, 1]);
    const both = suggestionsFor(
      { productionRate: soda, consumptionRate: soda.slice(2) },
      { productionRate: 100, consumptionRate: 5 },
    );
    expect(describeSuggestions(both)).toBe(
      'Your last 3 like this: 68 sq ft/h, 2.35 lb/sq ft (last one)',
    );
  });
});

const effort = (key, value) =>
  change('rateTable', { kind: 'effort', key, value }, { id: `effort-${key}` });

const kept = (key, choices, value) =>
  Object.entries(keptRateOf(key, choices, value)).map(([id, rate]) =>
    change('keptRate', rate, { id }),
  );

describe('the rates fit the work', () => {
  const garnet = mediaPrice('garnet', 0.3);
  const fitted = [
    ...pricedBusiness(),
    effort('sp10', 160),
    { ...garnet, payload: { ...garnet.payload, usePct: 60 } },
  ];
  const plain = {
    presetId: 'marine',
    mediaTypeId: 'garnet',
    condition: 'medium',
    complexity: 'moderate',
    finish: null,
  };
  const nearWhite = { ...plain, finish: 'sp10' };
  const working = (under, choices) =>
    ['consumptionRate', 'productionRate'].map((key) => rateWorking(under, key, choices));

  test('medium and moderate, in garnet at 60% to SP 10 at 160%, is 4.8 lb/sq ft and 62.5 sq ft/h', () => {
    const under = settingsWith(fitted);
    expect(surfaceRates(under, nearWhite)).toMatchObject({
      consumptionRate: 4.8,
      productionRate: 62.5,
    });
    expect(working(under, nearWhite)).toEqual([
      '5 lb × 60% garnet × 160% SP 10',
      '100 sq ft/h ÷ 160% SP 10',
    ]);
    expect(surfaceRates(under, plain)).toMatchObject({ consumptionRate: 3, productionRate: 100 });
  });

  test("with nothing set, the figures are the table's", () => {
    expect(effortOf(settings, 'sp10')).toBeUndefined();
    expect(surfaceRates(settings, nearWhite)).toMatchObject({
      consumptionRate: 5,
      productionRate: 100,
    });
    expect(working(settings, plain)[0]).toBe('5 lb for medium, in Rate tables');
  });

  test('a kept rate takes the place of the whole line, for its own preset and finish alone', () => {
    const under = settingsWith([...fitted, ...kept('consumptionRate', nearWhite, 2)]);
    const pounds = (choices) => surfaceRates(under, { ...nearWhite, ...choices }).consumptionRate;
    expect(
      [{}, { complexity: 'flat' }, { presetId: 'auto' }, { finish: null }].map(pounds),
    ).toEqual([2, 2, 4.8, 3]);
    expect(working(under, nearWhite)[0]).toBe('Your kept rate for Marine: Garnet, medium, SP 10');
  });

  test('a rate that 1.1 kept applies under any preset, until one is kept there', () => {
    const old = { kind: 'consumption', mediaTypeId: 'garnet', condition: 'medium', value: 2.04 };
    const under = settingsWith([
      ...fitted,
      change('keptRate', old, { id: 'consumption-garnet-medium' }),
      ...kept('consumptionRate', { ...plain, presetId: 'auto' }, 1),
    ]);
    const pounds = (presetId) => surfaceRates(under, { ...plain, presetId }).consumptionRate;
    expect(['marine', randomUUID(), 'auto'].map(pounds)).toEqual([2.04, 2.04, 1]);
  });

  test('a rate can be kept for an own media under an own preset', () => {
    const longest = {
      presetId: randomUUID(),
      mediaTypeId: randomUUID(),
      condition: 'lead_paint',
      complexity: 'intricate',
      finish: 'sp14',
    };
    const [rate] = kept('productionRate', longest, 20);
    expect(rate.id.length).toBeLessThanOrEqual(80);
    expect(recordProblem(rate)).toBeNull();
  });
});

describe('the nozzle', () => {
  const rigged = settingsWith(pricedBusiness({ nozzle: 4, nozzlePsi: 100 }));
  const form = typedJob('commercial', '1000');
  const plate = { ...form.surfaces[0], presetId: 'commercial', condition: 'heavy' };
  const offered = (surface, jobs = [], under = rigged) =>
    nozzleSuggestionOn({ ...plate, ...surface }, { productionRate: jobs }, under)[0]?.value;

  test('1,000 sq ft of heavy and flat, with a No. 4 at 100 psi, is offered 70.57 sq ft/h and 14.25 h', () => {
    expect(offered()).toBe(70.57);
    const taken = { ...plate, adjusted: { productionRate: '70.57' } };
    const { laborHours } = savedJob({ ...form, surfaces: [taken] }, rigged);
    expect(describeNozzle(rigged.business, 70.57, laborHours)[0]).toBe(
      'Your No. 4 passes 494 lb/h, so this takes 14.25 h',
    );
    expect(savedJob({ ...form, surfaces: [plate] }, rigged).laborHours).toBe(6.75);
  });

  test.each([
    ['once it is taken', { adjusted: { productionRate: '70.57' } }],
    ['where it passes enough', { complexity: 'complex' }],
    ['for steel grit', { mediaTypeId: 'steel-grit' }],
    ['for steel shot', { mediaTypeId: 'steel-shot' }],
    ['beside a finished like job', {}, soda],
    ['until one is chosen', {}, [], settings],
  ])('says nothing %s', (_, ...args) => expect(offered(...args)).toBeUndefined());
});

describe('how a job went', () => {
  const job = savedJob(withExtra({ ...boat, adjusted: { setupHours: '1' } }, 'Primer', '450'));
  const at = (hour) => new Date(Date.UTC(2026, 4, 1, hour)).toISOString();
  const timer = (start, end, crewId) => ({ start: at(start), end: end && at(end), crewId });

  test('hours are offered from the clock time that timers cover, less setup', () => {
    const timers = [
      timer(9, 12, 'lee'),
      timer(8, 11, 'sam'),
      timer(9, 10, 'ana'),
      timer(13, null, 'sam'),
    ];
    expect(timedBlastHours(job, timers, Date.parse(at(15)))).toBe(5);
    expect(timedBlastHours(job, [timer(8, 9)], 0)).toBeNull();
  });

  test('estimated shows beside actual, with what the blasting earned an hour', () => {
    expect(actualLines(job)).toEqual([]);
    expect(actualLines({ ...job, blastHours: 3, mediaUsedLb: 600 })).toEqual([
      { label: 'Blasting hours', amount: '3 h', working: 'Estimated 2.75 h' },
      { label: 'Media used', amount: '600 lb', working: 'Estimated 1,275 lb' },
      {
        label: 'Earned an hour',
        amount: '$151.50',
        working: '$726.00 for blasting, less $120.00 of media, over 4 h with setup',
      },
    ]);
  });

  function read(typed) {
    const { values, errors } = readFields(ACTUALS_FORM, { usedIn: 'bag', ...typed });
    return Object.values({ ...absurdActuals(job, values), ...errors })[0] ?? values;
  }

  test.each([
    [
      { blastHours: '3 hrs', mediaUsed: '12' },
      { blastHours: 3, mediaUsed: 600 },
    ],
    [{ mediaUsed: '600 lb' }, { blastHours: null, mediaUsed: 600 }],
    [{ mediaUsed: '12 bags', usedIn: 'lb' }, { mediaUsed: 600 }],
  ])('reads %j', (typed, values) => expect(read(typed)).toMatchObject(values));

  test.each([
    [{ blastHours: '0' }, 'Enter 0.01 to 100,000 hours.'],
    [{ mediaUsed: '-2' }, 'Enter 0.01 to 2,000,000 bags.'],
    [{ blastHours: '300' }, 'On 255 sq ft that is 0.85 sq ft/h. Check the figure.'],
    [
      { mediaUsed: '255' },
      'On 255 sq ft that is 50 lb/sq ft. Check the figure, and whether it is bags or pounds.',
    ],
    [{ blastHours: '0.05' }, 'On 255 sq ft that is 5,100 sq ft/h. Check the figure.'],
    [
      { mediaUsed: '600' },
      'On 255 sq ft that is 117.65 lb/sq ft. Check the figure, and whether it is bags or pounds.',
    ],
  ])('refuses %j', (typed, message) => expect(read(typed)).toBe(message));

  test('18 lb for 2,210, and 65 h for 6.5, each get a question', () => {
    const quoted = savedJob(typedJob('marine', '442'));
    expect(doubtfulActuals(quoted, { blastHours: 65, mediaUsed: 18 })).toEqual([
      'That is 65 h, where the estimate had 4.5 h.',
      'That is 18 lb, where the estimate had 2,210 lb. Is it bags, or pounds?',
    ]);
    expect(doubtfulActuals(quoted, { blastHours: 6.5, mediaUsed: 900 })).toEqual([]);
    expect(
      doubtfulActuals({ ...quoted, mediaUsedLb: 18 }, { blastHours: 6.5, mediaUsed: 18 }),
    ).toEqual([]);
  });

  test('only a job of one surface promises a closer estimate', () => {
    expect(actualsPromise(job)).toContain('next estimate closer');
    expect(actualsPromise(savedJob(withSurface(boat, '100')))).not.toContain('closer');
  });
});

describe('media as it is bought', () => {
  test.each([
    ['$300', 'ton', 0.15],
    ['11', 'bag', 0.22],
    ['$11 a bag', 'lb', 0.22],
    ['0.20/lb', 'ton', 0.2],
    ['305.50', 'ton', 0.15275],
  ])('%s by the %s is $%p a lb', (text, boughtBy, value) => {
    expect(readTypedPrice({ text, boughtBy })).toEqual({ value });
  });

  function submit(edits) {
    const { readers, stored, toChanges } = mediaPricesForm(settings);
    const { values, errors } = readFields(readers, { ...mapValues(stored, asTyped), ...edits });
    return (
      Object.values(errors)[0] ??
      toChanges(values, pick(values, Object.keys(edits)), () => 'cob').mediaType
    );
  }

  test('the same digits in another unit are saved as another price', () => {
    expect(submit({ 'crushed-glass.boughtBy': 'bag' })).toEqual({
      'crushed-glass': { boughtBy: 'bag', pricePerLb: 0.004 },
    });
  });

  test.each([312.5, 289.95])(
    '$%p a ton stays as typed, and is the same price in any unit',
    (typed) => {
      const { value } = readTypedPrice({ text: String(typed), boughtBy: 'ton' });
      expect(priceAsBought(value, 'ton')).toBe(typed);
      for (const boughtBy of ['bag', 'lb']) {
        const text = priceInUnit({ text: String(typed), boughtBy: 'ton' }, boughtBy, value);
        expect(readTypedPrice({ text, boughtBy })).toEqual({ value });
      }
    },
  );

  test('300 typed for a new media, and then per ton, is $300 a ton', () => {
    const text = priceInUnit({ text: '300', boughtBy: 'lb' }, 'ton', undefined);
    expect(
      submit({ 'new.name': 'Slag', 'new.pricePerLb': text, 'new.boughtBy': 'ton' }),
    ).toMatchObject({
      cob: { pricePerLb: 0.15, boughtBy: 'ton', usePct: 100 },
    });
  });

  test('a new price above $10 a lb gets a question', () => {
    const { doubt } = mediaPricesForm(settings);
    const asked = (pricePerLb) => doubt({}, { 'garnet.pricePerLb': pricePerLb });
    expect([asked(10), asked(42)]).toEqual([
      [],
      [expect.stringContaining('Garnet comes to $42.00/lb')],
    ]);
  });

  test('an added media needs a name of its own', () => {
    expect(submit({ 'new.name': ' Corn  cob', 'new.pricePerLb': '0.4' })).toMatchObject({
      cob: { name: 'Corn cob', pricePerLb: 0.4 },
    });
    expect(submit({ 'new.pricePerLb': '0.4' })).toBe("Enter the media's name.");
    expect(submit({ 'new.name': 'GARNET' })).toBe('There is a media of that name already.');
  });
});

test('a kept rate of zero gets a message', () => {
  const keptRate = { kept: { kind: 'consumption', value: 2 } };
  const { readers } = rateTablesForm({ rateTable: {}, keptRate });
  expect(readers['kept.value']('0')).toEqual({ error: 'Enter more than 0, or remove this rate.' });
});

test('Rate tables keeps an effort that is typed, and forgets one that is cleared', () => {
  const { readers, stored, toChanges } = rateTablesForm(settingsWith([effort('sp10', 160)]));
  const edits = { 'effort-sp10.value': '', 'effort-sp7.value': '50%' };
  const { values } = readFields(readers, { ...mapValues(stored, asTyped), ...edits });
  expect(toChanges(values, pick(values, Object.keys(edits)))).toEqual({
    rateTable: {
      'effort-sp10': { deleted: true },
      'effort-sp7': { kind: 'effort', key: 'sp7', value: 50 },
    },
    keptRate: {},
  });
  expect(readers['effort-sp5.value']('5')).toEqual({ error: 'Enter 10 to 1,000%.' });
});
