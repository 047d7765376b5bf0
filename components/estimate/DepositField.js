import { StyleSheet, View } from 'react-native';
import { SelectField } from '../common/fields/SelectField';
import { TextField } from '../common/fields/TextField';

const UNITS = { percent: 'percent', dollars: 'dollars' };

/** The fields `deposit` and `depositBy`, which `field(key)` supplies. */
export function DepositField({ field, label = 'Deposit' }) {
  const by = field('depositBy');
  return (
    <TextField
      kind="number"
      label={label}
      placeholder="None"
      {...(by.value === 'dollars' ? { prefix: '$' } : { unit: '%' })}
      after={
        <View style={styles.unit}>
          <SelectField bare label={`${label}, in`} options={UNITS} {...by} />
        </View>
      }
      {...field('deposit')}
    />
  );
}

const styles = StyleSheet.create({
  unit: { flexGrow: 1, flexBasis: 130 },
});
