import { useNavigation } from '@react-navigation/native';
import { useHasTyping } from '../../hooks/useEstimateForm';
import { can } from '../../rules/job/steps';
import { discardTyping } from '../../store/estimate';
import { Button } from '../common/Button';
import { AskingButton } from '../common/Dialog';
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

/** Says that an edit or a Duplicate of this job was left half typed, and opens it. */
export function UnsavedTyping({ job }) {
  const next = can('edit', { job })
    ? 'The total and the PDF leave it out until you save it.'
    : 'The total and the PDF leave it out. Only a Draft can take it.';
  return (
    <>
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
