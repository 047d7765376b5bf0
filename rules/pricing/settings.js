// What a business starts with. Seeds are never stored: a record with the same fixed id lies over
// each one that the owner has changed, so a new phone has nothing to overwrite real prices with.
import { MEDIA } from '../trade.js';

export const BUSINESS_ID = 'business';

export const rateId = (kind, key) => `${kind}-${key}`;

/** Consumption is kept for a media and a condition, and production for a complexity as well. */
export const keptRateId = (kind, { mediaTypeId, condition, complexity }) =>
  [kind, mediaTypeId, condition, kind === 'production' && complexity].filter(Boolean).join('-');

const rates = (kind, values) =>
  Object.entries(values).map(([key, value]) => [rateId(kind, key), { kind, key, value }]);

const preset = (jobType, mediaTypeId, condition, complexity) => [
  jobType,
  { jobType, mediaTypeId, condition, complexity },
];

export const SEEDS = {
  mediaType: Object.fromEntries(
    Object.entries(MEDIA).map(([id, name], sortOrder) => [id, { name, pricePerLb: 0, sortOrder }]),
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

export const SETTINGS_ENTITIES = ['business', ...Object.keys(SEEDS)];

/** `{ business, mediaType, rateTable, preset }`, the last three by id, from `{ entity: records }`. */
export function settingsFrom(stored) {
  const overSeeds = (entity) => [
    entity,
    { ...SEEDS[entity], ...Object.fromEntries((stored[entity] ?? []).map((row) => [row.id, row])) },
  ];
  return {
    business: stored.business?.find(({ id }) => id === BUSINESS_ID) ?? null,
    ...Object.fromEntries(Object.keys(SEEDS).map(overSeeds)),
  };
}

export const consumptionOf = (settings, condition) =>
  settings.rateTable[rateId('consumption', condition)]?.value;

export const productionOf = (settings, complexity) =>
  settings.rateTable[rateId('production', complexity)]?.value;

/** Today's seven rates for a choice of media, condition and complexity. */
export function ratesFor(settings, { mediaTypeId, condition, complexity }) {
  const { laborRate, travelFee, markupPct, taxPct } = settings.business;
  return {
    pricePerLb: settings.mediaType[mediaTypeId]?.pricePerLb ?? 0,
    consumptionRate: consumptionOf(settings, condition),
    productionRate: productionOf(settings, complexity),
    laborRate,
    travelFee,
    markupPct,
    taxPct,
  };
}
