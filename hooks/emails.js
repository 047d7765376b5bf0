import { useRef } from 'react';
import { DOCUMENT_TOPICS, readEmailTrouble, readPreview, sendDocument } from '../db/documents';
import { requiredEmail } from '../rules/form/fieldReaders';
import { useDraftForm } from './useDraftForm';
import { useLive } from './useLive';

export const usePreview = (jobId, kind) => useLive(DOCUMENT_TOPICS, readPreview, jobId, kind);

/** The address on a preview, which starts as the customer's. `send` takes sendDocument's choices. */
export function useSendForm(jobId, kind, customer) {
  const chosen = useRef();
  const form = useDraftForm({
    name: `send:${kind}:${jobId}`,
    readers: { to: requiredEmail },
    stored: customer && { to: customer.email },
    save: (sql, { to }) => sendDocument(sql, jobId, kind, to, chosen.current),
  });
  function send(choices) {
    chosen.current = choices;
    return form.save();
  }
  return form && { address: form.values.to, field: form.field('to'), send };
}

/** The emails that did not go as the owner meant, and that the owner has not dealt with. */
export const useEmailTrouble = () => useLive(['send', 'job', 'invoice'], readEmailTrouble) ?? [];
