// One sync call: take a phone's changes, and answer with what it has not seen.
import { pick } from '../../rules/objects.js';
import { FORMAT, readChange } from '../../rules/records/format.js';
import { jobIdOf, KINDS } from '../../rules/records/kinds/index.js';
import { accountGone } from '../errors.js';
import { applyChange } from './applyChange.js';
import { openCall } from './call.js';
import { keepWhatIsInUse } from './inUse.js';
import { logLosses } from './log.js';
import { showsRestore } from './restore.js';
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

/** Applies the call's changes, and then makes the records that they bear on agree with them. */
function takeChanges(call) {
  const outcomes = new Map(call.changes.map((change) => [change, applyChange(call, change)]));
  const applied = call.changes.filter((change) => outcomes.get(change).applied);
  // By the id of each job that was touched, whether work was added to it.
  const threads = new Map();
  for (const change of applied) {
    if (change.entity === 'invoice' && change.format < FORMAT)
      followStatus(call, change, outcomes.get(change).changed);
    const jobId = jobIdOf(change);
    const addsWork = change.entity !== 'job' && !change.deleted && !change.resent;
    if (jobId) threads.set(jobId, threads.get(jobId) || addsWork);
  }
  for (const [jobId, addsWork] of threads) settleThread(call, jobId, addsWork);
  // What a phone sends again after a restore may be out of date, and so shows no use.
  for (const change of applied.filter(({ resent }) => !resent))
    keepWhatIsInUse(call, jobIdOf(change) ? { entity: 'job', id: jobIdOf(change) } : change);
  logLosses(call);
  return outcomes;
}

export function createExchange(store, now) {
  const { accounts, records, groupCommit } = store;

  return groupCommit(({ ownerId, deviceId }, request) => {
    const owner = accounts.findOwner(ownerId);
    if (!owner) throw accountGone();
    if (showsRestore(request, owner, records)) owner.epoch = accounts.newEpoch(ownerId);
    // Its changes wait, or a new job could take the number of one that is about to be sent again.
    if (request.epoch && request.epoch !== owner.epoch)
      return { results: [], changes: [], cursor: 0, more: true, epoch: owner.epoch, mark: null };

    const entries = request.changes.map(readChange);
    const changes = entries.flatMap(({ change }) => change ?? []);
    const call = openCall(store, { owner, deviceId, now: now(), changes });
    const markBefore = owner.mark;
    const outcomes = takeChanges(call);
    if (owner.mark !== markBefore) accounts.saveProgress(owner);

    const page = records.since(ownerId, request.cursor, request.limit);
    const reached = page.at(-1)?.seq ?? owner.cursor;
    return {
      results: entries.map(({ change, refused = outcomes.get(change).refused }, index) => ({
        ...nameOf(request.changes[index]),
        ...(refused ? { refused } : { record: toWire(call.find(change)) }),
      })),
      changes: page.map(toWire),
      cursor: reached,
      more: reached < owner.cursor,
      latest: owner.cursor,
      epoch: owner.epoch,
      mark: owner.mark,
    };
  });
}
