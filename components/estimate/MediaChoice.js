import { StyleSheet, View } from 'react-native';
import { useFormFields, useItemErrors, useSurfaceFields } from '../../hooks/useEstimateForm';
import { typeMediaPrice } from '../../rules/form/estimateForm';
import { asksMediaPrice, priceDoubt } from '../../rules/form/mediaPrice';
import { choose, waiveMedia, waivesMedia } from '../../rules/form/surfaceForm';
import { mapValues } from '../../rules/objects';
import { formatRate } from '../../rules/pricing/rateLabels';
import { nameOfMedia } from '../../rules/pricing/settings';
import { joinWithDots } from '../../rules/text/format';
import { changeForm, changeSurface } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { IconButton } from '../common/Button';
import { MediaPriceField } from '../common/fields/MediaPriceField';
import { SelectField } from '../common/fields/SelectField';
import { Toggle } from '../common/fields/Toggle';
import { Row } from '../common/layout';
import { Tip } from '../common/Tip';
import { RateUnderChoice, toggleRate } from './Adjustments';

const withPrice = ({ name, pricePerLb }) =>
  joinWithDots(name, pricePerLb > 0 && formatRate('pricePerLb', pricePerLb));

export function MediaChoice({ id, priceRef }) {
  const settings = useSettings();
  const surface = useSurfaceFields(id, 'mediaTypeId', 'mediaName', 'adjusted');
  const { mediaPrices } = useFormFields('mediaPrices');
  const errors = useItemErrors(id, 'mediaPrice');
  const { mediaTypeId, adjusted } = surface;
  const name = nameOfMedia(settings, surface);
  const asks = asksMediaPrice(mediaTypeId, mediaPrices, settings);
  const waived = waivesMedia(surface);
  const typed = mediaPrices[mediaTypeId] ?? {
    text: '',
    boughtBy: settings.mediaType[mediaTypeId]?.boughtBy ?? 'lb',
  };
  const type = (fields) => changeForm(typeMediaPrice, mediaTypeId, { ...typed, ...fields });
  const doubt = priceDoubt(typed, name);
  const options = mapValues(settings.mediaType, withPrice);
  if (mediaTypeId && !waived && 'pricePerLb' in adjusted)
    options[mediaTypeId] = joinWithDots(name, 'price adjusted');
  // A media that was removed stays on offer to the surface that has it.
  if (mediaTypeId) options[mediaTypeId] ??= name;

  return (
    <>
      <Row>
        <View style={styles.picker}>
          <SelectField
            bare
            label="Blast media"
            placeholder="Choose a media"
            options={options}
            value={mediaTypeId}
            onChange={(picked) => changeSurface(id, choose, { mediaTypeId: picked })}
          />
        </View>
        {mediaTypeId && !asks && (
          <IconButton
            boxed
            icon="pricetag-outline"
            label="Adjust media price"
            onPress={() => toggleRate('pricePerLb')}
          />
        )}
      </Row>
      <RateUnderChoice id={id} rate="pricePerLb" />
      {asks && !('pricePerLb' in adjusted) && (
        <MediaPriceField
          ref={priceRef}
          label={`Price of ${name.toLowerCase()}`}
          hint="Asked once. Save keeps it in Media prices."
          value={typed.text}
          error={errors.mediaPrice}
          onChange={(text) => type({ text })}
          unit={{
            value: typed.boughtBy,
            onChange: (boughtBy) => type({ boughtBy }),
          }}
        />
      )}
      {doubt && <Tip>{doubt}</Tip>}
      {(asks || waived) && (
        <Toggle
          label="No charge for media"
          hint="On this estimate only"
          value={waived}
          onChange={(on) => changeSurface(id, waiveMedia, on)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
});
