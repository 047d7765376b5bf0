import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { Toggle } from '../../components/common/fields/Toggle';
import { useRecordForm } from '../../hooks/useRecordForm';
import { CREW_FORM } from '../../rules/form/plainForms';

const BLANK = { active: true };

export function CrewMemberScreen({ route }) {
  const { crewId } = route.params;
  const form = useRecordForm('crew', crewId, CREW_FORM, BLANK);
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
