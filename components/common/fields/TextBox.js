import { createContext, memo, useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { controlBox, paint, space, TARGET, tone, type } from '../../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Fill, Row } from '../layout';
import { FieldFrame } from './FieldFrame';

/** The TextInput's props. They pass around the box, so that a keystroke redraws the input alone. */
export const InputProps = createContext(null);

export const BOX_PROPS = ['note', 'icon', 'prefix', 'unit', 'large', 'short', 'before', 'after'];

function Input({ large, short }) {
  const props = useContext(InputProps);
  return (
    <TextInput
      placeholderTextColor={paint.quietInk}
      style={[
        styles.typing,
        large && styles.large,
        props.multiline && styles.paragraph,
        short && styles.short,
      ]}
      {...props}
    />
  );
}

/** All that is drawn of a TextField. `before` and `after` sit beside the box. */
export const TextBox = memo(function TextBox({
  icon,
  prefix,
  unit,
  large,
  short,
  before,
  after,
  focused,
  showsError,
  ...frame
}) {
  const affix = (text) =>
    Boolean(text) && (
      <AppText quiet={!showsError} style={styles.affix}>
        {text}
      </AppText>
    );
  return (
    <FieldFrame eager={showsError} {...frame}>
      <Row wrap>
        {before}
        <Row
          style={[
            styles.box,
            large && styles.wide,
            focused && styles.focused,
            showsError && styles.wrong,
          ]}
        >
          {icon && <Icon name={icon} />}
          {affix(prefix)}
          <Fill style={styles.slot}>
            <Input large={large} short={short} />
          </Fill>
          {affix(unit)}
        </Row>
        {after}
      </Row>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  box: { ...controlBox, flexGrow: 100, flexBasis: 112, gap: 6, paddingHorizontal: space.step },
  wide: { flexBasis: 168 },
  focused: { borderColor: paint.action, boxShadow: `0 0 0 1.5px ${paint.action}` },
  wrong: { borderColor: tone.bad.edge, backgroundColor: tone.bad.tint },
  affix: { flexShrink: 0 },
  slot: { minWidth: TARGET, minHeight: TARGET },
  typing: {
    ...type.body,
    minHeight: TARGET,
    padding: 0,
    color: paint.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { fontSize: 26, fontWeight: '800' },
  paragraph: { minHeight: 112, paddingVertical: space.step, textAlignVertical: 'top' },
  short: { minHeight: 68 },
});
