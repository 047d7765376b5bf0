import * as v from 'valibot';
import { withBothAdditions } from '../../job/addedWork.js';
import { MAX_CREW_ON_JOB } from '../../limits.js';
import { JOB_RATES, SURFACE_RATES } from '../../pricing/priceJob.js';
import { PRICE_FIELDS } from '../../pricing/storedPrice.js';
import { formatDay } from '../../text/days.js';
import { formatArea, formatMoney, formatNumber } from '../../text/format.js';
import { COMPLEXITIES, CONDITIONS, JOB_TYPES, mediaName } from '../../trade.js';
import { asWords, labelFrom, nameOf, rateLabels, yesOrNo } from '../fieldLabels.js';
import {
  between,
  counting,
  day,
  flag,
  id,
  instant,
  limited,
  listOf,
  optionalText,
  orElse,
  orNull,
  parties,
} from '../../schemas.js';
import {
  DELETED_WITH_PART,
  ESTIMATE_PART,
  mendJob,
  PROGRESS_PART,
  protectJobSteps,
} from '../jobSteps.js';
import { NOTES_PART } from '../notes.js';
import { PRICE_ENTRIES, priceProblem } from '../priceSchema.js';

const listSurfaces = (surfaces) =>
  surfaces.map(({ name, areaSqft }) => `${name ?? 'Surface'}, ${formatArea(areaSqft)}`).join('; ');

const listExtras = (extras) =>
  extras
    .map(
      ({ description, quantity, unitPrice }) =>
        `${description}, ${formatNumber(quantity)} × ${formatMoney(unitPrice)}`,
    )
    .join('; ');

export const job = {
  schema: v.looseObject({
    ...PRICE_ENTRIES,
    customerId: id,
    siteAddress: optionalText('address'),
    lat: orNull(between(-90, 90)),
    lon: orNull(between(-180, 180)),
    outdoor: flag(true),
    description: optionalText('paragraph'),
    estimateStatus: v.picklist(['draft', 'sent', 'accepted', 'declined']),
    jobStatus: orElse(v.picklist(['none', 'scheduled', 'in_progress', 'completed']), 'none'),
    revision: orElse(counting, 1),
    createdAt: orNull(instant),
    sentDate: orNull(day),
    sentAs: orNull(v.looseObject(parties)),
    // Each payment and invoice renews this, so that it counts as a step taken on the agreed price.
    moneyMark: orNull(id),
    scheduledDate: orNull(day),
    completedDate: orNull(day),
    // Whether it was in progress when it was completed, which is where undoing that takes it.
    wasStarted: flag(true),
    crewIds: listOf(id, MAX_CREW_ON_JOB),
    notes: optionalText('page'),
    // The time, photos and invoice that its deleter knew of. Any other brings the job back.
    deletedWith: orNull(v.array(id)),
    // The ids of added work that was taken off, so that a merge does not bring it back.
    removedWork: orElse(v.array(id), () => []),
    blastHours: orNull(limited('blastHours')),
    mediaUsedLb: orNull(limited('mediaUsedLb')),
  }),
  problem: priceProblem,
  firstNumber: 'firstEstimateNumber',
  mayBeWithCustomer: ({ estimateStatus, revision }) => estimateStatus !== 'draft' || revision > 1,
  parts: {
    price: { fields: [...PRICE_FIELDS, 'removedWork'], combine: withBothAdditions },
    site: { fields: ['siteAddress', 'lat', 'lon'] },
    estimate: ESTIMATE_PART,
    progress: PROGRESS_PART,
    notes: NOTES_PART,
    deletedWith: DELETED_WITH_PART,
    customerId: {},
    description: {},
    scheduledDate: {},
  },
  protectSteps: protectJobSteps,
  mend: mendJob,
  logoId: (record) => record.sentAs?.business.logoId,
  title: (_job, { label, customer }) => `Estimate ${label} for ${customer}`,
  // Figures that follow from others are left out, since the total speaks for them.
  labels: {
    customerId: ['Customer', nameOf],
    siteAddress: ['Site'],
    lat: ['Latitude'],
    lon: ['Longitude'],
    outdoor: ['Outdoor', yesOrNo],
    description: ['Work description'],
    jobType: ['Job type', labelFrom(JOB_TYPES)],
    surfaceName: ['Surface'],
    mediaTypeId: ['Media', (mediaTypeId, names) => mediaName(mediaTypeId, names[mediaTypeId])],
    condition: ['Condition', labelFrom(CONDITIONS)],
    complexity: ['Complexity', labelFrom(COMPLEXITIES)],
    areaSqft: ['Area', formatArea],
    surfaces: ['Surfaces', listSurfaces],
    extras: ['Extras', listExtras],
    ...rateLabels([...SURFACE_RATES, ...JOB_RATES]),
    setPrice: ['Set price', formatMoney],
    total: ['Total', formatMoney],
    estimateStatus: ['Estimate'],
    revision: ['Revision'],
    sentDate: ['Sent', formatDay],
    jobStatus: ['Job', asWords],
    scheduledDate: ['Job date', formatDay],
    completedDate: ['Completed', formatDay],
    crewIds: ['Crew', (ids, names) => ids.map((crewId) => nameOf(crewId, names)).join(', ')],
    notes: ['Notes'],
    blastHours: ['Blasting hours', formatNumber],
    mediaUsedLb: ['Media used', (pounds) => `${formatNumber(pounds)} lb`],
  },
};
