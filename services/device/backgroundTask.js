import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync';

// The least that the system takes. It chooses the real time, which on iOS is often overnight.
const MINUTES_APART = 15;

async function register() {
  // Expo Go and the iOS simulator run no background tasks.
  if ((await getStatusAsync()) === BackgroundTaskStatus.Available)
    await registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
}

/**
 * Has the system run `work`, which resolves to whether it succeeded, now and then while the app is
 * not in front. Call it as the bundle loads: the system may start the app with no screen, and it
 * drops a task that is not defined by then.
 */
export function runInBackground(work) {
  defineTask(TASK, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return register().catch((error) => console.error(error));
}
