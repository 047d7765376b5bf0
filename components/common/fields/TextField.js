import { memo, useContext, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { omit, pick } from '../../../rules/objects';
import { RATE_LABELS } from '../../../rules/pricing/rateLabels';
import { commaReading } from '../../../rules/text/numbers';
import { acceptFieldTap, endTapWait } from '../doubleTap';
import { FormContext } from '../FormScroll';
import { selectText } from './selectText';
import { BOX_PROPS, InputProps, TextBox } from './TextBox';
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
 * A TextInput in a TextBox, which between them take any other props. `bare` hides the label where a
 * panel's title already says it. The text is never reformatted.
 */
export const TextField = memo(function TextField({
  ref,
  label,
  bare,
  value,
  onChange,
  onLeave,
  error,
  submitted,
  hint,
  kind = 'text',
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

  const inputProps = {
    ref: input,
    'aria-label': label,
    'aria-invalid': showsError,
    value,
    // On iOS this also puts a Done key above the number pad, which has none.
    enterKeyHint: props.multiline ? undefined : 'done',
    onPress: acceptFieldTap,
    onChangeText(text) {
      endTapWait();
      setTyped(true);
      onChange(text)?.catch?.(showFailure);
    },
    onFocus() {
      setFocused(true);
      // A glove cannot place a caret, so typing replaces the number.
      if (kind === 'number' && value) selectText(input.current, value);
    },
    onBlur() {
      setFocused(false);
      blur(frame);
      if (typed) setSettled(value);
      onLeave?.();
    },
    ...KEYBOARDS[kind],
    ...omit(props, BOX_PROPS),
  };

  return (
    <InputProps value={inputProps}>
      <TextBox
        ref={frame}
        label={!bare && label}
        hint={[kind === 'number' && commaReading(value), hint].filter(Boolean).join(' ')}
        {...{ error, focused, showsError, ...pick(props, BOX_PROPS) }}
      />
    </InputProps>
  );
});

/** One of the rates, with its own name and units. */
export function RateField({ rate, ...props }) {
  return <TextField kind="number" {...RATE_LABELS[rate]} {...props} />;
}

export function SearchField(props) {
  return <TextField bare kind="search" icon="search" placeholder={props.label} {...props} />;
}
