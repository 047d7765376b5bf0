// An open edit, under which another phone saves the same Draft.
import { formEditing } from '../../rules/form/estimateForm.js';
import { changeItem, removeItem, withFields } from '../../rules/form/lists.js';
import { rebaseForm } from '../../rules/form/rebaseForm.js';
import { adjustRate, choose, typeArea } from '../../rules/form/surfaceForm.js';
import { boat, onSurface, savedJob, settings, withExtra } from '../support/estimateForms.js';

const before = savedJob(withExtra(boat, 'Primer', '450'));

function rebased(mine, theirs) {
  const opened = formEditing(before, settings);
  const { form, clashes } = rebaseForm(mine(opened), before, savedJob(theirs(opened)), settings);
  return { job: savedJob(form), clashes };
}

const surface =
  (...change) =>
  (form) =>
    onSurface(form, ...change);
const extra = (fields) => (form) => changeItem(form, 'extras', 'extra-0', withFields, fields);
const field = (fields) => (form) => withFields(form, fields);

const EDITS = {
  name: surface(withFields, { name: 'Hull' }),
  area: surface(typeArea, '900'),
  media: surface(choose, { mediaTypeId: 'coal-slag' }),
  condition: surface(choose, { condition: 'heavy' }),
  quantity: extra({ quantity: '2' }),
  price: extra({ unitPrice: '5', discount: true }),
  labor: (form) => adjustRate(form, 'laborRate', '95'),
  travel: (form) => adjustRate(form, 'travelFee', '0'),
  site: field({ siteAddress: '9 Pier' }),
  description: field({ description: 'To bare metal' }),
};

test('any two edits of different fields both stand, with nothing to tell', () => {
  for (const mine of Object.values(EDITS)) {
    for (const theirs of Object.values(EDITS)) {
      const both = savedJob(mine(theirs(formEditing(before, settings))));
      expect(rebased(mine, theirs)).toEqual({ job: both, clashes: [] });
    }
  }
});

test.each([
  ['Area, Surface 1: the other phone has 900 sq ft.', surface(typeArea, '300'), EDITS.area],
  ['Price, Primer: the other phone has −$5.00.', extra({ unitPrice: '500' }), EDITS.price],
  ['Site: the other phone has 9 Pier.', field({ siteAddress: '4 Mill Lane' }), EDITS.site],
  [
    'Labor rate: the other phone has $95.00/h.',
    (form) => adjustRate(form, 'laborRate', '90'),
    EDITS.labor,
  ],
  [
    'Primer: the other phone has removed it.',
    EDITS.quantity,
    (form) => removeItem(form, 'extras', 'extra-0'),
  ],
])(
  'where both changed one field, the typing stands and the owner reads "%s"',
  (line, mine, theirs) => {
    const job = savedJob(mine(formEditing(before, settings)));
    expect(rebased(mine, theirs)).toEqual({ job, clashes: [line] });
  },
);

test('a rate adjusted here does not pass to the condition that the other phone chose', () => {
  const { job } = rebased(surface(adjustRate, 'consumptionRate', '2'), EDITS.condition);
  expect(job.surfaces).toMatchObject([{ condition: 'heavy', consumptionRate: 7 }]);
});
