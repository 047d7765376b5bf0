import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { SyncBanner } from '../../components/today/SyncBanner';
import { useSyncStatus } from '../../store/sync';

export function FirstPullScreen() {
  const { progress, trouble } = useSyncStatus();
  const message = trouble
    ? 'This carries on by itself as soon as it can.'
    : `${Math.floor(progress * 100)}% done`;
  return (
    <Page title="Welcome" actions={<SignOutButton />}>
      <SyncBanner />
      <EmptyList icon="cloud-download-outline" title="Getting your records" message={message} />
    </Page>
  );
}
