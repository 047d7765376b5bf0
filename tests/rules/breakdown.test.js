import { breakdownOf, setPriceWorking, totalCaption } from '../../rules/pricing/breakdown.js';
import { extraAmount } from '../../rules/pricing/extra.js';
import { measure, newShape } from '../../rules/pricing/measure.js';
import { readLimited, readTape } from '../../rules/text/numbers.js';
import { extra, job, repriced, surface } from '../support/records.js';
import { beamsBid } from '../support/sampleJobs.js';

const boat = job({ id: 'harbor' });
const priced = (estimate) => repriced(boat, estimate).payload;
const shown = (saved) =>
  breakdownOf(saved).map(({ label, amount, working }) => [label, amount, working]);

test('the caption gives whole pounds, and the days past one', () => {
  const caption = (areaSqft) => {
    const saved = priced({ surfaces: [surface({ areaSqft })] });
    return totalCaption(saved, saved.lines);
  };
  expect([255.55, 800, 2400].map(caption)).toEqual([
    '1,278 lb · 2.75 h',
    '4,000 lb · 8 h',
    'Takes about 3 days',
  ]);
});

test('travel and setup that are charged each day show their days', () => {
  const surfaces = [surface({ areaSqft: 2400 })];
  expect(shown(priced({ surfaces, setupHours: 1, chargesEachDay: true })).slice(1, 3)).toEqual([
    ['Labor', '$2,160.00', '27 h × $80.00 · with 1 h of setup a day'],
    ['Travel', '$150.00', '3 days × $50.00'],
  ]);
});

test('the breakdown has the options that were taken, and no others', () => {
  expect(shown(beamsBid(boat, ['sp10', 'primer']).payload).slice(-5, -1)).toEqual([
    ['Blasting price', '$2,811.00', ''],
    ['Beams · SP 10 · Coal slag', '$1,515.60', 'another way, taken'],
    ['Primer', '$1,120.00', '640 sq ft × $1.75'],
    ['Tax 8%', '$435.73', ''],
  ]);
});

test("a set price's warning counts discounts", () => {
  const set = { travelFee: 368, setPrice: 900 };
  expect(setPriceWorking(priced(set)).warning).toBe(false);
  expect(setPriceWorking(priced({ ...set, extras: [extra('Neighbor', 1, -300)] })).warning).toBe(
    'With the discount, that is $243.00 under the $843.00 that media, labor and travel come to at your rates.',
  );
});

test('with no tax, a discount may be more than the taxed part', () => {
  const extras = [extra('Wheels', 4, 200, { taxable: false }), extra('Repeat', 1, -200)];
  const wheels = { surfaces: [], extras, travelFee: 0 };
  expect(priced({ ...wheels, taxPct: 0, taxExempt: true }).total).toBe(600);
  expect(() => priced(wheels)).toThrow('Switch off its tax.');
});

test.each(['6 5/8', '6-5/8"', '6⅝ in', ' 6  5 / 8 ', '6.625'])('a pipe of %p inches', (outside) => {
  const pipe = { ...newShape('pipe'), sizes: { outside, length: '100', quantity: '1' } };
  expect(measure([pipe]).areaSqft).toBe(173.44);
});

test('fractions are read in inches alone, and only where they are certain', () => {
  expect(readTape(`12' 6 1/2"`, '').value).toEqual({ feet: 12, inches: 6.5 });
  expect(readLimited('inches', '1/16').value).toBe(0.0625);
  for (const text of ['65/8', '6 5/0', '1/2/3'])
    expect(readLimited('inches', text).error).toMatch('6 5/8');
  for (const key of ['feet', 'areaSqft', 'extraQuantity'])
    expect(readLimited(key, '6 1/2').error).toMatch('Enter one number');
});

test('an eighth of a ton at $300 is $37.50', () => {
  const { value: quantity } = readLimited('extraQuantity', '0.125');
  expect(extraAmount({ quantity, unitPrice: 300 }).toNumber()).toBe(37.5);
});
