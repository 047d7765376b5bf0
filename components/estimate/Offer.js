import { StyleSheet, View } from 'react-native';
import { radius, space, tone as tones } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

/** A tinted note whose first line is bold, above the buttons that answer it. */
export function Offer({ label, tone = 'info', lines, children }) {
  const { ink, tint, edge } = tones[tone];
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.note, { backgroundColor: tint, borderLeftColor: edge }]}
    >
      <View>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} as={index === 0 ? 'strong' : 'body'} ink={ink}>
            {line}
          </AppText>
        ))}
      </View>
      <Row wrap>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.gap, padding: space.step, borderRadius: radius.control, borderLeftWidth: 4 },
});
