import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { rowsOf } from '../../rules/form/lists';
import { radius, space, tone } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/layout';

export function RemoveButton({ name, iconOnly, onPress }) {
  return (
    <Button
      look="link"
      icon="trash-outline"
      title={iconOnly ? '' : 'Remove'}
      label={`Remove ${name}`}
      onPress={onPress}
    />
  );
}

/** Draws `children(id, index)` for each id of a `list`, and in the place of each that was `removed`, a way to put it back. */
export function ItemList({ list, ids, removed, nameOf, onPutBack, children }) {
  return rowsOf(ids, removed, list).map((row) =>
    row.item ? (
      <Row key={`removed ${row.item.id}`} wrap spread role="status" style={styles.removed}>
        <AppText ink={tone.plain.ink} style={styles.words}>
          {`Removed ${nameOf(row.item, row.index)}.`}
        </AppText>
        <Button icon="arrow-undo-outline" title="Put back" onPress={() => onPutBack(row.item)} />
      </Row>
    ) : (
      <Fragment key={row}>{children(row, ids.indexOf(row))}</Fragment>
    ),
  );
}

const styles = StyleSheet.create({
  removed: { padding: space.step, borderRadius: radius.panel, backgroundColor: tone.plain.tint },
  words: { flexGrow: 1, flexBasis: 120 },
});
