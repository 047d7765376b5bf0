import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useItemErrors, useSurfaceFields } from '../../hooks/useEstimateForm';
import { withFields } from '../../rules/form/estimateForm';
import { areaSummary } from '../../rules/form/summaries';
import { isBlankSurface, typeArea } from '../../rules/form/surfaceForm';
import { SURFACE_RATES } from '../../rules/pricing/surface';
import { formatArea } from '../../rules/text/format';
import { changeSurface, currentSurface, useEstimateView } from '../../store/estimate';
import { Button } from '../common/Button';
import { TextField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';
import { RemoveButton } from '../common/RemovableList';
import { RatesButton, SurfaceRates } from './Adjustments';
import { MediaChoice } from './MediaChoice';
import { RatedChoices } from './RatedChoices';
import { Suggestion } from './Suggestion';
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

function NameField({ id, autoFocus }) {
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
        placeholder="Optional"
        autoFocus={autoFocus}
        value={name}
        error={errors.name}
        onChange={(text) => {
          rename(text);
          setOffers(true);
        }}
      />
      {offers && (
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

/** A lone surface has its rates under Price, with the rest. One of several has them here. */
function OwnRates({ id }) {
  const shown = useEstimateView(({ showsSurfaceRates }) => showsSurfaceRates);
  const hasError = Object.values(useItemErrors(id, ...SURFACE_RATES)).some(Boolean);
  return (
    <>
      <RatesButton of="this surface's" setting="showsSurfaceRates" hasError={hasError} />
      {shown && <SurfaceRates id={id} />}
    </>
  );
}

export function SurfacePanel({ id, index, isAlone, areaRef, onRemove }) {
  const navigation = useNavigation();
  const priceRef = useRef(null);
  const [opening] = useState(() => currentSurface(id));
  const [isNaming, setIsNaming] = useState(false);
  const hasName =
    !isAlone || isNaming || Boolean(opening.name) || Boolean(currentSurface(id)?.name);
  const showsRates = useEstimateView((view) =>
    isAlone ? view.showsRates : view.showsSurfaceRates,
  );

  const aside = isAlone ? (
    !hasName && (
      <Button
        look="link"
        title="Name it"

        onPress={() => setIsNaming(true)}
      />
    )
  ) : (
    <RemoveButton name={`surface ${index + 1}`} onPress={onRemove} />
  );
  return (
    <Panel
      tight={Boolean(aside)}
      icon="resize"
      title={isAlone ? 'Surface area' : `Surface ${index + 1}`}
      aside={aside}
    >
      {hasName && (
        <NameField id={id} autoFocus={isNaming || (!isAlone && isBlankSurface(opening))} />
      )}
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
      <MediaChoice id={id} priceRef={priceRef} />
      <RatedChoices id={id} offersKeep={!showsRates} />
      <Suggestion id={id} />
      {!isAlone && <OwnRates id={id} />}
    </Panel>
  );
}
