import { StyleSheet, View } from 'react-native';
import { useForm, useItemErrors, useSurfaceFields } from '../../hooks/useEstimateForm';
import { typeEffort } from '../../rules/form/estimateForm';
import { choose } from '../../rules/form/surfaceForm';
import { mapValues } from '../../rules/objects';
import { AS_USUAL_PCT, effortOf } from '../../rules/pricing/settings';
import { FINISHES } from '../../rules/trade';
import { changeForm, changeSurface } from '../../store/estimate';
import { Button } from '../common/Button';
import { SelectField } from '../common/fields/SelectField';
import { TextField } from '../common/fields/TextField';
import { Row } from '../common/layout';

const NAMES = mapValues(FINISHES, ({ name }) => name);

/** Asked the first time that a finish is used. */
function Effort({ id, finish }) {
  const text = useForm(
    ({ efforts }, settings) => efforts[finish] ?? (effortOf(settings, finish) ? null : ''),
  );
  const errors = useItemErrors(id, 'effort');
  if (text === null) return null;
  const type = (typed) => changeForm(typeEffort, finish, typed);
  return (
    <TextField
      kind="number"
      label={`How long does ${FINISHES[finish].grade} take, beside your usual work?`}
      unit="%"
      hint="200% is twice the time and media, and 50% is half. Save keeps it in Rate tables."
      value={text}
      error={errors.effort}
      onChange={type}
      after={<Button grow title="The same" onPress={() => type(String(AS_USUAL_PCT))} />}
    />
  );
}

/** `children` share its row until a finish is chosen. `price` is a line that the finish moves. */
export function FinishChoice({ id, price, children }) {
  const { finish } = useSurfaceFields(id, 'finish');
  const picker = (
    <SelectField
      bare
      label="Finish"
      options={{ none: finish ? 'No finish' : 'Add finish', ...NAMES }}
      value={finish ?? 'none'}
      hint={FINISHES[finish]?.meaning}
      onChange={(key) => changeSurface(id, choose, { finish: key === 'none' ? null : key })}
    />
  );
  return (
    <>
      <Row wrap>
        <View style={styles.picker}>{picker}</View>
        {!finish && children}
      </Row>
      {finish && <Effort key={finish} id={id} finish={finish} />}
      {price}
      {finish && children}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
