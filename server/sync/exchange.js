// One sync call: take a phone's changes, and answer with what it has not seen.
import { pick } from '../../rules/objects.js';
import { FORMAT, UNNAMED_FORMAT, upgraded } from '../../rules/records/format.js';
import { jobIdOf, KINDS } from '../../rules/records/kinds/index.js';
import { changeProblem } from '../../rules/records/validate.js';
import { accountGone } from '../errors.js';
import { applyChange } from './applyChange.js';
import { openCall } from './call.js';
import { logLosses } from './log.js';
import { bearsOnMedia, bringBackMediaInUse } from './media.js';
import { createNumbering } from './numbering.js';
import { showsRestore, startOverAnswer } from './restore.js';
import { followStatus } from './specInvoice.js';
import { settleThread } from './threads.js';

function toWire({
  entity,
  id,
  changeId,
  baseChangeId,
  updatedAt,
  format,
  deleted,
  payload,
  number,
}) {
  const record = { entity, id, changeId, baseChangeId, updatedAt, format, deleted, payload };
  return KINDS[entity].firstNumber ? { ...record, number } : record;
}

// A refused change is named back to its sender, but only by text, whatever it held there.
const nameOf = (change) =>
  Object.fromEntries(
    Object.entries(pick(change ?? {}, ['entity', 'id', 'changeId'])).filter(
      ([, value]) => typeof value === 'string',
    ),
  );

/** Makes the records that the `applied` changes bear on agree with them. */
function settleRelated(call, numberFor, applied) {
  // By the id of each job that was touched, whether work was added to it.
  const threads = new Map();
  for (const { change, changed } of applied) {
    if (change.entity === 'invoice' && change.format < FORMAT) followStatus(call, change, changed);
    const jobId = jobIdOf(change);
    const addsWork = change.entity !== 'job' && !change.deleted && !change.resent;
    if (jobId) threads.set(jobId, threads.get(jobId) || addsWork);
  }
  for (const [jobId, addsWork] of threads) settleThread(call, numberFor, jobId, addsWork);
  if (applied.some(({ change }) => bearsOnMedia(change))) bringBackMediaInUse(call);
}

function entryOf(sent) {
  const change = {
    ...sent,
    baseChangeId: sent?.baseChangeId ?? null,
    format: sent?.format ?? UNNAMED_FORMAT,
    deleted: sent?.deleted ?? false,
  };
  const refused =
    changeProblem(sent, () => upgraded(change)) ??
    (change.format > FORMAT ? 'The server is older than this app. Update the server.' : null);
  return { change, refused };
}

function takeChanges(call, changes) {
  const entries = changes.map(entryOf);
  const valid = entries.filter(({ refused }) => !refused);
  const numberFor = createNumbering(
    call,
    valid.map(({ change }) => change),
  );
  for (const entry of valid) Object.assign(entry, applyChange(call, numberFor, entry.change));
  settleRelated(
    call,
    numberFor,
    valid.filter(({ applied }) => applied),
  );
  logLosses(call);

  return entries.map(({ change, refused }) =>
    refused
      ? { ...nameOf(change), refused }
      : { ...nameOf(change), record: toWire(call.find(change)) },
  );
}

export function createExchange(store, now) {
  const { accounts, records, groupCommit } = store;

  return groupCommit(({ ownerId, deviceId }, request) => {
    const { cursor, changes, epoch, limit } = request;
    const owner = accounts.findOwner(ownerId);
    if (!owner) throw accountGone();

    if (showsRestore(request, owner, records)) owner.epoch = accounts.newEpoch(ownerId);
    if (epoch && epoch !== owner.epoch) return startOverAnswer(owner);

    const markBefore = owner.mark;
    const results = takeChanges(openCall(store, owner, deviceId, now()), changes);
    if (owner.mark !== markBefore) accounts.saveProgress(owner);

    const page = records.since(ownerId, cursor, limit);
    const reached = page.at(-1)?.seq ?? owner.cursor;
    return {
      results,
      changes: page.map(toWire),
      cursor: reached,
      more: reached < owner.cursor,
      latest: owner.cursor,
      epoch: owner.epoch,
      mark: owner.mark,
    };
  });
}
