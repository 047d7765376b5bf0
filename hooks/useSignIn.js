import { useRef, useState } from 'react';
import { requiredEmail } from '../rules/form/fieldReaders';
import { Refusal, refuseUnless } from '../rules/refusal';
import { requestCode, signInWithCode } from '../services/session';

/** The two steps of signing in. Whatever goes wrong shows at the field in hand. */
export function useSignIn(knownEmail = '') {
  const [typed, setTyped] = useState({ email: knownEmail, code: '' });
  const [sent, setSent] = useState(null);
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
      setError(
        failure instanceof Refusal ? failure.message : `Signing in failed. ${failure.message}`,
      );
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
        setSent({ email, ...(await requestCode(email)) });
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
