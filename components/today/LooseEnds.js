import { useNavigation } from '@react-navigation/native';
import { workerName } from '../../rules/job/crew';
import { lengthOf, runsLong } from '../../rules/job/timers';
import { countOf, formatDuration, formatMoney, joinWithDots } from '../../rules/text/format';
import { PressTarget } from '../common/PressTarget';
import { Tip } from '../common/Tip';

/** A line for each running timer, one for what is owed, and one for the estimates that await an answer. */
export function LooseEnds({ timers, owed, awaiting, crew, now }) {
  const navigation = useNavigation();
  return (
    <>
      {timers.map((timer) => (
        <PressTarget
          key={timer.id}
          onPress={() => navigation.navigate('Job', { jobId: timer.jobId })}
        >
          <Tip
            tone={runsLong(timer, now) ? 'caution' : 'info'}
            icon={runsLong(timer, now) ? 'warning' : 'stopwatch'}
            lines={[
              `Timer running ${formatDuration(lengthOf(timer, now))}`,
              joinWithDots(workerName(crew, timer.crewId), timer.customerName),
            ]}
          />
        </PressTarget>
      ))}
      {owed && (
        <PressTarget onPress={() => navigation.navigate('Jobs', { filter: 'invoiced' })}>
          <Tip tone="plain" icon="cash">
            {formatMoney(owed.amount)} unpaid, on {countOf(owed.count, 'invoice')}
          </Tip>
        </PressTarget>
      )}
      {awaiting > 0 && (
        <PressTarget onPress={() => navigation.navigate('Jobs', { filter: 'sent' })}>
          <Tip tone="plain" icon="hourglass">
            {countOf(awaiting, 'estimate')} {awaiting === 1 ? 'awaits' : 'await'} an answer
          </Tip>
        </PressTarget>
      )}
    </>
  );
}
