import { useFormFields } from '../../hooks/useEstimateForm';
import { choose } from '../../rules/form/estimateChanges';
import { formatRate } from '../../rules/pricing/rateLabels';
import { consumptionOf, productionOf } from '../../rules/pricing/settings';
import { COMPLEXITIES, CONDITIONS, LOOKS_LIKE } from '../../rules/trade';
import { changeForm } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { OptionCards } from '../common/fields/OptionCards';
import { Panel } from '../common/Panel';

function RatedPanel({ choice, icon, title, names, rate, rateOf }) {
  const settings = useSettings();
  const form = useFormFields(choice);
  const options = Object.entries(names).map(([key, name]) => ({
    key,
    title: name,
    lines: [formatRate(rate, rateOf(settings, key)), LOOKS_LIKE[key]],
  }));
  return (
    <Panel icon={icon} title={title}>
      <OptionCards
        pairs
        label={title}
        options={options}
        value={form[choice]}
        onChange={(key) => changeForm(choose, { [choice]: key })}
      />
    </Panel>
  );
}

export function SurfacePanels() {
  return (
    <>
      <RatedPanel
        choice="condition"
        icon="layers"
        title="Coating condition"
        names={CONDITIONS}
        rate="consumptionRate"
        rateOf={consumptionOf}
      />
      <RatedPanel
        choice="complexity"
        icon="construct"
        title="Complexity"
        names={COMPLEXITIES}
        rate="productionRate"
        rateOf={productionOf}
      />
    </>
  );
}
