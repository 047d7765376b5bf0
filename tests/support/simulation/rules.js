// The rules of docs/sync.md, checked from what each phone wrote and had seen. Each gives its breaches.
// `server` is `{ records, earlier, log, call }`: its records by key, the same before this call, its
// log entries, and this call's number.
import { differingFacts, isMember, valueOf } from './facts';
import { areRivals, DOCUMENT } from './writes';

const LEVELS = {
  draft: 0,
  sent: 1,
  declined: 1,
  accepted: 2,
  waiting: 0,
  in_progress: 1,
  completed: 2,
};

const levelOf = (value) => LEVELS[value?.split(' ')[0]] ?? 0;

const isStep = ({ fact }) => ['estimate', 'progress'].includes(fact);

const isUndo = (write, history) => levelOf(history.startOf(write)) > levelOf(write.value);

const describe = ({ key, fact, value, phone, because }) =>
  `${key} ${fact} = ${value}, ${because ? 'implied' : 'written'} by ${phone}`;

/** True if a job that has got to `value` has gone on past this step. */
function passes(value, write, history) {
  const [status, revision] = write.value.split(' ');
  if (levelOf(history.startOf(write)) > 0 || write.because) return false;
  if (status === 'sent')
    return levelOf(value) > 0 || Number(value.split(' ')[1]) > Number(revision);
  return status === 'in_progress' && value === 'completed';
}

/** A step also stands where the job has gone on past it, and an undo where it has gone further back. */
function stands(write, record, history) {
  const now = valueOf(record, write.fact);
  if (now === write.value || !isStep(write)) return now === write.value;
  const [status, revision] = write.value.split(' ');
  if (status === 'draft') return now !== 'accepted' && record.fields.revision >= Number(revision);
  if (isUndo(write, history)) return levelOf(now) <= levelOf(write.value);
  return status === 'sent'
    ? levelOf(now) > 0 || record.fields.revision > Number(revision)
    : passes(now, write, history);
}

const shows = (entry, { key, fact, value }) =>
  entry.key === key && valueOf(entry.lost, fact) === value && valueOf(entry.kept, fact) !== value;

/** A job's records go with it, and its photos' files are erased even if it comes back. */
function wentWithJob({ key, fact, jobId }, { records }, history) {
  if (fact !== 'deleted' || !jobId || key === `job/${jobId}`) return false;
  const deletions = history.ofSameFact({ key: `job/${jobId}`, fact }).filter(({ value }) => value);
  return records.get(`job/${jobId}`)?.deleted || (key.startsWith('photo/') && deletions.length > 0);
}

/** A phone that put back what another had started from changed nothing that the other could miss. */
const wasPutBack = (write, history) =>
  !write.because &&
  history
    .ofSameFact(write)
    .some(
      (rival) =>
        areRivals(write, rival) &&
        (history.startOf(rival) === write.value ||
          (isStep(write) &&
            isUndo(write, history) &&
            levelOf(history.startOf(rival)) === levelOf(write.value))),
    );

/** Two phones that take the same step have taken one step, so whoever saw either has seen both. */
const twinsOf = (write, history) =>
  history
    .ofSameFact(write)
    .filter((twin) => !twin.because && areRivals(write, twin))
    .filter(
      ({ value }) => value === write.value || (isStep(write) && passes(value, write, history)),
    );

function wasSeenInTwin(write, history) {
  const isReplaced = (each) => twinsOf(each, history).some((twin) => !history.isLatest(twin));
  return (write.because?.filter(history.isLatest) ?? [write]).every(isReplaced);
}

/** A deletion need give way only to what its phone did not show, and which is still there. */
function wasNoNewsToDeleter(write, { records }, history) {
  if (write.fact !== 'deleted' || !write.because) return false;
  const deletionsOf = ({ key }) =>
    history.ofSameFact({ key, fact: 'deleted' }).filter(({ value }) => value);
  const isNews = (cause) =>
    history.isLatest(cause) &&
    !wasPutBack(cause, history) &&
    stands(cause, records.get(cause.key), history) &&
    !deletionsOf(cause).some(({ seen }) => seen.has(cause)) &&
    deletionsOf(write).every(
      ({ shown }) => valueOf(shown.get(cause.key), cause.fact) !== cause.value,
    );
  return !write.because.some(isNews);
}

/** The latest writes that the server does not hold. */
export const lostWrites = (server, history) =>
  history.all().filter((write) => {
    const record = server.records.get(write.key);
    return (
      record &&
      !stands(write, record, history) &&
      history.isLatest(write) &&
      !wentWithJob(write, server, history) &&
      !wasSeenInTwin(write, history) &&
      !wasNoNewsToDeleter(write, server, history) &&
      !wasPutBack(write, history)
    );
  });

/**
 * A restore forgets that a phone sent a change whose answer it never heard. If that change has since
 * been taken back, another copy of it brings it back unnoticed.
 */
export const takesBack = (write, history) =>
  (isStep(write) && isUndo(write, history)) ||
  history.ofSameFact(write).some((other) => write.seen.has(other) && other.before === write.value);

/** Rule 1: whatever a phone wrote either stands or is in the log. */
export const lossesAreLogged = (lost, { log }, history) =>
  lost
    .filter(
      (write) =>
        !log.some((entry) => entry.call >= history.arrivalOf(write) && shows(entry, write)),
    )
    .map((write) => `rule 1, lost and not logged: ${describe(write)}`);

/** A step taken after an undo carries that undo with it, so it can be lost and not just passed. */
const wasOnlyPassed = (write, record, history) =>
  isStep(write) &&
  passes(valueOf(record, write.fact), write, history) &&
  !history
    .ofSameFact(write)
    .some((other) => write.seen.has(other) && levelOf(other.before) > levelOf(other.value));

/** Rule 1: nothing else is logged, nothing twice, and an entry's "kept" is what was kept. */
export function onlyLossesAreLogged({ records, earlier, log, call }, history) {
  const entries = log.filter((entry) => entry.call === call && entry.reason !== 'renumbered');
  return entries.flatMap((entry) => {
    const record = records.get(entry.key);
    const facts = differingFacts(entry.kept, entry.lost);
    const isJustLost = (write) =>
      shows(entry, write) &&
      !wasOnlyPassed(write, record, history) &&
      (history.arrivalOf(write) === call ||
        valueOf(earlier.get(write.key), write.fact) === write.value) &&
      (write.because || history.isLatest(write));
    const untrue = facts.filter((fact) => valueOf(entry.kept, fact) !== valueOf(record, fact));
    const [keptTotal, lostTotal] = [entry.kept, entry.lost].map(({ fields }) => fields.total);
    if (keptTotal !== lostTotal && keptTotal !== record.fields.total) untrue.push('total');
    const wasLowered =
      record.fields.settledBill && entry.lost.fields.amount > entry.kept.fields.amount;
    const subject = `${entry.key} (${entry.reason}: ${facts.join(', ')})`;
    return [
      !wasLowered && !history.all().some(isJustLost) && `rule 1, logged and not lost: ${subject}`,
      untrue.length > 0 && `rule 1, the log is wrong about the ${untrue} kept: ${subject}`,
    ].filter(Boolean);
  });
}

const isStepOnDocument = ({ fact, because }) => fact === 'price' && because;

/** Rule 2: an estimate that has left Draft has a price and a customer that a step was taken on. */
export function documentsWereSeen({ records }, history) {
  return [...records].flatMap(([key, record]) => {
    if (record.entity !== 'job' || record.fields.estimateStatus === 'draft') return [];
    const shown = (fact) =>
      history
        .ofSameFact({ key, fact })
        .filter(({ because, value }) => because && value === valueOf(record, fact));
    const customers = shown('customerId');
    return shown('price').some(({ seen }) => customers.some((write) => write.seen === seen))
      ? []
      : [
          `rule 2, no step was taken on ${key} as ${record.facts.price} for ${record.facts.customerId}`,
        ];
  });
}

/** Rule 2: no sync changes what a waiting email would say. It holds or cancels the email instead. */
export const emailsWereSeen = (beforeSync, afterSync) =>
  [...afterSync]
    .filter(([sendId, email]) => email !== beforeSync.get(sendId))
    .map(([, email]) => `rule 2, an email would go unseen = ${email}`);

/** Why this write should not have lost, logged or not. */
function whyItShouldStand(write, { records }, history) {
  const { key, fact, value, jobId } = write;
  const record = records.get(key);
  const ofFact = history.ofSameFact(write);
  const rivals = history
    .all()
    .filter((other) => areRivals(write, other) && (!jobId || other.jobId === jobId));
  // The checks of a job's money say when a payment may be lowered.
  if (record.entity === 'payment') return null;
  if (rivals.length === 0) return 'it had no rival';
  if (value === 'running' && rivals.some((other) => other.fact === 'calledOff')) return null;
  if (isStep(write)) {
    const isUndone = ofFact.some(
      (other) => isUndo(other, history) && levelOf(other.before) >= levelOf(value),
    );
    const fellBack = levelOf(valueOf(record, fact)) < levelOf(value);
    return fellBack && !isUndo(write, history) && !isUndone && 'no phone undid that step';
  }
  if (fact === 'deleted')
    return !value && /^(job|customer|mediaType)\//.test(key) && 'its deleter had not seen that';
  // Putting a job back on undoes a step, and an invoice shows that it went on after all.
  if (fact === 'calledOff')
    return (
      value &&
      !record.fields.completedDate &&
      ofFact.every((other) => other.value || other.because) &&
      'no phone put it back on'
    );
  // What comes on top shares the fate of the price that it was added to, or that an edit made it part of.
  const shownPrice = valueOf(write.shown.get(key), 'price');
  const isRepriced = history
    .ofSameFact({ key, fact: 'price' })
    .some((price) => !write.seen.has(price) && price.value !== shownPrice);
  if (/^(work|rest|used|billedTax|taken)/.test(fact) && isRepriced) return null;
  if (isMember(fact)) return 'lists merge a member at a time';

  const isFirstInvoice =
    record.entity === 'invoice' &&
    rivals.some((other) => other.key === key && other.fact === 'deleted' && !other.because);
  if (isFirstInvoice || (DOCUMENT.includes(fact) && [write, ...rivals].some(isStepOnDocument)))
    return null;
  // A write is at least as late as those that it was built on, whatever its phone's clock says.
  const timeOf = (winner) =>
    Math.max(
      ...ofFact.filter((each) => each === winner || winner.seen.has(each)).map(({ time }) => time),
    );
  const winners = ofFact.filter((other) => other.value === valueOf(record, fact));
  return (
    !winners.some((winner) => timeOf(winner) >= write.time) && 'rule 3, it was the later write'
  );
}

/** Rule 3, and what no log entry excuses. */
export const rightWritesStand = (lost, server, history) =>
  lost.flatMap((write) => {
    const why = whyItShouldStand(write, server, history);
    return why ? [`should stand, since ${why}: ${describe(write)}`] : [];
  });
