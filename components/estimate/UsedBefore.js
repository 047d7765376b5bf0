import { StyleSheet, View } from 'react-native';
import { usePastLines } from '../../hooks/usePastWork';
import { controlBox, paint, space } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';
import { PressTarget } from '../common/PressTarget';

/** Offers the lines of earlier jobs that match `text`. `describe(line)` gives a name and a figure. */
export function UsedBefore({ kind, text, describe, onPick }) {
  const lines = usePastLines(kind, text);
  if (lines.length === 0) return null;
  return (
    <View role="group" aria-label="Used before" style={styles.list}>
      <AppText quiet>Used before</AppText>
      {lines.map((line) => {
        const [name, figure] = describe(line);
        return (
          <PressTarget
            key={name}
            label={`Use ${name}, ${figure}`}
            onPress={() => onPick(line)}
            style={styles.offer}
          >
            <Row wrap spread style={styles.ends}>
              <AppText as="strong" ink={paint.action}>
                {name}
              </AppText>
              <AppText ink={paint.action}>{figure}</AppText>
            </Row>
          </PressTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  offer: {
    ...controlBox,
    paddingHorizontal: space.step,
    borderColor: paint.action,
    backgroundColor: paint.actionTint,
  },
  ends: { rowGap: 0 },
});
