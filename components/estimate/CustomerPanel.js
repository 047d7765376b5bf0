import { useNavigation } from '@react-navigation/native';
import { useChosenCustomer, useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { joinWithDots } from '../../rules/text/format';
import { chooseCustomer, setFields } from '../../store/estimate';
import { FieldFrame } from '../common/fields/FieldFrame';
import { PickerButton } from '../common/fields/PickerButton';
import { Toggle } from '../common/fields/Toggle';
import { Panel } from '../common/Panel';
import { AlreadyThere } from '../customers/AlreadyThere';
import { ContactFields } from '../customers/ContactFields';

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
    onChange: (value) => setFields({ newCustomer: { ...newCustomer, [key]: value } }),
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
    </>
  );
}
