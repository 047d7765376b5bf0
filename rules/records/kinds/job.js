import * as v from 'valibot';
import { parties } from '../../document/schemas.js';
import { MAX_CREW_ON_JOB } from '../../limits.js';
import { billOf } from '../../pricing/bill.js';
import { EXTRA_FIELDS } from '../../pricing/extra.js';
import { fieldsInWords } from '../../pricing/fieldTable.js';
import { JOB_RATES } from '../../pricing/priceJob.js';
import { formatRate } from '../../pricing/rateLabels.js';
import { SURFACE_FIELDS } from '../../pricing/surface.js';
import {
  between,
  counting,
  day,
  deposit,
  flag,
  id,
  instant,
  limited,
  listOf,
  optionalText,
  orElse,
  orNull,
} from '../../schemas.js';
import { formatDay } from '../../text/days.js';
import { countOf, formatDeposit, formatMoney, formatNumber, yesOrNo } from '../../text/format.js';
import { JOB_TYPES, LEAD_ITEMS } from '../../trade.js';
import { asWords, labelFrom, nameOf, rateLabels } from '../fieldLabels.js';
import { pricedJob } from '../priceSchema.js';

/** Each field of each item in words. Among several, a field's label says whose it is. */
const itemsInWords = (table, noun, items) =>
  items.flatMap((item, index) =>
    Object.entries(fieldsInWords(table, item)).map(([label, words]) => [
      noun === 'surface' && items.length === 1 ? label : `${label}, ${noun} ${index + 1}`,
      words,
    ]),
  );

function itemLabels(fields) {
  const { options, extras } = billOf(fields);
  const taken = options
    .filter((option) => option.taken)
    .map(({ name, amount }) => `${name} (${formatMoney(amount)})`);
  return Object.fromEntries([
    ...itemsInWords(SURFACE_FIELDS, 'surface', fields.surfaces),
    ...itemsInWords(EXTRA_FIELDS, 'extra', fields.extras),
    ...itemsInWords(EXTRA_FIELDS, 'added line', fields.addedWork),
    ['Options taken', taken.join(', ')],
    ...extras
      .filter(({ quotedQuantity }) => quotedQuantity)
      .map(({ description, quantity }) => [`Billed, ${description}`, formatNumber(quantity)]),
  ]);
}

export const job = {
  schema: pricedJob({
    customerId: id,
    siteAddress: optionalText('address'),
    lat: orNull(between(-90, 90)),
    lon: orNull(between(-180, 180)),
    outdoor: flag(true),
    description: optionalText('paragraph'),
    title: optionalText('name'),
    reference: optionalText('name'),
    validDays: orNull(limited('validDays')),
    deposit: orNull(deposit),
    // Null means the business's terms, and blank means none.
    terms: optionalText('page'),
    estimateStatus: v.picklist(['draft', 'sent', 'accepted', 'declined']),
    jobStatus: orElse(v.picklist(['none', 'scheduled', 'in_progress', 'completed']), 'none'),
    revision: orElse(counting, 1),
    createdAt: orNull(instant),
    sentDate: orNull(day),
    // When the bill last changed after it was sent.
    revisedDate: orNull(day),
    // The revision whose only email was refused, so that the customer holds no copy of it.
    undeliveredRevision: orNull(counting),
    sentAs: orNull(v.looseObject(parties)),
    // Each payment and invoice renews this, so that it counts as a step taken on the agreed price.
    moneyStepId: orNull(id),
    scheduledDate: orNull(day),
    lastDate: orNull(day),
    // When a timer last started on it.
    workedDate: orNull(day),
    calledOffDate: orNull(day),
    completedDate: orNull(day),
    // Whether it was in progress when it was completed, which is where undoing that takes it.
    wasStarted: flag(true),
    crewIds: listOf(id, MAX_CREW_ON_JOB),
    notes: optionalText('page'),
    // The id and changeId of each of its records that its deleter held. Any other work brings it back.
    deletedWith: orNull(v.array(id)),
    blastHours: orNull(limited('blastHours')),
    mediaUsedLb: orNull(limited('mediaUsedLb')),
  }),
  firstNumber: 'firstEstimateNumber',
  mayBeWithCustomer: ({ estimateStatus, revision }) => estimateStatus !== 'draft' || revision > 1,
  logoId: (record) => record.sentAs?.business.logoId,
  title: (_job, { label, customer }) => `Estimate ${label} for ${customer}`,
  itemLabels,
  // Figures that follow from others are left out, since the total speaks for them.
  labels: {
    customerId: ['Customer', nameOf],
    siteAddress: ['Site'],
    lat: ['Latitude'],
    lon: ['Longitude'],
    outdoor: ['Outdoor', yesOrNo],
    description: ['Work description'],
    title: ['Title'],
    reference: ['PO or reference'],
    validDays: ['Valid for', (days) => countOf(days, 'day')],
    deposit: ['Deposit', formatDeposit],
    terms: ['Terms'],
    presetId: ['Preset', (presetId, names) => JOB_TYPES[presetId] ?? nameOf(presetId, names)],
    pricesEachSurface: ['A price for each surface', yesOrNo],
    billedTax: ['Billed tax', ({ taxPct }) => formatRate('taxPct', taxPct)],
    jobType: ['Job type', labelFrom(JOB_TYPES)],
    ...rateLabels(JOB_RATES),
    taxExempt: ['Tax exempt', yesOrNo],
    notIncluded: ['Not included', (items) => items.map(labelFrom(LEAD_ITEMS)).join(', ')],
    setPrice: ['Set price', formatMoney],
    total: ['Total', formatMoney],
    estimateStatus: ['Estimate'],
    revision: ['Revision'],
    sentDate: ['Sent', formatDay],
    jobStatus: ['Job', asWords],
    scheduledDate: ['Job date', formatDay],
    lastDate: ['Last day', formatDay],
    calledOffDate: ['Called off', formatDay],
    completedDate: ['Completed', formatDay],
    crewIds: ['Crew', (ids, names) => ids.map((crewId) => nameOf(crewId, names)).join(', ')],
    notes: ['Notes'],
    blastHours: ['Blasting hours', formatNumber],
    mediaUsedLb: ['Media used', (pounds) => `${formatNumber(pounds)} lb`],
  },
};
