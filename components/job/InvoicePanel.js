import { useNavigation } from '@react-navigation/native';
import { useMarkPaidForm } from '../../hooks/jobForms';
import { labelOf } from '../../rules/text/label';
import { paidInWords, shownStage } from '../../rules/job/invoice';
import { trackedTime } from '../../rules/job/timers';
import { NEEDS_UPDATE } from '../../rules/records/validate';
import { formatDay } from '../../rules/text/days';
import { formatDuration, formatHours, formatMoney } from '../../rules/text/format';
import { createInvoice, markUnpaid, setDueDate, withdrawInvoice } from '../../store/jobs';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { DayField } from '../common/fields/DayField';
import { Row, Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Panel } from '../common/Panel';
import { StageBadge } from '../common/Pills';
import { Tip } from '../common/Tip';
import { PaidFields } from './PaidFields';
import { Payments } from './Payments';
import { SendStatus } from './SendStatus';
import { StepButton } from './StepButton';

function TrackedTime({ job, timeEntries, now }) {
  return (
    <LineItem
      label="Time tracked"
      amount={formatDuration(trackedTime(timeEntries, now))}
      working={`Estimated ${formatHours(job.laborHours)}. The price does not change.`}
    />
  );
}

function AddPaymentButton({ jobId }) {
  const navigation = useNavigation();
  return (
    <Button
      icon="cash-outline"
      title="Add payment"
      onPress={() => navigation.navigate('Payment', { jobId })}
    />
  );
}

function NoInvoice(thread) {
  const { job, stage, sends } = thread;
  const completed = stage === 'completed';
  return (
    <Panel
      icon="receipt"
      title="Invoice"
      aside={!completed && <AppText quiet>Once completed</AppText>}
    >
      {completed && <TrackedTime {...thread} />}
      <Payments {...thread} />
      <SendStatus sends={sends.filter(({ state }) => state !== 'emailed')} kind="invoice" />
      {job.estimateStatus === 'accepted' && (
        <>
          <StepButton
            look="main"
            title="Create invoice"
            disabled={!completed}
            onPress={() => createInvoice(job.id)}
          />
          <AddPaymentButton jobId={job.id} />
        </>
      )}
    </Panel>
  );
}

function Unpaid({ job, invoice, today }) {
  const navigation = useNavigation();
  const form = useMarkPaidForm(job.id, today);
  if (!form) return null;
  return (
    <>
      <Separator />
      <PaidFields field={form.field} today={today} />
      <StepButton look="main" icon="cash" title="Mark paid" onPress={form.save} />
      <AddPaymentButton jobId={job.id} />
      <Row wrap>
        <Button
          grow
          title="Correct"
          label="Correct invoice"
          onPress={() => navigation.navigate('CorrectInvoice', { jobId: job.id })}
        />
        <StepButton
          as={AskingButton}
          grow
          title="Withdraw"
          label="Withdraw invoice"
          question={`Withdraw invoice ${labelOf(invoice)}?`}
          message="The job goes back to Ready to invoice, and keeps this number and its payments. If the customer has the invoice, tell them."
          answer="Withdraw it"
          onPress={() => withdrawInvoice(job.id)}
        />
      </Row>
    </>
  );
}

function Paid({ job, invoice, payments }) {
  const last = invoice.coveredByPayments && payments.at(-1);
  return (
    <>
      {job.total !== invoice.total && (
        <Tip
          lines={[
            `The job now comes to ${formatMoney(job.total)}.`,
            'Its work changed on another phone as this was paid. To bill the difference, mark it unpaid and add what was paid as a payment.',
          ]}
        />
      )}
      <StepButton
        as={AskingButton}
        icon="arrow-undo-outline"
        title="Mark unpaid"
        question="Mark this invoice unpaid?"
        message={`This erases “${paidInWords(invoice)}”${last ? `, and that payment of ${formatMoney(last.amount)}` : ''}.`}
        answer="Mark it unpaid"
        onPress={() => markUnpaid(job.id)}
      />
    </>
  );
}

export function InvoicePanel(thread) {
  const navigation = useNavigation();
  const { job, invoice, payments, sends, today } = thread;
  if (thread.invoiceNeedsUpdate) {
    return (
      <Panel icon="receipt" title="Invoice">
        <Tip>{NEEDS_UPDATE}</Tip>
      </Panel>
    );
  }
  if (!invoice) return <NoInvoice {...thread} />;
  const paid = invoice.status === 'paid';
  return (
    <Panel
      icon="receipt"
      title={`Invoice ${labelOf(invoice)}`}
      aside={<StageBadge stage={shownStage(thread, today)} />}
    >
      <LineItem
        large={payments.length === 0}
        label="Amount"
        amount={formatMoney(invoice.total)}
        working={`Issued ${formatDay(invoice.issueDate)}`}
      />
      <Payments {...thread} />
      <TrackedTime {...thread} />
      {paid ? (
        <Tip tone="good" icon="checkmark-circle">
          {paidInWords(invoice)}
        </Tip>
      ) : (
        <DayField
          label="Due date"
          value={invoice.dueDate}
          today={today}
          onChange={(day) => setDueDate(job.id, day)}
        />
      )}
      <SendStatus sends={sends} kind="invoice" job={job} />
      <Button
        icon="paper-plane-outline"
        title="Send PDF"
        onPress={() => navigation.navigate('Preview', { jobId: job.id, kind: 'invoice' })}
      />
      {paid ? <Paid {...thread} /> : <Unpaid {...thread} />}
    </Panel>
  );
}
