import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { RATES } from '../../rules/pricing/priceJob';
import { adjustRate, resetRate, stepMarkup } from '../../rules/form/estimateChanges';
import { asTyped } from '../../rules/form/fieldReaders';
import { formatRate, RATE_LABELS } from '../../rules/pricing/rateLabels';
import { ratesFor } from '../../rules/pricing/settings';
import { changeForm } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { Button, IconButton } from '../common/Button';
import { RateField } from '../common/fields/TextField';

/** Markup has its own stepper, always in sight. */
export const ADJUSTABLE = RATES.filter((rate) => rate !== 'markupPct');

function useAdjustment(rate) {
  const form = useFormFields('adjusted', 'mediaTypeId', 'condition', 'complexity');
  const usual = ratesFor(useSettings(), form)[rate];
  const isAdjusted = rate in form.adjusted;
  return {
    usual,
    isAdjusted,
    field: {
      rate,
      value: form.adjusted[rate] ?? asTyped(usual),
      error: useFormErrors(rate)[rate],
      hint: isAdjusted && usual !== undefined && `Usually ${formatRate(rate, usual)}.`,
      onChange: (text) => changeForm(adjustRate, rate, text),
    },
  };
}

export function RateAdjustment({ rate }) {
  const { field, isAdjusted } = useAdjustment(rate);
  const label = `Reset ${RATE_LABELS[rate].label.toLowerCase()}`;
  return (
    <RateField
      {...field}
      after={
        isAdjusted && (
          <Button title="Reset" label={label} onPress={() => changeForm(resetRate, rate)} />
        )
      }
    />
  );
}

export function MarkupStepper() {
  const { field, usual } = useAdjustment('markupPct');
  const step = (direction) => () => changeForm(stepMarkup, usual, direction);
  return (
    <RateField
      {...field}
      before={<IconButton boxed icon="remove" label="Less markup" onPress={step(-1)} />}
      after={<IconButton boxed icon="add" label="More markup" onPress={step(1)} />}
    />
  );
}
