import { RateField } from '../../components/common/fields/TextField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { AppText } from '../../components/common/AppText';
import { KeptRates } from '../../components/settings/KeptRates';
import { useTableForm } from '../../hooks/useTableForm';
import { rateTablesForm } from '../../rules/form/tableForms';
import { RATE_LIMIT } from '../../rules/limits';
import { mapValues } from '../../rules/objects';
import { rateId } from '../../rules/pricing/settings';
import { COMPLEXITIES, CONDITIONS, FINISHES, LOOKS_LIKE } from '../../rules/trade';

const TABLES = [
  {
    kind: 'consumption',
    icon: 'layers',
    title: 'Consumption',
    names: CONDITIONS,
    about: 'Media used, by coating condition.',
  },
  {
    kind: 'production',
    icon: 'construct',
    title: 'Production',
    names: COMPLEXITIES,
    about: 'Area blasted in an hour, by complexity.',
  },
  {
    kind: 'effort',
    icon: 'sparkles',
    title: 'Finish',
    names: mapValues(FINISHES, ({ name }) => name),
    about:
      'Time and media for each finish, where your usual work is 100%. An estimate asks for any left blank.',
  },
];

export function RateTablesScreen() {
  const form = useTableForm(rateTablesForm);
  return (
    <FormPage title="Rate tables" form={form} afterSave={BACK_TO_TODAY}>
      {(field) => (
        <>
          {TABLES.map(({ kind, icon, title, names, about }) => (
            <Panel key={kind} icon={icon} title={title}>
              <AppText quiet>{about}</AppText>
              {Object.entries(names).map(([key, name]) => (
                <RateField
                  key={key}
                  rate={RATE_LIMIT[kind]}
                  label={name}
                  hint={LOOKS_LIKE[key] ?? FINISHES[key].meaning}
                  {...field(`${rateId(kind, key)}.value`)}
                />
              ))}
            </Panel>
          ))}
          <KeptRates field={field} />
        </>
      )}
    </FormPage>
  );
}
