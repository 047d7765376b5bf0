// Estimates as the owner would have typed them.
import { addExtra, addSurface, blankForm } from '../../rules/form/estimateForm.js';
import { changeItem, withFields } from '../../rules/form/lists.js';
import { applyPreset } from '../../rules/form/presetChanges.js';
import { readEstimate } from '../../rules/form/readEstimate.js';
import { typeArea } from '../../rules/form/surfaceForm.js';
import { readPayload } from '../../rules/records/validate.js';
import { pricedBusiness, settingsOf } from './records.js';

/** Settings as the phone reads them, with each field at its default. */
export const settingsWith = (changes) =>
  settingsOf(changes.map((change) => ({ ...change, payload: readPayload(change) })));

export const settings = settingsWith(pricedBusiness());

/** Changes the last surface. */
export const onSurface = (form, change, ...args) =>
  changeItem(form, 'surfaces', form.surfaces.at(-1).id, change, ...args);

export const typedJob = (jobType, area) => ({
  ...onSurface(applyPreset(blankForm(), settings.preset[jobType], settings), typeArea, area),
  customerId: 'harbor',
});

/** $681.98, as in docs/pricing.md. */
export const boat = typedJob('marine', '255');

export const withSurface = (form, area, fields) =>
  onSurface(
    onSurface(addSurface(form, `surface-${form.surfaces.length}`), typeArea, area),
    withFields,
    fields,
  );

export function withExtra(form, description, unitPrice, fields) {
  const id = `extra-${form.extras.length}`;
  return changeItem(addExtra(form, id), 'extras', id, withFields, {
    description,
    unitPrice,
    ...fields,
  });
}

/** The job that saving the form would store, as it is read back. */
export const savedJob = (form, under = settings) =>
  readPayload({
    entity: 'job',
    id: 'saved',
    payload: JSON.parse(
      JSON.stringify({ ...readEstimate(form, under).fields, estimateStatus: 'draft' }),
    ),
  });
