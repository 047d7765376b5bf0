// Each step takes the job as it now stands, and gives the fields to change or refuses.
import { refuseUnless } from '../refusal.js';

/** The status of a job on which no work has been done, which follows its date. */
export const statusBeforeWork = (scheduledDate) => (scheduledDate ? 'scheduled' : 'none');

/** Where a thread stands, in one word. */
export function stageOf(job, invoice) {
  if (invoice) return invoice.status === 'paid' ? 'paid' : 'invoiced';
  return job.estimateStatus === 'accepted' && job.jobStatus !== 'none'
    ? job.jobStatus
    : job.estimateStatus;
}

export const BOOKED_STAGES = ['scheduled', 'in_progress'];

export const isBooked = ({ stage }) => BOOKED_STAGES.includes(stage);

/** A paid job stays, even if another phone deleted it before hearing of the payment. */
export const isShown = (job, invoice) => !job.deleted || invoice?.status === 'paid';

export const canUnaccept = ({ job, invoice, payments }) =>
  ['accepted', 'declined'].includes(stageOf(job, invoice)) && payments.length === 0;

/** Where undoing Complete takes a job. */
export const statusBeforeCompleted = (job, timeEntries) =>
  job.wasStarted || timeEntries.length > 0 ? 'in_progress' : statusBeforeWork(job.scheduledDate);

export const HAS_JOBS = 'This customer has jobs, so cannot be deleted.';

/** Why this job cannot be deleted, or null. */
export function whyKept({ invoice, payments }) {
  if (invoice?.status === 'paid') return 'A job with a paid invoice cannot be deleted.';
  return payments.length > 0 ? 'A job with a payment cannot be deleted.' : null;
}

const needs = (job, estimateStatus) =>
  refuseUnless(
    job.estimateStatus === estimateStatus,
    `This estimate is now ${job.estimateStatus}.`,
  );

export const JOB_STEPS = {
  send(job, { today, parties }) {
    needs(job, 'draft');
    return { estimateStatus: 'sent', sentDate: today, sentAs: parties };
  },
  accept(job) {
    needs(job, 'sent');
    return { estimateStatus: 'accepted', jobStatus: 'none' };
  },
  decline(job) {
    needs(job, 'sent');
    return { estimateStatus: 'declined' };
  },
  backToSent(job, { invoice, payments }) {
    refuseUnless(
      canUnaccept({ job, invoice, payments }),
      'This job already has a date, time worked or a payment.',
    );
    return { estimateStatus: 'sent' };
  },
  backToDraft(job) {
    needs(job, 'sent');
    return { estimateStatus: 'draft', revision: job.revision + 1, sentDate: null, sentAs: null };
  },
  schedule(job, { day }) {
    needs(job, 'accepted');
    const started = ['in_progress', 'completed'].includes(job.jobStatus);
    if (started) return { scheduledDate: day };
    return { scheduledDate: day, jobStatus: statusBeforeWork(day) };
  },
  start(job) {
    needs(job, 'accepted');
    refuseUnless(
      job.jobStatus !== 'completed',
      'This job is completed. Reopen it to track more time.',
    );
    return { jobStatus: 'in_progress' };
  },
  complete(job, { today }) {
    needs(job, 'accepted');
    if (job.jobStatus === 'completed') return {};
    return {
      jobStatus: 'completed',
      completedDate: today,
      wasStarted: job.jobStatus === 'in_progress',
    };
  },
  reopen(job, { invoice, timeEntries }) {
    refuseUnless(
      stageOf(job, invoice) === 'completed',
      'Only a completed job with no invoice can be reopened.',
    );
    return { jobStatus: statusBeforeCompleted(job, timeEntries), completedDate: null };
  },
  /** The last of its time has been removed, so no work was done after all. */
  unstart: (job) =>
    job.jobStatus === 'in_progress' ? { jobStatus: statusBeforeWork(job.scheduledDate) } : {},
  remove(_job, thread) {
    refuseUnless(!whyKept(thread), whyKept(thread));
    return { deleted: true, deletedWith: thread.recordIds };
  },
};

/** The Jobs tab's filters, and the stages in each. */
export const JOB_FILTERS = {
  all: { label: 'All', stages: null },
  draft: { label: 'Draft', stages: ['draft'] },
  sent: { label: 'Sent', stages: ['sent'] },
  accepted: { label: 'Needs a date', stages: ['accepted'] },
  booked: { label: 'Booked', stages: BOOKED_STAGES },
  completed: { label: 'To invoice', stages: ['completed'] },
  invoiced: { label: 'Unpaid', stages: ['invoiced'] },
  paid: { label: 'Paid', stages: ['paid'] },
  declined: { label: 'Declined', stages: ['declined'] },
};
