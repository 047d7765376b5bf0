import * as fc from 'fast-check';
import { absurdActuals, ACTUALS_FORM } from '../../rules/form/actualsForm.js';
import { asTyped, readFields } from '../../rules/form/fieldReaders.js';
import { readTypedPrice } from '../../rules/form/mediaPrice.js';
import { describeSuggestions } from '../../rules/form/suggestions.js';
import { mediaPricesForm, rateTablesForm } from '../../rules/form/tableForms.js';
import { mapValues, pick } from '../../rules/objects.js';
import { actualLines, timedBlastHours } from '../../rules/pricing/actuals.js';
import { suggestionsFor, suggestRates } from '../../rules/pricing/suggestRates.js';
import { boat, savedJob, settings, withExtra } from '../support/estimateForms.js';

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
});

describe('media as it is bought', () => {
  test.each([
    ['$300', 'ton', 0.15],
    ['11', 'bag', 0.22],
    ['$11 a bag', 'lb', 0.22],
    ['0.20/lb', 'ton', 0.2],
    ['305.50', 'ton', 0.1528],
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
