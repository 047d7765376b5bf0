// Where a job stands, what may be done to it there, and what each step changes.
import { billProblem } from '../pricing/bill.js';
import { refuseUnless } from '../refusal.js';
import { bookingOf } from './booking.js';
import { balanceOf, refundable, whatMadeItPaid } from './payments.js';

export const isDraft = (job) => job.estimateStatus === 'draft';

export const isAccepted = (job) => job.estimateStatus === 'accepted';

export const isStarted = (job) => ['in_progress', 'completed'].includes(job.jobStatus);

export const isCompleted = (job) => job.jobStatus === 'completed';

export const isCalledOff = (job) => isAccepted(job) && Boolean(job.calledOffDate);

export const isPaid = (invoice) => invoice?.status === 'paid';

/** Where a thread stands, in one word. */
export function stageOf(job, invoice) {
  if (invoice) return isPaid(invoice) ? 'paid' : 'invoiced';
  if (isCalledOff(job)) return 'called_off';
  return isAccepted(job) && job.jobStatus !== 'none' ? job.jobStatus : job.estimateStatus;
}

export const BOOKED_STAGES = ['scheduled', 'in_progress'];

export const isBooked = ({ stage }) => BOOKED_STAGES.includes(stage);

/** A paid job stays, even if another phone deleted it before hearing of the payment. */
export const isShown = (job, invoice) => !job.deleted || isPaid(invoice);

/** The status of a job on which no work has been done, which follows its date. */
export const statusBeforeWork = (scheduledDate) => (scheduledDate ? 'scheduled' : 'none');

/** Where undoing Complete takes a job. */
export const statusBeforeCompleted = (job, timeEntries) =>
  job.wasStarted || timeEntries.length > 0 ? 'in_progress' : statusBeforeWork(job.scheduledDate);

export const HAS_JOBS = 'This customer has jobs, so cannot be deleted.';

// A condition takes a thread, and gives the reason that it does not hold, or null.
const needs = (holds, reason) => (thread) => (holds(thread) ? null : reason);

const estimateIs =
  (...statuses) =>
  ({ job }) =>
    statuses.includes(job.estimateStatus) ? null : `This estimate is now ${job.estimateStatus}.`;

const ALREADY_PAID = 'This invoice is already paid.';
const accepted = estimateIs('accepted');
const stillOn = needs(({ job }) => !isCalledOff(job), 'This job was called off.');
const invoiced = needs(({ invoice }) => invoice, 'This invoice was withdrawn.');
const unpaid = needs(({ invoice }) => !isPaid(invoice), ALREADY_PAID);

// A slip in a discount can put the bill below a deposit, or at $0. That reads as paid, but must stay
// open to correction, so only payments that meet the bill exactly close it.
const isPaidInFull = (thread) =>
  isPaid(thread.invoice) && thread.payments.length > 0 && balanceOf(thread) === 0;

const CONDITIONS = {
  edit: [estimateIs('draft')],
  send: [estimateIs('draft')],
  sendPdf: [estimateIs('draft', 'sent', 'accepted')],
  accept: [estimateIs('sent')],
  decline: [estimateIs('sent')],
  backToDraft: [estimateIs('sent')],
  backToSent: [
    needs(
      ({ job, invoice, payments }) =>
        ['accepted', 'declined'].includes(stageOf(job, invoice)) && payments.length === 0,
      'This job already has a date, time worked or a payment.',
    ),
  ],
  schedule: [accepted, stillOn],
  start: [
    accepted,
    stillOn,
    needs(({ job }) => !isCompleted(job), 'This job is completed. Reopen it to track more time.'),
  ],
  unstart: [],
  complete: [
    accepted,
    stillOn,
    needs(({ job }) => !isCompleted(job), 'This job is already completed.'),
  ],
  reopen: [
    needs(
      ({ job, invoice }) => stageOf(job, invoice) === 'completed',
      'Only a completed job with no invoice can be reopened.',
    ),
  ],
  callOff: [accepted, stillOn, needs(({ invoice }) => !invoice, 'Withdraw the invoice first.')],
  resume: [needs(({ job }) => isCalledOff(job), 'This job is already back on.')],
  remove: [
    needs(({ invoice }) => !isPaid(invoice), 'A job with a paid invoice cannot be deleted.'),
    needs(({ payments }) => payments.length === 0, 'A job with a payment cannot be deleted.'),
  ],
  changeBill: [
    stillOn,
    needs(
      (thread) => isAccepted(thread.job) && !isPaidInFull(thread),
      'Work can be changed from acceptance until the job is paid.',
    ),
  ],
  setReference: [
    estimateIs('sent', 'accepted'),
    stillOn,
    needs((thread) => !isPaidInFull(thread), ALREADY_PAID),
  ],
  createInvoice: [
    stillOn,
    needs(({ job }) => isCompleted(job), 'Complete the job before you invoice it.'),
  ],
  setDueDate: [invoiced, unpaid],
  correctInvoice: [invoiced, needs((thread) => !isPaidInFull(thread), ALREADY_PAID)],
  withdrawInvoice: [
    invoiced,
    needs(({ invoice, payments }) => !isPaid(invoice) || payments.length === 0, ALREADY_PAID),
  ],
  addPayment: [
    needs(({ job }) => isAccepted(job), 'Mark the estimate accepted first.'),
    stillOn,
    unpaid,
  ],
  markPaid: [invoiced, unpaid],
  letRestGo: [
    invoiced,
    unpaid,
    needs(
      (thread) => thread.payments.length > 0 && balanceOf(thread) > 0,
      'Add what the customer paid first.',
    ),
  ],
  refund: [needs((thread) => refundable(thread) > 0, 'There is nothing to refund.')],
  markUnpaid: [
    needs(({ invoice }) => isPaid(invoice), 'This invoice is already unpaid.'),
    needs(whatMadeItPaid, 'Remove the payments that are wrong, one by one.'),
  ],
};

/**
 * Why one of the actions above cannot be taken on this `{ job, invoice, payments }`, or null.
 * Screens ask before they offer it, and the database asks again as it writes.
 */
export const whyNot = (action, thread) =>
  CONDITIONS[action].reduce((reason, condition) => reason ?? condition(thread), null);

export const can = (action, thread) => whyNot(action, thread) === null;

export const refuseUnlessCan = (action, thread) =>
  refuseUnless(can(action, thread), whyNot(action, thread));

function withOptions(job, takenIds) {
  const problem = billProblem({ ...job, takenIds });
  refuseUnless(!problem, problem);
  return { takenIds };
}

const STEPS = {
  send: ({ today, parties }) => ({
    estimateStatus: 'sent',
    sentDate: today,
    sentAs: parties,
    revisedDate: null,
  }),
  accept: ({ job, takenIds = [] }) => ({
    estimateStatus: 'accepted',
    jobStatus: 'none',
    calledOffDate: null,
    ...withOptions(job, takenIds),
  }),
  decline: () => ({ estimateStatus: 'declined' }),
  backToSent: ({ job }) => ({ estimateStatus: 'sent', ...withOptions(job, []) }),
  backToDraft: ({ job }) => ({
    estimateStatus: 'draft',
    revision: job.revision + 1,
    sentDate: null,
    sentAs: null,
    revisedDate: null,
  }),
  schedule: ({ job, today, day, lastDate }) => ({
    ...bookingOf({ job, today, day, lastDate }),
    ...(!isStarted(job) && { jobStatus: statusBeforeWork(day) }),
  }),
  start: ({ today }) => ({ jobStatus: 'in_progress', workedDate: today }),
  /** The last of its time has been removed, so no work was done after all. */
  unstart: ({ job }) =>
    job.jobStatus === 'in_progress' ? { jobStatus: statusBeforeWork(job.scheduledDate) } : {},
  complete: ({ job, today }) => ({
    jobStatus: 'completed',
    completedDate: today,
    wasStarted: job.jobStatus === 'in_progress',
  }),
  reopen: ({ job, timeEntries }) => ({
    jobStatus: statusBeforeCompleted(job, timeEntries),
    completedDate: null,
  }),
  callOff: ({ today }) => ({ calledOffDate: today }),
  resume: () => ({ calledOffDate: null }),
  remove: ({ recordIds }) => ({ deleted: true, deletedWith: recordIds }),
};

export const STEP_NAMES = Object.keys(STEPS);

/** The job's fields that a step changes. `thread` also holds whatever else that step reads. */
export function takeStep(step, thread) {
  refuseUnlessCan(step, thread);
  return STEPS[step](thread);
}
