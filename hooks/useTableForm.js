import { editRecords } from '../db/records';
import { useSettings } from '../store/settings';
import { useDraftForm } from './useDraftForm';

/** One of the table forms in rules/form/plainForms.js, over today's settings. */
export function useTableForm({ name, entity, readers, storedIn, toChanges }) {
  return useDraftForm({
    name,
    readers,
    stored: storedIn(useSettings()),
    save: (sql, _values, edited) => editRecords(sql, entity, toChanges(edited)),
  });
}
