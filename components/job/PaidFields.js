import { PAYMENT_METHODS } from '../../rules/trade';
import { DayField } from '../common/fields/DayField';
import { SelectField } from '../common/fields/SelectField';

/** How and when something was paid. */
export function PaidFields({ field, today }) {
  return (
    <>
      <SelectField
        label="Paid by"
        placeholder="Choose a method"
        options={PAYMENT_METHODS}
        {...field('method')}
      />
      <DayField label="Paid on" today={today} {...field('paidDate')} />
    </>
  );
}
