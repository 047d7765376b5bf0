import { SelectField } from '../../components/common/fields/SelectField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { useTableForm } from '../../hooks/useTableForm';
import { presetsForm } from '../../rules/form/tableForms';
import { mapValues } from '../../rules/objects';
import { COMPLEXITIES, CONDITIONS, JOB_TYPES } from '../../rules/trade';
import { useSettings } from '../../store/settings';
import { JOB_TYPE_ICONS } from '../../styles/stages';

export function PresetsScreen() {
  const form = useTableForm(presetsForm);
  const media = mapValues(useSettings().mediaType, ({ name }) => name);
  return (
    <FormPage title="Presets" form={form} afterSave={BACK_TO_TODAY}>
      {(field) =>
        Object.entries(JOB_TYPES).map(([id, name]) => (
          <Panel key={id} icon={JOB_TYPE_ICONS[id]} title={name}>
            <SelectField label="Media" options={media} {...field(`${id}.mediaTypeId`)} />
            <SelectField
              label="Coating condition"
              options={CONDITIONS}
              {...field(`${id}.condition`)}
            />
            <SelectField label="Complexity" options={COMPLEXITIES} {...field(`${id}.complexity`)} />
          </Panel>
        ))
      }
    </FormPage>
  );
}
