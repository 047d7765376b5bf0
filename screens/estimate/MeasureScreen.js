import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { FieldFrame } from '../../components/common/fields/FieldFrame';
import { Row } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { ItemList } from '../../components/estimate/ItemList';
import { Offer } from '../../components/estimate/Offer';
import { ShapePanel } from '../../components/estimate/ShapePanel';
import { Reading, TotalBar } from '../../components/estimate/TotalBar';
import { useForm } from '../../hooks/useEstimateForm';
import {
  changeItem,
  findItem,
  insertItem,
  putBackItem,
  removeItem,
  withFields,
} from '../../rules/form/lists';
import { followShapes, isTyped } from '../../rules/form/surfaceForm';
import { measure, newShape, SHAPES } from '../../rules/pricing/measure';
import { countOf, formatArea } from '../../rules/text/format';
import { changeSurface } from '../../store/estimate';

function waitingFor(shapes, { isFinished, soFar }) {
  if (shapes.length === 0) return 'Add a shape';
  if (!isFinished) return 'Enter each size';
  return soFar < 0 ? 'More is taken away than added' : 'Check the sizes';
}

/** Params: `surfaceId`, of the estimate being typed. */
export function MeasureScreen({ navigation, route }) {
  const { surfaceId } = route.params;
  const surface = useForm((form) => findItem(form, 'surfaces', surfaceId));
  const [attempts, setAttempts] = useState(0);
  const [addedId, setAddedId] = useState(null);
  const { shapes, area } = surface;
  const measured = measure(shapes);
  const { parts, areaSqft, problem, isFinished } = measured;
  const change = (how, ...args) => changeSurface(surfaceId, how, 'shapes', ...args);

  function add(kind) {
    const id = randomUUID();
    change(insertItem, newShape(kind, id));
    setAddedId(id);
    setAttempts(0);
  }

  const footer = (
    <TotalBar
      actionTitle="Done"
      onAction={() => (problem ? setAttempts(attempts + 1) : navigation.goBack())}
    >
      <Reading
        label="Measured area"
        caption={countOf(shapes.length, 'shape')}
        figure={areaSqft && formatArea(areaSqft)}
        waitingFor={waitingFor(shapes, measured)}
      />
    </TotalBar>
  );

  return (
    <Page title="Measure" attempts={attempts} footer={footer}>
      <ItemList
        list="shapes"
        removed={surface.removed}
        ids={shapes.map(({ id }) => id)}
        nameOf={(shape, index) => `shape ${index + 1}, ${SHAPES[shape.kind].label}`}
        onPutBack={(shape) => change(putBackItem, shape)}
      >
        {(id, index) => (
          <ShapePanel
            shape={shapes[index]}
            part={parts[index]}
            position={index + 1}
            isNew={id === addedId}
            onChange={(fields) => change(changeItem, id, withFields, fields)}
            onRemove={() => change(removeItem, id)}
          />
        )}
      </ItemList>
      {isFinished && problem && <FieldFrame eager error={problem} />}
      {areaSqft && isTyped(surface) && area !== String(areaSqft) && (
        <Offer
          label="Typed area"
          lines={['The area was typed by hand.', 'It stays until you change a shape.']}
        >
          <Button
            grow
            title={`Use ${formatArea(areaSqft)}`}
            onPress={() => changeSurface(surfaceId, followShapes)}
          />
        </Offer>
      )}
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
