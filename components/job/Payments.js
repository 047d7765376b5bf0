import { useNavigation } from '@react-navigation/native';
import { amountPaid, balanceOf } from '../../rules/job/payments';
import { can, isCalledOff } from '../../rules/job/steps';
import { formatDay } from '../../rules/text/days';
import { formatMoney, joinWithDots } from '../../rules/text/format';
import { PAYMENT_METHODS } from '../../rules/trade';
import { removePayment } from '../../store/jobs';
import { Button } from '../common/Button';
import { LineItem } from '../common/LineItem';
import { RemovableLine } from './RemovableLine';

function bottomLine(thread) {
  const [label, belowZero, amount] = isCalledOff(thread.job)
    ? ['Deposit kept', 'Refunded too much', amountPaid(thread.payments)]
    : ['Balance due', 'Overpaid', balanceOf(thread)];
  return { label: amount < 0 ? belowZero : label, amount: formatMoney(Math.abs(amount)) };
}

/** Each payment and refund, and what is left. With none, there is nothing to add to the total. */
export function Payments(thread) {
  const navigation = useNavigation();
  const { job, payments } = thread;
  if (payments.length === 0) return null;
  // Payments come off a bill. A job that was called off has none, so there they add up to what is kept.
  const sign = isCalledOff(job) ? 1 : -1;
  return (
    <>
      {payments.map(({ id, amount, method, paidDate }) => {
        const label = amount < 0 ? 'Refund' : 'Payment';
        return (
          <RemovableLine
            key={id}
            label={label}
            amount={formatMoney(sign * amount)}
            working={joinWithDots(PAYMENT_METHODS[method], formatDay(paidDate))}
            name={`the ${label.toLowerCase()} of ${formatMoney(Math.abs(amount))}`}
            message="It then counts as never made, here and in the export."
            onRemove={() => removePayment(job.id, id)}
          />
        );
      })}
      <LineItem large {...bottomLine(thread)} />
      {can('refund', thread) && (
        <Button
          icon="return-down-back-outline"
          title="Refund"
          onPress={() => navigation.navigate('Refund', { jobId: job.id })}
        />
      )}
    </>
  );
}
