// What a job's steps mean to a merge, so that a phone which had not heard of one does not undo it.
import { dequal } from 'dequal';
import { isAccepted, isDraft, statusBeforeWork } from '../job/steps.js';
import { pick } from '../objects.js';
import { NOTHING_ON_TOP } from '../pricing/bill.js';
import { PRICE_FIELDS } from '../pricing/storedPrice.js';

const ESTIMATE_LEVELS = { draft: 0, sent: 1, declined: 1, accepted: 2 };
const WORK_LEVELS = { none: 0, scheduled: 0, in_progress: 1, completed: 2 };
// This is more than any number of revisions adds to a rank.
const LEVEL = 1e10;

const ON_TOP = Object.keys(NOTHING_ON_TOP);

/** At one level, a later revision is further on, and so is a refusal of the same revision. */
const estimateRank = ({ estimateStatus, revision }) =>
  ESTIMATE_LEVELS[estimateStatus] * LEVEL + revision * 2 + Number(estimateStatus === 'declined');

const workRank = ({ jobStatus }) => WORK_LEVELS[jobStatus];

export const ESTIMATE_PART = {
  fields: ['estimateStatus', 'revision', 'sentDate', 'sentAs'],
  rank: estimateRank,
  isPassed: (own, result, baseRank) =>
    own.estimateStatus === result.estimateStatus ||
    (own.estimateStatus === 'sent' && estimateRank(own) >= (baseRank ?? 0)),
};

export const PROGRESS_PART = {
  fields: ['jobStatus', 'completedDate', 'wasStarted'],
  rank: workRank,
  isPassed: (own, result, baseRank) =>
    workRank(own) === workRank(result) || workRank(own) >= (baseRank ?? 0),
};

/** What an estimate prints beside its price. A reference is left out, since one may be added later. */
export const WORDING = ['description', 'title', 'validDays', 'deposit', 'terms'];

const hasSamePrice = (a, b) => dequal(pick(a, PRICE_FIELDS), pick(b, PRICE_FIELDS));

/** The parts that make up the document, as far as the other side may have parted from it. */
function documentParts(job, other, base) {
  // Once both phones knew of the acceptance, these may be corrected, which changes no agreement.
  const isCorrectable =
    base?.ranks.estimate >= ESTIMATE_LEVELS.accepted * LEVEL && [job, other].every(isAccepted);
  // Coordinates are not printed, so a fix taken at the same address may stand.
  const site = job.siteAddress === other.siteAddress ? [] : ['site'];
  return [
    'price',
    'customerId',
    ...(hasSamePrice(job, other) ? [] : [...ON_TOP, 'revisedDate']),
    ...(isCorrectable ? [] : [...WORDING, ...site, 'takenIds']),
  ];
}

/**
 * The parts that one side's steps were taken on, each with how far that side has got. Sending and
 * answering are taken on the document. Booking, working and billing are taken on its acceptance too,
 * and on its being still on, though calling it off outranks them there.
 */
export function jobClaims({ fields: job, changed }, other, base) {
  const wrote = (part) => changed.includes(part);
  const hasSet = (field) => wrote(field) && Boolean(job[field]);
  const hasStepped =
    wrote('estimate') ||
    ['scheduledDate', 'workedDate', 'calledOffDate', 'moneyStepId'].some(hasSet) ||
    (wrote('progress') && workRank(job) > 0);
  const document = isDraft(job) ? [] : documentParts(job, other, base);
  // Money that changed hands on one revision outranks the acceptance of another.
  const rank = estimateRank(job) + (hasSet('moneyStepId') ? LEVEL / 2 : 0);
  return {
    ...(hasStepped && Object.fromEntries(['estimate', ...document].map((part) => [part, rank]))),
    ...(hasStepped && isAccepted(job) && !job.calledOffDate && { calledOffDate: 0 }),
    ...(hasSet('calledOffDate') && { calledOffDate: 1 }),
    ...(wrote('progress') && { progress: workRank(job) }),
  };
}

/** Work that two phones put on one bill makes a document that neither had, which is a new revision. */
function mergedRevision(job, sides) {
  if (!sides.every((side) => isAccepted(side) && hasSamePrice(side, job))) return job.revision;
  const latest = Math.max(...sides.map(({ revision }) => revision));
  const isKnown = (side) =>
    side.revision === latest && dequal(pick(side, ON_TOP), pick(job, ON_TOP));
  return sides.some(isKnown) ? latest : latest + 1;
}

/** The fields that follow from the rest of a job that was merged from these `sides`. */
export const derivedJobFields = (job, sides) => ({
  revision: mergedRevision(job, sides),
  ...(workRank(job) === 0 && { jobStatus: statusBeforeWork(isAccepted(job) && job.scheduledDate) }),
});
