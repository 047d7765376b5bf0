import { StyleSheet, View } from 'react-native';
import { paint, space, surface } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { AppText } from './AppText';

export function IconTile({ name }) {
  return (
    <View style={styles.tile}>
      <Icon name={name} ink={paint.action} size={20} />
    </View>
  );
}

/** A section of a screen. `aside` sits at the right of its title, and `tight` takes back the room around a link there. */
export function Panel({ icon, title, aside, tight, children }) {
  return (
    <View role={title && 'group'} aria-label={title} style={styles.sheet}>
      {Boolean(title) && (
        <Row wrap spread style={tight && styles.tight}>
          <Row style={[styles.named, tight && styles.yielding]}>
            <IconTile name={icon} />
            <AppText as="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
          </Row>
          {aside}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { ...surface, padding: space.step, gap: space.step },
  tight: { marginVertical: -space.gap },
  yielding: { flexGrow: 1, flexBasis: 150 },
  named: { flexShrink: 1, maxWidth: '100%' },
  // Or a browser would not break a long word.
  title: { minWidth: 0 },
  tile: {
    width: 34,
    height: 34,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: paint.actionTint,
  },
});
