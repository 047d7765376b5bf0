import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { workerName } from '../../rules/job/crew';
import { lengthOf, runsLong } from '../../rules/job/timers';
import { formatMoment } from '../../rules/text/days';
import { formatDuration } from '../../rules/text/format';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';

/** A button that stops the timers among these `entries`. If one was likely forgotten, it asks first. */
export function StoppingButton({ entries, crew, now, onPress, ...button }) {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const forgotten = entries.find((entry) => runsLong(entry, now));
  const edit = () =>
    navigation.navigate('TimeEntry', { jobId: forgotten.jobId, entryId: forgotten.id });
  return (
    <>
      <Button {...button} onPress={forgotten ? () => setAsking(true) : onPress} />
      {asking && forgotten && (
        <Dialog
          title="When did work stop?"
          message={`The timer for ${workerName(crew, forgotten.crewId)} has run for ${formatDuration(lengthOf(forgotten, now))}, since ${formatMoment(forgotten.start)}.`}
          answers={[
            { title: 'Say when work stopped', look: 'main', onPress: edit },
            { title: 'It stopped just now', step: button.step, onPress },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
