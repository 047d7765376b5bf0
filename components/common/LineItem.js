import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { AppText } from './AppText';

/** A label and its figure, with the working beneath. */
export function LineItem({ label, amount, working, large }) {
  const size = large && amount.length <= 13 ? 'title' : 'strong';
  return (
    <View role="group" aria-label={label}>
      <Row wrap spread style={styles.ends}>
        <AppText as={size}>{label}</AppText>
        <AppText as={size} style={styles.amount}>
          {amount}
        </AppText>
      </Row>
      {Boolean(working) && <AppText quiet>{working}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { rowGap: 0 },
  amount: { marginLeft: 'auto' },
});
