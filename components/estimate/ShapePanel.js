import { formatArea } from '../../rules/text/format';
import { TEXT_LIMITS } from '../../rules/limits';
import { SHAPES, sizesOf } from '../../rules/pricing/measure';
import { IconButton } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { LineItem } from '../common/LineItem';
import { OptionCards } from '../common/fields/OptionCards';
import { Panel } from '../common/Panel';
import { Toggle } from '../common/fields/Toggle';

const ENDS = ['No ends', '1 end', '2 ends'].map((title, key) => ({ key, title }));

/** `part` is what `measure` made of this shape. */
export function ShapePanel({ shape, part, position, isNew, onChange, onRemove }) {
  const title = `${position}. ${SHAPES[shape.kind].label}`;
  return (
    <Panel
      icon="shapes"
      title={title}
      aside={
        <IconButton icon="trash-outline" label={`Remove shape ${position}`} onPress={onRemove} />
      }
    >
      {Object.entries(sizesOf(shape.kind)).map(([key, { label, unit }], index) => (
        <TextField
          key={key}
          kind="number"
          label={label}
          unit={unit}
          autoFocus={isNew && index === 0}
          value={shape.sizes[key] ?? ''}
          error={part.errors[key]}
          maxLength={TEXT_LIMITS.number}
          onChange={(text) => onChange({ sizes: { ...shape.sizes, [key]: text } })}
        />
      ))}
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
