import { labelOf } from '../document/name.js';
import { pick } from '../objects.js';
import { searchText } from '../text/search.js';
import { stageOf } from './steps.js';

const LISTED = [
  'id',
  'jobType',
  'areaSqft',
  'siteAddress',
  'scheduledDate',
  'completedDate',
  'crewIds',
  'outdoor',
  'lat',
  'lon',
];

/** The little that a list shows of a job. */
export const cardOf = (job, invoice) => ({
  ...pick(job, LISTED),
  stage: stageOf(job, invoice),
  label: labelOf(job),
  total: (invoice ?? job).total,
  invoice: invoice && { label: labelOf(invoice), ...pick(invoice, ['status', 'dueDate']) },
});

export const jobSearchText = (job, invoice) =>
  searchText(job.siteAddress, job.sentAs?.customer.name, job.number, invoice?.number);
