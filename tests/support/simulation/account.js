// The real server, which can be backed up and restored, with three phones' devices signed in.
import { restoreBackup, saveBackup } from '../../../server/sql/backups';
import { startClockedServer } from '../clockedServer';
import { scratchFolder } from '../folders';

const EMAIL = 'owner@example.com';

export async function startAccount({ isBackedUp }) {
  const DATA_DIR = isBackedUp ? scratchFolder() : ':memory:';
  const backup = isBackedUp && `${scratchFolder()}/backup.db`;
  let server = await startClockedServer({ DATA_DIR });
  const devices = [];
  while (devices.length < 4) {
    const { token } = await server.signIn(EMAIL);
    devices.push({ send: (_method, route, body) => server.post(route, body, { token }) });
  }
  const onlooker = devices.pop();
  return {
    devices,
    /** The server's records since a cursor, as a fourth device that writes nothing is given them. */
    since: async (cursor) => (await onlooker.send('POST', '/sync', { cursor, changes: [] })).body,
    save: () => saveBackup(DATA_DIR, backup),
    async restore() {
      await server.stop();
      await restoreBackup(DATA_DIR, backup);
      server = await startClockedServer({ DATA_DIR });
    },
    stop: () => server.stop(),
  };
}
