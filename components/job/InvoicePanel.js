import { useNavigation } from '@react-navigation/native';
import { useMarkPaidForm } from '../../hooks/jobForms';
import { labelOf } from '../../rules/text/label';
import { invoiceDates, isBehindCustomer, paidInWords, shownStage } from '../../rules/job/invoice';
import { balanceOf, whatMadeItPaid } from '../../rules/job/payments';
import { can, isCalledOff, isPaid } from '../../rules/job/steps';
import { trackedTime } from '../../rules/job/timers';
import { workloadOf } from '../../rules/pricing/bill';
import { NEEDS_UPDATE } from '../../rules/records/validate';
import { formatDay } from '../../rules/text/days';
import { formatDuration, formatHours, formatMoney } from '../../rules/text/format';
import {
  createInvoice,
  letRestGo,
  markUnpaid,
  setDueDate,
  withdrawInvoice,
} from '../../store/jobs';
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
  const { blastHours, setupHours } = workloadOf(job);
  return (
    <LineItem
      label="Time tracked"
      amount={formatDuration(trackedTime(timeEntries, now))}
      working={`Estimated ${formatHours(blastHours + setupHours)}. The price does not change.`}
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

function CreateInvoice(thread) {
  const { job, business, withdrawn, today } = thread;
  const button = {
    step: true,
    look: 'main',
    title: 'Create invoice',
    disabled: !can('createInvoice', thread),
    onPress: () => createInvoice(job.id),
  };
  const { issueDate, dueDate } = invoiceDates(today, business);
  const keepsDates = withdrawn?.issueDate === issueDate && withdrawn.dueDate === dueDate;
  if (!withdrawn || keepsDates) return <Button {...button} />;
  return (
    <AskingButton
      {...button}
      question={`Issue invoice ${labelOf(withdrawn)} again?`}
      message={`It keeps its number, and takes new dates: issued ${formatDay(issueDate)}, due ${formatDay(dueDate)}.`}
      answer="Issue it again"
    />
  );
}

function NoInvoice(thread) {
  const { job, sends, payments, withdrawn } = thread;
  const completed = can('createInvoice', thread);
  const calledOff = isCalledOff(job);
  if (calledOff && payments.length === 0 && !withdrawn) return null;
  return (
    <Panel
      icon="receipt"
      title={calledOff ? 'Payments' : 'Invoice'}
      aside={!completed && !calledOff && <AppText quiet>Once completed</AppText>}
    >
      {withdrawn && (
        <Tip
          lines={[
            `Invoice ${labelOf(withdrawn)} was withdrawn`,
            `It was for ${formatMoney(withdrawn.total)}, issued ${formatDay(withdrawn.issueDate)}.`,
          ]}
        />
      )}
      {completed && <TrackedTime {...thread} />}
      <Payments {...thread} />
      <SendStatus sends={sends.filter(({ state }) => state !== 'emailed')} kind="invoice" />
      {can('addPayment', thread) && (
        <>
          <CreateInvoice {...thread} />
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

function LetRestGo(thread) {
  const rest = formatMoney(balanceOf(thread));
  return (
    <AskingButton
      step
      title="Let the rest go"
      question={`Let ${rest} go?`}
      message="It comes off the invoice as a discount, and is not counted as received. The invoice is then paid, and its tax stays as it is."
      answer="Let it go"
      onPress={() => letRestGo(thread.job.id)}
    />
  );
}

function MarkUnpaid(thread) {
  const { payment, discount } = whatMadeItPaid(thread);
  const message = payment
    ? `This erases “${paidInWords(payment)}”. ${formatMoney(payment.amount)} comes off what was received.`
    : `The ${formatMoney(-discount.unitPrice)} that you let go is owed again. No payment changes.`;
  return (
    <AskingButton
      step
      icon="arrow-undo-outline"
      title="Mark unpaid"
      question="Mark this invoice unpaid?"
      message={message}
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
      {can('correctInvoice', thread) && isBehindCustomer(thread) && (
        <Tip
          lines={[
            'The customer’s details or tax have changed.',
            'Correct brings the invoice up to date.',
          ]}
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
      {can('letRestGo', thread) && <LetRestGo {...thread} />}
      {can('markUnpaid', thread) && <MarkUnpaid {...thread} />}
      {can('correctInvoice', thread) && <Corrections {...thread} />}
    </Panel>
  );
}
