import { signOut } from '../../store/session';
import { AskingButton } from '../common/Dialog';

export function SignOutButton() {
  return (
    <AskingButton
      icon="log-out-outline"
      title="Sign out"
      question="Sign out of this phone?"
      message="Your records stay here, and any that are waiting will sync when you sign in again. Signing in takes a signal."
      answer="Yes, sign out"
      onPress={signOut}
    />
  );
}
