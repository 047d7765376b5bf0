// What the owner can do to a job. Each action refuses, with a reason, where the rules forbid it.
import * as billChanges from '../db/billChanges';
import * as conflicts from '../db/conflicts';
import * as customers from '../db/customers';
import * as invoices from '../db/invoices';
import * as jobs from '../db/jobs';
import * as payments from '../db/payments';
import * as photos from '../db/photos';
import * as timers from '../db/timers';
import { locate } from '../services/device/location';
import { keepPicture, pickPicture } from '../services/device/pictures';
import { action, currentAccount } from './session';

export const editJob = action(jobs.editJob);
export const stepJob = action(jobs.stepJob);
export const assignCrew = action(jobs.assignCrew);
export const startTimer = action(timers.startTimer);
export const stopTimer = action(timers.stopTimer);
export const completeJob = action(timers.completeJob);
export const callOffJob = action(jobs.callOffJob);
export const createInvoice = action(invoices.createInvoice);
export const setDueDate = action(invoices.setDueDate);
export const markUnpaid = action(payments.markUnpaid);
export const withdrawInvoice = action(invoices.withdrawInvoice);
export const removePayment = action(payments.removePayment);
export const takeOptions = action(billChanges.takeOptions);
export const letRestGo = action(billChanges.letRestGo);
export const removeAddedWork = action(billChanges.removeAddedWork);
export const removeTimeEntry = action(timers.removeTimeEntry);
export const dismissConflict = action(conflicts.dismissConflict);
export const removePhoto = action(photos.removePhoto);
export const removeCustomer = action(customers.removeCustomer);

export { callPhone, showOnMap, textPhone } from '../services/device/contact';

export const locateJob = async (jobId) => editJob(jobId, await locate({ canType: false }));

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
