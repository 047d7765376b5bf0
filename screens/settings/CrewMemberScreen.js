import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { Toggle } from '../../components/common/fields/Toggle';
import { useCrewForm } from '../../hooks/useCrewForm';

/** Params: `crewId` to edit one, or `jobId` to put the new one on that job. */
export function CrewMemberScreen({ route }) {
  const { crewId, jobId } = route.params;
  const form = useCrewForm(crewId, jobId);
  return (
    <FormPage title={crewId ? 'Edit crew member' : 'New crew member'} form={form}>
      {(field) => (
        <Panel>
          <TextField label="Name" kind="name" {...field('name')} />
          <TextField label="Phone" kind="phone" {...field('phone')} />
          <Toggle
            label="Active"
            hint="Their past jobs and hours stay either way."
            {...field('active')}
          />
        </Panel>
      )}
    </FormPage>
  );
}
