import { useMemo, useState } from 'react';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { EmptyList } from '../../components/common/EmptyList';
import { TextField } from '../../components/common/fields/TextField';
import { FieldFrame } from '../../components/common/fields/FieldFrame';
import { Row } from '../../components/common/layout';
import { LineItem } from '../../components/common/LineItem';
import { Page } from '../../components/common/Page';
import { SendQuestion } from '../../components/documents/SendQuestion';
import { SheetView } from '../../components/documents/SheetView';
import { usePreview } from '../../hooks/emails';
import { useInlineLogo } from '../../hooks/usePicture';
import { documentHtml } from '../../rules/document/html';
import { bottomLineOf } from '../../rules/document/lines';
import { nextQuestion } from '../../rules/document/sends';
import { requiredEmail } from '../../rules/form/fieldReaders';
import { sendDocument, shareDocument } from '../../store/emails';
import { stepJob } from '../../store/jobs';

export function PreviewScreen({ navigation, route }) {
  const { jobId, kind } = route.params;
  const preview = usePreview(jobId, kind);
  const { document, job, customer } = preview ?? {};
  const logoUri = useInlineLogo(document?.business.logoId ?? null);
  const [typed, setTyped] = useState(null);
  const [tried, setTried] = useState(false);
  const [asking, setAsking] = useState(null);
  const [shared, setShared] = useState(false);
  const html = useMemo(
    () => document && logoUri !== undefined && documentHtml(document, logoUri, { onPhone: true }),
    [document, logoUri],
  );

  if (!html) {
    return (
      <Page title="PDF preview">
        {preview === null && (
          <EmptyList
            icon="trash-outline"
            title={`This ${kind} is gone`}
            message="It was removed on another phone. Go back to see your other jobs."
          />
        )}
      </Page>
    );
  }
  const recipient = typed ?? customer.email ?? '';
  const { value: address, error } = requiredEmail(recipient);

  async function send(choices = {}) {
    setTried(true);
    if (error) return;
    const question = nextQuestion(preview, address, choices);
    if (question) return setAsking({ question, choices });
    await sendDocument(jobId, kind, address, choices);
    navigation.goBack();
  }

  async function share() {
    await shareDocument(document);
    // A phone does not say whether the share went through.
    setShared(kind === 'estimate' && job.estimateStatus === 'draft');
  }

  const actions = (
    <>
      <LineItem {...bottomLineOf(document)} />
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
        <Button grow look="main" icon="paper-plane" title="Send" onPress={() => send()} />
      </Row>
    </>
  );

  return (
    <Page fixed title="PDF preview" actions={actions}>
      <SheetView html={html} label="The customer's document" />
      {asking && (
        <SendQuestion
          question={asking.question}
          preview={preview}
          address={address}
          onAnswer={(answer) => send({ ...asking.choices, [asking.question]: answer })}
          onClose={() => setAsking(null)}
        />
      )}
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
