import { Refusal } from '../../rules/refusal';
import { Button } from './Button';
import { AskingButton } from './Dialog';

/** Asks before it deletes. Where it cannot, it says `whyNot` at once rather than after the question. */
export function DeleteButton({ title, whyNot, ...asking }) {
  const look = { look: 'danger', icon: 'trash-outline', title };
  if (whyNot) return <Button {...look} onPress={() => Promise.reject(new Refusal(whyNot))} />;
  return <AskingButton {...look} answer="Delete" {...asking} />;
}
