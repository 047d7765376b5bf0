import { useForm, useFormErrors } from '../../hooks/useEstimateForm';
import { hasLead, leadAnswer } from '../../rules/form/leadPaint';
import { leaveOutLeadItem } from '../../rules/form/estimateForm';
import { leadWaste } from '../../rules/form/summaries';
import { LEAD_ITEMS } from '../../rules/trade';
import { changeForm, priceLeadItem } from '../../store/estimate';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/fields/FieldFrame';
import { OptionCards } from '../common/fields/OptionCards';
import { Panel } from '../common/Panel';

const ANSWERS = [
  { key: 'priced', title: 'Price it' },
  { key: 'notIncluded', title: 'Not included' },
];

function LeadItem({ item }) {
  const answer = useForm((form) => leadAnswer(form, item));
  const hint = useForm((form, settings) => item === 'disposal' && leadWaste(form, settings));
  return (
    <FieldFrame label={LEAD_ITEMS[item]} hint={hint} error={useFormErrors(item)[item]}>
      <OptionCards
        pairs
        label={LEAD_ITEMS[item]}
        options={ANSWERS}
        value={answer}
        onChange={(key) =>
          key === 'priced' ? priceLeadItem(item) : changeForm(leaveOutLeadItem, item)
        }
      />
    </FieldFrame>
  );
}

export function LeadPanel() {
  const isLeadJob = useForm((form) => hasLead(form.surfaces));
  if (!isLeadJob) return null;
  return (
    <Panel icon="warning" title="Lead work">
      <AppText quiet>
        These can cost more than the blasting. The PDF says whether each is included.
      </AppText>
      {Object.keys(LEAD_ITEMS).map((item) => (
        <LeadItem key={item} item={item} />
      ))}
    </Panel>
  );
}
