import { useState } from 'react';
import { IconButton } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { Fill, Row } from '../common/layout';
import { LineItem } from '../common/LineItem';

/** A line of money that can be taken back, after a question. `name` says which line to a screen reader. */
export function RemovableLine({ name, message, onRemove, ...line }) {
  const [asking, setAsking] = useState(false);
  return (
    <Row>
      <Fill>
        <LineItem {...line} />
      </Fill>
      {onRemove && (
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <Dialog
          title={`Remove ${name}?`}
          message={message}
          answers={[{ title: 'Remove', look: 'danger', onPress: onRemove }]}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}
