import { editJob } from '../db/jobs';
import { NOTES_FORM } from '../rules/form/plainForms';
import { useDraftForm } from './useDraftForm';

export const useNotesForm = (job) =>
  useDraftForm({
    name: `notes:${job.id}`,
    readers: NOTES_FORM,
    stored: job,
    savesAsTyped: true,
    save: (sql, values) => editJob(sql, job.id, values),
  });
