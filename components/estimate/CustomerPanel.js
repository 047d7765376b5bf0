import { useNavigation } from '@react-navigation/native';
import {
  useChosenCustomer,
  useForm,
  useFormErrors,
  useFormFields,
} from '../../hooks/useEstimateForm';
import { isTaxExempt, typeCustomer } from '../../rules/form/customerAndSite';
import { resetRate } from '../../rules/form/surfaceForm';
import { joinWithDots } from '../../rules/text/format';
import { changeForm, chooseCustomer } from '../../store/estimate';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { PickerButton } from '../common/fields/PickerButton';
import { Toggle } from '../common/fields/Toggle';
import { Panel } from '../common/Panel';
import { AlreadyThere } from '../customers/AlreadyThere';
import { ContactFields } from '../customers/ContactFields';
import { Offer } from './Offer';

/** The tax may have been typed before the customer became exempt, or on purpose. */
function TaxOnExempt() {
  const tax = useForm((form) => isTaxExempt(form) && form.adjusted.taxPct);
  if (!tax || !/[1-9]/.test(tax)) return null;
  return (
    <Offer
      label="Tax on an exempt customer"
      tone="caution"
      lines={[
        'This customer is tax exempt.',
        'A tax that was typed on this estimate still applies.',
      ]}
    >
      <Button grow title="Take the tax off" onPress={() => changeForm(resetRate, 'taxPct')} />
    </Offer>
  );
}

export function CustomerPanel() {
  const navigation = useNavigation();
  const { customerId, newCustomer, siteAddress, taxExempt } = useFormFields(
    'customerId',
    'newCustomer',
    'siteAddress',
    'taxExempt',
  );
  const errors = useFormErrors('customerId', 'name', 'email', 'phone');
  const customer = useChosenCustomer(customerId);
  const field = (key) => ({
    value: newCustomer[key],
    error: errors[key],
    onChange: (value) => changeForm(typeCustomer, { [key]: value }),
  });

  return (
    <>
      <FieldFrame error={errors.customerId}>
        <PickerButton
          label="Customer"
          icon={newCustomer ? 'person-add-outline' : 'person-outline'}
          value={newCustomer ? 'New customer' : customer?.name}
          placeholder={customerId ? '' : 'Choose a customer'}
          detail={customerId && joinWithDots(siteAddress, taxExempt && 'Tax exempt')}
          onPress={() => navigation.navigate('PickCustomer')}
        />
      </FieldFrame>
      {newCustomer && (
        <Panel>
          <ContactFields field={field} />
          <AlreadyThere field={field} action="Use" onPick={chooseCustomer} />
          <Toggle label="Tax exempt" {...field('taxExempt')} />
        </Panel>
      )}
      <TaxOnExempt />
    </>
  );
}
