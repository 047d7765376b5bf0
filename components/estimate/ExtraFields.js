import { typedExtra } from '../../rules/form/extraForm';
import { omit } from '../../rules/objects';
import { formatMoney } from '../../rules/text/format';
import { FieldPair } from '../common/fields/FieldPair';
import { TextField } from '../common/fields/TextField';
import { Toggle } from '../common/fields/Toggle';
import { UsedBefore } from './UsedBefore';

const describe = ({ description, unitPrice, unit }) => [
  description,
  `${formatMoney(unitPrice)}${unit ? `/${unit}` : ''}`,
];

/** The fields of EXTRA_FORM in rules/form/extraForm.js, which `field(key)` supplies. */
export function ExtraFields({ field, autoFocus }) {
  const isDiscount = field('discount').value;

  // The quantity belongs to this job, so it stays as typed.
  function reuse(line) {
    for (const [key, value] of Object.entries(omit(typedExtra(line), ['quantity'])))
      field(key).onChange(value);
  }

  return (
    <>
      <TextField label="Description" autoFocus={autoFocus} {...field('description')} />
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
        unit="each"
        {...field('unitPrice')}
      />
      <Toggle label="Discount" {...field('discount')} />
      <Toggle label="Taxed" {...field('taxable')} />
    </>
  );
}
