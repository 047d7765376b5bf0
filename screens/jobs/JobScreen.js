import { Button } from '../../components/common/Button';
import { AskingButton } from '../../components/common/Dialog';
import { NavyBand } from '../../components/common/NavyBand';
import { EmptyList } from '../../components/common/EmptyList';
import { Page } from '../../components/common/Page';
import { StageBadge } from '../../components/common/Pills';
import { Figure, AppText } from '../../components/common/AppText';
import { EstimatePanel } from '../../components/job/EstimatePanel';
import { InvoicePanel } from '../../components/job/InvoicePanel';
import { WorkPanel } from '../../components/job/WorkPanel';
import { useThread } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { dayOf } from '../../rules/text/days';
import { labelOf } from '../../rules/document/name';
import { joinWithDots, formatMoney } from '../../rules/text/format';
import { shownStage } from '../../rules/job/invoice';
import { workInWords } from '../../rules/job/card';
import { stepJob } from '../../store/jobs';
import { paint } from '../../styles/theme';

/** One job's whole thread: estimate, job and invoice. */
export function JobScreen({ navigation, route }) {
  const { jobId } = route.params;
  const thread = useThread(jobId);
  const now = useNow();
  const today = dayOf(now);

  if (!thread) {
    return (
      <Page title="Estimate">
        {thread === null && (
          <EmptyList
            icon="trash-outline"
            title="This job was deleted"
            message="Go back to see your other jobs."
          />
        )}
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
        <AppText ink={paint.paper}>{joinWithDots(workInWords(job), job.siteAddress)}</AppText>
      </NavyBand>
      <EstimatePanel {...panel} />
      <WorkPanel {...panel} />
      <InvoicePanel {...panel} />
      <Button
        icon="copy-outline"
        title="Duplicate at today's rates"
        onPress={() => navigation.navigate('Estimate', { copyId: jobId })}
      />
      <AskingButton
        look="danger"
        icon="trash-outline"
        title="Delete job"
        question="Delete this job?"
        message="Its estimate, notes, photos, time and any unpaid invoice go with it. This cannot be undone."
        answer="Delete"
        onPress={() => stepJob(jobId, 'remove').then(() => navigation.goBack())}
      />
    </Page>
  );
}
