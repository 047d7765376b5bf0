// Records what is scheduled in memory.
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const requestPermissionsAsync = async () => ({ granted: !globalThis.device.deniesAll });

export async function scheduleNotificationAsync({ identifier, content, trigger }) {
  globalThis.device.reminders.set(identifier, { text: content.body, date: trigger.date });
}

export const cancelScheduledNotificationAsync = async (identifier) =>
  void globalThis.device.reminders.delete(identifier);
