import { useState } from 'react';
import { withOptionSwitched } from '../../rules/job/billChanges';
import { optionInWords } from '../../rules/job/offer';
import { billOf, totalWith } from '../../rules/pricing/bill';
import { formatMoney } from '../../rules/text/format';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Toggle } from '../common/fields/Toggle';
import { LineItem } from '../common/LineItem';

/** A button that first asks which options were taken, where there are any. `onPress` gets their ids. */
export function OptionsButton({ job, message, answer, onPress, ...button }) {
  const [takenIds, setTakenIds] = useState(null);
  const { options } = billOf(job);
  if (options.length === 0) return <Button step {...button} onPress={() => onPress([])} />;
  return (
    <>
      <Button {...button} onPress={() => setTakenIds(job.takenIds)} />
      {takenIds && (
        <Dialog
          title="Which options were taken?"
          message={message}
          answers={[{ title: answer, look: 'main', step: true, onPress: () => onPress(takenIds) }]}
          onClose={() => setTakenIds(null)}
        >
          {options.map((option) => (
            <Toggle
              key={option.id}
              label={option.name}
              hint={optionInWords(option.amount)}
              value={takenIds.includes(option.id)}
              onChange={(isOn) => setTakenIds(withOptionSwitched(options, takenIds, option, isOn))}
            />
          ))}
          <LineItem large label="Total" amount={formatMoney(totalWith(job, takenIds))} />
        </Dialog>
      )}
    </>
  );
}
