// What the owner can do to a job. Each action refuses, with a reason, where the rules forbid it.
import * as customers from '../db/customers';
import * as documents from '../db/documents';
import * as invoices from '../db/invoices';
import * as jobs from '../db/jobs';
import * as photos from '../db/photos';
import * as sends from '../db/sends';
import * as timers from '../db/timers';
import * as outgoing from '../services/errands/deliverSends';
import { locate } from '../services/device/location';
import { keepPicture, pickPicture } from '../services/device/pictures';
import { action, currentAccount } from './session';

export const editJob = action(jobs.editJob);
export const stepJob = action(jobs.stepJob);
export const assignCrew = action(jobs.assignCrew);
export const startTimer = action(timers.startTimer);
export const stopTimer = action(timers.stopTimer);
export const completeJob = action(timers.completeJob);
export const createInvoice = action(invoices.createInvoice);
export const setDueDate = action(invoices.setDueDate);
export const markPaid = action(invoices.markPaid);
export const markUnpaid = action(invoices.markUnpaid);
export const sendDocument = action(documents.sendDocument);
export const cancelSend = action(sends.dropSend);
export const removePhoto = action(photos.removePhoto);
export const removeCustomer = action(customers.removeCustomer);

export const locateJob = async (jobId) => editJob(jobId, await locate());

export const shareDocument = (document) => outgoing.shareDocument(currentAccount(), document);

export async function addPhoto(jobId, phase, uri) {
  const { db, files } = currentAccount();
  await db.write(photos.addPhoto, await keepPicture(files, 'photo', uri), jobId, phase);
}

/** Says whether a photo was picked. */
export async function addPhotoFromLibrary(jobId, phase) {
  const uri = await pickPicture();
  if (uri) await addPhoto(jobId, phase, uri);
  return Boolean(uri);
}
