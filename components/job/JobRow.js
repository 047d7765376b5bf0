import { useNavigation } from '@react-navigation/native';
import { headingOf, rowWords } from '../../rules/job/card';
import { shownStage } from '../../rules/job/invoice';
import { NEEDS_UPDATE } from '../../rules/records/validate';
import { STAGES } from '../../styles/stages';
import { ListCard } from '../common/ListCard';
import { StageBadge } from '../common/Pills';

/** A job in any list, which opens its thread. */
export function JobCard({ card, lines, ...shown }) {
  const navigation = useNavigation();
  const [title, customerName] = headingOf(card);
  return (
    <ListCard
      title={title}
      lines={[customerName, ...lines]}
      {...shown}
      onPress={() => navigation.navigate('Job', { jobId: card.id })}
    />
  );
}

/** A job with its stage, as Jobs and a customer list it. */
export function JobRow({ card, today }) {
  const stage = shownStage({ ...card, job: card }, today);
  const words =
    stage === 'unreadable'
      ? { title: `Estimate ${card.label}`, lines: [NEEDS_UPDATE] }
      : { ...rowWords(card, today), badge: <StageBadge stage={stage} /> };
  return <JobCard card={card} tone={STAGES[stage].tone} {...words} />;
}
