import { StyleSheet, View } from 'react-native';
import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { clearLocation, isLocationInDoubt, keepLocation } from '../../rules/form/customerAndSite';
import { placeOf } from '../../rules/job/weather';
import { changeForm, setFields, takeLocation } from '../../store/estimate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { TextField } from '../common/fields/TextField';
import { Toggle } from '../common/fields/Toggle';
import { Row } from '../common/layout';
import { Panel } from '../common/Panel';
import { Details } from './Details';
import { Offer } from './Offer';

function Location() {
  const form = useFormFields('siteAddress', 'locatedAddress', 'lat', 'lon');
  const errors = useFormErrors('location');
  const place = placeOf(form);
  if (!place) return null;
  const remove = { label: 'Remove GPS location', onPress: () => changeForm(clearLocation) };
  if (!isLocationInDoubt(form)) {
    return (
      <Row wrap spread>
        <AppText quiet>GPS {place}</AppText>
        <Button look="link" title="Remove" {...remove} />
      </Row>
    );
  }
  return (
    <FieldFrame error={errors.location}>
      <Offer
        label="GPS location"
        tone="caution"
        lines={['Is this the same place?', `The GPS location is for ${form.locatedAddress}.`]}
      >
        <Button
          grow
          title="Keep GPS"
          label="Keep GPS location"
          onPress={() => changeForm(keepLocation)}
        />
        <Button grow title="Remove GPS" {...remove} />
      </Offer>
    </FieldFrame>
  );
}

export function SitePanel() {
  const form = useFormFields('siteAddress', 'outdoor', 'description');
  const errors = useFormErrors('siteAddress', 'description');
  const field = (key) => ({
    value: form[key],
    error: errors[key],
    onChange: (value) => setFields({ [key]: value }),
  });
  return (
    <Panel>
      <TextField
        label="Site address"
        kind="name"
        after={
          <Button
            look="tinted"
            icon="locate"
            title="GPS"
            label="I'm at the site: use GPS"
            onPress={() => takeLocation()}
          />
        }
        {...field('siteAddress')}
      />
      <Location />
      <View style={styles.snug}>
        <Toggle label="Outdoor" hint="Watch for flash rust weather" {...field('outdoor')} />
      </View>
      <TextField
        multiline
        short
        label="Work description"
        placeholder="The customer sees this."
        {...field('description')}
      />
      <Details />
    </Panel>
  );
}

const styles = StyleSheet.create({
  snug: { marginVertical: -6 },
});
