import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatDay } from '../../rules/text/days';
import { priceEstimate } from '../../rules/pricing/priceJob';
import { joinWithDots, formatArea } from '../../rules/text/format';
import { measure, SHAPES } from '../../rules/pricing/measure';
import { canUnaccept } from '../../rules/job/steps';
import { COMPLEXITIES, CONDITIONS } from '../../rules/trade';
import { stepJob } from '../../store/jobs';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { Row, Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Panel } from '../common/Panel';
import { Tip } from '../common/Tip';
import { AppText } from '../common/AppText';
import { Breakdown } from '../estimate/Breakdown';
import { SendStatus } from './SendStatus';

function Measurements({ job }) {
  const { parts, areaSqft } = measure(job.shapes);
  if (areaSqft !== job.areaSqft) return null;
  return job.shapes.map(({ kind, takeAway }, index) => (
    <LineItem
      key={index}
      label={SHAPES[kind].label}
      amount={`${takeAway ? '−' : ''}${formatArea(parts[index].areaSqft)}`}
      working={parts[index].working}
    />
  ));
}

function Working({ job }) {
  return (
    <>
      {Boolean(job.description) && <AppText>{job.description}</AppText>}
      <AppText quiet>
        {joinWithDots(
          `${CONDITIONS[job.condition]} coating`,
          `${COMPLEXITIES[job.complexity]} surface`,
        )}
      </AppText>
      <Measurements job={job} />
      <Separator />
      <Breakdown job={job} price={priceEstimate(job)} />
    </>
  );
}

function Steps({ job, invoice }) {
  const navigation = useNavigation();
  const step = (name) => () => stepJob(job.id, name);
  const sendPdf = {
    title: 'Send PDF',
    onPress: () => navigation.navigate('Preview', { jobId: job.id, kind: 'estimate' }),
  };

  if (job.estimateStatus === 'draft') {
    return (
      <>
        <Button look="main" icon="paper-plane" {...sendPdf} />
        <Row wrap>
          <Button
            grow
            icon="create-outline"
            title="Edit"
            onPress={() => navigation.navigate('Estimate', { editId: job.id })}
          />
          <Button grow title="Mark as sent" onPress={step('send')} />
        </Row>
      </>
    );
  }
  if (job.estimateStatus === 'sent') {
    return (
      <>
        <Button
          look="main"
          icon="checkmark-circle"
          title="Mark accepted"
          onPress={step('accept')}
        />
        <Row wrap>
          <Button grow {...sendPdf} />
          <Button grow title="Mark declined" onPress={step('decline')} />
          <AskingButton
            grow
            title="Back to Draft"
            question={`Start revision ${job.revision + 1}?`}
            message="The estimate can then be edited, and an email still waiting to go is cancelled."
            answer="Start revision"
            onPress={step('backToDraft')}
          />
        </Row>
      </>
    );
  }
  return (
    <Row wrap>
      {job.estimateStatus === 'accepted' && <Button grow {...sendPdf} />}
      {canUnaccept(job, invoice) && (
        <Button grow icon="arrow-undo-outline" title="Back to Sent" onPress={step('backToSent')} />
      )}
    </Row>
  );
}

export function EstimatePanel({ job, invoice, sends }) {
  const [unfolded, setUnfolded] = useState(false);
  // Once the work is won, the day's buttons matter more than the working.
  const folds = job.estimateStatus === 'accepted';
  const open = !folds || unfolded;
  const hasLooseEnd =
    canUnaccept(job, invoice) ||
    sends.some(
      ({ document, state }) =>
        document.kind === 'estimate' && ['queued', 'refused'].includes(state),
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
      {open && <Working job={job} />}
      {open && job.sentDate && (
        <Tip icon="lock-closed">Rates fixed when sent on {formatDay(job.sentDate)}</Tip>
      )}
      {(open || hasLooseEnd) && (
        <>
          <SendStatus sends={sends} kind="estimate" revision={job.revision} />
          <Steps key={job.estimateStatus} job={job} invoice={invoice} />
        </>
      )}
    </Panel>
  );
}
