import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { controlBox, radius, space, tone } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/fields/FieldFrame';
import { PressTarget } from '../common/PressTarget';

/**
 * A surface or an extra that is not being typed in. What is wrong with it stays in sight. It is as
 * few views as can be, since a form may hold seventy and each adds to the cost of every frame.
 */
export const FoldedItem = memo(function FoldedItem({ id, title, amount, detail, error, onOpen }) {
  const row = (
    <PressTarget onPress={() => onOpen(id)} style={[styles.row, Boolean(error) && styles.wrong]}>
      <AppText as="strong">{title}</AppText>
      {Boolean(amount) && <AppText as="strong">{amount}</AppText>}
      {Boolean(detail) && (
        <AppText quiet style={styles.detail}>
          {detail}
        </AppText>
      )}
    </PressTarget>
  );
  return error ? (
    <FieldFrame eager error={error}>
      {row}
    </FieldFrame>
  ) : (
    row
  );
});

const styles = StyleSheet.create({
  row: {
    ...controlBox,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.gap,
    paddingHorizontal: space.step,
    paddingVertical: space.gap,
    borderRadius: radius.panel,
  },
  wrong: { borderColor: tone.bad.edge },
  detail: { width: '100%' },
});
