import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { LineItem } from '../../components/common/LineItem';
import { Panel } from '../../components/common/Panel';
import { useCorrectionForm } from '../../hooks/jobForms';
import { useThread } from '../../hooks/queries';
import { formatMoney, joinWithDots } from '../../rules/text/format';

export function CorrectInvoiceScreen({ navigation, route }) {
  const { jobId } = route.params;
  const { job, customer } = useThread(jobId) ?? {};
  return (
    <FormPage
      title="Correct invoice"
      saveTitle="Save the correction"
      form={useCorrectionForm(jobId, job)}
    >
      {(field) => (
        <>
          <Panel>
            <AppText quiet>
              It keeps its number and dates, and takes your details and the customer’s as they are
              now. Send it again afterwards.
            </AppText>
            <LineItem
              label={customer.name}
              amount={formatMoney(job.total)}
              working={joinWithDots(customer.billingAddress, customer.email)}
            />
            <Button
              icon="create-outline"
              title="Edit customer"
              onPress={() => navigation.navigate('Customer', { customerId: job.customerId })}
            />
          </Panel>
          <Panel>
            <TextField label="Site address" kind="name" {...field('siteAddress')} />
            <TextField multiline label="Work description" {...field('description')} />
          </Panel>
        </>
      )}
    </FormPage>
  );
}
