import { statfs } from 'node:fs/promises';
import { IN_MEMORY } from '../config.js';
import { diskFull, isDiskFull } from '../errors.js';

// The largest photo is written twice: to the log, and then to the database.
const LEAST_FREE_BYTES = 32 * 1024 * 1024;
const FAILURE_LIFE_MS = 5 * 60_000;

/** Call this on the root instance, so that it hears of every route's failures. */
export function addHealthRoute(app, { config: { dataDir }, store, now }) {
  // A quota does not show as a lack of free space, so a refused write counts until one succeeds.
  let failure = null;
  app.addHook('onError', async (_request, _reply, error) => {
    if (isDiskFull(error)) failure = { at: now(), writes: store.countWrites() };
  });
  const isRefusingWrites = () =>
    failure?.writes === store.countWrites() && now() < failure.at + FAILURE_LIFE_MS;

  async function hasRoom() {
    if (dataDir === IN_MEMORY) return true;
    const { bavail, bsize } = await statfs(dataDir);
    return bavail * bsize >= LEAST_FREE_BYTES;
  }

  app.get('/health', { logLevel: 'warn' }, async () => {
    if (isRefusingWrites() || !(await hasRoom())) throw diskFull();
    return { ok: true };
  });
}
