// Brings half-typed forms to format 3. A field that is merely new needs nothing here, since a form
// fills in whatever its draft lacks.
import { readTypedPrice } from '../../rules/form/mediaPrice';
import { mapValues, omit, pick } from '../../rules/objects';
import { measure } from '../../rules/pricing/measure';
import { upgradePayload, withLeadItems } from '../../rules/records/migrations/format3';
import { readPayload } from '../../rules/records/validate';

const SURFACE_RATES = ['pricePerLb', 'consumptionRate', 'productionRate'];
const SURFACE_CHOICES = ['mediaTypeId', 'condition', 'complexity'];

/** Format 1 typed its one surface among the form's own fields. */
function fromFormat1({ area, shapes, siteSource, adjusted, mediaPrices, ...form }, before) {
  const measured = measure(shapes);
  const followsShapes = String(measured.areaSqft) === area;
  const isHere = siteSource === 'here';
  const isPast = siteSource === 'past' || form.siteAddress === before?.siteAddress;
  const jobAdjusted = omit(adjusted, SURFACE_RATES);
  const surface = {
    id: 'first',
    ...pick(form, SURFACE_CHOICES),
    area: followsShapes ? '' : area,
    typedOver: followsShapes ? null : measured.soFar,
    shapes: shapes.map((shape, n) => ({ ...shape, id: `saved-${n}` })),
    adjusted: omit(adjusted, Object.keys(jobAdjusted)),
  };
  return {
    ...omit(form, SURFACE_CHOICES),
    fix: isHere ? 'asked' : null,
    locatedAddress: isHere ? '' : form.siteAddress,
    pastAddress: isPast ? form.siteAddress : '',
    surfaces: [{ name: '', mediaName: null, ...surface }],
    extras: [],
    notIncluded: [],
    adjusted: jobAdjusted,
    mediaPrices: mapValues(mediaPrices, (text) => ({ text, boughtBy: 'lb', isKept: false })),
  };
}

/** A typed media price now gives way to the one in Settings, which format 1 could leave stale. */
function fromFormat2(form, savedPrices) {
  function upgradeSurface(surface) {
    const typed = form.mediaPrices[surface.mediaTypeId];
    const price = typed?.isKept === false && readTypedPrice(typed).value;
    const saved = savedPrices[surface.mediaTypeId];
    return price && saved && price !== saved
      ? { ...surface, adjusted: { pricePerLb: String(price), ...surface.adjusted } }
      : surface;
  }
  // An extra for a lead item that was then left out waited unseen. It now waits to be put back.
  const isLeftOut = ({ leadItem }) => form.notIncluded.includes(leadItem);
  return {
    ...form,
    extras: form.extras.filter((extra) => !isLeftOut(extra)).map(withLeadItems),
    removed: form.extras.filter(isLeftOut).map((extra) => ({
      list: 'extras',
      item: withLeadItems(extra),
      index: 0,
    })),
    surfaces: form.surfaces.map(upgradeSurface),
    mediaPrices: mapValues(form.mediaPrices, (typed) => omit(typed, ['isKept'])),
  };
}

function upgradeEstimate({ jobId, before, form }, savedPrices) {
  const payload = before && upgradePayload('job', before);
  return {
    jobId,
    before: before && readPayload({ entity: 'job', id: jobId, payload }),
    form: fromFormat2(form.surfaces ? form : fromFormat1(form, before), savedPrices),
  };
}

function upgradeDraft(key, draft, savedPrices) {
  if (key.startsWith('draft:estimate:')) return upgradeEstimate(draft, savedPrices);
  return key.startsWith('draft:notes:') && typeof draft === 'string' ? { notes: draft } : draft;
}

export async function upgradeDrafts(sqlite) {
  const media = await sqlite.getAllAsync(
    "SELECT id, payload ->> 'pricePerLb' AS price FROM record WHERE entity = 'mediaType'",
    [],
  );
  const savedPrices = Object.fromEntries(media.map(({ id, price }) => [id, price]));
  const drafts = await sqlite.getAllAsync("SELECT * FROM memo WHERE key LIKE 'draft:%'", []);
  for (const { key, value } of drafts) {
    const upgraded = JSON.stringify(upgradeDraft(key, JSON.parse(value), savedPrices));
    await sqlite.runAsync('UPDATE memo SET value = ? WHERE key = ?', [upgraded, key]);
  }
}
