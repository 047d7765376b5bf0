import { useState } from 'react';
import { paint, controlBox, space, type } from '../../../styles/theme';
import { FieldFrame } from './FieldFrame';
import { showFailure } from '../Toasts';

const [EARLIEST, LATEST] = ['2000-01-01', '2999-12-31'];

/** A YYYY-MM-DD day, in the browser's own control. */
export function DayField({ label, value, error, onChange }) {
  // The control reports each digit of a year as it is typed: 0002, 0020, 0202.
  const [typing, setTyping] = useState(null);

  async function change({ target }) {
    setTyping(target.value);
    if (!target.value || !target.validity.valid) return;
    await onChange(target.value)?.catch(showFailure);
    if (document.activeElement !== target) setTyping(null);
  }

  return (
    <FieldFrame eager label={label} error={error}>
      <input
        type="date"
        aria-label={label}
        min={EARLIEST}
        max={LATEST}
        value={typing ?? value ?? ''}
        onChange={change}
        onBlur={() => setTyping(null)}
        style={STYLE}
      />
    </FieldFrame>
  );
}

const STYLE = {
  ...controlBox,
  ...type.body,
  boxSizing: 'border-box',
  width: '100%',
  borderStyle: 'solid',
  paddingInline: space.step,
  fontFamily: 'Roboto, system-ui, sans-serif',
  color: paint.ink,
};
