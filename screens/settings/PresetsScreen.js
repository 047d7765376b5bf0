import { memo, useMemo } from 'react';
import { AppText } from '../../components/common/AppText';
import { DeleteButton } from '../../components/common/DeleteButton';
import { SelectField } from '../../components/common/fields/SelectField';
import { TextField } from '../../components/common/fields/TextField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { FindableRows } from '../../components/settings/FindableRows';
import { useTableForm } from '../../hooks/useTableForm';
import { describePreset, presetsByUse } from '../../rules/form/presets';
import { presetsForm } from '../../rules/form/tableForms';
import { mapValues } from '../../rules/objects';
import { COMPLEXITIES, CONDITIONS, JOB_TYPES } from '../../rules/trade';
import { removePreset, usePresetUses, useSettings } from '../../store/settings';
import { JOB_TYPE_ICONS } from '../../styles/stages';

const OwnPreset = memo(function OwnPreset({ preset, name }) {
  return (
    <Panel icon="bookmark" title={preset.name}>
      <TextField label="Name" {...name} />
      <AppText quiet>{describePreset(preset, useSettings()).join('\n')}</AppText>
      <DeleteButton
        title="Remove"
        label={`Remove ${preset.name}`}
        question="Remove this preset?"
        message="The rates you kept for it go too. Saved jobs do not change."
        answer="Remove"
        onPress={() => removePreset(preset.id)}
      />
    </Panel>
  );
});

export function PresetsScreen() {
  const form = useTableForm(presetsForm);
  const settings = useSettings();
  const { uses } = usePresetUses();
  const own = useMemo(() => presetsByUse(settings, uses), [settings, uses]);
  const media = useMemo(() => mapValues(settings.mediaType, ({ name }) => name), [settings]);
  return (
    <FormPage title="Presets" form={form} afterSave={BACK_TO_TODAY}>
      {(field) => (
        <>
          <AppText quiet>
            To add your own, tap Save as preset on an estimate or a finished job. To change one,
            save over it under the same name.
          </AppText>
          <FindableRows
            label="Find a preset"
            rows={own}
            nameOf={({ name }) => name}
            hasError={({ id }) => field(`${id}.name`).error}
          >
            {(preset) => (
              <OwnPreset key={preset.id} preset={preset} name={field(`${preset.id}.name`)} />
            )}
          </FindableRows>
          {Object.entries(JOB_TYPES).map(([id, name]) => (
            <Panel key={id} icon={JOB_TYPE_ICONS[id]} title={name}>
              <SelectField label="Media" options={media} {...field(`${id}.mediaTypeId`)} />
              <SelectField
                label="Coating condition"
                options={CONDITIONS}
                {...field(`${id}.condition`)}
              />
              <SelectField
                label="Complexity"
                options={COMPLEXITIES}
                {...field(`${id}.complexity`)}
              />
            </Panel>
          ))}
        </>
      )}
    </FormPage>
  );
}
