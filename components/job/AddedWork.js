import { useNavigation } from '@react-navigation/native';
import { canRemoveWork } from '../../rules/job/addedWork';
import { can } from '../../rules/job/steps';
import { billOf } from '../../rules/pricing/bill';
import { formatMoney } from '../../rules/text/format';
import { removeAddedWork } from '../../store/jobs';
import { Button } from '../common/Button';
import { RemovableLine } from './RemovableLine';

/** Work agreed after acceptance, which can be added and taken off until the job is paid. */
export function AddedWork(thread) {
  const navigation = useNavigation();
  const { job } = thread;
  const removable = billOf(job).extras.filter(
    (extra) => extra.added && canRemoveWork(thread, extra),
  );
  return (
    <>
      {removable.map(({ id, description, amount }) => (
        <RemovableLine
          key={id}
          label={`Added: ${description}`}
          amount={formatMoney(amount)}
          name={description}
          message="It comes off the total and the invoice, and the revision goes up."
          onRemove={() => removeAddedWork(job.id, id)}
        />
      ))}
      {can('changeBill', thread) && (
        <Button
          icon="add"
          title="Add work"
          onPress={() => navigation.navigate('AddWork', { jobId: job.id })}
        />
      )}
    </>
  );
}
