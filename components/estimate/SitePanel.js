import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { choose, clearLocation, typeSiteAddress } from '../../rules/form/estimateChanges';
import { JOB_TYPES } from '../../rules/trade';
import { placeOf } from '../../rules/job/weather';
import { changeForm, setFields, takeLocation } from '../../store/estimate';
import { Button } from '../common/Button';
import { SelectField } from '../common/fields/SelectField';
import { TextField } from '../common/fields/TextField';
import { Row } from '../common/layout';
import { Panel } from '../common/Panel';
import { Toggle } from '../common/fields/Toggle';
import { AppText } from '../common/AppText';

export function SitePanel() {
  const form = useFormFields('siteAddress', 'lat', 'lon', 'outdoor', 'description', 'jobType');
  const errors = useFormErrors('siteAddress', 'description');
  const place = placeOf(form);
  return (
    <Panel icon="location" title="Site and work">
      <TextField
        label="Site address"
        kind="name"
        value={form.siteAddress}
        error={errors.siteAddress}
        onChange={(text) => changeForm(typeSiteAddress, text)}
      />
      {place && (
        <Row wrap spread>
          <AppText quiet>GPS {place}</AppText>
          <Button
            look="link"
            title="Remove"
            label="Remove GPS location"
            onPress={() => changeForm(clearLocation)}
          />
        </Row>
      )}
      <Button
        look="tinted"
        icon="locate"
        title="I'm at the site: use GPS"
        onPress={() => takeLocation()}
      />
      <Toggle
        label="Outdoor"
        hint="Watch for flash rust weather"
        value={form.outdoor}
        onChange={(outdoor) => setFields({ outdoor })}
      />
      <SelectField
        label="Kind of job"
        hint="Changes the name only, not the price."
        options={JOB_TYPES}
        value={form.jobType}
        onChange={(jobType) => changeForm(choose, { jobType })}
      />
      <TextField
        multiline
        label="Work description"
        hint="The customer sees this."
        value={form.description}
        error={errors.description}
        onChange={(description) => setFields({ description })}
      />
    </Panel>
  );
}
