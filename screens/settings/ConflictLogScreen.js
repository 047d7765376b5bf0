import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/layout';
import { PagedList } from '../../components/common/PagedList';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { Tip } from '../../components/common/Tip';
import { showFailure } from '../../components/common/Toasts';
import { AppText } from '../../components/common/AppText';
import { useConflictLog } from '../../hooks/queries';
import { dismissConflict } from '../../store/jobs';
import { markConflictsRead } from '../../store/sync';

const ROUTES = {
  job: (jobId) => ['Job', { jobId }],
  customer: (customerId) => ['Customer', { customerId }],
  crew: (crewId) => ['CrewMember', { crewId }],
  business: () => ['Business'],
  mediaType: () => ['MediaPrices'],
  rateTable: () => ['RateTables'],
  keptRate: () => ['RateTables'],
  preset: () => ['Presets'],
};

function OpenButton({ title, opens }) {
  const navigation = useNavigation();
  const route = opens && Object.hasOwn(ROUTES, opens.entity) && ROUTES[opens.entity](opens.id);
  // During a new phone's first pull, the log is the only screen behind the banner.
  if (!route || !navigation.getState().routeNames.includes(route[0])) return null;
  return (
    <Button
      grow
      title="Open"
      label={`Open ${title}`}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

function renderEntry({ id, title, opens, refusal, why, differences }) {
  const open = <OpenButton title={title} opens={opens} />;
  if (refusal) {
    return (
      <Panel icon="alert-circle" title={title}>
        <Tip
          tone="bad"
          lines={[
            'The server refused this, so it is only on this phone.',
            refusal,
            'Edit and save it to try again.',
          ]}
        />
        {open}
      </Panel>
    );
  }
  return (
    <Panel icon="git-compare" title={title}>
      <AppText quiet>{why}</AppText>
      {differences.map(({ label, kept, lost }) => (
        <View key={label}>
          <AppText as="strong">{label}</AppText>
          <AppText>Kept: {kept}</AppText>
          <AppText selectable>Replaced: {lost}</AppText>
        </View>
      ))}
      <Row wrap>
        {open}
        <Button
          grow
          title="Dismiss"
          label={`Dismiss ${title}`}
          onPress={() => dismissConflict(id)}
        />
      </Row>
    </Panel>
  );
}

export function ConflictLogScreen() {
  const { rows, loadMore } = useConflictLog();

  useEffect(() => {
    if (rows) markConflictsRead().catch(showFailure);
  }, [rows]);

  return (
    <Page fixed title="Conflict log">
      <PagedList
        rows={rows}
        loadMore={loadMore}
        renderRow={renderEntry}
        empty={
          <EmptyList
            icon="git-compare-outline"
            title="No conflicts"
            message="If two phones change the same thing, the later edit stands and the other is kept here."
          />
        }
      />
    </Page>
  );
}
