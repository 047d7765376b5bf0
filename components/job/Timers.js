import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { crewIdOf, OWNER, workerChoices, workerName } from '../../rules/job/crew';
import { can } from '../../rules/job/steps';
import { formatSpan, lengthOf, runsLong, trackedTime } from '../../rules/job/timers';
import { formatDuration, formatNumber } from '../../rules/text/format';
import { startTimer, stopTimer } from '../../store/jobs';
import { Button, IconButton } from '../common/Button';
import { SelectField } from '../common/fields/SelectField';
import { Fill, Row } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Tip } from '../common/Tip';
import { StoppingButton } from './StoppingButton';

const ENTRIES_SHOWN = 5;

export function TimeEntry({ entry, crew, now }) {
  const navigation = useNavigation();
  const name = workerName(crew, entry.crewId);
  const edit = () => navigation.navigate('TimeEntry', { jobId: entry.jobId, entryId: entry.id });
  return (
    <>
      <Row>
        <Fill>
          <LineItem
            label={name}
            amount={formatDuration(lengthOf(entry, now))}
            working={formatSpan(entry)}
          />
        </Fill>
        <IconButton
          icon="create-outline"
          label={`Edit time for ${name}, ${formatSpan(entry)}`}
          onPress={edit}
        />
      </Row>
      {runsLong(entry, now) && (
        <>
          <Tip icon="warning">This timer has run for over 12 hours. When did work stop?</Tip>
          <Button look="tinted" icon="time" title="Say when work stopped" onPress={edit} />
        </>
      )}
      {!entry.end && (
        <StoppingButton
          look="danger"
          icon="stop"
          title="Stop"
          label={`Stop timer for ${name}`}
          entries={[entry]}
          crew={crew}
          now={now}
          onPress={() => stopTimer(entry.jobId, entry.crewId)}
        />
      )}
    </>
  );
}

export function Timers({ job, crew, entries, now }) {
  const navigation = useNavigation();
  const [picked, setPicked] = useState(null);
  const workers = workerChoices(crew);
  const worker = [picked, ...job.crewIds, OWNER].find((id) => id in workers);
  const canStart = can('start', { job });
  const shown = entries.filter(({ end }, index) => !end || index >= entries.length - ENTRIES_SHOWN);

  return (
    <>
      {canStart && Object.keys(workers).length > 1 && (
        <SelectField label="Timer for" options={workers} value={worker} onChange={setPicked} />
      )}
      <Row wrap>
        {canStart && (
          <Button
            grow
            look="tinted"
            icon="play"
            title="Start timer"
            onPress={() => startTimer(job.id, crewIdOf(worker))}
          />
        )}
        <Button
          grow
          title="Add time"
          onPress={() => navigation.navigate('TimeEntry', { jobId: job.id })}
        />
      </Row>
      {shown.map((entry) => (
        <TimeEntry key={entry.id} entry={entry} crew={crew} now={now} />
      ))}
      {shown.length < entries.length && (
        <Button
          title={`All ${formatNumber(entries.length)} time entries`}
          onPress={() => navigation.navigate('TimeEntries', { jobId: job.id })}
        />
      )}
      {entries.length > 1 && (
        <LineItem label="Time tracked" amount={formatDuration(trackedTime(entries, now))} />
      )}
    </>
  );
}
