import { blankForm } from '../../rules/form/estimateForm.js';
import { changeItem, withFields } from '../../rules/form/lists.js';
import { applyPreset, choicesIn, presetEffects } from '../../rules/form/presetChanges.js';
import { formOfJob, presetProblem, presetsByUse, savingPreset } from '../../rules/form/presets.js';
import { quote } from '../../rules/form/quote.js';
import { adjustRate, choose, typeArea } from '../../rules/form/surfaceForm.js';
import { readPayload, recordProblem } from '../../rules/records/validate.js';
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
import { change, customer, job, pricedBusiness } from '../support/records.js';
import { beamsBid } from '../support/sampleJobs.js';

const asRecords = (changes) =>
  Object.entries(changes).flatMap(([entity, records]) =>
    Object.entries(records).map(([id, fields]) => change(entity, fields, { id })),
  );

const saved = (form, id, options, under = settings) =>
  asRecords(savingPreset(form, under, { id, name: id, ...options }));

const wheelsForm = withExtra(
  { ...typedJob('auto', ''), outdoor: false, adjusted: { travelFee: '0', minimumCharge: '0' } },
  'Wheels',
  '35',
  { quantity: '4' },
);

const logsForm = withExtra(
  {
    ...onSurface(
      onSurface(typedJob('residential', '1800'), choose, { mediaTypeId: 'coal-slag' }),
      adjustRate,
      'productionRate',
      '68',
    ),
    description: 'Strip the old stain.',
    terms: 'Half down.',
  },
  'Masking',
  '200',
);

const trailerForm = withSurface(boat, '40', { name: 'Fenders', complexity: 'intricate' });

const records = [
  ...saved(wheelsForm, 'wheels'),
  ...saved(logsForm, 'logs'),
  ...saved(trailerForm, 'trailer', { withAreas: true }),
];
const own = settingsWith([...pricedBusiness(), ...records]);
const pickPreset = (form, id, under = own) => applyPreset(form, under.preset[id], under);
const total = (form, under = own) => quote(form, under).price?.total;

test('each saved preset is a record that syncs', () => {
  expect(records.map(recordProblem)).toEqual([null, null, null, null]);
});

test('drop-off wheels are priced by the one tap, with no travel', () => {
  const form = pickPreset(blankForm(), 'wheels');
  expect(total(form)).toBe(151.55);
  expect(form).toMatchObject({ presetId: 'wheels', jobType: 'auto', outdoor: false });
});

test('a log home waits for its area, and then costs what the estimate that it came from did', () => {
  const form = pickPreset(blankForm(), 'logs');
  expect(quote(form, own).needed).toBe('Enter the area');
  expect(total(onSurface(form, typeArea, '1800'))).toBe(total(logsForm, settings));
  expect(form).toMatchObject({ description: 'Strip the old stain.', terms: 'Half down.' });
});

test("a preset's rates are kept for it alone, and only where the tables would give others", () => {
  expect(Object.values(own.keptRate)).toMatchObject([
    { kind: 'production', presetId: 'logs', value: 68 },
  ]);
  const house = onSurface(pickPreset(typedJob('auto', '100'), 'residential'), choose, {
    mediaTypeId: 'coal-slag',
  });
  expect(quote(house, own).job.surfaces[0].productionRate).toBe(100);
});

test('a preset with its areas is a whole estimate', () => {
  expect(total(pickPreset(blankForm(), 'trailer'))).toBe(total(trailerForm, settings));
});

test.each([
  [
    'the second is adjusted',
    onSurface(withSurface(boat, '90'), adjustRate, 'productionRate', '70'),
  ],
  [
    'the first is adjusted',
    withSurface(onSurface(boat, adjustRate, 'productionRate', '70'), '90', { adjusted: {} }),
  ],
  ['it takes no media', onSurface(boat, adjustRate, 'consumptionRate', '0')],
])('each surface comes back at its own rates, where %s', (_, form) => {
  const under = settingsWith([...pricedBusiness(), ...saved(form, 'hull', { withAreas: true })]);
  expect(total(pickPreset(blankForm(), 'hull', under), under)).toBe(total(form, settings));
});

test('trying any presets in turn ends as if the last had been the only one', () => {
  const ids = ['wheels', 'logs', 'trailer', 'marine'];
  for (const first of ids) {
    for (const last of ids) {
      const tried = pickPreset(pickPreset(blankForm(), first), last);
      expect(tried).toEqual(pickPreset(blankForm(), last));
    }
  }
});

test('another preset leaves all that the owner typed', () => {
  const logs = onSurface(pickPreset(blankForm(), 'logs'), typeArea, '900');
  const masking = changeItem(logs, 'extras', logs.extras[0].id, withFields, { unitPrice: '250' });
  const typed = { ...masking, description: 'North wall', adjusted: { travelFee: '30' } };
  expect(pickPreset(typed, 'wheels')).toMatchObject({
    description: 'North wall',
    terms: null,
    adjusted: { travelFee: '30', minimumCharge: '0' },
    surfaces: [{ area: '900' }],
    extras: [{ unitPrice: '250' }, { description: 'Wheels' }],
  });
});

test('rates taken for one preset do not follow to another, and the owner is told', () => {
  const tuned = onSurface(trailerForm, adjustRate, 'productionRate', '12');
  const other = pickPreset(tuned, 'industrial');
  expect(other.surfaces[1].adjusted).toEqual({});
  expect(presetEffects(choicesIn(tuned), other, own)).toEqual([
    'Fenders. Your production was reset.',
  ]);
});

test("a preset's tax does not reach an exempt customer", () => {
  const taxed = saved({ ...boat, adjusted: { taxPct: '10' } }, 'city', { withAreas: true });
  const under = settingsWith([...pricedBusiness(), ...taxed]);
  const totals = [false, true].map((taxExempt) =>
    total(pickPreset({ ...blankForm(), taxExempt }, 'city', under), under),
  );
  expect(totals).toEqual([693, 630]);
});

test.each([
  [false, 100, 5],
  [true, 85, 2],
])('a finished job saved as it went (%p) gives %p sq ft/h and %p lb', (asItWent, ...rates) => {
  const finished = { ...savedJob(boat), blastHours: 3, mediaUsedLb: 510 };
  const form = formOfJob(finished, settings, asItWent);
  const under = settingsWith([...pricedBusiness(), ...saved(form, 'hull', { withAreas: true })]);
  const [surface] = quote(pickPreset(blankForm(), 'hull', under), under).job.surfaces;
  expect([surface.productionRate, surface.consumptionRate]).toEqual(rates);
});

test('a bid with options comes back with each of them', () => {
  const { payload } = beamsBid(job(customer()));
  const efforts = Object.entries({ sp6: 100, sp10: 160, sp7: 50 }).map(([key, value]) =>
    change('rateTable', { kind: 'effort', key, value }, { id: `effort-${key}` }),
  );
  const before = settingsWith([...pricedBusiness(), ...efforts]);
  const form = formOfJob(readPayload({ entity: 'job', id: 'bid', payload }), before);
  const bid = saved(form, 'beams', { withAreas: true }, before);
  const under = settingsWith([...pricedBusiness(), ...efforts, ...bid]);
  const figures = (priced) => [priced.total, Object.values(priced.optionAmounts)];
  expect(figures(quote(pickPreset(blankForm(), 'beams', under), under).price)).toEqual(
    figures(quote(form, before).price),
  );
  expect(Object.keys(quote(form, before).price.optionAmounts)).toHaveLength(3);
});

test('the most used come first', () => {
  expect(presetsByUse(own, { wheels: 5, trailer: 2 }).map(({ id }) => id)).toEqual([
    'wheels',
    'trailer',
    'logs',
  ]);
});

test('a 101st is refused, where saving over one is not', () => {
  const hundred = Array.from({ length: 100 }, (_, n) => saved(boat, `p${n}`)).flat();
  const full = settingsWith([...pricedBusiness(), ...hundred]);
  expect(presetProblem(boat, full, 'One more')).toContain('100 presets');
  expect(presetProblem(boat, full, 'P7')).toBeNull();
});

test.each([
  [boat, 'marine', 'one of the five'],
  [withExtra(boat, 'Primer', 'lots'), 'Hull', 'First correct the estimate.'],
  [{ ...boat, adjusted: { travelFee: '-1' } }, 'Hull', 'First correct the estimate.'],
])('what cannot be a preset says why', (form, name, words) => {
  expect(presetProblem(form, settings, name)).toContain(words);
});
