import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { NEEDS_UPDATE } from '../../rules/records/validate';

/** With no rates that it can read, this release has no price to give. */
export function OutdatedScreen() {
  return (
    <Page title="Welcome" actions={<SignOutButton />}>
      <EmptyList
        icon="cloud-download-outline"
        title={NEEDS_UPDATE}
        message="A newer version of the app saved your business details. Your records are safe."
      />
    </Page>
  );
}
