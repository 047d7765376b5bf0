import { FieldFrame } from '../common/fields/FieldFrame';
import { ListCard } from '../common/ListCard';

/** A surface or an extra that is not being typed in. What is wrong with it stays in sight. */
export function FoldedItem({ error, ...card }) {
  return (
    <FieldFrame eager error={error}>
      <ListCard tone={error ? 'bad' : undefined} {...card} />
    </FieldFrame>
  );
}
