import { useSurfaceFields } from '../../hooks/useEstimateForm';
import { choose, rateInUse } from '../../rules/form/surfaceForm';
import { CHOICES } from '../../rules/pricing/surface';
import { formatRate, RATE_SOURCES } from '../../rules/pricing/rateLabels';
import { TABLE_OF_RATE } from '../../rules/pricing/settings';
import { COMPLEXITIES, CONDITIONS, LOOKS_LIKE } from '../../rules/trade';
import { changeSurface } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { FieldFrame } from '../common/fields/FieldFrame';
import { OptionCards } from '../common/fields/OptionCards';
import { KeepRateButton } from './Adjustments';

function RatedChoice({ id, title, names, rate, offersKeep }) {
  const settings = useSettings();
  const surface = useSurfaceFields(id, ...CHOICES, 'adjusted');
  const { choice } = TABLE_OF_RATE[rate];
  const chosen = surface[choice];
  const options = Object.entries(names).map(([key, name]) => {
    const { value } = rateInUse(choose(surface, { [choice]: key }), rate, settings);
    return {
      key,
      title: name,
      lines: [value === undefined ? 'Check the rate' : formatRate(rate, value)],
    };
  });
  return (
    <>
      <FieldFrame
        label={title}
        note={chosen && RATE_SOURCES[rateInUse(surface, rate, settings).source]}
        hint={LOOKS_LIKE[chosen]}
      >
        <OptionCards
          pairs
          label={title}
          options={options}
          value={chosen}
          onChange={(key) => changeSurface(id, choose, { [choice]: key })}
        />
      </FieldFrame>
      {offersKeep && <KeepRateButton id={id} rate={rate} />}
    </>
  );
}

/** The two choices that set a surface's working rates, each card with the rate that it would give. */
export function RatedChoices(props) {
  return (
    <>
      <RatedChoice title="Coating condition" names={CONDITIONS} rate="consumptionRate" {...props} />
      <RatedChoice title="Complexity" names={COMPLEXITIES} rate="productionRate" {...props} />
    </>
  );
}
