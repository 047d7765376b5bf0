import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { choose, typeMediaPrice, waiveMedia, waivesMedia } from '../../rules/form/estimateChanges';
import { mapValues } from '../../rules/objects';
import { joinWithDots } from '../../rules/text/format';
import { asksMediaPrice } from '../../rules/form/readEstimate';
import { formatRate } from '../../rules/pricing/rateLabels';
import { mediaName } from '../../rules/trade';
import { changeForm, keepMediaPrice } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { SelectField } from '../common/fields/SelectField';
import { RateField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';
import { showFailure } from '../common/Toasts';
import { Toggle } from '../common/fields/Toggle';

const withPrice = ({ name, pricePerLb }) =>
  joinWithDots(name, pricePerLb > 0 && formatRate('pricePerLb', pricePerLb));

export function MediaPanel({ priceRef }) {
  const settings = useSettings();
  const form = useFormFields('mediaTypeId', 'mediaPrices', 'adjusted');
  const errors = useFormErrors('mediaPrice');
  const asks = asksMediaPrice(form, settings);
  const waived = waivesMedia(form);

  return (
    <Panel icon="cube" title="Media">
      <SelectField
        bare
        label="Blast media"
        placeholder="Choose a media"
        options={mapValues(settings.mediaType, withPrice)}
        value={form.mediaTypeId}
        onChange={(mediaTypeId) => changeForm(choose, { mediaTypeId })}
      />
      {asks && !('pricePerLb' in form.adjusted) && (
        <RateField
          ref={priceRef}
          rate="pricePerLb"
          label={`Price of ${mediaName(form.mediaTypeId).toLowerCase()}`}
          hint="Asked once, and kept in Media prices."
          value={form.mediaPrices[form.mediaTypeId] ?? ''}
          error={errors.mediaPrice}
          onChange={(text) => changeForm(typeMediaPrice, text)}
          onLeave={() => keepMediaPrice().catch(showFailure)}
        />
      )}
      {(asks || waived) && (
        <Toggle
          label="No charge for media"
          hint="On this estimate only"
          value={waived}
          onChange={(on) => changeForm(waiveMedia, on)}
        />
      )}
    </Panel>
  );
}
