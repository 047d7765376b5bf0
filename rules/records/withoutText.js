// What is left of a deleted record once its text is erased: its figures, dates and ids. They keep it
// readable, so an invoice still accounts for its number.
import { mapValues } from '../objects.js';

// Any string is taken for the owner's text, unless its field holds an id, a time or one of a fixed list.
const ID_OR_TIME = /^(?:id|insteadOf|deletedWith|start|end)$|(?:Ids?|Date|At)$/;
const FROM_A_LIST = [
  ...['jobType', 'condition', 'complexity', 'finish', 'estimateStatus', 'jobStatus', 'status'],
  ...['method', 'phase', 'kind', 'key', 'boughtBy', 'by', 'entity', 'reason'],
  ...['leadItem', 'leadItems', 'notIncluded', 'adjustedRates'],
];

const ERASED_AS = new Map([
  ...['name', 'description'].map((required) => [required, 'Erased']),
  ...['sentAs', 'issuedAs', 'lat', 'lon'].map((whole) => [whole, null]),
  ['shapes', []],
]);

export function withoutText(value, field = '') {
  if (value === null) return null;
  if (ERASED_AS.has(field)) return ERASED_AS.get(field);
  if (Array.isArray(value)) return value.map((item) => withoutText(item, field));
  if (typeof value === 'object') return mapValues(value, withoutText);
  const isText =
    typeof value === 'string' && !ID_OR_TIME.test(field) && !FROM_A_LIST.includes(field);
  return isText ? null : value;
}
