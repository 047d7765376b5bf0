import { OptionCards } from '../common/fields/OptionCards';
import { TextField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';

const DEPOSIT_UNITS = [
  { key: 'percent', title: 'Percent' },
  { key: 'dollars', title: 'Dollars' },
];

/** What each new estimate and invoice starts with. */
export function PaymentTermsPanel({ field }) {
  const by = field('depositBy');
  return (
    <Panel icon="calendar" title="Your usual terms">
      <TextField
        kind="number"
        label="Estimates are valid for"
        unit="days"
        hint="From the day that each is sent. Blank prints no date."
        {...field('validDays')}
      />
      <TextField
        kind="number"
        label="Deposit"
        {...(by.value === 'percent' ? { unit: '%' } : { prefix: '$' })}
        hint="Asked for on each new estimate. Blank asks for none."
        {...field('deposit')}
      />
      <OptionCards pairs label="Deposit in" options={DEPOSIT_UNITS} {...by} />
      <TextField
        kind="number"
        label="Days to pay"
        unit="days"
        hint="A new invoice falls due this long after it is issued."
        {...field('daysToPay')}
      />
    </Panel>
  );
}
