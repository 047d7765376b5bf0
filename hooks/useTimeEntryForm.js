import { saveTimeEntry } from '../db/timers';
import { TIME_ENTRY_FORM, timeEntryFrom, typedTimeEntry } from '../rules/form/timeEntryForm';
import { timeEntryDoubts, timeEntryProblem } from '../rules/job/timers';
import { dayOf } from '../rules/text/days';
import { useDraftForm } from './useDraftForm';

/** `entries` are the job's, and are undefined while they are read. With no `entryId` it adds one. */
export function useTimeEntryForm(jobId, entryId, entries, now) {
  const entry = entries?.find(({ id }) => id === entryId);
  const others = entries?.filter((other) => other !== entry);
  return useDraftForm({
    name: `time:${entryId ?? jobId}`,
    readers: TIME_ENTRY_FORM,
    stored: entries && typedTimeEntry(entry, dayOf(now)),
    check(values) {
      const problem = timeEntryProblem(timeEntryFrom(values, entry), others, now);
      return problem && { endTime: problem };
    },
    doubt: (values) => timeEntryDoubts(timeEntryFrom(values, entry), others, now),
    save: (sql, values) =>
      saveTimeEntry(sql, jobId, entryId ?? sql.newId(), timeEntryFrom(values, entry)),
  });
}
