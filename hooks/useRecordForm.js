import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { editRecord } from '../db/records';
import { useRecord } from './queries';
import { useDraftForm } from './useDraftForm';

/**
 * A form that edits the record with this id, or makes one from `blank` if there is no id. It saves
 * to the record's id. `alsoSave(sql, id)` runs in the same transaction.
 */
export function useRecordForm(entity, id, readers, blank = {}, alsoSave) {
  const [newId] = useState(randomUUID);
  const recordId = id ?? newId;
  const record = useRecord(entity, recordId);
  return useDraftForm({
    name: `${entity}:${id ?? 'new'}`,
    readers,
    stored: record === null ? blank : record,
    async save(sql, values, edited) {
      await editRecord(sql, entity, recordId, record ? edited : values);
      await alsoSave?.(sql, recordId);
      return recordId;
    },
  });
}
