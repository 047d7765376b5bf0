// The question that the owner is being asked, whichever screen asked it.
import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/**
 * Asks before an odd value is saved, and resolves to whether to go on. `doubts` is a sentence or a
 * list of them. Blank ones are dropped, and with none left it asks nothing.
 */
export function confirmDoubts(doubts, { answer = 'Save anyway' } = {}) {
  const message = [doubts].flat().filter(Boolean).join('\n\n');
  if (!message) return Promise.resolve(true);
  useQuestion.getState().question?.reply(false);
  return new Promise((resolve) => {
    function reply(goesOn) {
      useQuestion.setState({ question: null });
      resolve(goesOn);
    }
    useQuestion.setState({ question: { message, answer, reply } });
  });
}
