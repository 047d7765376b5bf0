import { formEditing } from '../../rules/form/estimateForm.js';
import { reusedExtra } from '../../rules/form/extraForm.js';
import {
  coverLeadItem,
  keepStrayExtra,
  leaveOutLeadItem,
  priceLeadItem,
  putBackExtra,
  rememberCovers,
} from '../../rules/form/leadPaint.js';
import { changeItem, removeItem, withFields } from '../../rules/form/lists.js';
import { quote } from '../../rules/form/quote.js';
import { readEstimate } from '../../rules/form/readEstimate.js';
import { choose, typeArea } from '../../rules/form/surfaceForm.js';
import {
  onSurface,
  savedJob,
  settings,
  typedJob,
  withExtra,
  withSurface,
} from '../support/estimateForms.js';

const withLead = (form) => onSurface(form, choose, { condition: 'lead_paint' });
const lead = withLead(typedJob('industrial', '1000'));
const priceAt = (form, item, unitPrice, id = item) =>
  changeItem(priceLeadItem(form, item, id), 'extras', id, withFields, { unitPrice });
const leftOut = (form) => ['containment', 'disposal'].reduce(leaveOutLeadItem, form);
const answered = leaveOutLeadItem(priceAt(lead, 'disposal', '400'), 'containment');
const errorsOf = (form) => Object.keys(readEstimate(form, settings).errors);
const putBackLast = (form) => putBackExtra(form, form.removed.at(-1).item);

test('a lead job has a total, but is not saved until each item is priced or left out', () => {
  expect(quote(lead, settings).price.total).toBe(2662.95);
  expect(errorsOf(lead)).toEqual(['containment', 'disposal']);
  expect(readEstimate(priceLeadItem(answered, 'containment', 'c'), settings).fields).toBeNull();
  expect(savedJob(answered)).toMatchObject({
    notIncluded: ['containment'],
    extras: [{ description: 'Disposal', quantity: 4, unit: 'ton', leadItems: ['disposal'] }],
  });
});

test('its tons follow the lead surfaces of the base, on an edit too, until the owner types them', () => {
  const tonsAt = (form) => savedJob(onSurface(form, typeArea, '1500')).extras[0].quantity;
  expect(tonsAt(formEditing(savedJob(answered), settings))).toBe(6);
  expect(tonsAt(withSurface(answered, '1', { condition: 'light' }))).toBe(4);
  expect(tonsAt(withSurface(answered, '1', { optional: true }))).toBe(4);
  expect(tonsAt(changeItem(answered, 'extras', 'disposal', withFields, { quantity: '5' }))).toBe(5);
});

test('an item that is left out can be put back at its typed price', () => {
  const without = leaveOutLeadItem(answered, 'disposal');
  expect(savedJob(without).extras).toEqual([]);
  expect(putBackLast(without)).toEqual(answered);
  expect(savedJob(onSurface(without, choose, { condition: 'heavy' })).notIncluded).toEqual([]);
});

test('an extra called Containment is the containment, and is never charged above Not included', () => {
  const charged = withExtra(leftOut(lead), ' lead CONTAINMENT', '2500');
  for (const form of [charged, priceLeadItem(charged, 'containment', 'c')])
    expect(savedJob(form)).toMatchObject({
      notIncluded: ['disposal'],
      extras: [{ leadItems: ['containment'] }],
    });
  expect(savedJob(leftOut(charged))).toMatchObject({
    notIncluded: ['containment', 'disposal'],
    extras: [],
  });
});

test('"Containment and disposal" covers both, and neither can be disowned under that name', () => {
  const both = withExtra(leftOut(lead), 'Containment and disposal', '4000');
  expect(savedJob(both)).toMatchObject({
    notIncluded: [],
    extras: [{ leadItems: ['containment', 'disposal'] }],
  });
  expect(() => leaveOutLeadItem(both, 'disposal')).toThrow('charges for disposal. Rename');
});

test('lead work that only an option covers is not included in the price', () => {
  const saved = savedJob(withExtra(lead, 'Containment and disposal', '4000', { optional: true }));
  expect(saved.notIncluded).toEqual(['containment', 'disposal']);
  const made = changeItem(formEditing(saved, settings), 'extras', 'extra-0', withFields, {
    optional: false,
  });
  expect(savedJob(made).notIncluded).toEqual([]);
});

test('the owner can say which extra covers each', () => {
  const form = withExtra(lead, 'Abatement package', '4000');
  const both = coverLeadItem(coverLeadItem(form, 'containment', 'extra-0'), 'disposal', 'extra-0');
  expect(savedJob(formEditing(savedJob(both), settings)).extras).toMatchObject([
    { leadItems: ['containment', 'disposal'] },
  ]);
  expect(savedJob(leaveOutLeadItem(both, 'disposal'))).toMatchObject({
    notIncluded: ['disposal'],
    extras: [{ leadItems: ['containment'] }],
  });
});

test('remove Containment, price it again, Put back: it is charged once', () => {
  const removed = removeItem(priceAt(answered, 'containment', '2500'), 'extras', 'containment');
  const back = putBackLast(priceAt(removed, 'containment', '3000', 'again'));
  const prices = (form) => savedJob(form).extras.map(({ unitPrice }) => unitPrice);
  expect(prices(back)).toEqual([400, 2500]);
  expect(prices(putBackLast(back))).toEqual([400, 3000]);
});

test.each([
  ['priced from the panel', answered],
  ['typed by hand', withExtra(leaveOutLeadItem(lead, 'containment'), 'Disposal', '400')],
])('change Lead paint to Heavy: the owner is asked about disposal that was %s', (_, form) => {
  const heavy = rememberCovers(form, onSurface(form, choose, { condition: 'heavy' }));
  expect(errorsOf(heavy)).toEqual(['strayLead']);
  expect(savedJob(keepStrayExtra(heavy, heavy.extras[0].id)).extras).toMatchObject([
    { unitPrice: 400, leadItems: [] },
  ]);
});

test('extras alone are asked too, and an edit keeps the answer', () => {
  const wheels = withExtra(withLead(typedJob('auto', '')), 'Wheels', '240');
  expect(errorsOf(wheels)).toEqual(['containment', 'disposal']);
  expect(savedJob(formEditing(savedJob(leftOut(wheels)), settings)).notIncluded).toHaveLength(2);
});

test("a lump sum from an earlier job is not multiplied by this one's tons", () => {
  const line = { description: 'Disposal', quantity: 1, unit: null, unitPrice: 1500, taxable: true };
  expect(reusedExtra(line, 'ton')).toMatchObject({ quantity: '1', unit: '' });
  expect(reusedExtra({ ...line, unit: 'ton' }, 'ton')).not.toHaveProperty('quantity');
});
