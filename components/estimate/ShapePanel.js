import { Platform } from 'react-native';
import { TEXT_LIMITS } from '../../rules/limits';
import { inchesKey, SHAPES, sizesOf } from '../../rules/pricing/measure';
import { formatArea } from '../../rules/text/format';
import { FieldFrame } from '../common/fields/FieldFrame';
import { FieldPair } from '../common/fields/FieldPair';
import { OptionCards } from '../common/fields/OptionCards';
import { TextField } from '../common/fields/TextField';
import { Toggle } from '../common/fields/Toggle';
import { LineItem } from '../common/LineItem';
import { Panel } from '../common/Panel';
import { RemoveButton } from './ItemList';

const ENDS = ['No ends', '1 end', '2 ends'].map((title, key) => ({ key, title }));

// A number pad has no slash for 6 5/8. iOS has a keyboard that opens on its figures, and Android a phone pad with one.
const FRACTIONS = {
  inputMode: undefined,
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'phone-pad' }),
};

/** `part` is what `measure` made of this shape. */
export function ShapePanel({ shape, part, position, isNew, onChange, onRemove }) {
  const box = (key) => ({
    kind: 'number',
    value: shape.sizes[key] ?? '',
    maxLength: TEXT_LIMITS.number,
    onChange: (text) => onChange({ sizes: { ...shape.sizes, [key]: text } }),
  });

  function sizeField([key, { label, unit, limit }], index) {
    const first = { ...box(key), label, unit, autoFocus: isNew && index === 0 };
    const error = part.errors[key];
    if (limit === 'inches') return <TextField key={key} error={error} {...first} {...FRACTIONS} />;
    if (limit !== 'feet') return <TextField key={key} error={error} {...first} />;
    // "0" is on the way to "0 ft 6 in", so only text that cannot be a size is pointed out at once.
    const isStarted = /[^\s0.,]/.test(first.value + box(inchesKey(key)).value);
    return (
      <FieldFrame key={key} label={label} error={error} eager={isStarted}>
        <FieldPair narrow>
          <TextField bare {...first} />
          <TextField
            bare
            label={`${label}, inches`}
            unit="in"
            {...box(inchesKey(key))}
            {...FRACTIONS}
          />
        </FieldPair>
      </FieldFrame>
    );
  }

  return (
    <Panel
      tight
      icon="shapes"
      title={`${position}. ${SHAPES[shape.kind].label}`}
      aside={<RemoveButton iconOnly name={`shape ${position}`} onPress={onRemove} />}
    >
      {Object.entries(sizesOf(shape.kind)).map(sizeField)}
      {shape.kind === 'tank' && (
        <OptionCards
          label="Ends"
          options={ENDS}
          value={shape.ends}
          onChange={(ends) => onChange({ ends })}
        />
      )}
      <Toggle
        label="Take away"
        hint="A door, a window"
        value={shape.takeAway}
        onChange={(takeAway) => onChange({ takeAway })}
      />
      {part.areaSqft !== null && (
        <LineItem label={shape.takeAway ? 'Less' : 'Area'} amount={formatArea(part.areaSqft)} />
      )}
    </Panel>
  );
}
