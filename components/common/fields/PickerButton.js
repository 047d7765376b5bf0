import { StyleSheet } from 'react-native';
import { controlBox, space } from '../../../styles/theme';
import { Icon } from '../Icon';
import { Fill } from '../layout';
import { PressTarget } from '../PressTarget';
import { AppText } from '../AppText';

/** Looks like a field, and opens whatever picks its value. */
export function PickerButton({ label, icon, value, placeholder, detail, onPress }) {
  return (
    <PressTarget label={`${label}: ${value || placeholder}`} onPress={onPress} style={styles.box}>
      {icon && <Icon name={icon} />}
      <Fill>
        <AppText quiet={!value}>{value || placeholder}</AppText>
        {Boolean(detail) && <AppText quiet>{detail}</AppText>}
      </Fill>
      <Icon name="chevron-down" />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  box: {
    ...controlBox,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.step,
    paddingVertical: 6,
  },
});
