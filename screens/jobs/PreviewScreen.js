import { useMemo, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { TextField } from '../../components/common/fields/TextField';
import { FieldFrame } from '../../components/common/fields/FieldFrame';
import { Row } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { SheetView } from '../../components/documents/SheetView';
import { useDocument } from '../../hooks/queries';
import { useInlineLogo } from '../../hooks/usePicture';
import { documentHtml } from '../../rules/document/html';
import { requiredEmail } from '../../rules/form/fieldReaders';
import { sendDocument, shareDocument, stepJob } from '../../store/jobs';

export function PreviewScreen({ navigation, route }) {
  const { jobId, kind } = route.params;
  const { document, email, isDraft } = useDocument(jobId, kind) ?? {};
  const logoUri = useInlineLogo(document?.business.logoId ?? null);
  const [typed, setTyped] = useState(null);
  const [tried, setTried] = useState(false);
  const [shared, setShared] = useState(false);
  const html = useMemo(
    () => document && logoUri !== undefined && documentHtml(document, logoUri, { onPhone: true }),
    [document, logoUri],
  );

  if (!html) return <Page title="PDF preview" />;
  const recipient = typed ?? email ?? '';
  const { value: address, error } = requiredEmail(recipient);

  async function send() {
    setTried(true);
    if (error) return;
    await sendDocument(jobId, kind, address);
    navigation.goBack();
  }

  async function share() {
    await shareDocument(document);
    // A phone does not say whether the share went through.
    setShared(isDraft);
  }

  const actions = (
    <>
      <FieldFrame eager={tried} error={error}>
        <TextField
          bare
          kind="email"
          icon="mail-outline"
          label="Customer's email"
          placeholder="Customer's email"
          value={recipient}
          onChange={setTyped}
        />
      </FieldFrame>
      <Row wrap>
        <Button grow icon="share-outline" title="Share" onPress={share} />
        <Button grow look="main" icon="paper-plane" title="Send" onPress={send} />
      </Row>
    </>
  );

  return (
    <Page fixed title="PDF preview" actions={actions}>
      <SheetView html={html} label="The customer's document" />
      {shared && (
        <Dialog
          title="Mark as sent?"
          message="If the customer now has it, this fixes its price."
          answers={[
            {
              title: 'Mark as sent',
              look: 'main',
              onPress: () => stepJob(jobId, 'send').then(() => navigation.goBack()),
            },
          ]}
          closeTitle="Not yet"
          onClose={() => setShared(false)}
        />
      )}
    </Page>
  );
}
