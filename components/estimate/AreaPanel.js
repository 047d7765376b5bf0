import { useNavigation } from '@react-navigation/native';
import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { measuredNote } from '../../rules/measure';
import { setFields } from '../../store/estimate';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Panel } from '../common/Panel';

export function AreaPanel({ inputRef, onDone }) {
  const navigation = useNavigation();
  const { area, shapes } = useFormFields('area', 'shapes');
  const errors = useFormErrors('area');
  return (
    <Panel icon="resize" title="Surface area">
      <Field
        ref={inputRef}
        bare
        large
        kind="number"
        label="Area in sq ft"
        unit="sq ft"
        value={area}
        error={errors.area}
        hint={measuredNote(shapes, area)}
        onChange={(text) => setFields({ area: text })}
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
