// The forms on a job's thread. Each is null until it has been read.
import { addWork } from '../db/addedWork';
import { correctInvoice } from '../db/invoices';
import { assignCrew } from '../db/jobs';
import { addPayment, markPaid } from '../db/payments';
import { saveTimeEntry } from '../db/timers';
import { BLANK_EXTRA, EXTRA_FORM, extraFrom } from '../rules/form/extraForm';
import { CREW_FORM } from '../rules/form/plainForms';
import {
  paymentForm,
  settlementForm,
  TIME_ENTRY_FORM,
  timeEntryFrom,
  typedTimeEntry,
  WORDING_FORM,
} from '../rules/job/forms';
import { timeEntryProblem } from '../rules/job/timers';
import { dayOf } from '../rules/text/days';
import { useDraftForm } from './useDraftForm';
import { useRecordForm } from './useRecordForm';

const NEW_MEMBER = { active: true };

export const useCrewForm = (crewId, jobId) =>
  useRecordForm(
    'crew',
    crewId,
    CREW_FORM,
    NEW_MEMBER,
    (sql, id) => jobId && assignCrew(sql, jobId, id, true),
  );

export const useAddWorkForm = (jobId) =>
  useDraftForm({
    name: `addWork:${jobId}`,
    readers: EXTRA_FORM,
    stored: BLANK_EXTRA,
    save: (sql, values) => addWork(sql, jobId, { ...extraFrom(values), id: sql.newId() }),
  });

export const usePaymentForm = (jobId, today) =>
  useDraftForm({
    name: `payment:${jobId}`,
    readers: paymentForm(today),
    stored: { paidDate: today },
    save: (sql, values) => addPayment(sql, jobId, sql.newId(), values),
  });

export const useMarkPaidForm = (jobId, today) =>
  useDraftForm({
    name: `markPaid:${jobId}`,
    readers: settlementForm(today),
    stored: { paidDate: today },
    save: (sql, values) => markPaid(sql, jobId, values),
  });

export const useCorrectionForm = (jobId, job) =>
  useDraftForm({
    name: `correction:${jobId}`,
    readers: WORDING_FORM,
    stored: job,
    save: (sql, _values, edited) => correctInvoice(sql, jobId, edited),
  });

/** `entries` are the job's, and are undefined while they are read. With no `entryId` it adds one. */
export function useTimeEntryForm(jobId, entryId, entries, now) {
  const entry = entries?.find(({ id }) => id === entryId);
  return useDraftForm({
    name: `time:${entryId ?? jobId}`,
    readers: TIME_ENTRY_FORM,
    stored: entries && typedTimeEntry(entry, dayOf(now)),
    check(values) {
      const others = entries.filter((other) => other !== entry);
      const problem = timeEntryProblem(timeEntryFrom(values, entry), others, now);
      return problem && { endTime: problem };
    },
    save: (sql, values) =>
      saveTimeEntry(sql, jobId, entryId ?? sql.newId(), timeEntryFrom(values, entry)),
  });
}
