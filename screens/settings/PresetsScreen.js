import { SelectField } from '../../components/common/fields/SelectField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { useTableForm } from '../../hooks/useTableForm';
import { PRESETS_FORM } from '../../rules/form/plainForms';
import { COMPLEXITIES, CONDITIONS, JOB_TYPES, MEDIA } from '../../rules/trade';
import { JOB_TYPE_ICONS } from '../../styles/stages';

export function PresetsScreen() {
  const form = useTableForm(PRESETS_FORM);
  return (
    <FormPage title="Presets" form={form} afterSave={BACK_TO_TODAY}>
      {(field) =>
        Object.entries(JOB_TYPES).map(([id, name]) => (
          <Panel key={id} icon={JOB_TYPE_ICONS[id]} title={name}>
            <SelectField label="Media" options={MEDIA} {...field(`${id}.mediaTypeId`)} />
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
