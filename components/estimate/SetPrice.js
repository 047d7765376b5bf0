import { useFormErrors, useFormFields, useSettledQuote } from '../../hooks/useEstimateForm';
import { setPriceWorking } from '../../rules/pricing/breakdown';
import { formatMoney } from '../../rules/text/format';
import { setFields } from '../../store/estimate';
import { Button } from '../common/Button';
import { RateField } from '../common/fields/TextField';
import { Tip } from '../common/Tip';

const unset = () => setFields({ setPrice: null });

/** Shows the blasting price as it is worked out, until the owner types their own over it. */
export function SetPrice() {
  const { setPrice, copiedSetPrice } = useFormFields('setPrice', 'copiedSetPrice');
  const errors = useFormErrors('setPrice');
  const { job, price } = useSettledQuote();
  const isSet = setPrice !== null;
  const { working, warning } = isSet && price && job.setPrice !== null ? setPriceWorking(job) : {};
  const original =
    Number.isFinite(copiedSetPrice) &&
    `The job you copied was set at ${formatMoney(copiedSetPrice)}.`;
  return (
    <>
      <RateField
        rate="setPrice"
        note={isSet ? 'Set by you' : 'Tap to set your own'}
        value={setPrice ?? (price ? formatMoney(price.blasting).slice(1) : '')}
        error={errors.setPrice}
        hint={isSet ? working : original}
        onChange={(text) => setFields({ setPrice: text })}
        onLeave={() => setPrice?.trim() === '' && unset()}
        after={isSet && <Button title="Reset" label="Reset blasting price" onPress={unset} />}
      />
      {warning && (
        <Tip tone="bad" icon="warning">
          {warning}
        </Tip>
      )}
    </>
  );
}
