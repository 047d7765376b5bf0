import { RateField } from '../../components/common/fields/TextField';
import { BACK_TO_TODAY, FormPage } from '../../components/common/FormPage';
import { Panel } from '../../components/common/Panel';
import { AppText } from '../../components/common/AppText';
import { useTableForm } from '../../hooks/useTableForm';
import { MEDIA_PRICES_FORM } from '../../rules/form/plainForms';
import { MEDIA } from '../../rules/trade';

export function MediaPricesScreen() {
  const form = useTableForm(MEDIA_PRICES_FORM);
  return (
    <FormPage title="Media prices" form={form} afterSave={BACK_TO_TODAY}>
      {(field) => (
        <Panel>
          <AppText quiet>
            A $10 bag of 50 lb is $0.20 a pound. An estimate asks for any price left at 0.
          </AppText>
          {Object.entries(MEDIA).map(([id, name]) => (
            <RateField key={id} rate="pricePerLb" label={name} {...field(`${id}.pricePerLb`)} />
          ))}
        </Panel>
      )}
    </FormPage>
  );
}
