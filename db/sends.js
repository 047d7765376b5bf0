// The queue of emails. rules/document/sends.js names its states. A row's document is the one that was
// last queued or posted: each try draws the document afresh from the job.
import stringify from 'safe-stable-stringify';
import { backoffMs } from '../rules/backoff';
import { isOpen, neverWent, TROUBLE_STATES, went, whyWithdrawn } from '../rules/document/sends';
import { formatMoney } from '../rules/text/format';
import { findRecord, IN_LIST, isUnreadable, recordsOfJob } from './rows';

// These take 16 minutes, which outlasts a mail server that defers every new sender.
const MOST_TRIES = 8;

const selectSends = async (sql, where, ...params) =>
  (await sql.all(`SELECT * FROM send WHERE ${where} ORDER BY rowid`, ...params)).map((send) => ({
    ...send,
    document: JSON.parse(send.document),
  }));

export const findSend = async (sql, sendId) =>
  (await selectSends(sql, 'sendId = ?', sendId))[0] ?? null;

export const queuedSends = (sql) => selectSends(sql, "state = 'queued'");

/** Those that still need the server. */
export const openSends = (sql) => selectSends(sql, "state IN ('queued', 'stopping')");

export const sendsOfJob = (sql, jobId) => selectSends(sql, 'jobId = ?', jobId);

export const sendsOfKind = (sql, jobId, kind) =>
  selectSends(sql, "jobId = ? AND document ->> 'kind' = ?", jobId, kind);

/** What the owner has yet to hear of. A failure no longer matters once its job is deleted. */
export const troubledSends = (sql) =>
  selectSends(
    sql,
    `state ${IN_LIST} AND NOT dismissed
     AND (state IN ('late', 'cancelled') OR EXISTS (SELECT 1 FROM jobList WHERE id = jobId))`,
    JSON.stringify(TROUBLE_STATES),
  );

async function updateSend(sql, sendId, fields) {
  const columns = Object.keys(fields).map((column) => `${column} = ?`);
  await sql.run(`UPDATE send SET ${columns} WHERE sendId = ?`, ...Object.values(fields), sendId);
  sql.announce('send');
}

export async function dropSend(sql, sendId) {
  await sql.run('DELETE FROM send WHERE sendId = ?', sendId);
  sql.announce('send');
}

export const dismissSend = (sql, sendId) => updateSend(sql, sendId, { dismissed: 1 });

/** One that may have reached the server is stopping until the server says whether it went. */
const stopSend = (sql, send, { state = 'cancelled', reason = null, dismissed = false }) =>
  updateSend(sql, send.sendId, {
    state: send.posted ? 'stopping' : state,
    reason,
    dismissed: Number(dismissed),
    failures: 0,
    retryAt: 0,
  });

export async function cancelSend(sql, sendId) {
  const send = await findSend(sql, sendId);
  if (send?.state === 'queued') await stopSend(sql, send, { dismissed: true });
}

const contentOf = ({ document, message }) => stringify({ ...document, label: null, message });

/** Queues an email, which deals with whatever went wrong with the earlier ones of this kind. */
export async function queueSend(sql, { jobId, recipient, document, message, madeSent }) {
  const earlier = await sendsOfKind(sql, jobId, document.kind);
  const waiting = earlier.find((send) => send.state === 'queued' && send.recipient === recipient);
  // Its reply may have been lost, and a new sendId would mail it twice.
  if (waiting && (!waiting.posted || contentOf(waiting) === contentOf({ document, message })))
    return updateSend(sql, waiting.sendId, { message, failures: 0, retryAt: 0 });

  if (waiting)
    await stopSend(sql, waiting, { reason: 'A newer one took its place.', dismissed: true });
  for (const send of earlier) {
    if (neverWent(send)) await dropSend(sql, send.sendId);
    else if (TROUBLE_STATES.includes(send.state)) await dismissSend(sql, send.sendId);
  }
  const isFirstSending = (send) => send.madeSent && send.document.revision === document.revision;
  await sql.run(
    `INSERT INTO send (sendId, jobId, recipient, document, message, state, updatedAt, madeSent)
     VALUES (?, ?, ?, ?, ?, 'queued', ?, ?)`,
    sql.newId(),
    jobId,
    recipient,
    JSON.stringify(document),
    message,
    sql.timestamp(),
    Number(madeSent || earlier.some(isFirstSending)),
  );
  sql.announce('send');
}

/** Written before the call, so that a kill cannot hide it. False if this is no longer what to send. */
export async function recordPosted(sql, sendId, document) {
  const send = await findSend(sql, sendId);
  if (send?.state !== 'queued' || send.document.total !== document.total) return false;
  await updateSend(sql, sendId, { posted: 1, document: JSON.stringify(document) });
  return true;
}

/** Records how an email ended. One that was being stopped either had gone, or is now cancelled. */
export async function finishSend(sql, sendId, state, reason = null) {
  const send = await findSend(sql, sendId);
  if (!send || !isOpen(send)) return;
  const ending = { state, reason, dismissed: 0, updatedAt: sql.timestamp() };
  if (send.state === 'stopping' && state !== 'unknown') {
    const late = { ...ending, state: 'late', reason: send.reason };
    return updateSend(sql, sendId, state === 'emailed' ? late : { state: 'cancelled' });
  }
  const others = went(ending) ? await sendsOfKind(sql, send.jobId, send.document.kind) : [];
  for (const other of others) {
    if (!isOpen(other) && other.recipient === send.recipient) await dropSend(sql, other.sendId);
  }
  await updateSend(sql, sendId, ending);
}

/** After a failed try of one in this `state`, waits longer for the next, or ends the email if there is to be none. */
export async function postponeSend(sql, sendId, { state, reason, fault, isFinal, isFromServer }) {
  const send = await findSend(sql, sendId);
  if (send?.state !== state) return;
  const failures = send.failures + 1;
  const isQueued = send.state === 'queued';
  const mayHaveGone = !isQueued || fault === 'unknown' || (send.posted && !isFromServer);
  const ending = mayHaveGone ? 'unknown' : fault === 'address' ? 'refused' : 'failed';
  if (isFinal || failures >= MOST_TRIES) return finishSend(sql, sendId, ending, reason);
  await updateSend(sql, sendId, {
    failures,
    retryAt: sql.now() + backoffMs(failures),
    ...(isQueued && { reason, posted: Number(mayHaveGone) }),
  });
}

/**
 * Holds each queued email to its job as that now stands. One that is no longer called for is
 * cancelled. One whose total has changed is held, unless its sender made the change and so saw it.
 */
export async function checkQueuedSends(sql) {
  for (const send of await queuedSends(sql)) {
    const { sendId, jobId, document, posted } = send;
    const entity = document.kind === 'invoice' ? 'invoice' : 'job';
    if ((await isUnreadable(sql, 'job', jobId)) || (await isUnreadable(sql, entity, jobId))) {
      await stopSend(sql, send, { reason: 'A newer version of the app changed this job.' });
      continue;
    }
    const job = await findRecord(sql, 'job', jobId);
    const [invoice] = await recordsOfJob(sql, 'invoice', jobId);
    const withdrawal = whyWithdrawn(document, job, invoice);
    const changed = job?.deleted ? job : await findRecord(sql, entity, jobId);
    // A record that came from the server is never pending, so a pending one was changed here.
    const isOwnDoing = changed?.syncState === 'pending';
    const where = isOwnDoing ? '' : ' on another phone';
    const { total } = (entity === 'invoice' ? invoice : job) ?? {};
    if (withdrawal) {
      await stopSend(sql, send, { reason: `${withdrawal}${where}.`, dismissed: isOwnDoing });
    } else if (total === document.total) {
      continue;
    } else if (isOwnDoing && !posted) {
      await updateSend(sql, sendId, { document: JSON.stringify({ ...document, total }) });
    } else {
      const [seen, now] = [document.total, total].map(formatMoney);
      const reason = `The total went from ${seen} to ${now}${where}.`;
      await stopSend(sql, send, { state: 'held', reason });
    }
  }
}
