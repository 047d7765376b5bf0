import { useEffect, useState } from 'react';
import { editRecords } from '../db/records';
import { asTyped, readFields } from '../rules/form/fieldReaders';
import { isEmpty, mapValues, omit, pick } from '../rules/objects';
import { keepDraft, readDraft, saveOverDraft } from '../store/drafts';

/**
 * A form over stored values, whose typing outlives the app.
 * `stored` is undefined while it is read. `toChanges(values)` gives `{ id: fields }` for `entity`,
 * and gets only the fields that were edited, unless the record `isNew`.
 */
export function useDraftForm({ name, readers, stored, isNew, entity, toChanges }) {
  const [edits, setEdits] = useState(null);
  const [resumed, setResumed] = useState(false);
  const [attempts, setAttempts] = useState(0);

  useEffect(() => {
    readDraft(name).then((draft) => {
      setEdits(draft ?? {});
      setResumed(Boolean(draft));
    });
  }, [name]);

  useEffect(() => {
    if (edits) keepDraft(name, isEmpty(edits) ? null : edits);
  }, [name, edits]);

  if (!edits || stored === undefined) return null;
  const unedited = mapValues(readers, (_, key) => asTyped(stored[key]));
  const typed = { ...unedited, ...edits };
  const { values, errors } = readFields(readers, typed);

  return {
    attempts,
    resumed,
    isDirty: !isEmpty(edits),
    field: (key) => ({
      value: typed[key],
      error: errors[key],
      // A field typed back to what it was is no edit, and must not undo another phone's later.
      onChange: (value) =>
        setEdits((earlier) =>
          value === unedited[key] ? omit(earlier, [key]) : { ...earlier, [key]: value },
        ),
    }),
    discard() {
      setEdits({});
      setResumed(false);
    },
    /** Resolves to whether it saved. */
    async save() {
      if (!isEmpty(errors)) {
        setAttempts(attempts + 1);
        return false;
      }
      const changes = toChanges(isNew ? values : pick(values, Object.keys(edits)));
      await saveOverDraft(name, (sql) => editRecords(sql, entity, changes));
      return true;
    },
  };
}
