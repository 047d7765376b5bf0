// One sync call: take a phone's changes, and answer with what it has not seen.
import { pick } from '../../rules/objects.js';
import { jobIdOf, KINDS } from '../../rules/records/kinds/index.js';
import { changeProblem } from '../../rules/records/validate.js';
import { accountGone } from '../errors.js';
import { applyChange } from './applyChange.js';
import { openLedger } from './ledger.js';
import { createNumbering } from './numbering.js';
import { settleThread } from './threads.js';

function toWire({ entity, id, changeId, baseChangeId, updatedAt, deleted, payload, number }) {
  const record = { entity, id, changeId, baseChangeId, updatedAt, deleted, payload };
  return KINDS[entity].firstNumber ? { ...record, number } : record;
}

// A refused change is named back to its sender, but only by text, whatever it held there.
const nameOf = (change) =>
  Object.fromEntries(
    Object.entries(pick(change ?? {}, ['entity', 'id', 'changeId'])).filter(
      ([, value]) => typeof value === 'string',
    ),
  );

function takeChanges(ledger, changes, cursor) {
  const entries = changes.map((sent) => ({
    refused: changeProblem(sent),
    change: { ...sent, baseChangeId: sent?.baseChangeId ?? null, deleted: sent?.deleted ?? false },
  }));
  const valid = entries.filter(({ refused }) => !refused);
  const numberFor = createNumbering(
    ledger,
    valid.map(({ change }) => change),
  );
  // By the id of each job that was touched, whether work was added to it.
  const threads = new Map();
  for (const entry of valid) {
    const { change } = entry;
    const { applied, refused } = applyChange(ledger, numberFor, change);
    entry.refused = refused;
    const jobId = applied && jobIdOf(change);
    const addsWork = change.entity !== 'job' && !change.deleted && !change.resent;
    if (jobId) threads.set(jobId, threads.get(jobId) || addsWork);
  }
  for (const [jobId, addsWork] of threads)
    settleThread(ledger, numberFor, jobId, { addsWork, cursor });

  return entries.map(({ change, refused }) =>
    refused
      ? { ...nameOf(change), refused }
      : { ...nameOf(change), record: toWire(ledger.find(change)) },
  );
}

export function createExchange(store, now) {
  const { accounts, records, groupCommit } = store;

  return groupCommit(({ ownerId, deviceId }, { cursor, changes, epoch, mark, limit }) => {
    const owner = accounts.findOwner(ownerId);
    if (!owner) throw accountGone();

    // A phone that has seen more than the server holds shows that a backup was put back.
    const inThisEpoch = !epoch || epoch === owner.epoch;
    const rolledBack =
      inThisEpoch && (cursor > owner.cursor || (mark && !records.knowsMark(ownerId, mark)));
    if (rolledBack) owner.epoch = accounts.newEpoch(ownerId);
    // Its changes wait, or a new job could take the number of one that is about to be sent again.
    if (epoch && epoch !== owner.epoch)
      return { results: [], changes: [], cursor: 0, more: true, epoch: owner.epoch, mark: null };

    const markBefore = owner.mark;
    const results = takeChanges(openLedger(store, owner, deviceId, now()), changes, cursor);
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
