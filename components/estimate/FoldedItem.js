import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { controlBox, radius, space, tone } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/fields/FieldFrame';
import { PressTarget } from '../common/PressTarget';

/**
 * A part of the form that is not being typed in. What is wrong with it stays in sight. It is as
 * few views as can be, since a form may hold seventy and each adds to the cost of every frame.
 */
export const FoldedItem = memo(function FoldedItem({
  id,
  label,
  title,
  amount,
  note,
  detail,
  error,
  onOpen,
}) {
  const row = (
    <PressTarget
      label={label}
      onPress={() => onOpen(id)}
      style={[styles.row, Boolean(error) && styles.wrong]}
    >
      <AppText as="strong">{title}</AppText>
      {Boolean(amount) && <AppText as="strong">{amount}</AppText>}
      {Boolean(note) && <AppText quiet>{note}</AppText>}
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
