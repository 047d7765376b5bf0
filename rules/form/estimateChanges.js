// The estimate as it is being typed. Numbers stay text here. The files beside this one change its
// surfaces, rates, lists, site and lead items.
import { dequal } from 'dequal';
import { mapValues, omit, pick } from '../objects.js';
import { estimateOf } from '../pricing/storedPrice.js';
import { BLANK_EXTRA, typedExtra } from './extraForm.js';
import { asTyped } from './fieldReaders.js';
import { tonsOfWaste } from './leadChanges.js';
import { insertItem } from './listChanges.js';
import { readTypedPrice } from './mediaPrice.js';
import { NO_CUSTOMER, NO_SITE, siteOf } from './siteChanges.js';
import { newSurface, typedSurface } from './surfaceChanges.js';

export const blankForm = () => ({
  ...NO_CUSTOMER,
  ...NO_SITE,
  outdoor: true,
  description: '',
  jobType: null,
  // There is always one to type in. Left blank beside extras, it is not priced.
  surfaces: [newSurface('first')],
  extras: [],
  notIncluded: [],
  setPrice: null,
  adjusted: {},
  setAsideTax: null,
  // Prices typed for media that had none, by id, as rules/form/mediaPrice.js reads them.
  mediaPrices: {},
});

/** Work that was added after acceptance becomes an ordinary extra, since all of it is on offer again. */
export function formEditing(job, settings) {
  const { surfaces, extras, adjustedRates } = estimateOf(job);
  const isExempt = job.taxExempt && job.taxPct === 0;
  const adjusted = mapValues(pick(job, adjustedRates), asTyped);
  const isLeadJob = job.notIncluded.length > 0 || extras.some(({ leadItem }) => leadItem);
  const followsTons = ({ leadItem, quantity }) =>
    leadItem === 'disposal' && surfaces.length > 0 && quantity === tonsOfWaste(surfaces);
  return {
    ...blankForm(),
    ...pick(job, ['customerId', 'outdoor', 'jobType', 'notIncluded']),
    ...siteOf(job),
    taxExempt: isExempt,
    description: asTyped(job.description),
    surfaces:
      surfaces.length > 0
        ? surfaces.map(typedSurface)
        : [
            newSurface('first', {
              ...settings.preset[job.jobType],
              ...(isLeadJob && { condition: 'lead_paint' }),
            }),
          ],
    extras: extras.map((extra) => ({
      ...pick(extra, ['id', 'leadItem']),
      ...typedExtra(extra),
      ...(followsTons(extra) && { quantity: null }),
    })),
    setPrice: job.setPrice === null ? null : asTyped(job.setPrice),
    adjusted: omit(adjusted, isExempt ? ['taxPct'] : []),
  };
}

/** A job's work, ready to be priced again at today's rates. */
export function formCopying(job, settings) {
  const form = formEditing(job, settings);
  return {
    ...form,
    surfaces: form.surfaces.map((surface) => ({ ...surface, adjusted: {} })),
    adjusted: {},
    setPrice: null,
    copiedSetPrice: job.setPrice,
  };
}

/** A form as it was left, less any typed media price that has since been changed in Settings. */
export function formResuming(form, settings) {
  const outdated = Object.keys(form.mediaPrices).filter((id) => {
    const typed = form.mediaPrices[id];
    const price = settings.mediaType[id]?.pricePerLb;
    return typed.isKept && price > 0 && price !== readTypedPrice(typed).value;
  });
  return { ...blankForm(), ...form, mediaPrices: omit(form.mediaPrices, outdated) };
}

/** The customer's tax switch is not the owner's typing, so it does not count. */
export const isSameTyping = (form, other) => dequal({ ...form, taxExempt: other.taxExempt }, other);

export const addSurface = (form, id) =>
  insertItem(form, 'surfaces', newSurface(id, form.surfaces.at(-1)));

export const addExtra = (form, id) =>
  insertItem(form, 'extras', { ...BLANK_EXTRA, id, leadItem: null });

export const typeMediaPrice = (form, mediaTypeId, { text, boughtBy }) => ({
  ...form,
  mediaPrices: { ...form.mediaPrices, [mediaTypeId]: { text, boughtBy, isKept: true } },
});
