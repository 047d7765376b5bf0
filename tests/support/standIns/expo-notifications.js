// Records what is scheduled in memory.
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};

export async function setNotificationChannelAsync() {
  if (globalThis.device.inExpoGoOnAndroid)
    throw new Error('null cannot be cast to non-null type NotificationsChannelsProvider');
  return null;
}

export const requestPermissionsAsync = async () => ({ granted: !globalThis.device.deniesAll });

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  globalThis.device.reminders.set(identifier, { text: content.body, date: trigger.date });
}

export const cancelScheduledNotificationAsync = async (identifier) =>
  void globalThis.device.reminders.delete(identifier);
