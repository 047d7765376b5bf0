import { PAYMENT_METHODS } from '../../rules/trade';
import { DayField } from '../common/fields/DayField';
import { SelectField } from '../common/fields/SelectField';

/** How and when something was paid, or refunded. */
export function PaidFields({ verb = 'Paid', field, today }) {
  return (
    <>
      <SelectField
        label={`${verb} by`}
        placeholder="Choose a method"
        options={PAYMENT_METHODS}
        {...field('method')}
      />
      <DayField label={`${verb} on`} today={today} {...field('paidDate')} />
    </>
  );
}
