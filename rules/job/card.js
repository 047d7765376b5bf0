// The little that a list shows of a job.
import { labelOf } from '../text/label.js';
import { pick } from '../objects.js';
import { billOf, workloadOf } from '../pricing/bill.js';
import { formatArea, formatMoney, joinWithDots } from '../text/format.js';
import { searchText } from '../text/search.js';
import { JOB_TYPES } from '../trade.js';
import { sentInWords } from './offer.js';
import { balanceOf } from './payments.js';
import { stageOf } from './steps.js';

const LISTED = [
  'id',
  'title',
  'jobType',
  'siteAddress',
  'estimateStatus',
  'sentDate',
  'validDays',
  'scheduledDate',
  'lastDate',
  'workedDate',
  'completedDate',
  'crewIds',
  'outdoor',
  'lat',
  'lon',
];

const NAMES_SHOWN = 3;

const surfaceNames = ({ surfaces }) => surfaces.map(({ name }) => name).filter(Boolean);

/** What the job is, in a few words: its surfaces' names or else its type, and its area. */
export function workInWords(job) {
  const workload = workloadOf(job);
  const hasSurface = workload.surfaces.length > 0;
  const names = hasSurface
    ? surfaceNames(workload)
    : billOf(job).extras.map(({ description }) => description);
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  return joinWithDots(
    names.slice(0, NAMES_SHOWN).join(', ') + more || JOB_TYPES[job.jobType],
    hasSurface && formatArea(workload.areaSqft),
  );
}

/** `isNotSent` is true if its invoice, or else its estimate, has not reached the customer. */
export function cardOf(thread, isNotSent) {
  const { job, invoice, withdrawn } = thread;
  return {
    ...pick(job, LISTED),
    work: workInWords(job),
    stage: stageOf(job, invoice),
    label: labelOf(job),
    total: (invoice ?? job).total,
    balance: balanceOf(thread),
    invoice: invoice && {
      label: labelOf(invoice),
      ...pick(invoice, ['status', 'dueDate']),
    },
    isNotSent,
    withdrawnLabel: withdrawn && labelOf(withdrawn),
  };
}

/** What heads a job's row, and the customer's name if that is then still to be said. */
export const headingOf = ({ title, customerName }) =>
  title ? [title, customerName] : [customerName];

export function balanceInWords({ total, balance }) {
  if (balance < 0) return `Overpaid by ${formatMoney(-balance)}`;
  return (
    balance > 0 && balance !== total && `${formatMoney(balance)} left of ${formatMoney(total)}`
  );
}

/** A job's `amount` and `lines` under Jobs. An unpaid invoice shows what is left to pay. */
export function rowWords(card, today) {
  const { stage, invoice, withdrawnLabel } = card;
  return {
    amount: formatMoney(stage === 'invoiced' ? card.balance : card.total),
    lines: [
      joinWithDots(card.work, card.siteAddress),
      stage === 'sent' && !card.isNotSent && card.sentDate && sentInWords(card, today),
      balanceInWords(card),
      ['sent', 'invoiced'].includes(stage) && card.isNotSent && 'Not sent',
      joinWithDots(
        `Estimate ${card.label}`,
        invoice && `Invoice ${invoice.label}`,
        withdrawnLabel && `Invoice ${withdrawnLabel} withdrawn`,
      ),
    ],
  };
}

export const unreadableCard = (row) => ({ id: row.id, stage: 'unreadable', label: labelOf(row) });

export const jobSearchText = ({ job, invoice, withdrawn }) =>
  searchText(
    job.title,
    job.reference,
    job.siteAddress,
    job.sentAs?.customer.name,
    job.number,
    (invoice ?? withdrawn)?.number,
    JOB_TYPES[job.jobType],
    ...surfaceNames(job),
    ...[...job.extras, ...job.addedWork].map(({ description }) => description),
  );
