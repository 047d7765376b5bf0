import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { DeleteButton } from '../../components/common/DeleteButton';
import { TextField } from '../../components/common/fields/TextField';
import { Toggle } from '../../components/common/fields/Toggle';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { AlreadyThere } from '../../components/customers/AlreadyThere';
import { ContactFields } from '../../components/customers/ContactFields';
import { JobRow } from '../../components/job/JobRow';
import { useJobsOfCustomer } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { useRecordForm } from '../../hooks/useRecordForm';
import { CUSTOMER_FORM } from '../../rules/form/plainForms';
import { HAS_JOBS } from '../../rules/job/steps';
import { dayOf } from '../../rules/text/days';
import { removeCustomer } from '../../store/jobs';
import { paint } from '../../styles/theme';

const NEW_CUSTOMER = { taxExempt: false };

function TheirJobs({ customerId, onDeleted }) {
  const { rows, hasMore, loadMore } = useJobsOfCustomer(customerId);
  const today = dayOf(useNow());
  if (!rows) return null;
  return (
    <>
      <AppText as="heading" role="heading" ink={paint.navy}>
        {rows.length > 0 ? 'Their jobs' : 'No jobs yet'}
      </AppText>
      {rows.map((card) => (
        <JobRow key={card.id} card={card} today={today} />
      ))}
      {hasMore && <Button title="Show older jobs" onPress={loadMore} />}
      <DeleteButton
        title="Delete customer"
        whyNot={rows.length > 0 && HAS_JOBS}
        question="Delete this customer?"
        message="This cannot be undone."
        onPress={() => removeCustomer(customerId).then(onDeleted)}
      />
    </>
  );
}

export function CustomerScreen({ route }) {
  const { customerId } = route.params;
  const form = useRecordForm('customer', customerId, CUSTOMER_FORM, NEW_CUSTOMER);
  const openInstead = (id) => (navigation) => navigation.replace('Customer', { customerId: id });
  return (
    <FormPage title={customerId ? 'Edit customer' : 'New customer'} form={form}>
      {(field, leave) => (
        <>
          <Panel>
            <ContactFields field={field} />
            {!customerId && (
              <AlreadyThere field={field} action="Open" onPick={(id) => leave(openInstead(id))} />
            )}
            <TextField multiline kind="name" label="Billing address" {...field('billingAddress')} />
            <Toggle
              label="Tax exempt"
              hint="Their estimates start at 0% tax"
              {...field('taxExempt')}
            />
            <TextField multiline label="Notes" hint="Only you see these." {...field('notes')} />
          </Panel>
          {customerId && <TheirJobs customerId={customerId} onDeleted={() => leave()} />}
        </>
      )}
    </FormPage>
  );
}
