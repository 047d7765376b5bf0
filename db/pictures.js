// The queue of photo and logo files. A state names what is left to do: 'upload', 'download',
// 'remove', or nothing once 'kept'.
import { kindOf } from '../rules/records/kinds/index';
import { IN_LIST } from './rows';

// Older photos come down when their job is opened, so that a new phone is not filled with years of them.
const RECENT_PHOTO_MS = 30 * 86_400_000;

async function update(sql, statement, ...params) {
  const { changes } = await sql.run(statement, ...params);
  if (changes > 0) sql.announce('picture');
}

/** Queues the pictures that this phone has never had. */
export const queuePictures = (sql, state, kind, ids) =>
  ids.length > 0 &&
  update(
    sql,
    'INSERT OR IGNORE INTO picture SELECT value, ?, ? FROM json_each(?)',
    kind,
    state,
    JSON.stringify(ids),
  );

export async function followPictures(sql, written) {
  const { photo = [] } = written;
  const idsOf = (photos) => photos.map(({ id }) => id);
  const logoIds = new Set(
    Object.entries(written)
      .flatMap(([entity, records]) => records.map((record) => kindOf(entity).logoId?.(record)))
      .filter(Boolean),
  );
  const recent = photo.filter(
    ({ deleted, takenAt }) => !deleted && sql.now() - Date.parse(takenAt) < RECENT_PHOTO_MS,
  );
  const removed = photo.filter(({ deleted }) => deleted);
  await queuePictures(sql, 'download', 'logo', [...logoIds]);
  await queuePictures(sql, 'download', 'photo', idsOf(recent));
  if (removed.length > 0) {
    await update(
      sql,
      `UPDATE picture SET state = 'remove' WHERE id ${IN_LIST}`,
      JSON.stringify(idsOf(removed)),
    );
  }
}

export const picturesTo = (sql, state) =>
  sql.all('SELECT * FROM picture WHERE state = ? ORDER BY rowid', state);

export const pictureState = async (sql, id) =>
  (await sql.first('SELECT state FROM picture WHERE id = ?', id))?.state ?? null;

export const isOnPhone = (state) => state === 'upload' || state === 'kept';

/** Leaves alone a picture that was removed while it travelled. */
export const markKept = (sql, { id, state }) =>
  update(sql, "UPDATE picture SET state = 'kept' WHERE id = ? AND state = ?", id, state);

export const forgetPicture = (sql, { id }) => update(sql, 'DELETE FROM picture WHERE id = ?', id);

export const uploadAllAgain = (sql) =>
  update(sql, "UPDATE picture SET state = 'upload' WHERE state = 'kept'");
