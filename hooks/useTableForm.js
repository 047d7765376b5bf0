import { useSettings } from '../store/settings';
import { useDraftForm } from './useDraftForm';

/** One of the table forms in rules/form/plainForms.js, over today's settings. */
export function useTableForm({ storedIn, ...form }) {
  return useDraftForm({ ...form, stored: storedIn(useSettings()) });
}
