import { useEffect, useState } from 'react';
import { editRecords } from '../db/records';
import { asTyped, isEmpty, mapValues, pick, readFields } from '../rules/fields';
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
    if (edits && !isEmpty(edits)) keepDraft(name, edits);
  }, [name, edits]);

  if (!edits || stored === undefined) return null;
  const unedited = mapValues(readers, (_, key) => asTyped(stored[key]));
  const typed = { ...unedited, ...edits };
  const { values, errors } = readFields(readers, typed);

  return {
    attempts,
    resumed,
    isDirty: Object.keys(edits).some((key) => edits[key] !== unedited[key]),
    field: (key) => ({
      value: typed[key],
      error: errors[key],
      onChange: (value) => setEdits((earlier) => ({ ...earlier, [key]: value })),
    }),
    discard() {
      keepDraft(name, null);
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
