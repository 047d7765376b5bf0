import { useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { applyPreset } from '../../rules/form/estimateChanges';
import { JOB_TYPES } from '../../rules/trade';
import { changeForm } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { JOB_TYPE_ICONS } from '../../styles/stages';
import { FieldFrame } from '../common/fields/FieldFrame';
import { OptionCards } from '../common/fields/OptionCards';
import { Panel } from '../common/Panel';

const OPTIONS = Object.entries(JOB_TYPES).map(([key, title]) => ({
  key,
  title,
  icon: JOB_TYPE_ICONS[key],
}));

export function PresetPanel({ onPicked }) {
  const presets = useSettings(({ preset }) => preset);
  const { jobType } = useFormFields('jobType');
  const errors = useFormErrors('jobType');

  function pickPreset(key) {
    changeForm(applyPreset, presets[key]);
    onPicked();
  }

  return (
    <Panel icon="hammer" title="Job type">
      <FieldFrame error={errors.jobType}>
        <OptionCards label="Presets" options={OPTIONS} value={jobType} onChange={pickPreset} />
      </FieldFrame>
    </Panel>
  );
}
