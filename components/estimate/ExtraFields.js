import { reusedExtra } from '../../rules/form/extraForm';
import { formatMoney } from '../../rules/text/format';
import { FieldPair } from '../common/fields/FieldPair';
import { TextField } from '../common/fields/TextField';
import { Toggle } from '../common/fields/Toggle';
import { UsedBefore } from './UsedBefore';

// A long unit would leave no room for the price.
const perUnit = (unit) => (unit && unit !== 'each' && unit.length <= 6 ? `per ${unit}` : 'each');

const describe = ({ description, unitPrice, unit }) => [
  description,
  `${formatMoney(unitPrice)}${unit ? `/${unit}` : ''}`,
];

/** The fields of EXTRA_FORM in rules/form/extraForm.js, which `field(key)` supplies. */
export function ExtraFields({ field, autoFocus, focusOn = autoFocus && 'description' }) {
  const isDiscount = field('discount').value;

  function reuse(line) {
    for (const [key, value] of Object.entries(reusedExtra(line, field('unit').value)))
      field(key).onChange(value);
  }

  return (
    <>
      <TextField
        label="Description"
        autoFocus={focusOn === 'description'}
        {...field('description')}
      />
      {!field('unitPrice').value && (
        <UsedBefore
          kind="extra"
          text={field('description').value}
          describe={describe}
          onPick={reuse}
        />
      )}
      <FieldPair>
        <TextField kind="number" label="Quantity" {...field('quantity')} />
        <TextField label="Unit" placeholder="Optional" autoCapitalize="none" {...field('unit')} />
      </FieldPair>
      <TextField
        kind="number"
        label="Price"
        prefix={isDiscount ? '−$' : '$'}
        unit={perUnit(field('unit').value.trim())}
        autoFocus={focusOn === 'unitPrice'}
        {...field('unitPrice')}
      />
      <Toggle label="Discount" {...field('discount')} />
      <Toggle label="Taxed" {...field('taxable')} />
    </>
  );
}
