import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { noteOn } from '../../rules/document/sendNotes';
import { canUnsend, went } from '../../rules/document/sends';
import { can, isDraft } from '../../rules/job/steps';
import { cancelSend, sendDocument, unsendEstimate } from '../../store/emails';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { Tip } from '../common/Tip';

const ON_PREVIEW = { refused: 'Correct the address', held: 'Check and send' };

function Remedy({ send, isOnOffer }) {
  const navigation = useNavigation();
  const { sendId, jobId, recipient, state, dismissed } = send;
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
    return <Button title="Send again" onPress={() => sendDocument(jobId, kind, recipient)} />;
  return null;
}

// What went with an earlier revision is past, unless the owner has yet to hear of it.
const isCurrent = ({ state, dismissed, document }, revision) =>
  document.revision === revision || state === 'stopping' || !(dismissed || went({ state }));

/** What became of this phone's emails of one kind of document, and what can be done about each. */
export function SendStatus({ sends, kind, revision, job }) {
  const shown = sends.filter((send) => send.document.kind === kind && isCurrent(send, revision));
  const isOnOffer = Boolean(job) && !isDraft(job) && can('sendPdf', { job });
  return (
    <>
      {shown.map((send) => (
        <Fragment key={send.sendId}>
          <Tip {...noteOn(send)} />
          <Remedy send={send} isOnOffer={isOnOffer} />
        </Fragment>
      ))}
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
