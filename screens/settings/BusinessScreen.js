import { TextField, RateField } from '../../components/common/fields/TextField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { FieldFrame } from '../../components/common/fields/FieldFrame';
import { OptionCards } from '../../components/common/fields/OptionCards';
import { Panel } from '../../components/common/Panel';
import { LogoField } from '../../components/settings/LogoField';
import { PaymentTermsPanel } from '../../components/settings/PaymentTermsPanel';
import { RigPanel } from '../../components/settings/RigPanel';
import { SignOutButton } from '../../components/settings/SignOutButton';
import { useBusinessForm } from '../../hooks/useBusinessForm';
import { LOCATION_MODES } from '../../rules/trade';

const MODES = Object.entries(LOCATION_MODES).map(([key, title]) => ({ key, title }));

const RATES = {
  laborRate: { hint: 'What you charge for an hour of blasting.', placeholder: '' },
  travelFee: { hint: 'Added to each job.' },
  markupPct: { hint: 'On media, labor and travel. Customers never see it.' },
  taxPct: {},
  setupHours: { hint: 'Rigging, masking and clean-up on each job, billed as labor.' },
  minimumCharge: { hint: 'The least that a job costs, before discounts and tax.' },
};

// Setup gives way to Today by itself, once there is a business.
const SETUP = { title: 'Business setup', saveTitle: 'Save and start', afterSave: () => {} };
const EDIT = { title: 'Business', afterSave: BACK_TO_TODAY };

export function BusinessScreen({ route }) {
  const isSetup = route.name === 'Setup';
  const form = useBusinessForm();
  return (
    <FormPage form={form} {...(isSetup ? SETUP : EDIT)}>
      {(field) => (
        <>
          <Panel icon="briefcase" title="Your business">
            <TextField label="Business name" kind="name" {...field('name')} />
            <LogoField {...field('logoId')} />
          </Panel>
          <Panel icon="pricetag" title="Your rates">
            {Object.entries(RATES).map(([rate, props]) => (
              <RateField key={rate} rate={rate} placeholder="0" {...props} {...field(rate)} />
            ))}
          </Panel>
          {!isSetup && <RigPanel field={field} />}
          {!isSetup && <PaymentTermsPanel field={field} />}
          <Panel icon="document-text" title="On your PDFs">
            <TextField label="Phone" kind="phone" {...field('phone')} />
            <TextField multiline label="Address" kind="name" {...field('address')} />
            <TextField
              multiline
              label="Estimate terms"
              hint="Printed under the total of each estimate."
              {...field('terms')}
            />
            <TextField
              multiline
              label="Invoice terms"
              hint="Printed under the total of each invoice."
              {...field('invoiceTerms')}
            />
          </Panel>
          <Panel icon="location" title="Job site location">
            <FieldFrame hint="Use my location takes GPS as each new estimate opens.">
              <OptionCards label="Job site location" options={MODES} {...field('locationMode')} />
            </FieldFrame>
          </Panel>
          {isSetup && <SignOutButton />}
        </>
      )}
    </FormPage>
  );
}
