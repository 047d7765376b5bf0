import { mapValues, omit, pick } from '../objects.js';
import { JOB_RATES } from '../pricing/priceJob.js';
import { SURFACE_RATES } from '../pricing/surface.js';
import { readPayload } from '../records/validate.js';
import { blankForm } from './estimateChanges.js';
import { newSurface, withArea } from './surfaceChanges.js';

const COPIED = [
  'customerId',
  'newCustomer',
  'siteAddress',
  'lat',
  'lon',
  'outdoor',
  'description',
  'jobType',
];

/** Release 1.0 typed its one surface among the form's own fields. */
function upgradeEstimate({ jobId, before, form }) {
  const surface = newSurface('first', { ...form, adjusted: omit(form.adjusted, JOB_RATES) });
  const isHere = form.siteSource === 'here';
  const isPast = form.siteSource === 'past' || form.siteAddress === before?.siteAddress;
  return {
    jobId,
    before: before && readPayload({ entity: 'job', id: jobId, payload: before }),
    form: {
      ...blankForm(),
      ...pick(form, COPIED),
      fix: isHere ? 'asked' : null,
      locatedAddress: isHere ? '' : form.siteAddress,
      pastAddress: isPast ? form.siteAddress : '',
      surfaces: [withArea(surface, form.area, form.shapes)],
      adjusted: omit(form.adjusted, SURFACE_RATES),
      mediaPrices: mapValues(form.mediaPrices, (text) => ({ text, boughtBy: 'lb', isKept: false })),
    },
  };
}

/** A half-typed form as this release holds it, whichever release kept it. */
export function upgradeDraft(name, kept) {
  if (name.startsWith('notes:') && typeof kept === 'string') return { notes: kept };
  if (name.startsWith('estimate:') && !kept.form.surfaces) return upgradeEstimate(kept);
  return kept;
}
