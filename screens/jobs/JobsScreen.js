import { useState } from 'react';
import { SearchField } from '../../components/common/fields/TextField';
import { PagedList } from '../../components/common/PagedList';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { FilterPills } from '../../components/common/Pills';
import { NewEstimateButton } from '../../components/estimate/NewEstimateButton';
import { JobRow } from '../../components/job/JobRow';
import { useJobCounts, useJobSearch } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { dayOf } from '../../rules/text/days';
import { JOB_FILTERS } from '../../rules/job/filters';

const NO_JOBS = { title: 'No jobs yet', message: 'Each estimate you save shows here.' };
const NO_MATCH = { title: 'No match', message: 'Try fewer words, or the All filter.' };

export function JobsScreen({ navigation, route }) {
  const [search, setSearch] = useState('');
  const filter = route.params?.filter ?? 'all';
  const setFilter = (key) => navigation.setParams({ filter: key });
  const { rows, loadMore } = useJobSearch(search, filter);
  const counts = useJobCounts();
  const today = dayOf(useNow());
  const filters = Object.entries(JOB_FILTERS)
    .map(([key, { label }]) => ({ key, label, count: counts?.[key] }))
    .filter(({ key, count }) => count > 0 || key === filter);

  // While searching, the matches need the room above the keyboard.
  const showsFilters = counts?.all > 0 && (!search || filter !== 'all');
  const header = (
    <>
      <SearchField
        label="Search jobs"
        placeholder="Name, site or number"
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
        renderRow={(card) => <JobRow card={card} today={today} />}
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
