import { SETTINGS_ENTITIES, settingsFrom } from '../rules/pricing/settings';
import { refuseUnless } from '../rules/refusal';
import { JOB_TYPES } from '../rules/trade';
import { editRecord } from './records';
import { allRecords } from './rows';

export async function readSettings(sql) {
  const stored = {};
  for (const entity of SETTINGS_ENTITIES) stored[entity] = await allRecords(sql, entity);
  return settingsFrom(stored);
}

/** Removes a media that the owner added, and the rates kept for it. Saved jobs keep its name. */
export async function removeMedia(sql, id) {
  const { preset, keptRate } = await readSettings(sql);
  const using = (records) => Object.values(records).filter(({ mediaTypeId }) => mediaTypeId === id);
  const [inPreset] = using(preset);
  refuseUnless(
    !inPreset,
    `The ${JOB_TYPES[inPreset?.jobType]} preset uses this media. Change that first.`,
  );
  for (const rate of using(keptRate)) await editRecord(sql, 'keptRate', rate.id, { deleted: true });
  await editRecord(sql, 'mediaType', id, { deleted: true });
}
