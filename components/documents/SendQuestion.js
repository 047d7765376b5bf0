import { Dialog } from '../common/Dialog';

const QUESTIONS = {
  instead: ({ waitingFor }, address) => ({
    title: 'Which address stands?',
    message: `An email is still waiting to go to ${waitingFor.filter((other) => other !== address).join(' and ')}. The new address is ${address}.`,
    yes: 'Only the new address',
    no: 'Send to both',
  }),
  saveAddress: ({ customer }, address) => ({
    title: `Is this the address of ${customer.name}?`,
    message: `If you save ${address}${customer.email ? ` in place of ${customer.email}` : ''}, it is offered next time and printed on their documents.`,
    yes: 'Save it and send',
    no: 'Send without saving',
  }),
};

/** Asks for one of the choices that sending can need, and answers true or false. */
export function SendQuestion({ question, preview, address, onAnswer, onClose }) {
  const { yes, no, ...words } = QUESTIONS[question](preview, address);
  const answers = [
    { title: yes, look: 'main', onPress: () => onAnswer(true) },
    { title: no, onPress: () => onAnswer(false) },
  ];
  return <Dialog {...words} answers={answers} onClose={onClose} />;
}
