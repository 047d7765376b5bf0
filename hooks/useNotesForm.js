import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { NOTES_FORM } from '../rules/form/plainForms';
import { createNotesStore } from '../store/notes';

/** The field for a job's notes. `onFailure` hears of a save that failed. */
export function useNotesForm(job, onFailure) {
  const store = useMemo(() => createNotesStore(job.id, onFailure), [job.id, onFailure]);
  useEffect(() => void store.resume().catch(onFailure), [store, onFailure]);
  useEffect(() => store.follow(job.notes), [store, job.notes]);
  const value = useStore(store, ({ draft }) => draft?.notes) ?? job.notes ?? '';
  return {
    value,
    error: NOTES_FORM.notes(value).error,
    onChange: (notes) => store.type(notes, job.notes),
  };
}
