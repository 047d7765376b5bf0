import { useRef, useState } from 'react';
import { requiredEmail } from '../rules/form/fieldReaders';
import { FULL_DISK, isDiskFull } from '../rules/fullDisk';
import { Refusal, refuseUnless } from '../rules/refusal';
import { signInWithCode } from '../services/session';
import { awaitedCode, requestCode } from '../services/signInCode';

/** The code that is still awaited, for this email or, given none, for any. */
function awaitedFor(email) {
  const awaited = awaitedCode();
  return !email || awaited?.email === email ? awaited : null;
}

/** The two steps of signing in. Whatever goes wrong shows at the field in hand. */
export function useSignIn(knownEmail = '') {
  const [sent, setSent] = useState(() => awaitedFor(knownEmail));
  const [typed, setTyped] = useState({ email: sent?.email ?? knownEmail, code: '' });
  const [error, setError] = useState(null);
  const [attempts, setAttempts] = useState(0);
  // The keyboard's Done key and the button must not both spend the one code.
  const calling = useRef(false);

  async function attempt(step) {
    if (calling.current) return false;
    calling.current = true;
    setError(null);
    try {
      await step();
      return true;
    } catch (failure) {
      const cause = isDiskFull(failure) ? FULL_DISK : failure.message;
      setError(failure instanceof Refusal ? cause : `Signing in failed. ${cause}`);
      setAttempts((count) => count + 1);
      return false;
    } finally {
      calling.current = false;
    }
  }

  const field = (key) => ({
    value: typed[key],
    error,
    onChange(text) {
      setTyped({ ...typed, [key]: text });
      setError(null);
    },
  });

  return {
    email: field('email'),
    code: field('code'),
    sent,
    attempts,
    sendCode: () =>
      attempt(async () => {
        const { value: email, error: problem } = requiredEmail(typed.email);
        refuseUnless(email, problem);
        try {
          await requestCode(email);
        } finally {
          // A refusal to send another code leaves the last one good.
          setSent(awaitedFor(email) ?? sent);
        }
        setTyped({ ...typed, code: '' });
      }),
    verify: () =>
      attempt(() => {
        refuseUnless(
          typed.code.replace(/\D/g, '').length === 8,
          'Enter the 8 digits of your code.',
        );
        return signInWithCode(sent.email, typed.code);
      }),
    changeEmail() {
      setSent(null);
      setError(null);
    },
  };
}
