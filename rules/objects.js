export const pick = (record, keys) => Object.fromEntries(keys.map((key) => [key, record[key]]));

export const omit = (record, keys) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));

export const mapValues = (record, convert) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value, key)]));

export const isEmpty = (record) => Object.keys(record).length === 0;
