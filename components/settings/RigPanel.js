import { flowOf, nameOfNozzle, NOZZLE_PRESSURES, NOZZLES } from '../../rules/pricing/nozzle';
import { RATE_LABELS } from '../../rules/pricing/rateLabels';
import { formatNumber } from '../../rules/text/format';
import { SelectField } from '../common/fields/SelectField';
import { RateField } from '../common/fields/TextField';
import { Toggle } from '../common/fields/Toggle';
import { Panel } from '../common/Panel';

const optionsOf = (numbers, write) => Object.fromEntries(numbers.map((n) => [n, write(n)]));

const NOZZLE_OPTIONS = { ...optionsOf(NOZZLES, nameOfNozzle), '': 'Not set' };
const PRESSURE_OPTIONS = optionsOf(NOZZLE_PRESSURES, (psi) => `${psi} psi`);

/** The business's nozzle, and its working day. */
export function RigPanel({ field }) {
  const [nozzle, pressure] = [field('nozzle'), field('nozzlePsi')];
  const flow = flowOf({ nozzle: nozzle.value, nozzlePsi: pressure.value });
  return (
    <Panel icon="construct" title="Your rig and your day">
      <SelectField
        label="Nozzle"
        options={NOZZLE_OPTIONS}
        hint="An estimate says when its rates need more media an hour than this can pass."
        {...nozzle}
      />
      {Boolean(flow) && (
        <SelectField
          label="Nozzle pressure"
          options={PRESSURE_OPTIONS}
          hint={`It passes about ${formatNumber(flow)} lb an hour.`}
          {...pressure}
        />
      )}
      <RateField
        rate="hoursPerDay"
        hint="Hours of blasting, from which a job's days are counted."
        {...field('hoursPerDay')}
      />
      <Toggle
        label={RATE_LABELS.chargesEachDay.label}
        hint="Off, they are charged once however long the job is"
        {...field('chargesEachDay')}
      />
    </Panel>
  );
}
