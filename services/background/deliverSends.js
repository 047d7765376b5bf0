import { isOffline, reasonOf, statusOf } from '../../api/http';
import { faultOf, postPdf, stopPdf } from '../../api/jobs';
import { readDocument } from '../../db/documents';
import { isOnPhone, pictureState } from '../../db/pictures';
import { askForSync, markPosted, openSends, postponeSend, settleSend } from '../../db/sends';
import { documentFileName } from '../../rules/document/name';
import { figuresOf, RETRY_WAITS_MS } from '../../rules/document/sends';
import { fileNameOf } from '../../rules/pictures';
import { renderPdf } from '../device/print';
import { sharePdf } from '../device/share';
import { lastingCauseOf } from '../failures';
import { download } from './transferPictures';

const AT_ONCE = 4;
const LOOK_AGAIN_MS = 300;

const FINAL_STATUSES = [400, 413, 422, 429];
const SIGN_IN_STATUSES = [401, 410];
const OUT_OF_DATE = 409;

/** Inlined, since iOS will not print a local file. Null if this phone does not have it yet. */
export async function logoDataUri({ db, files }, logoId) {
  const isHere = logoId && isOnPhone(await db.read(pictureState, logoId));
  return isHere ? files.pngDataUri(fileNameOf('logo', logoId)) : null;
}

const pdfOf = async (account, document, signal) =>
  renderPdf(document, await logoDataUri(account, document.business.logoId), signal);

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

const recordsOf = ({ document, job, invoice, payments }) =>
  document.kind === 'invoice' ? [invoice, ...payments] : [job];

// The next sync brings the number, and gives the server the figures to check and to put in the email.
const awaitsSync = (found) => recordsOf(found).some(({ syncState }) => syncState === 'pending');

async function post(account, { sendId, jobId, recipient, posted }, found, signal) {
  const { db } = account;
  const { document } = found;
  if (recordsOf(found).some(({ syncState }) => syncState === 'conflict'))
    return db.write(
      settleSend,
      sendId,
      posted ? 'unknown' : 'failed',
      'The server refused a change to this job.',
    );
  await fetchLogo(account, document.business.logoId, signal);
  const pdf = await pdfOf(account, document, signal);
  if (!(await db.write(markPosted, sendId, document))) return;
  const body = { sendId, kind: document.kind, to: recipient, pdf, figures: figuresOf(document) };
  const { delivered } = await postPdf(jobId, body, signal);
  await db.write(settleSend, sendId, delivered ? 'emailed' : 'saved');
}

async function stop({ db }, { sendId, jobId }, signal) {
  const { delivered } = await stopPdf(jobId, sendId, signal);
  await db.write(settleSend, sendId, delivered ? 'emailed' : 'cancelled');
}

async function recordFailure(db, send, error) {
  const status = statusOf(error);
  const fault = faultOf(error);
  const reason =
    reasonOf(error) ??
    lastingCauseOf(error) ??
    (status ? `The server answered with error ${status}.` : 'This phone could not make the PDF.');
  // Once it has been posted, only our own server can say that it did not go. A proxy cannot.
  const isInDoubt =
    fault === 'unknown' || send.state === 'stopping' || (send.posted && !reasonOf(error));
  const ending = isInDoubt ? 'unknown' : fault === 'address' ? 'refused' : 'failed';
  if (FINAL_STATUSES.includes(status)) await db.write(settleSend, send.sendId, ending, reason);
  else await db.write(postponeSend, send, reason, ending);
  if (status === OUT_OF_DATE) await db.write(askForSync);
}

/** One try. It rejects only for want of a signal or a sign-in, which are no fault of the email. */
function startTry(account, send, found, signal) {
  const aborter = new AbortController();
  const abort = () => aborter.abort();
  signal.addEventListener('abort', abort);
  const work =
    send.state === 'queued'
      ? post(account, send, found, aborter.signal)
      : stop(account, send, aborter.signal);
  const done = work
    .catch((error) => {
      if (aborter.signal.aborted) return;
      if (isOffline(error) || SIGN_IN_STATUSES.includes(statusOf(error))) throw error;
      return recordFailure(account.db, send, error);
    })
    .finally(() => signal.removeEventListener('abort', abort));
  return { state: send.state, abort, done };
}

// A wait longer than the longest was set before the clock was put back.
const isDue = ({ retryAt }) =>
  retryAt <= Date.now() || retryAt > Date.now() + RETRY_WAITS_MS.at(-1);

function firstToEnd(promises, ms) {
  let timer;
  const pause = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([...promises, pause]).finally(() => clearTimeout(timer));
}

/**
 * Emails go side by side, and the queue is read again while any is under way. So a slow one holds up
 * no other, and one that is cancelled is cut off. It throws while any has a try still to come.
 */
export async function deliverSends(account, signal) {
  const { db } = account;
  const underWay = new Map();
  const cutOff = new Map();
  const endings = () => [...underWay.values()].map(({ ended }) => ended);

  async function startWhatIsDue() {
    const sends = await db.read(openSends);
    for (const [sendId, { state, abort }] of underWay) {
      if (!sends.some((send) => send.sendId === sendId && send.state === state)) abort();
    }
    const busy = new Set([...underWay.keys(), ...cutOff.keys()]);
    for (const send of sends.filter((each) => !busy.has(each.sendId) && isDue(each))) {
      const { sendId, jobId, state, document } = send;
      const found = await db.read(readDocument, jobId, document.kind);
      if (state === 'queued' && (!found || awaitsSync(found))) continue;
      if (signal.aborted || underWay.size >= AT_ONCE) return;
      const attempt = startTry(account, send, found, signal);
      const ended = attempt.done
        .catch((error) => cutOff.set(sendId, error))
        .finally(() => underWay.delete(sendId));
      underWay.set(sendId, { ...attempt, ended });
    }
  }

  try {
    await startWhatIsDue();
    while (underWay.size > 0) {
      await firstToEnd(endings(), LOOK_AGAIN_MS);
      await startWhatIsDue();
    }
  } finally {
    await Promise.all(endings());
  }
  const [failure] = cutOff.values();
  if (failure) throw failure;
  if ((await db.read(openSends)).some(({ failures }) => failures > 0))
    throw new Error('An email is waiting for its next try.');
}
