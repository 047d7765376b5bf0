// Forms over many records of the settings at once. Each takes today's settings, and gives its
// `readers` and `stored` values by `id.field`, and `toChanges(values, edited)` by entity and id.
import { RATE_LIMIT } from '../limits.js';
import { mapValues, omit, pick } from '../objects.js';
import { AS_USUAL_PCT, effortOf, nameOfPreset, ownPresets, rateId } from '../pricing/settings.js';
import { searchText } from '../text/search.js';
import { FINISHES, JOB_TYPES, MEDIA } from '../trade.js';
import {
  asChosen,
  optionalName,
  optionalNumber,
  requiredName,
  requiredNumber,
} from './fieldReaders.js';
import { priceAsBought, pricePerLbDoubt, readTypedPrice } from './mediaPrice.js';

const spread = (records, fieldsOf) =>
  Object.fromEntries(
    Object.entries(records).flatMap(([id, record]) =>
      Object.entries(fieldsOf(record, id)).map(([field, value]) => [`${id}.${field}`, value]),
    ),
  );

/** A keystroke reads the whole form, so each of its hundreds of fields remembers its last answer. */
function remembering(read) {
  let last;
  return (text, unit) => {
    if (!last || last.text !== text || last.unit !== unit)
      last = { text, unit, answer: read(text, unit) };
    return last.answer;
  };
}

function priceReader(id) {
  const read = remembering((text, boughtBy) => readTypedPrice({ text, boughtBy }));
  return (text, typed) => read(text, typed[`${id}.boughtBy`]);
}

function gather(values) {
  const records = {};
  for (const [name, value] of Object.entries(values)) {
    const [id, field] = name.split('.');
    records[id] = { ...records[id], [field]: value };
  }
  return records;
}

/** Gives the reader of one record's name, which no other of these `names` may have. */
function uniqueNames(noun, names) {
  const ids = new Map(Object.entries(names).map(([id, name]) => [searchText(name), id]));
  const readName = requiredName(`Enter the ${noun}'s name.`);
  return (id) => (text) => {
    // Two phones can each give one name, and that must not hold up any other change.
    if (text === names[id]) return { value: text };
    const read = readName(text);
    const holder = read.value && ids.get(searchText(read.value));
    return holder && holder !== id ? { error: `There is a ${noun} of that name already.` } : read;
  };
}

export function presetsForm(settings) {
  const nameReader = uniqueNames('preset', mapValues(settings.preset, nameOfPreset));
  const rows = { ...pick(settings.preset, Object.keys(JOB_TYPES)), ...ownPresets(settings) };
  const choices = { mediaTypeId: asChosen, condition: asChosen, complexity: asChosen };
  return {
    name: 'preset',
    readers: spread(rows, (_, id) => (id in JOB_TYPES ? choices : { name: nameReader(id) })),
    stored: spread(rows, (record) => record),
    toChanges: (_values, edited) => ({ preset: gather(edited) }),
  };
}

const readKeptRate = (key) => (text) => {
  const read = requiredNumber(key)(text);
  return read.value === 0 ? { error: 'Enter more than 0, or remove this rate.' } : read;
};

export function rateTablesForm(settings) {
  const { rateTable, keptRate } = settings;
  const efforts = Object.fromEntries(
    Object.keys(FINISHES).map((key) => [
      rateId('effort', key),
      { kind: 'effort', key, value: effortOf(settings, key) },
    ]),
  );
  const rates = { ...rateTable, ...efforts, ...keptRate };
  function readerOf({ kind }, id) {
    if (id in efforts) return optionalNumber('effort');
    return (id in keptRate ? readKeptRate : requiredNumber)(RATE_LIMIT[kind]);
  }
  return {
    name: 'rateTable',
    readers: spread(rates, (rate, id) => ({ value: readerOf(rate, id) })),
    stored: spread(rates, ({ value }) => ({ value })),
    toChanges(_values, edited) {
      const typed = gather(edited);
      // An effort that is cleared is asked again on its next use.
      const inTable = Object.entries(omit(typed, Object.keys(keptRate)))
        .filter(([id, { value }]) => value !== null || id in rateTable)
        .map(([id, { value }]) => [
          id,
          value === null ? { deleted: true } : { ...efforts[id], value },
        ]);
      return {
        rateTable: Object.fromEntries(inTable),
        keptRate: omit(typed, Object.keys({ ...rateTable, ...efforts })),
      };
    },
  };
}

/** The row of Media prices in which another media is added. */
export const NEW_MEDIA = 'new';

const BLANK_MEDIA = { name: '', pricePerLb: null, boughtBy: 'lb', usePct: AS_USUAL_PCT };

export function mediaPricesForm({ mediaType }) {
  const rows = { ...mediaType, [NEW_MEDIA]: BLANK_MEDIA };
  const nameReader = uniqueNames(
    'media',
    mapValues(mediaType, ({ name }) => name),
  );
  const readNewName = (text, typed) =>
    text.trim() || typed[`${NEW_MEDIA}.pricePerLb`].trim()
      ? nameReader(NEW_MEDIA)(text)
      : optionalName(text);

  // The same digits are another price in another unit, so an edit to either saves both.
  function editedMedia(values, edited) {
    const typed = gather(values);
    return mapValues(gather(edited), (fields, id) =>
      'boughtBy' in fields ? { ...fields, ...pick(typed[id], ['pricePerLb']) } : fields,
    );
  }

  return {
    name: 'mediaType',
    readers: spread(rows, (_, id) => ({
      ...(!(id in MEDIA) && { name: id === NEW_MEDIA ? readNewName : nameReader(id) }),
      pricePerLb: priceReader(id),
      boughtBy: asChosen,
      usePct: requiredNumber('usePct'),
    })),
    stored: spread(rows, ({ name, pricePerLb, boughtBy, usePct }) => ({
      name,
      pricePerLb: pricePerLb && priceAsBought(pricePerLb, boughtBy),
      boughtBy,
      usePct,
    })),
    doubt: (values, edited) =>
      Object.entries(editedMedia(values, edited))
        .filter(([id, { pricePerLb }]) => pricePerLb !== rows[id].pricePerLb)
        .map(([id, { pricePerLb }]) =>
          pricePerLbDoubt(pricePerLb, values[`${id}.name`] ?? rows[id].name),
        )
        .filter(Boolean),
    toChanges(values, edited, newId) {
      const added = gather(values)[NEW_MEDIA];
      const sortOrder = Object.keys(mediaType).length;
      return {
        mediaType: {
          ...omit(editedMedia(values, edited), [NEW_MEDIA]),
          ...(added.name && { [newId()]: { ...added, sortOrder } }),
        },
      };
    },
  };
}
