import { useNavigation } from '@react-navigation/native';
import { canRemoveWork } from '../../rules/job/billChanges';
import { can, isStarted } from '../../rules/job/steps';
import { billOf, billProblem } from '../../rules/pricing/bill';
import { formatMoney } from '../../rules/text/format';
import { removeAddedWork, takeOptions } from '../../store/jobs';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { Tip } from '../common/Tip';
import { OptionsButton } from './OptionsButton';
import { RemovableLine } from './RemovableLine';

/** What can change from acceptance until the job is paid. `showsAll` adds what is seldom needed yet. */
export function BillChanges({ showsAll, ...thread }) {
  const navigation = useNavigation();
  const { job } = thread;
  const open = (screen) => () => navigation.navigate(screen, { jobId: job.id });
  const { extras, options } = billOf(job);
  const taken = options.filter((option) => option.taken).map(({ name }) => name);
  const problem = billProblem(job);
  const removable = extras.filter((extra) => extra.added && canRemoveWork(thread, extra));
  return (
    <>
      {!showsAll && options.length > 0 && (
        <AppText>Taken: {taken.join(', ') || 'none of the options'}</AppText>
      )}
      {/* Each phone refuses this, but two phones' discounts can add up to it. */}
      {problem && <Tip tone="bad" lines={[problem, 'Remove a discount, or change the options.']} />}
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
        <Row wrap>
          <Button grow icon="add" title="Add work" onPress={open('AddWork')} />
          {showsAll && options.length > 0 && (
            <OptionsButton
              grow
              job={job}
              title="Change options"
              message="A change goes on the invoice, and raises the revision."
              answer="Save options"
              onPress={(takenIds) => takeOptions(job.id, takenIds)}
            />
          )}
          {(showsAll || Boolean(thread.invoice) || (isStarted(job) && extras.length > 0)) && (
            <Button grow title="Bill what was used" onPress={open('BillUsed')} />
          )}
        </Row>
      )}
    </>
  );
}
