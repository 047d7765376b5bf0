import { reasonOf, statusOf } from '../../api/http';
import { postPdf } from '../../api/jobs';
import { findJob } from '../../db/jobs';
import { isOnPhone, pictureState } from '../../db/pictures';
import { isQueued, queuedSends, settleSend } from '../../db/sends';
import { documentFileName, labelOf } from '../../rules/document/name';
import { fileNameOf } from '../../rules/pictures';
import { renderPdf } from '../device/print';
import { workThrough } from './retrying';
import { sharePdf } from '../device/share';
import { download } from './transferPictures';

const FINAL_STATUSES = [400, 413, 422];

/** Inlined, since iOS will not print a local file. Null if this phone does not have it yet. */
export async function logoDataUri({ db, files }, logoId) {
  const isHere = logoId && isOnPhone(await db.read(pictureState, logoId));
  return isHere ? files.pngDataUri(fileNameOf('logo', logoId)) : null;
}

const pdfOf = async (account, document) =>
  renderPdf(document, await logoDataUri(account, document.business.logoId));

export const shareDocument = async (account, document) =>
  sharePdf(documentFileName(document), await pdfOf(account, document));

async function fetchLogo(account, logoId, signal) {
  if (!logoId || (await account.db.read(pictureState, logoId)) !== 'download') return;
  await download(account, { id: logoId, kind: 'logo', state: 'download' }, signal).catch(
    (error) => {
      // A logo that never reached the server must not hold the email back for good.
      if (statusOf(error) !== 404) throw error;
    },
  );
}

async function deliver(account, { sendId, jobId, recipient, document }, signal) {
  const { db } = account;
  const found = await db.read(findJob, jobId);
  const record = document.kind === 'invoice' ? found?.invoice : found?.job;
  // The next sync brings the number, and tells the server what to put in the subject.
  if (!record?.number || record.syncState === 'pending') return;
  await fetchLogo(account, document.business.logoId, signal);
  const pdf = await pdfOf(account, { ...document, label: labelOf(record) });
  if (!(await db.read(isQueued, sendId))) return;
  try {
    const { delivered } = await postPdf(
      jobId,
      { sendId, kind: document.kind, to: recipient, pdf },
      signal,
    );
    await db.write(settleSend, sendId, delivered ? 'emailed' : 'saved');
  } catch (error) {
    if (!FINAL_STATUSES.includes(statusOf(error))) throw error;
    await db.write(
      settleSend,
      sendId,
      'refused',
      reasonOf(error) ?? 'The server would not take it.',
    );
  }
}

export const deliverSends = async (account, signal) =>
  workThrough(await account.db.read(queuedSends), (send) => deliver(account, send, signal));
