import { RATE_LIMIT } from '../../rules/limits';
import { formatCombination, formatRate } from '../../rules/pricing/rateLabels';
import { nameOfMedia, rateId, TABLE_OF_RATE } from '../../rules/pricing/settings';
import { removeKeptRate, useSettings } from '../../store/settings';
import { AppText } from '../common/AppText';
import { AskingButton } from '../common/Dialog';
import { RateField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';

export function KeptRates({ field }) {
  const settings = useSettings();
  const rows = Object.values(settings.keptRate)
    .map((kept) => ({ ...kept, label: formatCombination(nameOfMedia(settings, kept), kept) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <Panel icon="bookmark" title="Your kept rates">
      <AppText quiet>
        {rows.length > 0
          ? 'Each takes the place of the table, for its own media.'
          : 'None yet. Adjust consumption or production on an estimate, and tap Keep.'}
      </AppText>
      {rows.map((kept) => {
        const rate = RATE_LIMIT[kept.kind];
        const { value } = settings.rateTable[rateId(kept.kind, kept[TABLE_OF_RATE[rate].choice])];
        return (
          <RateField
            key={kept.id}
            rate={rate}
            label={kept.label}
            hint={`The table has ${formatRate(rate, value)}.`}
            after={
              <AskingButton
                title="Remove"
                label={`Remove ${kept.label}`}
                question="Remove this rate?"
                message={`Estimates like this will use ${formatRate(rate, value)} again.`}
                answer="Remove"
                onPress={() => removeKeptRate(kept.id)}
              />
            }
            {...field(`${kept.id}.value`)}
          />
        );
      })}
    </Panel>
  );
}
