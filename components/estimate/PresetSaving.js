import { useState } from 'react';
import { useFormSettings } from '../../hooks/useEstimateForm';
import { usePresetForm } from '../../hooks/usePresetForm';
import { formOfJob, presetNamed, ratesAsItWent } from '../../rules/form/presets';
import { formatRate } from '../../rules/pricing/rateLabels';
import { refuseUnless } from '../../rules/refusal';
import { currentForm, setFields, useEstimate } from '../../store/estimate';
import { refreshSettings, useSettings } from '../../store/settings';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/fields/TextField';
import { Toggle } from '../common/fields/Toggle';

/** `formFor(values)` gives the estimate to save. `taught` holds the rates that its finished job gave. */
function PresetDialog({ jobId, formFor, settings, taught = {}, onSaved, onClose }) {
  const { presetId, surfaces } = formFor({});
  const own = settings.preset[presetId];
  const form = usePresetForm(jobId, formFor, settings, {
    name: own?.name,
    // One area is measured for each job, where several are more often the parts of a known thing.
    withAreas: own?.surfaces?.length ? own.surfaces[0].areaSqft !== null : surfaces.length > 1,
    asItWent: false,
  });
  if (!form) return null;
  const replaced = form.values.name && presetNamed(settings, form.values.name);
  const rates = Object.entries(taught).map(([key, value]) => formatRate(key, value));

  async function save() {
    const id = await form.save();
    if (!id) return;
    await refreshSettings();
    onSaved(id);
    onClose();
  }

  function cancel() {
    form.discard();
    onClose();
  }

  return (
    <Dialog
      title="Save as preset"
      message="It keeps the surfaces, extras, rates and wording, and not the customer or the site."
      onClose={cancel}
    >
      <TextField label="Preset name" placeholder="Such as Log home" {...form.field('name')} />
      <Toggle label="With its areas" hint="Off, each estimate asks" {...form.field('withAreas')} />
      {rates.length > 0 && (
        <Toggle
          label="At the rates that it took"
          hint={rates.join(', ')}
          {...form.field('asItWent')}
        />
      )}
      <Button
        look="main"
        title={replaced ? `Save over ${replaced.name}` : 'Save preset'}
        onPress={save}
      />
    </Dialog>
  );
}

/** The estimate becomes the new preset's first job, so that how it goes teaches that preset. */
export function SaveFormAsPreset() {
  const [isOpen, setIsOpen] = useState(false);
  const settings = useFormSettings();

  function open() {
    refuseUnless(
      currentForm().jobType,
      'Pick a job type first, and fill in what the preset should hold.',
    );
    setIsOpen(true);
  }

  return (
    <>
      <Button look="link" title="Save as preset" onPress={open} />
      {isOpen && (
        <PresetDialog
          jobId={useEstimate.getState().draft.jobId}
          formFor={currentForm}
          settings={settings}
          onSaved={(presetId) => setFields({ presetId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SaveJobAsPreset({ job }) {
  const [isOpen, setIsOpen] = useState(false);
  const [savedId, setSavedId] = useState(null);
  const settings = useSettings();
  const saved = settings.preset[savedId];
  return (
    <>
      <Button icon="bookmark-outline" title="Save as preset" onPress={() => setIsOpen(true)} />
      {saved && <AppText role="status">{saved.name} is now on each new estimate.</AppText>}
      {isOpen && (
        <PresetDialog
          jobId={job.id}
          formFor={({ asItWent }) => formOfJob(job, settings, asItWent)}
          settings={settings}
          taught={ratesAsItWent(job)}
          onSaved={setSavedId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
