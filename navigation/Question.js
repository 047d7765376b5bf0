import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/common/Button';
import { Dialog } from '../components/common/Dialog';
import { useQuestion } from '../store/question';

// The question may follow an answer in another dialog, and iOS shows none while one is closing.
const CLOSING_MS = Platform.OS === 'ios' ? 100 : 0;

/** Shows what `confirmDoubts` asks. */
export function Question() {
  const { question } = useQuestion();
  const [shown, setShown] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setShown(question), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [question]);
  // An account that closes takes its question with it.
  useEffect(() => () => useQuestion.getState().question?.reply(false), []);
  if (!question || shown !== question) return null;

  const { message, answer, reply } = question;
  return (
    <Dialog
      title="Is that right?"
      message={message}
      closeTitle="Change it"
      onClose={() => reply(false)}
    >
      <Button look="main" title={answer} onPress={() => reply(true)} />
    </Dialog>
  );
}
