import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tone } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './layout';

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

function Removed({ name, onPutBack }) {
  return (
    <Row wrap spread role="status" style={styles.removed}>
      <AppText ink={tone.plain.ink} style={styles.words}>{`Removed ${name}.`}</AppText>
      <Button icon="arrow-undo-outline" title="Put back" onPress={onPutBack} />
    </Row>
  );
}

/**
 * Draws `children(id, index, remove)` for each id, and in the place of the last one removed, a way to
 * put it back. `onRemove(id)` gives the item that `onPutBack(item, index)` will take.
 */
export function RemovableList({ ids, nameOf, onRemove, onPutBack, children }) {
  const [removed, setRemoved] = useState(null);
  const rows = ids.map((id, index) => (
    <Fragment key={id}>
      {children(id, index, () => setRemoved({ item: onRemove(id), index }))}
    </Fragment>
  ));
  if (removed?.item) {
    const { item, index } = removed;
    const putBack = () => {
      onPutBack(item, index);
      setRemoved(null);
    };
    rows.splice(
      index,
      0,
      <Removed key={`removed ${item.id}`} name={nameOf(item, index)} onPutBack={putBack} />,
    );
  }
  return rows;
}

const styles = StyleSheet.create({
  removed: { padding: space.step, borderRadius: radius.panel, backgroundColor: tone.plain.tint },
  words: { flexGrow: 1, flexBasis: 120 },
});
