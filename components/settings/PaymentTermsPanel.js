import { TextField } from '../common/fields/TextField';
import { Panel } from '../common/Panel';
import { DepositField } from '../estimate/DepositField';

/** What each new estimate and invoice starts with. */
export function PaymentTermsPanel({ field }) {
  return (
    <Panel icon="calendar" title="Your usual terms">
      <TextField
        kind="number"
        label="Estimates are valid for"
        unit="days"
        hint="From the day that each is sent. Blank prints no date."
        {...field('validDays')}
      />
      <DepositField label="Usual deposit" field={field} />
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
