import { editRecord } from '../db/records';
import { typedDeposit } from '../rules/form/details';
import { BUSINESS_FORM } from '../rules/form/plainForms';
import { omit } from '../rules/objects';
import { BUSINESS_ID } from '../rules/pricing/settings';
import { BUSINESS_DEFAULTS } from '../rules/records/kinds/business';
import { useRecord } from './queries';
import { useDraftForm } from './useDraftForm';

const typedBusiness = (business) => ({ ...business, ...typedDeposit(business.deposit) });

export function useBusinessForm() {
  const business = useRecord('business', BUSINESS_ID);
  return useDraftForm({
    name: `business:${BUSINESS_ID}`,
    readers: BUSINESS_FORM,
    stored: business === undefined ? undefined : typedBusiness(business ?? BUSINESS_DEFAULTS),
    save(sql, values, edited) {
      // A deposit's figure and its unit are stored as one.
      const fields = { ...edited, ...('depositBy' in edited && { deposit: values.deposit }) };
      return editRecord(
        sql,
        'business',
        BUSINESS_ID,
        omit(business ? fields : values, ['depositBy']),
      );
    },
  });
}
