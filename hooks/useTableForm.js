import { editRecords } from '../db/records';
import { useSettings } from '../store/settings';
import { useDraftForm } from './useDraftForm';

/** One of the forms in rules/form/tableForms.js, over today's settings. */
export function useTableForm(formOver) {
  const { toChanges, ...form } = formOver(useSettings());
  return useDraftForm({
    ...form,
    async save(sql, values, edited) {
      for (const [entity, changes] of Object.entries(toChanges(values, edited, sql.newId)))
        await editRecords(sql, entity, changes);
    },
  });
}
