import { PAYMENT_METHODS } from '../../rules/trade';
import { DayField } from '../common/fields/DayField';
import { FieldFrame } from '../common/fields/FieldFrame';
import { SelectField } from '../common/fields/SelectField';

/** How and when something was paid. */
export function PaidFields({ field, today }) {
  const { error, ...day } = field('paidDate');
  return (
    <>
      <SelectField
        label="Paid by"
        placeholder="Choose a method"
        options={PAYMENT_METHODS}
        {...field('method')}
      />
      <FieldFrame eager error={error}>
        <DayField label="Paid on" today={today} {...day} />
      </FieldFrame>
    </>
  );
}
