import { DOCUMENT_TOPICS, readEmailTrouble, readPreview } from '../db/documents';
import { useLive } from './useLive';

export const usePreview = (jobId, kind) => useLive(DOCUMENT_TOPICS, readPreview, jobId, kind);

/** The emails that did not go as the owner meant, and that the owner has not dealt with. */
export const useEmailTrouble = () => useLive(['send', 'job', 'invoice'], readEmailTrouble) ?? [];

export const useEmailTroubleCount = () => useEmailTrouble().length;
