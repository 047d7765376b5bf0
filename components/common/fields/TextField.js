import { useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { RATE_LABELS } from '../../../rules/pricing/rateLabels';
import { commaReading } from '../../../rules/text/numbers';
import { paint, controlBox, space, TARGET, tone, type } from '../../../styles/theme';
import { FormContext } from '../FormScroll';
import { Icon } from '../Icon';
import { FieldFrame } from './FieldFrame';
import { Fill, Row } from '../layout';
import { selectText } from './selectText';
import { AppText } from '../AppText';
import { showFailure } from '../Toasts';

// "1," on the way to "1,200" is no error, but a number left wrong should say why without a tap elsewhere.
const PAUSE_MS = 900;

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  number: { inputMode: 'decimal' },
  search: { enterKeyHint: 'search', autoCapitalize: 'none', autoCorrect: false },
};

/**
 * A text box. `bare` hides the label where a panel's title already says it. `before` and `after`
 * sit beside the box. The text is never reformatted.
 */
export function TextField({
  ref,
  label,
  note,
  bare,
  value,
  onChange,
  onLeave,
  error,
  submitted,
  hint,
  kind = 'text',
  icon,
  prefix,
  unit,
  large,
  multiline,
  short,
  before,
  after,
  ...props
}) {
  const { submitted: pageSubmitted, reveal, blur } = useContext(FormContext);
  const frame = useRef(null);
  const input = useRef(null);
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState(false);
  const [settled, setSettled] = useState(null);
  const eager = submitted || settled === value;
  const showsError = Boolean(error) && (eager || pageSubmitted);

  useImperativeHandle(ref, () => input.current, []);

  useEffect(() => {
    if (kind !== 'number' || !typed || !error) return undefined;
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [kind, typed, error, value]);

  useEffect(() => {
    if (focused) reveal(frame);
  }, [focused, showsError, reveal]);

  return (
    <FieldFrame
      ref={frame}
      label={!bare && label}
      note={note}
      hint={[kind === 'number' && commaReading(value), hint].filter(Boolean).join(' ')}
      error={error}
      eager={eager}
    >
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
          {prefix && (
            <AppText quiet={!showsError} style={styles.affix}>
              {prefix}
            </AppText>
          )}
          <Fill style={styles.slot}>
            <TextInput
              ref={input}
              aria-label={label}
              aria-invalid={showsError}
              value={value}
              multiline={multiline}
              // On iOS this also puts a Done key above the number pad, which has none.
              enterKeyHint={multiline ? undefined : 'done'}
              placeholderTextColor={paint.quietInk}
              style={[
                styles.typing,
                large && styles.large,
                multiline && styles.paragraph,
                short && styles.short,
              ]}
              onChangeText={(text) => {
                setTyped(true);
                onChange(text)?.catch?.(showFailure);
              }}
              onFocus={() => {
                setFocused(true);
                // A glove cannot place a caret, so typing replaces the number.
                if (kind === 'number' && value) selectText(input.current, value);
              }}
              onBlur={() => {
                setFocused(false);
                blur(frame);
                if (typed) setSettled(value);
                onLeave?.();
              }}
              {...KEYBOARDS[kind]}
              {...props}
            />
          </Fill>
          {unit && (
            <AppText quiet={!showsError} style={styles.affix}>
              {unit}
            </AppText>
          )}
        </Row>
        {after}
      </Row>
    </FieldFrame>
  );
}

/** One of the rates, with its own name and units. */
export function RateField({ rate, ...props }) {
  return <TextField kind="number" {...RATE_LABELS[rate]} {...props} />;
}

export function SearchField(props) {
  return <TextField bare kind="search" icon="search" placeholder={props.label} {...props} />;
}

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
