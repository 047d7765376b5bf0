import { Button } from '../../components/common/Button';
import { AskingButton } from '../../components/common/Dialog';
import { Row } from '../../components/common/layout';
import { ListCard } from '../../components/common/ListCard';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { Toggle } from '../../components/common/fields/Toggle';
import { AppText } from '../../components/common/AppText';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { SyncBanner } from '../../components/today/SyncBanner';
import { useHasConflictLog } from '../../hooks/useHasConflictLog';
import { exportCsv } from '../../store/exports';
import { destroyAccount, syncNow, useSession } from '../../store/session';
import { switchReminders, useReminderSwitch } from '../../store/settings';

const PAGES = [
  ['Business', 'briefcase', 'Business', 'Logo, rates, nozzle, terms'],
  ['MediaPrices', 'cube', 'Media prices', 'What each costs, and how much you use'],
  ['RateTables', 'speedometer', 'Rate tables', 'Consumption, production and finishes'],
  ['Presets', 'hammer', 'Presets', 'The five job types, and your own'],
  ['Crew', 'people', 'Crew', 'Who you assign to jobs'],
  ['Numbers', 'list', 'Numbering', 'Where estimates and invoices start'],
  ['ConflictLog', 'git-compare', 'Conflict log', 'Where two phones disagreed'],
];

export function SettingsScreen({ navigation }) {
  const email = useSession(({ account }) => account?.email);
  const hasLog = useHasConflictLog();
  const { on } = useReminderSwitch();
  return (
    <Page title="Settings">
      {PAGES.filter(([screen]) => hasLog || screen !== 'ConflictLog').map(
        ([screen, icon, title, line]) => (
          <ListCard
            key={screen}
            icon={icon}
            title={title}
            lines={[line]}
            onPress={() => navigation.navigate(screen)}
          />
        ),
      )}
      <Panel>
        <Toggle
          label="Reminders"
          hint="The morning of a job, and when an invoice falls overdue"
          value={on}
          onChange={switchReminders}
        />
      </Panel>
      <Panel icon="download" title="Export as CSV">
        <Row wrap>
          <Button
            grow
            title="Invoices"
            label="Export invoices"
            onPress={() => exportCsv('invoices')}
          />
          <Button
            grow
            title="Payments"
            label="Export payments"
            onPress={() => exportCsv('payments')}
          />
        </Row>
      </Panel>
      <Panel icon="person-circle" title="Account">
        <AppText>{email}</AppText>
        <SyncBanner whenClear="Everything is synced." />
        <Button icon="sync" title="Sync now" onPress={syncNow} />
        <SignOutButton />
        <AskingButton
          look="danger"
          icon="trash-outline"
          title="Delete account"
          question="Delete your account?"
          message="Every customer, job, invoice and photo is erased from the server and from this phone. It takes a signal, and cannot be undone."
          answer="Delete everything"
          onPress={destroyAccount}
        />
      </Panel>
    </Page>
  );
}
