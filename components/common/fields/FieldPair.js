import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../styles/theme';
import { Row } from '../layout';

/** Two short fields side by side, or one above the other where they do not fit. */
export function FieldPair({ narrow, children }) {
  return (
    <Row wrap style={styles.pair}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.half, narrow && styles.narrow]}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', rowGap: space.step },
  half: { flexGrow: 1, flexBasis: 144 },
  narrow: { flexBasis: 128 },
});
