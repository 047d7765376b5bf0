// The conflict log in the owner's words.
import { labelOf } from '../text/label.js';
import { formatMoment } from '../text/days.js';
import { nameOf } from './fieldLabels.js';
import { yesOrNo } from '../text/format.js';
import { kindOf } from './kinds/index.js';
import { NEEDS_UPDATE, readPayload } from './validate.js';

const CAME_BACK = {
  job: 'This job was deleted on one phone while another added work to it, so it is back. Photos that were already erased with it are not.',
  invoice:
    'This invoice was withdrawn on one phone while another was paid for it or changed it, so it is back.',
  customer:
    'This customer was deleted on one phone while another changed them or gave them a job, so they are back.',
  preset:
    'This preset was removed on one phone while another changed it or kept a rate for it, so it is back.',
  mediaType: 'This media was removed on one phone while another used or changed it, so it is back.',
};

const REASONS = {
  later: ({ kept, lost }) =>
    `The edit of ${formatMoment(kept.updatedAt)} replaced the one of ${formatMoment(lost.updatedAt)}.`,
  step: ({ kept, lost }) =>
    kept.payload.calledOffDate && !lost.payload.calledOffDate
      ? 'This job was called off on one phone while another went on with it. It stays called off, and keeps its time and payments.'
      : 'This was changed on a phone that had not heard how far the job had got.',
  stopped: () =>
    'This timer was running on a job that another phone had called off, so it was stopped.',
  restored: ({ entity }) =>
    CAME_BACK[entity] ?? 'This was deleted on one phone while another changed it, so it is back.',
  overpaid: () =>
    'Mark paid records what is left to pay. Another phone had recorded some of that, so it is not counted twice.',
  renumbered: ({ kept, lost }) =>
    `After the server was restored, two documents had number ${lost.number}. This one is now ${kept.number}. If the customer has it, send it again.`,
};

/** `job` is the record's job, if it has one. `names` gives customers, crew and media by id. */
export function recordTitle(record, job, names) {
  const fields = readPayload(record);
  if (!fields) return NEEDS_UPDATE;
  const customer = nameOf(job?.customerId, names);
  return kindOf(record.entity).title(fields, {
    names,
    customer,
    label: labelOf(record),
    thread: job ? `estimate ${labelOf(job)} for ${customer}` : 'a job',
  });
}

function differences({ entity, recordId, kept, lost }, names) {
  const [keptFields, lostFields] = [kept, lost].map(({ payload, deleted }) => {
    const fields = readPayload({ entity, id: recordId, payload });
    return fields && { ...fields, deleted };
  });
  if (!keptFields || !lostFields) return [];
  const { labels, itemLabels } = kindOf(entity);
  const [keptWords, lostWords] = [keptFields, lostFields].map((fields) => ({
    ...itemLabels?.(fields),
    ...Object.fromEntries(
      Object.entries({ deleted: ['Deleted', yesOrNo], ...labels }).map(
        ([key, [label, write = String]]) => [
          label,
          fields[key] !== null && write(fields[key], names),
        ],
      ),
    ),
  }));
  return Object.keys({ ...keptWords, ...lostWords })
    .map((label) => ({ label, kept: keptWords[label] || 'none', lost: lostWords[label] || 'none' }))
    .filter((field) => field.kept !== field.lost);
}

/** Why an entry is in the log, and the fields that differ, each as `{ label, kept, lost }`. */
export const describeEntry = (entry, names) => ({
  why: Object.hasOwn(REASONS, entry.reason) ? REASONS[entry.reason](entry) : `${NEEDS_UPDATE}.`,
  differences: differences(entry, names),
});
