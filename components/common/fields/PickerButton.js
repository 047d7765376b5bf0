import { StyleSheet } from 'react-native';
import { controlBox, space } from '../../../styles/theme';
import { Icon } from '../Icon';
import { Fill } from '../layout';
import { Tap } from '../PressTarget';
import { Words } from '../AppText';

/** Looks like a field, and opens whatever picks its value. */
export function Opener({ label, icon, value, placeholder, detail, onPress }) {
  return (
    <Tap label={`${label}: ${value || placeholder}`} onPress={onPress} style={styles.box}>
      {icon && <Icon name={icon} />}
      <Fill>
        <Words quiet={!value}>{value || placeholder}</Words>
        {Boolean(detail) && <Words quiet>{detail}</Words>}
      </Fill>
      <Icon name="chevron-down" />
    </Tap>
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
