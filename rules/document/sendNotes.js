// What the owner is told of an email, on its job and on Today.
import { formatMoment } from '../text/days.js';
import { formatMoney, joinWithDots } from '../text/format.js';
import { isOpen, wasRejected } from './sends.js';

const notSent = ({ recipient, reason }) => [`Not sent to ${recipient}`, reason];

const WORDS = {
  queued: ({ recipient, reason }) => [
    reason ? 'Not sent yet. Trying again' : 'Will send when online',
    `To ${recipient}`,
    reason,
  ],
  stopping: ({ recipient }) => [
    `Stopping the email to ${recipient}`,
    'It had started to go. With a signal, this will say whether it was stopped in time.',
  ],
  emailed: ({ recipient, updatedAt, document: { total, revision } }) => [
    `Emailed at ${formatMoney(total)}`,
    `To ${recipient}`,
    joinWithDots(formatMoment(updatedAt), revision > 1 && `Revision ${revision}`),
  ],
  saved: () => [
    'The PDF was saved, not emailed',
    'This server has no mail server set up. Use Share instead.',
  ],
  late: ({ recipient, reason, document }) => [
    `Already sent to ${recipient}`,
    reason,
    `It went at ${formatMoney(document.total)}, before it could be stopped.`,
  ],
  unknown: ({ recipient, reason }) => [`May not have reached ${recipient}`, reason],
  refused: notSent,
  failed: notSent,
  held: ({ recipient, reason }) => [`Email to ${recipient} held`, reason],
  cancelled: ({ recipient, reason }) => [`Email to ${recipient} cancelled`, reason],
};

/** A Tip's `{ tone, icon, lines }`. */
export function noteOn(send) {
  const lines = WORDS[send.state](send);
  if (send.state === 'emailed') return { lines, tone: 'good', icon: 'mail' };
  if (wasRejected(send)) return { lines, tone: 'bad', icon: 'alert-circle' };
  return { lines, icon: isOpen(send) ? 'time' : 'mail-unread' };
}
