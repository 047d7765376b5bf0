import { useRef } from 'react';
import {
  DOCUMENT_TOPICS,
  readDocument,
  readEmailTrouble,
  readPreview,
  sendDocument,
} from '../db/documents';
import { messageOf, templateOf, usualTemplate } from '../rules/document/letter';
import { noteOn } from '../rules/document/sendNotes';
import { optionalText, requiredEmail } from '../rules/form/fieldReaders';
import { useSession } from '../store/session';
import { useSyncStatus } from '../store/sync';
import { useDraftForm } from './useDraftForm';
import { useLive } from './useLive';

export const usePreview = (jobId, kind) => useLive(DOCUMENT_TOPICS, readPreview, jobId, kind);

/**
 * The address and the message on a preview, which start as the customer's and the usual one.
 * `send` takes sendDocument's choices.
 */
export function useSendForm(jobId, kind, preview) {
  const chosen = useRef();
  const { document, customer, unsentMessage } = preview ?? {};
  function readMessage(template) {
    const { error } = optionalText('paragraph')(messageOf(template, document));
    if (error) return { error };
    return { value: ['', usualTemplate(document)].includes(template.trim()) ? null : template };
  }
  const form = useDraftForm({
    name: `send:${kind}:${jobId}`,
    readers: { to: requiredEmail, message: readMessage },
    stored: document && { to: customer.email, message: unsentMessage ?? usualTemplate(document) },
    save: (sql, { to, message }) =>
      sendDocument(sql, jobId, kind, to, { ...chosen.current, message }),
  });
  if (!form) return null;
  const message = form.field('message');
  return {
    address: form.values.to,
    to: form.field('to'),
    message: {
      ...message,
      value: messageOf(message.value, document),
      onChange: (text) => message.onChange(templateOf(text, document)),
    },
    send(choices) {
      chosen.current = choices;
      return form.save();
    },
  };
}

/** What is to be said of an email, given the signal, the sign-in and its document as they now are. */
export function useSendNote(send) {
  const standing = useSession((session) => session.standing);
  const { trouble, causes } = useSyncStatus();
  const found = useLive(DOCUMENT_TOPICS, readDocument, send.jobId, send.document.kind);
  return noteOn(send, { standing, trouble, cause: causes.records, document: found?.document });
}

/** The emails that did not go as the owner meant, and that the owner has not dealt with. */
export const useEmailTrouble = () => useLive(['send', 'job', 'invoice'], readEmailTrouble) ?? [];
