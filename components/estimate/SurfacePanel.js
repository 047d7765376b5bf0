import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState } from 'react';
import { useForm, useItemErrors, useSurfaceFields } from '../../hooks/useEstimateForm';
import { findItem, withFields } from '../../rules/form/lists';
import { areaSummary } from '../../rules/form/summaries';
import { isBlankSurface, typeArea } from '../../rules/form/surfaceForm';
import { originalOf } from '../../rules/form/otherWays';
import { formatArea } from '../../rules/text/format';
import { COMPLEXITIES, CONDITIONS } from '../../rules/trade';
import { changeSurface, currentSurface, offerAnotherWay } from '../../store/estimate';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';
import { FinishChoice } from './FinishChoice';
import { MediaChoice } from './MediaChoice';
import { RatedChoice } from './RatedChoice';
import { Suggestion } from './Suggestion';
import { OptionalSurface, OtherWayPrice, RemoveSurfaceButton } from './SurfaceOptions';
import { UsedBefore } from './UsedBefore';

// Apart from its panel, so that a keystroke redraws neither that nor the Measure button.
function AreaField({ id, ...props }) {
  const field = useForm((form, settings) => areaSummary(form, settings, id));
  return (
    <TextField
      large
      kind="number"
      label="Area in sq ft"
      unit="sq ft"
      onChange={(text) => changeSurface(id, typeArea, text)}
      {...field}
      {...props}
    />
  );
}

function NameField({ id, autoFocus, isOtherWay }) {
  const { name = '' } = useSurfaceFields(id, 'name');
  const errors = useItemErrors(id, 'name');
  // The offers stay for as long as the name is the last thing typed, so they never move the area's field.
  const [offers, setOffers] = useState(autoFocus);
  const rename = (text) => changeSurface(id, withFields, { name: text });

  function reuse(line) {
    rename(line.name);
    changeSurface(id, typeArea, String(line.areaSqft));
    setOffers(false);
  }

  return (
    <>
      <TextField
        label="Surface name"
        placeholder={isOtherWay ? 'The same' : 'Optional'}
        autoFocus={autoFocus}
        value={name}
        error={errors.name}
        onChange={(text) => {
          rename(text);
          setOffers(true);
        }}
      />
      {offers && !isOtherWay && (
        <UsedBefore
          kind="surface"
          text={name}
          describe={(line) => [line.name, formatArea(line.areaSqft)]}
          onPick={reuse}
        />
      )}
    </>
  );
}

// Typing its area redraws the rows of its other ways, and must not redraw all of this with them.
export const SurfacePanel = memo(function SurfacePanel({ id, index, isAlone, areaRef }) {
  const navigation = useNavigation();
  const priceRef = useRef(null);
  const [opening] = useState(() => currentSurface(id));
  const [isNaming, setIsNaming] = useState(false);
  const hasName =
    !isAlone || isNaming || Boolean(opening.name) || Boolean(currentSurface(id)?.name);
  const isOtherWay = useForm((form) =>
    Boolean(originalOf(form.surfaces, findItem(form, 'surfaces', id))),
  );
  const { optional } = useSurfaceFields(id, 'optional');

  const aside = isAlone ? (
    !hasName && (
      <Button
        look="link"
        title="Name it"

        onPress={() => setIsNaming(true)}
      />
    )
  ) : (
    <RemoveSurfaceButton id={id} index={index} />
  );
  return (
    <Panel
      tight={Boolean(aside)}
      icon="resize"
      title={isAlone ? 'Surface area' : isOtherWay ? 'Another way' : `Surface ${index + 1}`}
      aside={aside}
    >
      {hasName && (
        <NameField
          id={id}
          isOtherWay={isOtherWay}
          autoFocus={isNaming || (!isAlone && isBlankSurface(opening))}
        />
      )}
      {isOtherWay ? (
        <OtherWayPrice id={id} working="Its area follows that surface's." />
      ) : (
        <AreaField
          id={id}
          bare={!hasName}
          ref={areaRef}
          onSubmitEditing={() => priceRef.current?.focus()}
          after={
            <Button
              grow
              look="tinted"
              icon="calculator"
              title="Measure"
              onPress={() => navigation.navigate('Measure', { surfaceId: id })}
            />
          }
        />
      )}
      <MediaChoice id={id} priceRef={priceRef} />
      <RatedChoice id={id} title="Coating condition" names={CONDITIONS} rate="consumptionRate" />
      <RatedChoice id={id} title="Complexity" names={COMPLEXITIES} rate="productionRate" />
      <Suggestion id={id} />
      <FinishChoice id={id} price={isOtherWay && <OtherWayPrice id={id} />}>
        {(!optional || isOtherWay) && (
          <Button grow title="Offer another way" onPress={() => offerAnotherWay(id)} />
        )}
      </FinishChoice>
      {!isOtherWay && <OptionalSurface id={id} />}
    </Panel>
  );
});
