// The merge rules of docs/sync.md, checked from what each step did and had `seen`. Each gives its breaches.
import { priceJob } from '../../../rules/pricing/priceJob';
import { readPayload } from '../../../rules/records/validate';

const LEVELS = ['draft', 'sent', 'accepted', 'in_progress', 'completed'];

export const agreedTotal = (job) =>
  priceJob({ ...job, extras: job.extras.filter(({ added }) => !added) }).total;

function threadsIn(records) {
  const read = records.map((record) => ({ ...readPayload(record), ...record }));
  return read
    .filter(({ entity }) => entity === 'job')
    .map((job) => {
      const live = read.filter(({ jobId, deleted }) => jobId === job.id && !deleted);
      const payments = live.filter(({ entity }) => entity === 'payment');
      return { job, live, payments, invoice: live.find(({ entity }) => entity === 'invoice') };
    });
}

const breaches = (subject, checks) =>
  Object.entries(checks)
    .filter(([, holds]) => !holds)
    .map(([rule]) => `${subject}: ${rule}`);

/** The steps that none of the others had seen. */
const latestOf = (steps) => steps.filter((step) => !steps.some(({ seen }) => seen.has(step)));

const areRivals = (a, b) => a !== b && !a.seen.has(b) && !b.seen.has(a);

/** Rules 3 and 4. After a restore the server knows only when each record, not each part, was written. */
export function partsStand(steps, records, { wasRestored }) {
  const log = records.filter(({ entity }) => entity === 'conflict').map(({ payload }) => payload);
  const fields = new Set(
    steps.filter(({ field }) => field).map(({ key, field }) => `${key} ${field}`),
  );
  return [...fields].flatMap((name) => {
    const [key, field] = name.split(' ');
    const writes = steps.filter((step) => step.key === key && step.field === field);
    const { payload } = records.find(({ entity, id }) => `${entity}/${id}` === key);
    const lost = log
      .filter((entry) => `${entry.entity}/${entry.recordId}` === key)
      .filter((entry) => entry.lost.payload[field] !== entry.kept.payload[field])
      .map((entry) => entry.lost.payload[field]);
    const latest = latestOf(writes);
    const winner = latest.find(({ value }) => value === payload[field]);
    // A write is at least as late as those that it was built on.
    const timeOf = (write) =>
      Math.max(
        ...writes
          .filter((other) => other === write || write.seen.has(other))
          .map(({ sentAt }) => sentAt),
      );
    const isContested = writes.some((a) => writes.some((b) => areRivals(a, b)));
    // A restore forgets who wrote what, so a phone's own earlier write can come back as a rival.
    const isOwnEarlier = (value) =>
      writes.some(({ seen, phone }) =>
        [...seen].some((write) => write.value === value && write.phone === phone),
      );
    return breaches(name, {
      'rule 3, a write with no rival stands': latest.length > 1 || winner,
      'rule 3, nothing is logged without a rival':
        isContested || lost.every((value) => wasRestored && isOwnEarlier(value)),
      'rule 4, the later write wins':
        wasRestored || latest.every((write) => !winner || write.sentAt <= timeOf(winner)),
      'rule 4, the loser is logged': latest.every(
        (write) => write === winner || lost.includes(write.value),
      ),
    });
  });
}

/** Rules 5, 6 and 8. */
export function workStands(steps, records) {
  return threadsIn(records).flatMap(({ job, invoice }) => {
    const own = steps.filter(({ jobId }) => jobId === job.id);
    const isUndoable = (level) =>
      own.some(({ undoes }) => LEVELS.indexOf(undoes) >= LEVELS.indexOf(level));
    const reached = Math.max(
      LEVELS.indexOf(job.estimateStatus.replace('declined', 'sent')),
      LEVELS.indexOf(job.jobStatus),
    );
    const paying = own.filter(({ reaches }) => reaches === 'paid');
    const stays = paying.length > 0 && !own.some(({ undoes }) => undoes === 'paid');
    const [last, ...rivals] = latestOf(own);
    const isAlone = rivals.length === 0;
    return breaches(job.id, {
      'rule 5, no step is undone unseen': own.every(
        ({ reaches }) =>
          !LEVELS.includes(reaches) || isUndoable(reaches) || reached >= LEVELS.indexOf(reaches),
      ),
      'rule 5, a payment is not undone unseen':
        !stays ||
        (invoice?.status === 'paid' && paying.some(({ billed }) => billed === invoice.total)),
      'rule 5, a sent price is one that a step was taken on':
        job.estimateStatus === 'draft' || own.some(({ total }) => total === agreedTotal(job)),
      'rule 5, an undo that saw everything stands':
        !isAlone || !LEVELS.includes(last.undoes) || reached < LEVELS.indexOf(last.undoes),
      'rule 6, every note is kept': own.every(({ line }) => !line || job.notes?.includes(line)),
      'rule 8, unseen work keeps its job':
        !job.deleted ||
        own.every(
          (step) => !step.addsWork || own.some(({ deletes, seen }) => deletes && seen.has(step)),
        ),
      'rule 8, a deletion that saw everything stands': !isAlone || !last.deletes || job.deleted,
    });
  });
}

/** Rule 7, which holds after every call and not just at the end. */
export const stepsCouldHaveMadeIt = (records) =>
  threadsIn(records).flatMap(({ job, invoice, payments, live }) => {
    const isAccepted = job.estimateStatus === 'accepted';
    const paid = payments.reduce((sum, { amount }) => sum + amount, 0);
    return breaches(job.id, {
      'rule 7, only an accepted job has a date, work or money':
        isAccepted || (job.jobStatus === 'none' && !job.scheduledDate && payments.length === 0),
      'rule 7, a job is scheduled when it has a date':
        !['none', 'scheduled'].includes(job.jobStatus) ||
        (job.jobStatus === 'scheduled') === Boolean(job.scheduledDate),
      'rule 7, a Draft alone has no frozen names': (job.estimateStatus === 'draft') === !job.sentAs,
      'rule 7, the total is that of its rates': priceJob(job).total === job.total,
      'rule 7, an invoice has a completed job': !invoice || job.jobStatus === 'completed',
      'rule 7, an unpaid invoice is not covered':
        invoice?.status !== 'unpaid' || paid < invoice.total,
      'rule 7, a deleted job leaves nothing': !job.deleted || live.length === 0,
    });
  });
