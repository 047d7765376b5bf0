// What the stand-ins know of the pretend phone. It is global, so that it outlives a restart of the app.
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../folders.js';

/** A test may also set `deniesAll`, `inExpoGoOnAndroid`, or `printHangs`. */
export function newDevice(backendUrl) {
  globalThis.device = {
    backendUrl,
    folder: scratchFolder(),
    cache: scratchFolder(),
    storage: new Map(),
    reminders: new Map(),
    printed: [],
    shared: [],
  };
  return globalThis.device;
}

/** Writes a file where a native module would, in a folder of its own in the cache. Returns its URI. */
export function leaveInCache(folder, extension, content, cache = globalThis.device.cache) {
  const uri = path.join(cache, folder, `${randomUUID()}.${extension}`);
  mkdirSync(path.dirname(uri), { recursive: true });
  writeFileSync(uri, content);
  return uri;
}
