import { useState } from 'react';
import {
  can,
  isAccepted,
  isCompleted,
  stageOf,
  statusBeforeCompleted,
} from '../../rules/job/steps';
import { placeOf } from '../../rules/job/weather';
import { completeJob, locateJob, stepJob } from '../../store/jobs';
import { Button } from '../common/Button';
import { DayField } from '../common/fields/DayField';
import { AskingButton } from '../common/Dialog';
import { Row, Separator } from '../common/layout';
import { Panel } from '../common/Panel';
import { StageBadge } from '../common/Pills';
import { AppText } from '../common/AppText';
import { CrewPicker } from './CrewPicker';
import { Forecast } from './Forecast';
import { Notes } from './Notes';
import { Photos } from './Photos';
import { Timers } from './Timers';

const UNDO_TITLES = {
  none: 'Back to Accepted',
  scheduled: 'Back to Scheduled',
  in_progress: 'Back to In progress',
};

function Locate({ job }) {
  const place = placeOf(job);
  const button = { icon: 'locate', title: 'Use my location', onPress: () => locateJob(job.id) };
  if (!place)
    return (
      <>
        <Button {...button} />
        <AppText quiet>Tap it while you are at the site.</AppText>
      </>
    );
  return (
    <AskingButton
      {...button}
      question="Are you at the site?"
      message={`The forecast is now for GPS ${place}. This moves it to where you stand.`}
      answer="I'm at the site"
    />
  );
}

function Schedule({ job, stage, today, now }) {
  const schedule = (day) => stepJob(job.id, 'schedule', { day });
  const isOpen = !isCompleted(job);
  return (
    <>
      <DayField label="Job date" value={job.scheduledDate} today={today} onChange={schedule} />
      {isOpen && (
        <Row wrap>
          {job.scheduledDate !== today && (
            <Button step grow title="Set to today" onPress={() => schedule(today)} />
          )}
          {job.scheduledDate && (
            <Button step grow title="Clear date" onPress={() => schedule(null)} />
          )}
        </Row>
      )}
      <Forecast job={job} stage={stage} today={today} now={now} />
      {isOpen && job.outdoor && <Locate job={job} />}
    </>
  );
}

function Work(thread) {
  const { job, stage, crew, timeEntries, photos, today, now } = thread;
  return (
    <>
      {can('schedule', thread) && (
        <>
          <Schedule job={job} stage={stage} today={today} now={now} />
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
        <Button
          step
          look="main"
          icon="checkmark-done"
          title="Complete"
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
  // A finished job is opened for its invoice, which should not be a long scroll away.
  const [folded, setFolded] = useState(isCompleted(thread.job));
  return (
    <Panel icon="hammer" title="Job" aside={<Status job={thread.job} />}>
      {folded && isCompleted(thread.job) ? (
        <Button title="Show time, notes and photos" onPress={() => setFolded(false)} />
      ) : (
        <Work {...thread} />
      )}
    </Panel>
  );
}
