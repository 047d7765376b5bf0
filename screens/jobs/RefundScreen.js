import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { PaidFields } from '../../components/job/PaidFields';
import { useRefundForm } from '../../hooks/jobForms';
import { useThread } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { refundable } from '../../rules/job/payments';
import { dayOf } from '../../rules/text/days';
import { formatMoney } from '../../rules/text/format';

export function RefundScreen({ route }) {
  const { jobId } = route.params;
  const today = dayOf(useNow());
  const thread = useThread(jobId);
  return (
    <FormPage title="Refund" form={useRefundForm(jobId, thread, today)}>
      {(field) => (
        <Panel>
          <TextField
            large
            kind="number"
            label="Amount"
            prefix="$"
            hint={`Up to ${formatMoney(refundable(thread))} can be given back.`}
            {...field('amount')}
          />
          <PaidFields verb="Refunded" field={field} today={today} />
        </Panel>
      )}
    </FormPage>
  );
}
