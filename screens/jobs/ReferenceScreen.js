import { TextField } from '../../components/common/fields/TextField';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { useReferenceForm } from '../../hooks/jobForms';
import { useThread } from '../../hooks/queries';

export function ReferenceScreen({ route }) {
  const { jobId } = route.params;
  return (
    <FormPage title="PO or reference" form={useReferenceForm(jobId, useThread(jobId)?.job)}>
      {(field) => (
        <Panel>
          <TextField
            autoFocus
            label="PO or reference"
            hint="It prints on the estimate and the invoice."
            {...field('reference')}
          />
        </Panel>
      )}
    </FormPage>
  );
}
