import { StyleSheet, View } from 'react-native';
import { useFormFields, useItemErrors, useSurfaceFields } from '../../hooks/useEstimateForm';
import { typeMediaPrice } from '../../rules/form/estimateForm';
import { asksMediaPrice } from '../../rules/form/mediaPrice';
import { choose, waiveMedia, waivesMedia } from '../../rules/form/surfaceForm';
import { mapValues } from '../../rules/objects';
import { formatRate } from '../../rules/pricing/rateLabels';
import { nameOfMedia } from '../../rules/pricing/settings';
import { joinWithDots } from '../../rules/text/format';
import { changeForm, changeSurface } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { Button, IconButton } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { MediaPriceField } from '../common/fields/MediaPriceField';
import { SelectField } from '../common/fields/SelectField';
import { Toggle } from '../common/fields/Toggle';
import { Row } from '../common/layout';
import { RateUnderChoice, toggleRate } from './Adjustments';
import { Offer } from './Offer';

const withPrice = ({ name, pricePerLb }) =>
  joinWithDots(name, pricePerLb > 0 && formatRate('pricePerLb', pricePerLb));

export function MediaChoice({ id, priceRef }) {
  const settings = useSettings();
  const surface = useSurfaceFields(id, 'mediaTypeId', 'mediaName', 'adjusted');
  const { mediaPrices } = useFormFields('mediaPrices');
  const errors = useItemErrors(id, 'mediaPrice', 'priceDoubt');
  const { mediaTypeId, adjusted } = surface;
  const name = nameOfMedia(settings, surface);
  const asks = asksMediaPrice(mediaTypeId, mediaPrices, settings);
  const waived = waivesMedia(surface);
  const typed = mediaPrices[mediaTypeId] ?? {
    text: '',
    boughtBy: settings.mediaType[mediaTypeId]?.boughtBy ?? 'lb',
  };
  const type = (fields) =>
    changeForm(typeMediaPrice, mediaTypeId, { ...typed, isConfirmed: false, ...fields });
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
      {errors.priceDoubt && (
        <FieldFrame error="Say whether this price is right.">
          <Offer label="High price" tone="caution" lines={[errors.priceDoubt]}>
            {typed.boughtBy === 'lb' &&
              ['bag', 'ton'].map((boughtBy) => (
                <Button
                  key={boughtBy}
                  grow
                  title={`Per ${boughtBy}`}
                  onPress={() => type({ boughtBy })}
                />
              ))}
            <Button grow title="It is right" onPress={() => type({ isConfirmed: true })} />
          </Offer>
        </FieldFrame>
      )}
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
