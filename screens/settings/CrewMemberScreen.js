import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { Toggle } from '../../components/common/fields/Toggle';
import { Tip } from '../../components/common/Tip';
import { useCrew } from '../../hooks/queries';
import { useCrewForm } from '../../hooks/useCrewForm';
import { namesakeOf } from '../../rules/job/crew';

function Namesake({ id, name }) {
  const other = namesakeOf(useCrew() ?? [], { id, name });
  if (!other) return null;
  const advice = other.active
    ? 'If this is someone else, add a last name or an initial to tell them apart.'
    : 'They are inactive, and can be made active again under Settings, Crew.';
  return <Tip icon="people" lines={[`${other.name} is already on the crew.`, advice]} />;
}

/** Params: `crewId` to edit one, or `jobId` to put the new one on that job. */
export function CrewMemberScreen({ route }) {
  const { crewId, jobId } = route.params;
  const form = useCrewForm(crewId, jobId);
  return (
    <FormPage title={crewId ? 'Edit crew member' : 'New crew member'} form={form}>
      {(field) => (
        <Panel>
          <TextField label="Name" kind="name" {...field('name')} />
          <Namesake id={crewId} name={field('name').value} />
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
