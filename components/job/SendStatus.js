import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSendNote } from '../../hooks/emails';
import { isUndelivered } from '../../rules/document/delivery';
import { canUnsend, went } from '../../rules/document/sends';
import { can, isAccepted, isDraft } from '../../rules/job/steps';
import { cancelSend, sendDocument, unsendEstimate } from '../../store/emails';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { Tip } from '../common/Tip';

const ON_PREVIEW = { refused: 'Correct the address', held: 'Check and send' };

function SendNote({ send }) {
  return <Tip {...useSendNote(send)} />;
}

function Remedy({ send, isOnOffer }) {
  const navigation = useNavigation();
  const { sendId, jobId, recipient, state, dismissed, message } = send;
  const { kind } = send.document;
  if (state === 'queued')
    return <Button title="Cancel this email" onPress={() => cancelSend(sendId)} />;
  if (!isOnOffer) return null;
  if (state in ON_PREVIEW) {
    return (
      <Button
        title={ON_PREVIEW[state]}
        onPress={() => navigation.navigate('Preview', { jobId, kind })}
      />
    );
  }
  if (state === 'failed' || (state === 'unknown' && !dismissed))
    return (
      <Button
        title="Send again"
        onPress={() => sendDocument(jobId, kind, recipient, { message })}
      />
    );
  return null;
}

// What was tried with an earlier offer is past, unless the owner has yet to hear of it. Once a job is
// accepted, a revision is a change to the same offer, so the email that went is still shown.
function isCurrent(send, job) {
  const { kind, revision } = send.document;
  if (kind === 'invoice' || revision === job.revision || send.state === 'stopping') return true;
  return went(send) ? isAccepted(job) : !send.dismissed;
}

/** What became of this phone's emails of one kind of document, and what can be done about each. */
export function SendStatus({ sends, kind, job }) {
  const shown = sends.filter((send) => send.document.kind === kind && isCurrent(send, job));
  const isOnOffer = Boolean(job) && !isDraft(job) && can('sendPdf', { job });
  return (
    <>
      {shown.map((send) => (
        <Fragment key={send.sendId}>
          <SendNote send={send} />
          <Remedy send={send} isOnOffer={isOnOffer} />
        </Fragment>
      ))}
      {kind === 'estimate' && shown.length === 0 && isUndelivered(job) && (
        <Tip
          tone="bad"
          icon="alert-circle"
          lines={['Not sent', 'Its email, from another phone, did not go.']}
        />
      )}
      {kind === 'estimate' && job && canUnsend(job, sends) && (
        <AskingButton
          icon="arrow-undo-outline"
          title="Make it a Draft again"
          question="Make it a Draft again?"
          message="No email of it went from this phone, so it needs no new revision. Leave it as Sent if the customer has it some other way."
          answer="Make it a Draft"
          onPress={() => unsendEstimate(job.id)}
        />
      )}
    </>
  );
}
