import { useEffect } from 'react';
import { AppText, Figure } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DeleteButton } from '../../components/common/DeleteButton';
import { EmptyList } from '../../components/common/EmptyList';
import { NavyBand } from '../../components/common/NavyBand';
import { Page } from '../../components/common/Page';
import { StageBadge } from '../../components/common/Pills';
import { UnsavedTyping } from '../../components/estimate/UnsavedTyping';
import { Actuals } from '../../components/job/Actuals';
import { CalledOffNotice, CallOffButton } from '../../components/job/CallOff';
import { EstimatePanel } from '../../components/job/EstimatePanel';
import { InvoicePanel } from '../../components/job/InvoicePanel';
import { ReachCustomer } from '../../components/job/ReachCustomer';
import { WorkPanel } from '../../components/job/WorkPanel';
import { useThread } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { labelOf } from '../../rules/text/label';
import { workInWords } from '../../rules/job/card';
import { shownStage } from '../../rules/job/invoice';
import { isCompleted, whyNot } from '../../rules/job/steps';
import { NEEDS_UPDATE } from '../../rules/records/validate';
import { dayOf } from '../../rules/text/days';
import { formatMoney, joinWithDots } from '../../rules/text/format';
import { stepJob } from '../../store/jobs';
import { pullSoon } from '../../store/session';
import { paint } from '../../styles/theme';

const DELETED = {
  icon: 'trash-outline',
  title: 'This job was deleted',
  message: 'Go back to see your other jobs.',
};

const FROM_NEWER_APP = {
  icon: 'cloud-download-outline',
  title: NEEDS_UPDATE,
  message:
    'A newer version of the app saved this job. It is safe, and this phone leaves it as it is.',
};

/** One job's whole thread: estimate, job and invoice. */
export function JobScreen({ navigation, route }) {
  const { jobId } = route.params;
  const thread = useThread(jobId);
  const now = useNow();
  const today = dayOf(now);

  // Another phone may have moved this job on, and the owner is about to act on it.
  useEffect(() => void pullSoon(), [jobId]);

  if (!thread?.job) {
    return (
      <Page title="Estimate">
        {thread !== undefined && <EmptyList {...(thread ? FROM_NEWER_APP : DELETED)} />}
      </Page>
    );
  }

  const { job, customer } = thread;
  const panel = { ...thread, today, now };
  return (
    <Page
      title={`Estimate ${labelOf(job)}`}
      aside={<StageBadge stage={shownStage(thread, today)} />}
    >
      <NavyBand>
        <AppText as="strong" ink={paint.paper}>
          {customer.name}
        </AppText>
        <Figure ink={paint.paper}>{formatMoney(job.total)}</Figure>
        <AppText ink={paint.paper}>
          {joinWithDots(job.title, workInWords(job), job.siteAddress)}
        </AppText>
      </NavyBand>
      <CalledOffNotice {...thread} />
      <UnsavedTyping job={job} />
      <ReachCustomer job={job} customer={customer} />
      <EstimatePanel {...panel} />
      <WorkPanel {...panel} />
      <InvoicePanel {...panel} />
      {isCompleted(job) && <Actuals {...panel} />}
      <Button
        icon="copy-outline"
        title="Duplicate at today's rates"
        onPress={() => navigation.navigate('Estimate', { copyId: jobId })}
      />
      <CallOffButton {...panel} />
      <DeleteButton
        title="Delete job"
        whyNot={whyNot('remove', thread)}
        question="Delete this job?"
        message="Its estimate, notes, photos, time and any unpaid invoice go with it, from every phone. This cannot be undone."
        onPress={() => stepJob(jobId, 'remove').then(() => navigation.goBack())}
      />
    </Page>
  );
}
