// The little that a list shows of a job.
import { labelOf } from '../text/label.js';
import { pick } from '../objects.js';
import { totalArea } from '../pricing/storedPrice.js';
import { formatArea, joinWithDots } from '../text/format.js';
import { searchText } from '../text/search.js';
import { JOB_TYPES } from '../trade.js';
import { balanceOf } from './payments.js';
import { stageOf } from './steps.js';

const LISTED = [
  'id',
  'jobType',
  'siteAddress',
  'scheduledDate',
  'completedDate',
  'crewIds',
  'outdoor',
  'lat',
  'lon',
];

const NAMES_SHOWN = 3;

const surfaceNames = (job) => job.surfaces.map(({ name }) => name).filter(Boolean);

/** What the job is, in a few words: its surfaces' names or else its type, and its area. */
export function workInWords(job) {
  const hasSurface = job.surfaces.length > 0;
  const names = hasSurface ? surfaceNames(job) : job.extras.map(({ description }) => description);
  const more = names.length > NAMES_SHOWN ? ` and ${names.length - NAMES_SHOWN} more` : '';
  return joinWithDots(
    names.slice(0, NAMES_SHOWN).join(', ') + more || JOB_TYPES[job.jobType],
    hasSurface && formatArea(totalArea(job)),
  );
}

export function cardOf(thread) {
  const { job, invoice } = thread;
  return {
    ...pick(job, LISTED),
    work: workInWords(job),
    stage: stageOf(job, invoice),
    label: labelOf(job),
    total: (invoice ?? job).total,
    balance: balanceOf(thread),
    invoice: invoice && { label: labelOf(invoice), ...pick(invoice, ['status', 'dueDate']) },
  };
}

export const unreadableCard = (row) => ({ id: row.id, stage: 'unreadable', label: labelOf(row) });

export const jobSearchText = ({ job, invoice }) =>
  searchText(
    job.siteAddress,
    job.sentAs?.customer.name,
    job.number,
    invoice?.number,
    JOB_TYPES[job.jobType],
    ...surfaceNames(job),
    ...[...job.extras, ...job.addedWork].map(({ description }) => description),
  );
