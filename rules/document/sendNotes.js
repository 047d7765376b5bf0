// What the owner is told of an email, on its job and on Today.
import { formatMoment } from '../text/days.js';
import { formatMoney, joinWithDots } from '../text/format.js';
import { digestOf } from './delivery.js';
import { isOpen, wasRejected } from './sends.js';

const notSent = ({ recipient, reason }) => [`Not sent to ${recipient}`, reason];

const WITHOUT_SIGN_IN = {
  expired: ['Not sent yet', 'It will go when you sign in again.'],
  gone: ['Cannot be sent', 'This account was deleted. Use Share instead.'],
  earlier: ['Not sent yet', 'Nothing syncs until you choose what to do, on Today.'],
};

const TROUBLES = { server: 'The server is having trouble.', phone: 'This phone could not sync.' };

/** What an email is waiting for, as a headline and a reason. */
function whyWaiting({ reason }, { standing, trouble, cause }) {
  if (standing in WITHOUT_SIGN_IN) return WITHOUT_SIGN_IN[standing];
  if (trouble === 'offline' && !cause) return ['Will send when online', reason];
  const holdUp = reason ?? cause ?? TROUBLES[trouble];
  return holdUp ? ['Not sent yet. Trying again', holdUp] : ['Sending'];
}

const WORDS = {
  queued(send, now) {
    const [headline, reason] = whyWaiting(send, now);
    return [headline, `To ${send.recipient}`, reason];
  },
  stopping: ({ recipient }) => [
    `Stopping the email to ${recipient}`,
    'It had started to go. With a signal, this will say whether it was stopped in time.',
  ],
  emailed: ({ recipient, updatedAt, document: { total, revision } }, { hasChanged }) => [
    `Emailed at ${formatMoney(total)}${hasChanged ? ', changed since' : ''}`,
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

/**
 * A Tip's `{ tone, icon, lines }`. It may be given the sign-in's `standing`, the last sync's `trouble`
 * and lasting `cause`, and the `document` as it now is.
 */
export function noteOn(send, { document, ...sync } = {}) {
  const hasChanged = Boolean(document) && digestOf(document) !== digestOf(send.document);
  const lines = WORDS[send.state](send, { ...sync, hasChanged });
  if (send.state === 'emailed' && !hasChanged) return { lines, tone: 'good', icon: 'mail' };
  if (wasRejected(send)) return { lines, tone: 'bad', icon: 'alert-circle' };
  return { lines, icon: isOpen(send) ? 'time' : 'mail-unread' };
}
