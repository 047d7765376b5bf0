import { writeSettings } from '../db/settings';
import { PRESET_FORM, presetNamed, presetProblem, savingPreset } from '../rules/form/presets';
import { useDraftForm } from './useDraftForm';

/** Saves the estimate that `formFor(values)` gives, and resolves to its preset's id. */
export const usePresetForm = (jobId, formFor, settings, stored) =>
  useDraftForm({
    name: `savePreset:${jobId}`,
    readers: PRESET_FORM,
    stored,
    check(values) {
      const problem = presetProblem(formFor(values), settings, values.name);
      return problem && { name: problem };
    },
    async save(sql, values) {
      const id = presetNamed(settings, values.name)?.id ?? sql.newId();
      await writeSettings(sql, savingPreset(formFor(values), settings, { ...values, id }));
      return id;
    },
  });
