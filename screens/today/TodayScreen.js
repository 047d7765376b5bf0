import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/common/ListCard';
import { PagedList } from '../../components/common/PagedList';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { FilterPills } from '../../components/common/Pills';
import { AppText } from '../../components/common/AppText';
import { NewEstimateButton } from '../../components/estimate/NewEstimateButton';
import { WeatherBadge } from '../../components/job/Forecast';
import { SyncBanner } from '../../components/today/SyncBanner';
import { useToday } from '../../hooks/useToday';
import { formatMoney } from '../../rules/text/format';
import { paint, space } from '../../styles/theme';

const SECTION_TONES = {
  overdue: 'bad',
  today: 'caution',
  upcoming: 'info',
  toInvoice: 'good',
  weather: 'caution',
};

const rowsOf = (sections) =>
  sections.flatMap((section) => [
    { id: section.key, rowType: 'title', section },
    ...section.cards.map((card) => ({
      id: `${section.key}/${card.id}`,
      rowType: 'job',
      section,
      card,
    })),
  ]);

function emptyWords({ workerId, hasJobs }) {
  if (workerId)
    return { title: 'Nothing for this worker', message: 'Assign them to a job and it shows here.' };
  if (hasJobs)
    return {
      title: 'Nothing due',
      message: 'Your estimates, and accepted jobs that need a date, are under Jobs.',
    };
  return { title: 'No work yet', message: 'Pick a job type, type the area, and you have a price.' };
}

export function TodayScreen({ navigation }) {
  const [chosenId, setChosenId] = useState(null);
  const feed = useToday(chosenId);
  const rows = useMemo(() => feed && rowsOf(feed.sections), [feed]);

  function renderRow({ section, card }) {
    if (!card) {
      return (
        <AppText as="heading" role="heading" ink={paint.navy} style={styles.sectionName}>
          {section.title}
        </AppText>
      );
    }
    const { lines, total, outlook } = section.describe(card);
    return (
      <ListCard
        tone={SECTION_TONES[section.key]}
        title={card.customerName}
        lines={lines}
        amount={total !== undefined && formatMoney(total)}
        badge={outlook && <WeatherBadge outlook={outlook} />}
        onPress={() => navigation.navigate('Job', { jobId: card.id })}
      />
    );
  }

  const header = (
    <>
      <SyncBanner />
      {feed?.workers.length > 0 && (
        <FilterPills
          label="Worker"
          options={[
            { key: null, label: 'All' },
            ...feed.workers.map(({ id, name }) => ({ key: id, label: name })),
          ]}
          value={feed.workerId}
          onChange={setChosenId}
        />
      )}
    </>
  );

  return (
    <Page fixed title="Today" actions={<NewEstimateButton />}>
      <PagedList
        rows={rows}
        renderRow={renderRow}
        header={header}
        empty={feed && <EmptyList icon="sunny-outline" {...emptyWords(feed)} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  sectionName: { paddingTop: space.gap },
});
