import { readNumbers } from '../db/numbers';
import { editRecord } from '../db/records';
import { nextNumberReader } from '../rules/form/plainForms';
import { mapValues } from '../rules/objects';
import { BUSINESS_ID } from '../rules/pricing/settings';
import { useDraftForm } from './useDraftForm';
import { useLive } from './useLive';

export function useNumbersForm() {
  const numbers = useLive(['business', 'job', 'invoice'], readNumbers);
  return useDraftForm({
    name: 'numbers',
    readers: mapValues(numbers?.last ?? {}, nextNumberReader),
    stored: numbers?.next,
    save: (sql, _values, edited) => editRecord(sql, 'business', BUSINESS_ID, edited),
  });
}
