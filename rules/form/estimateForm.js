// The estimate as it is being typed, and what the owner can do to it as a whole. Numbers stay text
// here. The files that it imports each hold one subject's part of the form, with its actions.
import { Big } from 'big.js';
import { dequal } from 'dequal';
import { REST_ID } from '../job/payments.js';
import { LIMITS } from '../limits.js';
import { memoize } from '../memoize.js';
import { isEmpty, mapValues, omit, pick } from '../objects.js';
import { isInBase } from '../pricing/options.js';
import { effortOf, nameOfMedia, rateId } from '../pricing/settings.js';
import { estimateOf } from '../pricing/storedPrice.js';
import { readLimited } from '../text/numbers.js';
import { NO_CUSTOMER, NO_SITE, siteOf } from './customerAndSite.js';
import { copiedDetails, NO_DETAILS, typedDetails } from './details.js';
import { newExtra, typedExtra } from './extraForm.js';
import { asTyped } from './fieldReaders.js';
import { tonsOfWaste } from './leadPaint.js';
import { insertItem } from './lists.js';
import { priceDoubt, readTypedPrice } from './mediaPrice.js';
import { withoutCopiedNames } from './otherWays.js';
import { adjustRate, newSurface, resetRate, typedRates, typedSurface } from './surfaceForm.js';

const MARKUP_STEP = 5;

const AS_STORED = [
  'customerId',
  'outdoor',
  'jobType',
  'presetId',
  'notIncluded',
  'taxExempt',
  'pricesEachSurface',
];

export const blankForm = () => ({
  ...NO_CUSTOMER,
  ...NO_SITE,
  ...NO_DETAILS,
  outdoor: true,
  description: '',
  jobType: null,
  presetId: null,
  // There is always one to type in. Left blank beside extras, it is not priced.
  surfaces: [newSurface('first')],
  extras: [],
  removed: [],
  notIncluded: [],
  pricesEachSurface: false,
  setPrice: null,
  adjusted: {},
  setAsideTax: null,
  // The first use of a media asks its price, and of a finish its effort. Save keeps them in Settings.
  mediaPrices: {},
  efforts: {},
});

export const formEditing = memoize((job, settings) => {
  const { surfaces } = job;
  // What was let go of one invoice is no part of the work.
  const extras = estimateOf(job).extras.filter(({ id }) => id !== REST_ID);
  const isLeadJob =
    job.notIncluded.length > 0 || extras.some(({ leadItems }) => leadItems.length > 0);
  const followsTons = ({ leadItems, unit, quantity }) =>
    leadItems.includes('disposal') &&
    unit !== null &&
    surfaces.length > 0 &&
    quantity === tonsOfWaste(surfaces);
  return {
    ...blankForm(),
    ...pick(job, AS_STORED),
    ...siteOf(job),
    ...typedDetails(job),
    description: asTyped(job.description),
    surfaces:
      surfaces.length > 0
        ? withoutCopiedNames(surfaces.map(typedSurface))
        : [
            newSurface('first', {
              ...settings.preset[job.jobType],
              ...(isLeadJob && { condition: 'lead_paint' }),
            }),
          ],
    extras: extras.map((extra) => ({
      ...typedExtra(extra),
      ...(followsTons(extra) && { quantity: null }),
    })),
    setPrice: job.setPrice === null ? null : asTyped(job.setPrice),
    adjusted: typedRates(job),
  };
});

/** A job's work, ready to be priced again at today's rates, or at those that its preset sets. */
export function formCopying(job, settings) {
  const form = formEditing(job, settings);
  return {
    ...form,
    surfaces: form.surfaces.map((surface) => ({ ...surface, adjusted: {} })),
    ...copiedDetails(job),
    adjusted: mapValues(settings.preset[job.presetId]?.rates ?? {}, asTyped),
    setPrice: null,
    copiedSetPrice: job.setPrice,
  };
}

/**
 * A form as it was left, with any field that it lacks at its default. A typed media price or effort
 * gives way to one that has since been set in Settings.
 */
export function formResuming(form, settings) {
  const { efforts = {} } = form;
  const outdated = Object.keys(form.mediaPrices).filter((id) => {
    const price = settings.mediaType[id]?.pricePerLb;
    return price > 0 && price !== readTypedPrice(form.mediaPrices[id]).value;
  });
  return {
    ...blankForm(),
    ...form,
    presetId: form.presetId ?? form.jobType,
    surfaces: form.surfaces.map((surface) => ({ ...newSurface(), ...surface })),
    extras: form.extras.map((extra) => ({ ...newExtra(), ...extra })),
    removed: (form.removed ?? []).map((removal) => ({
      ...removal,
      item: { ...(removal.list === 'extras' ? newExtra() : newSurface()), ...removal.item },
    })),
    efforts: omit(
      efforts,
      Object.keys(efforts).filter((finish) => effortOf(settings, finish)),
    ),
    mediaPrices: omit(form.mediaPrices, outdated),
  };
}

/** The customer's tax switch is not the owner's typing, so it does not count. */
export const isSameTyping = (form, other) => dequal({ ...form, taxExempt: other.taxExempt }, other);

export const addSurface = (form, id) =>
  insertItem(
    form,
    'surfaces',
    newSurface(id, form.surfaces.findLast(isInBase) ?? form.surfaces[0]),
  );

export const addExtra = (form, id) => insertItem(form, 'extras', newExtra(id));

export const typeMediaPrice = (form, mediaTypeId, typed) => ({
  ...form,
  mediaPrices: { ...form.mediaPrices, [mediaTypeId]: typed },
});

export const typeEffort = (form, finish, text) => ({
  ...form,
  efforts: { ...form.efforts, [finish]: text },
});

const effortRecords = (efforts) =>
  Object.fromEntries(
    Object.entries(efforts).flatMap(([key, text]) => {
      const { value } = readLimited('effort', text);
      return value ? [[rateId('effort', key), { kind: 'effort', key, value }]] : [];
    }),
  );

const mediaRecords = (mediaPrices) =>
  Object.fromEntries(
    Object.entries(mediaPrices).flatMap(([id, typed]) => {
      const { value } = readTypedPrice(typed);
      return value > 0 ? [[id, { pricePerLb: value, boughtBy: typed.boughtBy }]] : [];
    }),
  );

/** What to ask before those prices are kept. */
export const priceDoubts = ({ mediaPrices }, settings) =>
  Object.entries(mediaPrices).flatMap(
    ([mediaTypeId, typed]) => priceDoubt(typed, nameOfMedia(settings, { mediaTypeId })) ?? [],
  );

/** What Save keeps in Settings, by kind and id. Pricing a media that was removed brings it back. */
export const typedSettings = (form) => ({
  mediaType: mediaRecords(form.mediaPrices),
  rateTable: effortRecords(form.efforts),
});

const withEfforts = memoize((efforts, settings) => ({
  ...settings,
  efforts,
  rateTable: { ...settings.rateTable, ...effortRecords(efforts) },
}));

/** The settings that price this form: the saved ones, with the `efforts` typed here laid over them. */
export const formSettings = ({ efforts }, settings) =>
  isEmpty(efforts) || settings.efforts === efforts ? settings : withEfforts(efforts, settings);

export function stepMarkup(form, usualPct, direction) {
  const { min, max } = LIMITS.markupPct;
  const from = readLimited('markupPct', form.adjusted.markupPct ?? '').value ?? usualPct;
  const stepped = Big(from).plus(direction * MARKUP_STEP);
  const next = Math.min(max, Math.max(min, stepped.toNumber()));
  return next === usualPct
    ? resetRate(form, 'markupPct')
    : adjustRate(form, 'markupPct', String(next));
}
