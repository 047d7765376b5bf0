import { isOffline, reasonOf, statusOf } from '../../api/http';
import { faultOf, postPdf, stopPdf } from '../../api/jobs';
import { readDocument, recordCopySent, recordOutcome } from '../../db/documents';
import { isOnPhone, pictureState } from '../../db/pictures';
import { findSend, finishSend, openSends, postponeSend, recordPosted } from '../../db/sends';
import { LONGEST_WAIT_MS } from '../../rules/backoff';
import { messageOf, usualTemplate } from '../../rules/document/letter';
import { documentFileName } from '../../rules/document/name';
import { figuresOf } from '../../rules/document/sends';
import { fileNameOf } from '../../rules/pictures';
import { renderPdf } from '../device/print';
import { sharePdf } from '../device/share';
import { lastingCauseOf, SIGN_IN_STATUSES } from '../failures';
import { download } from './transferPictures';

const FINAL_STATUSES = [400, 413, 422, 429];
const OUT_OF_DATE = 409;

/** Inlined, since iOS will not print a local file. Null if this phone does not have it yet. */
export async function logoDataUri({ db, files }, logoId) {
  const isHere = logoId && isOnPhone(await db.read(pictureState, logoId));
  return isHere ? files.pngDataUri(fileNameOf('logo', logoId)) : null;
}

const pdfOf = async (account, document) =>
  renderPdf(document, await logoDataUri(account, document.business.logoId));

/** A phone does not say whether a share went through, so the customer may have it from here on. */
export async function shareDocument(account, jobId, document) {
  await sharePdf(documentFileName(document), await pdfOf(account, document));
  await account.db.write(recordCopySent, jobId, document);
}

async function fetchLogo(account, id, signal) {
  if (!id || (await account.db.read(pictureState, id)) !== 'download') return;
  await download(account, { id, kind: 'logo', state: 'download' }, signal).catch((error) => {
    // A logo that never reached the server must not hold the email back for good.
    if (statusOf(error) !== 404) throw error;
  });
}

const hasRecordIn = (state, { document, job, invoice, payments }) =>
  (document.kind === 'invoice' ? [invoice, ...payments] : [job]).some(
    ({ syncState }) => syncState === state,
  );

async function post(account, send, signal) {
  const { db } = account;
  const { sendId, jobId, recipient, posted, found } = send;
  const { document } = found;
  if (hasRecordIn('conflict', found)) {
    const ending = posted ? 'unknown' : 'failed';
    return db.write(
      recordOutcome,
      finishSend,
      send,
      ending,
      'The server refused a change to this job.',
    );
  }
  await fetchLogo(account, document.business.logoId, signal);
  const pdf = await pdfOf(account, document);
  if (!(await db.write(recordPosted, sendId, document))) return;
  const message = messageOf(send.message ?? usualTemplate(document), document);
  const figures = figuresOf(document);
  const body = { sendId, kind: document.kind, to: recipient, pdf, message, figures };
  const { delivered } = await postPdf(jobId, body, signal);
  await db.write(recordOutcome, finishSend, send, delivered ? 'emailed' : 'saved');
}

async function stop({ db }, send, signal) {
  const { delivered } = await stopPdf(send.jobId, send.sendId, signal);
  await db.write(recordOutcome, finishSend, send, delivered ? 'emailed' : 'cancelled');
}

function recordFailure(sql, send, error) {
  const status = statusOf(error);
  // An edit starts a sync, which brings this phone up to date for the next try.
  if (status === OUT_OF_DATE) sql.announce('edit');
  return recordOutcome(sql, postponeSend, send, {
    state: send.state,
    reason:
      reasonOf(error) ??
      lastingCauseOf(error) ??
      (status ? `The server answered with error ${status}.` : 'This phone could not make the PDF.'),
    fault: faultOf(error),
    isFinal: FINAL_STATUSES.includes(status),
    // Only our own server can say that an email did not go. A proxy in front of it cannot.
    isFromServer: Boolean(reasonOf(error)),
  });
}

/** One try, which is cut off if the email is cancelled. No signal or no sign-in uses up no try. */
async function tryOnce(account, send, signal) {
  const { db } = account;
  const aborter = new AbortController();
  const abort = () => aborter.abort();
  signal.addEventListener('abort', abort);
  const stopWatching = db.watch(['send'], findSend, [send.sendId], (now) => {
    if (now?.state !== send.state) abort();
  });
  try {
    await (send.state === 'queued' ? post : stop)(account, send, aborter.signal);
  } catch (error) {
    if (aborter.signal.aborted) return;
    if (isOffline(error) || SIGN_IN_STATUSES.includes(statusOf(error))) throw error;
    await db.write(recordFailure, send, error);
  } finally {
    stopWatching();
    signal.removeEventListener('abort', abort);
  }
}

// The emails that a lane is trying now, which the other lanes leave alone.
const underWay = new Set();

/** Takes the first email that is due, as `{ send }`, or else gives the `waitMs` until one is. */
async function takeNext(sql) {
  let waitMs = Infinity;
  for (const send of await openSends(sql)) {
    if (underWay.has(send.sendId)) continue;
    const found = await readDocument(sql, send.jobId, send.document.kind);
    // The next sync brings its number, and gives the server the figures to check it against.
    if (send.state === 'queued' && (!found || hasRecordIn('pending', found))) continue;
    const dueInMs = send.retryAt - sql.now();
    // A wait longer than the longest was set before the clock was put back.
    if (dueInMs <= 0 || dueInMs > LONGEST_WAIT_MS) {
      underWay.add(send.sendId);
      return { send: { ...send, found } };
    }
    waitMs = Math.min(waitMs, dueInMs);
  }
  return { waitMs };
}

/** Tries each email that is due, and resolves to the wait until the next. Several may run at once. */
export async function deliverSends(account, signal) {
  while (!signal.aborted) {
    const { send, waitMs } = await account.db.read(takeNext);
    if (!send) return waitMs;
    await tryOnce(account, send, signal).finally(() => underWay.delete(send.sendId));
  }
}
