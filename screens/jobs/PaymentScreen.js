import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { PaidFields } from '../../components/job/PaidFields';
import { usePaymentForm } from '../../hooks/jobForms';
import { useThread } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { depositLeft } from '../../rules/job/offer';
import { balanceOf } from '../../rules/job/payments';
import { dayOf } from '../../rules/text/days';
import { formatMoney } from '../../rules/text/format';

export function PaymentScreen({ route }) {
  const { jobId } = route.params;
  const today = dayOf(useNow());
  const thread = useThread(jobId);
  const balance = thread?.job && balanceOf(thread);
  const deposit = thread?.job && depositLeft(thread);
  return (
    <FormPage title="Add payment" form={usePaymentForm(jobId, thread, today)}>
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
          {deposit > 0 && !field('amount').value && (
            <Button
              look="tinted"
              title={`Deposit: ${formatMoney(deposit)}`}
              onPress={() => field('amount').onChange(deposit.toFixed(2))}
            />
          )}
          <PaidFields field={field} today={today} />
        </Panel>
      )}
    </FormPage>
  );
}
