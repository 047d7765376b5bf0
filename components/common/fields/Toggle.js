import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { paint, radius, space } from '../../../styles/theme';
import { Icon } from '../Icon';
import { Fill } from '../layout';
import { PressTarget } from '../PressTarget';
import { AppText } from '../AppText';

/** The whole row is the switch: the platform's own is half the height a glove needs. */
export const Toggle = memo(function Toggle({ label, hint, value, onChange }) {
  return (
    <PressTarget
      role="switch"
      label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <Fill>
        <AppText as="strong">{label}</AppText>
        {Boolean(hint) && <AppText quiet>{hint}</AppText>}
      </Fill>
      <View style={[styles.track, Boolean(value) && styles.on]}>
        <View style={styles.knob}>
          {Boolean(value) && <Icon name="checkmark" ink={paint.action} size={20} />}
        </View>
      </View>
    </PressTarget>
  );
});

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
