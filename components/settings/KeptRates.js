import { memo, useMemo } from 'react';
import { RATE_LIMIT } from '../../rules/limits';
import { formatRate } from '../../rules/pricing/rateLabels';
import { describeLikeWork, rateFromTables, usualRate } from '../../rules/pricing/settings';
import { removeKeptRate, useSettings } from '../../store/settings';
import { AppText } from '../common/AppText';
import { AskingButton } from '../common/Dialog';
import { RateField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';
import { FindableRows } from './FindableRows';

const KeptRate = memo(function KeptRate({ kept, rate, label, field }) {
  const settings = useSettings();
  const without = { ...settings, keptRate: { ...settings.keptRate, [kept.id]: null } };
  return (
    <RateField
      rate={rate}
      label={label}
      hint={`The table has ${formatRate(rate, rateFromTables(settings, rate, kept))}.`}
      after={
        <AskingButton
          title="Remove"
          label={`Remove ${label}`}
          question="Remove this rate?"
          message={`Estimates like this will use ${formatRate(rate, usualRate(without, rate, kept).value)} again.`}
          answer="Remove"
          onPress={() => removeKeptRate(kept.id)}
        />
      }
      {...field}
    />
  );
});

const rowsIn = (settings) =>
  Object.values(settings.keptRate)
    .map((kept) => {
      const rate = RATE_LIMIT[kept.kind];
      return { kept, rate, label: describeLikeWork(settings, rate, kept) };
    })
    .sort((a, b) => a.label.localeCompare(b.label));

export function KeptRates({ field }) {
  const settings = useSettings();
  const rows = useMemo(() => rowsIn(settings), [settings]);
  const fieldOf = ({ kept }) => field(`${kept.id}.value`);
  return (
    <Panel icon="bookmark" title="Your kept rates">
      <AppText quiet>
        {rows.length > 0
          ? 'Each takes the place of the tables, for its own kind of work. One that names no preset applies under all.'
          : 'None yet. Adjust consumption or production on an estimate, and tap Keep.'}
      </AppText>
      <FindableRows
        label="Find a kept rate"
        rows={rows}
        nameOf={({ label }) => label}
        hasError={(row) => fieldOf(row).error}
      >
        {(row) => <KeptRate key={row.kept.id} {...row} field={fieldOf(row)} />}
      </FindableRows>
    </Panel>
  );
}
