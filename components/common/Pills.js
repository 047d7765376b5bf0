import { StyleSheet } from 'react-native';
import { formatNumber } from '../../rules/text/format';
import { STAGES } from '../../styles/stages';
import { paint, controlBox, radius, space, tone as tones } from '../../styles/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { PressTarget } from './PressTarget';
import { AppText } from './AppText';

export function Badge({ label, tone, icon }) {
  const { ink, tint } = tones[tone];
  return (
    <Row style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} ink={ink} size={18} />}
      <AppText as="strong" ink={ink}>
        {label}
      </AppText>
    </Row>
  );
}

export function StageBadge({ stage }) {
  return <Badge {...STAGES[stage]} />;
}

/** Filters, each `{ key, label, count }`. They wrap, so that none takes a swipe to find. */
export function FilterPills({ label, options, value, onChange }) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map(({ key, label: name, count }) => {
        const chosen = key === value;
        const ink = chosen ? paint.paper : paint.ink;
        return (
          <PressTarget
            key={key}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(key)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <AppText as="strong" ink={ink}>
              {name}
              {count !== undefined && (
                <AppText ink={ink} style={styles.count}>{` ${formatNumber(count)}`}</AppText>
              )}
            </AppText>
          </PressTarget>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    gap: space.tight,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.tight,
    borderRadius: radius.panel,
  },
  pill: {
    ...controlBox,
    alignItems: 'center',
    maxWidth: '100%',
    minWidth: 68,
    paddingHorizontal: 14,
    borderRadius: 28,
  },
  chosen: { borderColor: paint.navy, backgroundColor: paint.navy },
  count: { fontWeight: '400' },
});
