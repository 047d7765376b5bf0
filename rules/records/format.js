// Each change and record names the format that its writer knew.
import { memoize } from '../memoize.js';
import { upgradePayload } from './migrations/format3.js';
import { parseChange, parsePayload } from './validate.js';

export const FORMAT = 3;

// An older writer would misread these kinds. In the rest it only meets fields that it passes on.
const CHANGED_KINDS = ['job', 'invoice', 'payment', 'preset', 'keptRate'];

export const UPDATE_THE_APP = 'Update the app';

/** Why this change may not be laid over the stored record, or null. */
export const formatProblem = (change, stored) =>
  change.format < stored?.format && CHANGED_KINDS.includes(change.entity)
    ? `${UPDATE_THE_APP}. A newer version has saved this, and your change will sync after the update.`
    : null;

/** A change or a record with its payload in this release's format. */
export const upgraded = (record) =>
  record.format >= FORMAT
    ? record
    : { ...record, payload: upgradePayload(record.entity, record.payload) };

// A sync call reads the same payload as a change, as a side of the merge and as the stored record.
const parseOnce = memoize((payload, entity, id, format) =>
  parsePayload(upgraded({ entity, id, format, payload })),
);

/** The `fields` of a change or a record in any format, or else their `problem`. */
export const parseRecord = ({ payload, entity, id, format }) =>
  parseOnce(payload, entity, id, format);

/** One entry of a sync call's `changes`, as a whole `change`, or else why it is `refused`. */
export function readChange(sent) {
  const { problem, fields: change } = parseChange(sent);
  if (change?.format > FORMAT) return { refused: 'The server is older than this app. Update it.' };
  const refused = problem ?? parseRecord(change).problem;
  return refused ? { refused } : { change };
}
