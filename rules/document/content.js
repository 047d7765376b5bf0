// What the customer's document says. Markup, unit costs, hours and notes never enter it.
import { labelOf } from './name.js';
import { pick } from '../objects.js';

export const workOf = (job) =>
  pick(job, [
    'jobType',
    'mediaTypeId',
    'areaSqft',
    'siteAddress',
    'description',
    'taxPct',
    'taxAmt',
  ]);

/** `parties` and `today` stand in only until sending freezes the estimate's own. */
export function documentOf(kind, { job, invoice, parties, today }) {
  if (kind === 'estimate') {
    return {
      kind,
      label: labelOf(job),
      revision: job.revision,
      date: job.sentDate ?? today,
      ...(job.sentAs ?? parties),
      work: workOf(job),
      total: job.total,
    };
  }
  return {
    kind,
    label: labelOf(invoice),
    date: invoice.issueDate,
    ...(invoice.issuedAs ?? { ...parties, work: workOf(job) }),
    ...pick(invoice, ['total', 'dueDate', 'status', 'paidDate', 'method']),
  };
}

/** A queued send lapses once what it holds is no longer on offer, whichever phone changed that. */
export function isStillWanted(document, job) {
  if (document.kind === 'invoice') return true;
  return ['sent', 'accepted'].includes(job.estimateStatus) && job.revision === document.revision;
}
