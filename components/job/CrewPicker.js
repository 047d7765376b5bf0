import { useNavigation } from '@react-navigation/native';
import { assignCrew } from '../../store/jobs';
import { Button, IconButton } from '../common/Button';
import { SelectField } from '../common/fields/SelectField';
import { Icon } from '../common/Icon';
import { FieldFrame } from '../common/fields/FieldFrame';
import { Fill, Row } from '../common/layout';
import { AppText } from '../common/AppText';

export const namesById = (members) => Object.fromEntries(members.map(({ id, name }) => [id, name]));

export function CrewPicker({ job, crew }) {
  const navigation = useNavigation();
  const assigned = crew.filter(({ id }) => job.crewIds.includes(id));
  const free = crew.filter((member) => member.active && !assigned.includes(member));
  return (
    <FieldFrame label="Crew">
      {assigned.map(({ id, name }) => (
        <Row key={id}>
          <Icon name="person-outline" />
          <Fill>
            <AppText>{name}</AppText>
          </Fill>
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
      {free.length + assigned.length === 0 && (
        <Button
          icon="person-add-outline"
          title="Add crew member"
          onPress={() => navigation.navigate('CrewMember', {})}
        />
      )}
    </FieldFrame>
  );
}
