import { useEffect } from 'react';
import { View } from 'react-native';
import { PagedList } from '../../components/common/PagedList';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { Tip } from '../../components/common/Tip';
import { showFailure } from '../../components/common/Toasts';
import { AppText } from '../../components/common/AppText';
import { useConflictLog } from '../../hooks/queries';
import { markConflictsRead } from '../../store/sync';

function renderEntry({ title, refusal, why, differences }) {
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
