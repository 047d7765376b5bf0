import { StyleSheet, View } from 'react-native';
import { paint, controlBox, TARGET, type } from '../../../styles/theme';
import { FieldFrame } from './FieldFrame';
import { OptionPicker } from './OptionPicker';
import { showFailure } from '../Toasts';

/** One of a short list, in the platform's own picker. */
export function SelectField({
  label,
  bare,
  hint,
  error,
  submitted,
  placeholder = 'Choose',
  onChange,
  ...picker
}) {
  return (
    <FieldFrame label={!bare && label} hint={hint} error={error} submitted={submitted}>
      <View style={styles.box}>
        <OptionPicker
          label={label}
          placeholder={placeholder}
          onChange={(picked) => onChange(picked)?.catch(showFailure)}
          style={styles.picker}
          {...picker}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { ...controlBox, paddingHorizontal: 6, overflow: 'hidden' },
  picker: {
    ...type.body,
    fontFamily: 'System',
    minHeight: TARGET,
    borderWidth: 0,
    color: paint.ink,
    backgroundColor: paint.paper,
  },
});
