import { useNavigation } from '@react-navigation/native';
import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { measuredNote } from '../../rules/pricing/measure';
import { setFields } from '../../store/estimate';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';

// Apart from its panel, so that a keystroke redraws neither that nor the Measure button.
function AreaField(props) {
  const { area, shapes } = useFormFields('area', 'shapes');
  const errors = useFormErrors('area');
  return (
    <TextField
      bare
      large
      kind="number"
      label="Area in sq ft"
      unit="sq ft"
      value={area}
      error={errors.area}
      hint={measuredNote(shapes, area)}
      onChange={(text) => setFields({ area: text })}
      {...props}
    />
  );
}

export function AreaPanel({ inputRef, onDone }) {
  const navigation = useNavigation();
  return (
    <Panel icon="resize" title="Surface area">
      <AreaField
        ref={inputRef}
        onSubmitEditing={onDone}
        after={
          <Button
            grow
            look="tinted"
            icon="calculator"
            title="Measure"
            onPress={() => navigation.navigate('Measure')}
          />
        }
      />
    </Panel>
  );
}
