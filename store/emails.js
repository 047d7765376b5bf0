// What the owner can do with a document: email it, stop that, or share it.
import * as documents from '../db/documents';
import * as sends from '../db/sends';
import * as outgoing from '../services/background/deliverSends';
import { action, currentAccount } from './session';

export const sendDocument = action(documents.sendDocument);
export const unsendEstimate = action(documents.unsendEstimate);
export const cancelSend = action(sends.cancelSend);
export const dismissSend = action(sends.dismissSend);

export const shareDocument = (jobId, document) =>
  outgoing.shareDocument(currentAccount(), jobId, document);
