import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useRecord } from './queries';
import { useDraftForm } from './useDraftForm';

/** A form that edits the record with this id, or makes one from `blank` if there is no id. */
export function useRecordForm(entity, id, readers, blank = {}) {
  const [recordId] = useState(() => id ?? randomUUID());
  const record = useRecord(entity, recordId);
  return useDraftForm({
    name: `${entity}:${id ?? 'new'}`,
    readers,
    stored: record === null ? blank : record,
    isNew: record === null,
    entity,
    toChanges: (fields) => ({ [recordId]: fields }),
  });
}
