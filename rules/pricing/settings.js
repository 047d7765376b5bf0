// What a business starts with. Seeds are never stored: a record with the same fixed id lies over
// each one that the owner has changed, so a new phone has nothing to overwrite real prices with.
import { RATE_LIMIT } from '../limits.js';
import { pick } from '../objects.js';
import { MEDIA, mediaName } from '../trade.js';
import { JOB_RATES } from './priceJob.js';
import { likeWorkOf } from './surface.js';

export const BUSINESS_ID = 'business';

export const rateId = (kind, key) => `${kind}-${key}`;

/** The choices of a surface that a rate is kept, and suggested, for. */
export const combinationOf = (kind, choices) => pick(choices, likeWorkOf(RATE_LIMIT[kind]));

/** It also names the like work that finished jobs are looked up by. */
export const keptRateId = (kind, choices) =>
  [kind, ...Object.values(combinationOf(kind, choices))].filter(Boolean).join('-');

const rates = (kind, values) =>
  Object.entries(values).map(([key, value]) => [rateId(kind, key), { kind, key, value }]);

const preset = (jobType, mediaTypeId, condition, complexity) => [
  jobType,
  { jobType, mediaTypeId, condition, complexity },
];

export const SEEDS = {
  mediaType: Object.fromEntries(
    Object.entries(MEDIA).map(([id, name], sortOrder) => [
      id,
      { name, pricePerLb: 0, boughtBy: 'lb', sortOrder },
    ]),
  ),
  rateTable: Object.fromEntries([
    ...rates('consumption', { light: 3, medium: 5, heavy: 7, lead_paint: 8 }),
    ...rates('production', { flat: 150, moderate: 100, complex: 60, intricate: 30 }),
  ]),
  preset: Object.fromEntries([
    preset('auto', 'crushed-glass', 'medium', 'complex'),
    preset('residential', 'crushed-glass', 'light', 'moderate'),
    preset('marine', 'crushed-glass', 'medium', 'moderate'),
    preset('commercial', 'crushed-glass', 'medium', 'flat'),
    preset('industrial', 'coal-slag', 'heavy', 'moderate'),
  ]),
};

const TABLES = [...Object.keys(SEEDS), 'keptRate'];

export const SETTINGS_ENTITIES = ['business', ...TABLES];

/** `{ business, mediaType, rateTable, preset, keptRate }`, all but the first by id, from `{ entity: records }`. */
export function settingsFrom(stored) {
  const overSeeds = (entity) => [
    entity,
    { ...SEEDS[entity], ...Object.fromEntries((stored[entity] ?? []).map((row) => [row.id, row])) },
  ];
  return {
    business: stored.business?.find(({ id }) => id === BUSINESS_ID) ?? null,
    ...Object.fromEntries(TABLES.map(overSeeds)),
  };
}

/** The table that holds each of a surface's two working rates, and the choice that it is looked up by. */
export const TABLE_OF_RATE = {
  consumptionRate: { kind: 'consumption', choice: 'condition' },
  productionRate: { kind: 'production', choice: 'complexity' },
};

/** `{ value, source }` for a surface's choices: the rate that was 'kept' for them, or else the 'table'. */
export function usualRate(settings, key, choices) {
  const { kind, choice } = TABLE_OF_RATE[key];
  const kept = settings.keptRate[keptRateId(kind, choices)];
  if (kept) return { value: kept.value, source: 'kept' };
  return { value: settings.rateTable[rateId(kind, choices[choice])]?.value, source: 'table' };
}

/** The record that keeps `value` for a surface's choices, by its id. */
export function keptRateOf(key, choices, value) {
  const { kind } = TABLE_OF_RATE[key];
  const rate = { kind, ...combinationOf(kind, choices), value };
  return { [keptRateId(kind, rate)]: rate };
}

/** Today's rates for a surface's media, condition and complexity. */
export const surfaceRates = (settings, choices) => ({
  pricePerLb: settings.mediaType[choices.mediaTypeId]?.pricePerLb ?? 0,
  consumptionRate: usualRate(settings, 'consumptionRate', choices).value,
  productionRate: usualRate(settings, 'productionRate', choices).value,
});

/** Today's rates for an estimate as a whole. */
export const jobRates = ({ business }, taxExempt) => ({
  ...pick(business, JOB_RATES),
  ...(taxExempt && { taxPct: 0 }),
});

/** A media's name today, or the one that a surface was saved with if it has since been removed. */
export const nameOfMedia = (settings, { mediaTypeId, mediaName: savedName }) =>
  mediaName(mediaTypeId, settings.mediaType[mediaTypeId]?.name ?? savedName);
