import { useState } from 'react';
import { lastDayOf } from '../../rules/job/booking';
import { mediaToLoad } from '../../rules/job/load';
import {
  can,
  isBooked,
  isCalledOff,
  isAccepted,
  isCompleted,
  stageOf,
  statusBeforeCompleted,
} from '../../rules/job/steps';
import { countOf, formatPounds } from '../../rules/text/format';
import { BAG_LB } from '../../rules/trade';
import { completeJob, stepJob } from '../../store/jobs';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Panel } from '../common/Panel';
import { StageBadge } from '../common/Pills';
import { CrewPicker } from './CrewPicker';
import { Notes } from './Notes';
import { Photos } from './Photos';
import { Schedule } from './Schedule';
import { StoppingButton } from './StoppingButton';
import { Timers } from './Timers';

const UNDO_TITLES = {
  none: 'Back to Accepted',
  scheduled: 'Back to Scheduled',
  in_progress: 'Back to In progress',
};

function Load({ job }) {
  return mediaToLoad(job).map(({ id, name, pounds, bags }) => (
    <LineItem
      key={id}
      label={`${name} to load`}
      amount={countOf(bags, 'bag')}
      working={`${formatPounds(pounds)}, at ${BAG_LB} lb a bag`}
    />
  ));
}

function Work(thread) {
  const { job, stage, crew, timeEntries, photos, today, now } = thread;
  return (
    <>
      {can('schedule', thread) && (
        <>
          <Schedule job={job} stage={stage} today={today} now={now} />
          {!isCompleted(job) && <Load job={job} />}
          <CrewPicker job={job} crew={crew} />
          <Separator />
        </>
      )}
      {(isAccepted(job) || timeEntries.length > 0) && (
        <>
          <Timers job={job} crew={crew} entries={timeEntries} now={now} />
          <Separator />
        </>
      )}
      <Notes job={job} />
      <Photos job={job} photos={photos} />
      {can('complete', thread) && (
        <StoppingButton
          step
          look={isBooked(thread) && (lastDayOf(job) ?? today) <= today ? 'main' : 'outline'}
          icon="checkmark-done"
          title="Complete"
          entries={timeEntries}
          crew={crew}
          now={now}
          onPress={() => completeJob(job.id)}
        />
      )}
      {can('reopen', thread) && (
        <Button
          step
          icon="arrow-undo-outline"
          title={UNDO_TITLES[statusBeforeCompleted(job, timeEntries)]}
          onPress={() => stepJob(job.id, 'reopen')}
        />
      )}
    </>
  );
}

function Status({ job }) {
  const stage = stageOf(job);
  if (isAccepted(job) && stage !== 'accepted') return <StageBadge stage={stage} />;
  return <AppText quiet>{isAccepted(job) ? 'Needs a date' : 'Dates after acceptance'}</AppText>;
}

/** The thread's Job panel. Notes and Before photos are there from Draft on. */
export function WorkPanel(thread) {
  // A job that has ended is opened for its money, which should not be a long scroll away.
  const hasEnded = isCompleted(thread.job) || isCalledOff(thread.job);
  const [folded, setFolded] = useState(hasEnded);
  return (
    <Panel icon="hammer" title="Job" aside={<Status job={thread.job} />}>
      {folded && hasEnded ? (
        <Button title="Show time, notes and photos" onPress={() => setFolded(false)} />
      ) : (
        <Work {...thread} />
      )}
    </Panel>
  );
}
