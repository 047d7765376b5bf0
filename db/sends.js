// The queue of emails. rules/document/sends.js names its states. A row's document is the one that was
// last queued or posted: each try draws the document afresh from the job.
import stringify from 'safe-stable-stringify';
import { lapseOf, neverWent, RETRY_WAITS_MS, TROUBLE_STATES } from '../rules/document/sends';
import { findRecord, IN_LIST, isUnreadable, recordsOfJob } from './rows';

const selectSends = async (sql, where, ...params) =>
  (await sql.all(`SELECT * FROM send WHERE ${where} ORDER BY rowid`, ...params)).map((send) => ({
    ...send,
    document: JSON.parse(send.document),
  }));

const findSend = async (sql, sendId) => (await selectSends(sql, 'sendId = ?', sendId))[0] ?? null;

export const queuedSends = (sql) => selectSends(sql, "state = 'queued'");

/** Those that still need the server. */
export const openSends = (sql) => selectSends(sql, "state IN ('queued', 'stopping')");

export const sendsOfJob = (sql, jobId) => selectSends(sql, 'jobId = ?', jobId);

const sendsOfKind = (sql, jobId, kind) =>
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

const stopSend = (sql, { sendId, posted }, reason, isOwnDoing) =>
  updateSend(sql, sendId, {
    state: posted ? 'stopping' : 'cancelled',
    reason,
    dismissed: Number(isOwnDoing),
    failures: 0,
    retryAt: 0,
  });

export async function cancelSend(sql, sendId) {
  const send = await findSend(sql, sendId);
  if (send?.state === 'queued') await stopSend(sql, send, null, true);
}

const contentOf = (document) => stringify({ ...document, label: null });

/** Queues an email, which deals with whatever went wrong with the earlier ones of this kind. */
export async function queueSend(sql, { jobId, recipient, document, madeSent }) {
  const earlier = await sendsOfKind(sql, jobId, document.kind);
  const waiting = earlier.find((send) => send.state === 'queued' && send.recipient === recipient);
  // Its reply may have been lost, and a new sendId would mail it twice.
  if (waiting && (!waiting.posted || contentOf(waiting.document) === contentOf(document)))
    return updateSend(sql, waiting.sendId, { failures: 0, retryAt: 0 });

  if (waiting) await stopSend(sql, waiting, 'A newer one took its place.', true);
  for (const send of earlier) {
    if (neverWent(send)) await dropSend(sql, send.sendId);
    else if (TROUBLE_STATES.includes(send.state)) await dismissSend(sql, send.sendId);
  }
  const isFirstSending = (send) => send.madeSent && send.document.revision === document.revision;
  await sql.run(
    `INSERT INTO send (sendId, jobId, recipient, document, state, updatedAt, madeSent)
     VALUES (?, ?, ?, ?, 'queued', ?, ?)`,
    sql.newId(),
    jobId,
    recipient,
    JSON.stringify(document),
    sql.timestamp(),
    Number(madeSent || earlier.some(isFirstSending)),
  );
  sql.announce('send');
}

/** Written before the call, so that a kill cannot hide it. False if the email was cancelled meanwhile. */
export async function markPosted(sql, sendId, document) {
  if ((await findSend(sql, sendId))?.state !== 'queued') return false;
  await updateSend(sql, sendId, { posted: 1, document: JSON.stringify(document) });
  return true;
}

/** Records how an email ended. One that was being stopped either had gone, or is now cancelled. */
export async function settleSend(sql, sendId, state, reason = null) {
  const send = await findSend(sql, sendId);
  if (!['queued', 'stopping'].includes(send?.state)) return;
  const ending = { state, reason, dismissed: 0, updatedAt: sql.timestamp() };
  if (send.state === 'stopping' && state !== 'unknown') {
    await updateSend(
      sql,
      sendId,
      state === 'emailed'
        ? { ...ending, state: 'late', reason: send.reason }
        : { state: 'cancelled' },
    );
    return;
  }
  await updateSend(sql, sendId, ending);
  if (!['emailed', 'saved'].includes(state)) return;
  for (const other of await sendsOfKind(sql, send.jobId, send.document.kind)) {
    const isPast = other.sendId !== sendId && !['queued', 'stopping'].includes(other.state);
    if (isPast && other.recipient === send.recipient) await dropSend(sql, other.sendId);
  }
}

/** After a try that failed, waits longer for the next or ends the email in `lastState`. */
export async function postponeSend(sql, tried, reason, lastState) {
  const { sendId, state, failures } = tried;
  if ((await findSend(sql, sendId))?.state !== state) return;
  if (failures >= RETRY_WAITS_MS.length) return settleSend(sql, sendId, lastState, reason);
  await updateSend(sql, sendId, {
    failures: failures + 1,
    retryAt: sql.now() + RETRY_WAITS_MS[failures],
    ...(state === 'queued' && { reason }),
  });
}

/** The errand that follows an edit also pulls what other phones have done. */
export const askForSync = (sql) => sql.announce('edit');

/** Cancels each queued email that its job no longer calls for, and keeps the reason for the owner. */
export async function dropLapsedSends(sql) {
  for (const send of await queuedSends(sql)) {
    const { jobId, document } = send;
    const entity = document.kind === 'invoice' ? 'invoice' : 'job';
    if ((await isUnreadable(sql, 'job', jobId)) || (await isUnreadable(sql, entity, jobId))) {
      await stopSend(sql, send, 'A newer version of the app changed this job.', false);
      continue;
    }
    const job = await findRecord(sql, 'job', jobId);
    const [invoice] = await recordsOfJob(sql, 'invoice', jobId);
    const isListed = await sql.first('SELECT 1 FROM jobList WHERE id = ?', jobId);
    const lapse = lapseOf(document, isListed && { job, invoice });
    if (!lapse) continue;
    // A record that came from the server is never pending, so a pending one was changed here.
    const changed = isListed ? await findRecord(sql, entity, jobId) : job;
    const isOwnDoing = changed?.syncState === 'pending';
    await stopSend(sql, send, `${lapse}${isOwnDoing ? '' : ' on another phone'}.`, isOwnDoing);
  }
}
