import { useNavigation } from '@react-navigation/native';
import { useRecord } from '../../hooks/queries';
import { useHasTyping } from '../../hooks/useEstimateForm';
import { can } from '../../rules/job/steps';
import { discardTyping } from '../../store/estimate';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
import { Tip } from '../common/Tip';
import { Offer } from './Offer';

function Waiting({ purpose, noun, lines }) {
  const navigation = useNavigation();
  if (!useHasTyping(purpose)) return null;
  return (
    <Offer label={`Unsaved ${noun}`} tone="caution" lines={lines}>
      <Button
        grow
        title={`Open the ${noun}`}
        onPress={() => navigation.navigate('Estimate', purpose)}
      />
      <AskingButton
        grow
        title="Discard"
        label={`Discard the ${noun}`}
        question={`Discard the ${noun}?`}
        message="What you typed there and did not save will be cleared."
        answer="Clear it"
        onPress={() => discardTyping(purpose)}
      />
    </Offer>
  );
}

function ExemptSince({ job }) {
  const customer = useRecord('customer', job.customerId);
  if (!customer?.taxExempt || job.taxPct === 0) return null;
  return (
    <Tip
      lines={[
        `${customer.name} is tax exempt, but this Draft charges tax.`,
        'Edit it to take the tax off.',
      ]}
    />
  );
}

/** Says what the saved job does not yet have: an edit or a Duplicate left half typed, or its customer's exemption. */
export function UnsavedTyping({ job }) {
  const next = can('edit', { job })
    ? 'The total and the PDF leave it out until you save it.'
    : 'The total and the PDF leave it out. Only a Draft can take it.';
  return (
    <>
      {can('edit', { job }) && <ExemptSince job={job} />}
      <Waiting
        purpose={{ editId: job.id }}
        noun="edit"
        lines={['An edit of this estimate is not saved.', next]}
      />
      <Waiting
        purpose={{ copyId: job.id }}
        noun="duplicate"
        lines={['A duplicate of this job is not saved yet.']}
      />
    </>
  );
}
