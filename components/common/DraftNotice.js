import { AskingButton } from './Dialog';
import { Row } from './layout';
import { Words } from './AppText';

/** Heads a form that opened on earlier typing. */
export function Resumed({ onStartOver }) {
  return (
    <Row wrap spread>
      <Words quiet>Kept from last time.</Words>
      <AskingButton
        title="Start over"
        question="Start over?"
        message="What you typed here and did not save will be cleared."
        answer="Clear it"
        onPress={onStartOver}
      />
    </Row>
  );
}
