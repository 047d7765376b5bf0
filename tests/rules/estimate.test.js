import * as fc from 'fast-check';
import { tryPrice } from '../../rules/form/quote.js';
import { bagsToLoad, priceJob, pricePerSqft } from '../../rules/pricing/priceJob.js';
import bids from '../cases/bids.json';
import cases from '../cases/estimates.json';
import jobs from '../cases/jobs.json';

test.each(cases)('$name', ({ input, expected }) => {
  expect(priceJob(input)).toMatchObject(expected);
});

test.each([...jobs, ...bids])('$name', ({ input, expected }) => {
  if (expected) expect(priceJob(input)).toMatchObject(expected);
  else expect(() => priceJob(input)).toThrow(RangeError);
});

test.each([
  ['areaSqft', 0.99],
  ['areaSqft', 1_000_001],
  ['areaSqft', 10.005],
  ['areaSqft', NaN],
  ['areaSqft', '100'],
  ['productionRate', 0],
  ['pricePerLb', -0.01],
  ['pricePerLb', 100.01],
  ['consumptionRate', 100.01],
  ['laborRate', Infinity],
  ['travelFee', undefined],
  ['markupPct', 200.01],
  ['taxPct', 25.0001],
])('refuses %s of %p', (key, value) => {
  expect(() => priceJob({ ...cases[0].input, [key]: value })).toThrow(key);
});

test('bags round up, and the price per sq ft leaves out tax', () => {
  expect([1250, 1250.01, 0].map(bagsToLoad)).toEqual([25, 26, 0]);
  expect(pricePerSqft({ total: 681.98, taxAmt: 51.98 }, 255)).toBe(2.47);
});

test('no line goes below zero on a job of a few cents', () => {
  const tiny = {
    ...cases[0].input,
    pricePerLb: 0,
    laborRate: 0,
    travelFee: 0.1,
    markupPct: 15,
    taxPct: 25,
  };
  expect(priceJob(tiny)).toMatchObject({
    mediaCost: 0,
    laborCost: 0,
    markupAmt: 0.01,
    taxAmt: 0.03,
    total: 0.14,
  });
});

// Each input in its smallest unit, as [units in one, least, most].
const UNITS = {
  areaSqft: [100, 100, 100_000_000],
  consumptionRate: [100, 0, 10_000],
  pricePerLb: [10_000, 0, 1_000_000],
  productionRate: [100, 1, 1_000_000],
  laborRate: [100, 0, 1_000_000],
  travelFee: [100, 0, 10_000_000],
  markupPct: [100, 0, 20_000],
  taxPct: [10_000, 0, 250_000],
};

/** The spec's formulas in whole numbers, sharing nothing with the code under test. */
function exactly(units) {
  const n = Object.fromEntries(Object.entries(units).map(([key, value]) => [key, BigInt(value)]));
  const quarters = (n.areaSqft * 4n + n.productionRate - 1n) / n.productionRate;
  // In hundred-millionths of a dollar.
  const cost =
    n.areaSqft * n.consumptionRate * n.pricePerLb +
    quarters * n.laborRate * 250_000n +
    n.travelFee * 1_000_000n;
  const total = cost * (10_000n + n.markupPct) * (1_000_000n + n.taxPct);
  const cent = 10n ** 16n;
  return { quarters, cents: (total + cent / 2n) / cent };
}

const cents = (dollars) => BigInt(dollars.toFixed(2).replace('.', ''));

test('the total is never off by a cent, and the lines always add up to it', () => {
  const anyUnits = ([, min, max]) =>
    fc.oneof(
      fc.integer({ min, max }),
      fc.integer({ min, max: min + 3000 }),
      fc.integer({ min, max: min + 30 }),
    );
  const inputs = fc.record(
    Object.fromEntries(Object.entries(UNITS).map(([key, range]) => [key, anyUnits(range)])),
  );
  const holds = (units) => {
    const price = priceJob(
      Object.fromEntries(Object.entries(units).map(([key, value]) => [key, value / UNITS[key][0]])),
    );
    const lines = [
      price.mediaCost,
      price.laborCost,
      price.travelFee,
      price.markupAmt,
      price.taxAmt,
    ].map(cents);
    const exact = exactly(units);
    expect(cents(price.total)).toBe(exact.cents);
    expect(BigInt(price.laborHours * 4)).toBe(exact.quarters);
    expect(lines.reduce((sum, line) => sum + line)).toBe(exact.cents);
    expect(lines[0] + lines[1] + lines[2]).toBe(cents(price.subtotal));
    expect(lines.some((line) => line < 0n)).toBe(false);
  };
  fc.assert(fc.property(inputs, holds), { seed: 2027, numRuns: 5000 });
});

test("the customer's lines add up to the total, and the owner's to the blasting line", () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((units) => units / 100);
  const anyJob = fc.record({
    surfaces: fc.array(
      fc.record({
        areaSqft: hundredths(100, 500_000),
        consumptionRate: hundredths(0, 1200),
        pricePerLb: hundredths(0, 300),
        productionRate: hundredths(100, 30_000),
      }),
      { maxLength: 5 },
    ),
    extras: fc.array(
      fc.record({
        quantity: hundredths(1, 2000),
        unitPrice: hundredths(-500, 50_000),
        taxable: fc.boolean(),
        added: fc.boolean(),
      }),
      { maxLength: 5 },
    ),
    setupHours: hundredths(0, 400),
    laborRate: hundredths(0, 30_000),
    travelFee: hundredths(0, 20_000),
    markupPct: hundredths(0, 20_000),
    taxPct: hundredths(0, 2500),
    minimumCharge: hundredths(0, 300_000),
    setPrice: fc.option(hundredths(0, 900_000), { freq: 2 }),
  });
  const added = (amounts) => amounts.reduce((sum, amount) => sum + cents(amount), 0n);
  const holds = (input) => {
    const { price } = tryPrice(input);
    fc.pre(Boolean(price));
    expect(added([price.blasting, price.topUp, ...price.extraAmounts, price.taxAmt])).toBe(
      cents(price.total),
    );
    expect(added([price.mediaCost, price.laborCost, price.travelFee, price.markupAmt])).toBe(
      cents(price.blasting),
    );
    expect(added(price.surfaces.map(({ mediaCost }) => mediaCost))).toBe(cents(price.mediaCost));
  };
  fc.assert(fc.property(anyJob, holds), { seed: 2027, numRuns: 2000 });
});
