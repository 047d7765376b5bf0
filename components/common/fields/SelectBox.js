import { StyleSheet, View } from 'react-native';
import { paint, controlBox, TARGET, type } from '../../../styles/theme';
import { OptionPicker } from './OptionPicker';
import { showFailure } from '../Toasts';

export function SelectBox({ onChange, ...picker }) {
  const change = (picked) => onChange(picked)?.catch(showFailure);
  return (
    <View style={styles.box}>
      <OptionPicker {...picker} onChange={change} style={styles.picker} />
    </View>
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
