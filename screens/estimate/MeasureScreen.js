import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { ShapePanel } from '../../components/estimate/ShapePanel';
import { Reading, TotalBar } from '../../components/estimate/TotalBar';
import { useFormFields } from '../../hooks/useEstimateForm';
import { setShapes } from '../../rules/form/estimateChanges';
import { countOf, formatArea } from '../../rules/text/format';
import { MAX_SHAPES } from '../../rules/limits';
import { measure, newShape, SHAPES } from '../../rules/pricing/measure';
import { refuseUnless } from '../../rules/refusal';
import { changeForm } from '../../store/estimate';

function waitingFor(shapes, areaSqft) {
  if (shapes.length === 0) return 'Add a shape';
  return areaSqft === null ? 'Enter each size' : 'More is taken away than added';
}

export function MeasureScreen({ navigation }) {
  const { shapes } = useFormFields('shapes');
  const [attempts, setAttempts] = useState(0);
  const [addedAt, setAddedAt] = useState(null);
  const { parts, areaSqft } = measure(shapes);
  const update = (next) => changeForm(setShapes, next);

  function add(kind) {
    refuseUnless(
      shapes.length < MAX_SHAPES,
      `An estimate holds ${MAX_SHAPES} shapes at most. Use Quantity for repeats.`,
    );
    setAddedAt(shapes.length);
    setAttempts(0);
    update([...shapes, newShape(kind)]);
  }

  function finish() {
    if (shapes.length > 0 && areaSqft === null) return setAttempts(attempts + 1);
    update(shapes);
    return navigation.goBack();
  }

  const footer = (
    <TotalBar actionTitle="Done" onAction={finish}>
      <Reading
        label="Measured area"
        caption={countOf(shapes.length, 'shape')}
        figure={areaSqft > 0 && formatArea(areaSqft)}
        waitingFor={waitingFor(shapes, areaSqft)}
      />
    </TotalBar>
  );

  return (
    <Page title="Measure" attempts={attempts} footer={footer}>
      {shapes.map((shape, index) => (
        <ShapePanel
          key={index}
          shape={shape}
          part={parts[index]}
          position={index + 1}
          isNew={index === addedAt}
          onChange={(changes) =>
            update(shapes.map((other) => (other === shape ? { ...shape, ...changes } : other)))
          }
          onRemove={() => update(shapes.filter((other) => other !== shape))}
        />
      ))}
      <Panel icon="add" title="Add a shape">
        <Row wrap>
          {Object.entries(SHAPES).map(([kind, { label }]) => (
            <Button key={kind} grow title={label} onPress={() => add(kind)} />
          ))}
        </Row>
      </Panel>
    </Page>
  );
}
