import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { asTyped, readFields } from '../rules/form/fieldReaders';
import { isEmpty, mapValues, omit, pick } from '../rules/objects';
import { createDraftStore } from '../store/drafts';
import { confirmDoubts } from '../store/question';

/** Gives each field's props, as the same object until that field changes, so that a key redraws one field. */
function createFields(store) {
  const known = new Map();
  return (key, unedited, { value, error, submitted }) => {
    const last = known.get(key);
    const inputs = [unedited, value, error, submitted];
    if (last && shallow(last.inputs, inputs)) return last.props;
    function onChange(typed) {
      const others = omit(store.getState().draft, [key]);
      // A field typed back to what it was is no edit, and must not undo another phone's later.
      store.change(typed === unedited ? others : { ...others, [key]: typed });
    }
    const props = { value, error, submitted, onChange };
    known.set(key, { inputs, props });
    return props;
  };
}

/**
 * A form of fields over `stored` values, whose typing outlives the app. It is null until both its
 * draft and `stored` have been read, and holds only the edits, so the other fields stay current.
 *
 * - `name` tells its draft from every other form's.
 * - `readers` has one from rules/form/fieldReaders.js for each field.
 * - `check(values)` may give errors by field, once each field reads well by itself.
 * - `doubt(values, edited)` may give a sentence, or a list of them, about values that are allowed
 *   but odd. Save then asks first.
 * - `save(sql, values, edited)` runs in the transaction that drops the draft. `edited` holds only
 *   the values that were changed.
 */
export function useDraftForm({ name, readers, stored, check, doubt, save }) {
  const store = useMemo(() => createDraftStore(isEmpty, { name }), [name]);
  const fieldProps = useMemo(() => createFields(store), [store]);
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

  const shown = read(draft);
  return {
    attempts,
    resumed,
    values: shown.values,
    isDirty: !isEmpty(draft),
    field: (key) =>
      fieldProps(key, unedited[key], {
        value: shown.typed[key],
        error: shown.errors[key],
        submitted: attempts > 0,
      }),
    discard: () => store.reset({}),
    /** Resolves to what `save` gave, or true. It is false if an error or a doubt stopped it. */
    async save() {
      const edits = store.getState().draft;
      const { values, errors } = read(edits);
      if (!isEmpty(errors)) {
        store.showErrors();
        return false;
      }
      const edited = pick(
        values,
        Object.keys(edits).filter((key) => key in readers),
      );
      if (doubt && !(await confirmDoubts(doubt(values, edited)))) return false;
      const result = await store.save((sql) => save(sql, values, edited));
      store.reset({});
      return result || true;
    },
  };
}
