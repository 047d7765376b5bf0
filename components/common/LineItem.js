import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Row } from './layout';
import { AppText } from './AppText';

/** A label and its figure, with the working beneath. A `minor` one is a part of the line above. */
export function LineItem({ label, amount, working, large, minor }) {
  const size = large && amount.length <= 13 ? 'title' : minor ? 'body' : 'strong';
  return (
    <View role="group" aria-label={label} style={minor && styles.minor}>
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
  minor: { paddingLeft: space.step },
  ends: { rowGap: 0 },
  amount: { marginLeft: 'auto' },
});
