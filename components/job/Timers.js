import { Fragment, useState } from 'react';
import { formatMoment, formatClock } from '../../rules/text/days';
import { formatDuration } from '../../rules/text/format';
import { lengthOf, runsLong, trackedTime } from '../../rules/job/timers';
import { startTimer, stopTimer } from '../../store/jobs';
import { Button } from '../common/Button';
import { SelectField } from '../common/fields/SelectField';
import { LineItem } from '../common/LineItem';
import { Tip } from '../common/Tip';
import { namesById } from './CrewPicker';

const OWNER = 'owner';

export function Timers({ job, crew, entries, now }) {
  const [picked, setPicked] = useState(null);
  const names = { [OWNER]: 'Me', ...namesById(crew) };
  const workers = { [OWNER]: names[OWNER], ...namesById(crew.filter(({ active }) => active)) };
  const worker = [picked, ...job.crewIds, OWNER].find((id) => id in workers);

  return (
    <>
      {job.jobStatus !== 'completed' && (
        <>
          {Object.keys(workers).length > 1 && (
            <SelectField label="Timer for" options={workers} value={worker} onChange={setPicked} />
          )}
          <Button
            look="tinted"
            icon="play"
            title="Start timer"
            onPress={() => startTimer(job.id, worker === OWNER ? null : worker)}
          />
        </>
      )}
      {entries.map((entry) => {
        const name = names[entry.crewId ?? OWNER] ?? 'Crew member';
        const until = entry.end ? `to ${formatClock(entry.end)}` : 'and still running';
        return (
          <Fragment key={entry.id}>
            <LineItem
              label={name}
              amount={formatDuration(lengthOf(entry, now))}
              working={`${formatMoment(entry.start)} ${until}`}
            />
            {runsLong(entry, now) && (
              <Tip icon="warning">This timer has run for over 12 hours. Was it left on?</Tip>
            )}
            {!entry.end && (
              <Button
                look="danger"
                icon="stop"
                title="Stop"
                label={`Stop timer for ${name}`}
                onPress={() => stopTimer(job.id, entry.crewId)}
              />
            )}
          </Fragment>
        );
      })}
      {entries.length > 1 && (
        <LineItem label="Time tracked" amount={formatDuration(trackedTime(entries, now))} />
      )}
    </>
  );
}
