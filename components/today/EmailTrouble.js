import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useEmailTrouble } from '../../hooks/emails';
import { documentTitle } from '../../rules/document/name';
import { noteOn } from '../../rules/document/sendNotes';
import { dismissSend } from '../../store/emails';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { PressTarget } from '../common/PressTarget';
import { Tip } from '../common/Tip';

/** Each email that did not go as the owner meant, until it is sent again or dismissed. */
export function EmailTrouble() {
  const navigation = useNavigation();
  return useEmailTrouble().map((send) => {
    const { lines, ...look } = noteOn(send);
    const [headline, ...reasons] = lines;
    const subject = `${documentTitle(send.document)} for ${send.document.customer.name}`;
    const open = () => navigation.navigate('Job', { jobId: send.jobId });
    return (
      <Fragment key={send.sendId}>
        <PressTarget onPress={open}>
          <Tip {...look} lines={[headline, subject, ...reasons]} />
        </PressTarget>
        <Row wrap>
          <Button grow title="Open job" label={`Open job: ${subject}`} onPress={open} />
          <Button
            grow
            title="Dismiss"
            label={`Dismiss: ${headline}`}
            onPress={() => dismissSend(send.sendId)}
          />
        </Row>
      </Fragment>
    );
  });
}
