import { dequal } from 'dequal';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useForm, useFormErrors, useFormFields } from '../../hooks/useEstimateForm';
import {
  applyPreset,
  choicesIn,
  presetEffects,
  restoreChoices,
} from '../../rules/form/presetChanges';
import { presetsByUse } from '../../rules/form/presets';
import { nameOfPreset } from '../../rules/pricing/settings';
import { JOB_TYPES } from '../../rules/trade';
import { changeForm, currentForm } from '../../store/estimate';
import { usePresetUses, useSettings } from '../../store/settings';
import { JOB_TYPE_ICONS } from '../../styles/stages';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { OptionCards } from '../common/fields/OptionCards';
import { Panel } from '../common/Panel';
import { Offer } from './Offer';
import { SaveFormAsPreset } from './PresetSaving';

// More than this many of the owner's own would push the area out of sight.
const MOST_IN_SIGHT = 6;

const JOB_TYPE_OPTIONS = Object.entries(JOB_TYPES).map(([key, title]) => ({
  key,
  title,
  icon: JOB_TYPE_ICONS[key],
}));

/** Says what a change of preset replaced, until the owner chooses anything else on a surface. */
function PresetEffects({ name, lines, before, after }) {
  const stands = useForm((form) => dequal(choicesIn(form), after));
  if (!stands) return null;
  return (
    <Offer
      label="What the job type changed"
      tone="caution"
      lines={[`${name} changed your choices.`, ...lines]}
    >
      <Button grow title="Keep my choices" onPress={() => changeForm(restoreChoices, before)} />
    </Offer>
  );
}

export function PresetPanel({ onPicked }) {
  const settings = useSettings();
  const { uses } = usePresetUses();
  const { jobType, presetId } = useFormFields('jobType', 'presetId');
  const errors = useFormErrors('jobType');
  const [effects, setEffects] = useState(null);
  const [showsAll, setShowsAll] = useState(false);
  const own = useMemo(() => presetsByUse(settings, uses), [settings, uses]);
  const shown = own.filter(({ id }, index) => showsAll || index < MOST_IN_SIGHT || id === presetId);

  function pickPreset(key) {
    const preset = settings.preset[key];
    const now = choicesIn(currentForm());
    // After trying several presets, the choices to go back to are still the owner's own.
    const isTrying = effects?.wasChosen && dequal(effects.after, now);
    const before = isTrying ? effects.before : now;
    changeForm(applyPreset, preset, settings);
    if (key !== presetId) {
      setEffects({
        name: nameOfPreset(preset),
        lines: presetEffects(before, currentForm(), settings),
        wasChosen: Object.values(before).some(({ condition }) => condition),
        before,
        after: choicesIn(currentForm()),
      });
    }
    setShowsAll(false);
    onPicked();
  }

  const cards = { value: presetId in settings.preset ? presetId : jobType, onChange: pickPreset };
  const aside = (
    <View style={styles.aside}>
      <SaveFormAsPreset />
    </View>
  );
  return (
    <Panel tight icon="hammer" title="Job type" aside={aside}>
      {shown.length > 0 && (
        <OptionCards
          pairs
          label="Your presets"
          options={shown.map(({ id, name }) => ({ key: id, title: name }))}
          {...cards}
        />
      )}
      {shown.length < own.length && (
        <Button
          look="link"
          title={`Show all ${own.length} of yours`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <FieldFrame error={errors.jobType}>
        <OptionCards label="Presets" options={JOB_TYPE_OPTIONS} {...cards} />
      </FieldFrame>
      {effects?.lines.length > 0 && <PresetEffects {...effects} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The heading is short, and this lets the link stay beside it on a small phone.
  aside: { marginLeft: -space.step },
});
