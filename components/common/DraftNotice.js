import { AskingButton } from './Dialog';
import { Row } from './layout';
import { AppText } from './AppText';

/** Heads a form that opened on earlier typing. */
export function DraftNotice({ onStartOver }) {
  return (
    <Row wrap spread>
      <AppText quiet>Kept from last time.</AppText>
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
