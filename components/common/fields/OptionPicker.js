import { Picker } from '@react-native-picker/picker';
import { paint, type } from '../../../styles/theme';

/** `options` are labels by value. While nothing is chosen, the placeholder leads the list. */
export function OptionPicker({ label, options, value, placeholder, onChange, style }) {
  const items = Object.entries(value in options ? options : { '': placeholder, ...options });
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value in options ? value : ''}
      onValueChange={(picked) => picked in options && onChange(picked)}
      dropdownIconColor={paint.ink}
      itemStyle={ITEM}
      style={style}
    >
      {items.map(([key, name]) => (
        <Picker.Item key={key} value={key} label={name} style={ITEM} />
      ))}
    </Picker>
  );
}

const ITEM = { fontSize: type.heading.fontSize, color: paint.ink };
