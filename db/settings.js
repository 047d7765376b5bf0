import { nameOfPreset, SETTINGS_ENTITIES, settingsFrom } from '../rules/pricing/settings';
import { refuseUnless } from '../rules/refusal';
import { editRecord, editRecords } from './records';
import { allRecords } from './rows';

export async function readSettings(sql) {
  const stored = {};
  for (const entity of SETTINGS_ENTITIES) stored[entity] = await allRecords(sql, entity);
  return settingsFrom(stored);
}

/** `changes` holds the changed fields of each record, by entity and id. */
export async function writeSettings(sql, changes) {
  for (const [entity, records] of Object.entries(changes)) await editRecords(sql, entity, records);
}

/** Removes a media or a preset, and the rates that were kept for it. Saved jobs do not change. */
async function removeWithRates(sql, entity, id, field) {
  for (const rate of await allRecords(sql, 'keptRate'))
    if (rate[field] === id) await editRecord(sql, 'keptRate', rate.id, { deleted: true });
  await editRecord(sql, entity, id, { deleted: true });
}

export const removePreset = (sql, id) => removeWithRates(sql, 'preset', id, 'presetId');

export async function removeMedia(sql, id) {
  const user = (await allRecords(sql, 'preset')).find((preset) =>
    (preset.surfaces ?? [preset]).some(({ mediaTypeId }) => mediaTypeId === id),
  );
  refuseUnless(
    !user,
    `The ${user && nameOfPreset(user)} preset uses this media. Change that first.`,
  );
  await removeWithRates(sql, 'mediaType', id, 'mediaTypeId');
}
