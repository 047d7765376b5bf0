import config from '../../../app.config.js';
import { isTaskDefined } from './expo-task-manager.js';

export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const getStatusAsync = async () =>
  BackgroundTaskStatus[globalThis.device.inExpoGoOnAndroid ? 'Restricted' : 'Available'];

export async function registerTaskAsync(name, options = {}) {
  if (!isTaskDefined(name)) throw new Error(`Task '${name}' is not defined.`);
  // iOS refuses unless the config plugin has put the 'processing' mode in Info.plist.
  if (!config.plugins.flat().includes('expo-background-task'))
    throw new Error('Background Task has not been configured.');
  const tasks = (globalThis.device.backgroundTasks ??= new Map());
  if (!tasks.has(name)) tasks.set(name, options);
}
