// The fields of each plain form, and how each is read.
import {
  asChosen,
  asSwitched,
  numberOrZero,
  optionalEmail,
  optionalText,
  requiredName,
  requiredNumber,
} from './fieldReaders.js';
import { RATE_LIMIT } from '../limits.js';
import { SEEDS } from '../pricing/settings.js';

export const BUSINESS_FORM = {
  name: requiredName('Enter the business name.'),
  logoId: (logoId) => ({ value: logoId || null }),
  phone: optionalText('phone'),
  address: optionalText('address'),
  laborRate: requiredNumber('laborRate'),
  travelFee: numberOrZero('travelFee'),
  markupPct: numberOrZero('markupPct'),
  taxPct: numberOrZero('taxPct'),
  terms: optionalText('page'),
  locationMode: asChosen,
};

export const CUSTOMER_FORM = {
  name: requiredName("Enter the customer's name."),
  email: optionalEmail,
  phone: optionalText('phone'),
  billingAddress: optionalText('address'),
  taxExempt: asSwitched,
  notes: optionalText('page'),
};

export const NOTES_FORM = { notes: optionalText('page') };

export const CREW_FORM = {
  name: requiredName("Enter the crew member's name."),
  phone: optionalText('phone'),
  active: asChosen,
};

/** A form over every record of a seeded entity. Its fields are named `id.field`. */
function tableForm(entity, readersOf) {
  const spread = (records, fieldsOf) =>
    Object.fromEntries(
      Object.entries(records).flatMap(([id, record]) =>
        Object.entries(fieldsOf(record)).map(([field, value]) => [`${id}.${field}`, value]),
      ),
    );
  return {
    name: entity,
    entity,
    readers: spread(SEEDS[entity], readersOf),
    storedIn: (settings) => spread(settings[entity], (record) => record),
    toChanges(values) {
      const changes = {};
      for (const [name, value] of Object.entries(values)) {
        const [id, field] = name.split('.');
        changes[id] = { ...changes[id], [field]: value };
      }
      return changes;
    },
  };
}

export const MEDIA_PRICES_FORM = tableForm('mediaType', () => ({
  pricePerLb: numberOrZero('pricePerLb'),
}));

export const RATE_TABLES_FORM = tableForm('rateTable', ({ kind }) => ({
  value: requiredNumber(RATE_LIMIT[kind]),
}));

export const PRESETS_FORM = tableForm('preset', () => ({
  mediaTypeId: asChosen,
  condition: asChosen,
  complexity: asChosen,
}));
