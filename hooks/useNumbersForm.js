import { readNextNumbers } from '../db/numbers';
import { editRecord } from '../db/records';
import { nextNumberReader } from '../rules/form/plainForms';
import { mapValues } from '../rules/objects';
import { BUSINESS_ID } from '../rules/pricing/settings';
import { useDraftForm } from './useDraftForm';
import { useLive } from './useLive';

export function useNumbersForm() {
  const next = useLive(['business', 'job', 'invoice'], readNextNumbers);
  return useDraftForm({
    name: 'numbers',
    readers: mapValues(next ?? {}, (number) => nextNumberReader(number)),
    stored: next,
    save: (sql, _values, edited) => editRecord(sql, 'business', BUSINESS_ID, edited),
  });
}
