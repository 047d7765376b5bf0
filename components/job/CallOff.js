import { can } from '../../rules/job/steps';
import { formatDay } from '../../rules/text/days';
import { callOffJob, stepJob } from '../../store/jobs';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { Tip } from '../common/Tip';

export function CallOffButton(thread) {
  if (!can('callOff', thread)) return null;
  return (
    <AskingButton
      step
      icon="close-circle-outline"
      title="Call it off"
      question="Call this job off?"
      message="It keeps its time, photos and payments, owes nothing, and leaves Today. Any timer stops. You can put it back on."
      answer="Call the job off"
      onPress={() => callOffJob(thread.job.id)}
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
