import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { asTyped, readFields } from '../rules/form/fieldReaders';
import { isEmpty, mapValues, omit, pick } from '../rules/objects';
import { createDraftStore } from '../store/drafts';

/**
 * A form of fields over `stored` values, whose typing outlives the app. It is null until both its
 * draft and `stored` have been read, and holds only the edits, so the other fields stay current.
 *
 * - `name` tells its draft from every other form's.
 * - `readers` has one from rules/form/fieldReaders.js for each field.
 * - `check(values)` may give errors by field, once each field reads well by itself.
 * - `save(sql, values, edited)` runs in the transaction that drops the draft. `edited` holds only
 *   the values that were changed.
 */
export function useDraftForm({ name, readers, stored, check, save }) {
  const store = useMemo(() => createDraftStore(isEmpty, { name }), [name]);
  useEffect(() => {
    store.open(name, (kept) => kept ?? {}).catch((error) => console.error(error));
  }, [store, name]);
  const { draft, resumed, attempts } = useStore(store);
  if (!draft || stored === undefined) return null;

  const unedited = mapValues(readers, (_, key) => asTyped(stored[key]));

  function read(edits) {
    const typed = { ...unedited, ...edits };
    const { values, errors } = readFields(readers, typed);
    return { typed, values, errors: (isEmpty(errors) && check?.(values)) || errors };
  }

  function change(key, value) {
    const others = omit(store.getState().draft, [key]);
    // A field typed back to what it was is no edit, and must not undo another phone's later.
    store.change(value === unedited[key] ? others : { ...others, [key]: value });
  }

  const shown = read(draft);
  return {
    attempts,
    resumed,
    values: shown.values,
    isDirty: !isEmpty(draft),
    field: (key) => ({
      value: shown.typed[key],
      error: shown.errors[key],
      submitted: attempts > 0,
      onChange: (value) => change(key, value),
    }),
    discard: () => store.reset({}),
    /** Resolves to false after showing each field's error, and otherwise to what `save` gave, or true. */
    async save() {
      const edits = store.getState().draft;
      const { values, errors } = read(edits);
      if (!isEmpty(errors)) {
        store.showErrors();
        return false;
      }
      const editedKeys = Object.keys(edits).filter((key) => key in readers);
      const result = await store.save((sql) => save(sql, values, pick(values, editedKeys)));
      store.reset({});
      return result || true;
    },
  };
}
