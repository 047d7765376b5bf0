import { AppText } from '../../components/common/AppText';
import { FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { ExtraFields } from '../../components/estimate/ExtraFields';
import { useAddWorkForm } from '../../hooks/jobForms';

export function AddWorkScreen({ route }) {
  return (
    <FormPage title="Add work" form={useAddWorkForm(route.params.jobId)}>
      {(field) => (
        <Panel>
          <AppText quiet>This goes on top of the agreed price, and on the invoice.</AppText>
          <ExtraFields field={field} />
        </Panel>
      )}
    </FormPage>
  );
}
