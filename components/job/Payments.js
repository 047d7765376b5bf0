import { balanceOf } from '../../rules/job/payments';
import { formatDay } from '../../rules/text/days';
import { formatMoney, joinWithDots } from '../../rules/text/format';
import { PAYMENT_METHODS } from '../../rules/trade';
import { removePayment } from '../../store/jobs';
import { LineItem } from '../common/LineItem';
import { RemovableLine } from './RemovableLine';

/** Each deposit and part payment, and what is left. With none, there is nothing to add to the total. */
export function Payments({ job, invoice, payments }) {
  if (payments.length === 0) return null;
  const balance = balanceOf({ job, invoice, payments });
  return (
    <>
      {payments.map(({ id, amount, method, paidDate }) => (
        <RemovableLine
          key={id}
          label="Payment"
          amount={formatMoney(-amount)}
          working={joinWithDots(PAYMENT_METHODS[method], formatDay(paidDate))}
          name={`the payment of ${formatMoney(amount)}`}
          message="That much is then owed again."
          onRemove={() => removePayment(job.id, id)}
        />
      ))}
      <LineItem
        large
        label={balance < 0 ? 'Overpaid' : 'Balance due'}
        amount={formatMoney(Math.abs(balance))}
      />
    </>
  );
}
