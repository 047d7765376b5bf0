import * as fc from 'fast-check';
import { readEmail } from '../../rules/text/email.js';
import { formatMoney, formatNumber } from '../../rules/text/format.js';
import { commaReading, readLimited, readNumber } from '../../rules/text/numbers.js';
import cases from '../cases/typed-numbers.json';

test.each([
  ...cases,
  ['250 SQ. FT.', 250],
  ['250sf', 250],
  ['250 ft²', 250],
  ['250 square feet', 250],
  ['$ 0.20/lb', 0.2],
  ['$80 per hour', 80],
  ['150 sq ft/h', 150],
  ['5 lb/sq ft', 5],
  ['1\u00a0200,5', 1200.5],
  ['1,', 1],
  ['1,000,000', 1_000_000],
  ['25 sq m', null],
  ['20¢', null],
  ['1,20,000', null],
  ['Infinity', null],
  ['0x10', null],
  ['9'.repeat(400), null],
])('reads %p as %p', (text, number) => {
  expect(readNumber(text)).toBe(number);
});

test('reads back any figure that the app itself writes', () => {
  const readsBack = (units) => {
    const value = units / 10_000;
    expect([formatNumber(value), formatMoney(value), String(value)].map(readNumber)).toEqual([
      value,
      value,
      value,
    ]);
  };
  fc.assert(fc.property(fc.integer({ min: 0, max: 2_000_000_000 }), readsBack), {
    seed: 1,
    numRuns: 1000,
  });
});

test('any text gives a finite number or null', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789., $%-xe') });
  const isSafe = (text) =>
    readNumber(text) === null || (Number.isFinite(readNumber(text)) && readNumber(text) >= 0);
  fc.assert(
    fc.property(typing, (text) => expect(isSafe(text)).toBe(true)),
    { seed: 2, numRuns: 2000 },
  );
});

test.each([
  ['areaSqft', '', 'Enter 1 to 1,000,000 sq ft.'],
  ['areaSqft', '-5', 'Enter 1 to 1,000,000 sq ft.'],
  ['areaSqft', '12 x 10', 'Enter one number. For length × height, use Measure.'],
  ['areaSqft', '10.125', 'Use 2 decimals at most.'],
  ['feet', '6 in', 'Enter one number of feet, such as 12.5.'],
  ['feet', `6' 6"`, 'Enter one number of feet, such as 12.5.'],
  ['quantity', '1.5', 'Enter a whole number.'],
])('%s typed as %p says why', (key, text, error) => {
  expect(readLimited(key, text)).toEqual({ error });
});

test.each([
  ['80,50', 'Read as 80.5.'],
  ['$0,235/lb', 'Read as 0.235.'],
  ['1.200,50', 'Read as 1,200.5.'],
  ['1,20', 'Read as 1.2.'],
  ['1,200', null],
  ['12,000.5', null],
  ['1,2000', null],
  ['1.5', null],
])('%p shows how it was read: %p', (text, words) => {
  expect(commaReading(text)).toBe(words);
});

test('a length may carry its own unit', () => {
  expect([
    readLimited('feet', "40'"),
    readLimited('feet', '40 FT '),
    readLimited('inches', '12"'),
  ]).toEqual([{ value: 40 }, { value: 40 }, { value: 12 }]);
});

test.each([
  [' Pat@Example.COM ', 'pat@example.com'],
  ['pat @ example. com', 'pat@example.com'],
  ["o'brien+yard@example.com", "o'brien+yard@example.com"],
  ['a@example.com, b@example.com', null],
  ['a@example.com\r\nBcc: b@example.com', null],
  ['Pat <pat@example.com>', null],
  ['pat@example', null],
])('reads the email %p as %p', (text, email) => {
  expect(readEmail(text)).toBe(email);
});

test.each([
  ['unitPrice', '10%', undefined],
  ['setPrice', '$3/sq ft', undefined],
  ['markupPct', '$20', undefined],
  ['areaSqft', '250 lb', undefined],
  ['laborRate', '$80 an hour', 80],
  ['productionRate', '60 sq ft/h', 60],
  ['consumptionRate', '5 lbs per sq ft', 5],
  ['pricePerLb', '$0.20/lb', 0.2],
])('a unit in %s, as in %p, must be that of the field', (key, text, value) => {
  expect(readLimited(key, text)).toEqual(
    value ? { value } : { error: expect.stringContaining('This field is not in') },
  );
});
