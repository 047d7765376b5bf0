import { create } from 'zustand';
import { readMemo, writeMemo } from '../db/memos';
import { readPosition } from '../db/outbox';
import { countPresetUses } from '../db/pastWork';
import { queuePictures } from '../db/pictures';
import { editRecords } from '../db/records';
import { findRecord, isUnreadable } from '../db/rows';
import * as settings from '../db/settings';
import { refuseUnless } from '../rules/refusal';
import { BUSINESS_ID, SETTINGS_ENTITIES } from '../rules/pricing/settings';
import { allowReminders } from '../services/device/notifications';
import { keepPicture, pickPicture } from '../services/device/pictures';
import { action, currentAccount, mirror } from './session';

/** The business, its prices, rates and presets. */
export const useSettings = mirror(
  create(() => ({ business: null })),
  SETTINGS_ENTITIES,
  settings.readSettings,
);

/**
 * Where the open account stands: 'fetching' until its first pull has ended, since a price quoted
 * on half the settings would be wrong; then 'setup' until it has a business; then 'ready'.
 * It is 'outdated' if only a newer release can read the business, since Setup would offer to replace it.
 */
export const useReadiness = mirror(
  create(() => ({ readiness: null })),
  ['position', 'business'],
  async (sql) => {
    if (!(await readPosition(sql)).caughtUp) return { readiness: 'fetching' };
    if (await isUnreadable(sql, 'business', BUSINESS_ID)) return { readiness: 'outdated' };
    const business = await findRecord(sql, 'business', BUSINESS_ID);
    return { readiness: business && !business.deleted ? 'ready' : 'setup' };
  },
);

/** How many jobs were quoted from each of the owner's own presets, by its id. */
export const usePresetUses = mirror(
  create(() => ({ uses: {} })),
  ['job'],
  async (sql) => ({ uses: await countPresetUses(sql) }),
);

export const useReminderSwitch = mirror(
  create(() => ({ on: false })),
  ['remindersOn'],
  async (sql) => ({
    on: Boolean(await readMemo(sql, 'remindersOn')),
  }),
);

/** Resolves once `useSettings` has all that was written, so that what follows is never drawn without it. */
export const refreshSettings = async () =>
  useSettings.setState(await currentAccount().db.read(settings.readSettings));

export async function editSettings(entity, changes) {
  await action(editRecords)(entity, changes);
  await refreshSettings();
}

export const removeKeptRate = (id) => editSettings('keptRate', { [id]: { deleted: true } });

export const removePreset = action(settings.removePreset);

export const removeMedia = action(settings.removeMedia);

export async function switchReminders(on) {
  refuseUnless(
    !on || (await allowReminders()),
    "Notifications are off for this app. Allow them in the phone's settings.",
  );
  await action(writeMemo)('remindersOn', on);
}

/** Each logo gets a new id, so that a sent document keeps the one it had. Null if none is picked. */
export async function pickLogo() {
  const uri = await pickPicture();
  if (!uri) return null;
  const id = await keepPicture(currentAccount().files, 'logo', uri);
  await action(queuePictures)('upload', 'logo', [id]);
  return id;
}
