import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../hooks/queries';
import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { setFields } from '../../store/estimate';
import { FieldFrame } from '../common/fields/FieldFrame';
import { PickerButton } from '../common/fields/PickerButton';
import { Panel } from '../common/Panel';
import { ContactFields } from '../customers/ContactFields';

export function CustomerPanel() {
  const navigation = useNavigation();
  const { customerId, newCustomer, siteAddress } = useFormFields(
    'customerId',
    'newCustomer',
    'siteAddress',
  );
  const errors = useFormErrors('customerId', 'name', 'email', 'phone');
  const customer = useRecord('customer', customerId);
  const field = (key) => ({
    value: newCustomer[key],
    error: errors[key],
    onChange: (text) => setFields({ newCustomer: { ...newCustomer, [key]: text } }),
  });

  return (
    <Panel>
      <FieldFrame error={errors.customerId}>
        <PickerButton
          label="Customer"
          icon={newCustomer ? 'person-add-outline' : 'person-outline'}
          value={newCustomer ? 'New customer' : customer?.name}
          placeholder={customerId ? '' : 'Choose a customer'}
          detail={customerId && siteAddress}
          onPress={() => navigation.navigate('PickCustomer')}
        />
      </FieldFrame>
      {newCustomer && <ContactFields field={field} />}
    </Panel>
  );
}
