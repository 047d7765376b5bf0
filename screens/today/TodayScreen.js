import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PagedList } from '../../components/common/PagedList';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { FilterPills } from '../../components/common/Pills';
import { AppText } from '../../components/common/AppText';
import { NewEstimateButton } from '../../components/estimate/NewEstimateButton';
import { WeatherBadge } from '../../components/job/Forecast';
import { JobCard } from '../../components/job/JobRow';
import { EmailTrouble } from '../../components/today/EmailTrouble';
import { InstallOffer } from '../../components/today/InstallOffer';
import { LooseEnds } from '../../components/today/LooseEnds';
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

export function TodayScreen() {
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
    const { lines, amount, outlook } = section.describe(card);
    return (
      <JobCard
        tone={SECTION_TONES[section.key]}
        card={card}
        lines={lines}
        amount={amount !== undefined && formatMoney(amount)}
        badge={outlook && <WeatherBadge outlook={outlook} />}
      />
    );
  }

  const header = (
    <>
      <SyncBanner />
      <EmailTrouble />
      <InstallOffer />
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
      {feed && <LooseEnds {...feed} />}
    </>
  );

  return (
    <Page fixed title="Today" actions={<NewEstimateButton />}>
      <PagedList
        rows={rows}
        renderRow={renderRow}
        header={header}
        empty={feed?.empty && <EmptyList icon="sunny-outline" {...feed.empty} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  sectionName: { paddingTop: space.gap },
});
