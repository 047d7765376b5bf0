import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tone } from '../../../styles/theme';
import { FormContext } from '../FormScroll';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';

/** A control's label and `note` above it, and its hint or error below. An error waits for `eager` or for Save. */
export function FieldFrame({ ref, label, note, hint, error, eager, children }) {
  const { submitted, track } = useContext(FormContext);
  const ownFrame = useRef(null);
  const frame = ref ?? ownFrame;
  const isWrong = Boolean(error);
  const showsError = isWrong && (eager || submitted);

  useAnnouncement(showsError && (label ? `${label}: ${error}` : error));
  useEffect(() => (isWrong ? track(frame) : undefined), [isWrong, track, frame]);

  return (
    <View ref={frame} collapsable={false} style={styles.stack}>
      {Boolean(label) && (
        <Row wrap spread style={styles.ends}>
          <AppText as="strong">{label}</AppText>
          {Boolean(note) && <AppText quiet>{note}</AppText>}
        </Row>
      )}
      {children}
      {showsError ? (
        <Row role="alert" style={styles.problem}>
          <Icon name="alert-circle" ink={tone.bad.ink} size={22} />
          <AppText ink={tone.bad.ink}>{error}</AppText>
        </Row>
      ) : (
        Boolean(hint) && <AppText quiet>{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: 6 },
  ends: { rowGap: 0 },
  problem: { alignItems: 'flex-start', gap: space.tight },
});
