import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { PaidFields } from '../../components/job/PaidFields';
import { usePaymentForm } from '../../hooks/jobForms';
import { useThread } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { balanceOf } from '../../rules/job/payments';
import { dayOf } from '../../rules/text/days';
import { formatMoney } from '../../rules/text/format';

export function PaymentScreen({ route }) {
  const { jobId } = route.params;
  const today = dayOf(useNow());
  const thread = useThread(jobId);
  const balance = thread?.job && balanceOf(thread);
  return (
    <FormPage title="Add payment" form={usePaymentForm(jobId, today)}>
      {(field) => (
        <Panel>
          <TextField
            large
            autoFocus
            kind="number"
            label="Amount"
            prefix="$"
            hint={balance > 0 && `${formatMoney(balance)} is left to pay.`}
            {...field('amount')}
          />
          <PaidFields field={field} today={today} />
        </Panel>
      )}
    </FormPage>
  );
}
