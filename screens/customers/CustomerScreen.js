import { AskingButton } from '../../components/common/Dialog';
import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { ContactFields } from '../../components/customers/ContactFields';
import { useRecordForm } from '../../hooks/useRecordForm';
import { CUSTOMER_FORM } from '../../rules/form/plainForms';
import { removeCustomer } from '../../store/jobs';

export function CustomerScreen({ route }) {
  const { customerId } = route.params;
  const form = useRecordForm('customer', customerId, CUSTOMER_FORM);
  return (
    <FormPage title={customerId ? 'Edit customer' : 'New customer'} form={form}>
      {(field, leave) => (
        <>
          <Panel>
            <ContactFields field={field} />
            <TextField multiline label="Notes" hint="Only you see these." {...field('notes')} />
          </Panel>
          {customerId && (
            <AskingButton
              look="danger"
              icon="trash-outline"
              title="Delete customer"
              question="Delete this customer?"
              message="This cannot be undone."
              answer="Delete"
              onPress={() => removeCustomer(customerId).then(() => leave())}
            />
          )}
        </>
      )}
    </FormPage>
  );
}
