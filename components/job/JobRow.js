import { useNavigation } from '@react-navigation/native';
import { shownStage } from '../../rules/job/invoice';
import { NEEDS_UPDATE } from '../../rules/records/validate';
import { formatMoney, joinWithDots } from '../../rules/text/format';
import { STAGES } from '../../styles/stages';
import { ListCard } from '../common/ListCard';
import { StageBadge } from '../common/Pills';

/** A job in a list, which opens its thread. */
export function JobRow({ card, today }) {
  const navigation = useNavigation();
  const stage = shownStage(card, today);
  const numbers = joinWithDots(
    `Estimate ${card.label}`,
    card.invoice && `Invoice ${card.invoice.label}`,
  );
  const words =
    stage === 'unreadable'
      ? { title: numbers, lines: [NEEDS_UPDATE] }
      : {
          title: card.customerName,
          amount: formatMoney(card.total),
          lines: [joinWithDots(card.work, card.siteAddress), numbers],
          badge: <StageBadge stage={stage} />,
        };
  return (
    <ListCard
      {...words}
      tone={STAGES[stage].tone}
      onPress={() => navigation.navigate('Job', { jobId: card.id })}
    />
  );
}
