import { AppText } from '../../components/common/AppText';
import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { LineItem } from '../../components/common/LineItem';
import { Panel } from '../../components/common/Panel';
import { useUsedForm } from '../../hooks/jobForms';
import { useThread } from '../../hooks/queries';
import { quantityField, usedForm } from '../../rules/form/paymentForms';
import { asUsed } from '../../rules/job/billChanges';
import { billOf, totalsOf } from '../../rules/pricing/bill';
import { formatMoney, formatNumber } from '../../rules/text/format';

const quoted = ({ quantity, quotedQuantity = quantity, unitPrice }) =>
  `Quoted: ${formatNumber(quotedQuantity)} × ${formatMoney(unitPrice)}`;

function NewTotal({ job, values }) {
  const { total } = totalsOf({ ...job, ...asUsed(job, usedForm(job).correctionsIn(values)) });
  return (
    <LineItem
      large
      label="Total"
      amount={formatMoney(total)}
      working={total !== job.total && `It was ${formatMoney(job.total)}.`}
    />
  );
}

export function BillUsedScreen({ route }) {
  const { jobId } = route.params;
  const job = useThread(jobId)?.job;
  const form = useUsedForm(jobId, job);
  return (
    <FormPage title="Bill what was used" form={form}>
      {(field) => (
        <Panel>
          <AppText quiet>A change goes on the invoice, and raises the revision.</AppText>
          {billOf(job).extras.map((extra) => (
            <TextField
              key={extra.id}
              kind="number"
              label={extra.description}
              hint={[quoted(extra), extra.unit].filter(Boolean).join('/')}
              {...field(quantityField(extra))}
            />
          ))}
          <TextField kind="number" label="Tax" unit="%" {...field('taxPct')} />
          <NewTotal job={job} values={form.values} />
        </Panel>
      )}
    </FormPage>
  );
}
