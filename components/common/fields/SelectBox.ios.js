import { OptionPicker } from './OptionPicker';
import { WheelPicker } from './WheelPicker';

/** On iOS the picker is a tall wheel, so it waits in a dialog. */
export function SelectBox({ options, value, ...opener }) {
  return (
    <WheelPicker
      {...opener}
      value={options[value]}
      start={value in options ? value : Object.keys(options)[0]}
      wheel={(turnedTo, turn) => (
        <OptionPicker label={opener.label} options={options} value={turnedTo} onChange={turn} />
      )}
    />
  );
}
