import { editJob } from '../db/jobs';
import {
  absurdActuals,
  ACTUALS_FORM,
  doubtfulActuals,
  typedActuals,
} from '../rules/form/actualsForm';
import { useDraftForm } from './useDraftForm';

export const useActualsForm = (job) =>
  useDraftForm({
    name: `actuals:${job.id}`,
    readers: ACTUALS_FORM,
    stored: typedActuals(job),
    check: (values) => absurdActuals(job, values),
    doubt: (values) => doubtfulActuals(job, values),
    save: (sql, { blastHours, mediaUsed }) =>
      editJob(sql, job.id, { blastHours, mediaUsedLb: mediaUsed }),
  });
