import { Page } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { Panel } from '../../components/common/Panel';
import { TimeEntry } from '../../components/job/Timers';
import { useThread } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';

/** All the time on a job, newest first. */
export function TimeEntriesScreen({ route }) {
  const { crew, timeEntries } = useThread(route.params.jobId) ?? {};
  const now = useNow();
  return (
    <Page fixed title="Time tracked">
      <PagedList
        rows={timeEntries && [...timeEntries].reverse()}
        renderRow={(entry) => (
          <Panel>
            <TimeEntry entry={entry} crew={crew} now={now} />
          </Panel>
        )}
      />
    </Page>
  );
}
