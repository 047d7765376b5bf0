import * as v from 'valibot';
import { MAX_EXTRAS, MAX_SURFACES } from '../../limits.js';
import { mapValues, omit, pick } from '../../objects.js';
import { EXTRA_FIELDS, leadItems } from '../../pricing/extra.js';
import { schemasOf } from '../../pricing/fieldTable.js';
import { JOB_RATES } from '../../pricing/priceJob.js';
import { formatCombination, formatRate, RATE_LABELS } from '../../pricing/rateLabels.js';
import { nameOfPreset, SEEDS } from '../../pricing/settings.js';
import { SURFACE_FIELDS, SURFACE_RATES } from '../../pricing/surface.js';
import {
  flag,
  id,
  limited,
  listOf,
  name,
  oneOf,
  optionalText,
  orElse,
  orNull,
  upTo,
} from '../../schemas.js';
import { formatArea, formatMoney, joinWithDots, yesOrNo } from '../../text/format.js';
import { COMPLEXITIES, CONDITIONS, JOB_TYPES, LEAD_ITEMS, mediaName } from '../../trade.js';
import { labelFrom } from '../fieldLabels.js';

const adjustedRates = (keys) =>
  orElse(
    v.looseObject(
      mapValues(pick({}, keys), (_, key) =>
        v.optional(key === 'chargesEachDay' ? v.boolean() : limited(key)),
      ),
    ),
    () => ({}),
  );

// Its consumption and production are kept rates, unless it differs in them from a like surface.
const surface = v.looseObject({
  ...schemasOf(omit(SURFACE_FIELDS, [...SURFACE_RATES, 'adjustedRates'])),
  areaSqft: orNull(limited('areaSqft')),
  rates: adjustedRates(SURFACE_RATES),
});

// With no quantity, an extra follows the tons of media.
const extra = v.looseObject({
  ...schemasOf(EXTRA_FIELDS),
  quantity: orNull(limited('extraQuantity')),
});

const listed = (write) => (items, names) => items.map((item) => write(item, names)).join('; ');

/** One of the five job types has only the spec's fields. One of the owner's own has a name, and the rest. */
export const preset = {
  schema: v.looseObject({
    jobType: oneOf(JOB_TYPES),
    mediaTypeId: id,
    condition: oneOf(CONDITIONS),
    complexity: oneOf(COMPLEXITIES),
    name: orNull(name),
    surfaces: orNull(upTo(MAX_SURFACES, surface)),
    extras: listOf(extra, MAX_EXTRAS),
    notIncluded: leadItems,
    rates: adjustedRates(JOB_RATES),
    pricesEachSurface: flag(false),
    outdoor: orNull(v.boolean()),
    description: optionalText('paragraph'),
    terms: optionalText('page'),
  }),
  problem: ({ jobType }, recordId) =>
    SEEDS.preset[recordId] && recordId !== jobType ? 'jobType: does not match the id' : null,
  title: (record) => `${nameOfPreset(record)} preset`,
  labels: {
    name: ['Name'],
    jobType: ['Job type', labelFrom(JOB_TYPES)],
    mediaTypeId: ['Media', (mediaTypeId, names) => mediaName(mediaTypeId, names[mediaTypeId])],
    condition: ['Condition', labelFrom(CONDITIONS)],
    complexity: ['Complexity', labelFrom(COMPLEXITIES)],
    surfaces: [
      'Surfaces',
      listed((item, names) =>
        joinWithDots(
          item.name,
          item.areaSqft && formatArea(item.areaSqft),
          formatCombination(mediaName(item.mediaTypeId, names[item.mediaTypeId]), item),
          item.optional && 'optional',
        ),
      ),
    ],
    extras: [
      'Extras',
      listed(({ description, quantity, unit, unitPrice, taxable, optional }) =>
        joinWithDots(
          description,
          `${[quantity, unit].filter(Boolean).join(' ')} × ${formatMoney(unitPrice)}`,
          !taxable && 'not taxed',
          optional && 'optional',
        ),
      ),
    ],
    rates: [
      'Rates',
      (rates) =>
        JOB_RATES.filter((key) => key in rates)
          .map((key) => `${RATE_LABELS[key].label} ${formatRate(key, rates[key])}`)
          .join('; '),
    ],
    notIncluded: ['Not included', listed((item) => LEAD_ITEMS[item])],
    pricesEachSurface: ['A price for each surface', yesOrNo],
    outdoor: ['Outdoor', yesOrNo],
    description: ['Work description'],
    terms: ['Terms'],
  },
};
