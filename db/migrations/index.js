import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';

// Entry N takes the database from format N to N + 1. A released entry never changes.
const MIGRATIONS = [FORMAT_1, FORMAT_2];

export async function migrate(sqlite) {
  const { user_version: version } = await sqlite.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length)
    throw new Error('These records are from a newer release. Update the app.');
  if (version === MIGRATIONS.length) return;
  await sqlite.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await sqlite.execAsync(migration);
    await sqlite.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
