import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tone as tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { AppText } from './AppText';

/** A tinted note, from its children or from `lines`, of which the first is bold. */
export function Tip({
  tone = 'caution',
  icon = 'information-circle',
  children,
  lines = [Children.toArray(children).join('')],
}) {
  const { ink, tint, edge } = tones[tone];
  return (
    <Row style={[styles.note, { backgroundColor: tint, borderLeftColor: edge }]}>
      <Icon name={icon} ink={ink} />
      <Fill>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} as={index === 0 ? 'strong' : 'body'} ink={ink}>
            {line}
          </AppText>
        ))}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {
    alignItems: 'flex-start',
    padding: space.step,
    borderRadius: radius.control,
    borderLeftWidth: 4,
  },
});
