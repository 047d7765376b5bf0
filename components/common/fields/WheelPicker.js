import { useState } from 'react';
import { Dialog } from '../Dialog';
import { PickerButton } from './PickerButton';

/** Opens an iOS wheel. Nothing is chosen until Done, since a wheel reports each stop on its way. */
export function WheelPicker({ start, wheel, onChange, ...opener }) {
  const [turnedTo, setTurnedTo] = useState(null);
  return (
    <>
      <PickerButton {...opener} onPress={() => setTurnedTo(start)} />
      {turnedTo !== null && (
        <Dialog
          title={opener.label}
          answers={[{ title: 'Done', look: 'main', onPress: () => onChange(turnedTo) }]}
          onClose={() => setTurnedTo(null)}
        >
          {wheel(turnedTo, setTurnedTo)}
        </Dialog>
      )}
    </>
  );
}
