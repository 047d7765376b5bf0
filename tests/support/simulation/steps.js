// What an owner does, through the app's own database code. Each step notes what it did, for the checks.
import { addWork } from '../../../db/addedWork';
import { createInvoice, withdrawInvoice } from '../../../db/invoices';
import { editJob, findJob, stepJob } from '../../../db/jobs';
import { addPayment, markPaid, markUnpaid, removePayment } from '../../../db/payments';
import { addPhoto } from '../../../db/photos';
import { editRecord } from '../../../db/records';
import { selectRecords } from '../../../db/rows';
import { completeJob, startTimer, stopTimer } from '../../../db/timers';
import { stageOf } from '../../../rules/job/steps';
import { estimateOf, storedPrice } from '../../../rules/pricing/storedPrice';
import { addDays } from '../../../rules/text/days';
import { extra, job as madeUpJob } from '../records';
import { agreedTotal } from './rules';

const PAID_ON = '2020-01-01';

const taking =
  (name, noted) =>
  async (sql, { job }) => {
    await stepJob(sql, job.id, name);
    return { ...noted, total: agreedTotal(job) };
  };

// `n` is different for each step of a run, so no two write the same value.
const STEPS = {
  async reprice(sql, { job }, n) {
    const estimate = estimateOf(job);
    const surfaces = [{ ...estimate.surfaces[0], areaSqft: 100 + n }];
    const extras = n % 3 === 0 ? [extra('Primer', 1, n)] : [];
    await editJob(sql, job.id, storedPrice({ ...estimate, surfaces, extras }));
  },
  send: taking('send', { reaches: 'sent' }),
  accept: taking('accept', { reaches: 'accepted' }),
  decline: taking('decline', { reaches: 'sent' }),
  backToDraft: taking('backToDraft', { undoes: 'sent' }),
  backToSent: taking('backToSent', { undoes: 'accepted' }),
  reopen: taking('reopen', { undoes: 'completed' }),
  book: (sql, { job }, n) => stepJob(sql, job.id, 'schedule', { day: addDays('2026-01-01', n) }),
  unbook: (sql, { job }) => stepJob(sql, job.id, 'schedule', { day: null }),
  start: (sql, { job }) =>
    startTimer(sql, job.id, null).then(() => ({ reaches: 'in_progress', addsWork: true })),
  stop: (sql, { job }) => stopTimer(sql, job.id, null),
  complete: (sql, { job }) => completeJob(sql, job.id).then(() => ({ reaches: 'completed' })),
  invoice: (sql, { job }) => createInvoice(sql, job.id),
  withdraw: (sql, { job }) => withdrawInvoice(sql, job.id),
  pay: (sql, { job, invoice, payments }) =>
    markPaid(sql, job.id, { method: 'cash', paidDate: PAID_ON }).then(() => ({
      // After part payments it is one more payment, and added work or a refund can outgrow those.
      reaches: payments.length === 0 && 'paid',
      billed: invoice.total,
    })),
  unpay: (sql, { job }) => markUnpaid(sql, job.id).then(() => ({ undoes: 'paid' })),
  deposit: (sql, { job }, n) =>
    addPayment(sql, job.id, `payment-${n}`, {
      amount: 300 + n,
      method: 'check',
      paidDate: PAID_ON,
    }).then(() => ({ total: agreedTotal(job), addsWork: true })),
  refund: (sql, { job, payments }) =>
    removePayment(sql, job.id, payments[0]?.id).then(() => ({ undoes: 'paid' })),
  addWork: (sql, { job }, n) =>
    addWork(sql, job.id, extra('Primer', 1, n)).then(() => ({ total: agreedTotal(job) })),
  async note(sql, { job }, n) {
    const line = `Note ${n}.`;
    await editJob(sql, job.id, { notes: [job.notes, line].filter(Boolean).join('\n') });
    return { line, addsWork: true };
  },
  photo: (sql, { job }, n) =>
    addPhoto(sql, `photo-${n}`, job.id, 'before').then(() => ({ addsWork: true })),
  remove: (sql, { job }) => stepJob(sql, job.id, 'remove').then(() => ({ deletes: true })),
};

// A step forward is listed more than once, so that jobs get as far as being paid.
const STEPS_AT = {
  draft: 'send send send send reprice reprice',
  sent: 'accept accept accept accept decline backToDraft backToDraft',
  declined: 'backToSent backToSent',
  accepted: 'book book start complete complete deposit addWork backToSent backToSent',
  scheduled: 'start start complete complete book unbook deposit',
  in_progress: 'complete complete complete stop addWork refund',
  completed: 'invoice invoice invoice invoice reopen',
  invoiced: 'pay pay pay deposit withdraw addWork',
  paid: 'unpay refund',
};

const PLAIN_FIELDS = [
  ['business', 'business', 'laborRate', (n) => 100 + n],
  ['business', 'business', 'phone', (n) => `555-${n}`],
  ['customer', 'harbor', 'phone', (n) => `555-${n}`],
  ['customer', 'harbor', 'name', (n) => `Harbor ${n}`],
];

/** Takes one step, and gives what it did. `oneOf` is the run's dice, and `deletions` weighs how often a job is deleted. */
export async function takeStep(sql, { oneOf, n, deletions }) {
  const jobs = await selectRecords(sql, "entity = 'job' AND NOT deleted ORDER BY id");
  const kind = oneOf(['field', 'field', 'job', 'job', 'job', 'job', 'job', 'job', 'job', 'job']);
  if (kind === 'field') {
    const [entity, id, field, valueFor] = oneOf(PLAIN_FIELDS);
    await editRecord(sql, entity, id, { [field]: valueFor(n) });
    return { key: `${entity}/${id}`, field, value: valueFor(n) };
  }
  if (jobs.length === 0 || (jobs.length < 3 && n % 17 === 0)) {
    await editRecord(sql, 'job', `job-${n}`, madeUpJob({ id: 'harbor' }).payload);
    return { name: 'create', jobId: `job-${n}` };
  }
  const thread = await findJob(sql, oneOf(jobs).id);
  const anyTime = `note photo${' remove photo'.repeat(deletions)}`;
  const name = oneOf(`${STEPS_AT[stageOf(thread.job, thread.invoice)]} ${anyTime}`.split(' '));
  return { name, jobId: thread.job.id, ...(await STEPS[name](sql, thread, n)) };
}
