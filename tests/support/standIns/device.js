// What the stand-ins know of the pretend phone. It is global, so that it outlives a restart of the app.
import { scratchFolder } from '../folders.js';

export function newDevice(backendUrl) {
  globalThis.device = {
    backendUrl,
    folder: scratchFolder(),
    storage: new Map(),
    reminders: new Map(),
    printed: [],
    shared: [],
  };
  return globalThis.device;
}
