import { StyleSheet, View } from 'react-native';
import { readTypedPrice } from '../../../rules/form/mediaPrice';
import { formatRate } from '../../../rules/pricing/rateLabels';
import { BAG_LB } from '../../../rules/trade';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

const UNITS = { lb: 'per lb', bag: 'per bag', ton: 'per ton' };

function perPound(text, boughtBy) {
  const { value } = readTypedPrice({ text, boughtBy });
  if (boughtBy === 'lb' || !value) return null;
  return `That is ${formatRate('pricePerLb', value)}${boughtBy === 'bag' ? `, in a ${BAG_LB} lb bag` : ''}.`;
}

/** A price by the pound, bag or ton. `unit` is the field that holds which. */
export function MediaPriceField({ label, hint, unit, ...price }) {
  return (
    <TextField
      kind="number"
      label={label}
      prefix="$"
      hint={perPound(price.value, unit.value) ?? hint}
      after={
        <View style={styles.unit}>
          <SelectField bare label={`${label}, bought by`} options={UNITS} {...unit} />
        </View>
      }
      {...price}
    />
  );
}

const styles = StyleSheet.create({
  unit: { flexGrow: 1, flexBasis: 144 },
});
