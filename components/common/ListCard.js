import { StyleSheet } from 'react-native';
import { paint, space, surface, tone as tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { IconTile } from './Panel';
import { PressTarget } from './PressTarget';
import { AppText } from './AppText';

/** A row that opens something. It has a coloured edge for a `tone`, or else a chevron. */
export function ListCard({ title, lines = [], amount, badge, tone, icon, onPress }) {
  const shown = lines.filter(Boolean);
  return (
    <PressTarget
      onPress={onPress}
      style={[styles.slip, tone && [styles.edged, { borderLeftColor: tones[tone].edge }]]}
    >
      {icon && <IconTile name={icon} />}
      <Fill style={styles.words}>
        <Row wrap spread style={styles.ends}>
          <AppText as="strong">{title}</AppText>
          {Boolean(amount) && <AppText as="strong">{amount}</AppText>}
        </Row>
        {shown.slice(0, -1).map((line, index) => (
          <AppText key={index} quiet>
            {line}
          </AppText>
        ))}
        {Boolean(shown.length > 0 || badge) && (
          <Row wrap spread style={styles.ends}>
            <AppText quiet>{shown.at(-1)}</AppText>
            {badge}
          </Row>
        )}
      </Fill>
      {!tone && <Icon name="chevron-forward" ink={paint.quietInk} />}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  slip: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.step,
    minHeight: 64,
    padding: space.step,
  },
  edged: { borderLeftWidth: 5 },
  words: { gap: 2 },
  ends: { rowGap: 2 },
});
