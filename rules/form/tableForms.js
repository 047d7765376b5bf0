// Forms over many records of the settings at once. Each takes today's settings, and gives its
// `readers` and `stored` values by `id.field`, and `toChanges(values, edited)` by entity and id.
import { RATE_LIMIT } from '../limits.js';
import { mapValues, omit, pick } from '../objects.js';
import { searchText } from '../text/search.js';
import { MEDIA } from '../trade.js';
import { asChosen, optionalName, requiredName, requiredNumber } from './fieldReaders.js';
import { priceAsBought, readTypedPrice } from './mediaPrice.js';

const spread = (records, fieldsOf) =>
  Object.fromEntries(
    Object.entries(records).flatMap(([id, record]) =>
      Object.entries(fieldsOf(record, id)).map(([field, value]) => [`${id}.${field}`, value]),
    ),
  );

function gather(values) {
  const records = {};
  for (const [name, value] of Object.entries(values)) {
    const [id, field] = name.split('.');
    records[id] = { ...records[id], [field]: value };
  }
  return records;
}

export const presetsForm = ({ preset }) => ({
  name: 'preset',
  readers: spread(preset, () => ({
    mediaTypeId: asChosen,
    condition: asChosen,
    complexity: asChosen,
  })),
  stored: spread(preset, (record) => record),
  toChanges: (_values, edited) => ({ preset: gather(edited) }),
});

const readKeptRate = (key) => (text) => {
  const read = requiredNumber(key)(text);
  return read.value === 0 ? { error: 'Enter more than 0, or remove this rate.' } : read;
};

export function rateTablesForm({ rateTable, keptRate }) {
  const rates = { ...rateTable, ...keptRate };
  return {
    name: 'rateTable',
    readers: spread(rates, ({ kind }, id) => ({
      value: (id in keptRate ? readKeptRate : requiredNumber)(RATE_LIMIT[kind]),
    })),
    stored: spread(rates, (record) => record),
    toChanges: (_values, edited) => ({
      rateTable: omit(gather(edited), Object.keys(keptRate)),
      keptRate: omit(gather(edited), Object.keys(rateTable)),
    }),
  };
}

/** The row of Media prices in which another media is added. */
export const NEW_MEDIA = 'new';

export function mediaPricesForm({ mediaType }) {
  const rows = { ...mediaType, [NEW_MEDIA]: { name: '', pricePerLb: null, boughtBy: 'lb' } };

  const readName = (id) => (text, typed) => {
    const isUnused = id === NEW_MEDIA && !typed[`${id}.pricePerLb`].trim();
    const read = isUnused ? optionalName(text) : requiredName("Enter the media's name.")(text);
    const isTaken = Object.entries(mediaType).some(
      ([other, { name }]) => other !== id && searchText(name) === searchText(read.value),
    );
    // Two phones can each add a media of one name, and that must not hold up a change of price.
    return isTaken && read.value !== rows[id].name
      ? { error: 'There is a media of that name already.' }
      : read;
  };

  return {
    name: 'mediaType',
    readers: spread(rows, (_, id) => ({
      ...(!(id in MEDIA) && { name: readName(id) }),
      pricePerLb: (text, typed) => readTypedPrice({ text, boughtBy: typed[`${id}.boughtBy`] }),
      boughtBy: asChosen,
    })),
    stored: spread(rows, ({ name, pricePerLb, boughtBy }) => ({
      name,
      pricePerLb: pricePerLb && priceAsBought(pricePerLb, boughtBy),
      boughtBy,
    })),
    toChanges(values, edited, newId) {
      const { [NEW_MEDIA]: added, ...typed } = gather(values);
      // The same digits are another price in another unit, so an edit to either saves both.
      const changed = mapValues(omit(gather(edited), [NEW_MEDIA]), (fields, id) =>
        'boughtBy' in fields ? { ...fields, ...pick(typed[id], ['pricePerLb']) } : fields,
      );
      const sortOrder = Object.keys(mediaType).length;
      return {
        mediaType: { ...changed, ...(added.name && { [newId()]: { ...added, sortOrder } }) },
      };
    },
  };
}
