import { dequal } from 'dequal';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { asTyped, readFields } from '../rules/form/fieldReaders';
import { isEmpty, mapValues, omit, pick } from '../rules/objects';
import { createDraftStore } from '../store/drafts';

/** With `atOnce`, it takes typing before the kept draft has been read, and that typing then stands. */
function useOpenDraft(name, atOnce) {
  const store = useMemo(
    () => createDraftStore(isEmpty, { name, draft: atOnce ? {} : null }),
    [name, atOnce],
  );
  useEffect(() => {
    store
      .open(name, (kept) => ({ ...kept, ...store.getState().draft }))
      .catch((error) => console.error(error));
  }, [store, name]);
  return store;
}

/**
 * A form of fields over `stored` values, whose typing outlives the app. It is null until both its
 * draft and `stored` have been read, and holds only the edits, so the other fields stay current.
 *
 * - `name` tells its draft from every other form's.
 * - `readers` has one from rules/form/fieldReaders.js for each field.
 * - `check(values)` may give errors by field, once each field reads well by itself.
 * - `save(sql, values, edited)` runs in the transaction that drops the draft. `edited` holds only
 *   the values that were changed.
 * - With `savesAsTyped` there is no Save: each change that reads well is saved at once. Such
 *   a form does not wait for its draft, so that no first keystroke is lost.
 */
export function useDraftForm({ name, readers, stored, check, save, savesAsTyped }) {
  const store = useOpenDraft(name, savesAsTyped);
  const { draft, resumed, attempts } = useStore(store);
  // What was saved as it was typed. `stored` trails it, and anything else there is another phone's.
  const [trail, setTrail] = useState([]);
  if (!draft || stored === undefined) return null;

  const unedited = mapValues(readers, (_, key) => asTyped(stored[key]));
  const storedAt = trail.findIndex((typed) => dequal(typed, unedited));
  const isOvertaken = trail.length > 0 && storedAt < 0;
  const editsIn = (state) => (isOvertaken ? {} : state.draft);

  function read(edits) {
    const typed = { ...unedited, ...edits };
    const { values, errors } = readFields(readers, typed);
    const editedKeys = Object.keys(edits).filter((key) => key in readers);
    return {
      typed,
      values,
      errors: (isEmpty(errors) && check?.(values)) || errors,
      write: (sql) => save(sql, values, pick(values, editedKeys)),
    };
  }

  function change(key, value) {
    const others = omit(editsIn(store.getState()), [key]);
    // A field typed back to what it was is no edit, and must not undo another phone's later.
    const edits = value === unedited[key] && !savesAsTyped ? others : { ...others, [key]: value };
    store.change(edits);
    if (!savesAsTyped) return undefined;
    const { values, errors, write } = read(edits);
    const earlier = storedAt < 0 ? [unedited] : trail.slice(storedAt);
    setTrail(isEmpty(errors) ? [...earlier, mapValues(values, asTyped)] : []);
    return isEmpty(errors) ? store.save(write) : undefined;
  }

  const shown = read(editsIn({ draft }));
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
      const { errors, write } = read(editsIn(store.getState()));
      if (!isEmpty(errors)) {
        store.showErrors();
        return false;
      }
      const result = await store.save(write);
      store.reset({});
      return result || true;
    },
  };
}
