import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { paint, space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { NavyBand } from '../common/NavyBand';
import { useAnnouncement } from '../common/useAnnouncement';
import { Figure, AppText } from '../common/AppText';

/** A figure, or while there is none, what it is `waitingFor`. */
export function Reading({ label, caption, figure, waitingFor }) {
  useAnnouncement(`${label}: ${figure || waitingFor}`);
  return (
    <View
      role="status"
      aria-label={label}
      aria-live="polite"
      style={[styles.reading, !figure && styles.waiting]}
    >
      {figure ? (
        <>
          <AppText ink={paint.paper}>{caption}</AppText>
          <Figure ink={paint.paper}>{figure}</Figure>
        </>
      ) : (
        <AppText as="heading" ink={paint.paper}>
          {waitingFor}
        </AppText>
      )}
    </View>
  );
}

/** Keeps a Reading in sight above the keyboard, beside the screen's main action. */
export function TotalBar({ actionTitle, onAction, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <NavyBand style={[styles.docked, { paddingBottom: space.gap + bottom }]}>
      <Row wrap spread>
        {children}
        <View style={styles.action}>
          <Button look="onNavy" title={actionTitle} onPress={onAction} />
        </View>
      </Row>
    </NavyBand>
  );
}

const styles = StyleSheet.create({
  docked: { paddingTop: space.gap, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  reading: { flexGrow: 100, maxWidth: '100%', minHeight: 62, justifyContent: 'center' },
  waiting: { flexBasis: 120 },
  action: { flexGrow: 1, minWidth: 104 },
});
