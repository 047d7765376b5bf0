// One area to be blasted, with the choices and the rates that price it.
import * as v from 'valibot';
import { MAX_SHAPES } from '../limits.js';
import {
  exactly,
  flag,
  id,
  limited,
  listOf,
  oneOf,
  optionalText,
  orNull,
  text,
} from '../schemas.js';
import { formatArea, joinWithDots } from '../text/format.js';
import { COMPLEXITIES, CONDITIONS, FINISHES, mediaName } from '../trade.js';
import { fieldsWith, schemaOf } from './fieldTable.js';
import { SHAPES } from './measure.js';
import { formatRate, RATE_LABELS } from './rateLabels.js';

// Sizes stay as typed, so that a half-measured shape is kept too.
const shape = v.looseObject({
  kind: exactly(SHAPES),
  sizes: v.record(v.string(), text('number')),
  ends: v.picklist([0, 1, 2]),
  takeAway: v.boolean(),
});

const rate = (key) => ({
  schema: limited(key),
  label: RATE_LABELS[key].label,
  write: (value) => formatRate(key, value),
  isRate: true,
  inSpec: true,
});

const BOTH_RATES = ['consumptionRate', 'productionRate'];

/**
 * - `schema` checks the field and gives its default. `label` and `write` put it in words.
 * - `prints` puts it on the customer's document.
 * - `picks` names the rate that this choice looks up.
 * - `likeWork` names the rates that carry from one surface to another only where this field is the same.
 * - `isRate` is copied from Settings when the estimate is saved, unless the owner adjusts it.
 * - `inSpec` is a field of the spec's flat job.
 */
export const SURFACE_FIELDS = {
  id: { schema: id },
  name: { schema: optionalText('name'), label: 'Surface', prints: true },
  areaSqft: {
    schema: limited('areaSqft'),
    label: 'Area',
    write: formatArea,
    prints: true,
    inSpec: true,
  },
  shapes: { schema: listOf(shape, MAX_SHAPES) },
  mediaTypeId: {
    schema: id,
    label: 'Media',
    write: (mediaTypeId, surface) => mediaName(mediaTypeId, surface.mediaName),
    prints: true,
    picks: 'pricePerLb',
    likeWork: BOTH_RATES,
    inSpec: true,
  },
  // The name of a media of the owner's own, which outlasts its removal.
  mediaName: { schema: optionalText('name'), prints: true },
  condition: {
    schema: oneOf(CONDITIONS),
    label: 'Condition',
    write: (key) => CONDITIONS[key],
    picks: 'consumptionRate',
    likeWork: BOTH_RATES,
    inSpec: true,
  },
  complexity: {
    schema: oneOf(COMPLEXITIES),
    label: 'Complexity',
    write: (key) => COMPLEXITIES[key],
    picks: 'productionRate',
    likeWork: ['productionRate'],
    inSpec: true,
  },
  finish: {
    schema: orNull(exactly(FINISHES)),
    label: 'Finish',
    write: (key) => FINISHES[key].name,
    prints: true,
    likeWork: BOTH_RATES,
  },
  optional: { schema: flag(false), label: 'Optional', write: (is) => is && 'yes' },
  // The surface of the base that this option would replace.
  insteadOf: { schema: orNull(id) },
  pricePerLb: rate('pricePerLb'),
  consumptionRate: rate('consumptionRate'),
  productionRate: rate('productionRate'),
  adjustedRates: { schema: listOf(id, 20) },
};

export const PRINTED_SURFACE = fieldsWith(SURFACE_FIELDS, 'prints');

export const SPEC_SURFACE = fieldsWith(SURFACE_FIELDS, 'inSpec');

export const SURFACE_RATES = fieldsWith(SURFACE_FIELDS, 'isRate');

/** What the owner chooses on a surface, from which its rates follow. */
export const CHOICES = fieldsWith(SURFACE_FIELDS, 'likeWork');

export const RATE_OF_CHOICE = Object.fromEntries(
  fieldsWith(SURFACE_FIELDS, 'picks').map((key) => [key, SURFACE_FIELDS[key].picks]),
);

/** The choices that two surfaces must share for this rate to carry from one to the other. */
export const likeWorkOf = (rateKey) =>
  CHOICES.filter((key) => SURFACE_FIELDS[key].likeWork.includes(rateKey));

export const surfaceTitle = ({ name }, index) => name?.trim() || `Surface ${index + 1}`;

/** Two ways to do one surface share its name, so an option's name has its finish and media too. */
export const optionName = (surface, index) =>
  joinWithDots(
    surface.insteadOf ? surface.name?.trim() || 'Another way' : surfaceTitle(surface, index),
    FINISHES[surface.finish]?.grade,
    mediaName(surface.mediaTypeId, surface.mediaName),
  );

export const surfaceSchema = schemaOf(SURFACE_FIELDS);

export const printedSurfaceSchema = schemaOf(SURFACE_FIELDS, PRINTED_SURFACE);
