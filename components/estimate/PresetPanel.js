import { useState } from 'react';
import { useForm, useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import { withFields } from '../../rules/form/estimateForm';
import { applyPreset, presetEffects, presetPart } from '../../rules/form/presetChanges';
import { JOB_TYPES } from '../../rules/trade';
import { changeForm, changeSurface, currentForm } from '../../store/estimate';
import { useSettings } from '../../store/settings';
import { JOB_TYPE_ICONS } from '../../styles/stages';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { OptionCards } from '../common/fields/OptionCards';
import { Panel } from '../common/Panel';
import { Offer } from './Offer';

const OPTIONS = Object.entries(JOB_TYPES).map(([key, title]) => ({
  key,
  title,
  icon: JOB_TYPE_ICONS[key],
}));

const isAsLeft = (left, surface) =>
  Object.entries(presetPart(left)).every(([key, value]) => surface[key] === value);

/** Says what a change of job type replaced, until the owner chooses anything else on that surface. */
function PresetEffects({ jobType, before, after }) {
  const lines = presetEffects(before, after, useSettings());
  const stands = useForm(({ surfaces: [surface] }) => isAsLeft(after, surface));
  if (!stands || lines.length === 0) return null;
  return (
    <Offer
      label="What the job type changed"
      tone="caution"
      lines={[`${JOB_TYPES[jobType]} changed your choices.`, ...lines]}
    >
      <Button
        grow
        title="Keep my choices"
        onPress={() => changeSurface(before.id, withFields, presetPart(before))}
      />
    </Offer>
  );
}

export function PresetPanel({ onPicked }) {
  const presets = useSettings(({ preset }) => preset);
  const { jobType } = useFormFields('jobType');
  const errors = useFormErrors('jobType');
  const [effects, setEffects] = useState(null);

  function pickPreset(key) {
    const [surface] = currentForm().surfaces;
    // After trying several job types, the choices to go back to are still the owner's own.
    const isTrying = effects?.before.condition && isAsLeft(effects.after, surface);
    const before = isTrying ? effects.before : surface;
    changeForm(applyPreset, presets[key]);
    if (key !== jobType) setEffects({ before, after: currentForm().surfaces[0] });
    onPicked();
  }

  return (
    <Panel icon="hammer" title="Job type">
      <FieldFrame error={errors.jobType}>
        <OptionCards label="Presets" options={OPTIONS} value={jobType} onChange={pickPreset} />
      </FieldFrame>
      {effects && <PresetEffects jobType={jobType} {...effects} />}
    </Panel>
  );
}
