import { StyleSheet, View } from 'react-native';
import { paint, space } from '../../styles/theme';

/** Side by side. With `wrap`, what does not fit takes the next line. */
export function Row({ wrap, spread, style, ...props }) {
  return (
    <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

/** Takes the width that its row has left. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

export function Separator() {
  return <View style={styles.rule} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
  rule: { height: 1, backgroundColor: paint.hairline },
});
