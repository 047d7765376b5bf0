import { can } from '../../rules/job/steps';
import { runsLong } from '../../rules/job/timers';
import { formatDay } from '../../rules/text/days';
import { callOffJob, stepJob } from '../../store/jobs';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { Tip } from '../common/Tip';
import { StoppingButton } from './StoppingButton';

export function CallOffButton(thread) {
  if (!can('callOff', thread)) return null;
  const { job, crew, timeEntries, now } = thread;
  const button = {
    step: true,
    icon: 'close-circle-outline',
    title: 'Call it off',
    onPress: () => callOffJob(job.id),
  };
  if (timeEntries.some((entry) => runsLong(entry, now)))
    return <StoppingButton {...button} entries={timeEntries} crew={crew} now={now} />;
  return (
    <AskingButton
      {...button}
      question="Call this job off?"
      message="It keeps its time, photos and payments, owes nothing, and leaves Today. Any timer stops. You can put it back on."
      answer="Call the job off"
    />
  );
}

export function CalledOffNotice(thread) {
  const { job } = thread;
  if (!can('resume', thread)) return null;
  return (
    <>
      <Tip
        tone="plain"
        icon="close-circle"
        lines={[`Called off on ${formatDay(job.calledOffDate)}`, 'Nothing is owed.']}
      />
      <Button
        step
        icon="arrow-undo-outline"
        title="Put it back on"
        onPress={() => stepJob(job.id, 'resume')}
      />
    </>
  );
}
