import { ActivityIndicator } from 'react-native';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { useSession } from '../../store/session';
import { paint } from '../../styles/theme';

export function WaitingScreen() {
  const { notice, isBusy } = useSession();
  return (
    <Page title={isBusy ? 'Account' : 'Welcome'}>
      <EmptyList icon="hourglass-outline" title="One moment" message={notice} />
      {isBusy && <ActivityIndicator size="large" color={paint.action} aria-label="Working" />}
    </Page>
  );
}
