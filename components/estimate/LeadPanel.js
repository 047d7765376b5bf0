import { useForm, useFormErrors } from '../../hooks/useEstimateForm';
import { extraTitle } from '../../rules/form/extraForm';
import {
  coverLeadItem,
  coverOf,
  hasLead,
  keepStrayExtra,
  leadAnswer,
  leaveOutLeadItem,
  strayLeadExtras,
} from '../../rules/form/leadPaint';
import { removeItem } from '../../rules/form/lists';
import { leadWaste } from '../../rules/form/summaries';
import { LEAD_ITEMS } from '../../rules/trade';
import { changeForm, priceLeadItem } from '../../store/estimate';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/fields/FieldFrame';
import { OptionCards } from '../common/fields/OptionCards';
import { SelectField } from '../common/fields/SelectField';
import { Panel } from '../common/Panel';
import { Offer } from './Offer';

const ANSWERS = [
  { key: 'priced', title: 'Price it' },
  { key: 'notIncluded', title: 'Not included' },
];

const coverOptions = ({ extras }) =>
  Object.fromEntries(
    extras.flatMap((extra, index) =>
      extra.discount ? [] : [[extra.id, `Covered by ${extraTitle(extra, index)}`]],
    ),
  );

function Cover({ item }) {
  const options = useForm(coverOptions);
  const coverId = useForm((form) => coverOf(form, item)?.id);
  if (Object.keys(options).every((id) => id === coverId && options[id].endsWith(LEAD_ITEMS[item])))
    return null;
  return (
    <SelectField
      bare
      label={`${LEAD_ITEMS[item]} is covered by`}
      placeholder="Or choose an extra that covers it"
      options={options}
      value={coverId}
      onChange={(id) => changeForm(coverLeadItem, item, id)}
    />
  );
}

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
      <Cover item={item} />
    </FieldFrame>
  );
}

function StrayCharges() {
  const extras = useForm(strayLeadExtras);
  const errors = useFormErrors('strayLead');
  return extras.map((extra) => {
    const { id } = extra;
    const name = extra.description.trim() || 'Lead work';
    return (
      <FieldFrame key={id} error={errors.strayLead}>
        <Offer
          label={`${name} without lead`}
          tone="caution"
          lines={['There is no lead paint now.', `${name} is still charged.`]}
        >
          <Button
            grow
            title="Keep it"
            label={`Keep ${name}`}
            onPress={() => changeForm(keepStrayExtra, id)}
          />
          <Button
            grow
            title="Remove it"
            label={`Remove ${name}`}
            onPress={() => changeForm(removeItem, 'extras', id)}
          />
        </Offer>
      </FieldFrame>
    );
  });
}

export function LeadPanel() {
  const isLeadJob = useForm((form) => hasLead(form.surfaces));
  if (!isLeadJob) return <StrayCharges />;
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
