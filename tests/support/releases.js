// What each release stored must open whole in every later one. The files in tests/releases never change.
import { cpSync, readFileSync } from 'node:fs';
import { breakdownOf } from '../../rules/pricing/breakdown';
import { startClockedServer } from './clockedServer';
import { scratchFolder } from './folders';
import { newDevice } from './standIns/device';

export const storedSession = (format) =>
  readFileSync(`tests/releases/${format}/session.json`, 'utf8');

export function installPhone(format, backendUrl) {
  const device = newDevice(backendUrl);
  cpSync(`tests/releases/${format}/phone`, device.folder, { recursive: true });
  device.storage.set('session', storedSession(format));
}

/** Its clock stands where the stored sign-in is still good. */
export async function startStoredServer(format) {
  const DATA_DIR = scratchFolder();
  cpSync(`tests/releases/${format}/server`, DATA_DIR, { recursive: true });
  const server = await startClockedServer({ DATA_DIR });
  server.clock.now = Date.parse('2027-02-01');
  const { refreshToken } = JSON.parse(storedSession(format));
  const { token } = (await server.post('/auth/refresh', { refreshToken })).body;
  const sync = async (changes = []) =>
    (await server.post('/sync', { cursor: 0, changes }, { token })).body;
  return { ...server, token, sync };
}

/** Each line of a job's thread, as its label, amount and working. */
export const shownLines = (job) =>
  Object.values(breakdownOf(job)).map(({ label, amount, working }) => [label, amount, working]);
