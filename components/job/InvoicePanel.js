import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { formatDay } from '../../rules/text/days';
import { labelOf } from '../../rules/document/name';
import { formatDuration, formatHours, formatMoney } from '../../rules/text/format';
import { shownStage } from '../../rules/job/invoice';
import { refuseUnless } from '../../rules/refusal';
import { trackedTime } from '../../rules/job/timers';
import { PAYMENT_METHODS } from '../../rules/trade';
import { createInvoice, markPaid, markUnpaid, setDueDate } from '../../store/jobs';
import { Button } from '../common/Button';
import { SelectField } from '../common/fields/SelectField';
import { DayField } from '../common/fields/DayField';
import { Separator } from '../common/layout';
import { LineItem } from '../common/LineItem';
import { Panel } from '../common/Panel';
import { StageBadge } from '../common/Pills';
import { Tip } from '../common/Tip';
import { AppText } from '../common/AppText';
import { SendStatus } from './SendStatus';

function Payment({ jobId, today }) {
  const [method, setMethod] = useState(null);
  const [day, setDay] = useState(null);

  function pay() {
    refuseUnless(method, 'Choose how it was paid first.');
    return markPaid(jobId, { method, paidDate: day ?? today });
  }

  return (
    <>
      <Separator />
      <SelectField
        label="Paid by"
        placeholder="Choose a method"
        options={PAYMENT_METHODS}
        value={method}
        onChange={setMethod}
      />
      <DayField label="Paid on" value={day ?? today} today={today} onChange={setDay} />
      <Button look="main" icon="cash" title="Mark paid" onPress={pay} />
    </>
  );
}

function paidLine({ method, paidDate }) {
  return [
    'Paid',
    method && `by ${PAYMENT_METHODS[method]}`,
    paidDate && `on ${formatDay(paidDate)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function InvoicePanel({ job, invoice, stage, timeEntries, sends, today, now }) {
  const navigation = useNavigation();
  const completed = stage === 'completed';
  const hours = (
    <LineItem
      label="Time tracked"
      amount={formatDuration(trackedTime(timeEntries, now))}
      working={`Estimated ${formatHours(job.laborHours)}. The price does not change.`}
    />
  );

  if (!invoice) {
    return (
      <Panel
        icon="receipt"
        title="Invoice"
        aside={!completed && <AppText quiet>Once completed</AppText>}
      >
        {completed && hours}
        {job.estimateStatus === 'accepted' && (
          <Button
            look="main"
            title="Create invoice"
            disabled={!completed}
            onPress={() => createInvoice(job.id)}
          />
        )}
      </Panel>
    );
  }
  const paid = invoice.status === 'paid';
  return (
    <Panel
      icon="receipt"
      title={`Invoice ${labelOf(invoice)}`}
      aside={<StageBadge stage={shownStage({ stage, invoice }, today)} />}
    >
      <LineItem
        large
        label="Amount"
        amount={formatMoney(invoice.total)}
        working={`Issued ${formatDay(invoice.issueDate)}`}
      />
      {hours}
      {paid ? (
        <Tip tone="good" icon="checkmark-circle">
          {paidLine(invoice)}
        </Tip>
      ) : (
        <DayField
          label="Due date"
          value={invoice.dueDate}
          today={today}
          onChange={(day) => setDueDate(job.id, day)}
        />
      )}
      <SendStatus sends={sends} kind="invoice" />
      <Button
        icon="paper-plane-outline"
        title="Send PDF"
        onPress={() => navigation.navigate('Preview', { jobId: job.id, kind: 'invoice' })}
      />
      {paid ? (
        <Button icon="arrow-undo-outline" title="Mark unpaid" onPress={() => markUnpaid(job.id)} />
      ) : (
        <Payment jobId={job.id} today={today} />
      )}
    </Panel>
  );
}
