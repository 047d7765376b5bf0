import { StyleSheet, View } from 'react-native';
import { paint, radius, space } from '../../styles/theme';
import { Icon } from './Icon';
import { AppText } from './AppText';

/** Fills an empty list, and says what to do next. */
export function EmptyList({ icon, title, message }) {
  return (
    <View style={styles.middle}>
      <View style={styles.disc}>
        <Icon name={icon} ink={paint.action} size={48} />
      </View>
      <AppText as="title" centered>
        {title}
      </AppText>
      <AppText quiet centered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.pad,
    paddingVertical: 40,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.gap,
    borderRadius: radius.round,
    backgroundColor: paint.actionTint,
  },
});
