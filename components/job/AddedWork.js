import { useNavigation } from '@react-navigation/native';
import { canAddWork } from '../../rules/job/addedWork';
import { billOf } from '../../rules/pricing/bill';
import { formatMoney } from '../../rules/text/format';
import { removeAddedWork } from '../../store/jobs';
import { Button } from '../common/Button';
import { RemovableLine } from './RemovableLine';

/** Work agreed after acceptance, which can be added and taken off until the job is paid. */
export function AddedWork({ job, invoice }) {
  const navigation = useNavigation();
  if (!canAddWork({ job, invoice })) return null;
  return (
    <>
      {billOf(job).extras.map(
        ({ id, description, added, amount }) =>
          added && (
            <RemovableLine
              key={id}
              label={`Added: ${description}`}
              amount={formatMoney(amount)}
              name={description}
              message="It comes off the total and the invoice, and the revision goes up."
              onRemove={() => removeAddedWork(job.id, id)}
            />
          ),
      )}
      <Button
        icon="add"
        title="Add work"
        onPress={() => navigation.navigate('AddWork', { jobId: job.id })}
      />
    </>
  );
}
