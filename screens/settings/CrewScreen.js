import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { PagedList } from '../../components/common/PagedList';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { Badge } from '../../components/common/Pills';
import { useCrew } from '../../hooks/queries';

export function CrewScreen({ navigation }) {
  const crew = useCrew();
  const open = (crewId) => navigation.navigate('CrewMember', { crewId });
  return (
    <Page
      fixed
      title="Crew"
      actions={
        <Button look="main" icon="person-add" title="Add crew member" onPress={() => open()} />
      }
    >
      <PagedList
        rows={crew}
        renderRow={({ id, name, phone, active }) => (
          <ListCard
            title={name}
            lines={[phone]}
            badge={!active && <Badge tone="plain" label="Inactive" />}
            onPress={() => open(id)}
          />
        )}
        empty={
          <EmptyList
            icon="people-outline"
            title="No crew yet"
            message="Add the people you send to jobs. They do not sign in."
          />
        }
      />
    </Page>
  );
}
