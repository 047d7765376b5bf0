import { useNavigation } from '@react-navigation/native';
import { useMarkPaidForm } from '../../hooks/jobForms';
import { labelOf } from '../../rules/text/label';
import { paidInWords, shownStage } from '../../rules/job/invoice';
import { paymentToUndo } from '../../rules/job/payments';
import { can, isPaid } from '../../rules/job/steps';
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
  const { job, sends } = thread;
  const completed = can('createInvoice', thread);
  return (
    <Panel
      icon="receipt"
      title="Invoice"
      aside={!completed && <AppText quiet>Once completed</AppText>}
    >
      {completed && <TrackedTime {...thread} />}
      <Payments {...thread} />
      <SendStatus sends={sends.filter(({ state }) => state !== 'emailed')} kind="invoice" />
      {can('addPayment', thread) && (
        <>
          <Button
            step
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

function MarkPaid({ job, today }) {
  const form = useMarkPaidForm(job.id, today);
  if (!form) return null;
  return (
    <>
      <Separator />
      <PaidFields field={form.field} today={today} />
      <Button step look="main" icon="cash" title="Mark paid" onPress={form.save} />
    </>
  );
}

function MarkUnpaid(thread) {
  const payment = paymentToUndo(thread);
  return (
    <AskingButton
      step
      icon="arrow-undo-outline"
      title="Mark unpaid"
      question="Mark this invoice unpaid?"
      message={`This erases “${paidInWords(payment)}”. ${formatMoney(payment.amount)} comes off what was received.`}
      answer="Mark it unpaid"
      onPress={() => markUnpaid(thread.job.id)}
    />
  );
}

function Corrections(thread) {
  const navigation = useNavigation();
  const { job, invoice } = thread;
  return (
    <Row wrap>
      <Button
        grow
        title="Correct"
        label="Correct invoice"
        onPress={() => navigation.navigate('CorrectInvoice', { jobId: job.id })}
      />
      {can('withdrawInvoice', thread) && (
        <AskingButton
          step
          grow
          title="Withdraw"
          label="Withdraw invoice"
          question={`Withdraw invoice ${labelOf(invoice)}?`}
          message="The job goes back to Ready to invoice, and keeps this number and its payments. If the customer has the invoice, tell them."
          answer="Withdraw it"
          onPress={() => withdrawInvoice(job.id)}
        />
      )}
    </Row>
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
      {isPaid(invoice) ? (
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
      {can('markPaid', thread) && <MarkPaid {...thread} />}
      {can('addPayment', thread) && <AddPaymentButton jobId={job.id} />}
      {can('markUnpaid', thread) && <MarkUnpaid {...thread} />}
      {can('correctInvoice', thread) && <Corrections {...thread} />}
    </Panel>
  );
}
