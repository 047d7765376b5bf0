// What the owner is told of an email, on its job and on Today.
import { formatMoment } from '../text/days.js';
import { formatMoney, joinWithDots } from '../text/format.js';

const NOTES = {
  queued: ({ recipient, reason }) => ({
    icon: 'time',
    lines: reason
      ? ['Not sent yet. Trying again', `To ${recipient}`, reason]
      : ['Will send when online', `To ${recipient}`],
  }),
  stopping: ({ recipient }) => ({
    icon: 'time',
    lines: [
      `Stopping the email to ${recipient}`,
      'It had started to go. With a signal, this will say whether it was stopped in time.',
    ],
  }),
  emailed: ({ recipient, updatedAt, document }) => ({
    tone: 'good',
    icon: 'mail',
    lines: [
      `Emailed at ${formatMoney(document.total)}`,
      `To ${recipient}`,
      joinWithDots(
        formatMoment(updatedAt),
        document.revision > 1 && `Revision ${document.revision}`,
      ),
    ],
  }),
  saved: () => ({
    lines: [
      'The PDF was saved, not emailed',
      'This server has no mail server set up. Use Share instead.',
    ],
  }),
  late: ({ recipient, reason, document }) => ({
    icon: 'mail',
    lines: [
      `Already sent to ${recipient}`,
      reason,
      `It went at ${formatMoney(document.total)}, before it could be stopped.`,
    ],
  }),
  unknown: ({ recipient, reason }) => ({
    icon: 'help-circle',
    lines: [`May not have reached ${recipient}`, reason],
  }),
  refused: ({ recipient, reason }) => ({
    tone: 'bad',
    icon: 'alert-circle',
    lines: [`Not sent to ${recipient}`, reason],
  }),
  held: ({ recipient, reason }) => ({
    icon: 'pause-circle',
    lines: [`Email to ${recipient} held`, reason, 'Check it, then send it again.'],
  }),
  cancelled: ({ recipient, reason }) => ({
    icon: 'close-circle',
    lines: [`Email to ${recipient} cancelled`, reason],
  }),
};

/** A Tip's `{ tone, icon, lines }`. */
export const noteOn = (send) => NOTES[send.state === 'failed' ? 'refused' : send.state](send);
