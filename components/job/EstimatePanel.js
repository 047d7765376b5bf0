import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatDay } from '../../rules/text/days';
import { isExpired, sentInWords, validUntil } from '../../rules/job/offer';
import { can, isAccepted, isDraft } from '../../rules/job/steps';
import { stepJob } from '../../store/jobs';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { Row } from '../common/layout';
import { Panel } from '../common/Panel';
import { Tip } from '../common/Tip';
import { SavedEstimate } from '../estimate/SavedEstimate';
import { BillChanges } from './BillChanges';
import { OptionsButton } from './OptionsButton';
import { SendStatus } from './SendStatus';

function Steps(thread) {
  const navigation = useNavigation();
  const { job } = thread;
  const stepButton = (name, title, props) =>
    can(name, thread) && (
      <Button step grow title={title} onPress={() => stepJob(job.id, name)} {...props} />
    );
  const sendPdf = {
    title: 'Send PDF',
    onPress: () => navigation.navigate('Preview', { jobId: job.id, kind: 'estimate' }),
  };
  return (
    <>
      {isDraft(job) && <Button look="main" icon="paper-plane" {...sendPdf} />}
      {can('accept', thread) && (
        <OptionsButton
          job={job}
          look="main"
          icon="checkmark-circle"
          title="Mark accepted"
          answer="Mark it accepted"
          onPress={(takenIds) => stepJob(job.id, 'accept', { takenIds })}
        />
      )}
      <Row wrap>
        {can('edit', thread) ? (
          <Button
            grow
            icon="create-outline"
            title="Edit"
            onPress={() => navigation.navigate('Estimate', { editId: job.id })}
          />
        ) : (
          can('sendPdf', thread) && <Button grow {...sendPdf} />
        )}
        {stepButton('send', 'Mark as sent')}
        {stepButton('decline', 'Mark declined')}
        {stepButton('backToSent', 'Back to Sent', { icon: 'arrow-undo-outline' })}
        {can('backToDraft', thread) && (
          <AskingButton
            step
            grow
            title="Back to Draft"
            question={`Start revision ${job.revision + 1}?`}
            message="The estimate can then be edited, and an email still waiting to go is cancelled."
            answer="Start revision"
            onPress={() => stepJob(job.id, 'backToDraft')}
          />
        )}
      </Row>
    </>
  );
}

function Age({ job, today }) {
  const lastDay = validUntil(job);
  const expired = isExpired(job, today);
  return (
    <Tip
      tone={expired ? 'caution' : 'info'}
      icon="time"
      lines={[
        sentInWords(job, today),
        lastDay && `${expired ? 'Expired. It was valid' : 'Valid'} until ${formatDay(lastDay)}.`,
      ]}
    />
  );
}

export function EstimatePanel(thread) {
  const navigation = useNavigation();
  const { job, sends } = thread;
  const [unfolded, setUnfolded] = useState(false);
  // Once the work is won, the day's buttons matter more than the working.
  const folds = isAccepted(job);
  const open = !folds || unfolded;
  const hasLooseEnd =
    can('backToSent', thread) ||
    sends.some(
      ({ document, state, dismissed }) =>
        document.kind === 'estimate' && !dismissed && !['emailed', 'saved'].includes(state),
    );
  return (
    <Panel
      icon="document-text"
      title={job.revision > 1 ? `Estimate, revision ${job.revision}` : 'Estimate'}
      aside={
        folds && (
          <Button
            look="link"
            title={unfolded ? 'Hide details' : 'Show details'}
            onPress={() => setUnfolded(!unfolded)}
          />
        )
      }
    >
      {can('accept', thread) && <Age {...thread} />}
      {open && <SavedEstimate job={job} />}
      {open && can('setReference', thread) && (
        <Button
          look="link"
          title={job.reference ? `Change reference: ${job.reference}` : 'Add a PO or reference'}
          onPress={() => navigation.navigate('Reference', { jobId: job.id })}
        />
      )}
      {open && job.sentDate && (
        <Tip icon="lock-closed">Rates fixed when sent on {formatDay(job.sentDate)}</Tip>
      )}
      {(open || hasLooseEnd) && (
        <>
          <SendStatus sends={sends} kind="estimate" job={job} />
          <Steps {...thread} />
        </>
      )}
      <BillChanges showsAll={open} {...thread} />
    </Panel>
  );
}
