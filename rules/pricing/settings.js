// What a business starts with. Seeds are never stored: a record with the same fixed id lies over
// each one that the owner has changed, so a new phone has nothing to overwrite real prices with.
import { Big } from 'big.js';
import { RATE_LIMIT } from '../limits.js';
import { pick } from '../objects.js';
import { formatNumber } from '../text/format.js';
import { FINISHES, JOB_TYPES, MEDIA, mediaName } from '../trade.js';
import { JOB_RATES } from './priceJob.js';
import { formatCombination, formatRate } from './rateLabels.js';
import { likeWorkOf, SURFACE_FIELDS } from './surface.js';

export const BUSINESS_ID = 'business';

/** A media's use, or a finish's effort, that changes nothing. */
export const AS_USUAL_PCT = 100;

export const rateId = (kind, key) => `${kind}-${key}`;

/** What a rate is kept, and suggested, for. `choices` are a surface's, with its estimate's `presetId`. */
export const likeWorkIn = (rateKey, choices) => pick(choices, ['presetId', ...likeWorkOf(rateKey)]);

/** It also names the like work that finished jobs are looked up by. */
export function keptRateId(kind, choices) {
  const parts = Object.values(likeWorkIn(RATE_LIMIT[kind], choices)).filter(Boolean);
  // An id has room for one whole UUID, or for the starts of two.
  return [kind, ...parts.map((part) => (choices.presetId ? part.slice(0, 14) : part))].join('-');
}

const rates = (kind, values) =>
  Object.entries(values).map(([key, value]) => [rateId(kind, key), { kind, key, value }]);

const presetSeed = (jobType, mediaTypeId, condition, complexity) => [
  jobType,
  { jobType, mediaTypeId, condition, complexity },
];

export const SEEDS = {
  mediaType: Object.fromEntries(
    Object.entries(MEDIA).map(([id, name], sortOrder) => [
      id,
      { name, pricePerLb: 0, boughtBy: 'lb', usePct: AS_USUAL_PCT, sortOrder },
    ]),
  ),
  rateTable: Object.fromEntries([
    ...rates('consumption', { light: 3, medium: 5, heavy: 7, lead_paint: 8 }),
    ...rates('production', { flat: 150, moderate: 100, complex: 60, intricate: 30 }),
  ]),
  preset: Object.fromEntries([
    presetSeed('auto', 'crushed-glass', 'medium', 'complex'),
    presetSeed('residential', 'crushed-glass', 'light', 'moderate'),
    presetSeed('marine', 'crushed-glass', 'medium', 'moderate'),
    presetSeed('commercial', 'crushed-glass', 'medium', 'flat'),
    presetSeed('industrial', 'coal-slag', 'heavy', 'moderate'),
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

/** A finish's time and media, as a percent of the owner's usual work. Undefined until it has been asked. */
export const effortOf = (settings, finish) => settings.rateTable[rateId('effort', finish)]?.value;

/** A rate that was kept with no preset applies under each, until one is kept there. */
const keptRateFor = ({ keptRate }, kind, choices) =>
  keptRate[keptRateId(kind, choices)] ?? keptRate[keptRateId(kind, { ...choices, presetId: null })];

/** The percents that bear on a rate, as `[percent, name]`. */
function factorsOf(settings, key, choices) {
  const { mediaTypeId, finish } = choices;
  const use = [
    settings.mediaType[mediaTypeId]?.usePct,
    nameOfMedia(settings, choices).toLowerCase(),
  ];
  const effort = [effortOf(settings, finish), FINISHES[finish]?.grade];
  return (key === 'consumptionRate' ? [use, effort] : [effort]).filter(
    ([percent]) => percent && percent !== AS_USUAL_PCT,
  );
}

function tableValue(settings, key, choices) {
  const { kind, choice } = TABLE_OF_RATE[key];
  return settings.rateTable[rateId(kind, choices[choice])]?.value;
}

/** The table's rate under the media's use and the finish's effort. More effort takes more media, and more time. */
export function rateFromTables(settings, key, choices) {
  const value = tableValue(settings, key, choices);
  const factors = factorsOf(settings, key, choices);
  if (value === undefined || factors.length === 0) return value;
  const factor = factors.reduce((all, [percent]) => all.times(percent).times(0.01), Big(1));
  const exact = key === 'consumptionRate' ? factor.times(value) : Big(value).div(factor);
  return exact.round(2, Big.roundHalfUp).toNumber();
}

/** `{ value, source }` for a surface's choices: the rate that was 'kept' for them, or else the 'table'. */
export function usualRate(settings, key, choices) {
  const kept = keptRateFor(settings, TABLE_OF_RATE[key].kind, choices);
  if (kept) return { value: kept.value, source: 'kept' };
  return { value: rateFromTables(settings, key, choices), source: 'table' };
}

/** How the usual rate came about: "5 lb × 60% garnet × 160% SP 10". Null until its choice is made. */
export function rateWorking(settings, key, choices) {
  const { kind, choice } = TABLE_OF_RATE[key];
  const kept = keptRateFor(settings, kind, choices);
  if (kept) return `Your kept rate for ${describeLikeWork(settings, key, kept)}`;
  const value = tableValue(settings, key, choices);
  if (value === undefined) return null;
  const isConsumption = key === 'consumptionRate';
  const start = isConsumption ? `${formatNumber(value)} lb` : formatRate(key, value);
  const factors = factorsOf(settings, key, choices).map(
    ([percent, name]) => `${formatNumber(percent)}% ${name}`,
  );
  return factors.length > 0
    ? [start, ...factors].join(isConsumption ? ' × ' : ' ÷ ')
    : `${start} for ${SURFACE_FIELDS[choice].write(choices[choice]).toLowerCase()}, in Rate tables`;
}

/** "Log home: Corn cob, medium, SP 6" */
export function describeLikeWork(settings, key, choices) {
  const work = formatCombination(nameOfMedia(settings, choices), likeWorkIn(key, choices));
  const preset = settings.preset[choices.presetId];
  return preset ? `${nameOfPreset(preset)}: ${work}` : work;
}

/** The presets that the owner has saved, by id. */
export const ownPresets = ({ preset }) =>
  Object.fromEntries(Object.entries(preset).filter(([id, { name }]) => name && !(id in JOB_TYPES)));

export const nameOfPreset = ({ name, jobType }) => name ?? JOB_TYPES[jobType];

/** The record that keeps `value` for a surface's choices, by its id. */
export function keptRateOf(key, choices, value) {
  const { kind } = TABLE_OF_RATE[key];
  const rate = { kind, ...likeWorkIn(key, choices), value };
  return { [keptRateId(kind, rate)]: rate };
}

/** Today's rates for a surface's choices. */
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
