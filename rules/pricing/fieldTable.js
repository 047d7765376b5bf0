// A surface and an extra are each declared as a table of fields. Every list of their fields comes from it.
import * as v from 'valibot';
import { mapValues, pick } from '../objects.js';

/** The keys of the fields that have this trait, such as 'prints'. */
export const fieldsWith = (table, trait) => Object.keys(table).filter((key) => table[key][trait]);

export const schemasOf = (table, keys = Object.keys(table)) =>
  mapValues(pick(table, keys), ({ schema }) => schema);

/** Unknown fields pass, so that an edit never strips what a newer release wrote. */
export const schemaOf = (table, keys) => v.looseObject(schemasOf(table, keys));

/** Each labelled field of an item that holds anything, in words, by its label. */
export const fieldsInWords = (table, item) =>
  Object.fromEntries(
    fieldsWith(table, 'label')
      .filter((key) => item[key] !== null)
      .map((key) => [table[key].label, (table[key].write ?? String)(item[key], item)]),
  );
