import { FieldFrame } from './FieldFrame';
import { OptionPicker } from './OptionPicker';
import { WheelPicker } from './WheelPicker';

/** On iOS the picker is a tall wheel, so it waits in a dialog. */
export function SelectField({
  label,
  bare,
  hint,
  error,
  submitted,
  placeholder = 'Choose',
  options,
  value,
  onChange,
}) {
  return (
    <FieldFrame label={!bare && label} hint={hint} error={error} submitted={submitted}>
      <WheelPicker
        label={label}
        value={options[value]}
        placeholder={placeholder}
        start={value in options ? value : Object.keys(options)[0]}
        onDone={onChange}
        wheel={(turnedTo, turn) => (
          <OptionPicker label={label} options={options} value={turnedTo} onChange={turn} />
        )}
      />
    </FieldFrame>
  );
}
