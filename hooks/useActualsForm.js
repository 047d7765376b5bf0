import { editJob } from '../db/jobs';
import { absurdActuals, ACTUALS_FORM, typedActuals } from '../rules/form/actualsForm';
import { useDraftForm } from './useDraftForm';

export const useActualsForm = (job) =>
  useDraftForm({
    name: `actuals:${job.id}`,
    readers: ACTUALS_FORM,
    stored: typedActuals(job),
    check: (values) => absurdActuals(job, values),
    save: (sql, { blastHours, mediaUsed }) =>
      editJob(sql, job.id, { blastHours, mediaUsedLb: mediaUsed }),
  });
