import { UPDATE_THE_APP } from '../../rules/records/format';
import { FORMAT_1 } from './format1';
import { FORMAT_2 } from './format2';
import { toFormat3 } from './format3';

// Entry N takes the database from format N to N + 1. A released entry never changes.
const MIGRATIONS = [
  (sqlite) => sqlite.execAsync(FORMAT_1),
  (sqlite) => sqlite.execAsync(FORMAT_2),
  toFormat3,
];

export async function migrate(sqlite) {
  const { user_version: version } = await sqlite.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length)
    throw new Error('These records are from a newer release. Update the app.');
  if (version === MIGRATIONS.length) return;
  await sqlite.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(version)) await migration(sqlite);
    // These are the changes that were waiting for this update.
    await sqlite.runAsync(
      "UPDATE record SET syncState = 'pending', refusal = NULL WHERE syncState = 'conflict' AND instr(refusal, ?)",
      [UPDATE_THE_APP],
    );
    await sqlite.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
