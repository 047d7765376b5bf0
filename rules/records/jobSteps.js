// What keeps a job from moving backwards when two phones' versions of it merge.
import { statusBeforeWork } from '../job/steps.js';

const ESTIMATE_LEVELS = { draft: 0, sent: 1, declined: 1, accepted: 2 };
const RANKS_IN_LEVEL = 1e10;
const JOB_LEVELS = { none: 0, scheduled: 0, in_progress: 1, completed: 2 };

export const ESTIMATE_PART = {
  fields: ['estimateStatus', 'revision', 'sentDate', 'sentAs', 'moneyMark'],
  // At one level, a later revision is further on, and so is an answer to the same revision.
  rank: ({ estimateStatus, revision }) =>
    ESTIMATE_LEVELS[estimateStatus] * RANKS_IN_LEVEL +
    revision * 2 +
    Number(estimateStatus === 'declined'),
  isOvertaken: ({ estimateStatus }) => ['sent', 'accepted'].includes(estimateStatus),
};

export const PROGRESS_PART = {
  fields: ['jobStatus', 'completedDate', 'wasStarted'],
  rank: ({ jobStatus }) => JOB_LEVELS[jobStatus],
  isOvertaken: () => true,
};

export const DELETED_WITH_PART = {
  combine: (a, b) => ({
    deletedWith: [...new Set([a, b].flatMap(({ deletedWith }) => deletedWith ?? []))],
  }),
};

const isAccepted = ({ fields }) => fields.estimateStatus === 'accepted';

/** Work that is booked or under way keeps the acceptance that it was built on. */
function keepAcceptance({ sideOf, insist }) {
  if (isAccepted(sideOf('estimate'))) return;
  const [working, booking] = [sideOf('progress'), sideOf('scheduledDate')];
  if (JOB_LEVELS[working.fields.jobStatus] > 0 && isAccepted(working)) insist('estimate', working);
  else if (booking.fields.scheduledDate && isAccepted(booking)) insist('estimate', booking);
}

/** A step that the other side has not seen keeps the document that it was taken on. */
function keepDocument({ stored, incoming, baseRanks, sideOf, differsIn, isCombined, insist }) {
  const side = sideOf('estimate');
  const bothStepped = [stored, incoming].every(({ changed }) => changed.includes('estimate'));
  if (side.fields.estimateStatus === 'draft' || !(differsIn('estimate') || bothStepped)) return;
  if (!isCombined('price')) insist('price', side);
  insist('customerId', side);
  // A correction to the wording of work that both phones knew to be accepted is no race with a step.
  const wasAccepted = baseRanks?.estimate >= ESTIMATE_LEVELS.accepted * RANKS_IN_LEVEL;
  if (wasAccepted && isAccepted(stored) && isAccepted(incoming)) return;
  insist('description', side);
  // Coordinates are not printed, so a fix taken at the same address may stand.
  if (stored.fields.siteAddress !== incoming.fields.siteAddress) insist('site', side);
}

/** A deletion gives way to any work that it had not seen. */
function keepWork({ baseRanks, sideOf, differsIn, otherThan, insist }) {
  if (!baseRanks || !differsIn('deleted') || !sideOf('deleted').deleted) return;
  const working = otherThan(sideOf('deleted'));
  if (working.changed.length === 0) return;
  for (const part of ['deleted', 'deletedWith']) insist(part, working, 'restored');
}

export function protectJobSteps(merge) {
  keepAcceptance(merge);
  keepDocument(merge);
  keepWork(merge);
}

export const mendJob = ({ estimateStatus, jobStatus, scheduledDate }) =>
  JOB_LEVELS[jobStatus] > 0
    ? {}
    : { jobStatus: statusBeforeWork(estimateStatus === 'accepted' && scheduledDate) };
