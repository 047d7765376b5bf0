import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { EmptyList } from '../../components/common/EmptyList';
import { TextField } from '../../components/common/fields/TextField';
import { FieldFrame } from '../../components/common/fields/FieldFrame';
import { Row } from '../../components/common/layout';
import { LineItem } from '../../components/common/LineItem';
import { Page } from '../../components/common/Page';
import { MarkAsSent } from '../../components/documents/MarkAsSent';
import { SendQuestion } from '../../components/documents/SendQuestion';
import { SheetView } from '../../components/documents/SheetView';
import { UnsavedTyping } from '../../components/estimate/UnsavedTyping';
import { usePreview, useSendForm } from '../../hooks/emails';
import { useInlineLogo } from '../../hooks/usePicture';
import { documentHtml } from '../../rules/document/html';
import { bottomLineOf } from '../../rules/document/lines';
import { nextQuestion } from '../../rules/document/sends';
import { can } from '../../rules/job/steps';
import { shareDocument } from '../../store/emails';
import { stepJob } from '../../store/jobs';
import { space } from '../../styles/theme';

export function PreviewScreen({ navigation, route }) {
  const { jobId, kind } = route.params;
  const preview = usePreview(jobId, kind);
  const { document, job } = preview ?? {};
  const logoUri = useInlineLogo(document?.business.logoId ?? null);
  const form = useSendForm(jobId, kind, preview);
  const [asking, setAsking] = useState(null);
  const [shared, setShared] = useState(false);
  const [writing, setWriting] = useState(false);
  const html = useMemo(
    () => document && logoUri !== undefined && documentHtml(document, logoUri, { onPhone: true }),
    [document, logoUri],
  );

  if (!html || !form) {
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
  const { address } = form;
  const { error, submitted, ...field } = form.to;

  async function send(choices = {}) {
    const question = address && nextQuestion(preview, address, choices);
    if (form.message.error) setWriting(true);
    else if (question) setAsking({ question, choices });
    else if (await form.send(choices)) navigation.goBack();
  }

  async function share() {
    await shareDocument(jobId, document);
    // A phone does not say whether the share went through.
    setShared(true);
  }

  const actions =
    shared && kind === 'estimate' && can('send', preview) ? (
      <MarkAsSent
        onYes={() => stepJob(jobId, 'send').then(() => navigation.goBack())}
        onNo={() => setShared(false)}
      />
    ) : (
      <>
        <LineItem {...bottomLineOf(document)} />
        <FieldFrame eager={submitted} error={error}>
          <TextField
            bare
            kind="email"
            icon="mail-outline"
            label="Customer's email"
            placeholder="Customer's email"
            {...field}
          />
        </FieldFrame>
        <Row wrap>
          <Button grow icon="share-outline" title="Share" onPress={share} />
          <Button grow look="main" icon="paper-plane" title="Send" onPress={() => send()} />
        </Row>
      </>
    );

  return (
    <Page
      fixed
      title="PDF preview"
      aside={
        <Button
          look="link"
          title="Message"
          label="Edit the message"
          onPress={() => setWriting(true)}
        />
      }
      actions={actions}
    >
      {kind === 'estimate' && (
        <ScrollView style={styles.notices} contentContainerStyle={styles.noticeList}>
          <UnsavedTyping job={job} />
        </ScrollView>
      )}
      <SheetView html={html} label="The customer's document" />
      {writing && (
        <Dialog title="The email's message" closeTitle="Done" onClose={() => setWriting(false)}>
          <TextField bare multiline label="Message" rows={9} {...form.message} submitted />
        </Dialog>
      )}
      {asking && (
        <SendQuestion
          question={asking.question}
          preview={preview}
          address={address}
          onAnswer={(answer) => send({ ...asking.choices, [asking.question]: answer })}
          onClose={() => setAsking(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // On a small phone the notices scroll, so that some of the document stays in sight.
  notices: { flexGrow: 0, maxHeight: '80%' },
  noticeList: { gap: space.gap, paddingHorizontal: space.step },
});
