import { Fragment } from 'react';
import { formatMoment } from '../../rules/text/days';
import { cancelSend } from '../../store/jobs';
import { Button } from '../common/Button';
import { Tip } from '../common/Tip';

const NOTES = {
  queued: ({ recipient }) => ({
    icon: 'time',
    lines: ['Will send when online', `To ${recipient}`],
  }),
  emailed: ({ recipient, updatedAt, document }) => ({
    tone: 'good',
    icon: 'mail',
    lines: [
      `Emailed ${formatMoment(updatedAt)}`,
      `To ${recipient}`,
      document.revision > 1 && `Revision ${document.revision}`,
    ],
  }),
  saved: () => ({
    lines: [
      'The PDF was saved, not emailed',
      'This server has no mail server set up. Use Share instead.',
    ],
  }),
  refused: ({ recipient, reason }) => ({
    tone: 'bad',
    icon: 'alert-circle',
    lines: [`Not sent to ${recipient}`, reason, 'Tap Send PDF to correct the address.'],
  }),
};

/** What became of this phone's emails of one kind of document. An earlier revision's are past. */
export function SendStatus({ sends, kind, revision }) {
  return sends
    .filter(({ document }) => document.kind === kind && document.revision === revision)
    .map((send) => (
      <Fragment key={send.sendId}>
        <Tip {...NOTES[send.state](send)} />
        {send.state === 'queued' && (
          <Button title="Cancel this email" onPress={() => cancelSend(send.sendId)} />
        )}
      </Fragment>
    ));
}
