import { useNavigation } from '@react-navigation/native';
import { namesById } from '../../rules/job/crew';
import { isCompleted } from '../../rules/job/steps';
import { assignCrew } from '../../store/jobs';
import { Button, IconButton } from '../common/Button';
import { SelectField } from '../common/fields/SelectField';
import { Icon } from '../common/Icon';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Fill, Row } from '../common/layout';
import { Badge } from '../common/Pills';
import { AppText } from '../common/AppText';

export function CrewPicker({ job, crew }) {
  const navigation = useNavigation();
  const assigned = crew.filter(({ id }) => job.crewIds.includes(id));
  const free = crew.filter((member) => member.active && !assigned.includes(member));
  return (
    <FieldFrame label="Crew">
      {assigned.map(({ id, name, active }) => (
        <Row key={id}>
          <Icon name="person-outline" />
          <Fill>
            <AppText>{name}</AppText>
          </Fill>
          {!active && !isCompleted(job) && <Badge tone="caution" label="Inactive" />}
          <IconButton
            icon="close"
            label={`Take ${name} off this job`}
            onPress={() => assignCrew(job.id, id, false)}
          />
        </Row>
      ))}
      {free.length > 0 && (
        <SelectField
          key={free.length}
          bare
          label="Assign crew"
          placeholder="Assign someone"
          options={namesById(free)}
          value={null}
          onChange={(id) => assignCrew(job.id, id, true)}
        />
      )}
      <Button
        icon="person-add-outline"
        title="Add crew member"
        onPress={() => navigation.navigate('CrewMember', { jobId: job.id })}
      />
    </FieldFrame>
  );
}
