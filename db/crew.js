import { allRecords } from './rows';

/** Active members first, each group by name. */
export const readCrew = async (sql) =>
  (await allRecords(sql, 'crew')).sort(
    (a, b) => b.active - a.active || a.name.localeCompare(b.name),
  );
