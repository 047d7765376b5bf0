import { useMemo } from 'react';
import { writeSettings } from '../db/settings';
import { useSettings } from '../store/settings';
import { useDraftForm } from './useDraftForm';

/** One of the forms in rules/form/tableForms.js, over today's settings. */
export function useTableForm(formOver) {
  const settings = useSettings();
  const { toChanges, ...form } = useMemo(() => formOver(settings), [formOver, settings]);
  return useDraftForm({
    ...form,
    save: (sql, values, edited) => writeSettings(sql, toChanges(values, edited, sql.newId)),
  });
}
