import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { LineItem } from '../../components/common/LineItem';
import { Panel } from '../../components/common/Panel';
import { useCorrectionForm } from '../../hooks/jobForms';
import { useThread } from '../../hooks/queries';
import { asExempted } from '../../rules/job/billChanges';
import { isBehindCustomer } from '../../rules/job/invoice';
import { totalsOf } from '../../rules/pricing/bill';
import { formatMoney, joinWithDots } from '../../rules/text/format';

export function CorrectInvoiceScreen({ navigation, route }) {
  const { jobId } = route.params;
  const thread = useThread(jobId);
  const { job, customer } = thread ?? {};
  const form = useCorrectionForm(jobId, job);
  return (
    <FormPage
      title="Correct invoice"
      saveTitle="Save the correction"
      // The screen shows the customer as they now are, so Back must not drop that without asking.
      form={form && { ...form, isDirty: form.isDirty || isBehindCustomer(thread) }}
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
              amount={formatMoney(totalsOf({ ...job, ...asExempted(thread) }).total)}
              working={joinWithDots(
                customer.billingAddress,
                customer.email,
                customer.taxExempt && 'Tax exempt',
              )}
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
            <TextField label="PO or reference" {...field('reference')} />
          </Panel>
        </>
      )}
    </FormPage>
  );
}
