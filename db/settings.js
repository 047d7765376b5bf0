import { SETTINGS_ENTITIES, settingsFrom } from '../rules/pricing/settings';
import { allRecords } from './rows';

export async function readSettings(sql) {
  const stored = {};
  for (const entity of SETTINGS_ENTITIES) stored[entity] = await allRecords(sql, entity);
  return settingsFrom(stored);
}
