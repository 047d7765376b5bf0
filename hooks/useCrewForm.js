import { assignCrew } from '../db/jobs';
import { CREW_FORM } from '../rules/form/plainForms';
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
