import { StyleSheet, View } from 'react-native';
import { paint, controlBox, radius, space } from '../../../styles/theme';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { PressTarget } from '../PressTarget';
import { AppText } from '../AppText';

/** One choice among `options`, each `{ key, title, icon, lines }`. `pairs` sets them two to a row. */
export function OptionCards({ label, options, value, onChange, pairs }) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(({ key, title, icon, lines = [] }) => {
        const chosen = key === value;
        const ink = chosen ? paint.action : paint.ink;
        return (
          <PressTarget
            key={key}
            role="radio"
            aria-checked={chosen}
            label={[title, ...lines].join(', ')}
            onPress={() => onChange(key)}
            style={[styles.option, pairs && styles.half, chosen && styles.chosen]}
          >
            {icon && <Icon name={icon} ink={ink} size={24} />}
            <AppText as="strong" ink={ink} centered>
              {title}
            </AppText>
            {lines.map((line, index) => (
              <AppText key={line} ink={ink} quiet={!chosen && index > 0} centered>
                {line}
              </AppText>
            ))}
            {chosen && (
              <View style={styles.check}>
                <Icon name="checkmark" ink={paint.paper} size={18} />
              </View>
            )}
          </PressTarget>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  option: {
    ...controlBox,
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.tight,
  },
  half: { flexBasis: '45%' },
  chosen: {
    borderColor: paint.action,
    backgroundColor: paint.actionTint,
    boxShadow: `0 0 0 1px ${paint.action}`,
  },
  check: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: paint.action,
  },
});
