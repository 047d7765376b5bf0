import { useState } from 'react';
import { SearchField } from '../../components/common/fields/TextField';
import { ListCard } from '../../components/common/ListCard';
import { PagedList } from '../../components/common/PagedList';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { FilterPills, StageBadge } from '../../components/common/Pills';
import { NewEstimateButton } from '../../components/estimate/NewEstimateButton';
import { useJobCounts, useJobSearch } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { dayOf } from '../../rules/text/days';
import { joinWithDots, formatMoney } from '../../rules/text/format';
import { shownStage } from '../../rules/job/invoice';
import { JOB_FILTERS } from '../../rules/job/steps';
import { STAGES } from '../../styles/stages';

const NO_JOBS = { title: 'No jobs yet', message: 'Each estimate you save shows here.' };
const NO_MATCH = { title: 'No match', message: 'Try fewer words, or the All filter.' };

export function JobsScreen({ navigation }) {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const { rows, loadMore } = useJobSearch(search, filter);
  const counts = useJobCounts();
  const today = dayOf(useNow());
  const filters = Object.entries(JOB_FILTERS)
    .map(([key, { label }]) => ({ key, label, count: counts?.[key] }))
    .filter(({ key, count }) => count > 0 || key === filter);

  function renderRow(card) {
    const stage = shownStage(card, today);
    return (
      <ListCard
        tone={STAGES[stage].tone}
        title={card.customerName}
        amount={formatMoney(card.total)}
        lines={[joinWithDots(card.work, card.siteAddress), `Estimate ${card.label}`]}
        badge={<StageBadge stage={stage} />}
        onPress={() => navigation.navigate('Job', { jobId: card.id })}
      />
    );
  }

  // While searching, the matches need the room above the keyboard.
  const showsFilters = counts?.all > 0 && (!search || filter !== 'all');
  const header = (
    <>
      <SearchField
        label="Search jobs"
        placeholder="Customer, site or number"
        value={search}
        onChange={setSearch}
      />
      {showsFilters && (
        <FilterPills label="State" options={filters} value={filter} onChange={setFilter} />
      )}
    </>
  );

  return (
    <Page fixed title="Jobs" actions={!search && <NewEstimateButton />}>
      <PagedList
        rows={rows}
        loadMore={loadMore}
        renderRow={renderRow}
        header={header}
        empty={
          counts && (
            <EmptyList icon="document-text-outline" {...(counts.all > 0 ? NO_MATCH : NO_JOBS)} />
          )
        }
      />
    </Page>
  );
}
