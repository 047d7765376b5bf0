// Options on the form, and putting back what was removed.
import * as fc from 'fast-check';
import { formCopying, formEditing } from '../../rules/form/estimateForm.js';
import { changeItem, putBackItem, removeItem, withFields } from '../../rules/form/lists.js';
import {
  makeOptional,
  offerAnotherWay,
  putBackSurface,
  removeSurface,
} from '../../rules/form/otherWays.js';
import { quote } from '../../rules/form/quote.js';
import { editedFields, readEstimate } from '../../rules/form/readEstimate.js';
import { foldedExtras, foldedSurfaces } from '../../rules/form/summaries.js';
import { choose, typeArea } from '../../rules/form/surfaceForm.js';
import {
  boat,
  onSurface,
  savedJob,
  settings,
  typedJob,
  withExtra,
  withSurface,
} from '../support/estimateForms.js';

const onHull = (form, ...change) => changeItem(form, 'surfaces', 'first', ...change);
const withWay = (form, id, choices) =>
  changeItem(offerAnotherWay(form, 'first', id), 'surfaces', id, choose, choices);
const hull = onHull(boat, withFields, { name: 'Hull' });
const offered = withWay(withWay(hull, 'slag', { mediaTypeId: 'coal-slag' }), 'heavy', {
  condition: 'heavy',
});
const outline = (form) =>
  savedJob(form).surfaces.map(({ id, name, areaSqft, optional, insteadOf }) => [
    id,
    name,
    areaSqft,
    optional,
    insteadOf,
  ]);

test('an option shows its price on its row, outside the total', () => {
  const form = withExtra(offered, 'Primer', '450', { optional: true });
  expect(quote(form, settings).price.total).toBe(681.98);
  expect(foldedSurfaces(form, settings, 'first').slice(1)).toMatchObject([
    {
      title: 'Hull · Coal slag',
      amount: 'Deduct $76.50',
      detail: 'Instead of Hull · 255 sq ft · medium, moderate',
    },
    { amount: 'Add $122.40' },
  ]);
  expect(foldedExtras(form, settings, null)).toMatchObject([
    { amount: 'Add $450.00', detail: 'Optional' },
  ]);
});

test("another way follows its original's area and name, on an edit and a Duplicate too", () => {
  const saved = savedJob(offered);
  expect(editedFields(saved, readEstimate(formEditing(saved, settings), settings).fields)).toEqual(
    {},
  );
  for (const form of [offered, formEditing(saved, settings), formCopying(saved, settings)]) {
    const changed = onHull(onHull(form, typeArea, '300'), withFields, { name: 'Keel' });
    expect(outline(changed)[2]).toEqual(['heavy', 'Keel', 300, true, 'first']);
  }
});

test.each([
  [
    'replace',
    [
      ['slag', 'Hull', 300, false, null],
      ['heavy', 'Hull', 300, true, 'slag'],
    ],
  ],
  [
    'options',
    [
      ['slag', 'Hull', 300, true, null],
      ['heavy', 'Hull', 300, true, null],
    ],
  ],
  ['remove', []],
])(
  'removing the original with %p, then putting all back, gives the same estimate',
  (fate, left) => {
    const form = withSurface(onHull(offered, typeArea, '300'), '40');
    const without = removeSurface(form, 'first', fate);
    expect(outline(without).slice(0, -1)).toEqual(left);
    const back = without.removed.reduce((each, { item }) => putBackSurface(each, item), without);
    expect(savedJob(back)).toEqual(savedJob(form));
  },
);

test('options alone are refused, as is an original made optional', () => {
  expect(quote(makeOptional(boat, 'first', true), settings).errors.price).toMatch('options alone');
  expect(() => makeOptional(offered, 'first', true)).toThrow('must stay in the price');
});

test('whatever is offered, removed and put back, each option replaces a surface of the base', () => {
  const pickFrom = (items, n) => items[n % items.length];
  const STEPS = [
    (form, n, id) => {
      const like = pickFrom(form.surfaces, n);
      return like.optional && !like.insteadOf ? form : offerAnotherWay(form, like.id, id);
    },
    ...['replace', 'options'].map(
      (fate) => (form, n) =>
        form.surfaces.length > 1 ? removeSurface(form, pickFrom(form.surfaces, n).id, fate) : form,
    ),
    (form, n) =>
      form.removed.length > 0 ? putBackSurface(form, pickFrom(form.removed, n).item) : form,
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...STEPS), fc.nat(20)), { maxLength: 12 });
  const holds = (taken) => {
    const form = taken.reduce(
      (each, [step, n], index) => step(each, n, `way-${index}`),
      withExtra(hull, 'Primer', '1'),
    );
    const { surfaces } = savedJob(form);
    expect(surfaces.filter(({ optional }) => !optional).length).toBeLessThanOrEqual(1);
    for (const { areaSqft } of surfaces) expect(areaSqft).toBe(255);
  };
  fc.assert(fc.property(steps, holds), { seed: 18, numRuns: 300 });
});

test('each removal goes back where it was, in any order, and once', () => {
  const form = ['A', 'B', 'C', 'D'].reduce((each, name) => withExtra(each, name, '1'), boat);
  const order = fc.shuffledSubarray(form.extras, { minLength: 4 });
  const holds = (removing, returning) => {
    const without = [...removing, ...removing].reduce(
      (each, { id }) => removeItem(each, 'extras', id),
      form,
    );
    expect(
      [...returning, ...returning].reduce(
        (each, item) => putBackItem(each, 'extras', item),
        without,
      ),
    ).toEqual(form);
  };
  fc.assert(fc.property(order, order, holds), { seed: 17 });
});

test('the surface folds away on a quote of extras alone, and not beside a discount', () => {
  const blank = typedJob('auto', '');
  expect(foldedSurfaces(withExtra(blank, 'Wheels', '60'), settings, null)).toMatchObject([
    { title: 'No surface' },
  ]);
  for (const form of [
    blank,
    withExtra(blank, 'Off', '5', { discount: true }),
    withExtra(onSurface(blank, typeArea, '1'), 'Wheels', '60'),
  ])
    expect(foldedSurfaces(form, settings, null)).toEqual([null]);
});
