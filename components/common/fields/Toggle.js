import { StyleSheet, View } from 'react-native';
import { paint, radius, space } from '../../../styles/theme';
import { Icon } from '../Icon';
import { Fill } from '../layout';
import { Tap } from '../PressTarget';
import { Words } from '../AppText';

/** The whole row is the switch: the platform's own is half the height a glove needs. */
export function Toggle({ label, hint, value, onChange }) {
  return (
    <Tap
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <Fill>
        <Words as="strong">{label}</Words>
        {Boolean(hint) && <Words quiet>{hint}</Words>}
      </Fill>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob}>
          {value && <Icon name="checkmark" ink={paint.action} size={20} />}
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.step },
  track: { width: 62, padding: 4, borderRadius: radius.round, backgroundColor: paint.outline },
  on: { alignItems: 'flex-end', backgroundColor: paint.action },
  knob: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: paint.paper,
  },
});
