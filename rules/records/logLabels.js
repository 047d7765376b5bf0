// The conflict log in the owner's words.
import { formatDay, formatMoment } from '../text/days.js';
import { mapValues, sameValue } from '../objects.js';
import { formatArea, formatMoney } from '../text/format.js';
import { measure } from '../pricing/measure.js';
import { formatRate, RATE_LABELS } from '../pricing/rateLabels.js';
import {
  COMPLEXITIES,
  CONDITIONS,
  JOB_TYPES,
  LOCATION_MODES,
  mediaName,
  PAYMENT_METHODS,
} from '../trade.js';

const plain = (value) => String(value).replace('_', ' ');
const yesOrNo = (value) => (value ? 'yes' : 'no');
const from = (labels) => (key) => labels[key] ?? key;
const nameOf = (id, names) => names[id] ?? 'unknown';

// Figures that follow from others are left out: the total speaks for them.
const FIELDS = {
  deleted: ['Deleted', yesOrNo],
  name: ['Name'],
  email: ['Email'],
  phone: ['Phone'],
  address: ['Address'],
  terms: ['Terms'],
  notes: ['Notes'],
  logoId: ['Logo', (id) => `picture ${id.slice(0, 4)}`],
  locationMode: ['Site location', from(LOCATION_MODES)],
  value: ['Rate'],
  active: ['Active', yesOrNo],
  customerId: ['Customer', nameOf],
  siteAddress: ['Site'],
  lat: ['Latitude'],
  lon: ['Longitude'],
  outdoor: ['Outdoor', yesOrNo],
  description: ['Work description'],
  jobType: ['Job type', from(JOB_TYPES)],
  mediaTypeId: ['Media', mediaName],
  condition: ['Condition', from(CONDITIONS)],
  complexity: ['Complexity', from(COMPLEXITIES)],
  areaSqft: ['Area', formatArea],
  shapes: [
    'Measured',
    (shapes) =>
      measure(shapes)
        .parts.map((part) => part.working ?? 'unfinished')
        .join('; '),
  ],
  ...mapValues(RATE_LABELS, ({ label }, key) => [label, (rate) => formatRate(key, rate)]),
  total: ['Total', formatMoney],
  estimateStatus: ['Estimate', plain],
  revision: ['Revision'],
  sentDate: ['Sent', formatDay],
  jobStatus: ['Job', plain],
  scheduledDate: ['Job date', formatDay],
  completedDate: ['Completed', formatDay],
  crewIds: ['Crew', (ids, names) => ids.map((id) => nameOf(id, names)).join(', ')],
  start: ['Started', formatMoment],
  end: ['Stopped', formatMoment],
  issueDate: ['Issued', formatDay],
  dueDate: ['Due', formatDay],
  status: ['Invoice', plain],
  paidDate: ['Paid', formatDay],
  method: ['Paid by', from(PAYMENT_METHODS)],
};

const TITLES = {
  business: () => 'Business details',
  mediaType: ({ name }) => `Price of ${name.toLowerCase()}`,
  rateTable: ({ kind, key }) => `The ${plain(key)} ${kind} rate`,
  preset: ({ jobType }) => `${JOB_TYPES[jobType]} preset`,
  customer: ({ name }) => `Customer ${name}`,
  crew: ({ name }) => `Crew member ${name}`,
  job: ({ customerId }, names) => `Job for ${nameOf(customerId, names)}`,
  timeEntry: ({ start }) => `Timer of ${formatMoment(start)}`,
  photo: ({ takenAt }) => `Photo of ${formatMoment(takenAt)}`,
  invoice: ({ total }) => `Invoice for ${formatMoney(total)}`,
};

/** `names` gives customers and crew by id. */
export const recordTitle = (entity, record, names) => TITLES[entity]?.(record, names) ?? 'A record';

/** The fields in which two versions of a record differ: `[{ label, kept, lost }]`. */
export function differences(kept, lost, names) {
  return Object.entries(FIELDS)
    .filter(([key]) => !sameValue(kept[key], lost[key]))
    .map(([key, [label, write = String]]) => {
      const shown = (value) => ((value ?? null) !== null && write(value, names)) || 'none';
      return { label, kept: shown(kept[key]), lost: shown(lost[key]) };
    });
}
