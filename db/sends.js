// The queue of emails. A send is 'queued', then 'emailed', 'saved' (no mail server) or 'refused'.
import { dequal } from 'dequal';
import { isStillWanted } from '../rules/document/content';
import { findRecord } from './rows';

const selectSends = async (sql, where, ...params) =>
  (await sql.all(`SELECT * FROM send WHERE ${where} ORDER BY rowid`, ...params)).map((send) => ({
    ...send,
    document: JSON.parse(send.document),
  }));

export const queuedSends = (sql) => selectSends(sql, "state = 'queued'");

export const sendsOfJob = (sql, jobId) => selectSends(sql, 'jobId = ?', jobId);

export const isQueued = async (sql, sendId) =>
  (await selectSends(sql, "sendId = ? AND state = 'queued'", sendId)).length > 0;

export async function dropSend(sql, sendId) {
  await sql.run('DELETE FROM send WHERE sendId = ?', sendId);
  sql.announce('send');
}

/** It takes the place of finished sends of this kind, and of one still waiting for this address. */
export async function queueSend(sql, jobId, recipient, document) {
  const sameContent = (other) => dequal({ ...other, label: null }, { ...document, label: null });
  for (const earlier of await sendsOfJob(sql, jobId)) {
    const waiting = earlier.state === 'queued';
    if (earlier.document.kind !== document.kind || (waiting && earlier.recipient !== recipient))
      continue;
    // Its reply may have been lost, and a new sendId would mail it twice.
    if (waiting && sameContent(earlier.document)) return;
    await dropSend(sql, earlier.sendId);
  }
  await sql.run(
    "INSERT INTO send VALUES (?, ?, ?, ?, 'queued', NULL, ?)",
    sql.newId(),
    jobId,
    recipient,
    JSON.stringify(document),
    sql.timestamp(),
  );
  sql.announce('send');
}

export async function settleSend(sql, sendId, state, reason = null) {
  await sql.run(
    'UPDATE send SET state = ?, reason = ?, updatedAt = ? WHERE sendId = ?',
    state,
    reason,
    sql.timestamp(),
    sendId,
  );
  sql.announce('send');
}

export async function dropLapsedSends(sql) {
  for (const { sendId, jobId, document } of await queuedSends(sql)) {
    const isListed = await sql.first('SELECT 1 FROM jobList WHERE id = ?', jobId);
    if (!isListed || !isStillWanted(document, await findRecord(sql, 'job', jobId)))
      await dropSend(sql, sendId);
  }
}
