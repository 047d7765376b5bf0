import * as fc from 'fast-check';
import { omit } from '../../rules/objects.js';
import { billOf, billProblem } from '../../rules/pricing/bill.js';
import { priceJob } from '../../rules/pricing/priceJob.js';
import { estimateOf, storedPrice } from '../../rules/pricing/storedPrice.js';
import { SPEC_SURFACE } from '../../rules/pricing/surface.js';
import { readPayload, recordProblem } from '../../rules/records/validate.js';
import cases from '../cases/estimates.json';
import { extra, job, repriced, surface } from '../support/records.js';

const boat = job({ id: 'harbor' });
const read = (made, fields) => readPayload({ ...made, payload: { ...made.payload, ...fields } });

test.each(cases)(
  "the spec's flat job reads as the lines that pricing gives: $name",
  ({ input }) => {
    const flat = readPayload(job({ id: 'harbor' }, input));
    expect(flat.surfaces).toMatchObject([{ areaSqft: input.areaSqft }]);
    expect(flat.lines).toEqual(priceJob(estimateOf(flat)));
  },
);

test.each(SPEC_SURFACE)('a flat job without its %s is refused by name', (key) => {
  expect(recordProblem({ ...boat, payload: omit(boat.payload, [key]) })).toBe(`${key}: is missing`);
});

test("only a plain job stores the spec's fields, since they would misprice any other", () => {
  const estimate = estimateOf(readPayload(boat));
  expect(storedPrice(estimate)).toMatchObject({ areaSqft: 255, pricePerLb: 0.2, total: 681.98 });
  const two = storedPrice({ ...estimate, surfaces: [surface(), surface()] });
  expect(SPEC_SURFACE.map((key) => two[key])).toEqual(SPEC_SURFACE.map(() => null));
});

test('a job whose lines do not match its surfaces is refused', () => {
  const { payload } = repriced(boat, {});
  const more = { ...payload, surfaces: [...payload.surfaces, surface()] };
  expect(recordProblem({ ...boat, payload: more })).toMatch(/^lines: must hold one for each/);
});

test('added work goes on top of the stored lines, even where the formula would now differ', () => {
  const agreed = repriced(boat, {});
  const otherFormula = { ...agreed.payload.lines, blasting: 1000, taxAmt: 82.5, total: 1082.5 };
  const billed = read(agreed, { lines: otherFormula, addedWork: [extra('Rudder', 1, 100)] });
  expect(billOf(billed)).toMatchObject({ blasting: 1000, taxAmt: 90.75, total: 1190.75 });
  expect(billed.total).toBe(1190.75);
  expect(read({ ...agreed, payload: billed }, { addedWork: [] }).total).toBe(1082.5);
});

test('discounts from two phones that pass the price together leave a bill of $0', () => {
  const addedWork = [extra('Sorry', 1, -400), extra('Late', 1, -400)];
  const billed = read(repriced(boat, {}), { addedWork });
  expect([billed.total, billed.taxAmt]).toEqual([0, 0]);
  expect(billProblem(billed)).toBe('The discount is more than the price.');
});

test('the bill of a stored job is what pricing gives for the same work', () => {
  const hundredths = (min, max) => fc.integer({ min, max }).map((units) => units / 100);
  const extras = fc.array(
    fc
      .tuple(hundredths(1, 2000), hundredths(0, 50_000), fc.boolean())
      .map(([quantity, unitPrice, taxable]) => extra('Line', quantity, unitPrice, { taxable })),
    { maxLength: 3 },
  );
  const anyEstimate = fc.record({
    surfaces: hundredths(100, 500_000).map((areaSqft) => [surface({ areaSqft })]),
    extras,
    addedWork: extras,
    markupPct: hundredths(0, 20_000),
    taxPct: hundredths(0, 2500),
    minimumCharge: hundredths(0, 300_000),
  });
  const holds = (estimate) => {
    const { payload } = repriced(boat, estimate);
    const added = estimate.addedWork.map((line) => ({ ...line, added: true }));
    const { blasting, topUp, taxAmt, total } = priceJob({
      ...payload,
      extras: [...estimate.extras, ...added],
    });
    expect(billOf(payload)).toMatchObject({ blasting, topUp, taxAmt, total });
  };
  fc.assert(fc.property(anyEstimate, holds), { seed: 2027, numRuns: 300 });
});
