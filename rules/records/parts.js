// A record merges a part at a time. Fields that must agree are one part, which its kind declares.
// Any other field, an unknown one too, is a part by itself. So is whether the record is deleted.
import { stringify } from 'safe-stable-stringify';
import { mapValues } from '../objects.js';
import { KINDS } from './kinds/index.js';
import { MERGE_RULES } from './mergeRules.js';

export const DELETED = 'deleted';

const DECLARED = mapValues(KINDS, (_kind, entity) =>
  mapValues(MERGE_RULES[entity]?.parts ?? {}, (part, name) => ({ fields: [name], ...part })),
);

const PART_OF_FIELD = mapValues(
  DECLARED,
  (parts) =>
    new Map(
      Object.entries(parts).flatMap(([name, { fields }]) => fields.map((field) => [field, name])),
    ),
);

// The dot keeps an unknown field called "price" apart from the part of that name.
const partOfField = (entity, field) => PART_OF_FIELD[entity].get(field) ?? `.${field}`;

/** What the kind declares about this part, if anything. */
export const rulesOfPart = (entity, part) => DECLARED[entity][part] ?? {};

const isBlank = (value) => value === null || value === undefined || value.length === 0;

/** Each part of a version that holds anything, as text that is equal where the contents are. */
export function partTexts(entity, { fields, deleted }) {
  const parts = {};
  for (const [field, value] of Object.entries(fields)) {
    if (!isBlank(value)) (parts[partOfField(entity, field)] ??= {})[field] = value;
  }
  return mapValues(deleted ? { ...parts, [DELETED]: true } : parts, (part) => stringify(part));
}

/** How far a version has got in each part that takes steps. */
export const ranksOf = (entity, fields) =>
  Object.fromEntries(
    Object.entries(DECLARED[entity])
      .filter(([, { rank }]) => rank)
      .map(([part, { rank }]) => [part, rank(fields)]),
  );

/** The parts in which two results of partTexts differ, or two sets of their digests. */
export const differingParts = (a, b) =>
  Object.keys({ ...a, ...b }).filter((part) => a[part] !== b[part]);

/** A version with these parts taken from another. */
export function withParts(entity, version, parts, source) {
  const entriesOf = ({ fields }, wanted) =>
    Object.entries(fields).filter(
      ([field]) => parts.includes(partOfField(entity, field)) === wanted,
    );
  return {
    fields: Object.fromEntries([...entriesOf(version, false), ...entriesOf(source, true)]),
    deleted: (parts.includes(DELETED) ? source : version).deleted,
  };
}
