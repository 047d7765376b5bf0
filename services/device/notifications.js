// Local reminders: nothing here talks to a push service.
import * as Notifications from 'expo-notifications';

const CHANNEL = 'reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export async function allowReminders() {
  // Android 13 shows its prompt only once a channel exists. On iOS this does nothing.
  // Expo Go on Android can refuse to make one, and a reminder then rings on the library's own.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch(() => {});
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Scheduling a localId again replaces it. */
export const schedule = (localId, date, text) =>
  Notifications.scheduleNotificationAsync({
    identifier: localId,
    content: { title: 'Reminder', body: text },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
  });

export const cancel = (localId) => Notifications.cancelScheduledNotificationAsync(localId);
