import { AppText } from '../../components/common/AppText';
import { TextField } from '../../components/common/fields/TextField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { useNumbersForm } from '../../hooks/useNumbersForm';

export function NumbersScreen() {
  return (
    <FormPage title="Numbering" form={useNumbersForm()} afterSave={BACK_TO_TODAY}>
      {(field) => (
        <Panel>
          <AppText quiet>
            Carry on from where your old books left off. Any number above the last one given will
            do, so none is used twice.
          </AppText>
          <TextField kind="number" label="Next estimate number" {...field('firstEstimateNumber')} />
          <TextField kind="number" label="Next invoice number" {...field('firstInvoiceNumber')} />
        </Panel>
      )}
    </FormPage>
  );
}
