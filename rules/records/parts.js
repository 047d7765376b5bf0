// A record merges a part at a time. Fields that must agree are one part, which mergeRules.js declares,
// and each item of a declared list is a part, named `list/id`. Any other field, an unknown one too, is
// a part by itself. So is whether the record is deleted.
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
export const partOfField = (entity, field) => PART_OF_FIELD[entity].get(field) ?? `.${field}`;

/** The name of the list, for one of its items. Any other part's own name. */
export const declaredName = (part) =>
  part[0] !== '.' && part.includes('/') ? part.split('/')[0] : part;

/** What the kind declares about this part, if anything. */
export const rulesOfPart = (entity, part) => DECLARED[entity][declaredName(part)] ?? {};

/** False where only copies have changed, which no phone's owner wrote. */
export const isEdit = (entity, parts) => parts.some((part) => !rulesOfPart(entity, part).isCopy);

const itemsByPart = (list, { idOfItem }, items) =>
  new Map((items ?? []).map((item) => [`${list}/${idOfItem(item)}`, item]));

const isBlank = (value) => value === null || value === undefined || value.length === 0;

/** Each part of a version that holds anything, as text that is equal where the contents are. */
export function partTexts(entity, { fields, deleted }) {
  const parts = deleted ? { [DELETED]: true } : {};
  for (const field in fields) {
    if (isBlank(fields[field])) continue;
    const part = partOfField(entity, field);
    const rules = DECLARED[entity][part];
    if (!rules?.idOfItem) (parts[part] ??= {})[field] = fields[field];
    else for (const [name, item] of itemsByPart(part, rules, fields[field])) parts[name] = item;
  }
  for (const part in parts)
    parts[part] = stringify(DECLARED[entity][part]?.written?.(parts[part]) ?? parts[part]);
  return parts;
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

/** A version with these parts taken from another. Items that a list gains go at its end. */
export function withParts(entity, version, parts, source) {
  const fields = { ...version.fields };
  const names = parts.map(declaredName);
  for (const field of Object.keys({ ...fields, ...source.fields })) {
    const name = partOfField(entity, field);
    if (!names.includes(name)) continue;
    const rules = rulesOfPart(entity, name);
    if (rules.idOfItem) {
      const [own, other] = [version, source].map((of) =>
        itemsByPart(name, rules, of.fields[field]),
      );
      fields[field] = [...new Set([...own.keys(), ...other.keys()])].flatMap(
        (part) => (parts.includes(part) ? other : own).get(part) ?? [],
      );
    } else if (Object.hasOwn(source.fields, field)) fields[field] = source.fields[field];
    else delete fields[field];
  }
  return { fields, deleted: (parts.includes(DELETED) ? source : version).deleted };
}
