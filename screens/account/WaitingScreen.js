import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { useSession } from '../../store/session';

export function WaitingScreen() {
  const notice = useSession((session) => session.notice);
  return (
    <Page title="Welcome">
      <EmptyList icon="hourglass-outline" title="One moment" message={notice} />
    </Page>
  );
}
