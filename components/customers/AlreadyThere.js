import { useSameCustomer } from '../../hooks/queries';
import { Button } from '../common/Button';
import { Tip } from '../common/Tip';

/** Offers the customer who already has the name, email or phone that `field` holds for a new one. */
export function AlreadyThere({ field, action, onPick }) {
  const [name, email, phone] = ['name', 'email', 'phone'].map((key) => field(key).value);
  const same = useSameCustomer({ name, email, phone });
  if (!same) return null;
  return (
    <>
      <Tip icon="people" lines={[`${same.name} is already a customer.`, same.contact]} />
      <Button look="tinted" title={`${action} ${same.name}`} onPress={() => onPick(same.id)} />
    </>
  );
}
